import type {LocalNotification} from '@/services/NotificationService';
import type {SoundName} from '@/services/SoundService';

import {ObservableState} from '../ObservableState';

export interface SurveyState {
  magneticHeadingDeg: number;
  /** 0 is flat and 90 is upright. */
  tiltDeg: number;
  isCompassMissing: boolean;
  isFieldDisturbed: boolean;
  isScreenOff: boolean;
  soundCounts: Record<SoundName, number>;
  notifications: LocalNotification[];
}

export function createSurveySimulator(): ObservableState<SurveyState> {
  return new ObservableState<SurveyState>({
    magneticHeadingDeg: 0,
    tiltDeg: 0,
    isCompassMissing: false,
    isFieldDisturbed: false,
    isScreenOff: false,
    soundCounts: {tick: 0, onTarget: 0, alert: 0},
    notifications: [],
  });
}
