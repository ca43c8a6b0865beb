import type {
  MergeConflict,
  MergeItem,
  MergePreview,
} from '@/archive/merge/previewMerge';
import {colors} from '@/constants/theme';

export const MERGE_GROUPS = [
  'conflicts',
  'added',
  'changed',
  'deleted',
] as const;

export type MergeGroup = (typeof MERGE_GROUPS)[number];

export const GROUP_COLORS: Record<MergeGroup, string> = {
  conflicts: colors.warning,
  added: colors.success,
  changed: colors.fixDgps,
  deleted: colors.danger,
};

export function listGroupItems(
  preview: MergePreview,
  group: MergeGroup,
): (MergeItem | MergeConflict)[] {
  return group === 'conflicts' ? preview.conflicts : preview.items[group];
}

export function countGroupItems(
  preview: MergePreview,
  group: MergeGroup,
): number {
  return group === 'conflicts'
    ? preview.conflicts.length
    : preview.counts[group];
}
