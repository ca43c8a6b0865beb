import type {Geometry, Position} from '@/models/geometry';

import {checkRecordSize} from './limits';

// Three coordinates and a time, as doubles.
const VERTEX_BYTE_COUNT = 32;
const HAS_TIME_ZONE = /(Z|[+-]\d\d(:?\d\d)?)$/;

export interface TrackShape {
  geometry: Geometry;
  vertexTimes?: (number | null)[];
}

/** Parses an XML Schema dateTime. GPX and KML tracks are in UTC, also when they omit the zone. */
export function parseTrackTime(text: string): number | null {
  const isoText = text.replace(' ', 'T');
  const isZoned = text.endsWith('Z') || HAS_TIME_ZONE.test(text);
  const time = Date.parse(isZoned ? isoText : `${isoText}Z`);
  return Number.isNaN(time) ? null : time;
}

/** Collects the segments of a track, with one time for each vertex. */
export class TrackBuilder {
  private readonly segments: Position[][] = [];
  private readonly times: (number | null)[] = [];
  private segment: Position[] = [];
  private hasTimes = false;

  addVertex(position: Position, time: number | null): void {
    this.segment.push(position);
    this.times.push(time);
    checkRecordSize(this.times.length * VERTEX_BYTE_COUNT);
    this.hasTimes ||= time !== null;
  }

  endSegment(): void {
    // A line needs two vertices, so a lone fix is repeated.
    if (this.segment.length === 1) {
      this.addVertex(this.segment[0], this.times[this.times.length - 1]);
    }
    if (this.segment.length > 0) {
      this.segments.push(this.segment);
      this.segment = [];
    }
  }

  build(): TrackShape {
    this.endSegment();
    return {
      geometry:
        this.segments.length === 1
          ? {type: 'LineString', coordinates: this.segments[0]}
          : {type: 'MultiLineString', coordinates: this.segments},
      vertexTimes: this.hasTimes ? this.times : undefined,
    };
  }
}
