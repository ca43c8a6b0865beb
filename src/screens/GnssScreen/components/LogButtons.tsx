import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Share from 'lucide-react-native/icons/share';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/buttons/Button';
import {IconButton} from '@/components/buttons/IconButton';

import type {NmeaLogView} from '../hooks/useNmeaLog';

export function LogButtons({log}: {log: NmeaLogView}) {
  const {t} = useTranslation('gnss');
  const isEmpty = log.lines.length === 0;
  return (
    <View className="flex-row gap-2">
      <IconButton
        variant="outlined"
        className="h-auto min-h-14"
        icon={log.isPaused ? Play : Pause}
        label={t(log.isPaused ? 'log.resume' : 'log.pause')}
        isDisabled={isEmpty}
        onPress={log.togglePause}
      />
      <Button
        className="flex-1"
        icon={Share}
        label={t('log.save')}
        isDisabled={isEmpty}
        isBusy={log.isSaving}
        onPress={log.save}
      />
    </View>
  );
}
