import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {match} from 'ts-pattern';

import {getFeature} from '@/database/features/readFeatures';
import {useRuntime} from '@/hooks/useRuntime';
import {useToast} from '@/hooks/useToast';
import type {Bounds} from '@/models/geometry';
import type {ScreenProps} from '@/navigation/routes';

import {useMapActions} from './useMapActions';

export type MapRequest =
  | {type: 'showFeature'; featureId: string}
  | {type: 'showBounds'; bounds: Bounds}
  | {type: 'editGeometry'; featureId: string};

export function useMapRequest(request: MapRequest | undefined): void {
  const navigation = useNavigation<ScreenProps<'Map'>['navigation']>();
  const {database} = useRuntime();
  const {showErrorToast} = useToast();
  const actions = useMapActions();
  useEffect(() => {
    if (!request) {
      return;
    }
    navigation.setParams({request: undefined});
    match(request)
      .with({type: 'showBounds'}, ({bounds}) => actions.showBounds(bounds))
      .with({type: 'editGeometry'}, ({featureId}) =>
        actions.editGeometry(featureId),
      )
      .with({type: 'showFeature'}, ({featureId}) =>
        getFeature(database, featureId).then(
          actions.showFeature,
          showErrorToast,
        ),
      )
      .exhaustive();
  }, [request, navigation, database, showErrorToast, actions]);
}
