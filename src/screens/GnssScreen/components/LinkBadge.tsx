import Check from 'lucide-react-native/icons/check';
import Loader from 'lucide-react-native/icons/loader';
import Unplug from 'lucide-react-native/icons/unplug';
import {useTranslation} from 'react-i18next';

import {Badge} from '@/components/feedback/Badge';
import type {LinkStatus} from '@/gnss/link/ReconnectingLink';

const PHASE_STYLES = {
  connecting: {tone: 'info', icon: Loader},
  connected: {tone: 'success', icon: Check},
  waiting: {tone: 'warning', icon: Unplug},
} as const;

export function LinkBadge({phase}: Pick<LinkStatus, 'phase'>) {
  const {t} = useTranslation('gnss');
  return <Badge {...PHASE_STYLES[phase]} label={t(`link.${phase}`)} />;
}
