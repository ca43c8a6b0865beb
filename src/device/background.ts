import type {BackgroundService} from '@/services/BackgroundService';

export function createBackgroundService(): BackgroundService {
  return {start: async () => {}, stop: async () => {}};
}
