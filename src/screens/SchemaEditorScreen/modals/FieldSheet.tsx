import {zodResolver} from '@hookform/resolvers/zod';
import {useMutation} from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import {useEffect, useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/buttons/Button';
import {Notice} from '@/components/feedback/Notice';
import {TaskProgress} from '@/components/feedback/TaskProgress';
import {listCommonFieldValues} from '@/database/features/fieldValues';
import {useRuntime} from '@/hooks/useRuntime';
import {describeError} from '@/locales/translateMessage';
import type {SheetProps} from '@/modals/BottomSheet';
import {BottomSheet} from '@/modals/BottomSheet';
import {ConfirmDiscardSheet} from '@/modals/ConfirmDiscardSheet';
import type {AttributeField} from '@/models/attributeSchema';
import type {Layer} from '@/models/layer';

import {FieldInputs} from '../components/FieldInputs';
import {
  createFieldFormSchema,
  parseOptions,
  toFieldDefinition,
  toFieldFormValues,
} from '../fieldForm';
import {useFieldChange} from '../hooks/useFieldChange';
import {ConfirmFieldChangeSheet} from './ConfirmFieldChangeSheet';

const MAX_SUGGESTED_OPTION_COUNT = 500;

interface FieldSheetProps extends SheetProps {
  layer: Layer;
  fields: AttributeField[];
  /** Null adds a field. */
  field: AttributeField | null;
}

export function FieldSheet({
  layer,
  fields,
  field,
  isVisible,
  onClose,
}: FieldSheetProps) {
  const {t} = useTranslation(['schema', 'common']);
  const {database} = useRuntime();
  const form = useForm({
    defaultValues: toFieldFormValues(field),
    resolver: zodResolver(
      createFieldFormSchema(fields.filter(({key}) => key !== field?.key)),
    ),
  });
  const {isDirty} = form.formState;
  const [isDiscarding, setIsDiscarding] = useState(false);
  const change = useFieldChange(layer.id, field, onClose);
  const {task, pendingChange} = change;
  const resetTask = task.reset;

  useEffect(() => {
    if (isVisible) {
      form.reset(toFieldFormValues(field));
      resetTask();
    }
  }, [field, form, isVisible, resetTask]);

  const {mutate: addValuesInUse} = useMutation({
    mutationFn: (key: string) =>
      listCommonFieldValues(
        database,
        {projectId: layer.projectId, layerId: layer.id, key},
        MAX_SUGGESTED_OPTION_COUNT,
      ),
    onSuccess(values) {
      const text = [form.getValues('optionsText'), ...values].join('\n');
      form.setValue('optionsText', parseOptions(text).join('\n'), {
        shouldDirty: true,
      });
    },
  });

  const requestClose = () => {
    if (task.isPending) {
      return;
    }
    if (isDirty) {
      setIsDiscarding(true);
    } else {
      onClose();
    }
  };
  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={requestClose}
      title={t(field ? 'editField' : 'addField')}
      footer={
        <>
          {task.failure && (
            <Notice tone="danger" message={describeError(task.failure)} />
          )}
          {task.hasProgress ? (
            <TaskProgress label={t('updatingValues')} task={task} />
          ) : (
            <Button
              label={t('common:actions.save')}
              isBusy={change.isCounting || task.isPending}
              onPress={form.handleSubmit(values =>
                change.requestChange(toFieldDefinition(values)),
              )}
            />
          )}
        </>
      }>
      <FieldInputs
        form={form}
        onAddValuesInUse={field ? () => addValuesInUse(field.key) : undefined}
      />
      {field && (
        <Button
          className="mx-5"
          variant="dangerText"
          icon={Trash}
          label={t('delete.action')}
          isDisabled={task.isPending}
          onPress={() => change.requestChange(null)}
        />
      )}
      {field && pendingChange && (
        <ConfirmFieldChangeSheet
          isVisible={change.isConfirming}
          onClose={change.closeConfirmation}
          fieldName={field.name}
          change={pendingChange}
          onConfirm={() => task.mutate(pendingChange.definition)}
        />
      )}
      <ConfirmDiscardSheet
        isVisible={isDiscarding}
        onClose={() => setIsDiscarding(false)}
        onConfirm={onClose}
      />
    </BottomSheet>
  );
}
