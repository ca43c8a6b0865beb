import {useEffect, useState} from 'react';
import {Controller, useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/buttons/Button';
import {AttributeInput} from '@/components/fields/AttributeInput';
import {ChipGroup} from '@/components/fields/ChipGroup';
import {SelectField} from '@/components/fields/SelectField';
import {FIELD_TYPE_ICONS} from '@/constants/fieldTypeIcons';
import type {TableFilter} from '@/database/features/tableQuery';
import {translateMessage} from '@/locales/translateMessage';
import type {SheetProps} from '@/modals/BottomSheet';
import {BottomSheet} from '@/modals/BottomSheet';
import {OptionSheet} from '@/modals/OptionSheet';
import type {FieldType} from '@/models/attributeSchema';
import {findInputError, parseInputText} from '@/survey/forms/attributeText';

import type {Column} from '../tableView';

type Operator = TableFilter['operator'];

const OPERATORS: Record<FieldType, Operator[]> = {
  text: ['contains', 'equals', 'empty', 'notEmpty'],
  list: ['equals', 'contains', 'empty', 'notEmpty'],
  integer: ['range', 'equals', 'empty', 'notEmpty'],
  decimal: ['range', 'equals', 'empty', 'notEmpty'],
  date: ['range', 'equals', 'empty', 'notEmpty'],
  boolean: ['equals', 'empty', 'notEmpty'],
};

const MAX_VALUE_LENGTH = 500;

interface FilterValues {
  column: Column;
  operator: Operator;
  value: string;
  minimum: string;
  maximum: string;
}

function createFilterValues(column: Column): FilterValues {
  const [operator] = OPERATORS[column.type];
  return {column, operator, value: '', minimum: '', maximum: ''};
}

function toFilter({column, operator, ...texts}: FilterValues): TableFilter {
  const parseText = (text: string) => parseInputText(column.type, text.trim());
  if (operator === 'range') {
    const minimum = parseText(texts.minimum);
    return {column, operator, minimum, maximum: parseText(texts.maximum)};
  }
  return operator === 'equals' || operator === 'contains'
    ? {column, operator, value: parseText(texts.value) ?? ''}
    : {column, operator};
}

interface FilterSheetProps extends SheetProps {
  columns: Column[];
  onSubmit: (filter: TableFilter) => void;
}

export function FilterSheet({
  columns,
  onSubmit,
  ...sheetProps
}: FilterSheetProps) {
  const {t} = useTranslation('table');
  const [isChoosingColumn, setIsChoosingColumn] = useState(false);
  const {control, reset, setValue, getValues, handleSubmit} = useForm({
    defaultValues: createFilterValues(columns[0]),
  });
  const [column, operator] = useWatch({control, name: ['column', 'operator']});

  useEffect(() => {
    if (sheetProps.isVisible) {
      reset(createFilterValues(getValues('column')));
    }
  }, [getValues, reset, sheetProps.isVisible]);

  const type = operator === 'contains' ? 'text' : column.type;
  const renderInput = (name: 'value' | 'minimum' | 'maximum') => (
    <View key={name} className="grow basis-36">
      <Controller
        control={control}
        name={name}
        rules={{
          validate(text, {maximum}) {
            const isRequired =
              name === 'value' || (name === 'minimum' && maximum.trim() === '');
            const errorKey = findInputError({type, isRequired}, text);
            return errorKey === null || translateMessage(errorKey);
          },
        }}
        render={({field, fieldState}) => (
          <AttributeInput
            field={{type, options: column.options}}
            label={t(`filter.${name}`)}
            text={field.value}
            error={fieldState.error?.message}
            onChange={text => field.onChange(text.slice(0, MAX_VALUE_LENGTH))}
          />
        )}
      />
    </View>
  );
  return (
    <BottomSheet
      {...sheetProps}
      title={t('filter.add')}
      footer={
        <Button
          label={t('filter.apply')}
          onPress={handleSubmit(values => {
            onSubmit(toFilter(values));
            sheetProps.onClose();
          })}
        />
      }>
      <View className="gap-4 px-5">
        <SelectField
          label={t('filter.field')}
          valueText={column.name}
          onPress={() => setIsChoosingColumn(true)}
        />
        <ChipGroup
          label={t('filter.condition')}
          options={OPERATORS[column.type].map(value => ({
            value,
            label: t(`filter.operators.${value}`),
          }))}
          value={operator}
          onChange={value => setValue('operator', value)}
        />
        <View className="flex-row flex-wrap gap-3">
          {(operator === 'equals' || operator === 'contains') &&
            renderInput('value')}
          {operator === 'range' && [
            renderInput('minimum'),
            renderInput('maximum'),
          ]}
        </View>
      </View>
      <OptionSheet
        isVisible={isChoosingColumn}
        onClose={() => setIsChoosingColumn(false)}
        title={t('filter.field')}
        options={columns.map((option, index) => ({
          value: index,
          label: option.name,
          icon: FIELD_TYPE_ICONS[option.type],
        }))}
        value={columns.findIndex(({key}) => key === column.key)}
        onSelect={index => reset(createFilterValues(columns[index]))}
      />
    </BottomSheet>
  );
}
