import type {FieldCodec, FieldValues} from '@/database/fieldCodecs';
import {areValuesEqual} from '@/database/fieldCodecs';
import type {MergeCandidate} from '@/database/replication/mergeCandidates';
import type {Replica} from '@/database/replication/replicas';
import {getDeletedAt, isKnown} from '@/database/replication/replicas';
import type {SharedEntity} from '@/models/sharedEntity';
import {includesVersion, joinVersions} from '@/models/versionVector';

export type MergeSide = 'local' | 'incoming';

export const DELETION_FIELD = 'deletedAt';

export interface FieldConflict {
  field: string;
  localValue: unknown;
  incomingValue: unknown;
}

export interface ReplicaPair extends Pick<
  MergeCandidate,
  'hasLocalWork' | 'hasIncomingWork'
> {
  local: Replica;
  incoming: Replica;
  /** The same for all pairs of a merge, so that "Recently deleted" lists its deletions together. */
  mergedAt: number;
}

export interface MergedReplica {
  replica: Replica;
  /** Each was settled by `chooseSide`. The caller records it as a new edit, which then dominates both sides. */
  conflicts: FieldConflict[];
}

type FieldOutcome = {value: unknown} | {conflict: FieldConflict};

function joinAllVersions({local, incoming}: ReplicaPair): Replica['versions'] {
  const fields = Object.keys({...local.versions, ...incoming.versions});
  return Object.fromEntries(
    fields.map(field => [
      field,
      joinVersions(local.versions[field], incoming.versions[field]),
    ]),
  );
}

function mergeField(
  codec: FieldCodec<SharedEntity>,
  {local, incoming}: ReplicaPair,
  conflict: FieldConflict,
): FieldOutcome {
  const {field, localValue, incomingValue} = conflict;
  if (includesVersion(local.versions[field], incoming.versions[field])) {
    return {value: localValue};
  }
  if (
    includesVersion(incoming.versions[field], local.versions[field]) ||
    areValuesEqual(localValue, incomingValue)
  ) {
    return {value: incomingValue};
  }
  const value = codec.combineValues?.(field, localValue, incomingValue);
  return value === undefined ? {conflict} : {value};
}

/** A deletion stands only if the side that deleted had seen all of the other side's work on the entity. */
function mergeDeletion({
  local,
  incoming,
  hasLocalWork,
  hasIncomingWork,
  mergedAt,
}: ReplicaPair): FieldOutcome {
  const localValue = getDeletedAt(local);
  // The 30 days in "Recently deleted" start now, whatever the other phone's clock said.
  const incomingValue = getDeletedAt(incoming) === null ? null : mergedAt;
  if ((localValue === null) === (incomingValue === null)) {
    return {value: localValue};
  }
  const [deleter, keeper] =
    localValue === null ? [incoming, local] : [local, incoming];
  if (
    includesVersion(
      keeper.versions[DELETION_FIELD],
      deleter.versions[DELETION_FIELD],
    )
  ) {
    return {value: null};
  }
  const hasKeeperWork = keeper === local ? hasLocalWork : hasIncomingWork;
  return hasKeeperWork
    ? {conflict: {field: DELETION_FIELD, localValue, incomingValue}}
    : {value: localValue ?? incomingValue};
}

function mergeValues(
  codec: FieldCodec<SharedEntity>,
  pair: ReplicaPair,
  localValues: FieldValues,
): Record<string, FieldOutcome> {
  const outcomes: Record<string, FieldOutcome> = {};
  if (pair.local.entity && pair.incoming.entity) {
    const incomingValues = codec.splitFields(pair.incoming.entity);
    for (const field of Object.keys(pair.incoming.versions)) {
      outcomes[field] = mergeField(codec, pair, {
        field,
        localValue: localValues[field],
        incomingValue: incomingValues[field],
      });
    }
  }
  outcomes[DELETION_FIELD] = mergeDeletion(pair);
  return outcomes;
}

/** Merges what two databases know about one entity. Only version vectors decide, never times. */
export function mergeReplicas(
  codec: FieldCodec<SharedEntity>,
  pair: ReplicaPair,
  chooseSide: (conflict: FieldConflict) => MergeSide,
): MergedReplica {
  const {local, incoming} = pair;
  const baseReplica = local.entity ? local : incoming;
  const baseEntity = baseReplica.entity;
  if (!isKnown(local) || !baseEntity) {
    return {replica: incoming, conflicts: []};
  }

  const baseValues = codec.splitFields(baseEntity);
  const values: FieldValues = {...baseValues};
  const conflicts: FieldConflict[] = [];
  const outcomes = mergeValues(codec, pair, baseValues);
  const mergedFields = Object.keys(outcomes);
  for (const field of mergedFields) {
    const outcome = outcomes[field];
    if ('conflict' in outcome) {
      conflicts.push(outcome.conflict);
      const {localValue, incomingValue} = outcome.conflict;
      values[field] =
        chooseSide(outcome.conflict) === 'local' ? localValue : incomingValue;
    } else {
      values[field] = outcome.value;
    }
  }

  const joinedVersions = joinAllVersions(pair);
  if (
    !local.entity &&
    values[DELETION_FIELD] !== null &&
    conflicts.length === 0
  ) {
    const tombstone = {deletedAt: values[DELETION_FIELD] as number};
    return {
      replica: {entity: null, tombstone, versions: joinedVersions},
      conflicts,
    };
  }
  // A tombstone has no values, so only its deletion is merged.
  const versions =
    local.entity && incoming.entity
      ? joinedVersions
      : {
          ...baseReplica.versions,
          [DELETION_FIELD]: joinedVersions[DELETION_FIELD] ?? {},
        };
  const entity = mergedFields.every(field =>
    areValuesEqual(values[field], baseValues[field]),
  )
    ? baseEntity
    : {...codec.joinFields(baseEntity, values), updatedAt: pair.mergedAt};
  return {replica: {entity, tombstone: null, versions}, conflicts};
}
