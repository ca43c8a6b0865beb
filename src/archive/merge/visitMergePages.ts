import {
  countMergeCandidates,
  findMergeCandidates,
  listMergeCandidates,
} from '@/database/replication/mergeCandidates';
import {readReplicas} from '@/database/replication/replicas';
import type {ReplicatedTable} from '@/database/replication/ReplicatedTable';
import {REPLICATED_TABLES} from '@/database/replication/replicatedTables';
import type {TaskOptions} from '@/models/task';
import {throwIfCancelled} from '@/models/task';
import type {SqlExecutor} from '@/services/SqliteService';

import type {ReplicaPair} from './mergeReplicas';

export interface MergeSources {
  projectId: string;
  archive: SqlExecutor;
  local: SqlExecutor;
  localDatabasePath: string;
}

export interface IdentifiedPair extends ReplicaPair {
  id: string;
}

/** Calls `visitPage` with both sides of each entity that a merge may change, parents first. */
export async function visitMergePages(
  {projectId, archive, local, localDatabasePath}: MergeSources,
  {signal, onProgress}: TaskOptions,
  visitPage: (table: ReplicatedTable, pairs: IdentifiedPair[]) => Promise<void>,
): Promise<void> {
  await findMergeCandidates(archive, localDatabasePath, projectId);
  const candidateCount = await countMergeCandidates(archive);
  const mergedAt = Date.now();
  let cursor = 0;
  for (const table of REPLICATED_TABLES) {
    let candidates = await listMergeCandidates(archive, table, cursor);
    while (candidates.length > 0) {
      throwIfCancelled(signal);
      const ids = candidates.map(candidate => candidate.id);
      // The archive comes first, so that it is read while the previous page is still being stored.
      const incomingReplicas = await readReplicas(
        archive,
        projectId,
        table,
        ids,
      );
      const localReplicas = await readReplicas(local, projectId, table, ids);
      await visitPage(
        table,
        candidates.map((candidate, index) => ({
          ...candidate,
          mergedAt,
          local: localReplicas[index],
          incoming: incomingReplicas[index],
        })),
      );
      cursor = candidates[candidates.length - 1].cursor;
      onProgress?.(cursor / candidateCount);
      candidates = await listMergeCandidates(archive, table, cursor);
    }
  }
}
