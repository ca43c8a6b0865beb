import {useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ntripStatusAtom} from '@/atoms/gnss';
import {isOnlineAtom} from '@/atoms/network';
import {Readout} from '@/components/Readout';
import {Text} from '@/components/Text';
import {NO_VALUE} from '@/constants/app';
import {getCasterFailureKey} from '@/gnss/ntrip/getCasterFailureKey';
import {useRuntime} from '@/hooks/useRuntime';
import {translateMessage} from '@/locales/translateMessage';
import type {NtripProfile} from '@/models/ntripProfile';

import {useCorrectionTraffic} from '../hooks/useCorrectionTraffic';
import {LinkBadge} from './LinkBadge';
import {RetryNotice} from './RetryNotice';

export function StreamStatus({profile}: {profile: NtripProfile}) {
  const {t} = useTranslation('gnss');
  const {gnss} = useRuntime();
  const status = useAtomValue(ntripStatusAtom);
  const isOnline = useAtomValue(isOnlineAtom);
  const {rate, ageS} = useCorrectionTraffic();
  return (
    <View className="mx-5 mt-4 gap-3 rounded-card border border-divider p-4">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <View className="shrink">
          <Text className="font-bold text-button">{profile.mountpoint}</Text>
          <Text className="text-small text-secondary">
            {profile.referenceFrame ?? 'WGS84'}
          </Text>
        </View>
        <LinkBadge phase={status?.phase ?? 'connecting'} />
      </View>
      {status?.phase === 'waiting' ? (
        <RetryNotice
          cause={translateMessage(
            getCasterFailureKey(status.failure, isOnline),
          )}
          retryTimestamp={status.retryTimestamp}
          onRetry={() => gnss.corrections.retryNow()}
        />
      ) : (
        <View className="flex-row gap-4">
          <Readout
            className="flex-1"
            label={t('ntrip.dataRate')}
            value={t('ntrip.rate', {rate})}
          />
          <Readout
            className="flex-1"
            label={t('ntrip.age')}
            value={ageS === null ? NO_VALUE : t('seconds', {value: ageS})}
          />
        </View>
      )}
    </View>
  );
}
