import type {UseQueryResult} from '@tanstack/react-query';
import {keepPreviousData} from '@tanstack/react-query';

import type {
  ExportContents,
  ExportSelection,
} from '@/formats/export/planExport';
import {readExportContents} from '@/formats/export/planExport';
import {useRuntime} from '@/hooks/useRuntime';
import {useStoredQuery} from '@/hooks/useStoredQuery';

export function useExportContents(
  selection: ExportSelection,
): UseQueryResult<ExportContents> {
  const runtime = useRuntime();
  return useStoredQuery({
    queryKey: ['exportContents', selection],
    tables: ['layers', 'features', 'schemas', 'folders', 'photos'],
    placeholderData: keepPreviousData,
    read: () => readExportContents(runtime, selection),
  });
}
