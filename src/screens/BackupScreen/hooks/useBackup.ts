import type {UseQueryResult} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import type {BackupSizes} from '@/archive/createBackup';
import {
  createBackup,
  LAST_BACKUP_SETTING,
  measureBackup,
} from '@/archive/createBackup';
import {listLogins} from '@/archive/logins';
import {ARCHIVE_MIME_TYPE} from '@/archive/manifest';
import {writeSetting} from '@/database/settings';
import {useRuntime} from '@/hooks/useRuntime';
import {useStoredQuery} from '@/hooks/useStoredQuery';
import type {Task} from '@/hooks/useTask';
import {useTask} from '@/hooks/useTask';
import {useToast} from '@/hooks/useToast';

export function useBackupSizes(): UseQueryResult<
  BackupSizes & {freeByteCount: number}
> {
  const runtime = useRuntime();
  return useStoredQuery({
    queryKey: ['backupSizes'],
    tables: ['offlineRegions'],
    read: async () => ({
      ...(await measureBackup(runtime)),
      freeByteCount: await runtime.services.files.getFreeByteCount(),
    }),
  });
}

/** A backup counts only once the user has chosen where it goes. */
export function useBackup(): Task<void, {includesTiles: boolean}> {
  const {t} = useTranslation('archive');
  const runtime = useRuntime();
  const {database, services} = runtime;
  const {showToast} = useToast();
  return useTask(async ({includesTiles}: {includesTiles: boolean}, options) => {
    const logins = await listLogins(database, services.secrets);
    const path = await createBackup(runtime, {
      ...options,
      includesTiles,
      logins,
    });
    if (await services.documents.share(path, ARCHIVE_MIME_TYPE)) {
      await database.write(transaction =>
        writeSetting(transaction, LAST_BACKUP_SETTING, Date.now()),
      );
      showToast(t('backup.done'));
    }
  });
}
