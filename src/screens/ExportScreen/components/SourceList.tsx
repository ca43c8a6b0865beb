import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {CheckRow} from '@/components/rows/CheckRow';

import type {FeatureChoice} from '../hooks/useFeatureChoice';

const MIN_ITEM_COUNT_FOR_SELECT_ALL = 3;

interface SourceListProps {
  items: {id: string; name: string; symbol: ReactNode}[];
  featureCounts: Record<string, number>;
  choice: FeatureChoice;
}

/** Layers or folders to tick. */
export function SourceList({items, featureCounts, choice}: SourceListProps) {
  const {t} = useTranslation(['exporting', 'common']);
  const ids = items.map(item => item.id);
  const areAllChecked = ids.every(id => choice.checkedIds.has(id));
  return (
    <>
      {items.length >= MIN_ITEM_COUNT_FOR_SELECT_ALL && (
        <CheckRow
          role="checkbox"
          label={t('all')}
          isChecked={areAllChecked}
          onPress={() => choice.setItemsChecked(ids, !areAllChecked)}
        />
      )}
      {items.map(({id, name, symbol}) => (
        <CheckRow
          key={id}
          role="checkbox"
          leading={symbol}
          label={name}
          description={t('common:featureCount', {
            count: featureCounts[id] ?? 0,
          })}
          isChecked={choice.checkedIds.has(id)}
          onPress={() => choice.toggleItem(id)}
        />
      ))}
    </>
  );
}
