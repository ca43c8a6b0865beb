import {computeDegreeLengths} from '@/geodesy/measurement';
import {getMetresPerUnit} from '@/geodesy/projString';
import {isGeographic} from '@/geodesy/systemProperties';
import type {Position} from '@/models/geometry';
import type {VertexSequence} from '@/models/wkbView';
import {
  countHeights,
  countVertices,
  listSequences,
  listSimpleGeometries,
  readPositions,
  sliceSequence,
} from '@/models/wkbView';

import type {ExportFeature, ExportFormat} from '../export/ExportFormat';
import {hasMissingHeights, reportCount, reportIf} from '../export/losses';
import type {TextFile} from '../export/TextFile';
import {UniqueNames} from '../export/UniqueNames';

// AutoCAD R12, which every CAD program reads. A file is a list of group codes, each followed by its value.

const LABEL_HEIGHT_M = 0.5;
const LABEL_LAYER_SUFFIX = '_LABELS';
const MAX_LAYER_NAME_BYTE_COUNT = 31 - LABEL_LAYER_SUFFIX.length;
/** AutoCAD's colours 1 to 6 are red, yellow, green, cyan, blue and magenta. */
const BASIC_COLOR_COUNT = 6;
const CLOSED_FLAG = 1;
const POLYLINE_3D_FLAG = 8;
const VERTEX_3D_FLAG = 32;

/** Keeps the file ASCII, and keeps `^` and `%%` from acting as control codes. */
function escapeText(text: string): string {
  return text
    .replace(/\p{Cc}+/gu, ' ')
    .replace(/\^/g, '^ ')
    .replace(/%{2,}/g, run => '%%%'.repeat(run.length))
    .replace(
      /[^ -~]|\\(?=[UM]\+)/g,
      character =>
        `\\U+${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}`,
    );
}

function formatLocation(position: Position): string {
  return `10\n${position[0]}\n20\n${position[1]}\n30\n${position[2] ?? 0}\n`;
}

function formatFirstLocation(sequence: VertexSequence): string {
  return formatLocation(readPositions(sliceSequence(sequence, 0, 1))[0]);
}

function appendPolyline(
  file: TextFile,
  sequence: VertexSequence,
  layerName: string,
  isClosed: boolean,
): void {
  const is3d = countHeights(sequence) > 0;
  const flags = (isClosed ? CLOSED_FLAG : 0) + (is3d ? POLYLINE_3D_FLAG : 0);
  const vertexStart = `0\nVERTEX\n8\n${layerName}\n`;
  const vertexEnd = `70\n${is3d ? VERTEX_3D_FLAG : 0}\n`;
  file.append(
    `0\nPOLYLINE\n8\n${layerName}\n66\n1\n${formatLocation([0, 0])}70\n${flags}\n`,
  );
  file.appendVertices(
    sliceSequence(sequence, 0, countVertices(sequence) - (isClosed ? 1 : 0)),
    run =>
      vertexStart +
      readPositions(run)
        .map(formatLocation)
        .join(vertexEnd + vertexStart) +
      vertexEnd,
  );
  file.append(`0\nSEQEND\n8\n${layerName}\n`);
}

function appendEntities(
  file: TextFile,
  {geometry, name}: ExportFeature,
  layerName: string,
  labelHeight: number,
): void {
  if (!geometry) {
    return;
  }
  for (const {type, sequences} of listSimpleGeometries(geometry)) {
    if (type === 'Point') {
      file.append(
        `0\nPOINT\n8\n${layerName}\n${formatFirstLocation(sequences[0])}`,
      );
    } else {
      sequences.forEach(sequence =>
        appendPolyline(file, sequence, layerName, type === 'Polygon'),
      );
    }
  }
  if (name) {
    file.append(
      `0\nTEXT\n8\n${layerName}${LABEL_LAYER_SUFFIX}\n${formatFirstLocation(listSequences(geometry)[0])}40\n${labelHeight}\n1\n${escapeText(name)}\n`,
    );
  }
}

function formatPreamble(layerNames: string[]): string {
  const layerRecords = layerNames.flatMap((name, index) =>
    [name, name + LABEL_LAYER_SUFFIX].map(
      recordName =>
        `0\nLAYER\n2\n${recordName}\n70\n0\n62\n${(index % BASIC_COLOR_COUNT) + 1}\n6\nCONTINUOUS\n`,
    ),
  );
  return (
    '0\nSECTION\n2\nHEADER\n9\n$ACADVER\n1\nAC1009\n0\nENDSEC\n' +
    '0\nSECTION\n2\nTABLES\n' +
    '0\nTABLE\n2\nLTYPE\n70\n1\n0\nLTYPE\n2\nCONTINUOUS\n70\n0\n3\nSolid line\n72\n65\n73\n0\n40\n0\n0\nENDTAB\n' +
    `0\nTABLE\n2\nLAYER\n70\n${layerRecords.length}\n${layerRecords.join('')}0\nENDTAB\n` +
    '0\nENDSEC\n0\nSECTION\n2\nENTITIES\n'
  );
}

export const DXF_FORMAT: ExportFormat = {
  title: 'DXF',
  extension: 'dxf',
  mimeType: 'image/vnd.dxf',
  isWgs84Only: false,
  omitsSystem: true,
  listLosses: layer => [
    ...reportIf(
      layer.columns.some(column => column.name.toLowerCase() !== 'name'),
      'exporting:losses.attributes',
    ),
    ...reportIf(
      layer.geometryTypes.some(type => /Polygon|Collection/.test(type)),
      'exporting:losses.areasAsLines',
    ),
    ...reportIf(
      layer.geometryTypes.some(type => /Multi|Collection/.test(type)),
      'exporting:losses.separateParts',
    ),
    ...reportIf(hasMissingHeights(layer), 'exporting:losses.heightsAsZero'),
    ...reportCount(layer.nullGeometryCount, 'exporting:losses.nullGeometries'),
  ],
  async write(job) {
    const file = job.createTextFile(job.outputPath);
    const uniqueNames = new UniqueNames({
      maxByteCount: MAX_LAYER_NAME_BYTE_COUNT,
    });
    const layerNames = job.layers.map(({layer}) =>
      escapeText(
        uniqueNames.claim(layer.name.replace(/[^\p{L}\p{N}_-]/gu, '_') || '_'),
      ),
    );
    const metresPerUnit = isGeographic(job.system)
      ? computeDegreeLengths(0).northM
      : getMetresPerUnit(job.system.definition);
    file.append(formatPreamble(layerNames));
    for (const [index, layer] of job.layers.entries()) {
      await job.readFeatures(layer, features => {
        features.forEach(feature =>
          appendEntities(
            file,
            feature,
            layerNames[index],
            LABEL_HEIGHT_M / metresPerUnit,
          ),
        );
        return file.writePending();
      });
    }
    file.append('0\nENDSEC\n0\nEOF\n');
    await file.flush();
  },
};
