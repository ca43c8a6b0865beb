// Writes src/assets/epsg/catalogue.json from the output of read_proj_database.py on standard input.
// A system is left out unless the app computes the same positions as PROJ.
import {readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';

import type {CatalogueData, Datum, SystemRecord} from '@/geodesy/catalogueData';
import {createTransformer} from '@/geodesy/createTransformer';
import {computeDistanceM} from '@/geodesy/measurement';
import {applyDatumShift} from '@/geodesy/selectDatumShift';
import type {Bounds, Position} from '@/models/geometry';
import {UserError} from '@/models/UserError';

const TOLERANCE_M = 0.02;
const MAX_AREA_NAME_LENGTH = 70;
const OUTPUT_PATH = join(__dirname, '../../../src/assets/epsg/catalogue.json');

interface ProjSystem {
  code: number;
  name: string;
  definition: string;
  datumCode: number;
  areaName: string;
  bounds: Bounds;
  isDeprecated: boolean;
  /** Null where ESRI has no equivalent method. */
  wkt: string | null;
  samples: {coordinates: Position; position: Position}[];
}

interface ProjDatabase {
  version: string;
  datums: Datum[];
  systems: ProjSystem[];
}

function measureErrorM(
  {name, definition, samples}: ProjSystem,
  datum: Datum,
): number {
  try {
    const {toWgs84, fromWgs84} = createTransformer(
      applyDatumShift({code: null, name, definition}, datum.shifts[0] ?? null),
    );
    return Math.max(
      ...samples.flatMap(({coordinates, position}) => [
        computeDistanceM(toWgs84(coordinates), position),
        computeDistanceM(toWgs84(fromWgs84(position)), position),
      ]),
    );
  } catch (error) {
    // proj4 throws a string for a projection that it lacks.
    if (error instanceof UserError || typeof error === 'string') {
      return Infinity;
    }
    throw error;
  }
}

function createInterner<Value>(values: Value[]): (value: Value) => number {
  const indexes = new Map<string, number>();
  return value => {
    const key = JSON.stringify(value);
    const index = indexes.get(key) ?? values.push(value) - 1;
    indexes.set(key, index);
    return index;
  };
}

function shortenAreaName(fullName: string): string {
  const name = fullName.replace(
    /( -)? (onshore and offshore|offshore and onshore)|\.$/g,
    '',
  );
  return name.length > MAX_AREA_NAME_LENGTH
    ? `${name.slice(0, name.lastIndexOf(' ', MAX_AREA_NAME_LENGTH))}…`
    : name;
}

function buildCatalogue({version, datums, systems}: ProjDatabase): void {
  const catalogue: CatalogueData = {
    version,
    datums: [],
    areas: [],
    definitions: [],
    projections: [],
    systems: [],
  };
  const internDatum = createInterner(catalogue.datums);
  const internArea = createInterner(catalogue.areas);
  const internDefinition = createInterner(catalogue.definitions);
  const internProjection = createInterner(catalogue.projections);
  for (const system of systems) {
    const datum = datums.find(({code}) => code === system.datumCode) as Datum;
    const errorM = measureErrorM(system, datum);
    if (!(errorM <= TOLERANCE_M) || !system.wkt) {
      console.log(
        `Left out EPSG:${system.code} ${system.name}: ${errorM.toFixed(3)} m, ${system.definition}`,
      );
      continue;
    }
    const record: SystemRecord = [
      system.code,
      system.name,
      system.wkt.split('"')[1],
      internDatum(datum),
      internArea([shortenAreaName(system.areaName), system.bounds]),
      internDefinition(system.definition),
      internProjection(/PROJECTION\[.*(?=\]$)/.exec(system.wkt)?.[0] ?? ''),
      system.isDeprecated ? 1 : 0,
    ];
    catalogue.systems.push(record);
  }
  writeFileSync(OUTPUT_PATH, `${JSON.stringify(catalogue)}\n`);
  console.log(
    `Wrote ${catalogue.systems.length} of ${systems.length} systems from EPSG ${version}`,
  );
}

buildCatalogue(JSON.parse(readFileSync(0, 'utf8')));
