import type {XmlElement} from '@/formats/xml/XmlElement';
import {findChild, getChildText, listChildren} from '@/formats/xml/XmlElement';

import type {
  MatrixLimits,
  MatrixSet,
  WmtsCapabilities,
  WmtsLayer,
} from './capabilities';
import {normalizeCrs, parseBounds} from './capabilities';

function getNumber(element: XmlElement, name: string): number {
  return parseFloat(getChildText(element, name));
}

function listWords(element: XmlElement | undefined, name: string): string[] {
  return getChildText(element, name).split(/\s+/);
}

function readMatrixSet(element: XmlElement): [string, MatrixSet] {
  const matrices: MatrixSet['matrices'] = listChildren(
    element,
    'TileMatrix',
  ).map(matrix => ({
    id: getChildText(matrix, 'Identifier'),
    scaleDenominator: getNumber(matrix, 'ScaleDenominator'),
    topLeftCorner: listWords(matrix, 'TopLeftCorner').map(parseFloat),
    tileSize: [getNumber(matrix, 'TileWidth'), getNumber(matrix, 'TileHeight')],
    matrixSize: [
      getNumber(matrix, 'MatrixWidth'),
      getNumber(matrix, 'MatrixHeight'),
    ],
  }));
  const crs = normalizeCrs(getChildText(element, 'SupportedCRS'));
  return [getChildText(element, 'Identifier'), {crs, matrices}];
}

function readLimits(link: XmlElement): Map<string, MatrixLimits> {
  const limitsElement = findChild(link, 'TileMatrixSetLimits');
  return new Map(
    listChildren(limitsElement, 'TileMatrixLimits').map(limits => [
      getChildText(limits, 'TileMatrix'),
      {
        minColumn: getNumber(limits, 'MinTileCol'),
        maxColumn: getNumber(limits, 'MaxTileCol'),
        minRow: getNumber(limits, 'MinTileRow'),
        maxRow: getNumber(limits, 'MaxTileRow'),
      },
    ]),
  );
}

function readLayer(layer: XmlElement): WmtsLayer {
  const name = getChildText(layer, 'Identifier');
  const box = findChild(layer, 'WGS84BoundingBox');
  const styles = listChildren(layer, 'Style');
  const style = styles.find(({attributes}) => attributes.isDefault === 'true');
  return {
    name,
    title: getChildText(layer, 'Title') || name,
    bounds: parseBounds([
      ...listWords(box, 'LowerCorner'),
      ...listWords(box, 'UpperCorner'),
    ]),
    formats: listChildren(layer, 'Format').map(format => format.text.trim()),
    style: getChildText(style ?? styles[0], 'Identifier'),
    dimensionDefaults: Object.fromEntries(
      listChildren(layer, 'Dimension').map(dimension => [
        getChildText(dimension, 'Identifier'),
        getChildText(dimension, 'Default') || getChildText(dimension, 'Value'),
      ]),
    ),
    matrixSetLinks: listChildren(layer, 'TileMatrixSetLink').map(link => ({
      id: getChildText(link, 'TileMatrixSet'),
      limits: readLimits(link),
    })),
    templates: listChildren(layer, 'ResourceURL')
      .filter(({attributes}) => attributes.resourceType === 'tile')
      .map(({attributes: {format = '', template = ''}}) => ({
        format,
        urlTemplate: template,
      })),
  };
}

/** An endpoint that names no encoding takes key-value requests. */
function acceptsKeyValues(endpoint: XmlElement): boolean {
  const allowedValues = findChild(
    findChild(endpoint, 'Constraint'),
    'AllowedValues',
  );
  const encodings = listChildren(allowedValues, 'Value');
  return (
    encodings.length === 0 || encodings.some(({text}) => text.trim() === 'KVP')
  );
}

export function readWmtsCapabilities(root: XmlElement): WmtsCapabilities {
  const contents = findChild(root, 'Contents');
  const getTile = listChildren(
    findChild(root, 'OperationsMetadata'),
    'Operation',
  ).find(({attributes}) => attributes.name === 'GetTile');
  const endpoint = listChildren(getTile, 'DCP')
    .flatMap(dcp => listChildren(findChild(dcp, 'HTTP'), 'Get'))
    .find(acceptsKeyValues);
  return {
    service: 'WMTS',
    version: root.attributes.version ?? '1.0.0',
    title: getChildText(findChild(root, 'ServiceIdentification'), 'Title'),
    attribution: getChildText(
      findChild(root, 'ServiceProvider'),
      'ProviderName',
    ),
    getTileUrl: endpoint?.attributes['xlink:href']?.trim() ?? null,
    matrixSets: new Map(
      listChildren(contents, 'TileMatrixSet').map(readMatrixSet),
    ),
    layers: listChildren(contents, 'Layer').map(readLayer),
  };
}
