import {z} from 'zod';

import {translateMessage} from '@/locales/translateMessage';
import type {MessageKey} from '@/locales/MessageKey';
import type {AttributeField} from '@/models/attributeSchema';
import {FIELD_TYPES, TODAY} from '@/models/attributeSchema';
import {
  findInputError,
  parseInputText,
  toInputText,
} from '@/survey/forms/attributeText';
import type {FieldDefinition} from '@/survey/forms/editSchema';
import {hasSameName} from '@/survey/forms/editSchema';

const fieldFormSchema = z.object({
  name: z.string(),
  type: z.enum(FIELD_TYPES),
  /** One option to a line. */
  optionsText: z.string(),
  defaultText: z.string(),
  isRequired: z.boolean(),
  keepsLastValue: z.boolean(),
});

export type FieldFormValues = z.infer<typeof fieldFormSchema>;

export function parseOptions(optionsText: string): string[] {
  const lines = optionsText.split('\n').map(line => line.trim());
  return [...new Set(lines.filter(line => line !== ''))];
}

export function isDefaultToday({
  type,
  defaultText,
}: Pick<FieldFormValues, 'type' | 'defaultText'>): boolean {
  return type === 'date' && defaultText === TODAY;
}

export function createFieldFormSchema(
  otherFields: AttributeField[],
): typeof fieldFormSchema {
  return fieldFormSchema.superRefine((values, context) => {
    const addError = (path: keyof FieldFormValues, key: MessageKey) =>
      context.addIssue({
        code: 'custom',
        path: [path],
        message: translateMessage(key),
      });
    const {name, type, optionsText, defaultText} = values;
    if (name.trim() === '') {
      addError('name', 'common:errors.nameRequired');
    } else if (otherFields.some(field => hasSameName(field.name, name))) {
      addError('name', 'schema:errors.nameTaken');
    }
    const options = parseOptions(optionsText);
    if (type === 'list' && options.length === 0) {
      addError('optionsText', 'schema:errors.optionsRequired');
    }
    if (type === 'list' && defaultText && !options.includes(defaultText)) {
      addError('defaultText', 'editor:errors.chooseAgain');
    }
    const defaultError = findInputError({type, isRequired: false}, defaultText);
    if (defaultError && !isDefaultToday(values)) {
      addError('defaultText', defaultError);
    }
  });
}

export function toFieldFormValues(
  field: AttributeField | null,
): FieldFormValues {
  return {
    name: field?.name ?? '',
    type: field?.type ?? 'text',
    optionsText: field?.options.join('\n') ?? '',
    defaultText: toInputText(field?.defaultValue),
    isRequired: field?.isRequired ?? false,
    keepsLastValue: field?.keepsLastValue ?? false,
  };
}

export function toFieldDefinition(values: FieldFormValues): FieldDefinition {
  const {type, isRequired, keepsLastValue} = values;
  return {
    name: values.name.trim(),
    type,
    isRequired,
    keepsLastValue,
    options: type === 'list' ? parseOptions(values.optionsText) : [],
    defaultValue: isDefaultToday(values)
      ? TODAY
      : parseInputText(type, values.defaultText),
  };
}
