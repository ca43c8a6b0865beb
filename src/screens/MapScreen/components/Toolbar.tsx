import {useNavigation} from '@react-navigation/native';
import {useSetAtom} from 'jotai';
import Footprints from 'lucide-react-native/icons/footprints';
import Layers from 'lucide-react-native/icons/layers';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Menu from 'lucide-react-native/icons/menu';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {usePositionCapture} from '@/hooks/usePositionCapture';
import {useToast} from '@/hooks/useToast';
import {createDrawing} from '@/survey/drawing/drawing';

import {useCreateWaypoint} from '../hooks/useCreateWaypoint';
import {useMapState} from '../mapState';
import {MoreSheet} from '../modals/MoreSheet';
import {ToolsSheet} from '../modals/ToolsSheet';
import {ToolbarButton} from './ToolbarButton';

export function Toolbar() {
  const {t} = useTranslation(['map', 'tools', 'common']);
  const navigation = useNavigation();
  const {projectId, session, panelAtom} = useMapState();
  const setPanel = useSetAtom(panelAtom);
  const {showToast} = useToast();
  const {blockedReason, capturePosition} = usePositionCapture(projectId);
  const createWaypoint = useCreateWaypoint();
  const [openSheet, setOpenSheet] = useState<'tools' | 'more' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const addWaypoint = () => {
    if (blockedReason === null) {
      createWaypoint(capturePosition());
    } else {
      showToast(blockedReason);
      session.begin(createDrawing('waypoint'));
    }
  };
  return (
    <View className="flex-row items-end px-2 pb-2">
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
        label={t('tools:names.waypoint')}
        icon={MapPinPlus}
        onPress={addWaypoint}
      />
      <ToolbarButton
        label={t('tools:names.track')}
        icon={Footprints}
        onPress={() => setPanel({type: 'track'})}
      />
      <ToolbarButton
        label={t('common:actions.more')}
        icon={Menu}
        onPress={() => setOpenSheet('more')}
      />
      <ToolsSheet isVisible={openSheet === 'tools'} onClose={closeSheet} />
      <MoreSheet isVisible={openSheet === 'more'} onClose={closeSheet} />
    </View>
  );
}
