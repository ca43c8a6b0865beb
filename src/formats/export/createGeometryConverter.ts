import {createTransformer} from '@/geodesy/createTransformer';
import {getEgm96UndulationM} from '@/geodesy/geoid/egm96';
import {isSameGrid, WGS84} from '@/geodesy/systemProperties';
import {METRES_PER_UNIT} from '@/geodesy/units';
import type {CoordinateSystem} from '@/models/coordinateSystem';
import type {Position} from '@/models/geometry';
import type {VertexObservations} from '@/models/observation';
import type {TimeSlicer} from '@/models/task';
import type {WkbView} from '@/models/wkbView';
import {
  countVertices,
  listSimpleGeometries,
  readPositions,
  sliceSequence,
  writePositions,
} from '@/models/wkbView';

import type {ExportFormat, ExportLayer} from './ExportFormat';

const MAX_RUN_VERTEX_COUNT = 200;

type PositionConverter = (position: Position, isMeasured: boolean) => Position;

type GeometryConverter = (
  geometry: WkbView,
  observations: VertexObservations | null,
) => Promise<void>;

function createPositionConverter(
  {layer, heightUnit}: ExportLayer,
  system: CoordinateSystem,
  needsGeoid: boolean,
): PositionConverter {
  // Imported vertices return through the datum shift that they came in by, whichever is chosen now.
  // A vertex measured by GNSS never went through that shift, and takes the current one.
  const {sourceSystem} = layer;
  const currentTransformer = createTransformer(system);
  const importTransformer = createTransformer(
    sourceSystem && isSameGrid(sourceSystem, system) ? sourceSystem : system,
  );
  return (position, isMeasured) => {
    const transformer = isMeasured ? currentTransformer : importTransformer;
    const converted = transformer.fromWgs84(position);
    if (position.length > 2) {
      const undulationM = needsGeoid
        ? getEgm96UndulationM(position[0], position[1])
        : 0;
      converted[2] = (position[2] - undulationM) / METRES_PER_UNIT[heightUnit];
    }
    return converted;
  };
}

/** Returns the conversion, in place, of a layer's geometries for the file, or null if they need none. */
export function createGeometryConverter(
  layer: ExportLayer,
  system: CoordinateSystem,
  format: ExportFormat,
  slicer: TimeSlicer,
): GeometryConverter | null {
  const needsGeoid =
    format.hasSeaLevelHeights === true &&
    layer.layer.heightReference === 'ellipsoidal';
  if (
    system.code === WGS84.code &&
    layer.heightUnit === 'metre' &&
    !needsGeoid
  ) {
    return null;
  }
  const convertPosition = createPositionConverter(layer, system, needsGeoid);

  return async (geometry, observations) => {
    let firstVertexIndex = 0;
    for (const {type, sequences} of listSimpleGeometries(geometry)) {
      for (const sequence of sequences) {
        const vertexCount = countVertices(sequence);
        // A ring's closing vertex counts as its first, so that the ring stays closed.
        const distinctCount =
          type === 'Polygon' ? vertexCount - 1 : vertexCount;
        const isMeasured = (index: number) =>
          observations?.[firstVertexIndex + (index % distinctCount)] !==
          undefined;
        for (
          let start = 0;
          start < vertexCount;
          start += MAX_RUN_VERTEX_COUNT
        ) {
          const run = sliceSequence(
            sequence,
            start,
            start + MAX_RUN_VERTEX_COUNT,
          );
          writePositions(
            run,
            readPositions(run).map((position, index) =>
              convertPosition(position, isMeasured(start + index)),
            ),
          );
          if (slicer.isSliceOver()) {
            await slicer.yieldToEventLoop();
          }
        }
        firstVertexIndex += vertexCount;
      }
    }
  };
}
