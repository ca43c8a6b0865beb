import type {StorageContext} from '@/runtime/AppContext';

export async function purgeStagedLayers(
  _context: StorageContext,
): Promise<void> {}
