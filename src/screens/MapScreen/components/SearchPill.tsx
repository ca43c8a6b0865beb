import Search from 'lucide-react-native/icons/search';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {TopPill} from '@/components/layout/TopPill';
import {useProject} from '@/hooks/useProject';

import {useMapState} from '../mapState';
import {SearchSheet} from '../modals/SearchSheet';

export function SearchPill() {
  const {t} = useTranslation('map');
  const {data: project} = useProject(useMapState().projectId);
  const [isSearching, setIsSearching] = useState(false);
  return (
    <>
      <TopPill
        text={project?.name ?? ''}
        label={t('search.title')}
        icon={Search}
        onPress={() => setIsSearching(true)}
      />
      <SearchSheet
        isVisible={isSearching}
        onClose={() => setIsSearching(false)}
      />
    </>
  );
}
