import type {NavigationAction} from '@react-navigation/native';
import {StackActions, useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';

import {useStoredMutation} from '@/hooks/useStoredMutation';
import {useToast} from '@/hooks/useToast';
import type {Position} from '@/models/geometry';
import type {RouteParams} from '@/navigation/routes';
import {createWaypointDrawing} from '@/survey/drawing/drawing';
import {createFeatureDraft} from '@/survey/drawing/saveDrawing';
import {selectCoordinatesTarget} from '@/survey/stakeout/session';

import type {OffsetSolution} from './useOffsetSolution';

interface OffsetActions {
  createPoint: () => void;
  stakeOutPoint: () => void;
  /** True once the screen is leaving with its result. */
  isFinished: boolean;
}

export function useOffsetActions(
  projectId: string,
  {position, error}: OffsetSolution,
): OffsetActions {
  const navigation = useNavigation();
  const {showErrorToast} = useToast();
  // Dispatched from an effect, so that the discard question has been switched off first.
  const [exitAction, setExitAction] = useState<NavigationAction | null>(null);
  useEffect(() => {
    if (exitAction) {
      navigation.dispatch(exitAction);
    }
  }, [exitAction, navigation]);

  const creation = useStoredMutation(
    (transaction, point: Position) =>
      createFeatureDraft(
        transaction,
        projectId,
        createWaypointDrawing({position: point}),
      ),
    draft =>
      setExitAction(
        StackActions.replace('FeatureEditor', {
          projectId,
          subject: {draft},
        } satisfies RouteParams['FeatureEditor']),
      ),
  );
  const staking = useStoredMutation(
    (transaction, coordinates: Position) =>
      selectCoordinatesTarget(transaction, projectId, coordinates),
    () => setExitAction(StackActions.popTo('Stakeout', {projectId})),
  );
  return {
    createPoint: () =>
      position ? creation.mutate(position) : showErrorToast(error),
    stakeOutPoint: () =>
      position ? staking.mutate(position) : showErrorToast(error),
    isFinished: exitAction !== null,
  };
}
