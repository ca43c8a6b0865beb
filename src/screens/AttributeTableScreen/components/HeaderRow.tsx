import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import type {SharedValue} from 'react-native-reanimated';

import {mergeClassNames} from '@/components/mergeClassNames';
import {Text} from '@/components/Text';
import {colors} from '@/constants/theme';
import type {TableSort} from '@/database/features/tableQuery';
import {isNumericColumn} from '@/database/features/tableQuery';

import type {RowSelection} from '../hooks/useRowSelection';
import type {Column} from '../tableView';

import {PinnedCells} from './PinnedCells';

interface HeaderRowProps {
  columns: Column[];
  pinnedOffset: SharedValue<number>;
  sort: TableSort | undefined;
  onSort: (sort: TableSort | undefined) => void;
  selection: RowSelection;
  matchCount: number | null;
}

/** Pressing a heading sorts ascending, then descending, then not at all. */
export function HeaderRow({
  columns: [nameColumn, ...otherColumns],
  pinnedOffset,
  sort,
  onSort,
  selection,
  matchCount,
}: HeaderRowProps) {
  const {t} = useTranslation('table');
  const areAllSelected = selection.selectedRowIds.length === matchCount;
  const toggleAll = () => {
    if (areAllSelected) {
      selection.clear();
    } else if (matchCount !== null) {
      selection.selectAll();
    }
  };
  const renderHeading = (column: Column) => {
    const isSorted = sort?.column.key === column.key;
    const isDescending = isSorted && sort.isDescending;
    const Arrow = isDescending ? ArrowDown : ArrowUp;
    const direction = t(isDescending ? 'descending' : 'ascending');
    return (
      <Pressable
        key={column.key}
        role="button"
        aria-label={t('sortBy', {name: column.name})}
        aria-valuetext={isSorted ? direction : undefined}
        onPress={() =>
          onSort(isDescending ? undefined : {column, isDescending: isSorted})
        }
        style={{width: column.width}}
        className={mergeClassNames(
          'min-h-12 flex-row items-center gap-1 px-3 active:bg-divider',
          isNumericColumn(column) && 'justify-end',
        )}>
        <Text
          numberOfLines={2}
          className={mergeClassNames(
            'shrink font-bold text-small',
            isSorted ? 'text-brand' : 'text-secondary',
          )}>
          {column.name}
        </Text>
        {isSorted && <Arrow size={16} strokeWidth={2.5} color={colors.brand} />}
      </Pressable>
    );
  };
  return (
    <View className="flex-row border-y border-outline bg-page">
      <PinnedCells
        offset={pinnedOffset}
        backgroundClassName="bg-page"
        checkboxLabel={t('selectAll')}
        isChecked={areAllSelected}
        onToggle={toggleAll}>
        {renderHeading(nameColumn)}
      </PinnedCells>
      {otherColumns.map(renderHeading)}
    </View>
  );
}
