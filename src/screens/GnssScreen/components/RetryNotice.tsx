import {useTranslation} from 'react-i18next';

import {Notice} from '@/components/feedback/Notice';
import type {LinkFailure} from '@/gnss/link/LinkError';
import {useNow} from '@/hooks/useNow';

interface RetryNoticeProps {
  failure: LinkFailure;
  retryTimestamp: number;
  onRetry: () => void;
}

/** Why a link is down, and the countdown to the next attempt. */
export function RetryNotice({
  failure,
  retryTimestamp,
  onRetry,
}: RetryNoticeProps) {
  const {t} = useTranslation('gnss');
  const remainingS = Math.ceil((retryTimestamp - useNow(250)) / 1000);
  return (
    <Notice
      tone="warning"
      title={t(`failures.${failure}`)}
      message={t('link.retryIn', {value: Math.max(remainingS, 0)})}
      action={{label: t('link.retryNow'), onPress: onRetry}}
    />
  );
}
