import type {UseMutationResult} from '@tanstack/react-query';
import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {projectTable} from '@/database/projects';
import {readSetting} from '@/database/settings';
import {sanitizeFileName} from '@/formats/sanitizeFileName';
import {UNITS_SETTING} from '@/geodesy/units';
import {useRuntime} from '@/hooks/useRuntime';
import {shareTextFile} from '@/runtime/shareTextFile';
import {formatStakedCsv} from '@/survey/stakeout/formatStakedCsv';
import type {StakedResult} from '@/survey/stakeout/stakedResult';

export function useShareStakedCsv(
  projectId: string,
): UseMutationResult<void, Error, StakedResult[]> {
  const {t} = useTranslation('stakeout');
  const {database, services} = useRuntime();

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
      await shareTextFile(services, {
        name: `${name}.csv`,
        mimeType: 'text/csv',
        text,
      });
    },
  });
}
