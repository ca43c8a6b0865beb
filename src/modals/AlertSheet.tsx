import {useEffect} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/buttons/Button';
import {Chip} from '@/components/buttons/Chip';
import {LengthField} from '@/components/fields/LengthField';
import {alertTable, saveAlert} from '@/database/alerts';
import {useAlerts} from '@/hooks/useAlerts';
import {useFeature} from '@/hooks/useFeature';
import {useLengthText} from '@/hooks/useLengthText';
import {usePermission} from '@/hooks/usePermission';
import {useRuntime} from '@/hooks/useRuntime';
import {useStoredMutation} from '@/hooks/useStoredMutation';
import {useToast} from '@/hooks/useToast';
import {useUnits} from '@/hooks/useUnits';
import {MAX_ALERT_RADIUS_M, MIN_ALERT_RADIUS_M} from '@/models/alert';

import type {SheetProps} from './BottomSheet';
import {BottomSheet} from './BottomSheet';

/** In metres or feet, as the user has chosen. */
const PRESET_RADII = [10, 50, 100];
const DEFAULT_RADIUS = 50;

interface AlertSheetProps extends SheetProps {
  projectId: string;
  featureId: string;
}

/** Sets, changes or deletes the proximity alert of a feature. */
export function AlertSheet({
  projectId,
  featureId,
  ...sheetProps
}: AlertSheetProps) {
  const {t} = useTranslation(['alerts', 'common']);
  const {database} = useRuntime();
  const {showToast, showUndoToast} = useToast();
  const {formatLength, toMetres} = useUnits();
  const {formatLengthText, parseLengthText} = useLengthText();
  const notificationPermission = usePermission('notifications');
  const name = useFeature(featureId).data?.name || t('common:unnamedFeature');
  const alert = useAlerts(projectId).data?.find(
    candidate => candidate.featureId === featureId,
  );

  const initialText = formatLengthText(
    alert?.radiusM ?? toMetres(DEFAULT_RADIUS),
  );
  const {control, handleSubmit, reset, watch} = useForm({
    defaultValues: {radius: initialText},
  });
  useEffect(
    () => reset({radius: initialText}),
    [sheetProps.isVisible, initialText, reset],
  );

  const saving = useStoredMutation(
    (transaction, radiusM: number) =>
      saveAlert(transaction, projectId, {featureId, radiusM}),
    () => {
      sheetProps.onClose();
      showToast(t('saved', {name}));
      return notificationPermission.request();
    },
  );
  const deletion = useStoredMutation(
    (transaction, alertId: string) =>
      alertTable.markDeleted(transaction, alertId),
    (_, alertId) => {
      sheetProps.onClose();
      showUndoToast(t('deleted'), () =>
        database.write(transaction => alertTable.restore(transaction, alertId)),
      );
    },
  );

  return (
    <BottomSheet
      {...sheetProps}
      title={t('sheetTitle', {name})}
      footer={
        <Button
          label={t('common:actions.save')}
          isBusy={saving.isPending}
          onPress={handleSubmit(({radius}) =>
            saving.mutate(parseLengthText(radius)!),
          )}
        />
      }>
      <View className="gap-3 px-5">
        <LengthField
          control={control}
          name="radius"
          label={t('radius')}
          hint={t('radiusHint')}
          minimumM={MIN_ALERT_RADIUS_M}
          maximumM={MAX_ALERT_RADIUS_M}
          errorMessage={t('radiusRange', {
            min: formatLength(MIN_ALERT_RADIUS_M),
            max: formatLength(MAX_ALERT_RADIUS_M),
          })}
        />
        <View className="flex-row flex-wrap gap-2">
          {PRESET_RADII.map(radius => (
            <Chip
              key={radius}
              label={formatLength(toMetres(radius), 0)}
              isSelected={watch('radius') === String(radius)}
              onPress={() => reset({radius: String(radius)})}
            />
          ))}
        </View>
        {alert && (
          <Button
            variant="dangerText"
            label={t('delete')}
            onPress={() => deletion.mutate(alert.id)}
          />
        )}
      </View>
    </BottomSheet>
  );
}
