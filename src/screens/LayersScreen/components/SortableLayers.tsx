import Animated, {useAnimatedRef} from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import type {Layer} from '@/models/layer';

import {useMoveLayer} from '../hooks/useMoveLayer';
import {SortableLayerRow} from './SortableLayerRow';

interface SortableLayersProps {
  projectId: string;
  /** Bottom first. The list shows the top layer first. */
  layers: Layer[];
}

export function SortableLayers({projectId, layers}: SortableLayersProps) {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const moveLayer = useMoveLayer(projectId);
  return (
    <Animated.ScrollView ref={scrollRef}>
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
        renderItem={renderLayer}
        onDragEnd={({key, toIndex}) =>
          moveLayer({layerId: key, index: layers.length - 1 - toIndex})
        }
      />
    </Animated.ScrollView>
  );
}

function renderLayer({item}: {item: Layer}) {
  return <SortableLayerRow layer={item} />;
}
