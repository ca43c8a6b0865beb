import LayersIcon from 'lucide-react-native/icons/layers';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {AnimatedRef} from 'react-native-reanimated';
import type Animated from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import {Notice} from '@/components/feedback/Notice';
import {moveLayer} from '@/database/layerOrder';
import {useLayerFeatureCounts} from '@/hooks/useLayers';
import {useStoredMutation} from '@/hooks/useStoredMutation';
import type {Layer} from '@/models/layer';

import {LayerSheet} from '../modals/LayerSheet';
import {LayerRow} from './LayerRow';

interface LayerListProps {
  projectId: string;
  /** Bottom first. The list shows the top layer first. */
  layers: Layer[];
  scrollRef: AnimatedRef<Animated.ScrollView>;
}

export function LayerList({projectId, layers, scrollRef}: LayerListProps) {
  const {t} = useTranslation('layers');
  const {data: featureCounts} = useLayerFeatureCounts(projectId);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const {mutate: move} = useStoredMutation(
    (transaction, {layerId, index}: {layerId: string; index: number}) =>
      moveLayer(transaction, projectId, layerId, index),
  );
  if (layers.length === 0) {
    return (
      <Notice
        className="mx-5 mt-2"
        tone="info"
        icon={LayersIcon}
        title={t('emptyTitle')}
        message={t('emptyMessage')}
      />
    );
  }
  const selectedIndex = layers.findIndex(layer => layer.id === selectedId);
  const selectedLayer: Layer | undefined = layers[selectedIndex];
  const topIndex = layers.length - 1;
  const openLayer = (layer: Layer) => {
    setSelectedId(layer.id);
    setIsSheetVisible(true);
  };
  return (
    <View>
      <Sortable.Grid
        customHandle
        data={[...layers].reverse()}
        scrollableRef={scrollRef}
        overDrag="vertical"
        dragActivationDelay={0}
        // By default, moving 5 points before the next frame cancels the drag.
        dragActivationFailOffset={Infinity}
        activeItemScale={1.02}
        itemEntering={null}
        itemExiting={null}
        renderItem={({item}) => (
          <LayerRow
            layer={item}
            featureCount={featureCounts?.[item.id]}
            onPress={() => openLayer(item)}
          />
        )}
        onDragEnd={({key, toIndex}) =>
          move({layerId: key, index: topIndex - toIndex})
        }
      />
      {selectedLayer && (
        <LayerSheet
          key={selectedLayer.id}
          layer={selectedLayer}
          isVisible={isSheetVisible}
          onClose={() => setIsSheetVisible(false)}
          canMoveUp={selectedIndex < topIndex}
          canMoveDown={selectedIndex > 0}
          onMove={step =>
            move({layerId: selectedLayer.id, index: selectedIndex + step})
          }
        />
      )}
    </View>
  );
}
