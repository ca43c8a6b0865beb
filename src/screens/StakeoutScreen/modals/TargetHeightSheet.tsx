import {useEffect} from 'react';
import {Controller, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/buttons/Button';
import {ChipGroup} from '@/components/fields/ChipGroup';
import {LengthField} from '@/components/fields/LengthField';
import {layerTable} from '@/database/layers';
import {useLengthText} from '@/hooks/useLengthText';
import {useStoredMutation} from '@/hooks/useStoredMutation';
import type {SheetProps} from '@/modals/BottomSheet';
import {BottomSheet} from '@/modals/BottomSheet';
import type {HeightReference} from '@/models/coordinateSystem';
import {setTargetHeight} from '@/survey/stakeout/session';
import type {Target, TargetHeight} from '@/survey/stakeout/target';

interface TargetHeightSheetProps extends SheetProps {
  projectId: string;
  designTarget: Target;
  typedHeight: TargetHeight | undefined;
}

export function TargetHeightSheet({
  projectId,
  designTarget,
  typedHeight,
  ...sheetProps
}: TargetHeightSheetProps) {
  const {t} = useTranslation(['stakeout', 'common']);
  const {formatLengthText, parseLengthText} = useLengthText();
  const {layerId, heightReference} = designTarget;
  const isLine = designTarget.kind === 'line';
  const designHeightM = (
    isLine ? designTarget.positions[0] : designTarget.position
  ).at(2);
  const designText =
    designHeightM === undefined ? '' : formatLengthText(designHeightM);
  const declaresLayerReference =
    heightReference === 'unknown' && designHeightM !== undefined;

  const height = typedHeight
    ? formatLengthText(typedHeight.heightM)
    : designText;
  const reference = typedHeight?.reference ?? heightReference;
  const {control, handleSubmit, reset} = useForm({
    defaultValues: {height, reference},
  });
  useEffect(
    () => reset({height, reference}),
    [sheetProps.isVisible, height, reference, reset],
  );

  const saving = useStoredMutation(
    async (
      transaction,
      values: {height: string; reference: HeightReference},
    ) => {
      if (declaresLayerReference && layerId !== null) {
        await layerTable.update(transaction, layerId, {
          heightReference: values.reference,
        });
      }
      const isDesignHeight =
        values.height === designText &&
        (declaresLayerReference || values.reference === heightReference);
      const heightM = parseLengthText(values.height)!;
      await setTargetHeight(
        transaction,
        projectId,
        designTarget.key,
        isDesignHeight ? null : {heightM, reference: values.reference},
      );
    },
    sheetProps.onClose,
  );
  const clearing = useStoredMutation(
    transaction =>
      setTargetHeight(transaction, projectId, designTarget.key, null),
    sheetProps.onClose,
  );

  return (
    <BottomSheet
      {...sheetProps}
      title={t('height.title')}
      footer={
        <Button
          label={t('common:actions.save')}
          isBusy={saving.isPending}
          onPress={handleSubmit(values => saving.mutate(values))}
        />
      }>
      <View className="gap-4 px-5">
        <LengthField
          control={control}
          name="height"
          label={t('height.title')}
          hint={isLine ? t('height.lineHint') : undefined}
          errorMessage={t('height.invalid')}
        />
        <Controller
          control={control}
          name="reference"
          rules={{
            validate: value =>
              value !== 'unknown' || t('height.referenceRequired'),
          }}
          render={({field, fieldState}) => (
            <ChipGroup<HeightReference>
              label={t('height.reference')}
              hint={
                declaresLayerReference ? t('height.unknownHint') : undefined
              }
              error={fieldState.error?.message}
              options={(['seaLevel', 'ellipsoidal'] as const).map(value => ({
                value,
                label: t(`height.${value}`),
              }))}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        {typedHeight && (
          <Button
            variant="text"
            label={t('height.useDesign')}
            onPress={clearing.mutate}
          />
        )}
      </View>
    </BottomSheet>
  );
}
