import type {VertexObservations} from '@/models/observation';
import {mapInSlices} from '@/models/task';

// The observations of an 8-hour track are 10 MB of JSON. Each entry has a line of its own, so that the
// text can be written and parsed in time slices. JSON has no line break inside a string.
const ENTRY_SEPARATOR = ',\n';

export async function encodeObservations(
  observations: VertexObservations,
): Promise<string> {
  const entries = await mapInSlices(
    Object.keys(observations),
    vertexIndex =>
      `"${vertexIndex}":${JSON.stringify(observations[Number(vertexIndex)])}`,
  );
  return `{${entries.join(ENTRY_SEPARATOR)}}`;
}

export async function decodeObservations(
  json: string,
): Promise<VertexObservations> {
  const observations: VertexObservations = {};
  await mapInSlices(json.slice(1, -1).split(ENTRY_SEPARATOR), entry =>
    Object.assign(observations, JSON.parse(`{${entry}}`)),
  );
  return observations;
}
