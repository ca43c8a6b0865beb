import {useTranslation} from 'react-i18next';

import {Notice} from '@/components/feedback/Notice';
import {useNow} from '@/hooks/useNow';

interface RetryNoticeProps {
  cause: string;
  retryTimestamp: number;
  onRetry: () => void;
}

/** Why a link is down, and the countdown to the next attempt. */
export function RetryNotice({
  cause,
  retryTimestamp,
  onRetry,
}: RetryNoticeProps) {
  const {t} = useTranslation('gnss');
  const remainingS = Math.ceil((retryTimestamp - useNow(250)) / 1000);
  return (
    <Notice
      tone="warning"
      title={cause}
      message={t('link.retryIn', {value: Math.max(remainingS, 0)})}
      action={{label: t('link.retryNow'), onPress: onRetry}}
    />
  );
}
