import type {UseMutationResult} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {updateFeature} from '@/database/features/editFeatures';
import {useRuntime} from '@/hooks/useRuntime';
import type {StakeoutJob} from '@/hooks/useStakeoutJob';
import {useStoredMutation} from '@/hooks/useStoredMutation';
import {useToast} from '@/hooks/useToast';
import {useUnits} from '@/hooks/useUnits';
import type {MeasuredPosition} from '@/models/observation';
import {formatTargetName} from '@/survey/stakeout/formatTargetName';
import type {Guidance} from '@/survey/stakeout/guidance';
import type {StakeoutPreferences} from '@/survey/stakeout/preferences';
import {saveStakedPoint} from '@/survey/stakeout/saveStakedPoint';
import {updateSession} from '@/survey/stakeout/session';
import type {Target} from '@/survey/stakeout/target';

import {useNextTarget} from './useNextTarget';

export interface Measurement {
  target: Target;
  measured: MeasuredPosition;
  guidance: Guidance;
}

interface SavedPoint {
  name: string;
  featureId: string;
  isLast: boolean;
}

/** Saves the point, moves on to the next target that is not staked, and offers Undo. A line stays the target. */
export function useSaveStakedPoint(
  projectId: string,
  job: StakeoutJob,
  {toleranceM, order}: StakeoutPreferences,
): UseMutationResult<SavedPoint, Error, Measurement> {
  const {t} = useTranslation('stakeout');
  const {database} = useRuntime();
  const {showUndoToast} = useToast();
  const {formatHeight} = useUnits();
  const findNextTarget = useNextTarget(job, order);
  return useStoredMutation(
    async (transaction, {target, measured, guidance}: Measurement) => {
      const name = guidance.station
        ? t('stationName', {
            name: formatTargetName(target),
            chainage: formatHeight(guidance.station.chainageM),
          })
        : formatTargetName(target);
      const {featureId} = await saveStakedPoint(transaction, projectId, {
        name,
        target,
        measured,
        toleranceM,
      });
      const nextTarget =
        target.kind === 'line' ? target : findNextTarget(target.key);
      await updateSession(transaction, projectId, {
        targetKey: (nextTarget ?? target).key,
      });
      return {name, featureId, isLast: !nextTarget && job.targets.length > 1};
    },
    ({name, featureId, isLast}, {target}) => {
      showUndoToast(t(isLast ? 'savedLast' : 'saved', {name}), () =>
        database.write(async transaction => {
          await updateFeature(transaction, featureId, {deletedAt: Date.now()});
          await updateSession(transaction, projectId, {targetKey: target.key});
        }),
      );
    },
  );
}
