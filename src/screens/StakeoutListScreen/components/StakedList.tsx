import {FlashList} from '@shopify/flash-list';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';

import {IconButton} from '@/components/buttons/IconButton';
import {EmptyState} from '@/components/feedback/EmptyState';
import {Row} from '@/components/rows/Row';
import {colors} from '@/constants/theme';
import {useDeleteFeatures} from '@/hooks/useDeleteFeatures';
import type {StakedResult} from '@/survey/stakeout/stakedResult';

import {useDescribeResult} from '../hooks/useDescribeResult';
import {ResultIcon} from './ResultIcon';

/** Newest first. */
export function StakedList({results}: {results: StakedResult[]}) {
  const {t} = useTranslation('stakeout');
  const describeResult = useDescribeResult();
  const deleteFeatures = useDeleteFeatures();
  if (results.length === 0) {
    return (
      <EmptyState
        icon={MapPinCheck}
        title={t('list.emptyTitle')}
        message={t('list.emptyMessage')}
      />
    );
  }
  return (
    <FlashList
      data={[...results].reverse()}
      keyExtractor={result => result.id}
      renderItem={({item: result}) => {
        const {summary, parts} = describeResult(result);
        return (
          <Row
            leading={<ResultIcon result={result} />}
            label={result.name}
            description={`${summary}\n${parts}`}
            accessory={
              <IconButton
                icon={Trash}
                color={colors.secondary}
                label={t('list.delete', {name: result.name})}
                onPress={() => deleteFeatures([result.featureId])}
              />
            }
          />
        );
      }}
    />
  );
}
