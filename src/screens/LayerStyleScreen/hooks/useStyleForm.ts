import {useController, useForm} from 'react-hook-form';

import {layerTable} from '@/database/layers';
import {useLeaveScreen} from '@/hooks/useLeaveScreen';
import {useStoredMutation} from '@/hooks/useStoredMutation';
import type {Layer} from '@/models/layer';
import type {LayerStyle} from '@/models/layerStyle';

export interface StyleControls {
  style: LayerStyle;
  onChange: (changes: Partial<LayerStyle>) => void;
}

interface StyleForm extends StyleControls {
  hasChanges: boolean;
  isSaving: boolean;
  save: () => void;
}

/** Holds the edited style, and leaves the screen after saving it. */
export function useStyleForm(layer: Layer): StyleForm {
  const {control, formState, getValues} = useForm({
    defaultValues: {style: layer.style},
  });
  const {field} = useController({control, name: 'style'});
  const saving = useStoredMutation(transaction =>
    layerTable.update(transaction, layer.id, getValues()),
  );
  useLeaveScreen(saving.isSuccess);
  return {
    style: field.value,
    onChange: changes => field.onChange({...getValues('style'), ...changes}),
    hasChanges: formState.isDirty && !saving.isSuccess,
    isSaving: saving.isPending,
    save: saving.mutate,
  };
}
