import {useAtom, useAtomValue} from 'jotai';
import {useEffect, useEffectEvent} from 'react';

import {meetsCaptureRequirements} from '@/gnss/captureRequirements';
import {useProject} from '@/hooks/useProject';
import {useRuntime} from '@/hooks/useRuntime';
import {useToast} from '@/hooks/useToast';
import type {MeasuredPosition} from '@/models/observation';
import {appendVertex} from '@/survey/drawing/editShape';
import {TrackSampler} from '@/survey/tracks/TrackSampler';

import {useMapState} from '../mapState';

/** While a walk is on, adds the positions that meet the project's requirements to the drawing. */
export function useWalkRecording(): void {
  const {gnss, backgroundWork} = useRuntime();
  const {projectId, session, toolNameAtom, walkIntervalAtom} = useMapState();
  const {data: project} = useProject(projectId);
  const {showErrorToast} = useToast();
  const [interval, setWalkInterval] = useAtom(walkIntervalAtom);
  const toolName = useAtomValue(toolNameAtom);
  const isRecordable = useEffectEvent(
    ({observation}: MeasuredPosition) =>
      project !== undefined && meetsCaptureRequirements(observation, project),
  );

  useEffect(() => setWalkInterval(null), [toolName, setWalkInterval]);

  useEffect(() => {
    if (!interval) {
      return undefined;
    }
    const sampler = new TrackSampler();
    const unsubscribe = gnss.subscribe(epoch => {
      const points = isRecordable(epoch)
        ? sampler.addEpoch(epoch, interval)
        : [];
      for (const {position, observation} of points) {
        session.edit(shape => appendVertex(shape, {position, observation}));
      }
    });
    backgroundWork.setNeeded('walk', true).catch(showErrorToast);
    return () => {
      unsubscribe();
      backgroundWork.setNeeded('walk', false).catch(showErrorToast);
    };
  }, [interval, gnss, backgroundWork, session, showErrorToast]);
}
