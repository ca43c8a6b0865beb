import {useNavigation} from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Share2 from 'lucide-react-native/icons/share-2';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import {IconButton} from '@/components/buttons/IconButton';
import {Badge} from '@/components/feedback/Badge';
import {TaskProgress} from '@/components/feedback/TaskProgress';
import {mergeClassNames} from '@/components/mergeClassNames';
import {Text} from '@/components/Text';
import type {ProjectSummary} from '@/database/projects';
import {useIsLandscape} from '@/hooks/useIsLandscape';
import {useIsTablet} from '@/hooks/useIsTablet';
import {useLocaleFormat} from '@/hooks/useLocaleFormat';
import {MapThumbnail} from '@/map/MapThumbnail';

import {useIsProjectOffline} from '../hooks/useIsProjectOffline';
import type {ProjectSharing} from '../hooks/useProjectSharing';

interface ProjectCardProps {
  project: ProjectSummary;
  sharing: ProjectSharing;
  onOpenMenu: () => void;
}

export function ProjectCard({project, sharing, onOpenMenu}: ProjectCardProps) {
  const {t} = useTranslation(['projects', 'archive', 'common']);
  const navigation = useNavigation();
  const {formatAge} = useLocaleFormat();
  const isOffline = useIsProjectOffline(project.id);
  const isTablet = useIsTablet();
  // A phone in landscape would show only one card with the map on top.
  const isMapAtSide = useIsLandscape() && !isTablet;
  const summary = `${t('common:featureCount', {count: project.featureCount})} · ${formatAge(project.updatedAt)}`;
  return (
    <View className="m-1.5 overflow-hidden rounded-card border border-divider bg-white">
      <View>
        <Pressable
          role="button"
          aria-label={t('openProject', {name: project.name})}
          accessibilityHint={summary}
          className={mergeClassNames(
            'active:opacity-70',
            isMapAtSide && 'flex-row',
          )}
          onPress={() => navigation.navigate('Map', {projectId: project.id})}>
          <MapThumbnail
            className={mergeClassNames(
              isTablet ? 'h-48' : 'h-28',
              isMapAtSide && 'h-auto min-h-[88px] w-32',
            )}
            projectId={project.id}
          />
          {isOffline && (
            <Badge
              className="absolute start-2 top-2"
              tone="success"
              icon={Check}
              label={t('offline')}
            />
          )}
          <View
            className={mergeClassNames(
              'min-h-[68px] justify-center py-2.5 pe-[100px] ps-4',
              isMapAtSide && 'flex-1',
            )}>
            <Text numberOfLines={2} className="font-semibold text-button">
              {project.name}
            </Text>
            <Text className="text-small text-secondary">{summary}</Text>
          </View>
        </Pressable>
        <View
          className={mergeClassNames(
            'absolute end-1 flex-row',
            isMapAtSide ? 'bottom-5' : 'bottom-2.5',
          )}>
          <IconButton
            icon={Share2}
            label={t('archive:share.project', {name: project.name})}
            isDisabled={sharing.isPending}
            onPress={() =>
              sharing.mutate({projectId: project.id, includesTiles: false})
            }
          />
          <IconButton
            icon={EllipsisVertical}
            label={t('projectActions', {name: project.name})}
            onPress={onOpenMenu}
          />
        </View>
      </View>
      {sharing.isPending && sharing.variables.projectId === project.id && (
        <View className="border-t border-divider p-4">
          <TaskProgress label={t('archive:share.packing')} task={sharing} />
        </View>
      )}
    </View>
  );
}
