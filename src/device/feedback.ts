import {Vibration} from 'react-native';
import {trigger} from 'react-native-haptic-feedback';

import type {FeedbackService} from '@/services/FeedbackService';

const ALERT_PATTERN_MS = [0, 400, 200, 400];

export function createFeedbackService(): FeedbackService {
  return {
    vibrate(pattern) {
      if (pattern === 'alert') {
        Vibration.vibrate(ALERT_PATTERN_MS);
      } else {
        trigger(pattern === 'record' ? 'notificationSuccess' : 'impactMedium', {
          enableVibrateFallback: true,
        });
      }
    },
  };
}
