import Keyboard from 'lucide-react-native/icons/keyboard';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Magnet from 'lucide-react-native/icons/magnet';
import Timer from 'lucide-react-native/icons/timer';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Chip} from '@/components/buttons/Chip';
import {usePositionCapture} from '@/hooks/usePositionCapture';
import {useSetting} from '@/hooks/useSetting';
import {AveragingSheet} from '@/modals/AveragingSheet';
import {CoordinateEntrySheet} from '@/modals/CoordinateEntrySheet';
import type {Position} from '@/models/geometry';
import type {Vertex} from '@/survey/drawing/shape';
import {getVertex} from '@/survey/drawing/shape';
import {SNAPPING_SETTING} from '@/survey/snapping/snapToFeatures';

import {useMapActions} from '../../hooks/useMapActions';
import {usePlaceVertex} from '../../hooks/usePlaceVertex';
import {useMapState} from '../../mapState';
import type {DrawingProps} from './ToolPanel';

/** The snapping switch, and the sources of a vertex other than the map. */
export function SourceChips({drawing: {shape, selectedVertex}}: DrawingProps) {
  const {t} = useTranslation('tools');
  const {projectId, mapRef} = useMapState();
  const snapping = useSetting(SNAPPING_SETTING);
  const {recordPosition} = usePositionCapture(projectId);
  const {centerOn} = useMapActions();
  const {placeVertex} = usePlaceVertex();
  const [openSheet, setOpenSheet] = useState<'type' | 'average' | null>(null);
  const [initialPosition, setInitialPosition] = useState<Position>();
  const closeSheet = () => setOpenSheet(null);
  const placeAndShow = (vertex: Vertex) => {
    placeVertex(vertex);
    centerOn(vertex.position);
  };
  return (
    <>
      <Chip
        isCompact
        role="checkbox"
        icon={Magnet}
        label={t('sources.snap')}
        isSelected={snapping.value}
        onPress={() => snapping.setValue(!snapping.value)}
      />
      <Chip
        isCompact
        icon={LocateFixed}
        label={t('sources.position')}
        onPress={() => {
          const measured = recordPosition();
          if (measured) {
            placeAndShow(measured);
          }
        }}
      />
      <Chip
        isCompact
        icon={Keyboard}
        label={t('sources.type')}
        onPress={() => {
          setInitialPosition(
            selectedVertex
              ? getVertex(shape, selectedVertex).position
              : mapRef.current?.getCenter(),
          );
          setOpenSheet('type');
        }}
      />
      <Chip
        isCompact
        icon={Timer}
        label={t('sources.average')}
        onPress={() => setOpenSheet('average')}
      />
      <CoordinateEntrySheet
        projectId={projectId}
        title={t('sources.typeTitle')}
        initialPosition={initialPosition}
        isVisible={openSheet === 'type'}
        onClose={closeSheet}
        onSubmit={position => placeAndShow({position})}
      />
      <AveragingSheet
        projectId={projectId}
        isVisible={openSheet === 'average'}
        onClose={closeSheet}
        onComplete={placeAndShow}
      />
    </>
  );
}
