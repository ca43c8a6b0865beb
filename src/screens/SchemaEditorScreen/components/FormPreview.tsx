import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import {AttributeInput} from '@/components/fields/AttributeInput';
import {TextField} from '@/components/fields/TextField';
import {Text} from '@/components/Text';
import type {AttributeField} from '@/models/attributeSchema';
import {toDateText} from '@/survey/forms/attributeText';

import {isDefaultToday, toFieldFormValues} from '../fieldForm';

function getInitialText(field: AttributeField): string {
  const values = toFieldFormValues(field);
  return isDefaultToday(values) ? toDateText(Date.now()) : values.defaultText;
}

/** The fields as the crew will see them. It takes no input. */
export function FormPreview({fields}: {fields: AttributeField[]}) {
  const {t} = useTranslation(['schema', 'editor']);
  return (
    <ScrollView aria-hidden className="rounded-button bg-white">
      <View pointerEvents="none" className="gap-4 p-4">
        <Text className="font-bold text-small text-brand">{t('preview')}</Text>
        <TextField label={t('editor:name')} editable={false} />
        {fields.map(field => (
          <AttributeInput
            key={field.key}
            field={field}
            label={field.name}
            isRequired={field.isRequired}
            text={getInitialText(field)}
            onChange={() => {}}
          />
        ))}
      </View>
    </ScrollView>
  );
}
