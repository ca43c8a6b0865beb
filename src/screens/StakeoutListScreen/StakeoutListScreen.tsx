import Share from 'lucide-react-native/icons/share-2';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/buttons/Button';
import {TargetMap} from '@/components/features/TargetMap';
import {ErrorState} from '@/components/feedback/ErrorState';
import {ListSkeleton} from '@/components/feedback/ListSkeleton';
import {SegmentedControl} from '@/components/fields/SegmentedControl';
import {ScreenLayout} from '@/components/layout/ScreenLayout';
import {useStakeoutJob} from '@/hooks/useStakeoutJob';
import {useUpdateStakeoutSession} from '@/hooks/useUpdateStakeoutSession';
import type {ScreenProps} from '@/navigation/routes';

import {StakedList} from './components/StakedList';
import {TargetList} from './components/TargetList';
import {useShareStakedCsv} from './hooks/useShareStakedCsv';

export interface StakeoutListScreenParams {
  projectId: string;
}

export function StakeoutListScreen({
  route,
  navigation,
}: ScreenProps<'StakeoutList'>) {
  const {projectId} = route.params;
  const {t} = useTranslation('stakeout');
  const {job, error} = useStakeoutJob(projectId);
  const [tab, setTab] = useState<'targets' | 'staked'>('targets');
  const sharing = useShareStakedCsv(projectId);
  const updateSession = useUpdateStakeoutSession(projectId, navigation.goBack);
  const results = job?.results ?? [];
  const hasTargetList = job !== undefined && job.targets.length > 1;
  return (
    <ScreenLayout
      title={t('list.title')}
      isScrollable={false}
      aside={job && <TargetMap projectId={projectId} job={job} />}
      footer={
        <Button
          icon={Share}
          label={t('list.export')}
          isDisabled={results.length === 0}
          isBusy={sharing.isPending}
          onPress={() => sharing.mutate(results)}
        />
      }>
      {error && (
        <ErrorState
          error={error}
          onRetry={() => updateSession({source: null})}
        />
      )}
      {!job && !error && <ListSkeleton />}
      {hasTargetList && (
        <View className="px-5 pb-2">
          <SegmentedControl
            label={t('list.title')}
            options={[
              {value: 'targets', label: t('list.targets')},
              {value: 'staked', label: t('stakedPoints')},
            ]}
            value={tab}
            onChange={setTab}
          />
        </View>
      )}
      {hasTargetList && tab === 'targets' ? (
        <TargetList
          job={job}
          onSelect={target => updateSession({targetKey: target.key})}
        />
      ) : (
        job && <StakedList results={results} />
      )}
    </ScreenLayout>
  );
}
