import i18next from 'i18next';

import type {Transaction} from '@/database/AppDatabase';
import {createFeatures} from '@/database/features/editFeatures';
import {createLayer} from '@/database/layers';
import {findStakedLayerId, stakedPointTable} from '@/database/stakedPoints';
import type {MeasuredPosition} from '@/models/observation';
import type {StakedPoint} from '@/models/stakedPoint';

import {setActiveLayer} from '../drawing/ensureCaptureLayer';
import {computeGuidance} from './guidance';
import {toGroundPosition} from './stakedResult';
import type {Target} from './target';

interface StakedPointDraft {
  name: string;
  target: Target;
  measured: MeasuredPosition;
  toleranceM: number;
}

/** Stores the measured point in the project's layer of staked points, which keeps it apart from the design. */
export async function saveStakedPoint(
  transaction: Transaction,
  projectId: string,
  {name, target, measured, toleranceM}: StakedPointDraft,
): Promise<StakedPoint> {
  const {position, observation} = measured;
  const layerId =
    (await findStakedLayerId(transaction, projectId)) ??
    (
      await createLayer(transaction, projectId, {
        name: i18next.t('stakeout:stakedPoints'),
        kind: 'point',
      })
    ).id;
  await setActiveLayer(transaction, projectId, 'staked', layerId);
  const [feature] = await createFeatures(transaction, projectId, [
    {
      layerId,
      name,
      kind: 'waypoint',
      geometry: {type: 'Point', coordinates: position},
      observations: {0: observation},
    },
  ]);
  const {designPosition, station} = computeGuidance(
    target,
    toGroundPosition(position, observation),
  );
  return stakedPointTable.create(transaction, projectId, {
    featureId: feature.id,
    designFeatureId: target.featureId,
    designVertexIndex: target.kind === 'point' ? target.vertexIndex : null,
    designPosition,
    heightReference: target.heightReference,
    chainageM: station?.chainageM ?? null,
    offsetM: station?.offsetM ?? null,
    toleranceM,
  });
}
