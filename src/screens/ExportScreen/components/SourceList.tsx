import {FlashList} from '@shopify/flash-list';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {LayerSymbol} from '@/components/features/LayerSymbol';
import {CheckAllRow} from '@/components/rows/CheckAllRow';
import {CheckRow} from '@/components/rows/CheckRow';
import {FolderIndent} from '@/components/rows/FolderIndent';

import type {ExportSources} from '../hooks/useExportSources';
import type {FeatureChoice} from '../hooks/useFeatureChoice';

interface SourceItem {
  id: string;
  name: string;
  symbol: ReactNode;
}

function listItems(
  {layers, folders}: ExportSources,
  scope: FeatureChoice['scope'],
): SourceItem[] {
  if (scope === 'folders') {
    return folders.map(({folder, ancestors}) => ({
      ...folder,
      symbol: <FolderIndent depth={ancestors.length} />,
    }));
  }
  return scope === 'layers'
    ? layers.map(layer => ({...layer, symbol: <LayerSymbol layer={layer} />}))
    : [];
}

interface SourceListProps {
  sources: ExportSources;
  choice: FeatureChoice;
  header: ReactNode;
}

/** Layers or folders to tick. */
export function SourceList({sources, choice, header}: SourceListProps) {
  const {t} = useTranslation();
  const items = listItems(sources, choice.scope);
  const ids = items.map(item => item.id);
  return (
    <FlashList
      data={items}
      keyExtractor={item => item.id}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{disabled: true}}
      ListHeaderComponent={
        <>
          {header}
          <CheckAllRow
            itemCount={items.length}
            isChecked={ids.every(id => choice.checkedIds.has(id))}
            onChange={isChecked => choice.setItemsChecked(ids, isChecked)}
          />
        </>
      }
      renderItem={({item: {id, name, symbol}}) => (
        <CheckRow
          role="checkbox"
          leading={symbol}
          label={name}
          description={t('featureCount', {
            count: sources.featureCounts[id] ?? 0,
          })}
          isChecked={choice.checkedIds.has(id)}
          onPress={() => choice.toggleItem(id)}
        />
      )}
    />
  );
}
