import {Controller, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/buttons/Button';
import {Notice} from '@/components/feedback/Notice';
import {NumberField} from '@/components/fields/NumberField';
import {Text} from '@/components/Text';
import {listFeaturesById} from '@/database/features/readFeatures';
import {
  correctPoleHeight,
  listPoleHeightsM,
} from '@/gnss/heights/correctPoleHeight';
import {useLengthInput} from '@/hooks/useLengthInput';
import {useRuntime} from '@/hooks/useRuntime';
import {useStoredMutation} from '@/hooks/useStoredMutation';
import {useStoredQuery} from '@/hooks/useStoredQuery';
import {useToast} from '@/hooks/useToast';
import {useUnits} from '@/hooks/useUnits';
import {MAX_POLE_HEIGHT_M} from '@/models/receiver';

import type {SheetProps} from './BottomSheet';
import {BottomSheet} from './BottomSheet';

interface PoleHeightCorrectionSheetProps extends SheetProps {
  featureIds: string[];
}

/** Recomputes the heights of features that were measured with a wrong pole height. */
export function PoleHeightCorrectionSheet({
  featureIds,
  ...sheetProps
}: PoleHeightCorrectionSheetProps) {
  const {t} = useTranslation('gnss');
  const {database} = useRuntime();
  const {formatHeight} = useUnits();
  const {showUndoToast} = useToast();
  const input = useLengthInput(MAX_POLE_HEIGHT_M);
  const {control, handleSubmit, reset} = useForm({defaultValues: {height: ''}});
  const {data: recordedHeightsM} = useStoredQuery({
    queryKey: ['poleHeights', featureIds],
    tables: ['features'],
    enabled: sheetProps.isVisible,
    read: async sql =>
      listPoleHeightsM(await listFeaturesById(sql, featureIds)),
  });
  const correction = useStoredMutation(
    (transaction, poleHeightM: number) =>
      correctPoleHeight(transaction, featureIds, poleHeightM),
    undo => {
      sheetProps.onClose();
      showUndoToast(t('poleCorrection.done'), () => database.write(undo));
    },
  );
  const describeShift = (text: string) => {
    const poleHeightM = input.parseText(text);
    if (poleHeightM === null || recordedHeightsM?.length !== 1) {
      return undefined;
    }
    const shiftM = recordedHeightsM[0] - poleHeightM;
    return t(shiftM < 0 ? 'poleCorrection.lowers' : 'poleCorrection.raises', {
      length: formatHeight(Math.abs(shiftM), 3),
    });
  };
  return (
    <BottomSheet
      {...sheetProps}
      title={t('poleCorrection.title')}
      onClosed={() => reset()}
      footer={
        <Button
          label={t('poleCorrection.apply')}
          isDisabled={!recordedHeightsM?.length}
          isBusy={correction.isPending}
          onPress={handleSubmit(({height}) =>
            correction.mutate(input.parseText(height)!),
          )}
        />
      }>
      {recordedHeightsM?.length === 0 ? (
        <Notice
          className="mx-5"
          tone="info"
          message={t('poleCorrection.notMeasured')}
        />
      ) : (
        <View className="gap-4 px-5">
          <Text className="text-secondary">
            {t('poleCorrection.recorded', {
              heights: recordedHeightsM
                ?.map(heightM => formatHeight(heightM, 3))
                .join(' · '),
            })}
          </Text>
          <Controller
            control={control}
            name="height"
            rules={{validate: input.validate}}
            render={({field, fieldState}) => (
              <NumberField
                label={t('poleCorrection.actualHeight')}
                unit={input.unit}
                value={field.value}
                hint={describeShift(field.value)}
                error={fieldState.error?.message}
                onChangeText={field.onChange}
              />
            )}
          />
        </View>
      )}
    </BottomSheet>
  );
}
