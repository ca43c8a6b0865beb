import type {Transaction} from '@/database/AppDatabase';
import {createFeatures} from '@/database/features/editFeatures';
import type {LayerDraft} from '@/database/layers';
import {createLayer} from '@/database/layers';
import {createProject} from '@/database/projects';
import {schemaTable} from '@/database/schemas';
import {solveDirect} from '@/geodesy/measurement';
import type {AttributeField, FieldType} from '@/models/attributeSchema';
import {createAttributeField, TODAY} from '@/models/attributeSchema';
import type {FeatureDraft} from '@/models/feature';
import type {Geometry, Position} from '@/models/geometry';
import {createId} from '@/models/id';
import {createLayerStyle} from '@/models/layerStyle';
import type {StorageContext} from '@/runtime/AppContext';

import {createMeasuredPosition} from '../testing/createMeasuredPosition';

/** UTM 33N E 482 310, N 5 604 118. */
const ORIGIN = [14.7500993, 50.5886982];

type SampleFeature = Omit<FeatureDraft, 'layerId'>;

/** Takes `[eastM, northM]` from `ORIGIN`, with an optional height. */
function convertOffsetToPosition([
  eastM,
  northM,
  ...height
]: number[]): Position {
  return [...solveDirect(solveDirect(ORIGIN, 90, eastM), 0, northM), ...height];
}

function createPolygon(corners: number[][]): Geometry {
  return {
    type: 'Polygon',
    coordinates: [[...corners, corners[0]].map(convertOffsetToPosition)],
  };
}

function createWaypoint(name: string, offset: number[]): SampleFeature {
  const geometry: Geometry = {
    type: 'Point',
    coordinates: convertOffsetToPosition(offset),
  };
  return {kind: 'waypoint', name, geometry};
}

function createField(
  key: string,
  name: string,
  type: FieldType,
  overrides: Partial<AttributeField> = {},
): AttributeField {
  return {...createAttributeField(createId(), name, type), key, ...overrides};
}

async function addLayer(
  transaction: Transaction,
  projectId: string,
  {fields, ...draft}: LayerDraft & {fields?: AttributeField[]},
  features: SampleFeature[],
): Promise<void> {
  const schema =
    fields &&
    (await schemaTable.create(transaction, projectId, {
      name: draft.name,
      fields,
    }));
  const layer = await createLayer(transaction, projectId, {
    ...draft,
    schemaId: schema?.id ?? null,
  });
  await createFeatures(
    transaction,
    projectId,
    features.map(feature => ({...feature, layerId: layer.id})),
  );
}

async function addNorthRidgeLine(transaction: Transaction): Promise<void> {
  const {id} = await createProject(transaction, 'North ridge line');
  const poleOffsets = [
    [-135, -15, 406.2],
    [-82, 24, 409.85],
    [-15, 58, 412.4],
    [48, 100, 414.02],
    [104, 128, 417.6],
  ];
  await addLayer(
    transaction,
    id,
    {
      name: 'Stands',
      kind: 'polygon',
      style: createLayerStyle('#7A3CC8'),
      fields: [
        createField('species', 'Species', 'list', {
          options: ['Beech', 'Oak', 'Pine', 'Spruce'],
        }),
        createField('age', 'Age', 'integer'),
      ],
    },
    [
      {
        kind: 'area',
        name: 'Stand 14',
        attributes: {species: 'Spruce', age: 62},
        geometry: createPolygon([
          [-128, 186],
          [-114, 106],
          [-28, 125],
          [-42, 201],
        ]),
      },
      {
        kind: 'area',
        name: 'Stand 15',
        attributes: {species: 'Beech', age: 85},
        geometry: createPolygon([
          [-42, 201],
          [-28, 125],
          [32, 133],
          [37, 191],
        ]),
      },
    ],
  );
  await addLayer(
    transaction,
    id,
    {
      name: 'Power line',
      kind: 'line',
      style: {...createLayerStyle('#39424D'), labelField: null},
    },
    [
      {
        kind: 'route',
        name: '22 kV North ridge',
        geometry: {
          type: 'LineString',
          coordinates: poleOffsets.map(convertOffsetToPosition),
        },
      },
    ],
  );
  await addLayer(
    transaction,
    id,
    {
      name: 'Poles',
      kind: 'point',
      style: {
        ...createLayerStyle('#0A7A3F'),
        icon: 'utility-pole',
        colorRules: {
          type: 'value',
          fieldKey: 'repair',
          rules: [{value: true, color: '#C22A1E'}],
        },
      },
      fields: [
        createField('material', 'Material', 'list', {
          options: ['Wood', 'Steel', 'Concrete'],
          isRequired: true,
          keepsLastValue: true,
        }),
        createField('crossarms', 'Crossarms', 'integer', {
          isRequired: true,
          keepsLastValue: true,
        }),
        createField('height', 'Height', 'decimal'),
        createField('inspected', 'Inspected', 'date', {defaultValue: TODAY}),
        createField('repair', 'Needs repair', 'boolean'),
      ],
    },
    poleOffsets.map((offset, index) => ({
      ...createWaypoint(`P-0${40 + index}`, offset),
      observations: {
        0: createMeasuredPosition(convertOffsetToPosition(offset)).observation,
      },
      note: index === 3 ? 'Cracked crossarm on the north side.' : '',
      attributes: {
        material: index < 4 ? 'Wood' : 'Concrete',
        crossarms: 2 + (index % 2),
        height: 10 + index / 2,
        inspected: '2027-01-10',
        repair: index === 3,
      },
    })),
  );
}

async function addPlotA(transaction: Transaction): Promise<void> {
  const {id} = await createProject(transaction, 'Plot A');
  const corners = [
    [12, 9, 413.5],
    [68, 16, 413.9],
    [118, 18, 414.2],
    [124, 62, 415.1],
    [54, 72, 414.8],
    [0, 66, 414.3],
  ];
  const parcels = {'412/1': [0, 1, 4, 5], '412/2': [1, 2, 3, 4]};
  await addLayer(
    transaction,
    id,
    {name: 'Parcels', kind: 'polygon', style: createLayerStyle('#B08900')},
    Object.entries(parcels).map(([name, cornerIndexes]) => ({
      kind: 'area',
      name,
      geometry: createPolygon(cornerIndexes.map(index => corners[index])),
    })),
  );
  await addLayer(
    transaction,
    id,
    {
      name: 'Design corners',
      kind: 'point',
      isLocked: true,
      style: {...createLayerStyle('#0B4F6C'), icon: 'flag'},
    },
    corners.map((offset, index) =>
      createWaypoint(`Corner ${index + 1}`, offset),
    ),
  );
}

async function addTrenchSurvey(transaction: Transaction): Promise<void> {
  const {id} = await createProject(transaction, 'Trench survey');
  const finds = ['Pottery', 'Flint', 'Bone'];
  await addLayer(
    transaction,
    id,
    {
      name: 'Finds',
      kind: 'point',
      style: {...createLayerStyle('#B05A00'), icon: 'shovel'},
      fields: [
        createField('find', 'Find', 'list', {options: finds}),
        createField('depth', 'Depth', 'decimal'),
      ],
    },
    finds.map((find, index) => ({
      ...createWaypoint(`F-00${index + 1}`, [
        -620 + 70 * index,
        -340 - 30 * (index % 2),
      ]),
      attributes: {find, depth: 0.4 + index / 4},
    })),
  );
}

export async function loadSampleProject({
  database,
}: StorageContext): Promise<void> {
  for (const addProject of [addTrenchSurvey, addPlotA, addNorthRidgeLine]) {
    await database.write(addProject);
  }
}
