import {useState} from 'react';

import {ListSkeleton} from '@/components/feedback/ListSkeleton';
import {QueryView} from '@/components/feedback/QueryView';
import {ScreenLayout} from '@/components/layout/ScreenLayout';
import {useHardwareBack} from '@/hooks/useHardwareBack';

import {ProjectList} from './components/ProjectList';
import {ProjectsFooter} from './components/ProjectsFooter';
import {ProjectsHeader} from './components/ProjectsHeader';
import {useIncomingDocuments} from './hooks/useIncomingDocuments';
import {useProjectSummaries} from './hooks/useProjectSummaries';

export function ProjectsScreen() {
  const projectsQuery = useProjectSummaries();
  const [searchQuery, setSearchQuery] = useState<string | null>(null);
  useIncomingDocuments();
  useHardwareBack(searchQuery !== null, () => setSearchQuery(null));
  const hasProjects = (projectsQuery.data?.length ?? 0) > 0;
  return (
    <ScreenLayout
      className="bg-page"
      isScrollable={false}
      isFullWidth
      header={
        <ProjectsHeader
          canSearch={hasProjects}
          searchQuery={searchQuery}
          onSearch={setSearchQuery}
        />
      }
      footer={
        searchQuery === null && (
          <ProjectsFooter isListEmpty={projectsQuery.data?.length === 0} />
        )
      }>
      <QueryView
        query={projectsQuery}
        skeleton={<ListSkeleton itemClassName="h-44 rounded-card" />}>
        {projects => (
          <ProjectList projects={projects} searchQuery={searchQuery ?? ''} />
        )}
      </QueryView>
    </ScreenLayout>
  );
}
