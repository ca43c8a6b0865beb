import type {Position} from '@/models/geometry';
import type {VertexSequence} from '@/models/wkbView';
import {
  countVertices,
  listSimpleGeometries,
  readPositions,
} from '@/models/wkbView';

import type {
  ExportFeature,
  ExportFormat,
  ExportLayer,
} from '../export/ExportFormat';
import {reportCount, reportIf} from '../export/losses';
import type {TextFile} from '../export/TextFile';
import {UniqueNames} from '../export/UniqueNames';
import {escapeXml, formatXmlElement, XML_DECLARATION} from '../xml/escapeXml';

const GPX_ROOT =
  '<gpx version="1.1" creator="Backsight" xmlns="http://www.topografix.com/GPX/1/1" xmlns:backsight="urn:backsight:gpx">\n';

/** xsd:decimal has no exponent. */
function formatDecimal(value: number): string {
  return value < 1e-6 && value > -1e-6 && value !== 0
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
    let extensions = '';
    for (let index = 0; index < columns.length; index++) {
      const value = columns[index].getValue(feature);
      if (value !== undefined) {
        extensions += `${startTags[index]}${typeof value === 'string' ? escapeXml(value) : value}</${tags[index]}>`;
      }
    }
    return (
      formatXmlElement('name', feature.name) +
      formatXmlElement('desc', feature.note) +
      (extensions && `<extensions>${extensions}</extensions>`)
    );
  };
}

/** The schema requires all waypoints, then all routes, then all tracks. */
type SectionFiles = Record<'waypoints' | 'routes' | 'tracks', TextFile>;

function formatTime(time: number | null = null): string {
  return time === null ? '' : `<time>${new Date(time).toISOString()}</time>`;
}

function appendRoute(
  file: TextFile,
  line: VertexSequence,
  details: string,
): void {
  file.append(`<rte>${details}\n`);
  file.appendVertices(line, run =>
    readPositions(run)
      .map(position => formatPoint('rtept', position))
      .join(''),
  );
  file.append('</rte>\n');
}

function appendTrack(
  file: TextFile,
  segments: VertexSequence[],
  vertexTimes: ExportFeature['vertexTimes'],
  details: string,
): void {
  let vertexCount = 0;
  file.append(`<trk>${details}`);
  for (const segment of segments) {
    const firstVertexIndex = vertexCount;
    file.append('<trkseg>\n');
    file.appendVertices(segment, (run, startIndex) =>
      readPositions(run)
        .map((position, index) =>
          formatPoint(
            'trkpt',
            position,
            vertexTimes
              ? formatTime(vertexTimes[firstVertexIndex + startIndex + index])
              : '',
          ),
        )
        .join(''),
    );
    file.append('</trkseg>');
    vertexCount += countVertices(segment);
  }
  file.append('</trk>\n');
}

function appendFeature(
  {waypoints, routes, tracks}: SectionFiles,
  {geometry, kind, vertexTimes}: ExportFeature,
  details: string,
): void {
  if (!geometry) {
    return;
  }
  if (
    geometry.type === 'LineString' &&
    (kind === 'route' || kind === 'slopeRoute') &&
    !vertexTimes
  ) {
    appendRoute(routes, geometry.sequences[0], details);
    return;
  }
  const segments: VertexSequence[] = [];
  listSimpleGeometries(geometry).forEach(({type, sequences}) => {
    if (type === 'Point') {
      waypoints.append(
        formatPoint('wpt', readPositions(sequences[0])[0], details),
      );
    } else {
      segments.push(...sequences);
    }
  });
  if (segments.length > 0) {
    appendTrack(tracks, segments, vertexTimes, details);
  }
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
    const file = job.createTextFile(job.outputPath);
    const sections = {
      waypoints: file,
      routes: job.createTextFile(`${job.scratchDirectory}/routes`),
      tracks: job.createTextFile(`${job.scratchDirectory}/tracks`),
    };
    file.append(
      `${XML_DECLARATION}${GPX_ROOT}<metadata>${formatXmlElement('name', job.name)}</metadata>\n`,
    );
    for (const layer of job.layers) {
      const formatDetails = createDetailFormatter(layer);
      await job.readFeatures(layer, async features => {
        features.forEach(feature =>
          appendFeature(sections, feature, formatDetails(feature)),
        );
        for (const section of Object.values(sections)) {
          await section.writePending();
        }
      });
    }
    await file.writeFile(sections.routes);
    await file.writeFile(sections.tracks);
    file.append('</gpx>\n');
    await file.flush();
  },
};
