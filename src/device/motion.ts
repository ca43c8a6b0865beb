import type {MotionService} from '@/services/MotionService';

export function createMotionService(): MotionService {
  return {};
}
