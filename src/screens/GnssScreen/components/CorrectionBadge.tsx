import {useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';

import {ntripStatusAtom} from '@/atoms/gnss';
import {Badge} from '@/components/feedback/Badge';

import {useCorrectionTraffic} from '../hooks/useCorrectionTraffic';
import {LinkBadge} from './LinkBadge';

export function CorrectionBadge() {
  const {t} = useTranslation('gnss');
  const phase = useAtomValue(ntripStatusAtom)?.phase;
  const {rate, ageS} = useCorrectionTraffic();
  if (!phase) {
    return <Badge tone="neutral" label={t('ntrip.off')} />;
  }
  return phase === 'connected' && ageS !== null ? (
    <Badge tone="success" label={t('ntrip.receiving', {rate})} />
  ) : (
    <LinkBadge phase={phase} />
  );
}
