import {schemaTable} from '@/database/schemas';
import {layerTable} from '@/database/layers';
import {projectTable} from '@/database/projects';
import {useStoredQuery} from '@/hooks/useStoredQuery';
import type {AttributeField} from '@/models/attributeSchema';
import type {Layer} from '@/models/layer';
import type {SqlExecutor} from '@/services/SqliteService';

interface ReusableForm {
  layer: Layer;
  projectName: string;
  fields: AttributeField[];
}

async function listReusableForms(
  sql: SqlExecutor,
  target: Layer,
): Promise<ReusableForm[]> {
  const projects = await projectTable.select(sql);
  const schemas = await schemaTable.rows.select(sql);
  const layers = await layerTable.rows.select(sql);
  const isOwnProject = (layer: Layer) =>
    Number(layer.projectId === target.projectId);
  return layers
    .filter(
      ({id, deletedAt, isStaged}) =>
        id !== target.id && !deletedAt && !isStaged,
    )
    .sort((first, second) => isOwnProject(second) - isOwnProject(first))
    .map(layer => ({
      layer,
      projectName: projects.find(({id}) => id === layer.projectId)?.name ?? '',
      fields: schemas.find(({id}) => id === layer.schemaId)?.fields ?? [],
    }))
    .filter(form => form.fields.length > 0);
}

/** The forms of the other layers in every project, this project's first. */
export function useReusableForms(target: Layer): ReusableForm[] {
  const {data = []} = useStoredQuery({
    queryKey: ['reusableForms', target.id],
    tables: ['layers'],
    read: sql => listReusableForms(sql, target),
  });
  return data;
}
