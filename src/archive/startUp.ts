import type {StorageContext} from '@/runtime/AppContext';
import type {FileService} from '@/services/FileService';

export async function recoverInterruptedRestore(
  _files: FileService,
): Promise<void> {}

export async function purgeExpiredDeletions(
  _context: StorageContext,
): Promise<void> {}
