import {useNavigation} from '@react-navigation/native';
import Footprints from 'lucide-react-native/icons/footprints';
import Layers from 'lucide-react-native/icons/layers';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Menu from 'lucide-react-native/icons/menu';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useRuntime} from '@/hooks/useRuntime';
import {useStoredMutation} from '@/hooks/useStoredMutation';
import {livePositionAtom} from '@/atoms/livePosition';
import {ensureCaptureLayer} from '@/survey/drawing/ensureCaptureLayer';

import {MoreSheet} from '../modals/MoreSheet';
import {ToolsSheet} from '../modals/ToolsSheet';
import {ToolbarButton} from './ToolbarButton';

export function Toolbar({projectId}: {projectId: string}) {
  const {t} = useTranslation(['map', 'common']);
  const navigation = useNavigation();
  const {store} = useRuntime();
  const [openSheet, setOpenSheet] = useState<'tools' | 'more' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const waypoint = useStoredMutation(
    transaction => ensureCaptureLayer(transaction, projectId, 'point'),
    layer => {
      const {lon, lat} = store.get(livePositionAtom) ?? {lon: 0, lat: 0};
      navigation.navigate('FeatureEditor', {
        projectId,
        subject: {
          draft: {
            layerId: layer.id,
            kind: 'waypoint',
            geometry: {type: 'Point', coordinates: [lon, lat]},
          },
        },
      });
    },
  );
  return (
    <View className="flex-row items-end px-2 pb-2 pt-1">
      <ToolbarButton
        label={t('actions.layers')}
        icon={Layers}
        onPress={() => navigation.navigate('Layers', {projectId})}
      />
      <ToolbarButton
        label={t('actions.tools')}
        icon={PencilRuler}
        onPress={() => setOpenSheet('tools')}
      />
      <ToolbarButton
        isCapture
        label={t('actions.waypoint')}
        icon={MapPinPlus}
        onPress={waypoint.mutate}
      />
      <ToolbarButton
        label={t('actions.track')}
        icon={Footprints}
        onPress={closeSheet}
      />
      <ToolbarButton
        label={t('common:actions.more')}
        icon={Menu}
        onPress={() => setOpenSheet('more')}
      />
      <ToolsSheet
        projectId={projectId}
        isVisible={openSheet === 'tools'}
        onClose={closeSheet}
      />
      <MoreSheet
        projectId={projectId}
        isVisible={openSheet === 'more'}
        onClose={closeSheet}
      />
    </View>
  );
}
