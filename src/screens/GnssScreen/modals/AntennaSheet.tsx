import {useEffect, useEffectEvent} from 'react';
import {Controller, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/buttons/Button';
import {LengthField} from '@/components/fields/LengthField';
import {SwitchRow} from '@/components/rows/SwitchRow';
import {saveAntenna} from '@/database/receivers';
import {useLengthText} from '@/hooks/useLengthText';
import {useStoredMutation} from '@/hooks/useStoredMutation';
import {useUnits} from '@/hooks/useUnits';
import type {SheetProps} from '@/modals/BottomSheet';
import {BottomSheet} from '@/modals/BottomSheet';
import type {Antenna} from '@/models/receiver';
import {MAX_PHASE_CENTER_OFFSET_M, MAX_POLE_HEIGHT_M} from '@/models/receiver';

const LENGTH_FIELDS = [
  {name: 'poleHeight', maximumM: MAX_POLE_HEIGHT_M},
  {name: 'phaseCenterOffset', maximumM: MAX_PHASE_CENTER_OFFSET_M},
] as const;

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
  const {formatLength} = useUnits();
  const {formatLengthText, parseLengthText} = useLengthText();
  const storedValues = {
    poleHeight: formatLengthText(antenna.poleHeightM),
    phaseCenterOffset: formatLengthText(antenna.phaseCenterOffsetM),
    reportsPoleTip: antenna.reportsPoleTip,
  };
  const {control, handleSubmit, reset} = useForm({defaultValues: storedValues});
  const saving = useStoredMutation(
    (transaction, values: typeof storedValues) =>
      saveAntenna(transaction, receiverId, {
        poleHeightM: parseLengthText(values.poleHeight)!,
        phaseCenterOffsetM: parseLengthText(values.phaseCenterOffset)!,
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
      <View className="flex-row flex-wrap gap-4 px-5 pb-2">
        {LENGTH_FIELDS.map(({name, maximumM}) => (
          <LengthField
            key={name}
            control={control}
            name={name}
            className="grow basis-52"
            label={t(`heights.${name}`)}
            hint={t(`heights.${name}Hint`)}
            minimumM={0}
            maximumM={maximumM}
            errorMessage={t('errors.length', {max: formatLength(maximumM, 0)})}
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
