import proj4 from 'proj4';

import {DEGREES_PER_RADIAN} from '@/models/angles';
import type {CoordinateSystem} from '@/models/coordinateSystem';
import type {Position} from '@/models/geometry';
import {UserError} from '@/models/UserError';

import {convertToGrid} from './coordinateText';
import {findGrid} from './ntv2';
import type {ProjParameters} from './projString';
import {
  formatProjString,
  parseProjString,
  readDefinitionValues,
} from './projString';

// proj4 ignores a parameter or a name that it does not know, and then returns plausible wrong positions.

const UTM_SAMPLE_LATITUDE_DEG = 40;
const NUMBER_PATTERN = /^-?(\d+\.?\d*|\.\d+)(e-?\d+)?$/i;
const NUMERIC_PARAMETERS =
  'a b rf R k k_0 x_0 y_0 h_0 lon_0 lon_1 lon_2 lonc alpha gamma to_meter'.split(
    ' ',
  );
const LATITUDE_PARAMETERS = ['lat_0', 'lat_1', 'lat_2', 'lat_ts'];
const POSITIVE_PARAMETERS = ['a', 'b', 'rf', 'R', 'k', 'k_0', 'to_meter'];
const FLAGS = [
  'south',
  'no_uoff',
  'no_off',
  'czech',
  'approx',
  'R_A',
  'no_defs',
  'wktext',
];
const NAMED_VALUES: Record<string, string[]> = {
  // NAD27 is absent: proj4 defines it by grids that are not bundled.
  datum:
    'WGS84 NAD83 GGRS87 potsdam carthage hermannskogel ire65 nzgd49 OSGB36'.split(
      ' ',
    ),
  ellps: (
    'MERIT SGS85 GRS80 IAU76 airy NWL9D mod_airy andrae aust_SA GRS67 bessel bess_nam clrk66 clrk80 clrk80ign ' +
    'CPM delmbr engelis evrst30 evrst48 evrst56 evrst69 evrstSS fschr60 fschr60m fschr68 helmert hough intl ' +
    'kaula lerch mprts new_intl plessis krass SEasia walbeck WGS60 WGS66 WGS72 WGS84 sphere'
  ).split(' '),
  units:
    'm km dm cm mm ft us-ft yd us-yd mi us-mi ch us-ch link fath ind-ft ind-yd ind-ch'.split(
      ' ',
    ),
  vunits: ['m'],
  axis: ['enu', 'wsu', 'swu', 'wnu', 'esu'],
  type: ['crs'],
};
const MERIDIANS =
  'greenwich lisbon paris bogota madrid rome bern jakarta ferro brussels stockholm athens oslo'.split(
    ' ',
  );

function isNumberInRange(
  text: string,
  minimum: number,
  maximum: number,
): boolean {
  return (
    NUMBER_PATTERN.test(text) &&
    Number(text) >= minimum &&
    Number(text) <= maximum
  );
}

/** Returns null for a parameter that is not supported at all. */
function isValueValid(name: string, value: string): boolean | null {
  if (NUMERIC_PARAMETERS.includes(name)) {
    return isNumberInRange(
      value,
      POSITIVE_PARAMETERS.includes(name) ? Number.MIN_VALUE : -Infinity,
      Infinity,
    );
  }
  if (LATITUDE_PARAMETERS.includes(name)) {
    return isNumberInRange(value, -90, 90);
  }
  if (FLAGS.includes(name)) {
    return value === '';
  }
  switch (name) {
    case 'proj':
      return value !== 'geocent' && Boolean(proj4.Proj.projections.get(value));
    case 'zone':
      return /^\d+$/.test(value) && isNumberInRange(value, 1, 60);
    case 'pm':
      return MERIDIANS.includes(value) || isNumberInRange(value, -180, 180);
    case 'towgs84':
      return (
        [3, 7].includes(value.split(',').length) &&
        value.split(',').every(part => NUMBER_PATTERN.test(part))
      );
    case 'nadgrids':
      return true;
    default:
      return Object.hasOwn(NAMED_VALUES, name)
        ? NAMED_VALUES[name].includes(value)
        : null;
  }
}

function findMissingParameter({
  proj,
  zone,
  datum,
  ellps,
  a,
  b,
  rf,
  R,
  lat_1,
}: ProjParameters): string | null {
  const requirements: [string, unknown][] = [
    ['+proj', proj],
    ['+zone', proj !== 'utm' || zone],
    ['+lat_1', !['lcc', 'aea', 'eqdc'].includes(proj ?? '') || lat_1],
    ['+rf', !a || (b ?? rf)],
    ['+ellps', datum ?? ellps ?? a ?? R],
  ];
  return requirements.find(([, isMet]) => !isMet)?.[0] ?? null;
}

/** Returns `near` if the system can express it, or else the projection's origin. */
export function findSamplePosition(
  system: CoordinateSystem,
  near: Position | null,
): Position {
  const {zone, south, lon_0, lonc, lat_0, lat_1} = parseProjString(
    system.definition,
  );
  const meridianDeg =
    (readDefinitionValues(system.definition).from_greenwich ?? 0) *
    DEGREES_PER_RADIAN;
  const origin = zone
    ? [
        Number(zone) * 6 - 183,
        south === undefined
          ? UTM_SAMPLE_LATITUDE_DEG
          : -UTM_SAMPLE_LATITUDE_DEG,
      ]
    : [meridianDeg + Number(lon_0 ?? lonc ?? 0), Number(lat_1 ?? lat_0 ?? 0)];
  const position = [near, origin].find(
    candidate => candidate && convertToGrid(candidate, system),
  );
  if (!position) {
    throw new UserError('coordinates:errors.unsupportedSystem', {
      name: system.name,
    });
  }
  return position;
}

/** Validates a proj4 string, and throws `UserError` naming the first fault. */
export function createCustomSystem(
  name: string,
  text: string,
): CoordinateSystem {
  // proj4 splits the string at every plus sign, also inside a value.
  const normalizedText = text.replace(/([=,]|\de)\+/gi, '$1');
  const parameters =
    normalizedText.trim() === '' ? {} : parseProjString(normalizedText);
  for (const [parameter, value = ''] of Object.entries(parameters)) {
    const isValid = isValueValid(parameter, value);
    if (!isValid) {
      throw new UserError(
        isValid === null
          ? 'coordinates:errors.unknownParameter'
          : 'coordinates:errors.invalidValue',
        {parameter: `+${parameter}`, value},
      );
    }
  }
  const missingParameter = findMissingParameter(parameters);
  if (missingParameter) {
    throw new UserError('coordinates:errors.missingParameter', {
      parameter: missingParameter,
    });
  }
  const {nadgrids} = parameters;
  if (nadgrids !== undefined && nadgrids !== '@null' && !findGrid(nadgrids)) {
    throw new UserError('coordinates:errors.unknownGrid', {value: nadgrids});
  }
  const system = {code: null, name, definition: formatProjString(parameters)};
  try {
    findSamplePosition(
      {
        ...system,
        definition: formatProjString({...parameters, nadgrids: undefined}),
      },
      null,
    );
  } catch (cause) {
    // proj4 throws strings and plain errors for parameters that contradict each other.
    throw new UserError(
      'coordinates:errors.unsupportedSystem',
      {name},
      {cause},
    );
  }
  return system;
}
