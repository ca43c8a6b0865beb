import type {ExportFeature} from '@/database/features/exportQuery';
import type {Position} from '@/models/geometry';
import {listGeometryParts} from '@/models/geometry';
import {mapInSlices} from '@/models/task';

import type {ExportFormat, ExportLayer} from '../export/ExportFormat';
import {reportCount, reportIf} from '../export/losses';
import {OutputFile} from '../export/OutputFile';
import {UniqueNames} from '../export/UniqueNames';
import {escapeXml, formatXmlElement, XML_DECLARATION} from '../xml/escapeXml';

const GPX_ROOT =
  '<gpx version="1.1" creator="Backsight" xmlns="http://www.topografix.com/GPX/1/1" xmlns:backsight="urn:backsight:gpx">\n';

/** xsd:decimal has no exponent. */
function formatDecimal(value: number): string {
  return value !== 0 && Math.abs(value) < 1e-6
    ? value.toFixed(15)
    : String(value);
}

function formatPoint(tag: string, position: Position, content = ''): string {
  const height =
    position.length > 2 ? `<ele>${formatDecimal(position[2])}</ele>` : '';
  return `<${tag} lat="${formatDecimal(position[1])}" lon="${formatDecimal(position[0])}">${height}${content}</${tag}>\n`;
}

/** Each column is an element of its own, as GDAL expects. Its `name` attribute has the exact name. */
function createDetailFormatter(
  layer: ExportLayer,
): (feature: ExportFeature) => string {
  const columns = layer.columns.filter(
    ({role}) => role !== 'name' && role !== 'note',
  );
  const uniqueTags = new UniqueNames();
  const tags = columns.map(
    ({name}) =>
      `backsight:${uniqueTags.claim(name.replace(/\W/g, '_').replace(/^(\d|$)/, '_$1'))}`,
  );
  const startTags = columns.map(
    ({name}, index) => `<${tags[index]} name="${escapeXml(name)}">`,
  );
  return feature => {
    const extensions = columns
      .map((column, index) => {
        const value = column.getValue(feature);
        return value === undefined
          ? ''
          : `${startTags[index]}${escapeXml(String(value))}</${tags[index]}>`;
      })
      .join('');
    return (
      formatXmlElement('name', feature.name) +
      formatXmlElement('desc', feature.note) +
      (extensions && `<extensions>${extensions}</extensions>`)
    );
  };
}

async function formatTrack(
  segments: Position[][],
  vertexTimes: ExportFeature['vertexTimes'],
  details: string,
): Promise<string> {
  let vertexIndex = 0;
  const formatTrackPoint = (position: Position) => {
    const time = vertexTimes?.[vertexIndex++] ?? null;
    return formatPoint(
      'trkpt',
      position,
      time === null ? '' : `<time>${new Date(time).toISOString()}</time>`,
    );
  };
  let text = '';
  for (const segment of segments) {
    text += `<trkseg>\n${(await mapInSlices(segment, formatTrackPoint)).join('')}</trkseg>`;
  }
  return `<trk>${details}${text}</trk>\n`;
}

export const GPX_FORMAT: ExportFormat = {
  title: 'GPX',
  extension: 'gpx',
  mimeType: 'application/gpx+xml',
  isWgs84Only: true,
  hasSeaLevelHeights: true,
  keepsVertexTimes: true,
  listLosses: ({geometryTypes, nullGeometryCount}) => [
    ...reportIf(
      geometryTypes.some(type => /Polygon|Collection/.test(type)),
      'exporting:losses.areasAsLines',
    ),
    ...reportIf(
      geometryTypes.some(type => /MultiPoint|Collection/.test(type)),
      'exporting:losses.separateParts',
    ),
    ...reportCount(nullGeometryCount, 'exporting:losses.nullGeometries'),
  ],
  async write(job) {
    // The schema requires all waypoints, then all routes, then all tracks.
    const {files} = job.services;
    const file = new OutputFile(files, job.outputPath);
    const routeFile = new OutputFile(files, `${job.scratchDirectory}/routes`);
    const trackFile = new OutputFile(files, `${job.scratchDirectory}/tracks`);
    await file.write(
      `${XML_DECLARATION}${GPX_ROOT}<metadata>${formatXmlElement('name', job.name)}</metadata>\n`,
    );
    for (const layer of job.layers) {
      const formatDetails = createDetailFormatter(layer);
      await job.readFeatures(layer, async features => {
        const text = {waypoints: '', routes: '', tracks: ''};
        for (const feature of features) {
          const {geometry, kind, vertexTimes} = feature;
          const details = formatDetails(feature);
          if (
            geometry?.type === 'LineString' &&
            (kind === 'route' || kind === 'slopeRoute') &&
            !vertexTimes
          ) {
            text.routes += `<rte>${details}\n${geometry.coordinates.map(position => formatPoint('rtept', position)).join('')}</rte>\n`;
          } else if (geometry) {
            const {points, lines, polygons} = listGeometryParts(geometry);
            const segments = [...lines, ...polygons.flat()];
            text.waypoints += points
              .map(position => formatPoint('wpt', position, details))
              .join('');
            text.tracks +=
              segments.length > 0
                ? await formatTrack(segments, vertexTimes, details)
                : '';
          }
        }
        await file.write(text.waypoints);
        await routeFile.write(text.routes);
        await trackFile.write(text.tracks);
      });
    }
    await file.writeFile(routeFile);
    await file.writeFile(trackFile);
    await file.write('</gpx>\n');
    await file.flush();
  },
};
