import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/buttons/Button';
import {MapPanel} from '@/components/layout/MapPanel';
import type {Position} from '@/models/geometry';

import {useCreateWaypoint} from '../hooks/useCreateWaypoint';
import {CoordinateReadout} from './CoordinateReadout';
import {PanelHeader} from './PanelHeader';

/** Shows coordinates that were typed into the search field. */
export function CoordinatesPanel({position}: {position: Position}) {
  const {t} = useTranslation('map');
  const createWaypoint = useCreateWaypoint();
  return (
    <MapPanel
      header={<PanelHeader title={t('search.coordinates')} />}
      footer={
        <Button
          variant="capture"
          className="mx-5 my-3"
          icon={MapPinPlus}
          label={t('search.addWaypoint')}
          onPress={() => createWaypoint({position})}
        />
      }>
      <CoordinateReadout position={position} />
    </MapPanel>
  );
}
