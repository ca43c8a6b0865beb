import Crosshair from 'lucide-react-native/icons/crosshair';
import Vibrate from 'lucide-react-native/icons/vibrate';
import {useEffect} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/buttons/Button';
import {ChipGroup} from '@/components/fields/ChipGroup';
import {LengthField} from '@/components/fields/LengthField';
import {Row} from '@/components/rows/Row';
import {SwitchRow} from '@/components/rows/SwitchRow';
import {useLengthText} from '@/hooks/useLengthText';
import {useSetting} from '@/hooks/useSetting';
import {useUnits} from '@/hooks/useUnits';
import {useUpdateStakeoutSession} from '@/hooks/useUpdateStakeoutSession';
import type {SheetProps} from '@/modals/BottomSheet';
import {BottomSheet} from '@/modals/BottomSheet';
import {useActionAfterClose} from '@/modals/useActionAfterClose';
import type {StakeoutPreferences} from '@/survey/stakeout/preferences';
import {
  MAX_TOLERANCE_M,
  MIN_TOLERANCE_M,
  STAKEOUT_PREFERENCES_SETTING,
} from '@/survey/stakeout/preferences';
import type {TargetSource} from '@/survey/stakeout/session';

import {LineModeControl} from '../components/LineModeControl';

interface OptionsSheetProps extends SheetProps {
  projectId: string;
  source: TargetSource | null;
}

export function OptionsSheet({
  projectId,
  source,
  ...sheetProps
}: OptionsSheetProps) {
  const {t} = useTranslation(['stakeout', 'common']);
  const {formatAccuracy} = useUnits();
  const {formatLengthText, parseLengthText} = useLengthText();
  const {closeThenRun, onClosed} = useActionAfterClose(sheetProps.onClose);
  const updateSession = useUpdateStakeoutSession(projectId);
  const {value: preferences, setValue} = useSetting(
    STAKEOUT_PREFERENCES_SETTING,
  );
  const updatePreferences = (changes: Partial<StakeoutPreferences>) =>
    setValue({...preferences, ...changes});

  const tolerance = formatLengthText(preferences.toleranceM);
  const {control, handleSubmit, reset} = useForm({defaultValues: {tolerance}});
  useEffect(() => reset({tolerance}), [tolerance, reset]);
  const saveAndClose = handleSubmit(values => {
    if (values.tolerance !== tolerance) {
      updatePreferences({toleranceM: parseLengthText(values.tolerance)!});
    }
    sheetProps.onClose();
  });

  return (
    <BottomSheet
      {...sheetProps}
      title={t('options.title')}
      onClose={() => saveAndClose()}
      onClosed={onClosed}
      footer={
        <Button label={t('common:actions.done')} onPress={saveAndClose} />
      }>
      <Row
        icon={Crosshair}
        label={t('changeTarget')}
        onPress={() => closeThenRun(() => updateSession({source: null}))}
      />
      <View className="gap-4 px-5 pb-2 pt-4">
        <LineModeControl projectId={projectId} source={source} />
        <LengthField
          control={control}
          name="tolerance"
          label={t('options.tolerance')}
          minimumM={MIN_TOLERANCE_M}
          maximumM={MAX_TOLERANCE_M}
          errorMessage={t('options.toleranceRange', {
            min: formatAccuracy(MIN_TOLERANCE_M),
            max: formatAccuracy(MAX_TOLERANCE_M),
          })}
        />
        <ChipGroup
          label={t('options.order')}
          options={(['listed', 'nearest'] as const).map(value => ({
            value,
            label: t(`options.${value}`),
          }))}
          value={preferences.order}
          onChange={order => {
            updatePreferences({order});
            if (order === 'nearest') {
              updateSession({targetKey: null});
            }
          }}
        />
        <ChipGroup
          label={t('options.directions')}
          options={(['northEast', 'forwardRight'] as const).map(value => ({
            value,
            label: t(`options.${value}`),
          }))}
          value={preferences.directions}
          onChange={directions => updatePreferences({directions})}
        />
      </View>
      <SwitchRow
        icon={Vibrate}
        label={t('options.vibration')}
        hasDivider={false}
        isOn={preferences.hasVibration}
        onChange={hasVibration => updatePreferences({hasVibration})}
      />
    </BottomSheet>
  );
}
