import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {match} from 'ts-pattern';

import {Chip} from '@/components/buttons/Chip';
import type {TableFilter} from '@/database/features/tableQuery';
import {useLocaleFormat} from '@/hooks/useLocaleFormat';
import type {AttributeValue} from '@/models/attributeSchema';
import {formatAttributeValue} from '@/survey/forms/formatAttributeValue';

import type {Column} from '../tableView';

interface FilterChipsProps {
  columns: Column[];
  filters: TableFilter[];
  onChange: (filters: TableFilter[]) => void;
}

/** The active filters. Pressing one removes it. */
export function FilterChips({columns, filters, onChange}: FilterChipsProps) {
  const {t} = useTranslation('table');
  const format = useLocaleFormat();
  const describeFilter = (filter: TableFilter) => {
    const name = columns.find(({key}) => key === filter.column.key)?.name;
    const formatValue = (value: AttributeValue | null) =>
      formatAttributeValue(filter.column, value ?? undefined, format);
    return match(filter)
      .with(
        {operator: 'equals'},
        ({value}) => `${name} = ${formatValue(value)}`,
      )
      .with({operator: 'contains'}, ({value}) =>
        t('filter.summary.contains', {name, value}),
      )
      .with(
        {operator: 'range', maximum: null},
        ({minimum}) => `${name} ≥ ${formatValue(minimum)}`,
      )
      .with(
        {operator: 'range', minimum: null},
        ({maximum}) => `${name} ≤ ${formatValue(maximum)}`,
      )
      .with(
        {operator: 'range'},
        ({minimum, maximum}) =>
          `${name}: ${formatValue(minimum)} – ${formatValue(maximum)}`,
      )
      .with({operator: 'empty'}, {operator: 'notEmpty'}, ({operator}) =>
        t(`filter.summary.${operator}`, {name}),
      )
      .exhaustive();
  };
  if (filters.length === 0) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4 pb-2">
      {filters.map((filter, index) => (
        <Chip
          key={index}
          icon={X}
          isSelected
          label={describeFilter(filter)}
          onPress={() => onChange(filters.filter(other => other !== filter))}
        />
      ))}
    </ScrollView>
  );
}
