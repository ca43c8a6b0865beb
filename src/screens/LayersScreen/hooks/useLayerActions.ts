import {StackActions, useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Palette from 'lucide-react-native/icons/palette';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import Share from 'lucide-react-native/icons/share';
import Table from 'lucide-react-native/icons/table';
import {useTranslation} from 'react-i18next';

import {layerTable} from '@/database/layers';
import {getLayerBounds} from '@/database/spatialIndex/queryFeatures';
import {readProjectSources} from '@/database/tileSources';
import {useRuntime} from '@/hooks/useRuntime';
import {useStoredMutation} from '@/hooks/useStoredMutation';
import {useToast} from '@/hooks/useToast';
import type {SheetAction} from '@/modals/ActionSheet';
import type {Layer} from '@/models/layer';
import {isFeatureLayer} from '@/models/layer';
import type {RouteParams} from '@/navigation/routes';

interface LayerActions {
  /** The actions that lead to another screen. */
  links: SheetAction[];
  deleteLayer: () => void;
}

export function useLayerActions(layer: Layer): LayerActions {
  const {id: layerId, projectId, name} = layer;
  const {t} = useTranslation('layers');
  const navigation = useNavigation();
  const {database} = useRuntime();
  const {showToast, showUndoToast} = useToast();

  const {mutate: zoomToLayer} = useMutation({
    mutationFn: async () =>
      isFeatureLayer(layer)
        ? getLayerBounds(database, layerId)
        : (await readProjectSources(database, projectId)).sourcesByLayerId[
            layerId
          ]?.bounds,
    onSuccess(bounds) {
      if (bounds) {
        const params: RouteParams['Map'] = {
          projectId,
          request: {type: 'showBounds', bounds},
        };
        navigation.dispatch(StackActions.popTo('Map', params));
      } else {
        showToast(t('nothingToShow'));
      }
    },
  });

  const {mutate: deleteLayer} = useStoredMutation(
    transaction => layerTable.markDeleted(transaction, layerId),
    () =>
      showUndoToast(t('deleted', {name}), () =>
        database.write(transaction => layerTable.restore(transaction, layerId)),
      ),
  );

  const params = {projectId, layerId};
  const featureLinks = [
    {
      icon: Palette,
      label: t('style.title'),
      onPress: () => navigation.navigate('LayerStyle', params),
    },
    {
      icon: ClipboardList,
      label: t('form'),
      onPress: () => navigation.navigate('SchemaEditor', params),
    },
    {
      icon: Table,
      label: t('table'),
      onPress: () => navigation.navigate('AttributeTable', params),
    },
    {
      icon: Share,
      label: t('export'),
      onPress: () => navigation.navigate('Export', params),
    },
  ];
  return {
    deleteLayer,
    links: [
      {icon: ScanSearch, label: t('zoomToLayer'), onPress: zoomToLayer},
      ...(isFeatureLayer(layer) ? featureLinks : []),
    ],
  };
}
