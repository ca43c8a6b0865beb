import {useMutation} from '@tanstack/react-query';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Chip} from '@/components/buttons/Chip';
import {ProgressBar} from '@/components/feedback/ProgressBar';
import {Text} from '@/components/Text';
import {useRuntime} from '@/hooks/useRuntime';
import type {OfflineRegion} from '@/models/offlineRegion';

export function RegionProgressRow({region}: {region: OfflineRegion}) {
  const {tilesDone} = region;
  const {t} = useTranslation(['downloads', 'common']);
  const {downloads} = useRuntime().tiles;
  const isStopped = region.state === 'paused' || region.state === 'failed';
  const toggling = useMutation({
    mutationFn: () =>
      isStopped ? downloads.resume(region.id) : downloads.pause(region.id),
  });
  const resumeAction =
    region.state === 'failed'
      ? {icon: RotateCw, label: t('common:actions.retry')}
      : {icon: Play, label: t('resume')};
  const progressText = t('progress', {
    done: tilesDone,
    total: region.tilesTotal,
  });
  return (
    <View className="flex-row flex-wrap items-center gap-3">
      <View className="min-w-28 flex-1 gap-1.5">
        <Text className="text-small text-secondary">{progressText}</Text>
        <ProgressBar
          label={progressText}
          fraction={tilesDone / region.tilesTotal}
        />
      </View>
      <Chip
        {...(isStopped ? resumeAction : {icon: Pause, label: t('pause')})}
        onPress={toggling.mutate}
      />
    </View>
  );
}
