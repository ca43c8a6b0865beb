import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/buttons/Button';
import {Notice} from '@/components/feedback/Notice';
import {LengthField} from '@/components/fields/LengthField';
import {Text} from '@/components/Text';
import {listFeaturesById} from '@/database/features/readFeatures';
import {
  correctPoleHeight,
  listPoleHeightsM,
} from '@/gnss/heights/correctPoleHeight';
import {useLengthText} from '@/hooks/useLengthText';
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
  const {formatHeight, formatLength} = useUnits();
  const {showUndoToast} = useToast();
  const {parseLengthText} = useLengthText();
  const {control, handleSubmit, reset, watch} = useForm({
    defaultValues: {height: ''},
  });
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
    const poleHeightM = parseLengthText(text);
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
            correction.mutate(parseLengthText(height)!),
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
          <LengthField
            control={control}
            name="height"
            label={t('poleCorrection.actualHeight')}
            hint={describeShift(watch('height'))}
            minimumM={0}
            maximumM={MAX_POLE_HEIGHT_M}
            errorMessage={t('errors.length', {
              max: formatLength(MAX_POLE_HEIGHT_M, 0),
            })}
          />
        </View>
      )}
    </BottomSheet>
  );
}
