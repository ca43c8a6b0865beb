import type {Control} from 'react-hook-form';
import {Controller} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {LengthField} from '@/components/fields/LengthField';
import {NumberField} from '@/components/fields/NumberField';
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

/** Two fields share a row unless the screen is narrow. */
const PAIRED_CLASS_NAME = 'grow basis-36';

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

  const letter = LEG_LETTERS[name];
  return (
    <View className="flex-row flex-wrap gap-3">
      <Controller
        control={control}
        name={`${name}.base`}
        rules={{required: t('offsets.errors.baseRequired')}}
        render={({field, fieldState}) => (
          <BaseField
            className={method === 'polar' ? 'w-full' : PAIRED_CLASS_NAME}
            projectId={projectId}
            label={t('offsets.base', {letter})}
            initialBases={initialBases}
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />

      {method !== 'bearings' && (
        <LengthField
          className={PAIRED_CLASS_NAME}
          control={control}
          name={`${name}.distance`}
          label={t('offsets.distance', {letter})}
          minimumM={MIN_OFFSET_DISTANCE_M}
          maximumM={MAX_OFFSET_DISTANCE_M}
          errorMessage={t('offsets.errors.distance', {
            max: formatLength(MAX_OFFSET_DISTANCE_M),
          })}
        />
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
              className={PAIRED_CLASS_NAME}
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
  );
}
