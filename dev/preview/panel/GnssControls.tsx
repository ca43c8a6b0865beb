import type {Simulator} from '../../standIns/Simulator';

export function GnssControls(_props: {simulator: Simulator}) {
  return null;
}
