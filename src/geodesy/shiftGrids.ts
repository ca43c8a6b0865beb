import type {StorageContext} from '@/runtime/AppContext';

export async function registerShiftGrids(
  _context: StorageContext,
): Promise<void> {}
