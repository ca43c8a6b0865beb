import {useSetAtom} from 'jotai';
import Search from 'lucide-react-native/icons/search';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '@/components/feedback/EmptyState';
import {SearchField} from '@/components/fields/SearchField';
import type {SheetProps} from '@/modals/BottomSheet';
import {BottomSheet} from '@/modals/BottomSheet';

import {useMapActions} from '../hooks/useMapActions';
import {useMapState} from '../mapState';
import {SearchResults} from './SearchResults';

export function SearchSheet(sheetProps: SheetProps) {
  const {t} = useTranslation('map');
  const setPanel = useSetAtom(useMapState().panelAtom);
  const {showFeature, showBounds} = useMapActions();
  const [query, setQuery] = useState('');
  return (
    <BottomSheet {...sheetProps} isTall title={t('search.title')}>
      <SearchField
        autoFocus
        className="mx-5 mb-2"
        label={t('search.field')}
        value={query}
        onChangeText={setQuery}
      />
      {query.trim() === '' ? (
        <EmptyState
          icon={Search}
          title={t('search.emptyTitle')}
          message={t('search.help')}
        />
      ) : (
        <SearchResults
          query={query.trim()}
          onSelectFeature={feature => {
            sheetProps.onClose();
            showFeature(feature);
          }}
          onSelectPosition={position => {
            const [lon, lat] = position;
            sheetProps.onClose();
            setPanel({type: 'coordinates', position});
            showBounds([lon, lat, lon, lat]);
          }}
        />
      )}
    </BottomSheet>
  );
}
