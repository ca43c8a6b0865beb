import type {LayerStyle} from '@/models/layerStyle';
import {findRuleColor} from '@/models/layerStyle';
import {isWithinFolder} from '@/survey/forms/folderTree';

import type {
  ExportColumn,
  ExportFeature,
  ExportFormat,
  ExportJob,
  ExportLayer,
  ExportPhoto,
} from '../export/ExportFormat';
import {reportRenamedColumns} from '../export/losses';
import type {TextFile} from '../export/TextFile';
import {UniqueNames} from '../export/UniqueNames';
import {escapeXml, formatXmlElement, XML_DECLARATION} from '../xml/escapeXml';
import {appendKmlGeometry} from './appendKmlGeometry';

const KML_ROOT =
  '<kml xmlns="http://www.opengis.net/kml/2.2" xmlns:gx="http://www.google.com/kml/ext/2.2">\n';
const KML_TYPES = {
  text: 'string',
  date: 'string',
  integer: 'int',
  decimal: 'double',
  boolean: 'bool',
};
/** KML's `int` has 32 bits. */
const MAX_INT_DIGIT_COUNT = 9;
const PHOTO_WIDTH_PX = 480;

function listDataColumns({columns}: ExportLayer): {
  columns: ExportColumn[];
  names: string[];
} {
  const dataColumns = columns.filter(
    ({role}) => role === 'field' || role === 'measurement',
  );
  const uniqueNames = new UniqueNames({isCaseSensitive: true});
  return {
    columns: dataColumns,
    names: dataColumns.map(column => uniqueNames.claim(column.name)),
  };
}

/** Turns `#RRGGBB` into `aabbggrr`. */
function formatColor(color: string, opacity = 1): string {
  const alpha = Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');
  return `<color>${alpha}${color.slice(5, 7)}${color.slice(3, 5)}${color.slice(1, 3)}</color>`.toLowerCase();
}

function formatSubStyles(
  style: LayerStyle,
  color: string | undefined,
  strokeWidth = style.strokeWidth,
): string {
  return (
    `<IconStyle>${formatColor(color ?? style.fillColor)}</IconStyle>` +
    `<LineStyle>${formatColor(color ?? style.strokeColor)}<width>${strokeWidth}</width></LineStyle>` +
    `<PolyStyle>${formatColor(color ?? style.fillColor, style.fillOpacity)}</PolyStyle>`
  );
}

/** Viewers render a description as HTML, so a note that could be taken for markup is escaped twice. */
function formatDescription(
  note: string,
  photos: ExportPhoto[] | undefined,
): string {
  if (!photos && !note.includes('<')) {
    return formatXmlElement('description', note);
  }
  const images =
    photos?.map(
      photo => `<img src="${photo.linkPath}" width="${PHOTO_WIDTH_PX}">`,
    ) ?? [];
  return formatXmlElement(
    'description',
    `<p>${note.split(/\r?\n/).map(escapeXml).join('<br>')}</p>${images.join('')}`,
  );
}

/** The returned function formats everything of a placemark but its geometry. */
function createDetailFormatter(
  layer: ExportLayer,
  id: string,
  hasPhotos: boolean,
): (feature: ExportFeature) => string {
  const {style} = layer.layer;
  const {colorRules} = style;
  const {columns, names} = listDataColumns(layer);
  const startTags = names.map(name => `<SimpleData name="${escapeXml(name)}">`);
  const formatStyle = (feature: ExportFeature) => {
    const ruleColor =
      colorRules &&
      findRuleColor(colorRules, feature.attributes[colorRules.fieldKey]);
    return feature.color === null && feature.strokeWidth === null
      ? `<styleUrl>#${id}-style${ruleColor?.slice(1) ?? ''}</styleUrl>`
      : `<Style>${formatSubStyles(style, feature.color ?? ruleColor ?? undefined, feature.strokeWidth ?? undefined)}</Style>`;
  };
  return feature => {
    let data = '';
    for (let index = 0; index < columns.length; index++) {
      const value = columns[index].getValue(feature);
      if (value !== undefined) {
        data += `${startTags[index]}${typeof value === 'string' ? escapeXml(value) : Number(value)}</SimpleData>`;
      }
    }
    return (
      formatXmlElement('name', feature.name) +
      formatDescription(
        feature.note,
        hasPhotos ? layer.photosByRowId.get(feature.rowId) : undefined,
      ) +
      formatStyle(feature) +
      (data &&
        `<ExtendedData><SchemaData schemaUrl="#${id}">${data}</SchemaData></ExtendedData>`)
    );
  };
}

function formatLayerHeader(layer: ExportLayer, id: string): string {
  const {name, style} = layer.layer;
  const {columns, names} = listDataColumns(layer);
  const ruleColors = new Set(style.colorRules?.rules.map(rule => rule.color));
  const styles = [undefined, ...ruleColors].map(
    color =>
      `<Style id="${id}-style${color?.slice(1) ?? ''}">${formatSubStyles(style, color)}</Style>\n`,
  );
  const fields = columns.map(({type, maxByteCount}, index) => {
    const kmlType =
      type === 'integer' && maxByteCount > MAX_INT_DIGIT_COUNT
        ? 'double'
        : KML_TYPES[type];
    return `<SimpleField name="${escapeXml(names[index])}" type="${kmlType}"/>`;
  });
  return `${formatXmlElement('name', name)}\n${styles.join('')}<Schema name="${id}" id="${id}">${fields.join('')}</Schema>\n`;
}

async function writeLayer(
  job: ExportJob,
  file: TextFile,
  layer: ExportLayer,
  hasPhotos: boolean,
): Promise<void> {
  const id = `layer${job.layers.indexOf(layer) + 1}`;
  const formatDetails = createDetailFormatter(layer, id, hasPhotos);
  const writePlacemarks = (folderIds: (string | null)[]) =>
    job.readFeatures(
      layer,
      features => {
        features.forEach(feature => {
          file.append(`<Placemark>${formatDetails(feature)}`);
          appendKmlGeometry(file, feature);
          file.append('</Placemark>\n');
        });
        return file.writePending();
      },
      folderIds,
    );
  const filledFolders = job.folders.filter(node =>
    layer.folderIds.includes(node.folder.id),
  );

  file.append(`<Document>${formatLayerHeader(layer, id)}`);
  await writePlacemarks(
    layer.folderIds.filter(
      folderId => !filledFolders.some(node => node.folder.id === folderId),
    ),
  );
  let depth = 0;
  for (const {folder, ancestors} of job.folders) {
    if (filledFolders.some(node => isWithinFolder(node, folder.id))) {
      file.append(
        `${'</Folder>\n'.repeat(depth - ancestors.length)}<Folder>${formatXmlElement('name', folder.name)}\n`,
      );
      depth = ancestors.length + 1;
      if (layer.folderIds.includes(folder.id)) {
        await writePlacemarks([folder.id]);
      }
    }
  }
  file.append(`${'</Folder>\n'.repeat(depth)}</Document>\n`);
}

/** Each layer is a Document. Several are wrapped in one more. */
async function writeKml(job: ExportJob, hasPhotos: boolean): Promise<void> {
  const file = job.createTextFile(job.outputPath);
  const isWrapped = job.layers.length > 1;
  file.append(
    XML_DECLARATION +
      KML_ROOT +
      (isWrapped ? `<Document>${formatXmlElement('name', job.name)}\n` : ''),
  );
  for (const layer of job.layers) {
    await writeLayer(job, file, layer, hasPhotos);
  }
  file.append(`${isWrapped ? '</Document>\n' : ''}</kml>\n`);
  await file.flush();
}

export const KML_FORMAT: ExportFormat = {
  title: 'KML',
  extension: 'kml',
  mimeType: 'application/vnd.google-earth.kml+xml',
  isWgs84Only: true,
  hasSeaLevelHeights: true,
  keepsVertexTimes: true,
  listLosses(layer) {
    const {columns, names} = listDataColumns(layer);
    return reportRenamedColumns(columns, names);
  },
  write: job => writeKml(job, false),
};

export const KMZ_FORMAT: ExportFormat = {
  ...KML_FORMAT,
  title: 'KMZ',
  zipExtension: 'kmz',
  mimeType: 'application/vnd.google-earth.kmz',
  write: job => writeKml(job, true),
};
