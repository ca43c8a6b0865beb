import {z} from 'zod';

import type {Transaction} from '@/database/AppDatabase';
import {getFeature} from '@/database/features/readFeatures';
import {countFeaturesByLayer} from '@/database/layers';
import type {Setting} from '@/database/settings';
import {readSetting, writeSetting} from '@/database/settings';
import {heightReferenceSchema} from '@/models/coordinateSystem';
import type {Position} from '@/models/geometry';
import {getGeometryClass} from '@/models/geometry';

import type {TargetHeight} from './target';
import {getCoordinatesKey, getVertexKey} from './target';

/** The most features of a layer, or vertices of a feature, that can be stepped through. */
export const MAX_TARGET_COUNT = 5000;

const targetSourceSchema = z.union([
  z.object({kind: z.literal('layer'), layerId: z.string()}),
  z.object({kind: z.enum(['vertices', 'line']), featureId: z.string()}),
  z.object({kind: z.literal('coordinates'), position: z.array(z.number())}),
]);

export type TargetSource = z.infer<typeof targetSourceSchema>;

const sessionSchema = z.object({
  source: targetSourceSchema.nullable(),
  /** Null means the first, or the nearest, target that is not staked. */
  targetKey: z.string().nullable(),
  /** Typed heights by target key. The design features stay as they are. */
  heights: z.record(
    z.string(),
    z.object({heightM: z.number(), reference: heightReferenceSchema}),
  ),
});

export type StakeoutSession = z.infer<typeof sessionSchema>;

/** What is being staked in the project, so that the work resumes after the screen or the app closes. */
export function getSessionSetting(projectId: string): Setting<StakeoutSession> {
  return {
    name: 'stakeoutSession',
    projectId,
    schema: sessionSchema,
    defaultValue: {source: null, targetKey: null, heights: {}},
  };
}

export async function updateSession(
  transaction: Transaction,
  projectId: string,
  changes: Partial<StakeoutSession>,
): Promise<void> {
  const setting = getSessionSetting(projectId);
  const session = await readSetting(transaction, setting);
  await writeSetting(transaction, setting, {...session, ...changes});
}

/** A point is staked among its layer's points, a line along its length, and an area by its corners. */
export async function selectFeatureTarget(
  transaction: Transaction,
  projectId: string,
  featureId: string,
): Promise<void> {
  const {geometry, layerId} = await getFeature(transaction, featureId);
  const featureCounts = await countFeaturesByLayer(transaction, projectId);
  const isLine = geometry !== null && getGeometryClass(geometry) === 'line';
  await updateSession(
    transaction,
    projectId,
    geometry?.type === 'Point' && featureCounts[layerId] <= MAX_TARGET_COUNT
      ? {
          source: {kind: 'layer', layerId},
          targetKey: getVertexKey(featureId, 0),
        }
      : {
          source: {kind: isLine ? 'line' : 'vertices', featureId},
          targetKey: null,
        },
  );
}

/** Pass null to return to the design height. */
export async function setTargetHeight(
  transaction: Transaction,
  projectId: string,
  targetKey: string,
  height: TargetHeight | null,
): Promise<void> {
  const {heights} = await readSetting(
    transaction,
    getSessionSetting(projectId),
  );
  const updatedHeights = {...heights};
  if (height) {
    updatedHeights[targetKey] = height;
  } else {
    delete updatedHeights[targetKey];
  }
  await updateSession(transaction, projectId, {heights: updatedHeights});
}

/** The height typed with the coordinates replaces any that was typed for the same spot before. */
export async function selectCoordinatesTarget(
  transaction: Transaction,
  projectId: string,
  position: Position,
): Promise<void> {
  await setTargetHeight(
    transaction,
    projectId,
    getCoordinatesKey(position),
    null,
  );
  await updateSession(transaction, projectId, {
    source: {kind: 'coordinates', position},
    targetKey: null,
  });
}
