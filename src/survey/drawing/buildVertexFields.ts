import type {FeatureFields} from '@/models/feature';
import type {VertexObservations} from '@/models/observation';

import type {Vertex} from './shape';

/** `vertices` are in the geometry's storage order, closing vertices included. */
export function buildVertexFields(
  vertices: Vertex[],
): Pick<FeatureFields, 'observations' | 'vertexTimes'> {
  const observations: VertexObservations = {};
  vertices.forEach(({observation}, vertexIndex) => {
    if (observation) {
      observations[vertexIndex] = observation;
    }
  });
  return {
    observations: vertices.some(vertex => vertex.observation)
      ? observations
      : null,
    vertexTimes: vertices.some(vertex => vertex.time !== undefined)
      ? vertices.map(vertex => vertex.time ?? null)
      : null,
  };
}
