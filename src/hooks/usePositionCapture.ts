import {atom, useAtomValue} from 'jotai';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {heightSourceAtom} from '@/atoms/gnss';
import {findCaptureBlock} from '@/gnss/findCaptureBlock';
import type {MeasuredPosition} from '@/models/observation';

import {useProject} from './useProject';
import {useProjectGeoid} from './useProjectGeoid';
import {useRuntime} from './useRuntime';
import {useToast} from './useToast';
import {useUnits} from './useUnits';

interface PositionCapture {
  /** Why the position cannot be recorded, in the user's language; null when it can. */
  blockedReason: string | null;
  /** Returns the position with haptic feedback, or shows why it cannot and returns null. */
  recordPosition(): MeasuredPosition | null;
}

/** Re-renders only when the reason changes. */
export function usePositionCapture(projectId: string): PositionCapture {
  const {t} = useTranslation('gnss');
  const {gnss, store, services} = useRuntime();
  const {formatAccuracy} = useUnits();
  const {data: project} = useProject(projectId);
  const geoid = useProjectGeoid(projectId);
  const {showToast} = useToast();
  const blockAtom = useMemo(
    () => atom(get => (project ? findCaptureBlock(get, project) : 'searching')),
    [project],
  );
  const block = useAtomValue(blockAtom);
  const describeBlock = (reason: NonNullable<typeof block>) =>
    t(`blocked.${reason}`, {
      quality: t(`states.${project?.minimumQuality ?? 'single'}`),
      accuracy: formatAccuracy(project?.requiredAccuracyM ?? 0),
    });
  return {
    blockedReason: block && describeBlock(block),
    recordPosition() {
      const measured = gnss.getCurrentPosition();
      const currentBlock = store.get(blockAtom);
      if (currentBlock || !measured) {
        showToast(describeBlock(currentBlock ?? 'noData'));
        return null;
      }
      if (geoid && store.get(heightSourceAtom) === 'gridNotApplied') {
        showToast(t('geoid.notApplied', {name: geoid.name}));
      }
      services.feedback.vibrate('record');
      return measured;
    },
  };
}
