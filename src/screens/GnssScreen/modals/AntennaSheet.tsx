import {useEffect, useEffectEvent} from 'react';
import {Controller, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/buttons/Button';
import {NumberField} from '@/components/fields/NumberField';
import {SwitchRow} from '@/components/rows/SwitchRow';
import {saveAntenna} from '@/database/receivers';
import {useLengthInput} from '@/hooks/useLengthInput';
import {useStoredMutation} from '@/hooks/useStoredMutation';
import type {SheetProps} from '@/modals/BottomSheet';
import {BottomSheet} from '@/modals/BottomSheet';
import type {Antenna} from '@/models/receiver';
import {MAX_PHASE_CENTER_OFFSET_M, MAX_POLE_HEIGHT_M} from '@/models/receiver';

const LENGTH_FIELDS = ['poleHeight', 'phaseCenterOffset'] as const;

interface AntennaSheetProps extends SheetProps {
  /** Null for the phone's own receiver. */
  receiverId: string | null;
  antenna: Antenna;
}

export function AntennaSheet({
  receiverId,
  antenna,
  ...sheetProps
}: AntennaSheetProps) {
  const {t} = useTranslation(['gnss', 'common']);
  const inputs = {
    poleHeight: useLengthInput(MAX_POLE_HEIGHT_M),
    phaseCenterOffset: useLengthInput(MAX_PHASE_CENTER_OFFSET_M),
  };
  const storedValues = {
    poleHeight: inputs.poleHeight.formatText(antenna.poleHeightM),
    phaseCenterOffset: inputs.phaseCenterOffset.formatText(
      antenna.phaseCenterOffsetM,
    ),
    reportsPoleTip: antenna.reportsPoleTip,
  };
  const {control, handleSubmit, reset} = useForm({defaultValues: storedValues});
  const saving = useStoredMutation(
    (transaction, values: typeof storedValues) =>
      saveAntenna(transaction, receiverId, {
        poleHeightM: inputs.poleHeight.parseText(values.poleHeight)!,
        phaseCenterOffsetM: inputs.phaseCenterOffset.parseText(
          values.phaseCenterOffset,
        )!,
        reportsPoleTip: values.reportsPoleTip,
      }),
    sheetProps.onClose,
  );
  const showStoredValues = useEffectEvent(() => reset(storedValues));

  useEffect(() => {
    if (sheetProps.isVisible) {
      showStoredValues();
    }
  }, [sheetProps.isVisible]);

  return (
    <BottomSheet
      {...sheetProps}
      title={t('heights.antenna')}
      footer={
        <Button
          label={t('common:actions.save')}
          isBusy={saving.isPending}
          onPress={handleSubmit(values => saving.mutate(values))}
        />
      }>
      <View className="gap-4 px-5 pb-2">
        {LENGTH_FIELDS.map(name => (
          <Controller
            key={name}
            control={control}
            name={name}
            rules={{validate: inputs[name].validate}}
            render={({field, fieldState}) => (
              <NumberField
                selectTextOnFocus
                label={t(`heights.${name}`)}
                hint={t(`heights.${name}Hint`)}
                unit={inputs[name].unit}
                value={field.value}
                error={fieldState.error?.message}
                onChangeText={field.onChange}
              />
            )}
          />
        ))}
      </View>
      {receiverId !== null && (
        <Controller
          control={control}
          name="reportsPoleTip"
          render={({field}) => (
            <SwitchRow
              label={t('heights.poleTip')}
              description={t('heights.poleTipHint')}
              hasDivider={false}
              isOn={field.value}
              onChange={field.onChange}
            />
          )}
        />
      )}
    </BottomSheet>
  );
}
