import {createId} from '@/models/id';
import type {Project} from '@/models/project';
import {projectSchema} from '@/models/project';
import type {SqlExecutor} from '@/services/SqliteService';

import type {Transaction} from './AppDatabase';
import {EntityTable} from './EntityTable';
import {createPlainFieldCodec, listEditedFields} from './fieldCodecs';
import {recordFieldEdits} from './fieldVersions';

export const projectTable = new EntityTable<Project>({
  name: 'projects',
  schema: projectSchema,
  jsonFields: ['crsDisplay'],
});

export type ProjectChanges = Partial<
  Omit<Project, 'id' | 'createdAt' | 'updatedAt'>
>;

export interface ProjectSummary extends Project {
  featureCount: number;
}

export async function createProject(
  transaction: Transaction,
  name: string,
): Promise<Project> {
  const now = Date.now();
  const project: Project = {
    id: createId(),
    name,
    createdAt: now,
    updatedAt: now,
    crsDisplay: {format: 'utm'},
    minimumQuality: null,
    requiredAccuracyM: null,
  };
  await projectTable.insert(transaction, project);
  return project;
}

export async function updateProject(
  transaction: Transaction,
  projectId: string,
  changes: ProjectChanges,
): Promise<void> {
  const current = await projectTable.get(transaction, projectId);
  const updated = {...current, ...changes, updatedAt: Date.now()};
  const editedFields = listEditedFields(
    createPlainFieldCodec(),
    current,
    updated,
  );
  await recordFieldEdits(transaction, projectId, [projectId], editedFields);
  await projectTable.update(transaction, updated);
}

/** Returns every project, most recently edited first. */
export async function listProjectSummaries(
  sql: SqlExecutor,
): Promise<ProjectSummary[]> {
  const projects = await projectTable.select(sql, 'ORDER BY updatedAt DESC');
  const rows = await sql.execute<{projectId: string; featureCount: number}>(
    `SELECT projectId, sum((
       SELECT count(*) FROM features WHERE layerId = layers.id AND features.deletedAt IS NULL
     )) AS featureCount
     FROM layers WHERE deletedAt IS NULL AND NOT isStaged GROUP BY projectId`,
  );
  const featureCounts = new Map(
    rows.map(row => [row.projectId, row.featureCount]),
  );
  return projects.map(project => ({
    ...project,
    featureCount: featureCounts.get(project.id) ?? 0,
  }));
}
