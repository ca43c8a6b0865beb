import type {StoredFeature} from '@/database/features/readFeatures';
import {listLayerFeatures} from '@/database/features/readFeatures';
import {folderTable} from '@/database/folders';
import {listLayers} from '@/database/layers';
import {listLayerFields} from '@/database/schemas';
import type {AttributeField, AttributeValue} from '@/models/attributeSchema';
import type {Folder} from '@/models/folder';
import type {Layer} from '@/models/layer';
import type {SqlExecutor} from '@/services/SqliteService';

export interface ReadFeature extends StoredFeature {
  /** By field name; null where unanswered. */
  values: Record<string, AttributeValue | null>;
  folderPath: string[];
}

export interface ReadLayer extends Layer {
  fields: AttributeField[];
  features: ReadFeature[];
}

function listFolderNames(folders: Folder[], id: string | null): string[] {
  const folder = folders.find(candidate => candidate.id === id);
  return folder
    ? [...listFolderNames(folders, folder.parentId), folder.name]
    : [];
}

/** Reads a whole project into memory, with names in place of keys and IDs, for checks. */
export async function readImportedLayers(
  sql: SqlExecutor,
  projectId: string,
): Promise<ReadLayer[]> {
  const folders = await folderTable.list(sql, projectId);
  const layers: ReadLayer[] = [];
  for (const layer of await listLayers(sql, projectId)) {
    const fields = await listLayerFields(sql, layer);
    const stored = await listLayerFeatures(sql, layer.id, {
      afterRowId: 0,
      limit: -1,
    });
    const features = stored.map(feature => ({
      ...feature,
      values: Object.fromEntries(
        fields.map(({name, key}) => [name, feature.attributes[key] ?? null]),
      ),
      folderPath: listFolderNames(folders, feature.folderId),
    }));
    layers.push({...layer, fields, features});
  }
  return layers;
}
