import type {Control} from 'react-hook-form';
import {Controller} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {LengthField} from '@/components/fields/LengthField';
import {NumberField} from '@/components/fields/NumberField';
import {mergeClassNames} from '@/components/mergeClassNames';
import {useUnits} from '@/hooks/useUnits';
import {MAX_OFFSET_DISTANCE_M} from '@/survey/offsets/intersections';
import type {
  BasePoint,
  LegName,
  OffsetFormValues,
} from '@/survey/offsets/offsetForm';
import {
  LEG_LETTERS,
  MIN_OFFSET_DISTANCE_M,
  parseBearingDeg,
} from '@/survey/offsets/offsetForm';
import type {OffsetMethod} from '@/survey/offsets/solveOffset';

import {BaseField} from './BaseField';

interface LegFieldsProps {
  projectId: string;
  control: Control<OffsetFormValues>;
  name: LegName;
  method: OffsetMethod;
  initialBases: BasePoint[];
}

/** One base and what was measured from it. */
export function LegFields({
  projectId,
  control,
  name,
  method,
  initialBases,
}: LegFieldsProps) {
  const {t} = useTranslation('stakeout');
  const {formatLength} = useUnits();
  // With two bases, each shares a row with its one value, so that the whole form fits on the screen.
  const columnClassName = method === 'polar' ? undefined : 'flex-1';
  const letter = LEG_LETTERS[name];
  return (
    <View
      className={mergeClassNames('gap-3', method !== 'polar' && 'flex-row')}>
      <Controller
        control={control}
        name={`${name}.base`}
        rules={{required: t('offsets.errors.baseRequired')}}
        render={({field, fieldState}) => (
          <BaseField
            className={columnClassName}
            projectId={projectId}
            label={t('offsets.base', {letter})}
            initialBases={initialBases}
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <View className={mergeClassNames('flex-row gap-3', columnClassName)}>
        {method !== 'bearings' && (
          <View className="flex-1">
            <LengthField
              control={control}
              name={`${name}.distance`}
              label={t('offsets.distance', {letter})}
              minimumM={MIN_OFFSET_DISTANCE_M}
              maximumM={MAX_OFFSET_DISTANCE_M}
              errorMessage={t('offsets.errors.distance', {
                max: formatLength(MAX_OFFSET_DISTANCE_M),
              })}
            />
          </View>
        )}
        {method !== 'distances' && (
          <Controller
            control={control}
            name={`${name}.bearing`}
            rules={{
              validate: text =>
                parseBearingDeg(text) !== null || t('offsets.errors.bearing'),
            }}
            render={({field, fieldState}) => (
              <NumberField
                className="flex-1"
                label={t('offsets.bearing', {letter})}
                unit="°"
                value={field.value}
                error={fieldState.error?.message}
                onChangeText={field.onChange}
                onBlur={field.onBlur}
              />
            )}
          />
        )}
      </View>
    </View>
  );
}
