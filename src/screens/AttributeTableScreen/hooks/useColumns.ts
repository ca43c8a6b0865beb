import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';

import {
  CREATED_COLUMN_KEY,
  NAME_COLUMN_KEY,
  NOTE_COLUMN_KEY,
} from '@/database/features/tableQuery';
import type {AttributeField, FieldType} from '@/models/attributeSchema';
import {clamp} from '@/models/clamp';

import type {Column} from '../tableView';

const MIN_WIDTHS: Record<FieldType, number> = {
  text: 168,
  list: 120,
  date: 124,
  integer: 88,
  decimal: 104,
  boolean: 88,
};
const MAX_WIDTH = 220;
const HEADER_CHARACTER_WIDTH = 8;
/** Padding and the sort arrow. */
const HEADER_MARGIN = 42;
const NAME_WIDTH_FRACTION = 0.28;
/** The name column is pinned, so a wider one would leave no room for the others. */
export const MAX_NAME_FONT_SCALE = 1.4;

/** The name, the layer's fields, the note and the date of capture. */
export function useColumns(fields: AttributeField[]): Column[] {
  const {t} = useTranslation(['table', 'editor']);
  const {width: windowWidth, fontScale} = useWindowDimensions();
  return useMemo(() => {
    const createColumn = (
      key: string,
      name: string,
      type: FieldType,
      options: string[] = [],
    ): Column => {
      const headerWidth = name.length * HEADER_CHARACTER_WIDTH + HEADER_MARGIN;
      const width = Math.max(
        MIN_WIDTHS[type],
        Math.min(headerWidth, MAX_WIDTH),
      );
      return {key, name, type, options, width: width * Math.max(fontScale, 1)};
    };
    return [
      {
        ...createColumn(NAME_COLUMN_KEY, t('editor:name'), 'text'),
        width: Math.min(
          Math.round(
            windowWidth *
              NAME_WIDTH_FRACTION *
              clamp(fontScale, 1, MAX_NAME_FONT_SCALE),
          ),
          MAX_WIDTH,
        ),
      },
      ...fields.map(({key, name, type, options}) =>
        createColumn(key, name, type, options),
      ),
      createColumn(NOTE_COLUMN_KEY, t('editor:note'), 'text'),
      createColumn(CREATED_COLUMN_KEY, t('created'), 'date'),
    ];
  }, [fields, fontScale, t, windowWidth]);
}
