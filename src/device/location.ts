import type {LocationService} from '@/services/LocationService';

export function createLocationService(): LocationService {
  return {};
}
