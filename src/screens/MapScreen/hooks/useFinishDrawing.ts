import {useSetAtom} from 'jotai';
import {useTranslation} from 'react-i18next';

import {useStoredMutation} from '@/hooks/useStoredMutation';
import {useToast} from '@/hooks/useToast';
import type {Drawing} from '@/survey/drawing/drawing';
import {saveEditedGeometry, saveSketch} from '@/survey/drawing/saveDrawing';

import {useMapState} from '../mapState';
import {useOpenForm} from './useOpenForm';

/** Returns a function that opens the form of a new feature, or stores a sketch or an edited geometry. */
export function useFinishDrawing(): () => void {
  const {t} = useTranslation('tools');
  const {projectId, session, walkIntervalAtom} = useMapState();
  const setWalkInterval = useSetAtom(walkIntervalAtom);
  const {showToast} = useToast();
  const openForm = useOpenForm();
  const save = useStoredMutation(
    (transaction, drawing: Drawing) =>
      drawing.isNewFeature
        ? saveSketch(transaction, projectId, drawing)
        : saveEditedGeometry(transaction, drawing),
    () => {
      session.end();
      showToast(t('saved'));
    },
  );
  return () => {
    const drawing = session.getState();
    setWalkInterval(null);
    if (!drawing || save.isPending) {
      return;
    }
    if (drawing.isNewFeature && drawing.toolName !== 'sketch') {
      openForm(drawing);
    } else {
      save.mutate(drawing);
    }
  };
}
