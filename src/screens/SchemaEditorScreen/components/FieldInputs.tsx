import type {UseFormReturn} from 'react-hook-form';
import {Controller, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/buttons/Button';
import {AttributeInput} from '@/components/fields/AttributeInput';
import {ChipGroup} from '@/components/fields/ChipGroup';
import {TextField} from '@/components/fields/TextField';
import {SwitchRow} from '@/components/rows/SwitchRow';
import {FIELD_TYPE_ICONS} from '@/constants/fieldTypeIcons';
import type {FieldType} from '@/models/attributeSchema';
import {FIELD_TYPES, TODAY} from '@/models/attributeSchema';

import type {FieldFormValues} from '../fieldForm';
import {isDefaultToday, parseOptions} from '../fieldForm';

const FIELD_NAME_MAX_LENGTH = 80;

interface FieldInputsProps {
  form: UseFormReturn<FieldFormValues>;
  /** Given for a stored field, whose values can become its options. */
  onAddValuesInUse?: () => void;
}

export function FieldInputs({form, onAddValuesInUse}: FieldInputsProps) {
  const {t} = useTranslation('schema');
  const {control, setValue} = form;
  const [type, optionsText, defaultText] = useWatch({
    control,
    name: ['type', 'optionsText', 'defaultText'],
  });
  const isToday = isDefaultToday({type, defaultText});
  const setDefaultText = (text: string) =>
    setValue('defaultText', text, {shouldDirty: true});
  const changeType = (nextType: FieldType) => {
    if (nextType !== type) {
      setValue('type', nextType, {shouldDirty: true});
      setDefaultText('');
      form.clearErrors('defaultText');
    }
  };
  const options = parseOptions(optionsText);
  const canHaveDefault = type === 'list' ? options.length > 0 : !isToday;
  return (
    <>
      <View className="gap-4 px-5 pb-2">
        <Controller
          control={control}
          name="name"
          render={({field, fieldState}) => (
            <TextField
              ref={field.ref}
              label={t('fieldName')}
              maxLength={FIELD_NAME_MAX_LENGTH}
              value={field.value}
              error={fieldState.error?.message}
              onChangeText={field.onChange}
            />
          )}
        />
        <ChipGroup
          label={t('type')}
          options={FIELD_TYPES.map(value => ({
            value,
            label: t(`types.${value}`),
            icon: FIELD_TYPE_ICONS[value],
          }))}
          value={type}
          onChange={changeType}
        />
        {type === 'list' && (
          <Controller
            control={control}
            name="optionsText"
            render={({field, fieldState}) => (
              <TextField
                ref={field.ref}
                multiline
                label={t('options')}
                hint={t('optionsHint')}
                value={field.value}
                error={fieldState.error?.message}
                onChangeText={field.onChange}
              />
            )}
          />
        )}
        {type === 'list' && onAddValuesInUse && (
          <Button
            variant="secondary"
            label={t('addValuesInUse')}
            onPress={onAddValuesInUse}
          />
        )}
        {canHaveDefault && (
          <Controller
            key={type}
            control={control}
            name="defaultText"
            render={({field, fieldState}) => (
              <AttributeInput
                field={{type, options}}
                label={t('defaultValue')}
                text={field.value}
                error={fieldState.error?.message}
                onChange={field.onChange}
              />
            )}
          />
        )}
      </View>
      {type === 'date' && (
        <SwitchRow
          label={t('defaultsToToday')}
          isOn={isToday}
          onChange={isOn => setDefaultText(isOn ? TODAY : '')}
        />
      )}
      <Controller
        control={control}
        name="isRequired"
        render={({field}) => (
          <SwitchRow
            label={t('required')}
            isOn={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="keepsLastValue"
        render={({field}) => (
          <SwitchRow
            label={t('keepsLastValue')}
            description={t('keepsLastValueHint')}
            hasDivider={false}
            isOn={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </>
  );
}
