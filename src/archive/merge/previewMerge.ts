import {ATTRIBUTE_FIELD_PREFIX} from '@/database/fieldCodecs';
import type {Replica} from '@/database/replication/replicas';
import {getDeletedAt, isKnown} from '@/database/replication/replicas';
import type {AttributeField} from '@/models/attributeSchema';
import type {SharedEntity} from '@/models/sharedEntity';
import type {TaskOptions} from '@/models/task';
import {createTimeSlicer} from '@/models/task';

import type {FieldConflict} from './mergeReplicas';
import {mergeReplicas} from './mergeReplicas';
import type {ProjectNames} from './readProjectNames';
import {readProjectNames} from './readProjectNames';
import type {MergeSources} from './visitMergePages';
import {visitMergePages} from './visitMergePages';

type ChangeType = 'added' | 'changed' | 'deleted';

export interface MergeItem {
  tableName: string;
  entity: SharedEntity;
}

export interface MergeConflict extends MergeItem, FieldConflict {
  /** Identifies the conflict in `MergeChoices`. */
  key: string;
  /** Set when the field is an attribute. */
  attributeField: AttributeField | undefined;
  names: ProjectNames['names'];
}

export interface MergePreview {
  counts: Record<ChangeType, number>;
  /** The first `MAX_LISTED_ITEM_COUNT` of each type. */
  items: Record<ChangeType, MergeItem[]>;
  conflicts: MergeConflict[];
}

const MAX_LISTED_ITEM_COUNT = 500;

export function getConflictKey(entityId: string, field: string): string {
  return `${entityId}/${field}`;
}

function classifyChange(local: Replica, merged: Replica): ChangeType | null {
  const wasPresent = isKnown(local) && getDeletedAt(local) === null;
  const isPresent = getDeletedAt(merged) === null;
  if (wasPresent && isPresent) {
    return local.entity && local.entity !== merged.entity ? 'changed' : null;
  }
  if (isPresent) {
    return 'added';
  }
  return wasPresent ? 'deleted' : null;
}

/** Lists what a merge would do. It writes nothing to the phone's database. */
export async function previewMerge(
  sources: MergeSources,
  options: TaskOptions = {},
): Promise<MergePreview> {
  const preview: MergePreview = {
    counts: {added: 0, changed: 0, deleted: 0},
    items: {added: [], changed: [], deleted: []},
    conflicts: [],
  };
  const {names, fieldsByKey} = await readProjectNames(sources);
  const slicer = createTimeSlicer();
  await visitMergePages(sources, options, async (table, pairs) => {
    for (const pair of pairs) {
      if (slicer.isSliceOver()) {
        await slicer.yieldToEventLoop();
      }
      const {replica, conflicts} = mergeReplicas(
        table.codec,
        pair,
        () => 'local',
      );
      if (!replica.entity) {
        continue;
      }
      const item = {tableName: table.name, entity: replica.entity};
      preview.conflicts.push(
        ...conflicts.map(conflict => ({
          ...item,
          ...conflict,
          key: getConflictKey(pair.id, conflict.field),
          attributeField: fieldsByKey.get(
            conflict.field.replace(ATTRIBUTE_FIELD_PREFIX, ''),
          ),
          names,
        })),
      );
      const changeType =
        conflicts.length === 0 ? classifyChange(pair.local, replica) : null;
      if (changeType && preview.counts[changeType]++ < MAX_LISTED_ITEM_COUNT) {
        preview.items[changeType].push(item);
      }
    }
  });
  return preview;
}
