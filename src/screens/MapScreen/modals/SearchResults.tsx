import {keepPreviousData} from '@tanstack/react-query';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';

import {EmptyState} from '@/components/feedback/EmptyState';
import {QueryView} from '@/components/feedback/QueryView';
import {Row} from '@/components/rows/Row';
import type {StoredFeature} from '@/database/features/readFeatures';
import {searchFeatures} from '@/database/features/searchFeatures';
import {useCoordinateFormat} from '@/hooks/useCoordinateFormat';
import {useDebouncedValue} from '@/hooks/useDebouncedValue';
import {useLayers} from '@/hooks/useLayers';
import {useStoredQuery} from '@/hooks/useStoredQuery';
import type {Position} from '@/models/geometry';

import {FeatureSymbol} from '../components/feature/FeatureSymbol';
import {useMapState} from '../mapState';

// A search scans every feature of the project, so it waits for a pause in typing.
const TYPING_PAUSE_MS = 150;

interface SearchResultsProps {
  query: string;
  onSelectFeature: (feature: StoredFeature) => void;
  onSelectPosition: (position: Position) => void;
}

export function SearchResults({
  query,
  onSelectFeature,
  onSelectPosition,
}: SearchResultsProps) {
  const {t} = useTranslation(['map', 'common']);
  const {projectId, mapRef} = useMapState();
  const {data: layers = []} = useLayers(projectId);
  const {parsePosition, formatPosition} = useCoordinateFormat(projectId);
  const searchedQuery = useDebouncedValue(query, TYPING_PAUSE_MS);
  const featuresQuery = useStoredQuery({
    queryKey: ['featureSearch', projectId, searchedQuery],
    tables: ['features', 'layers'],
    enabled: searchedQuery !== '',
    placeholderData: keepPreviousData,
    read: sql => searchFeatures(sql, projectId, searchedQuery),
  });

  if (query === '') {
    return (
      <EmptyState
        icon={Search}
        title={t('search.emptyTitle')}
        message={t('search.help')}
      />
    );
  }
  const position = parsePosition(query, mapRef.current?.getCenter());
  const renderFeature = (feature: StoredFeature) => {
    const layer = layers.find(({id}) => id === feature.layerId);
    return (
      <Row
        key={feature.id}
        label={feature.name || t('common:unnamedFeature')}
        description={layer?.name}
        leading={layer && <FeatureSymbol feature={feature} layer={layer} />}
        onPress={() => onSelectFeature(feature)}
      />
    );
  };
  return (
    <QueryView query={featuresQuery}>
      {features =>
        position || features.length > 0 ? (
          <ScrollView keyboardShouldPersistTaps="handled">
            {position && (
              <Row
                icon={LocateFixed}
                label={t('search.goToCoordinates')}
                description={formatPosition(position)}
                onPress={() => onSelectPosition(position)}
              />
            )}
            {features.map(renderFeature)}
          </ScrollView>
        ) : (
          <EmptyState
            icon={SearchX}
            title={t('common:noMatches', {query})}
            message={t('search.help')}
          />
        )
      }
    </QueryView>
  );
}
