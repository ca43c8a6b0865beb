import {useSetAtom} from 'jotai';
import {useEffect} from 'react';

import {readSetting} from '@/database/settings';
import {getProjectBounds} from '@/database/spatialIndex/queryFeatures';
import {useRuntime} from '@/hooks/useRuntime';
import {useToast} from '@/hooks/useToast';
import {getMapViewSetting} from '@/map/mapViewSetting';

import {useMapState} from '../mapState';

/** A project with no view and no features follows the position, so the first fix brings the map to the user. */
export function useFollowInEmptyProject(): void {
  const {database} = useRuntime();
  const {projectId, isFollowingAtom} = useMapState();
  const setIsFollowing = useSetAtom(isFollowingAtom);
  const {showErrorToast} = useToast();
  useEffect(() => {
    const followIfEmpty = async () => {
      const viewOrBounds =
        (await readSetting(database, getMapViewSetting(projectId))) ??
        (await getProjectBounds(database, projectId));
      if (!viewOrBounds) {
        setIsFollowing(true);
      }
    };
    followIfEmpty().catch(showErrorToast);
  }, [database, projectId, setIsFollowing, showErrorToast]);
}
