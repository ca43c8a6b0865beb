import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {join} from 'node:path';

import type {Bounds} from '@/models/geometry';
import {UserError} from '@/models/UserError';
import type {
  WmsCapabilities,
  WmtsCapabilities,
} from '@/tiles/services/capabilities';
import {listServerLayers} from '@/tiles/services/listServerLayers';
import {parseCapabilities} from '@/tiles/services/parseCapabilities';

import type {CorpusCheck} from '../checkCorpus';

interface ExpectedService {
  service: string;
  version: string;
  title: string;
  layer_names: string[];
  web_mercator_layer_count: number;
}

interface ExpectedWms extends ExpectedService {
  get_map_url: string;
  formats: string[];
  first_layers: {title: string; crs_count: number; bbox_wgs84: Bounds | null}[];
}

interface ExpectedWmts extends ExpectedService {
  get_tile_endpoints: {url: string; encodings: string[]}[];
  tile_matrix_sets: Record<
    string,
    {
      crs: string;
      matrix_ids: string[];
      first_matrix: {
        scale_denominator: number;
        top_left_corner: number[];
        tile_size: number[];
        matrix_size: number[];
      };
    }
  >;
  first_layers: {
    title: string;
    formats: string[];
    default_style: string | null;
    tile_matrix_sets: string[];
    dimension_defaults: Record<string, string>;
    tile_templates: string[];
  }[];
}

function checkWms(actual: WmsCapabilities, expected: ExpectedWms): void {
  assert.equal(actual.getMapUrl, expected.get_map_url);
  assert.deepEqual(actual.formats, expected.formats);
  expected.first_layers.forEach((expectedLayer, index) => {
    const {title, crsGroups, bounds} = actual.layers[index];
    assert.equal(title, expectedLayer.title);
    assert.equal(
      new Set(crsGroups.flatMap(group => [...group])).size,
      expectedLayer.crs_count,
    );
    assert.deepEqual(bounds, expectedLayer.bbox_wgs84);
  });
}

function checkWmts(actual: WmtsCapabilities, expected: ExpectedWmts): void {
  const endpoint = expected.get_tile_endpoints.find(({encodings}) =>
    encodings.includes('KVP'),
  );
  assert.equal(actual.getTileUrl, endpoint?.url ?? null);
  for (const [id, {crs, matrix_ids, first_matrix}] of Object.entries(
    expected.tile_matrix_sets,
  )) {
    const matrixSet = actual.matrixSets.get(id);
    assert.equal(matrixSet?.crs, crs);
    assert.deepEqual(
      matrixSet.matrices.map(matrix => matrix.id),
      matrix_ids,
    );
    assert.deepEqual(matrixSet.matrices[0], {
      id: matrix_ids[0],
      scaleDenominator: first_matrix.scale_denominator,
      topLeftCorner: first_matrix.top_left_corner,
      tileSize: first_matrix.tile_size,
      matrixSize: first_matrix.matrix_size,
    });
  }
  expected.first_layers.forEach((expectedLayer, index) => {
    const layer = actual.layers[index];
    assert.equal(layer.title, expectedLayer.title);
    assert.equal(layer.style, expectedLayer.default_style ?? '');
    assert.deepEqual(layer.formats, expectedLayer.formats);
    assert.deepEqual(layer.dimensionDefaults, expectedLayer.dimension_defaults);
    assert.deepEqual(
      layer.matrixSetLinks.map(link => link.id),
      expectedLayer.tile_matrix_sets,
    );
    assert.deepEqual(
      layer.templates.map(template => template.urlTemplate),
      expectedLayer.tile_templates,
    );
  });
}

async function checkFile(
  path: string,
  expected: ExpectedWms & ExpectedWmts,
): Promise<void> {
  const actual = await parseCapabilities(readFileSync(path));
  assert.deepEqual(
    [actual.service, actual.version, actual.title],
    [expected.service, expected.version, expected.title],
  );
  if (actual.service === 'WMS') {
    checkWms(actual, expected);
  } else {
    checkWmts(actual, expected);
  }
  const layers = await listServerLayers(actual, 'https://corpus.invalid/');
  assert.deepEqual(
    layers.map(layer => layer.name),
    expected.layer_names,
  );
  const mercatorLayers = layers.filter(
    ({drawing}) =>
      !(drawing instanceof UserError) &&
      drawing.definition.projection === 'mercator',
  );
  assert.equal(mercatorLayers.length, expected.web_mercator_layer_count);
}

export default function listChecks(corpusDirectory: string): CorpusCheck[] {
  const directory = join(corpusDirectory, 'capabilities');
  const expectedByName: Record<string, ExpectedWms & ExpectedWmts> = JSON.parse(
    readFileSync(join(directory, 'expected.json'), 'utf8'),
  );
  return Object.entries(expectedByName).map(([name, expected]) => ({
    name,
    run: () => checkFile(join(directory, name), expected),
  }));
}
