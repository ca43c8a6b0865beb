import type {Simulator} from '../../standIns/Simulator';

export function SurveyControls(_props: {simulator: Simulator}) {
  return null;
}
