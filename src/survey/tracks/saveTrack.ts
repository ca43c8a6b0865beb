import type {Transaction} from '@/database/AppDatabase';
import {createFeatures} from '@/database/features/editFeatures';
import {readTrackPoints, trackRecordingTable} from '@/database/tracks';
import type {TrackRecording} from '@/models/track';
import {UserError} from '@/models/UserError';

import {ensureCaptureLayer} from '../drawing/ensureCaptureLayer';
import type {Path} from '../drawing/shape';
import {buildLineFields, isCompleteLine} from '../drawing/tools/routeTool';

/** A line needs two vertices, so a segment of one point repeats it. This adds no length. */
function convertToLine(segment: Path): Path {
  const [vertex] = segment.vertices;
  return isCompleteLine(segment) ? segment : {vertices: [vertex, vertex]};
}

/** Replaces the recording with a feature of the same ID. */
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
  if (segments.flatMap(segment => segment.vertices).length < 2) {
    throw new UserError('track:errors.tooShort');
  }
  const lines = segments.map(convertToLine);
  const layer = await ensureCaptureLayer(transaction, projectId, 'track');
  await createFeatures(transaction, projectId, [
    {...buildLineFields(lines), id, layerId: layer.id, kind: 'track', name},
  ]);
  await trackRecordingTable.delete(transaction, id);
}
