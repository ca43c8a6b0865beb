import type {Transaction} from '@/database/AppDatabase';
import {updateFeature} from '@/database/features/editFeatures';
import {listFeaturesById} from '@/database/features/readFeatures';
import type {Feature} from '@/models/feature';
import {mapPositions} from '@/models/geometry';
import type {VertexObservations} from '@/models/observation';

type MeasuredGeometry = Pick<Feature, 'geometry' | 'observations'>;

/** Moves each measured vertex as if it had been recorded with `poleHeightM`. Vertices placed by hand stay. */
function applyPoleHeight(
  {geometry, observations}: MeasuredGeometry,
  poleHeightM: number,
): MeasuredGeometry {
  if (!geometry || !observations) {
    return {geometry, observations};
  }
  const correctedObservations: VertexObservations = {};
  let vertexIndex = -1;
  // A ring's closing vertex has no observation of its own, but must stay equal to the first vertex.
  const correctedPositions = new Map<string, number[]>();
  const correctedGeometry = mapPositions(geometry, position => {
    const observation = observations[++vertexIndex];
    if (!observation) {
      return correctedPositions.get(String(position)) ?? position;
    }
    const shiftM = observation.poleHeightM - poleHeightM;
    const {ellipsoidalHeightM} = observation;
    correctedObservations[vertexIndex] = {
      ...observation,
      poleHeightM,
      ellipsoidalHeightM:
        ellipsoidalHeightM === null ? null : ellipsoidalHeightM + shiftM,
    };
    const [lon, lat, heightM] = position;
    const corrected =
      position.length > 2 ? [lon, lat, heightM + shiftM] : position;
    correctedPositions.set(String(position), corrected);
    return corrected;
  });
  return {geometry: correctedGeometry, observations: correctedObservations};
}

/** Returns the distinct pole heights with which the features were measured, in ascending order. */
export function listPoleHeightsM(features: Feature[]): number[] {
  const poleHeightsM = features.flatMap(({observations}) =>
    Object.values(observations ?? {}).map(({poleHeightM}) => poleHeightM),
  );
  return [...new Set(poleHeightsM)].sort((first, second) => first - second);
}

/** Returns the function that undoes the correction. */
export async function correctPoleHeight(
  transaction: Transaction,
  featureIds: string[],
  poleHeightM: number,
): Promise<(undoTransaction: Transaction) => Promise<void>> {
  const features = (await listFeaturesById(transaction, featureIds)).filter(
    feature => feature.observations !== null,
  );
  for (const feature of features) {
    await updateFeature(
      transaction,
      feature.id,
      applyPoleHeight(feature, poleHeightM),
    );
  }
  return async undoTransaction => {
    for (const {id, geometry, observations} of features) {
      await updateFeature(undoTransaction, id, {geometry, observations});
    }
  };
}
