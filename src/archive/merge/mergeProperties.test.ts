import fc from 'fast-check';
import {match} from 'ts-pattern';

import {layerTable} from '@/database/layers';
import {schemaTable} from '@/database/schemas';
import {createAttributeField} from '@/models/attributeSchema';
import {createId} from '@/models/id';

import type {PoleProject} from '../../../dev/testing/TestPhone';
import {TestPhone} from '../../../dev/testing/TestPhone';
import type {MergeSide} from './mergeReplicas';
import type {MergeConflict} from './previewMerge';
import {undoLastMerge} from './undoLastMerge';

const RUN_OPTIONS = {seed: 8, numRuns: 10};

const editArbitrary = fc.record({
  type: fc.constantFrom(
    'rename',
    'material',
    'clear',
    'move',
    'delete',
    'restore',
    'add',
    'photo',
    'field',
    'layer',
  ),
  featureIndex: fc.nat(2),
  value: fc.nat(3),
});
const historyArbitrary = fc.array(editArbitrary, {minLength: 2, maxLength: 7});

type Edit =
  typeof editArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function applyHistory(
  phone: TestPhone,
  project: PoleProject,
  history: Edit[],
): Promise<void> {
  const {projectId, layerId, schemaId, featureIds} = project;
  for (const {type, featureIndex, value} of history) {
    const id = featureIds[featureIndex];
    const {fields} = await schemaTable.rows.get(phone.database, schemaId);
    const newField = createAttributeField(createId(), `Field ${value}`, 'text');
    await match<Edit['type'], Promise<unknown>>(type)
      .with('rename', () => phone.editFeature(id, {name: `N-${value}`}))
      .with('material', () =>
        phone.editFeature(id, {attributes: {material: `M-${value}`}}),
      )
      .with('clear', () => phone.editFeature(id, {attributes: {}}))
      .with('move', () =>
        phone.editFeature(id, {
          geometry: {type: 'Point', coordinates: [value, 50]},
        }),
      )
      .with('delete', () => phone.editFeature(id, {deletedAt: Date.now()}))
      .with('restore', () => phone.editFeature(id, {deletedAt: null}))
      .with('add', () => phone.addFeature(project, `A-${value}`))
      .with('photo', () => phone.addPhoto(projectId, id, `photo ${value}`))
      .with('field', () =>
        phone.write(transaction =>
          schemaTable.update(transaction, schemaId, {
            fields: [...fields, newField],
          }),
        ),
      )
      .with('layer', () =>
        phone.write(transaction =>
          layerTable.update(transaction, layerId, {name: `L-${value}`}),
        ),
      )
      .exhaustive();
  }
}

/** Prefers the same value whichever phone holds it: keeping over deleting, and otherwise the greater text. */
function choosePreferredSide({
  field,
  localValue,
  incomingValue,
}: MergeConflict): MergeSide {
  const prefersLocal =
    field === 'deletedAt'
      ? localValue === null
      : JSON.stringify([localValue]) > JSON.stringify([incomingValue]);
  return prefersLocal ? 'local' : 'incoming';
}

async function createEditedPhones(officeHistory: Edit[], crewHistory: Edit[]) {
  const office = await TestPhone.create();
  const project = await office.createPoleProject();
  const crew = await office.handOver(project.projectId);
  await applyHistory(office, project, officeHistory);
  await applyHistory(crew, project, crewHistory);
  return {
    office,
    crew,
    project,
    projectId: project.projectId,
    archivePath: await crew.share(project.projectId),
  };
}

const NO_CHANGES = {counts: {added: 0, changed: 0, deleted: 0}, conflicts: []};

it('changes nothing when the same archive is merged twice', () =>
  fc.assert(
    fc.asyncProperty(
      historyArbitrary,
      historyArbitrary,
      fc.constantFrom<MergeSide>('local', 'incoming'),
      async (officeHistory, crewHistory, side) => {
        const {office, projectId, archivePath} = await createEditedPhones(
          officeHistory,
          crewHistory,
        );
        await office.merge(archivePath, () => side);
        const expectedContent = await office.readContent(projectId);
        expect(await office.merge(archivePath)).toMatchObject(NO_CHANGES);
        expect(await office.readContent(projectId)).toEqual(expectedContent);
      },
    ),
    RUN_OPTIONS,
  ));

it('undoes nothing when an older archive follows a newer one', () =>
  fc.assert(
    fc.asyncProperty(
      historyArbitrary,
      historyArbitrary,
      historyArbitrary,
      async (officeHistory, earlyHistory, lateHistory) => {
        const {office, crew, project, projectId, archivePath} =
          await createEditedPhones(officeHistory, earlyHistory);
        await applyHistory(crew, project, lateHistory);
        await office.merge(await crew.share(projectId), choosePreferredSide);
        const expectedContent = await office.readContent(projectId);
        expect(await office.merge(archivePath)).toMatchObject(NO_CHANGES);
        expect(await office.readContent(projectId)).toEqual(expectedContent);
      },
    ),
    RUN_OPTIONS,
  ));

it('gives the crew the same project when the merged archive is sent back', () =>
  fc.assert(
    fc.asyncProperty(
      historyArbitrary,
      historyArbitrary,
      async (officeHistory, crewHistory) => {
        const {office, crew, projectId, archivePath} = await createEditedPhones(
          officeHistory,
          crewHistory,
        );
        await office.merge(archivePath, choosePreferredSide);
        expect(
          (await crew.merge(await office.share(projectId))).conflicts,
        ).toEqual([]);
        expect(await crew.readContent(projectId)).toEqual(
          await office.readContent(projectId),
        );
      },
    ),
    RUN_OPTIONS,
  ));

it('gives the same result for three crews in any order', () =>
  fc.assert(
    fc.asyncProperty(
      fc.tuple(historyArbitrary, historyArbitrary, historyArbitrary),
      fc.constantFrom([0, 2, 1], [1, 0, 2], [1, 2, 0], [2, 0, 1], [2, 1, 0]),
      async (histories, otherOrder) => {
        const origin = await TestPhone.create();
        const project = await origin.createPoleProject();
        const archivePaths: string[] = [];
        for (const history of histories) {
          const crew = await origin.handOver(project.projectId);
          await applyHistory(crew, project, history);
          archivePaths.push(await crew.share(project.projectId));
        }
        const mergeInOrder = async (order: readonly number[]) => {
          const office = await origin.handOver(project.projectId);
          for (const crewIndex of order) {
            await office.merge(archivePaths[crewIndex], choosePreferredSide);
          }
          return office.readContent(project.projectId);
        };
        expect(await mergeInOrder(otherOrder)).toEqual(
          await mergeInOrder([0, 1, 2]),
        );
      },
    ),
    RUN_OPTIONS,
  ));

it('returns to the state before a merge when it is undone', () =>
  fc.assert(
    fc.asyncProperty(
      historyArbitrary,
      historyArbitrary,
      async (officeHistory, crewHistory) => {
        const {office, projectId, archivePath} = await createEditedPhones(
          officeHistory,
          crewHistory,
        );
        const expectedContent = await office.readContent(projectId);
        await office.merge(archivePath, () => 'incoming');
        await undoLastMerge(office, projectId);
        expect(await office.readContent(projectId)).toEqual(expectedContent);
      },
    ),
    RUN_OPTIONS,
  ));
