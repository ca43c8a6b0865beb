import {usePositionCapture} from '@/hooks/usePositionCapture';
import {useRuntime} from '@/hooks/useRuntime';
import {useToast} from '@/hooks/useToast';
import {describeError} from '@/locales/translateMessage';
import type {MeasuredPosition} from '@/models/observation';

import {useMapState} from '../mapState';

/** The function returns the GNSS position with haptic feedback, or shows why it cannot and returns null. */
export function useRecordPosition(): () => MeasuredPosition | null {
  const {feedback} = useRuntime().services;
  const {capturePosition} = usePositionCapture(useMapState().projectId);
  const {showToast} = useToast();
  return () => {
    try {
      const measured = capturePosition();
      feedback.vibrate('record');
      return measured;
    } catch (error) {
      showToast(describeError(error));
      return null;
    }
  };
}
