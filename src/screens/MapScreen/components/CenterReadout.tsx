import {useTranslation} from 'react-i18next';

import {useCrosshairPosition} from '../hooks/useCrosshairPosition';
import {CoordinateReadout} from './CoordinateReadout';

export function CenterReadout() {
  const {t} = useTranslation('map');
  const center = useCrosshairPosition();
  return (
    center && <CoordinateReadout position={center} note={t('readout.center')} />
  );
}
