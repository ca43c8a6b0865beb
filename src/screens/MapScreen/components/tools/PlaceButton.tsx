import Move from 'lucide-react-native/icons/move';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/buttons/Button';
import {useIsNarrow} from '@/hooks/useIsNarrow';
import {useRuntime} from '@/hooks/useRuntime';

import {usePlaceVertex} from '../../hooks/usePlaceVertex';
import {useMapState} from '../../mapState';
import type {DrawingProps} from './ToolPanel';

/** Adds a vertex at the crosshair, or moves the selected vertex there. */
export function PlaceButton({drawing, label}: DrawingProps & {label?: string}) {
  const {t} = useTranslation('tools');
  const {feedback} = useRuntime().services;
  const {mapRef} = useMapState();
  const {placeSnappedVertex} = usePlaceVertex();
  const isNarrow = useIsNarrow();
  const isMoving = drawing.selectedVertex !== null;
  const icon = isMoving ? Move : Plus;
  return (
    <Button
      variant="capture"
      className="flex-1 gap-1.5 px-2"
      icon={isNarrow || drawing.redoShapes.length > 0 ? undefined : icon}
      label={label ?? (isMoving ? t('moveHere') : t('addPoint'))}
      onPress={() => {
        if (mapRef.current) {
          feedback.vibrate('record');
          placeSnappedVertex(mapRef.current.getCenter());
        }
      }}
    />
  );
}
