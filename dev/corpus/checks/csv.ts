import assert from 'node:assert/strict';
import {join} from 'node:path';

import {findSystemByCode} from '@/geodesy/catalogue';
import {METRES_PER_UNIT} from '@/geodesy/units';
import type {Geometry} from '@/models/geometry';

import type {CorpusCheck} from '../checkCorpus';
import {assertNear, importCorpusFile, listFileChecks} from '../importChecks';

interface ExpectedRow {
  id: string;
  lon: number;
  lat: number;
  z?: number | null;
  description?: string;
  geometry?: Geometry | null;
}

interface ExpectedFile {
  note: string;
  encoding: string;
  field_names: string[] | null;
  column_indexes: {x?: number; y?: number; description?: number};
  epsg: number;
  tolerance_m: number;
  features: ExpectedRow[];
}

async function checkCsv(path: string, expected: ExpectedFile): Promise<void> {
  const {x = 0, y = 1, description} = expected.column_indexes;
  const {layers} = await importCorpusFile(path, {
    system: findSystemByCode(`EPSG:${expected.epsg}`) ?? undefined,
    encoding: expected.encoding,
    axisOrder: x < y ? 'xy' : 'yx',
  });
  const [{features}] = layers;
  const descriptionName =
    expected.field_names?.[description ?? -1] ?? 'Description';
  const metresPerUnit = expected.note.includes('US survey feet')
    ? METRES_PER_UNIT.usSurveyFoot
    : 1;
  assert.equal(features.length, expected.features.length);
  features.forEach(({name, geometry, values}, index) => {
    const row = expected.features[index];
    assert.equal(name, row.id);
    assert.equal(values[descriptionName] ?? '', row.description ?? '');
    if (row.geometry !== undefined) {
      assert.deepEqual(geometry, row.geometry);
      return;
    }
    assert.ok(geometry?.type === 'Point');
    assertNear(geometry.coordinates, [row.lon, row.lat], expected.tolerance_m);
    assert.equal(
      geometry.coordinates[2],
      typeof row.z === 'number' ? row.z * metresPerUnit : undefined,
    );
  });
}

export default function listChecks(corpusDirectory: string): CorpusCheck[] {
  return listFileChecks(join(corpusDirectory, 'csv'), checkCsv);
}
