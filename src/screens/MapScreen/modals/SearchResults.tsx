import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import SearchX from 'lucide-react-native/icons/search-x';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';

import {FeatureRow} from '@/components/features/FeatureRow';
import {EmptyState} from '@/components/feedback/EmptyState';
import {QueryView} from '@/components/feedback/QueryView';
import {Row} from '@/components/rows/Row';
import type {StoredFeature} from '@/database/features/readFeatures';
import {useCoordinateFormat} from '@/hooks/useCoordinateFormat';
import {useFeatureSearch} from '@/hooks/useFeatureSearch';
import type {Position} from '@/models/geometry';

import {useMapState} from '../mapState';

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

  const {parsePosition, formatPosition} = useCoordinateFormat(projectId);
  const featuresQuery = useFeatureSearch(projectId, query);

  const position = parsePosition(query, mapRef.current?.getCenter());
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
            {features.map(feature => (
              <FeatureRow
                key={feature.id}
                feature={feature}
                onPress={() => onSelectFeature(feature)}
              />
            ))}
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
