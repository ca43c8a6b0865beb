import type {ExportFeature} from '@/database/features/exportQuery';
import {computeDegreeLengths} from '@/geodesy/measurement';
import {getMetresPerUnit} from '@/geodesy/projString';
import {isGeographic} from '@/geodesy/systemProperties';
import type {Position} from '@/models/geometry';
import {listGeometryParts, listPositionArrays} from '@/models/geometry';

import type {ExportFormat} from '../export/ExportFormat';
import {hasMissingHeights, reportCount, reportIf} from '../export/losses';
import {OutputFile} from '../export/OutputFile';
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

function formatPolyline(
  positions: Position[],
  layerName: string,
  isClosed: boolean,
): string {
  const is3d = positions.some(position => position.length > 2);
  const flags = (isClosed ? CLOSED_FLAG : 0) + (is3d ? POLYLINE_3D_FLAG : 0);
  const vertices = (isClosed ? positions.slice(0, -1) : positions).map(
    position =>
      `0\nVERTEX\n8\n${layerName}\n${formatLocation(position)}70\n${is3d ? VERTEX_3D_FLAG : 0}\n`,
  );
  return `0\nPOLYLINE\n8\n${layerName}\n66\n1\n${formatLocation([0, 0])}70\n${flags}\n${vertices.join('')}0\nSEQEND\n8\n${layerName}\n`;
}

function formatEntities(
  {geometry, name}: ExportFeature,
  layerName: string,
  labelHeight: number,
): string {
  if (!geometry) {
    return '';
  }
  const {points, lines, polygons} = listGeometryParts(geometry);
  const anchor = listPositionArrays(geometry)[0][0];
  return [
    ...points.map(
      position => `0\nPOINT\n8\n${layerName}\n${formatLocation(position)}`,
    ),
    ...lines.map(line => formatPolyline(line, layerName, false)),
    ...polygons.flat().map(ring => formatPolyline(ring, layerName, true)),
    name &&
      `0\nTEXT\n8\n${layerName}${LABEL_LAYER_SUFFIX}\n${formatLocation(anchor)}40\n${labelHeight}\n1\n${escapeText(name)}\n`,
  ].join('');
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
    const file = new OutputFile(job.services.files, job.outputPath);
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
    await file.write(formatPreamble(layerNames));
    for (const [index, layer] of job.layers.entries()) {
      await job.readFeatures(layer, features =>
        file.write(
          features
            .map(feature =>
              formatEntities(
                feature,
                layerNames[index],
                LABEL_HEIGHT_M / metresPerUnit,
              ),
            )
            .join(''),
        ),
      );
    }
    await file.write('0\nENDSEC\n0\nEOF\n');
    await file.flush();
  },
};
