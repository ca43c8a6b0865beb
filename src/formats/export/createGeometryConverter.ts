import type {ExportFeature} from '@/database/features/exportQuery';
import {createTransformer} from '@/geodesy/createTransformer';
import {getEgm96UndulationM} from '@/geodesy/geoid/egm96';
import {isSameGrid, WGS84} from '@/geodesy/systemProperties';
import {METRES_PER_UNIT} from '@/geodesy/units';
import type {CoordinateSystem} from '@/models/coordinateSystem';
import type {Geometry, Position} from '@/models/geometry';
import {listPositions, mapPositions} from '@/models/geometry';

import type {ExportFormat, ExportLayer} from './ExportFormat';

/** Returns the conversion of a layer's stored geometries for the file, or null if they need none. */
export function createGeometryConverter(
  {layer, heightUnit}: ExportLayer,
  system: CoordinateSystem,
  format: ExportFormat,
):
  | ((
      geometry: Geometry,
      observations: ExportFeature['observations'],
    ) => Geometry)
  | null {
  const needsGeoid =
    format.hasSeaLevelHeights === true &&
    layer.heightReference === 'ellipsoidal';
  const isWgs84 = system.code === WGS84.code;
  if (isWgs84 && heightUnit === 'metre' && !needsGeoid) {
    return null;
  }
  // Imported vertices return through the datum shift that they came in by, whichever is chosen now.
  // A vertex measured by GNSS never went through that shift, and takes the current one.
  const {sourceSystem} = layer;
  const currentTransformer = createTransformer(system);
  const importTransformer = createTransformer(
    sourceSystem && isSameGrid(sourceSystem, system) ? sourceSystem : system,
  );

  return (geometry, observations) => {
    const measuredKeys =
      observations &&
      new Set(
        listPositions(geometry)
          .filter((_, index) => observations[index])
          .map(String),
      );
    return mapPositions(geometry, (position): Position => {
      const transformer = measuredKeys?.has(String(position))
        ? currentTransformer
        : importTransformer;
      const converted = transformer.fromWgs84(position);
      if (position.length > 2) {
        const undulationM = needsGeoid
          ? getEgm96UndulationM(position[0], position[1])
          : 0;
        converted[2] =
          (position[2] - undulationM) / METRES_PER_UNIT[heightUnit];
      }
      return converted;
    });
  };
}
