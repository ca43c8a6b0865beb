import type {Position} from '@/models/geometry';
import type {WkbView} from '@/models/wkbView';
import {hasEveryHeight, listSequences} from '@/models/wkbView';

import {formatPositions} from '../export/formatPositions';
import type {TextFile} from '../export/TextFile';

function formatRun(positions: Position[], hasZ: boolean): string {
  const tuples = hasZ
    ? positions
    : positions.map(position =>
        position.length > 2 ? position.slice(0, 2) : position,
      );
  return formatPositions(tuples, ';').replaceAll(',', ' ').replaceAll(';', ',');
}

function appendBody(
  file: TextFile,
  {type, sequences, members}: WkbView,
  hasZ: boolean,
): void {
  const [ringStart, ringEnd] = type === 'Polygon' ? ['(', ')'] : ['', ''];
  const appendMember =
    type === 'GeometryCollection' ? appendTagged : appendBody;
  file.append('(');
  sequences.forEach((sequence, index) => {
    file.append(index > 0 ? `,${ringStart}` : ringStart);
    file.appendVertices(sequence, positions => formatRun(positions, hasZ), ',');
    file.append(ringEnd);
  });
  members.forEach((member, index) => {
    file.append(index > 0 ? ',' : '');
    appendMember(file, member, hasZ);
  });
  file.append(')');
}

function appendTagged(file: TextFile, geometry: WkbView, hasZ: boolean): void {
  file.append(geometry.type.toUpperCase() + (hasZ ? ' Z ' : ' '));
  appendBody(file, geometry, hasZ);
}

/** WKT cannot leave one height out, so a geometry has Z only if every vertex has a height. */
export function appendWkt(file: TextFile, geometry: WkbView): void {
  appendTagged(file, geometry, listSequences(geometry).every(hasEveryHeight));
}
