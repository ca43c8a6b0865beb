import {FlashList} from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import {useDeferredValue, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '@/components/feedback/EmptyState';
import {ListSkeleton} from '@/components/feedback/ListSkeleton';
import {SearchField} from '@/components/fields/SearchField';
import {Row} from '@/components/rows/Row';
import {SectionHeader} from '@/components/rows/SectionHeader';
import type {CatalogueEntry} from '@/geodesy/catalogue';
import {searchCatalogue} from '@/geodesy/catalogue';
import {usePositionSnapshot} from '@/hooks/usePositionSnapshot';
import type {Position} from '@/models/geometry';
import {normalizeDigits} from '@/models/parseDecimal';

interface CatalogueListProps {
  near?: Position | null;
  onSelect: (entry: CatalogueEntry, position: Position | null) => void;
}

export function CatalogueList({near, onSelect}: CatalogueListProps) {
  const {t} = useTranslation(['coordinates', 'common']);
  const livePosition = usePositionSnapshot();
  const [position] = useState(near ?? livePosition);
  const [typedQuery, setTypedQuery] = useState('');
  // Null at first, so that the sheet is on screen before the catalogue loads.
  const query = useDeferredValue<string | null>(typedQuery, null);
  const items = useMemo(() => {
    if (query === null) {
      return null;
    }
    const {local, other} = searchCatalogue(normalizeDigits(query), position);
    const otherHeaders =
      local.length > 0 && other.length > 0 ? [t('catalogue.other')] : [];
    return [
      ...(local.length > 0 ? [t('catalogue.local')] : []),
      ...local,
      ...otherHeaders,
      ...other,
    ];
  }, [query, position, t]);
  return (
    <>
      <SearchField
        className="mx-5 mb-1"
        label={t('catalogue.search')}
        value={typedQuery}
        onChangeText={setTypedQuery}
      />
      {items === null && <ListSkeleton />}
      {items?.length === 0 && (
        <EmptyState
          icon={SearchX}
          title={t('common:noMatches', {query})}
          message={t('catalogue.noMatches')}
        />
      )}
      {items !== null && items.length > 0 && (
        <FlashList
          key={query}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          data={items}
          getItemType={item => typeof item}
          renderItem={({item}) =>
            typeof item === 'string' ? (
              <SectionHeader title={item} />
            ) : (
              <Row
                label={item.name}
                description={`EPSG:${item.code} · ${item.areaName}`}
                trailing={null}
                onPress={() => onSelect(item, position)}
              />
            )
          }
        />
      )}
    </>
  );
}
