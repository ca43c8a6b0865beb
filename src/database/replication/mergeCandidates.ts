import type {SqlExecutor} from '@/services/SqliteService';

import {LOCAL_DATABASE, withLocalDatabase} from './attachDatabase';
import {listReferences} from './references';
import {REPLICA_PAGE_SIZE} from './replicas';
import type {ReplicatedTable} from './ReplicatedTable';
import {REPLICATED_TABLES} from './replicatedTables';

/** Of geometries and observations. A page is in memory twice, and one long track has 10 MB. */
const MAX_PAGE_BYTE_COUNT = 1_000_000;

/** An entity that a merge may change. Work is an edit, a creation, or either of them in a child. */
export interface MergeCandidate {
  cursor: number;
  id: string;
  /** The phone has work on it that the archive has not seen. */
  hasLocalWork: boolean;
  /** The archive has work on it that the phone has not seen. */
  hasIncomingWork: boolean;
}

/** Fills the temporary table `workTable` with the entities on which `source` has work that `other` has not seen. */
async function findUnseenWork(
  archive: SqlExecutor,
  projectId: string,
  workTable: string,
  source: string,
  other: string,
): Promise<void> {
  const insertIds = (query: string) =>
    archive.execute(`INSERT OR IGNORE INTO ${workTable} ${query}`, [projectId]);
  await archive.execute(`DROP TABLE IF EXISTS temp.${workTable}`);
  await archive.execute(
    `CREATE TEMP TABLE ${workTable} (id TEXT PRIMARY KEY NOT NULL) WITHOUT ROWID`,
  );
  await insertIds(
    `SELECT own.entityId FROM ${source}.fieldVersions AS own
     LEFT JOIN ${other}.fieldVersions AS known USING (projectId, entityId, field)
     JOIN json_each(own.vector) AS edit
     WHERE own.projectId = ?1
       AND edit.value > coalesce((SELECT value FROM json_each(known.vector) WHERE key = edit.key), 0)`,
  );
  for (const {name, getProjectCondition} of REPLICATED_TABLES) {
    await insertIds(
      `SELECT id FROM ${source}.${name} AS own WHERE ${getProjectCondition(source)}
         AND NOT EXISTS (SELECT 1 FROM ${other}.${name} WHERE id = own.id)
         AND NOT EXISTS (SELECT 1 FROM ${other}.tombstones WHERE projectId = ?1 AND entityId = own.id)`,
    );
  }
  for (const {table, column} of (await listReferences(archive)).reverse()) {
    await insertIds(
      `SELECT DISTINCT ${column} FROM ${source}.${table.name}
       WHERE id IN ${workTable} AND deletedAt IS NULL AND ${table.getProjectCondition(source)}`,
    );
  }
}

/** Compares the archive with the phone's database, and keeps the result in the archive's connection. */
export async function findMergeCandidates(
  archive: SqlExecutor,
  localDatabasePath: string,
  projectId: string,
): Promise<void> {
  await withLocalDatabase(archive, localDatabasePath, async () => {
    await findUnseenWork(
      archive,
      projectId,
      'localWork',
      LOCAL_DATABASE,
      'main',
    );
    await findUnseenWork(
      archive,
      projectId,
      'incomingWork',
      'main',
      LOCAL_DATABASE,
    );
    await archive.execute('DROP TABLE IF EXISTS temp.candidates');
    await archive.execute(
      'CREATE TEMP TABLE candidates (cursor INTEGER PRIMARY KEY, tableName TEXT, id TEXT)',
    );
    for (const {name, getProjectCondition} of REPLICATED_TABLES) {
      // A row that was purged here with its parent returns if the merge brings the parent back.
      await archive.execute(
        `INSERT INTO candidates (tableName, id)
         SELECT ?2, id FROM main.${name} AS incoming WHERE ${getProjectCondition('main')}
           AND (id IN incomingWork OR EXISTS (
             SELECT 1 FROM ${LOCAL_DATABASE}.tombstones
             WHERE projectId = ?1 AND entityId = incoming.id AND deletedAt IS NULL))
         ORDER BY rowid`,
        [projectId, name],
      );
      await archive.execute(
        `INSERT INTO candidates (tableName, id)
         SELECT ?2, id FROM ${LOCAL_DATABASE}.${name}
         WHERE id IN incomingWork AND id IN (SELECT entityId FROM main.tombstones WHERE projectId = ?1)`,
        [projectId, name],
      );
    }
  });
}

export async function countMergeCandidates(
  archive: SqlExecutor,
): Promise<number> {
  const [{candidateCount}] = await archive.execute<{candidateCount: number}>(
    'SELECT count(*) AS candidateCount FROM candidates',
  );
  return candidateCount;
}

type CandidateRow = [
  cursor: number,
  id: string,
  localWorkFlag: number,
  incomingWorkFlag: number,
  byteCount: number,
];

/** Returns the table's next page of candidates. */
export async function listMergeCandidates(
  archive: SqlExecutor,
  table: ReplicatedTable,
  afterCursor: number,
): Promise<MergeCandidate[]> {
  const [{json}] = await archive.execute<{json: string}>(
    `SELECT json_group_array(json_array(cursor, id, id IN localWork, id IN incomingWork, coalesce((
       SELECT length(wkb) + coalesce(octet_length(observations), 0)
       FROM features JOIN featureGeometries USING (rowId) WHERE features.id = page.id), 0))) AS json
     FROM (SELECT * FROM candidates WHERE cursor > ?1 AND cursor <= ?1 + ?2 AND tableName = ?3 ORDER BY cursor) AS page`,
    [afterCursor, REPLICA_PAGE_SIZE, table.name],
  );
  const rows: CandidateRow[] = JSON.parse(json);
  const candidates: MergeCandidate[] = [];
  let byteCount = 0;
  while (candidates.length < rows.length && byteCount < MAX_PAGE_BYTE_COUNT) {
    const row = rows[candidates.length];
    candidates.push({
      cursor: row[0],
      id: row[1],
      hasLocalWork: row[2] === 1,
      hasIncomingWork: row[3] === 1,
    });
    byteCount += row[4];
  }
  return candidates;
}
