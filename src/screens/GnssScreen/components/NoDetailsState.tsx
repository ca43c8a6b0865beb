import type {LucideIcon} from 'lucide-react-native';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '@/components/feedback/EmptyState';
import {useRuntime} from '@/hooks/useRuntime';
import type {Receiver} from '@/models/receiver';

interface NoDetailsStateProps {
  receiver: Receiver | null;
  icon: LucideIcon;
  title: string;
  message: string;
}

/** An empty sky or log. On a phone whose own receiver never reports them, it says so instead. */
export function NoDetailsState({receiver, ...stateProps}: NoDetailsStateProps) {
  const {t} = useTranslation('gnss');
  const {location} = useRuntime().services;
  return receiver || location.reportsSatellites ? (
    <EmptyState {...stateProps} />
  ) : (
    <EmptyState
      icon={stateProps.icon}
      title={t('sky.unavailableTitle')}
      message={t('sky.unavailableMessage')}
    />
  );
}
