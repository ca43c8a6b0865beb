import {useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/buttons/Button';
import {Text} from '@/components/Text';
import {useLocaleFormat} from '@/hooks/useLocaleFormat';
import type {TaskControls} from '@/hooks/useTask';

import {ProgressBar} from './ProgressBar';

interface TaskProgressProps {
  label: string;
  task: TaskControls;
}

/** Takes the place of the main action while its job runs. */
export function TaskProgress({label, task}: TaskProgressProps) {
  const fraction = useAtomValue(task.progressAtom);
  const {t} = useTranslation();
  const {formatPercent} = useLocaleFormat();
  return (
    <View className="gap-3">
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
        onPress={task.cancel}
      />
    </View>
  );
}
