import {livePositionAtom} from '@/atoms/livePosition';
import {useRuntime} from '@/hooks/useRuntime';
import type {StakeoutJob} from '@/hooks/useStakeoutJob';
import {useUpdateStakeoutSession} from '@/hooks/useUpdateStakeoutSession';
import {sortTargetsByDistance} from '@/survey/stakeout/findNextTarget';
import type {StakeoutPreferences} from '@/survey/stakeout/preferences';
import type {Target} from '@/survey/stakeout/target';

/** Returns a function that selects the neighbouring target. Nearest first leaves out the staked ones. */
export function useTargetStepping(
  projectId: string,
  {targets, stakedKeys}: StakeoutJob,
  target: Target,
  order: StakeoutPreferences['order'],
): (step: 1 | -1) => void {
  const {store} = useRuntime();
  const updateSession = useUpdateStakeoutSession(projectId);
  return step => {
    const position = store.get(livePositionAtom);
    const orderedTargets =
      order === 'nearest' && position
        ? sortTargetsByDistance(
            targets.filter(
              ({key}) => key === target.key || !stakedKeys.has(key),
            ),
            [position.lon, position.lat],
          )
        : targets;
    const index = orderedTargets.indexOf(target) + step;
    updateSession({
      targetKey: orderedTargets.at(index % orderedTargets.length)?.key,
    });
  };
}
