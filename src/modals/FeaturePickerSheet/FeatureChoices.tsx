import {FlashList} from '@shopify/flash-list';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {FeatureRow} from '@/components/features/FeatureRow';
import {NoMatches} from '@/components/feedback/NoMatches';
import {QueryView} from '@/components/feedback/QueryView';
import {SearchField} from '@/components/fields/SearchField';
import {Text} from '@/components/Text';
import {useFeatureSearch} from '@/hooks/useFeatureSearch';
import type {Feature} from '@/models/feature';

interface FeatureChoicesProps {
  projectId: string;
  onSelect: (feature: Feature) => void;
}

export function FeatureChoices({projectId, onSelect}: FeatureChoicesProps) {
  const {t} = useTranslation(['stakeout', 'common']);
  const [searchText, setSearchText] = useState('');
  const query = useFeatureSearch(projectId, searchText.trim());
  return (
    <>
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
            data={features.filter(feature => feature.geometry !== null)}
            keyExtractor={feature => feature.id}
            renderItem={({item}) => (
              <FeatureRow feature={item} onPress={() => onSelect(item)} />
            )}
            ListEmptyComponent={
              searchText === '' ? (
                <Text className="p-5 text-center text-secondary">
                  {t('picker.empty')}
                </Text>
              ) : (
                <NoMatches query={searchText} />
              )
            }
          />
        )}
      </QueryView>
    </>
  );
}
