import Search from 'lucide-react-native/icons/search';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ArrowBack} from '@/components/directionalIcons';
import {IconButton} from '@/components/IconButton';
import {mergeClassNames} from '@/components/mergeClassNames';
import {useIsLandscape} from '@/hooks/useIsLandscape';
import {useProject} from '@/hooks/useProject';
import type {Bounds} from '@/models/geometry';
import type {ScreenProps} from '@/navigation/routes';

import {MapPanel} from './components/MapPanel';
import {Toolbar} from './components/Toolbar';
import {TopPill} from './components/TopPill';

export interface MapScreenParams {
  projectId: string;
  /** A one-time request from another screen, sent with `popTo`. */
  request?:
    | {type: 'showFeature'; featureId: string}
    | {type: 'showBounds'; bounds: Bounds}
    | {type: 'editGeometry'; featureId: string};
}

export function MapScreen({route, navigation}: ScreenProps<'Map'>) {
  const {projectId} = route.params;
  const {t} = useTranslation(['map', 'common']);
  const {data: project} = useProject(projectId);
  const isLandscape = useIsLandscape();
  return (
    <View
      className={mergeClassNames('flex-1 bg-page', isLandscape && 'flex-row')}>
      <View className="flex-1 flex-row gap-2 p-3">
        <IconButton
          variant="floating"
          icon={ArrowBack}
          label={t('common:actions.back')}
          onPress={navigation.goBack}
        />
        <TopPill
          text={project?.name ?? ''}
          label={t('search.open')}
          icon={Search}
        />
      </View>
      <MapPanel footer={<Toolbar projectId={projectId} />} />
    </View>
  );
}
