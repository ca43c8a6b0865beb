import {
  listFeaturesById,
  listLayerFeatures,
} from '@/database/features/readFeatures';
import {countFeaturesByLayer, layerTable} from '@/database/layers';
import {computeDistanceM} from '@/geodesy/measurement';
import type {HeightReference} from '@/models/coordinateSystem';
import type {Feature} from '@/models/feature';
import type {Position} from '@/models/geometry';
import {
  isSameLocation,
  listGeometryParts,
  listPositionArrays,
} from '@/models/geometry';
import {createTimeSlicer} from '@/models/task';
import {UserError} from '@/models/UserError';
import type {SqlExecutor} from '@/services/SqliteService';

import type {TargetSource} from './session';
import {MAX_TARGET_COUNT} from './session';
import type {LineTarget, PointTarget, Target} from './target';
import {createCoordinatesTarget, getVertexKey} from './target';

const PAGE_SIZE = 500;

function checkTargetCount(targetCount: number): void {
  if (targetCount > MAX_TARGET_COUNT) {
    throw new UserError('stakeout:errors.tooManyTargets', {
      limit: MAX_TARGET_COUNT,
    });
  }
}

/** The vertex that closes a ring repeats the first, and is left out. */
export function listVertexTargets(
  {id, name, layerId, geometry}: Feature,
  heightReference: HeightReference,
): PointTarget[] {
  const vertices: {position: Position; vertexIndex: number}[] = [];
  let vertexIndex = 0;
  for (const positions of geometry ? listPositionArrays(geometry) : []) {
    positions.forEach((position, index) => {
      const isClosingVertex =
        index > 0 && isSameLocation(position, positions[0]);
      if (!isClosingVertex) {
        vertices.push({position, vertexIndex});
      }
      vertexIndex++;
    });
  }
  return vertices.map((vertex, index) => ({
    ...vertex,
    kind: 'point',
    key: getVertexKey(id, vertex.vertexIndex),
    name,
    ordinal: vertices.length > 1 ? index + 1 : null,
    featureId: id,
    layerId,
    heightReference,
  }));
}

async function measurePath(
  path: Position[],
): Promise<Pick<LineTarget, 'positions' | 'chainagesM'>> {
  const slicer = createTimeSlicer();
  const positions = path.slice(0, 1);
  const chainagesM = [0];
  for (const position of path) {
    const lastIndex = positions.length - 1;
    const lengthM = computeDistanceM(positions[lastIndex], position);
    if (lengthM > 0) {
      positions.push(position);
      chainagesM.push(chainagesM[lastIndex] + lengthM);
    }
    if (slicer.isSliceOver()) {
      await slicer.yieldToEventLoop();
    }
  }
  return {positions, chainagesM};
}

/** Each line and each ring of the feature is a target. */
async function listLineTargets(
  {id, name, layerId, geometry}: Feature,
  heightReference: HeightReference,
): Promise<LineTarget[]> {
  const parts = geometry && listGeometryParts(geometry);
  const paths = parts ? [...parts.lines, ...parts.polygons.flat()] : [];
  const targets: LineTarget[] = [];
  for (const [index, path] of paths.entries()) {
    targets.push({
      ...(await measurePath(path)),
      kind: 'line',
      key: `${id}/line/${index}`,
      name,
      ordinal: paths.length > 1 ? index + 1 : null,
      featureId: id,
      layerId,
      heightReference,
    });
  }
  return targets.filter(target => target.positions.length > 1);
}

async function loadLayerTargets(
  sql: SqlExecutor,
  layerId: string,
): Promise<Target[]> {
  const layer = await layerTable.rows.find(sql, layerId);
  if (!layer || layer.deletedAt !== null) {
    return [];
  }
  checkTargetCount((await countFeaturesByLayer(sql, layer.projectId))[layerId]);
  const targets: Target[] = [];
  let afterRowId: number | undefined = 0;
  while (afterRowId !== undefined) {
    const features = await listLayerFeatures(sql, layerId, {
      afterRowId,
      limit: PAGE_SIZE,
    });
    const points = features.filter(
      ({geometry}) =>
        geometry?.type === 'Point' || geometry?.type === 'MultiPoint',
    );
    targets.push(
      ...points.flatMap(point =>
        listVertexTargets(point, layer.heightReference),
      ),
    );
    afterRowId = features.at(PAGE_SIZE - 1)?.rowId;
  }
  return targets;
}

/** Returns the targets in their listed order, and none when their feature or layer is deleted. */
export async function loadTargets(
  sql: SqlExecutor,
  source: TargetSource,
): Promise<Target[]> {
  if (source.kind === 'layer') {
    return loadLayerTargets(sql, source.layerId);
  }
  if (source.kind === 'coordinates') {
    return [createCoordinatesTarget(source.position)];
  }
  const [feature] = await listFeaturesById(sql, [source.featureId]);
  const layer = feature && (await layerTable.rows.get(sql, feature.layerId));
  if (!feature || feature.deletedAt !== null || layer.deletedAt !== null) {
    return [];
  }
  const targets =
    source.kind === 'line'
      ? await listLineTargets(feature, layer.heightReference)
      : listVertexTargets(feature, layer.heightReference);
  checkTargetCount(targets.length);
  return targets;
}
