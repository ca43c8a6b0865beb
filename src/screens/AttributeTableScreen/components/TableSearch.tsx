import ListFilter from 'lucide-react-native/icons/list-filter';
import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {IconButton} from '@/components/buttons/IconButton';
import {SearchField} from '@/components/fields/SearchField';

import type {TableView} from '../tableView';

// Each search scans the layer, so it waits for a pause in typing.
const SEARCH_DELAY_MS = 250;

interface TableSearchProps {
  view: TableView;
  onChange: (changes: Partial<TableView>) => void;
  onAddFilter: () => void;
}

export function TableSearch({view, onChange, onAddFilter}: TableSearchProps) {
  const {t} = useTranslation(['table', 'common']);
  const [pendingSearch, setPendingSearch] = useState<string | null>(null);
  const applySearch = useEffectEvent((search: string) => {
    onChange({search});
    setPendingSearch(null);
  });
  useEffect(() => {
    if (pendingSearch !== null) {
      const timer = setTimeout(
        () => applySearch(pendingSearch),
        SEARCH_DELAY_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [pendingSearch]);
  return (
    <View className="flex-row items-center gap-1">
      <SearchField
        className="flex-1"
        label={t('common:actions.search')}
        value={pendingSearch ?? view.search}
        onChangeText={setPendingSearch}
      />
      <IconButton
        icon={ListFilter}
        label={t('filter.add')}
        onPress={onAddFilter}
      />
    </View>
  );
}
