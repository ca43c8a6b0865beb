import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';

import type {SourceChoices} from '@/formats/import/ImportSource';
import type {SourcePreview} from '@/formats/import/previewSource';
import {
  createBlockedPreview,
  previewSource,
} from '@/formats/import/previewSource';
import type {ImportPlan} from '@/formats/import/stageSource';
import type {UndecodableTextError} from '@/formats/text/UndecodableTextError';

import {listLayerIndexes} from '../includedLayers';
import type {OpenedImport} from './useImportSession';

/** The files of one delivery share their system and encoding, so one answer serves all that ask. */
function selectSharedAnswer(
  {question}: SourcePreview,
  {system, encoding}: SourceChoices,
): SourceChoices | null {
  if (question?.type === 'system' && system) {
    return {system};
  }
  return question?.type === 'encoding' && encoding ? {encoding} : null;
}

/** Holds what the user ticks and corrects in the preview. */
export function useImportPlans({initialPreviews, projectSystem}: OpenedImport) {
  const [plans, setPlans] = useState<ImportPlan[]>(() =>
    initialPreviews.map(preview => ({preview, excludedLayerIndexes: []})),
  );
  const updatePlan = (planIndex: number, changes: Partial<ImportPlan>) =>
    setPlans(current =>
      current.map((plan, index) =>
        index === planIndex ? {...plan, ...changes} : plan,
      ),
    );

  const correction = useMutation({
    async mutationFn({
      planIndex,
      changes,
    }: {
      planIndex: number;
      changes: SourceChoices;
    }) {
      const isAnswer =
        selectSharedAnswer(plans[planIndex].preview, changes) !== null;
      for (const [index, {preview}] of plans.entries()) {
        const ownChanges =
          index === planIndex
            ? changes
            : isAnswer && selectSharedAnswer(preview, changes);
        if (ownChanges) {
          const choices = {...preview.choices, ...ownChanges};
          updatePlan(index, {
            preview: await previewSource(preview.source, choices, {
              projectSystem,
            }),
          });
        }
      }
    },
  });

  return {
    plans,
    isUpdating: correction.isPending,
    changeChoices: (planIndex: number, changes: SourceChoices) =>
      correction.mutate({planIndex, changes}),
    toggleLayer(planIndex: number, layerIndex: number) {
      const excluded = plans[planIndex].excludedLayerIndexes;
      updatePlan(planIndex, {
        excludedLayerIndexes: excluded.includes(layerIndex)
          ? excluded.filter(index => index !== layerIndex)
          : [...excluded, layerIndex],
      });
    },
    toggleAllLayers: (isIncluded: boolean) =>
      setPlans(current =>
        current.map(({preview}) => ({
          preview,
          excludedLayerIndexes: isIncluded ? [] : listLayerIndexes(preview),
        })),
      ),
    /** For text that fails only during the import, beyond the preview's sample. */
    askForEncoding(error: UndecodableTextError) {
      const planIndex = plans.findIndex(
        ({preview}) => preview.source.file.path === error.filePath,
      );
      if (planIndex >= 0) {
        const {source, choices} = plans[planIndex].preview;
        updatePlan(planIndex, {
          preview: createBlockedPreview(source, choices, error),
        });
      }
    },
  };
}
