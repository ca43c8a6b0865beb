import {atom, useAtomValue} from 'jotai';
import {useCallback, useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {heightSourceAtom} from '@/atoms/gnss';
import {findCaptureBlock} from '@/gnss/findCaptureBlock';
import type {MeasuredPosition} from '@/models/observation';
import {UserError} from '@/models/UserError';

import {useProject} from './useProject';
import {useProjectGeoid} from './useProjectGeoid';
import {useRuntime} from './useRuntime';
import {useToast} from './useToast';
import {useUnits} from './useUnits';

interface PositionCapture {
  /** Why the position cannot be recorded, in the user's language; null when it can. */
  blockedReason: string | null;
  /** Throws a `UserError` with the reason while capture is blocked. Warns when the project's geoid gives no height. */
  capturePosition(): MeasuredPosition;
}

/** Re-renders only when the reason changes. */
export function usePositionCapture(projectId: string): PositionCapture {
  const {t} = useTranslation('gnss');
  const {gnss, store} = useRuntime();
  const {formatAccuracy} = useUnits();
  const {data: project} = useProject(projectId);
  const geoid = useProjectGeoid(projectId);
  const {showToast} = useToast();
  const blockAtom = useMemo(
    () => atom(get => (project ? findCaptureBlock(get, project) : 'searching')),
    [project],
  );
  const block = useAtomValue(blockAtom);
  const parameters = useMemo(
    () => ({
      quality: t(`states.${project?.minimumQuality ?? 'single'}`),
      accuracy: formatAccuracy(project?.requiredAccuracyM ?? 0),
    }),
    [t, formatAccuracy, project],
  );
  const capturePosition = useCallback(() => {
    const measured = gnss.getCurrentPosition();
    const currentBlock = store.get(blockAtom);
    if (currentBlock || !measured) {
      throw new UserError(
        `gnss:blocked.${currentBlock ?? 'noData'}`,
        parameters,
      );
    }
    if (geoid && store.get(heightSourceAtom) === 'gridNotApplied') {
      showToast(t('geoid.notApplied', {name: geoid.name}));
    }
    return measured;
  }, [gnss, store, blockAtom, parameters, geoid, showToast, t]);
  return {
    blockedReason: block && t(`blocked.${block}`, parameters),
    capturePosition,
  };
}
