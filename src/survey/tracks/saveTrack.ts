import type {Transaction} from '@/database/AppDatabase';
import {createFeatures} from '@/database/features/editFeatures';
import {readTrackPoints, trackRecordingTable} from '@/database/tracks';
import type {TrackRecording} from '@/models/track';
import {UserError} from '@/models/UserError';

import {ensureCaptureLayer} from '../drawing/ensureCaptureLayer';
import type {Path} from '../drawing/shape';
import {buildLineFields, isCompleteLine} from '../drawing/tools/routeTool';

/** Replaces the recording with a feature of the same ID. A segment of one point is no line and is left out. */
export async function saveTrack(
  transaction: Transaction,
  {id, projectId}: TrackRecording,
  name: string,
): Promise<void> {
  const segments: Path[] = [];
  await readTrackPoints(transaction, id, point => {
    const {position, observation, startsSegment} = point;
    if (startsSegment) {
      segments.push({vertices: []});
    }
    const time = observation.timestamp;
    segments[segments.length - 1].vertices.push({position, observation, time});
  });
  const lines = segments.filter(isCompleteLine);
  if (lines.length === 0) {
    throw new UserError('track:errors.tooShort');
  }
  const layer = await ensureCaptureLayer(transaction, projectId, 'track');
  await createFeatures(transaction, projectId, [
    {...buildLineFields(lines), id, layerId: layer.id, kind: 'track', name},
  ]);
  await trackRecordingTable.delete(transaction, id);
}
