import type {RefObject} from 'react';
import {useEffect, useEffectEvent, useRef} from 'react';
import {Controller, useFormState} from 'react-hook-form';
import {useWindowDimensions, View} from 'react-native';

import {AttributeInput} from '@/components/fields/AttributeInput';
import {translateMessage} from '@/locales/translateMessage';
import type {AttributeField, Attributes} from '@/models/attributeSchema';
import {findInputError, toInputText} from '@/survey/forms/attributeText';
import type {FormEdits} from '@/survey/forms/formEdits';

const SHORT_TYPES = ['integer', 'decimal', 'date', 'boolean'];
const MAX_FONT_SCALE_FOR_PAIRS = 1.2;

interface AttributeFieldsProps {
  fields: AttributeField[];
  storedAttributes: Attributes;
  /** The scrolled content, from whose top `onInvalidField` measures. */
  contentRef: RefObject<View | null>;
  /** Called for the first invalid field after a refused save. */
  onInvalidField: (top: number) => void;
}

export function AttributeFields({
  fields,
  storedAttributes,
  contentRef,
  onInvalidField,
}: AttributeFieldsProps) {
  const {errors, submitCount} = useFormState<FormEdits>();
  const allowsPairs =
    useWindowDimensions().fontScale <= MAX_FONT_SCALE_FOR_PAIRS;
  const viewsRef = useRef<Record<string, View | null>>({});

  const reportInvalidField = useEffectEvent(() => {
    const invalidField = fields.find(({key}) => errors.attributes?.[key]);
    if (invalidField && contentRef.current) {
      viewsRef.current[invalidField.key]?.measureLayout(
        contentRef.current,
        (_left, top) => onInvalidField(top),
      );
    }
  });
  useEffect(() => reportInvalidField(), [submitCount]);

  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-4 px-5">
      {fields.map(field => {
        const storedText = toInputText(storedAttributes[field.key]);
        const validateText = (text: string = storedText) => {
          const errorKey = findInputError(field, text, storedText);
          return errorKey === null || translateMessage(errorKey);
        };
        return (
          <View
            key={field.key}
            ref={view => {
              viewsRef.current[field.key] = view;
            }}
            collapsable={false}
            className={
              allowsPairs && SHORT_TYPES.includes(field.type)
                ? 'grow basis-40'
                : 'w-full'
            }>
            <Controller<FormEdits, `attributes.${string}`>
              name={`attributes.${field.key}`}
              rules={{validate: text => validateText(text)}}
              render={({field: input, fieldState}) => (
                <AttributeInput
                  field={field}
                  label={field.name}
                  isRequired={field.isRequired}
                  error={fieldState.error?.message}
                  text={input.value ?? storedText}
                  onChange={input.onChange}
                  onBlur={input.onBlur}
                />
              )}
            />
          </View>
        );
      })}
    </View>
  );
}
