import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {TextField} from '@/components/fields/TextField';
import type {FeatureFields} from '@/models/feature';
import type {FormEdits} from '@/survey/forms/formEdits';

interface FeatureTextFieldProps {
  name: 'name' | 'note';
  feature: FeatureFields;
}

export function FeatureTextField({name, feature}: FeatureTextFieldProps) {
  const {t} = useTranslation('editor');
  const {field} = useController<FormEdits, typeof name>({name});
  return (
    <TextField
      className="px-5"
      label={t(name)}
      multiline={name === 'note'}
      autoCorrect={name === 'note'}
      value={field.value ?? feature[name]}
      onChangeText={field.onChange}
    />
  );
}
