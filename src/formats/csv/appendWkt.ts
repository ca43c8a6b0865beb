import type {VertexSequence, WkbView} from '@/models/wkbView';
import {hasEveryHeight, listSequences} from '@/models/wkbView';

import {formatVertices} from '../export/formatVertices';
import type {TextFile} from '../export/TextFile';

function formatRun(run: VertexSequence, hasZ: boolean): string {
  return formatVertices(run, ';', hasZ)
    .replaceAll(',', ' ')
    .replaceAll(';', ',');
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
    file.appendVertices(sequence, run => formatRun(run, hasZ), ',');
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
