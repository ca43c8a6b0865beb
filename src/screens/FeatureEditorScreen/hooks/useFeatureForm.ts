import {useIsFocused} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useEffect, useMemo, useState} from 'react';
import type {UseFormReturn} from 'react-hook-form';
import {useForm, useWatch} from 'react-hook-form';

import {toastAtom} from '@/atoms/toast';
import type {StoredFeature} from '@/database/features/readFeatures';
import {useRuntime} from '@/hooks/useRuntime';
import {useSetting} from '@/hooks/useSetting';
import {useStoredMutation} from '@/hooks/useStoredMutation';
import type {MeasuredPosition} from '@/models/observation';
import {getPhotoEditsSetting} from '@/photos/photoEdits';
import type {FormEdits} from '@/survey/forms/formEdits';
import {hasFormEdits} from '@/survey/forms/formEdits';
import type {NewFeature} from '@/survey/forms/newFeature';
import {
  discardForm,
  saveForm,
  storeFormEdits,
  storeOpenForm,
} from '@/survey/forms/openForm';

import type {EditorData} from './useEditorData';

/** A typed position has no observation. */
type Placement = Pick<MeasuredPosition, 'position'> & Partial<MeasuredPosition>;

function placeFeature(
  feature: NewFeature,
  {position, observation}: Placement,
): NewFeature {
  return {
    ...feature,
    geometry: {type: 'Point', coordinates: position},
    observations: observation ? {0: observation} : null,
  };
}

export interface FeatureFormState {
  form: UseFormReturn<FormEdits>;
  /** The values that the form starts from, at the latest placement. */
  feature: NewFeature;
  hasChanges: boolean;
  isSaving: boolean;
  /** Gives a new waypoint its position. */
  place: (placement: Placement) => void;
  /** Validates and saves, then calls `leave`, which navigates away. */
  save: (leave: (saved: StoredFeature) => void) => void;
  /** Drops the unsaved work, then calls `leave`. */
  discard: (leave?: () => void) => void;
}

/** Holds the form, and stores it at every change so that it survives the app being killed. */
export function useFeatureForm(
  {feature: initialFeature, isNew, layer: {projectId}}: EditorData,
  restoredEdits: FormEdits | undefined,
): FeatureFormState {
  const runtime = useRuntime();
  const form = useForm<FormEdits>({
    defaultValues: restoredEdits ?? {},
    mode: 'onTouched',
  });
  const [placement, place] = useState<Placement>();
  const [pendingExit, setPendingExit] = useState<{leave?: () => void}>();
  const feature = useMemo(
    () =>
      placement ? placeFeature(initialFeature, placement) : initialFeature,
    [initialFeature, placement],
  );
  const owner = {projectId, featureId: feature.id};
  const newFeature = isNew ? feature : null;
  const getOpenForm = () => ({...owner, newFeature, edits: form.getValues()});

  const saving = useMutation({
    mutationFn: () => saveForm(runtime, getOpenForm()),
    // The error of an earlier attempt must not outlast the save.
    onSuccess: () =>
      runtime.store.set(toastAtom, toast =>
        toast?.tone === 'error' ? null : toast,
      ),
  });
  const discarding = useMutation({
    mutationFn: () => discardForm(runtime, owner),
  });
  const isOpen = !saving.isPending && !saving.isSuccess && discarding.isIdle;

  const {mutate: storeForm} = useStoredMutation(transaction =>
    storeOpenForm(transaction, getOpenForm()),
  );
  const {mutate: storeEdits} = useStoredMutation(transaction =>
    storeFormEdits(transaction, owner, form.getValues()),
  );
  // A second form opened above this one replaces the stored form until this one has the focus again.
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isOpen && isFocused) {
      storeForm();
      return form.subscribe({
        formState: {values: true},
        callback: () => storeEdits(),
      });
    }
  }, [form, isFocused, isOpen, newFeature, storeEdits, storeForm]);

  // Leaving waits for a render without changes, which releases the discard guard.
  useEffect(() => {
    pendingExit?.leave?.();
  }, [pendingExit]);

  const hasEdits = useWatch({
    control: form.control,
    compute: edits => hasFormEdits(feature, edits),
  });
  const hasPhotoEdits = useSetting(getPhotoEditsSetting(projectId)).value.some(
    edit => edit.photo.featureId === feature.id,
  );
  return {
    form,
    feature,
    place,
    hasChanges:
      !pendingExit &&
      (hasEdits || hasPhotoEdits || Boolean(newFeature?.geometry)),
    isSaving: saving.isPending || saving.isSuccess,
    save: leave =>
      form.handleSubmit(() => {
        // A second press must not store a new feature twice.
        if (isOpen) {
          saving.mutate(undefined, {
            onSuccess: saved => setPendingExit({leave: () => leave(saved)}),
          });
        }
      })(),
    discard: leave =>
      discarding.mutate(undefined, {onSettled: () => setPendingExit({leave})}),
  };
}
