import proj4 from 'proj4';

/** Parameters of a proj4 string by name. A flag such as `+south` has an empty value. */
export type ProjParameters = Record<string, string | undefined>;

export function parseProjString(definition: string): ProjParameters {
  const tokens = definition.trim().split(/\s+/);
  return Object.fromEntries(
    tokens.map(token => {
      const [name, value = ''] = token.replace(/^\+/, '').split('=');
      return [name, value];
    }),
  );
}

/** Leaves out parameters that are undefined. */
export function formatProjString(parameters: ProjParameters): string {
  return Object.entries(parameters)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => (value ? `+${name}=${value}` : `+${name}`))
    .join(' ');
}

export function updateProjString(
  definition: string,
  changes: ProjParameters,
): string {
  return formatProjString({...parseProjString(definition), ...changes});
}

interface DefinitionValues {
  /** The ellipsoid's semi-axes in metres. */
  a: number;
  b: number;
  to_meter?: number;
  /** The prime meridian in radians. */
  from_greenwich?: number;
  datum_params?: (string | number)[];
}

/** Returns the numbers behind a definition's named datum, ellipsoid, unit and meridian. */
export function readDefinitionValues(definition: string): DefinitionValues {
  return new proj4.Proj(definition) as unknown as DefinitionValues;
}

/** The length of a grid's unit; 1 for a geographic system. */
export function getMetresPerUnit(definition: string): number {
  return readDefinitionValues(definition).to_meter ?? 1;
}
