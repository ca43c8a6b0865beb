import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';

import {useRuntime} from '@/hooks/useRuntime';
import type {Task} from '@/hooks/useTask';
import {useTask} from '@/hooks/useTask';
import type {AttributeField} from '@/models/attributeSchema';
import type {FieldDefinition, ValueCounts} from '@/survey/forms/editSchema';
import {
  changeField,
  countAffectedValues,
  createField,
  updateFields,
} from '@/survey/forms/editSchema';

/** Null deletes the field. */
type FieldChange = FieldDefinition | null;

export interface PendingFieldChange extends ValueCounts {
  definition: FieldChange;
}

interface FieldChangeState {
  task: Task<void, FieldChange>;
  isCounting: boolean;
  /** The latest change that needed a confirmation. */
  pendingChange: PendingFieldChange | undefined;
  isConfirming: boolean;
  /** Applies the change at once if it affects no values. Otherwise it waits for `task.mutate`. */
  requestChange: (definition: FieldChange) => void;
  closeConfirmation: () => void;
}

/** Saves `field`, or adds a new one when it is null. */
export function useFieldChange(
  layerId: string,
  field: AttributeField | null,
  onSaved: () => void,
): FieldChangeState {
  const {database} = useRuntime();
  const [isConfirming, setIsConfirming] = useState(false);
  const task = useTask(
    (definition: FieldChange, options) =>
      database.write(async transaction => {
        if (field) {
          await changeField(transaction, layerId, field, definition, options);
        } else if (definition) {
          await updateFields(transaction, layerId, fields => [
            ...fields,
            createField(definition),
          ]);
        }
      }),
    {onSuccess: onSaved},
  );
  const counting = useMutation({
    async mutationFn(definition: FieldChange): Promise<PendingFieldChange> {
      const nextType = definition?.type ?? null;
      const counts =
        field && nextType !== field.type
          ? await countAffectedValues(database, layerId, field.key, nextType)
          : {answeredCount: 0, lostCount: 0};
      return {...counts, definition};
    },
    onSuccess({definition, answeredCount}) {
      if (definition && answeredCount === 0) {
        task.mutate(definition);
      } else {
        setIsConfirming(true);
      }
    },
  });
  return {
    task,
    isCounting: counting.isPending,
    pendingChange: counting.data,
    isConfirming,
    requestChange: counting.mutate,
    closeConfirmation: () => setIsConfirming(false),
  };
}
