import {useAtomValue} from 'jotai';
import {match} from 'ts-pattern';

import {useMapState} from '../mapState';
import {CoordinatesPanel} from './CoordinatesPanel';
import {FeaturePanel} from './feature/FeaturePanel';
import {ToolbarPanel} from './ToolbarPanel';
import {ToolPanel} from './tools/ToolPanel';
import {TrackPanel} from './track/TrackPanel';

export function ActivePanel() {
  const {session, panelAtom} = useMapState();
  const drawing = useAtomValue(session.stateAtom);
  const panel = useAtomValue(panelAtom);
  if (drawing) {
    return <ToolPanel drawing={drawing} />;
  }
  return match(panel)
    .with({type: 'toolbar'}, () => <ToolbarPanel />)
    .with({type: 'track'}, () => <TrackPanel />)
    .with({type: 'coordinates'}, ({position}) => (
      <CoordinatesPanel position={position} />
    ))
    .with({type: 'feature'}, selection => (
      <FeaturePanel selection={selection} />
    ))
    .exhaustive();
}
