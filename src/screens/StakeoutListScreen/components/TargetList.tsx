import {FlashList} from '@shopify/flash-list';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Badge} from '@/components/feedback/Badge';
import {ProgressBar} from '@/components/feedback/ProgressBar';
import {Row} from '@/components/rows/Row';
import {Text} from '@/components/Text';
import type {StakeoutJob} from '@/hooks/useStakeoutJob';
import {formatTargetName} from '@/survey/stakeout/formatTargetName';
import type {Target} from '@/survey/stakeout/target';

import {useDescribeResult} from '../hooks/useDescribeResult';
import {ResultIcon} from './ResultIcon';

interface TargetListProps {
  job: StakeoutJob;
  onSelect: (target: Target) => void;
}

export function TargetList({job, onSelect}: TargetListProps) {
  const {t} = useTranslation('stakeout');
  const describeResult = useDescribeResult();
  const {targets, results, stakedKeys, currentTarget} = job;
  const latestResults = new Map(
    results.map(result => [result.targetKey, result]),
  );
  const progress = t('list.progress', {
    staked: stakedKeys.size,
    total: targets.length,
  });
  return (
    <FlashList
      data={targets}
      extraData={job}
      keyExtractor={target => target.key}
      ListHeaderComponent={
        <View className="gap-2 px-5 py-3">
          <Text className="font-bold text-header">{progress}</Text>
          <ProgressBar
            label={progress}
            fraction={stakedKeys.size / targets.length}
          />
        </View>
      }
      renderItem={({item: target}) => {
        const result = latestResults.get(target.key);
        return (
          <Row
            leading={<ResultIcon result={result} />}
            label={formatTargetName(target)}
            description={result && describeResult(result).summary}
            trailing={
              target === currentTarget ? (
                <Badge tone="info" label={t('list.current')} />
              ) : undefined
            }
            onPress={() => onSelect(target)}
          />
        );
      }}
    />
  );
}
