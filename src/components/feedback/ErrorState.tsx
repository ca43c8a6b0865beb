import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';

import {describeError} from '@/locales/translateMessage';

import {EmptyState} from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({error, onRetry}: ErrorStateProps) {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon={TriangleAlert}
      tone="danger"
      title={t('errors.title')}
      message={describeError(error)}
      action={{label: t('actions.retry'), icon: RotateCw, onPress: onRetry}}
    />
  );
}
