import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import {Text} from '@/components/Text';
import type {ProjectSummary} from '@/database/projects';
import {useLocaleFormat} from '@/hooks/useLocaleFormat';

import {ProjectMenu} from './ProjectMenu';

export function ProjectCard({project}: {project: ProjectSummary}) {
  const {t} = useTranslation(['projects', 'common']);
  const navigation = useNavigation();
  const {formatAge} = useLocaleFormat();
  const summary = `${t('common:featureCount', {count: project.featureCount})} · ${formatAge(project.updatedAt)}`;
  return (
    <View className="m-1.5 overflow-hidden rounded-card border border-divider bg-white">
      <Pressable
        role="button"
        aria-label={t('openProject', {name: project.name})}
        accessibilityHint={summary}
        className="active:opacity-70"
        onPress={() => navigation.navigate('Map', {projectId: project.id})}>
        <View className="h-28 bg-divider" />
        <View className="min-h-[68px] justify-center py-2.5 pe-24 ps-4">
          <Text numberOfLines={2} className="font-semibold text-button">
            {project.name}
          </Text>
          <Text className="text-small text-secondary">{summary}</Text>
        </View>
      </Pressable>
      <View className="absolute bottom-2.5 end-1 flex-row">
        <ProjectMenu project={project} />
      </View>
    </View>
  );
}
