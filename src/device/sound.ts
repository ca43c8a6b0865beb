import type {SoundService} from '@/services/SoundService';

export function createSoundService(): SoundService {
  return {};
}
