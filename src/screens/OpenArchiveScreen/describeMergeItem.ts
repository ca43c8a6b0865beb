import i18next from 'i18next';

import type {MergeItem} from '@/archive/merge/previewMerge';

const TYPE_KEYS = {
  projects: 'project',
  schemas: 'form',
  layers: 'layer',
  rasterSources: 'layer',
  folders: 'folder',
  features: 'feature',
  photos: 'photo',
  alerts: 'alert',
  stakedPoints: 'stakedPoint',
} as const;

export function describeMergeItem({tableName, entity}: MergeItem): {
  label: string;
  description?: string;
} {
  const typeKey =
    tableName in TYPE_KEYS
      ? TYPE_KEYS[tableName as keyof typeof TYPE_KEYS]
      : 'grid';
  const typeName = i18next.t(`archive:merge.types.${typeKey}`);
  return 'name' in entity
    ? {
        label: String(entity.name) || i18next.t('unnamedFeature'),
        description: typeName,
      }
    : {label: typeName};
}
