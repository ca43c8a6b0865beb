import type {CoordinateSystem} from '@/models/coordinateSystem';
import type {Bounds, Position} from '@/models/geometry';
import {createTimeSlicer, mapInSlices} from '@/models/task';

import type {CatalogueData, Datum, SystemRecord} from './catalogueData';
import {NATIONAL_GRID_CODES} from './nationalGrids';
import {applyDatumShift, selectDatumShift} from './selectDatumShift';
import {isInsideArea, measureAreaSize} from './systemProperties';

export interface CatalogueEntry {
  code: number;
  name: string;
  esriName: string;
  datum: Datum;
  areaName: string;
  areaOfUse: Bounds;
  /** Without a datum shift. */
  definition: string;
  projectionWkt: string;
  isDeprecated: boolean;
}

const CODE_PATTERN = /^(?:(?:urn:ogc:def:crs:)?EPSG:(?:[\d.]*:)?\s*)?(\d+)$/i;

let loadedEntries: CatalogueEntry[] | null = null;

function loadCatalogueData(): CatalogueData {
  return require('@/assets/epsg/catalogue.json');
}

function decodeEntry(
  {datums, areas, definitions, projections}: CatalogueData,
  [
    code,
    name,
    esriName,
    datumIndex,
    areaIndex,
    definitionIndex,
    projectionIndex,
    isDeprecated,
  ]: SystemRecord,
): CatalogueEntry {
  return {
    code,
    name,
    esriName,
    datum: datums[datumIndex],
    areaName: areas[areaIndex][0],
    areaOfUse: areas[areaIndex][1],
    definition: definitions[definitionIndex],
    projectionWkt: projections[projectionIndex],
    isDeprecated: isDeprecated === 1,
  };
}

/** Loads the catalogue on first use. */
export function listCatalogueEntries(): CatalogueEntry[] {
  const data = loadCatalogueData();
  loadedEntries ??= data.systems.map(record => decodeEntry(data, record));
  return loadedEntries;
}

/** Loads the catalogue in time slices, so that its first use does not block. */
export async function preloadCatalogue(): Promise<void> {
  if (!loadedEntries) {
    const slicer = createTimeSlicer();
    const data = loadCatalogueData();
    await slicer.yieldToEventLoop();
    loadedEntries = await mapInSlices(data.systems, record =>
      decodeEntry(data, record),
    );
    await slicer.yieldToEventLoop();
  }
}

/** `code` is `EPSG:n`, its URN, or the bare number. */
export function findCatalogueEntry(code: string): CatalogueEntry | null {
  const number = Number(CODE_PATTERN.exec(code.trim())?.[1]);
  return listCatalogueEntries().find(entry => entry.code === number) ?? null;
}

export function findDatum(system: CoordinateSystem): Datum | null {
  return system.datumCode === undefined
    ? null
    : (listCatalogueEntries().find(
        entry => entry.datum.code === system.datumCode,
      )?.datum ?? null);
}

/** Takes the best datum shift at `near`, or else the best for most of the system's area. */
export function createCatalogueSystem(
  entry: CatalogueEntry,
  near?: Position | null,
): CoordinateSystem {
  const {code, name, definition, datum, areaOfUse} = entry;
  return applyDatumShift(
    {code: `EPSG:${code}`, name, definition, datumCode: datum.code, areaOfUse},
    selectDatumShift(datum.shifts, areaOfUse, near),
  );
}

export function findSystemByCode(
  code: string,
  near?: Position | null,
): CoordinateSystem | null {
  const entry = findCatalogueEntry(code);
  return entry && createCatalogueSystem(entry, near);
}

/**
 * Returns `system` with the datum shift that is best at `position`, for data whose location has become known.
 * A shift that a file or the user chose is kept.
 */
export function localizeSystem(
  system: CoordinateSystem,
  position: Position,
): CoordinateSystem {
  const shifts = findDatum(system)?.shifts ?? [];
  const defaultShift = selectDatumShift(shifts, system.areaOfUse);
  return defaultShift && defaultShift.name === system.datumShift?.name
    ? applyDatumShift(
        system,
        selectDatumShift(shifts, system.areaOfUse, position),
      )
    : system;
}

/** Lower is better: official national grids, then local grids on a current datum, then old datums, then worldwide systems. */
function rankLocalEntry(
  {code, datum, areaOfUse, projectionWkt}: CatalogueEntry,
  near: Position,
): number {
  const isCurrentDatum =
    selectDatumShift(datum.shifts, areaOfUse, near)?.towgs84 === '0,0,0';
  const sizeRank = measureAreaSize(areaOfUse) / (360 * 180);
  if (NATIONAL_GRID_CODES.has(code)) {
    return sizeRank;
  }
  return (
    (projectionWkt === '' || sizeRank > 0.01 ? 3 : 1) +
    (isCurrentDatum ? 0 : 1) +
    sizeRank
  );
}

/**
 * Returns the systems whose code, name or area has every word of `query`; those valid at `near` are `local`.
 * A deprecated system is found only by its code.
 */
export function searchCatalogue(
  query: string,
  near: Position | null,
): {local: CatalogueEntry[]; other: CatalogueEntry[]} {
  const exactEntry = findCatalogueEntry(query);
  const words = query.toLowerCase().split(/\s+/).filter(Boolean);
  const hasWords = (text: string) => {
    const lowercaseText = text.toLowerCase();
    return words.every(word => lowercaseText.includes(word));
  };
  const nameMatches = exactEntry ? [exactEntry] : [];
  const areaMatches: CatalogueEntry[] = [];
  for (const entry of listCatalogueEntries()) {
    if (!entry.isDeprecated && entry !== exactEntry) {
      const title = `epsg:${entry.code} ${entry.name}`;
      if (hasWords(title)) {
        nameMatches.push(entry);
      } else if (hasWords(`${title} ${entry.areaName}`)) {
        areaMatches.push(entry);
      }
    }
  }
  const matches = [...nameMatches, ...areaMatches];
  if (!near) {
    return {local: [], other: matches};
  }
  return {
    local: matches
      .filter(entry => isInsideArea(entry.areaOfUse, near))
      .map(entry => ({
        entry,
        rank: entry === exactEntry ? -1 : rankLocalEntry(entry, near),
      }))
      .sort((first, second) => first.rank - second.rank)
      .map(({entry}) => entry),
    other: matches.filter(entry => !isInsideArea(entry.areaOfUse, near)),
  };
}
