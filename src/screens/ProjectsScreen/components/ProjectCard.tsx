import {useNavigation} from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Share2 from 'lucide-react-native/icons/share-2';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import {IconButton} from '@/components/buttons/IconButton';
import {Badge} from '@/components/feedback/Badge';
import {TaskProgress} from '@/components/feedback/TaskProgress';
import {Text} from '@/components/Text';
import type {ProjectSummary} from '@/database/projects';
import {useIsProjectOffline} from '@/hooks/useIsProjectOffline';
import {useLocaleFormat} from '@/hooks/useLocaleFormat';
import {MapThumbnail} from '@/map/MapThumbnail';

import {useProjectSharing} from '../hooks/useProjectSharing';
import {ProjectMenu} from './ProjectMenu';

export function ProjectCard({project}: {project: ProjectSummary}) {
  const {t} = useTranslation(['projects', 'archive', 'common']);
  const navigation = useNavigation();
  const {formatAge} = useLocaleFormat();
  const isOffline = useIsProjectOffline(project.id);
  const sharing = useProjectSharing(project.id);
  const summary = `${t('common:featureCount', {count: project.featureCount})} · ${formatAge(project.updatedAt)}`;
  return (
    <View className="m-1.5 overflow-hidden rounded-card border border-divider bg-white">
      <View>
        <Pressable
          role="button"
          aria-label={t('openProject', {name: project.name})}
          accessibilityHint={summary}
          className="active:opacity-70"
          onPress={() => navigation.navigate('Map', {projectId: project.id})}>
          <MapThumbnail className="h-28" projectId={project.id} />
          {isOffline && (
            <Badge
              className="absolute end-2.5 top-2.5"
              tone="success"
              icon={Check}
              label={t('offline')}
            />
          )}
          <View className="min-h-[68px] justify-center py-2.5 pe-[100px] ps-4">
            <Text numberOfLines={2} className="font-semibold text-button">
              {project.name}
            </Text>
            <Text className="text-small text-secondary">{summary}</Text>
          </View>
        </Pressable>
        <View className="absolute bottom-2.5 end-1 flex-row">
          <IconButton
            icon={Share2}
            label={t('archive:share.project', {name: project.name})}
            isDisabled={sharing.isPending}
            onPress={() => sharing.mutate({includesTiles: false})}
          />
          <ProjectMenu
            project={project}
            onShareWithTiles={() => sharing.mutate({includesTiles: true})}
          />
        </View>
      </View>
      {sharing.isPending && (
        <View className="px-4 pb-4">
          <TaskProgress
            label={t('archive:share.packing')}
            fraction={sharing.progress}
            onCancel={sharing.cancel}
          />
        </View>
      )}
    </View>
  );
}
