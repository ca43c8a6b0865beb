import {useAtom, useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';

import {livePositionAtom} from '@/atoms/livePosition';

import {useMapState} from '../mapState';
import {CenterReadout} from './CenterReadout';
import {CoordinateReadout} from './CoordinateReadout';

/** Shows the GNSS position. Without one, or after a press, it shows the centre of the map. */
export function PositionReadout() {
  const {t} = useTranslation('map');
  const live = useAtomValue(livePositionAtom);
  const [readsMapCenter, setReadsMapCenter] = useAtom(
    useMapState().readsMapCenterAtom,
  );
  return (
    <Pressable
      role="button"
      accessibilityHint={t('readout.switch')}
      onPress={() => setReadsMapCenter(!readsMapCenter)}
      className="min-h-12 active:opacity-60">
      {live && !readsMapCenter ? (
        <CoordinateReadout
          position={
            live.groundHeightM === null
              ? [live.lon, live.lat]
              : [live.lon, live.lat, live.groundHeightM]
          }
          heightReference="ground"
          note={live.isStale ? t('readout.lastKnown') : undefined}
        />
      ) : (
        <CenterReadout />
      )}
    </Pressable>
  );
}
