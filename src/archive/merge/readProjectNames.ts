import {folderTable} from '@/database/folders';
import {layerTable} from '@/database/layers';
import {schemaTable} from '@/database/schemas';
import type {AttributeField} from '@/models/attributeSchema';

import type {MergeSources} from './visitMergePages';

export interface ProjectNames {
  /** Of layers, folders and forms by ID, and of form fields by key. */
  names: Record<string, string>;
  fieldsByKey: Map<string, AttributeField>;
}

/** Reads the names from both sides, with which a conflict can be shown without IDs. */
export async function readProjectNames({
  projectId,
  archive,
  local,
}: MergeSources): Promise<ProjectNames> {
  const names: Record<string, string> = Object.create(null);
  const fieldsByKey = new Map<string, AttributeField>();
  for (const sql of [archive, local]) {
    const schemas = await schemaTable.list(sql, projectId);
    const layers = await layerTable.list(sql, projectId);
    const folders = await folderTable.list(sql, projectId);
    for (const {id, name} of [...schemas, ...layers, ...folders]) {
      names[id] = name;
    }
    for (const field of schemas.flatMap(schema => schema.fields)) {
      names[field.key] = field.name;
      fieldsByKey.set(field.key, field);
    }
  }
  return {names, fieldsByKey};
}
