import type {StorageContext} from '@/runtime/AppContext';

export async function addSampleBaseMaps(
  _context: StorageContext,
  _origin: string,
): Promise<void> {}
