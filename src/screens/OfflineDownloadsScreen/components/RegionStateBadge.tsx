import {useAtomValue} from 'jotai';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Download from 'lucide-react-native/icons/download';
import Pause from 'lucide-react-native/icons/pause';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useTranslation} from 'react-i18next';

import {isOnlineAtom} from '@/atoms/network';
import {Badge} from '@/components/feedback/Badge';
import type {OfflineRegion} from '@/models/offlineRegion';

const STYLES = {
  queued: {tone: 'neutral', icon: Clock},
  offline: {tone: 'warning', icon: WifiOff},
  downloading: {tone: 'info', icon: Download},
  paused: {tone: 'neutral', icon: Pause},
  done: {tone: 'success', icon: Check},
  failed: {tone: 'danger', icon: CircleAlert},
} as const;

export function RegionStateBadge({state}: Pick<OfflineRegion, 'state'>) {
  const {t} = useTranslation('downloads');
  const isOnline = useAtomValue(isOnlineAtom);
  const shownState = state === 'queued' && !isOnline ? 'offline' : state;
  return <Badge {...STYLES[shownState]} label={t(`states.${shownState}`)} />;
}
