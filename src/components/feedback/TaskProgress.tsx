import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/buttons/Button';
import {Text} from '@/components/Text';
import {useLocaleFormat} from '@/hooks/useLocaleFormat';

import {ProgressBar} from './ProgressBar';

interface TaskProgressProps {
  label: string;
  fraction: number;
  onCancel: () => void;
}

/** Takes the place of the main action while its job runs. */
export function TaskProgress({label, fraction, onCancel}: TaskProgressProps) {
  const {t} = useTranslation();
  const {formatPercent} = useLocaleFormat();
  return (
    <View className="grow gap-3">
      <View className="flex-row justify-between gap-3">
        <Text className="flex-1 font-semibold">{label}</Text>
        <Text className="font-semibold text-secondary">
          {formatPercent(fraction)}
        </Text>
      </View>
      <ProgressBar label={label} fraction={fraction} />
      <Button
        variant="secondary"
        label={t('actions.cancel')}
        onPress={onCancel}
      />
    </View>
  );
}
