import type {FlashListRef} from '@shopify/flash-list';
import {FlashList} from '@shopify/flash-list';
import LayersIcon from 'lucide-react-native/icons/layers';
import MapIcon from 'lucide-react-native/icons/map';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {IconButton} from '@/components/buttons/IconButton';
import {NoMatches} from '@/components/feedback/NoMatches';
import {Notice} from '@/components/feedback/Notice';
import {SearchField} from '@/components/fields/SearchField';
import {SectionHeader} from '@/components/rows/SectionHeader';
import {useLayerFeatureCounts} from '@/hooks/useLayers';
import {useItemSheet} from '@/modals/useItemSheet';
import type {Layer} from '@/models/layer';
import {matchesSearch} from '@/models/matchesSearch';

import {useMoveLayer} from '../hooks/useMoveLayer';
import {LayerSheet} from '../modals/LayerSheet';
import {BaseMapList} from './BaseMapList';
import {LayerRow} from './LayerRow';

const MAX_LAYER_COUNT_WITHOUT_SEARCH = 10;

interface LayerListProps {
  projectId: string;
  /** Bottom first. The list shows the top layer first, and the base maps last. */
  layers: Layer[];
}

export function LayerList({projectId, layers}: LayerListProps) {
  const {t} = useTranslation(['layers', 'baseMaps']);
  const {data: featureCounts} = useLayerFeatureCounts(projectId);
  const moveLayer = useMoveLayer(projectId);
  const {itemId, openSheet, sheetProps} = useItemSheet();
  const listRef = useRef<FlashListRef<Layer>>(null);
  const [query, setQuery] = useState('');
  const isSearchable =
    layers.length > MAX_LAYER_COUNT_WITHOUT_SEARCH || query !== '';
  const searchLayers = (text: string) => {
    setQuery(text);
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  };

  const selectedIndex = layers.findIndex(layer => layer.id === itemId);
  const selectedLayer: Layer | undefined = layers[selectedIndex];

  return (
    <>
      {isSearchable && (
        <View className="flex-row items-center gap-1 pb-2 pe-2 ps-5 pt-1">
          <SearchField
            className="flex-1"
            label={t('baseMaps:server.search')}
            value={query}
            onChangeText={searchLayers}
          />
          <IconButton
            icon={MapIcon}
            label={t('baseMaps:title')}
            onPress={() => listRef.current?.scrollToEnd({animated: false})}
          />
        </View>
      )}
      <FlashList
        ref={listRef}
        data={layers.filter(({name}) => matchesSearch(name, query)).reverse()}
        keyExtractor={layer => layer.id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{disabled: true}}
        renderItem={({item}) => (
          <LayerRow
            layer={item}
            featureCount={featureCounts?.[item.id]}
            onPress={() => openSheet(item.id)}
          />
        )}
        ListHeaderComponent={<SectionHeader title={t('projectLayers')} />}
        ListEmptyComponent={
          query === '' ? (
            <Notice
              className="mx-5 mt-2"
              tone="info"
              icon={LayersIcon}
              title={t('emptyTitle')}
              message={t('emptyMessage')}
            />
          ) : (
            <NoMatches query={query} />
          )
        }
        ListFooterComponent={<BaseMapList projectId={projectId} />}
      />
      {selectedLayer && (
        <LayerSheet
          {...sheetProps}
          key={selectedLayer.id}
          layer={selectedLayer}
          canMoveUp={selectedIndex < layers.length - 1}
          canMoveDown={selectedIndex > 0}
          onMove={step =>
            moveLayer({layerId: selectedLayer.id, index: selectedIndex + step})
          }
        />
      )}
    </>
  );
}
