import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {CheckRow} from '@/components/rows/CheckRow';
import {Text} from '@/components/Text';
import type {AttributeField} from '@/models/attributeSchema';
import {NAME_LABEL_FIELD} from '@/models/layerStyle';

import type {StyleControls} from '../hooks/useStyleForm';

export function LabelSection({
  fields,
  style,
  onChange,
}: StyleControls & {fields: AttributeField[]}) {
  const {t} = useTranslation('layers');
  const options = [
    {key: null, name: t('style.noLabels')},
    {key: NAME_LABEL_FIELD, name: t('style.featureName')},
    ...fields,
  ];
  return (
    <View role="radiogroup" aria-label={t('style.labelWith')}>
      <Text className="px-5 pb-1 text-small text-secondary">
        {t('style.labelHint')}
      </Text>
      {options.map(({key, name}) => (
        <CheckRow
          key={String(key)}
          role="radio"
          label={name}
          isChecked={key === style.labelField}
          onPress={() => onChange({labelField: key})}
        />
      ))}
    </View>
  );
}
