import type {StorageContext} from '@/runtime/AppContext';

export async function loadSampleProject(
  _context: StorageContext,
): Promise<void> {}
