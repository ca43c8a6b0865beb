import ListFilter from 'lucide-react-native/icons/list-filter';
import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {IconButton} from '@/components/IconButton';
import {SearchField} from '@/components/SearchField';

import {FilterSheet} from '../modals/FilterSheet';
import type {Column, TableView} from '../tableView';

// Each search scans the layer, so it waits for a pause in typing.
const SEARCH_DELAY_MS = 250;

interface TableSearchProps {
  columns: Column[];
  view: TableView;
  onChange: (changes: Partial<TableView>) => void;
}

export function TableSearch({columns, view, onChange}: TableSearchProps) {
  const {t} = useTranslation(['table', 'common']);
  const [pendingSearch, setPendingSearch] = useState<string | null>(null);
  const [isAddingFilter, setIsAddingFilter] = useState(false);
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
        onPress={() => setIsAddingFilter(true)}
      />
      <FilterSheet
        isVisible={isAddingFilter}
        onClose={() => setIsAddingFilter(false)}
        columns={columns}
        onSubmit={filter => onChange({filters: [...view.filters, filter]})}
      />
    </View>
  );
}
