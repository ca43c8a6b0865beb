import {Controller, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/buttons/Button';
import {ButtonRow} from '@/components/buttons/ButtonRow';
import {AttributeInput} from '@/components/fields/AttributeInput';
import {ColorGrid} from '@/components/fields/ColorGrid';
import {FieldFrame} from '@/components/fields/FieldFrame';
import {NumberField} from '@/components/fields/NumberField';
import {BottomSheet} from '@/modals/BottomSheet';
import type {AttributeField} from '@/models/attributeSchema';
import type {ColorRules} from '@/models/layerStyle';

import {applyRuleForm, getRuleFormValues, removeRule} from '../ruleForm';

const LIMITS = [
  {name: 'minimum', labelKey: 'style.from'},
  {name: 'maximum', labelKey: 'style.to'},
] as const;

interface RuleSheetProps {
  field: AttributeField;
  colorRules: ColorRules;
  /** The number of rules adds one. */
  ruleIndex: number;
  onChange: (colorRules: ColorRules) => void;
  onClose: () => void;
}

export function RuleSheet({
  field: attributeField,
  colorRules,
  ruleIndex,
  onChange,
  onClose,
}: RuleSheetProps) {
  const {t} = useTranslation(['layers', 'common', 'mapView']);
  const {control, handleSubmit, setError} = useForm({
    defaultValues: getRuleFormValues(colorRules, ruleIndex),
  });
  const finish = (changedRules: ColorRules) => {
    onChange(changedRules);
    onClose();
  };
  const submitRule = handleSubmit(values => {
    const result = applyRuleForm(
      colorRules,
      ruleIndex,
      attributeField.type,
      values,
    );
    if ('error' in result) {
      setError(result.error.name, {
        message: t(`errors.${result.error.reason}`),
      });
    } else {
      finish(result.colorRules);
    }
  });
  return (
    <BottomSheet
      isVisible
      onClose={onClose}
      title={t('style.rule')}
      footer={
        <ButtonRow>
          {ruleIndex < colorRules.rules.length && (
            <Button
              variant="dangerText"
              label={t('common:actions.delete')}
              onPress={() => finish(removeRule(colorRules, ruleIndex))}
            />
          )}
          <Button
            className="grow"
            label={t('common:actions.done')}
            onPress={submitRule}
          />
        </ButtonRow>
      }>
      <View className="gap-4 px-5">
        {colorRules.type === 'value' ? (
          <Controller
            control={control}
            name="value"
            render={({field, fieldState}) => (
              <AttributeInput
                field={attributeField}
                label={attributeField.name}
                text={field.value}
                error={fieldState.error?.message}
                onChange={field.onChange}
              />
            )}
          />
        ) : (
          <View className="flex-row flex-wrap gap-3">
            {LIMITS.map(({name, labelKey}) => (
              <Controller
                key={name}
                control={control}
                name={name}
                render={({field, fieldState}) => (
                  <NumberField
                    isSigned
                    className="min-w-36 flex-1"
                    label={t(labelKey)}
                    value={field.value}
                    error={fieldState.error?.message}
                    onChangeText={field.onChange}
                  />
                )}
              />
            ))}
          </View>
        )}
        <FieldFrame label={t('mapView:color')}>
          <Controller
            control={control}
            name="color"
            render={({field}) => (
              <ColorGrid value={field.value} onChange={field.onChange} />
            )}
          />
        </FieldFrame>
      </View>
    </BottomSheet>
  );
}
