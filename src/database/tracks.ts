import type {TrackPoint, TrackRecording} from '@/models/track';
import {trackRecordingSchema} from '@/models/track';
import type {SqlExecutor} from '@/services/SqliteService';

import type {Transaction} from './AppDatabase';
import {EntityTable} from './EntityTable';
import {insertRows} from './insertRows';

const PAGE_ROW_COUNT = 500;

export const trackRecordingTable = new EntityTable<TrackRecording>({
  name: 'trackRecordings',
  schema: trackRecordingSchema,
  jsonFields: ['interval'],
  booleanFields: ['isPaused'],
});

interface TrackPointRow {
  rowId: number;
  startsSegment: number;
  lon: number;
  lat: number;
  heightM: number | null;
  observation: string;
}

export function insertTrackPoints(
  transaction: Transaction,
  trackId: string,
  points: TrackPoint[],
): Promise<void> {
  return insertRows(
    transaction,
    'trackPoints',
    ['trackId', 'startsSegment', 'lon', 'lat', 'heightM', 'observation'],
    points.map(({startsSegment, position, observation}) => [
      trackId,
      startsSegment ? 1 : 0,
      position[0],
      position[1],
      position[2] ?? null,
      JSON.stringify(observation),
    ]),
  );
}

function decodeTrackPoint(row: TrackPointRow): TrackPoint {
  const {lon, lat, heightM} = row;
  return {
    startsSegment: row.startsSegment === 1,
    position: heightM === null ? [lon, lat] : [lon, lat, heightM],
    observation: JSON.parse(row.observation),
  };
}

/** Reads in recording order and by page, so a long track does not block the JavaScript thread. */
export async function readTrackPoints(
  sql: SqlExecutor,
  trackId: string,
  onPoint: (point: TrackPoint) => void,
): Promise<void> {
  let rows: TrackPointRow[] = [];
  do {
    rows = await sql.execute<TrackPointRow>(
      'SELECT * FROM trackPoints WHERE trackId = ? AND rowId > ? ORDER BY rowId LIMIT ?',
      [trackId, rows.at(-1)?.rowId ?? 0, PAGE_ROW_COUNT],
    );
    rows.forEach(row => onPoint(decodeTrackPoint(row)));
  } while (rows.length === PAGE_ROW_COUNT);
}
