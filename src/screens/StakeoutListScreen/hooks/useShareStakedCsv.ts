import type {UseMutationResult} from '@tanstack/react-query';
import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {projectTable} from '@/database/projects';
import {readSetting} from '@/database/settings';
import {sanitizeFileName} from '@/formats/sanitizeFileName';
import {UNITS_SETTING} from '@/geodesy/units';
import {useRuntime} from '@/hooks/useRuntime';
import {createShareDirectory} from '@/runtime/storagePaths';
import {formatStakedCsv} from '@/survey/stakeout/formatStakedCsv';
import type {StakedResult} from '@/survey/stakeout/stakedResult';

export function useShareStakedCsv(
  projectId: string,
): UseMutationResult<boolean, Error, StakedResult[]> {
  const {t} = useTranslation('stakeout');
  const {database, services} = useRuntime();
  const {files, documents} = services;
  return useMutation({
    async mutationFn(results) {
      const project = await projectTable.get(database, projectId);
      const units = await readSetting(database, UNITS_SETTING);
      const text = await formatStakedCsv(
        results,
        project.crsDisplay,
        units.length,
      );
      const name = sanitizeFileName(`${project.name} - ${t('stakedPoints')}`);
      const path = `${await createShareDirectory(files)}/${name}.csv`;
      await files.writeFile(path, new TextEncoder().encode(text));
      return documents.share(path, 'text/csv');
    },
  });
}
