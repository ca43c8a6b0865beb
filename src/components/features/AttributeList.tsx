import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useLocaleFormat} from '@/hooks/useLocaleFormat';
import type {AttributeField, Attributes} from '@/models/attributeSchema';
import {formatAttributeValue} from '@/survey/forms/formatAttributeValue';

import {ValueRow} from '../rows/ValueRow';

interface AttributeListProps {
  fields: AttributeField[];
  attributes: Attributes;
}

/** Read-only label and value rows, with the page margin. */
export function AttributeList({fields, attributes}: AttributeListProps) {
  const {t} = useTranslation('editor');
  const format = useLocaleFormat();
  return (
    <View>
      {fields.map(field => (
        <ValueRow
          key={field.key}
          label={field.name}
          value={formatAttributeValue(field, attributes[field.key], format)}
          placeholder={t('unanswered')}
        />
      ))}
    </View>
  );
}
