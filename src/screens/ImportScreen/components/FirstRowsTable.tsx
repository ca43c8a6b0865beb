import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import {Text} from '@/components/Text';
import {NO_VALUE} from '@/constants/app';
import type {LayerPreview} from '@/formats/import/previewLayers';

const MAX_COLUMN_COUNT = 30;

export function FirstRowsTable({
  layer: {fieldNames, firstRows},
}: {
  layer: LayerPreview;
}) {
  const {t} = useTranslation('importing');
  const fieldColumns = fieldNames
    .slice(0, MAX_COLUMN_COUNT)
    .map((heading, index) => ({
      heading,
      cells: firstRows.map(row => String(row.values[index] ?? '')),
    }));
  const names = firstRows.map(row => row.name ?? '');
  const showsNames =
    names.some(Boolean) &&
    !fieldColumns.some(({cells}) => cells.join() === names.join());
  const columns = showsNames
    ? [{heading: t('csv.roles.name'), cells: names}, ...fieldColumns]
    : fieldColumns;
  if (columns.length === 0) {
    return (
      <Text className="px-5 py-2 text-secondary">{t('noAttributes')}</Text>
    );
  }
  return (
    <View className="mx-5 mt-2 overflow-hidden rounded-input border border-divider">
      <ScrollView horizontal contentContainerClassName="grow">
        {columns.map(({heading, cells}, columnIndex) => (
          <View key={columnIndex} className="max-w-56 grow">
            <Text
              numberOfLines={1}
              className="bg-page px-3 py-2 font-semibold text-small text-secondary">
              {heading}
            </Text>
            {cells.map((cell, rowIndex) => (
              <View
                key={rowIndex}
                className="border-t border-divider px-3 py-2">
                <Text numberOfLines={1} className="text-small">
                  {cell || NO_VALUE}
                </Text>
              </View>
            ))}
          </View>
        ))}
      </ScrollView>
    </View>
  );
}
