import {FlashList} from '@shopify/flash-list';
import {keepPreviousData} from '@tanstack/react-query';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pentagon from 'lucide-react-native/icons/pentagon';
import Spline from 'lucide-react-native/icons/spline';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {QueryView} from '@/components/feedback/QueryView';
import {SearchField} from '@/components/fields/SearchField';
import {Row} from '@/components/rows/Row';
import {Text} from '@/components/Text';
import {searchFeatures} from '@/database/features/searchFeatures';
import {useLayers} from '@/hooks/useLayers';
import {useStoredQuery} from '@/hooks/useStoredQuery';
import type {Feature} from '@/models/feature';
import {getGeometryClass} from '@/models/geometry';

import type {SheetProps} from './BottomSheet';
import {BottomSheet} from './BottomSheet';
import {useActionAfterClose} from './useActionAfterClose';

const CLASS_ICONS = {point: MapPin, line: Spline, polygon: Pentagon};

interface FeaturePickerSheetProps extends SheetProps {
  projectId: string;
  onSelect: (feature: Feature) => void;
}

/** Finds a feature that has a geometry by its name or attributes. Keep it mounted while it closes. */
export function FeaturePickerSheet({
  projectId,
  onSelect,
  ...sheetProps
}: FeaturePickerSheetProps) {
  const {t} = useTranslation(['stakeout', 'common']);
  const [searchText, setSearchText] = useState('');
  const {closeThenRun, onClosed} = useActionAfterClose(sheetProps.onClose);
  const {data: layers} = useLayers(projectId);
  const query = useStoredQuery({
    queryKey: ['featureChoices', projectId, searchText],
    tables: ['features', 'layers'],
    enabled: sheetProps.isVisible,
    placeholderData: keepPreviousData,
    async read(sql) {
      const features = await searchFeatures(sql, projectId, searchText);
      return features.filter(feature => feature.geometry !== null);
    },
  });
  return (
    <BottomSheet
      {...sheetProps}
      isTall
      title={t('picker.title')}
      onClosed={onClosed}>
      <SearchField
        className="mx-5 mb-2"
        label={t('common:actions.search')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <QueryView query={query}>
        {features => (
          <FlashList
            keyboardShouldPersistTaps="handled"
            data={features}
            keyExtractor={feature => feature.id}
            renderItem={({item: feature}) => (
              <Row
                icon={CLASS_ICONS[getGeometryClass(feature.geometry!)]}
                label={feature.name || t('common:unnamedFeature')}
                description={
                  layers?.find(layer => layer.id === feature.layerId)?.name
                }
                onPress={() => closeThenRun(() => onSelect(feature))}
              />
            )}
            ListEmptyComponent={
              <Text className="p-5 text-center text-secondary">
                {searchText === ''
                  ? t('picker.empty')
                  : t('common:noMatches', {query: searchText})}
              </Text>
            }
          />
        )}
      </QueryView>
    </BottomSheet>
  );
}
