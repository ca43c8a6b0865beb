import {SERVICE_LAYERS} from './serviceLayers';

const TITLE = 'County map server';
const XLINK = 'xmlns:xlink="http://www.w3.org/1999/xlink"';
const HALF_WORLD_M = 20037508.342789244;
const LEVEL_COUNT = 20;

/** By code. `corner` is in the code's axis order, `span` is the width of a tile of level 0. */
export const MATRIX_SETS: Record<
  string,
  {
    left: number;
    top: number;
    corner: string;
    span: number;
    tileSize: number;
    columnCount: number;
    metresPerUnit: number;
  }
> = {
  'EPSG:3857': {
    left: -HALF_WORLD_M,
    top: HALF_WORLD_M,
    corner: `${-HALF_WORLD_M} ${HALF_WORLD_M}`,
    span: 2 * HALF_WORLD_M,
    tileSize: 256,
    columnCount: 1,
    metresPerUnit: 1,
  },
  'EPSG:4326': {
    left: -180,
    top: 90,
    corner: '90 -180',
    span: 180,
    tileSize: 300,
    columnCount: 2,
    metresPerUnit: HALF_WORLD_M / 180,
  },
};

export function createWmsCapabilities(
  baseUrl: string,
  version: string,
): string {
  const [root, crsTag] =
    version === '1.1.1'
      ? ['WMT_MS_Capabilities', 'SRS']
      : ['WMS_Capabilities', 'CRS'];
  // Each layer inherits its system from an unnamed parent.
  const layers = Object.entries(SERVICE_LAYERS).map(
    ([
      name,
      {title, crs},
    ]) => `<Layer><Title>${crs}</Title><${crsTag}>${crs}</${crsTag}>
      <Layer><Name>${name}</Name><Title>${title}</Title></Layer></Layer>`,
  );
  return `<?xml version="1.0" encoding="UTF-8"?>
    <${root} version="${version}" ${XLINK}>
      <Service><Title>${TITLE}</Title></Service>
      <Capability>
        <Request><GetMap><Format>image/png</Format>
          <DCPType><HTTP><Get><OnlineResource xlink:href="${baseUrl}/wms?"/></Get></HTTP></DCPType>
        </GetMap></Request>
        <Layer><Title>${TITLE}</Title><Attribution><Title>Generated parcels</Title></Attribution>${layers.join('')}</Layer>
      </Capability>
    </${root}>`;
}

function describeMatrixSet(crs: string): string {
  const {corner, span, tileSize, columnCount, metresPerUnit} = MATRIX_SETS[crs];
  const matrices = Array.from(
    {length: LEVEL_COUNT},
    (_, level) => `<TileMatrix><ows:Identifier>level:${level}</ows:Identifier>
      <ScaleDenominator>${(span * metresPerUnit) / tileSize / 2 ** level / 0.00028}</ScaleDenominator>
      <TopLeftCorner>${corner}</TopLeftCorner><TileWidth>${tileSize}</TileWidth><TileHeight>${tileSize}</TileHeight>
      <MatrixWidth>${columnCount * 2 ** level}</MatrixWidth><MatrixHeight>${2 ** level}</MatrixHeight></TileMatrix>`,
  );
  return `<TileMatrixSet><ows:Identifier>${crs}</ows:Identifier>
    <ows:SupportedCRS>urn:ogc:def:crs:${crs.replace(':', '::')}</ows:SupportedCRS>${matrices.join('')}</TileMatrixSet>`;
}

export function createWmtsCapabilities(
  baseUrl: string,
  encoding: 'KVP' | 'REST',
): string {
  const operations = `<ows:OperationsMetadata><ows:Operation name="GetTile"><ows:DCP><ows:HTTP>
    <ows:Get xlink:href="${baseUrl}/wmts?"/></ows:HTTP></ows:DCP></ows:Operation></ows:OperationsMetadata>`;
  const layers = Object.entries(SERVICE_LAYERS)
    .filter(([, {crs}]) => crs in MATRIX_SETS)
    .map(([name, {title, crs}]) => {
      const template = `${baseUrl}/wmts/${name}/{TileMatrix}/{TileRow}/{TileCol}.png`;
      const resource = `<ResourceURL format="image/png" resourceType="tile" template="${template}"/>`;
      return `<Layer><ows:Identifier>${name}</ows:Identifier><ows:Title>${title}</ows:Title>
        <Style isDefault="true"><ows:Identifier>default</ows:Identifier></Style><Format>image/png</Format>
        <TileMatrixSetLink><TileMatrixSet>${crs}</TileMatrixSet></TileMatrixSetLink>
        ${encoding === 'REST' ? resource : ''}</Layer>`;
    });
  return `<?xml version="1.0" encoding="UTF-8"?>
    <Capabilities version="1.0.0" xmlns:ows="http://www.opengis.net/ows/1.1" ${XLINK}>
      <ows:ServiceIdentification><ows:Title>${TITLE}</ows:Title></ows:ServiceIdentification>
      ${encoding === 'KVP' ? operations : ''}
      <Contents>${layers.join('')}${Object.keys(MATRIX_SETS).map(describeMatrixSet).join('')}</Contents>
    </Capabilities>`;
}
