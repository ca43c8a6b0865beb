import {FlashList} from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {EmptyState} from '@/components/feedback/EmptyState';
import type {ProjectSummary} from '@/database/projects';
import {useItemSheet} from '@/modals/useItemSheet';
import {matchesSearch} from '@/models/matchesSearch';

import {useProjectSharing} from '../hooks/useProjectSharing';
import {ProjectMenu} from '../modals/ProjectMenu';
import {ProjectCard} from './ProjectCard';
import {SurveyIllustration} from './SurveyIllustration';

const MIN_CARD_WIDTH = 320;

interface ProjectListProps {
  projects: ProjectSummary[];
  searchQuery: string;
}

export function ProjectList({projects, searchQuery}: ProjectListProps) {
  const {t} = useTranslation(['projects', 'common']);
  const [width, setWidth] = useState(0);
  const sharing = useProjectSharing();
  const {itemId, openSheet, sheetProps} = useItemSheet();
  const menuProject = projects.find(project => project.id === itemId);
  const matchingProjects = projects.filter(project =>
    matchesSearch(project.name, searchQuery),
  );
  if (projects.length === 0) {
    return (
      <EmptyState
        illustration={<SurveyIllustration />}
        title={t('empty.title')}
        message={t('empty.message')}
      />
    );
  }

  return (
    <View
      className="flex-1"
      onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      {matchingProjects.length === 0 ? (
        <EmptyState
          icon={SearchX}
          title={t('common:noMatches', {query: searchQuery})}
          message={t('noMatchesMessage')}
        />
      ) : (
        <FlashList
          data={matchingProjects}
          numColumns={Math.max(1, Math.floor(width / MIN_CARD_WIDTH))}
          keyExtractor={project => project.id}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{disabled: true}}
          contentContainerStyle={styles.content}
          renderItem={({item}) => (
            // Without the key, a recycled card shows the previous project's map until its own is drawn.
            <ProjectCard
              key={item.id}
              project={item}
              sharing={sharing}
              onOpenMenu={() => openSheet(item.id)}
            />
          )}
        />
      )}
      {menuProject && (
        <ProjectMenu
          {...sheetProps}
          key={menuProject.id}
          project={menuProject}
          sharing={sharing}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: 14, paddingBottom: 8},
});
