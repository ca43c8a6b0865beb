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
