import type {VertexSequence, WkbView} from '@/models/wkbView';
import {countVertices, listSequences, readPositions} from '@/models/wkbView';

import type {ExportFeature} from '../export/ExportFormat';
import {formatVertices} from '../export/formatVertices';
import type {TextFile} from '../export/TextFile';

function formatCoordinates(run: VertexSequence): string {
  return formatVertices(run, ' ');
}

function appendShape(
  file: TextFile,
  {type, sequences, members}: WkbView,
): void {
  switch (type) {
    case 'Point':
      file.append('<Point><coordinates>');
      file.appendVertices(sequences[0], formatCoordinates);
      file.append('</coordinates></Point>');
      break;
    case 'LineString':
      file.append('<LineString><tessellate>1</tessellate><coordinates>');
      file.appendVertices(sequences[0], formatCoordinates, ' ');
      file.append('</coordinates></LineString>');
      break;
    case 'Polygon':
      file.append('<Polygon>');
      sequences.forEach((ring, index) => {
        const tag = index === 0 ? 'outerBoundaryIs' : 'innerBoundaryIs';
        file.append(`<${tag}><LinearRing><coordinates>`);
        file.appendVertices(ring, formatCoordinates, ' ');
        file.append(`</coordinates></LinearRing></${tag}>`);
      });
      file.append('</Polygon>');
      break;
    default:
      file.append('<MultiGeometry>');
      members.forEach(member => appendShape(file, member));
      file.append('</MultiGeometry>');
  }
}

function formatWhen(time: number | null = null): string {
  return time === null
    ? '<when/>'
    : `<when>${new Date(time).toISOString()}</when>`;
}

function appendTracks(
  file: TextFile,
  lines: VertexSequence[],
  times: (number | null)[],
): void {
  let vertexCount = 0;
  file.append(lines.length > 1 ? '<gx:MultiTrack>' : '');
  for (const line of lines) {
    const firstVertexIndex = vertexCount;
    file.append('<gx:Track>');
    file.appendVertices(line, (run, startIndex) =>
      readPositions(run)
        .map((_, index) =>
          formatWhen(times[firstVertexIndex + startIndex + index]),
        )
        .join(''),
    );
    file.appendVertices(line, run =>
      readPositions(run)
        .map(position => `<gx:coord>${position.join(' ')}</gx:coord>`)
        .join(''),
    );
    file.append('</gx:Track>');
    vertexCount += countVertices(line);
  }
  file.append(lines.length > 1 ? '</gx:MultiTrack>' : '');
}

/** A line with times becomes a `gx:Track`. */
export function appendKmlGeometry(
  file: TextFile,
  {geometry, vertexTimes}: ExportFeature,
): void {
  if (
    vertexTimes &&
    (geometry?.type === 'LineString' || geometry?.type === 'MultiLineString')
  ) {
    appendTracks(file, listSequences(geometry), vertexTimes);
  } else if (geometry) {
    appendShape(file, geometry);
  }
}
