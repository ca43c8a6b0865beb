import {hashKey} from '@tanstack/react-query';

import type {ExportSelection} from '@/formats/export/planExport';

/** `featureIds` can hold 100,000 IDs and is constant for one screen, so only its presence counts. */
export function hashSelection({featureIds, ...rest}: ExportSelection): string {
  return hashKey([rest, featureIds !== undefined]);
}
