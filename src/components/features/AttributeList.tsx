import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {mergeClassNames} from '@/components/mergeClassNames';
import {Text} from '@/components/Text';
import {useLocaleFormat} from '@/hooks/useLocaleFormat';
import type {AttributeField, Attributes} from '@/models/attributeSchema';
import {formatAttributeValue} from '@/survey/forms/formatAttributeValue';

interface AttributeListProps {
  fields: AttributeField[];
  attributes: Attributes;
}

/** Read-only label and value rows, with the page margin. */
export function AttributeList({fields, attributes}: AttributeListProps) {
  const {t} = useTranslation('editor');
  const format = useLocaleFormat();
  return (
    <View className="px-5">
      {fields.map(field => {
        const text = formatAttributeValue(field, attributes[field.key], format);
        return (
          <View
            key={field.key}
            accessible
            className="min-h-11 flex-row items-center justify-between gap-4 border-b border-divider py-2">
            <Text className="max-w-[50%] text-secondary">{field.name}</Text>
            <Text
              selectable
              className={mergeClassNames(
                'shrink',
                text === '' ? 'text-placeholder' : 'font-semibold',
              )}>
              {text || t('unanswered')}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
