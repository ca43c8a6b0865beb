import proj4 from 'proj4';

import type {CoordinateSystem} from '@/models/coordinateSystem';
import {UserError} from '@/models/UserError';

import type {CatalogueEntry} from './catalogue';
import {
  createCatalogueSystem,
  findCatalogueEntry,
  listCatalogueEntries,
} from './catalogue';
import type {Datum} from './catalogueData';
import {createCustomSystem} from './customSystem';
import {updateProjString} from './projString';
import {applyDatumShift, selectDatumShift} from './selectDatumShift';
import {getAreaCenter} from './systemProperties';
import type {WktSystem} from './wkt/readWkt';
import {normalizeName, readWkt} from './wkt/readWkt';

const MATCH_TOLERANCE = 0.002;
/** Older writers give this system the ordinary Mercator method, so only its name tells it apart. */
const WEB_MERCATOR_PATTERN =
  /pseudo.?mercator|web.?mercator|Mercator_Auxiliary_Sphere|google.*mercator/i;

function findDatumByName({
  datumNames,
  hasGreenwichMeridian,
}: WktSystem): Datum | null {
  const datums = [
    ...new Set(
      listCatalogueEntries()
        .filter(entry => !entry.isDeprecated)
        .map(entry => entry.datum),
    ),
  ].filter(datum => datum.wkt.includes('"Greenwich"') === hasGreenwichMeridian);
  const [geographicName, datumName] = datumNames.map(normalizeName);
  const matches = datums.filter(datum =>
    datum.names.some(name => normalizeName(name) === datumName),
  );
  const hasGeographicName = (datum: Datum) =>
    datum.names.some(name => normalizeName(name) === geographicName);
  // Short aliases are not unique, so a geographic system's name alone counts only in full.
  return (
    matches.find(hasGeographicName) ??
    matches[0] ??
    datums.find(datum => normalizeName(datum.names[0]) === geographicName) ??
    null
  );
}

/** Compares by result, since one projection has many spellings. */
function createProjectionMatcher(
  definition: string,
): (entry: CatalogueEntry) => boolean {
  const converter = proj4(definition);
  return entry => {
    const entryConverter = proj4(entry.definition);
    const [lon, lat] = getAreaCenter(entry.areaOfUse);
    return [
      [lon, lat],
      [lon + 0.5, lat - 0.5],
    ].every(position => {
      const [x, y] = converter.forward(position, true);
      const [expectedX, expectedY] = entryConverter.forward(position, true);
      return Math.hypot(x - expectedX, y - expectedY) < MATCH_TOLERANCE;
    });
  };
}

/** A name counts only if the parameters agree with it: people edit a .prj and keep its name. */
function findMatchingEntry(
  {name, code, definition}: WktSystem,
  datum: Datum | null,
): CatalogueEntry | null {
  const normalizedName = normalizeName(name);
  const codeEntry = code ? findCatalogueEntry(code) : null;
  const entries = listCatalogueEntries()
    .filter(entry => !datum || entry.datum === datum)
    .sort(
      (first, second) =>
        Number(first.isDeprecated) - Number(second.isDeprecated),
    );
  const namedEntries = [
    ...(codeEntry ? [codeEntry] : []),
    ...entries.filter(entry =>
      [entry.esriName, entry.name].map(normalizeName).includes(normalizedName),
    ),
  ];
  if (!definition) {
    return namedEntries[0] ?? null;
  }
  return (
    [...namedEntries, ...(datum ? entries : [])].find(
      createProjectionMatcher(definition),
    ) ?? null
  );
}

function identifyWkt(wkt: string): CoordinateSystem {
  const wktSystem = readWkt(wkt);
  if (!wktSystem) {
    throw new UserError('coordinates:errors.unreadableSystem');
  }
  const {name, definition, towgs84} = wktSystem;
  const datum = findDatumByName(wktSystem);
  const entry = findMatchingEntry(wktSystem, datum);
  let system: CoordinateSystem;
  if (entry) {
    system = createCatalogueSystem(entry);
  } else if (definition) {
    system = applyDatumShift(
      {
        code: null,
        name: name.replace(/_/g, ' '),
        definition,
        datumCode: datum?.code,
        sourceWkt: wkt,
      },
      selectDatumShift(datum?.shifts ?? []),
    );
  } else {
    throw new UserError('coordinates:errors.unsupportedSystem', {name});
  }
  if (!towgs84) {
    return system;
  }
  const knownShift = (entry?.datum ?? datum)?.shifts.find(
    shift => shift.towgs84 === towgs84,
  );
  return knownShift
    ? applyDatumShift(system, knownShift)
    : {
        ...system,
        definition: updateProjString(system.definition, {towgs84}),
        datumShift: undefined,
      };
}

/**
 * Identifies the text of a .prj file, WKT 2, a proj4 string or an EPSG code. ESRI's WKT has no datum shift,
 * so its datum is looked up in the catalogue. Throws `UserError` for a system that cannot be computed.
 */
export function identifySystem(text: string): CoordinateSystem {
  const trimmedText = text.replace(/\0/g, '').trim();
  if (trimmedText.startsWith('+')) {
    return createCustomSystem(trimmedText, trimmedText);
  }
  const entry = findCatalogueEntry(
    WEB_MERCATOR_PATTERN.test(trimmedText) ? 'EPSG:3857' : trimmedText,
  );
  return entry ? createCatalogueSystem(entry) : identifyWkt(trimmedText);
}
