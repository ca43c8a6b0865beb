import {listLayerFeatures} from '@/database/features/readFeatures';
import {listLayers} from '@/database/layers';
import {listProjectRegions} from '@/database/offlineRegions';
import {getProjectBounds} from '@/database/spatialIndex/queryFeatures';
import type {Bounds, Geometry} from '@/models/geometry';
import {computeBounds, listGeometryParts} from '@/models/geometry';
import type {OfflineRegion} from '@/models/offlineRegion';
import {createTimeSlicer} from '@/models/task';
import type {SqlExecutor} from '@/services/SqliteService';

import {getTileAt} from '../tileGrid';
import type {TileSpan} from './tileCoverage';
import {listTileSpans, projectArea} from './tileCoverage';

const PAGE_SIZE = 200;

/** Returns true when one region has every tile of `bounds` at its detail level. */
type CoverageTest = (bounds: Bounds) => boolean;

function createRegionTest({geometry, maxZoom}: OfflineRegion): CoverageTest {
  const spansByRow = new Map<number, TileSpan[]>();
  for (const span of listTileSpans(projectArea(geometry), maxZoom)) {
    spansByRow.set(span.y, [...(spansByRow.get(span.y) ?? []), span]);
  }
  return ([west, south, east, north]) => {
    const first = getTileAt([west, north], maxZoom);
    const last = getTileAt([east, south], maxZoom);
    const containsRow = ({minX, maxX}: TileSpan) =>
      minX <= first.x && last.x <= maxX;
    for (let y = first.y; y <= last.y; y++) {
      if (!spansByRow.get(y)?.some(containsRow)) {
        return false;
      }
    }
    return true;
  };
}

/** A corridor does not cover the bounds of its line, so vertices and the midpoints between them are tested. */
function coversGeometry(covers: CoverageTest, geometry: Geometry): boolean {
  const bounds = computeBounds(geometry);
  if (!bounds || covers(bounds)) {
    return true;
  }
  const coversPoint = (x: number, y: number) => covers([x, y, x, y]);
  const {points, lines, polygons} = listGeometryParts(geometry);
  return (
    points.every(([x, y]) => coversPoint(x, y)) &&
    [...lines, ...polygons.flat()].every(line =>
      line.every(([x, y], index) => {
        const [nextX, nextY] = line[index + 1] ?? line[index];
        return (
          coversPoint(x, y) && coversPoint((x + nextX) / 2, (y + nextY) / 2)
        );
      }),
    )
  );
}

/** True when the project has features, and complete regions cover all of them. */
export async function isProjectDownloaded(
  sql: SqlExecutor,
  projectId: string,
): Promise<boolean> {
  const regions = (await listProjectRegions(sql, projectId)).filter(
    region => region.state === 'done',
  );
  const projectBounds =
    regions.length > 0 ? await getProjectBounds(sql, projectId) : null;
  if (!projectBounds) {
    return false;
  }
  const regionTests = regions.map(createRegionTest);
  const covers: CoverageTest = bounds => regionTests.some(test => test(bounds));
  if (covers(projectBounds)) {
    return true;
  }
  const slicer = createTimeSlicer();
  for (const layer of await listLayers(sql, projectId)) {
    const readPage = (afterRowId: number) =>
      listLayerFeatures(sql, layer.id, {afterRowId, limit: PAGE_SIZE});
    let features = await readPage(0);
    while (features.length > 0) {
      if (
        features.some(
          ({geometry}) => geometry && !coversGeometry(covers, geometry),
        )
      ) {
        return false;
      }
      if (slicer.isSliceOver()) {
        await slicer.yieldToEventLoop();
      }
      features = await readPage(features[features.length - 1].rowId);
    }
  }
  return true;
}
