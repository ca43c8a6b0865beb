import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {join} from 'node:path';

import type {MultiPolygon, Polygon} from 'geojson';

import {findSystemByCode} from '@/geodesy/catalogue';
import {createTransformer} from '@/geodesy/createTransformer';
import {createCustomSystem} from '@/geodesy/customSystem';
import {
  computeDistanceM,
  measureGeometry,
  solveDirect,
  solveInverse,
} from '@/geodesy/measurement';
import {formatMgrs, parseMgrs} from '@/geodesy/mgrs';
import {convertFromUtm, convertToUtm, getUtmSystem} from '@/geodesy/utm';

import type {CorpusCheck} from '../checkCorpus';

interface GeodesicVector {
  lat1: number;
  lon1: number;
  lat2: number;
  lon2: number;
  distance_m: number;
  azimuth1: number;
}

interface Vectors {
  national_grids: {
    epsg: number;
    proj4: string;
    tolerance_m: number;
    operation_accuracy_m: number;
    points: {lon: number; lat: number; easting: number; northing: number}[];
  }[];
  utm_mgrs: {
    note: string;
    lon: number;
    lat: number;
    epsg: number;
    easting: number;
    northing: number;
    mgrs_1m: string;
    mgrs_100m: string;
    mgrs_1m_center: {lon: number; lat: number};
  }[];
  geodesic_inverse: GeodesicVector[];
  geodesic_direct: GeodesicVector[];
  polygon_areas: {
    note: string;
    geometry: Polygon | MultiPolygon;
    area_m2: number;
    total_perimeter_m: number;
  }[];
}

const MILLIMETRE = 0.001;

function assertClose(
  actual: number,
  expected: number,
  tolerance: number,
): void {
  assert.ok(
    Math.abs(actual - expected) <= tolerance,
    `expected ${expected} ± ${tolerance}, received ${actual}`,
  );
}

function checkGrid(grid: Vectors['national_grids'][number]): void {
  const catalogueSystem = findSystemByCode(`EPSG:${grid.epsg}`, [
    grid.points[0].lon,
    grid.points[0].lat,
  ]);
  assert.ok(catalogueSystem);
  assert.equal(
    catalogueSystem.datumShift?.accuracyM,
    grid.operation_accuracy_m,
  );
  for (const system of [
    catalogueSystem,
    createCustomSystem('Custom', grid.proj4),
  ]) {
    const {fromWgs84, toWgs84} = createTransformer(system);
    for (const {lon, lat, easting, northing} of grid.points) {
      const [x, y] = fromWgs84([lon, lat]);
      assertClose(Math.hypot(x - easting, y - northing), 0, grid.tolerance_m);
      assertClose(
        computeDistanceM(toWgs84([easting, northing]), [lon, lat]),
        0,
        grid.tolerance_m,
      );
    }
  }
}

function checkUtm(vector: Vectors['utm_mgrs'][number]): void {
  const position = [vector.lon, vector.lat];
  const utm = convertToUtm(position);
  assert.equal(getUtmSystem(utm).code, `EPSG:${vector.epsg}`);
  assertClose(utm.eastingM, vector.easting, MILLIMETRE);
  assertClose(utm.northingM, vector.northing, MILLIMETRE);
  assertClose(computeDistanceM(convertFromUtm(utm), position), 0, MILLIMETRE);
  assert.equal(formatMgrs(position).replaceAll(' ', ''), vector.mgrs_1m);
  assert.equal(formatMgrs(position, 3).replaceAll(' ', ''), vector.mgrs_100m);
  const center = parseMgrs(vector.mgrs_1m);
  assert.ok(center);
  assertClose(
    computeDistanceM(center, [
      vector.mgrs_1m_center.lon,
      vector.mgrs_1m_center.lat,
    ]),
    0,
    MILLIMETRE,
  );
}

function checkInverse({
  lon1,
  lat1,
  lon2,
  lat2,
  distance_m,
  azimuth1,
}: GeodesicVector): void {
  const {distanceM, bearingDeg} = solveInverse([lon1, lat1], [lon2, lat2]);
  assertClose(distanceM, distance_m, 1e-5);
  if (distance_m > 0) {
    assertClose(bearingDeg, azimuth1, 1e-5);
  }
}

function checkDirect({
  lon1,
  lat1,
  lon2,
  lat2,
  distance_m,
  azimuth1,
}: GeodesicVector): void {
  assertClose(
    computeDistanceM(solveDirect([lon1, lat1], azimuth1, distance_m), [
      lon2,
      lat2,
    ]),
    0,
    1e-5,
  );
}

function checkArea({
  geometry,
  area_m2,
  total_perimeter_m,
}: Vectors['polygon_areas'][number]): void {
  const {areaM2, perimeterM} = measureGeometry(geometry);
  assertClose(areaM2, area_m2, 0.001 + area_m2 * 1e-10);
  assertClose(perimeterM, total_perimeter_m, MILLIMETRE);
}

export default function listChecks(corpusDirectory: string): CorpusCheck[] {
  const vectors: Vectors = JSON.parse(
    readFileSync(join(corpusDirectory, 'geodesy/expected.json'), 'utf8'),
  );
  const createChecks = <Vector>(
    topic: string,
    topicVectors: Vector[],
    check: (vector: Vector) => void,
  ) =>
    topicVectors.map((vector, index) => ({
      name: `${topic} ${index}`,
      run: async () => check(vector),
    }));
  return [
    ...createChecks('national_grids', vectors.national_grids, checkGrid),
    ...createChecks('utm_mgrs', vectors.utm_mgrs, checkUtm),
    ...createChecks('geodesic_inverse', vectors.geodesic_inverse, checkInverse),
    ...createChecks('geodesic_direct', vectors.geodesic_direct, checkDirect),
    ...createChecks('polygon_areas', vectors.polygon_areas, checkArea),
  ];
}
