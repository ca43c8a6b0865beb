import {useNavigation} from '@react-navigation/native';
import type {LucideIcon} from 'lucide-react-native';
import MapPin from 'lucide-react-native/icons/map-pin';
import MoveUpRight from 'lucide-react-native/icons/move-up-right';
import Pentagon from 'lucide-react-native/icons/pentagon';
import Radius from 'lucide-react-native/icons/radius';
import Ruler from 'lucide-react-native/icons/ruler';
import Signature from 'lucide-react-native/icons/signature';
import Target from 'lucide-react-native/icons/target';
import TriangleRight from 'lucide-react-native/icons/triangle-right';
import Waypoints from 'lucide-react-native/icons/waypoints';
import {useTranslation} from 'react-i18next';

import type {SheetProps} from '@/modals/BottomSheet';
import {createDrawing} from '@/survey/drawing/drawing';
import type {ToolName} from '@/survey/drawing/tools';
import {toolNameSchema} from '@/survey/drawing/tools';

import {useMapState} from '../mapState';
import {TileSheet} from './TileSheet';

const TOOL_ICONS: Record<ToolName, LucideIcon> = {
  waypoint: MapPin,
  route: Waypoints,
  area: Pentagon,
  ruler: Ruler,
  slopeRoute: TriangleRight,
  circle: Radius,
  sketch: Signature,
};

export function ToolsSheet(sheetProps: SheetProps) {
  const {t} = useTranslation(['tools', 'map']);
  const navigation = useNavigation();
  const {projectId, session} = useMapState();
  return (
    <TileSheet
      {...sheetProps}
      title={t('map:actions.tools')}
      actions={[
        ...toolNameSchema.options.map(toolName => ({
          label: t(`names.${toolName}`),
          icon: TOOL_ICONS[toolName],
          onPress: () => session.begin(createDrawing(toolName)),
        })),
        {
          label: t('names.stakeout'),
          icon: Target,
          onPress: () => navigation.navigate('Stakeout', {projectId}),
        },
        {
          label: t('names.offset'),
          icon: MoveUpRight,
          onPress: () => navigation.navigate('Offset', {projectId}),
        },
      ]}
    />
  );
}
