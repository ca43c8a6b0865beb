import {useTranslation} from 'react-i18next';

import {OptionRow} from '@/components/rows/OptionRow';
import {SectionHeader} from '@/components/rows/SectionHeader';
import {getColumnName} from '@/formats/csv/CsvAttributes';
import type {ColumnRole, CsvLayout} from '@/formats/csv/CsvLayout';
import {COLUMN_ROLES} from '@/formats/csv/CsvLayout';

import type {SourceRowProps} from './SourceRowProps';

const MAX_SAMPLE_LENGTH = 60;
const DELIMITER_KEYS = [
  [',', 'comma'],
  [';', 'semicolon'],
  ['\t', 'tab'],
  [' ', 'space'],
  ['|', 'bar'],
] as const;

export function CsvColumnRows({
  layout,
  preview,
  onChange,
}: SourceRowProps & {layout: CsvLayout}) {
  const {t} = useTranslation('importing');
  const {columns, firstRow, headings} = layout;
  const getSample = (index: number | null) =>
    index === null
      ? undefined
      : firstRow[index]?.slice(0, MAX_SAMPLE_LENGTH) || undefined;
  const columnOptions = [
    {value: null, label: t('csv.none')},
    ...headings.map((_, index) => ({
      value: index,
      label: getColumnName(layout, index),
      description: getSample(index),
    })),
  ];

  function assignColumn(role: ColumnRole, index: number | null): void {
    const chosenColumns = preview.choices.columns;
    if (role === 'x' || role === 'y') {
      const otherRole = role === 'x' ? 'y' : 'x';
      // Choosing the other axis's column swaps the two.
      const otherIndex =
        columns[otherRole] === index ? columns[role] : columns[otherRole];
      onChange({
        axisOrder: undefined,
        columns: {
          ...chosenColumns,
          geometry: null,
          [role]: index,
          [otherRole]: otherIndex,
        },
      });
    } else {
      onChange({columns: {...chosenColumns, [role]: index}});
    }
  }

  const roles = COLUMN_ROLES.filter(
    role => columns.geometry === null || role === 'name' || role === 'geometry',
  );
  return (
    <>
      <SectionHeader title={t('csv.columns')} />
      {roles.map(role => (
        <OptionRow
          key={role}
          label={t(`csv.roles.${role}`)}
          description={getSample(columns[role])}
          options={columnOptions}
          value={columns[role]}
          onChange={index => assignColumn(role, index)}
        />
      ))}
      {columns.geometry === null && (
        <OptionRow
          label={t('csv.axisOrder')}
          options={(['xy', 'yx'] as const).map(value => ({
            value,
            label: t(`csv.axisOrders.${value}`),
          }))}
          value={layout.axisOrder}
          placeholder={t('choose')}
          onChange={axisOrder => onChange({axisOrder})}
        />
      )}
      <OptionRow
        label={t('csv.delimiter')}
        options={DELIMITER_KEYS.map(([value, key]) => ({
          value: value as string,
          label: t(`csv.delimiters.${key}`),
        }))}
        value={layout.delimiter[0]}
        placeholder={layout.delimiter}
        onChange={delimiter =>
          onChange({delimiter, columns: undefined, axisOrder: undefined})
        }
      />
    </>
  );
}
