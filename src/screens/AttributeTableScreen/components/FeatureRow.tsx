import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import type {SharedValue} from 'react-native-reanimated';

import {Text} from '@/components/Text';
import type {TableRow} from '@/database/features/tableQuery';
import {
  CREATED_COLUMN_KEY,
  isNumericColumn,
  NOTE_COLUMN_KEY,
} from '@/database/features/tableQuery';
import {useLocaleFormat} from '@/hooks/useLocaleFormat';
import type {AttributeValue} from '@/models/attributeSchema';
import {toDateText} from '@/survey/forms/attributeText';
import {formatAttributeValue} from '@/survey/forms/formatAttributeValue';

import {MAX_NAME_FONT_SCALE} from '../hooks/useColumns';
import type {TablePage} from '../hooks/useTableRows';
import {useTableRow} from '../hooks/useTableRows';
import type {Column} from '../tableView';
import {PinnedCells} from './PinnedCells';

function getCellValue(row: TableRow, key: string): AttributeValue | undefined {
  if (key === CREATED_COLUMN_KEY) {
    return toDateText(row.createdAt);
  }
  return key === NOTE_COLUMN_KEY ? row.note : row.attributes[key];
}

interface FeatureRowProps {
  page: TablePage;
  rowId: number;
  columns: Column[];
  pinnedOffset: SharedValue<number>;
  isSelected: boolean;
  onToggle: () => void;
  onOpen: (row: TableRow) => void;
}

/** Blank until its page has been read. */
export function FeatureRow({
  page,
  rowId,
  columns: [nameColumn, ...otherColumns],
  pinnedOffset,
  isSelected,
  onToggle,
  onOpen,
}: FeatureRowProps) {
  const {t} = useTranslation(['table', 'common']);
  const format = useLocaleFormat();
  const row = useTableRow(page, rowId);
  const name = row ? row.name || t('common:unnamedFeature') : '';
  const background = isSelected ? 'bg-brand-tint' : 'bg-white';
  const openRow = () => row && onOpen(row);
  return (
    <View className={`min-h-14 flex-row border-b border-divider ${background}`}>
      <PinnedCells
        offset={pinnedOffset}
        backgroundClassName={background}
        checkboxLabel={t('select', {name})}
        isChecked={isSelected}
        onToggle={onToggle}>
        <Pressable
          role="button"
          aria-label={t('show', {name})}
          onPress={openRow}
          className="justify-center pe-2 ps-3 active:bg-page"
          style={{width: nameColumn.width}}>
          <Text
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_NAME_FONT_SCALE}
            className="font-semibold">
            {name}
          </Text>
        </Pressable>
      </PinnedCells>
      <Pressable
        role="button"
        onPress={openRow}
        className="grow flex-row items-center active:bg-page">
        {otherColumns.map(column => {
          const value = row && getCellValue(row, column.key);
          const text = formatAttributeValue(column, value, format);
          return (
            <Text
              key={column.key}
              aria-label={`${column.name}: ${text}`}
              numberOfLines={1}
              className={isNumericColumn(column) ? 'px-3 text-right' : 'px-3'}
              style={{width: column.width}}>
              {text}
            </Text>
          );
        })}
      </Pressable>
    </View>
  );
}
