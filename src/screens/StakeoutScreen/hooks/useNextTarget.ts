import {livePositionAtom} from '@/atoms/livePosition';
import {useRuntime} from '@/hooks/useRuntime';
import type {StakeoutJob} from '@/hooks/useStakeoutJob';
import {
  findNearestTarget,
  findNextListedTarget,
} from '@/survey/stakeout/findNextTarget';
import type {StakeoutPreferences} from '@/survey/stakeout/preferences';
import type {Target} from '@/survey/stakeout/target';

/** Returns a function that finds the next target to stake. Without a position, the listed order applies. */
export function useNextTarget(
  {targets, stakedKeys}: StakeoutJob,
  order: StakeoutPreferences['order'],
): (currentKey: string | null) => Target | undefined {
  const {store} = useRuntime();
  return currentKey => {
    const position = store.get(livePositionAtom);
    return order === 'nearest' && position
      ? findNearestTarget(targets, stakedKeys, currentKey, [
          position.lon,
          position.lat,
        ])
      : findNextListedTarget(targets, stakedKeys, currentKey);
  };
}
