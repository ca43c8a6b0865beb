import {useNavigation} from '@react-navigation/native';
import {useSetAtom} from 'jotai';
import Footprints from 'lucide-react-native/icons/footprints';
import Layers from 'lucide-react-native/icons/layers';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Menu from 'lucide-react-native/icons/menu';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ToolbarButton} from '@/components/buttons/ToolbarButton';
import {usePositionCapture} from '@/hooks/usePositionCapture';
import {createDrawing} from '@/survey/drawing/drawing';

import {useCreateWaypoint} from '../hooks/useCreateWaypoint';
import {useMapState} from '../mapState';

export type ToolbarSheetName = 'tools' | 'more';

interface ToolbarProps {
  className: string;
  onOpenSheet: (name: ToolbarSheetName) => void;
}

export function Toolbar({className, onOpenSheet}: ToolbarProps) {
  const {t} = useTranslation(['map', 'tools', 'common']);
  const navigation = useNavigation();
  const {projectId, session, panelAtom} = useMapState();
  const setPanel = useSetAtom(panelAtom);
  const {recordPosition} = usePositionCapture(projectId);
  const createWaypoint = useCreateWaypoint();
  const addWaypoint = () => {
    const measured = recordPosition();
    if (measured) {
      createWaypoint(measured);
    } else {
      session.begin(createDrawing('waypoint'));
    }
  };
  return (
    <View className={className}>
      <ToolbarButton
        label={t('actions.layers')}
        icon={Layers}
        onPress={() => navigation.navigate('Layers', {projectId})}
      />
      <ToolbarButton
        label={t('actions.tools')}
        icon={PencilRuler}
        onPress={() => onOpenSheet('tools')}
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
        onPress={() => onOpenSheet('more')}
      />
    </View>
  );
}
