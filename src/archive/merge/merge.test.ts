import {folderTable} from '@/database/folders';
import {layerTable, listLayers} from '@/database/layers';
import {schemaTable} from '@/database/schemas';
import {createAttributeField} from '@/models/attributeSchema';
import {createId} from '@/models/id';

import {TestPhone} from '../../../dev/testing/TestPhone';
import {purgeExpiredDeletions} from '../purgeExpiredDeletions';
import {undoLastMerge} from './undoLastMerge';

const TWO_MONTHS_MS = 60 * 24 * 3600 * 1000;

async function createOfficeAndCrew() {
  const office = await TestPhone.create();
  const project = await office.createPoleProject();
  const crew = await office.handOver(project.projectId);
  const [poleId] = project.featureIds;
  const shareFromCrew = () => crew.share(project.projectId);
  return {office, crew, project, poleId, shareFromCrew, ...project};
}

afterEach(() => jest.restoreAllMocks());

describe('fields', () => {
  it('combines edits to different attributes of one feature', async () => {
    const {office, crew, poleId, shareFromCrew} = await createOfficeAndCrew();
    await office.editFeature(poleId, {attributes: {material: 'steel'}});
    await crew.editFeature(poleId, {
      attributes: {material: 'wood', height: '9'},
    });
    await office.merge(await shareFromCrew());
    expect((await office.getFeature(poleId)).attributes).toEqual({
      material: 'steel',
      height: '9',
    });
  });

  it('reports both values when two crews edit the same field', async () => {
    const {office, crew, poleId, shareFromCrew} = await createOfficeAndCrew();
    await office.editFeature(poleId, {note: 'leaning'});
    await crew.editFeature(poleId, {note: 'rotten'});
    const {conflicts} = await office.merge(await shareFromCrew());
    expect(conflicts).toMatchObject([
      {field: 'note', localValue: 'leaning', incomingValue: 'rotten'},
    ]);
  });

  it('passes a resolved conflict back to the crew without asking again', async () => {
    const {office, crew, poleId, projectId, shareFromCrew} =
      await createOfficeAndCrew();
    await office.editFeature(poleId, {note: 'leaning'});
    await crew.editFeature(poleId, {note: 'rotten'});
    await office.merge(await shareFromCrew(), () => 'local');
    await crew.merge(await office.share(projectId), () => 'local');
    expect((await crew.getFeature(poleId)).note).toBe('leaning');
  });

  it('takes a later edit from a phone whose clock is years behind', async () => {
    const {office, crew, poleId, shareFromCrew} = await createOfficeAndCrew();
    jest.spyOn(Date, 'now').mockReturnValue(Date.UTC(2001, 0, 1));
    await crew.editFeature(poleId, {note: 'rotten'});
    jest.restoreAllMocks();
    await office.merge(await shareFromCrew());
    expect((await office.getFeature(poleId)).note).toBe('rotten');
  });

  it('keeps the form fields that each crew added', async () => {
    const {office, crew, schemaId, shareFromCrew} = await createOfficeAndCrew();
    for (const [phone, name] of [
      [office, 'Owner'],
      [crew, 'Crossarms'],
    ] as const) {
      const {fields} = await schemaTable.rows.get(phone.database, schemaId);
      const newField = createAttributeField(createId(), name, 'text');
      await phone.write(transaction =>
        schemaTable.update(transaction, schemaId, {
          fields: [...fields, newField],
        }),
      );
    }
    await office.merge(await shareFromCrew());
    const {fields} = await schemaTable.rows.get(office.database, schemaId);
    expect(fields.map(field => field.name).sort()).toEqual([
      'Crossarms',
      'Owner',
      'height',
      'material',
    ]);
  });

  it('keeps the photos that each crew took of one feature', async () => {
    const {office, crew, poleId, projectId, shareFromCrew} =
      await createOfficeAndCrew();
    await office.addPhoto(projectId, poleId, 'north side');
    await crew.addPhoto(projectId, poleId, 'south side');
    await office.merge(await shareFromCrew());
    expect(await office.readPhotos(projectId)).toEqual([
      'north side',
      'south side',
    ]);
  });

  it('leaves one folder at the top when two crews move folders into each other', async () => {
    const {office, crew, projectId, shareFromCrew} =
      await createOfficeAndCrew();
    const createFolder = (name: string) =>
      office.write(transaction =>
        folderTable.create(transaction, projectId, {
          name,
          parentId: null,
          isVisible: true,
        }),
      );
    const [east, west] = [
      await createFolder('East'),
      await createFolder('West'),
    ];
    await crew.merge(await office.share(projectId));
    await office.write(transaction =>
      folderTable.update(transaction, east.id, {parentId: west.id}),
    );
    await crew.write(transaction =>
      folderTable.update(transaction, west.id, {parentId: east.id}),
    );
    await office.merge(await shareFromCrew());
    const folders = await folderTable.list(office.database, projectId);
    expect(folders.filter(folder => folder.parentId === null)).toHaveLength(1);
  });
});

describe('deletions', () => {
  it('counts what is added, changed and deleted', async () => {
    const {office, crew, project, featureIds, shareFromCrew} =
      await createOfficeAndCrew();
    await crew.addFeature(project, 'P-4');
    await crew.editFeature(featureIds[0], {name: 'P-1a'});
    await crew.editFeature(featureIds[1], {deletedAt: Date.now()});
    expect((await office.merge(await shareFromCrew())).counts).toEqual({
      added: 1,
      changed: 1,
      deleted: 1,
    });
  });

  it('asks when one crew edits what the other deleted', async () => {
    const {office, crew, poleId, shareFromCrew} = await createOfficeAndCrew();
    await office.editFeature(poleId, {note: 'leaning'});
    await crew.editFeature(poleId, {deletedAt: Date.now()});
    expect((await office.merge(await shareFromCrew())).conflicts).toMatchObject(
      [{field: 'deletedAt'}],
    );
  });

  it('asks when one crew photographs a feature in a layer that the other deleted', async () => {
    const {office, crew, poleId, projectId, layerId, shareFromCrew} =
      await createOfficeAndCrew();
    await office.write(transaction =>
      layerTable.markDeleted(transaction, layerId),
    );
    await crew.addPhoto(projectId, poleId, 'south side');
    const {conflicts} = await office.merge(await shareFromCrew());
    expect(conflicts).toMatchObject([
      {tableName: 'layers', field: 'deletedAt'},
    ]);
  });

  it('does not bring a purged feature back from an older archive', async () => {
    const {office, poleId, projectId, shareFromCrew} =
      await createOfficeAndCrew();
    await office.editFeature(poleId, {deletedAt: Date.now()});
    await purgeExpiredDeletions(office, Date.now() + TWO_MONTHS_MS);
    await office.merge(await shareFromCrew());
    expect(await office.readContent(projectId)).not.toHaveProperty(poleId);
  });

  it('deletes a feature of which the archive has only a tombstone', async () => {
    const {office, crew, poleId, shareFromCrew} = await createOfficeAndCrew();
    await crew.editFeature(poleId, {deletedAt: Date.now()});
    await purgeExpiredDeletions(crew, Date.now() + TWO_MONTHS_MS);
    await office.merge(await shareFromCrew());
    expect((await office.getFeature(poleId)).deletedAt).not.toBeNull();
  });

  it('brings a purged layer back whole when the user keeps a crew’s work in it', async () => {
    const {office, crew, project, projectId, layerId, shareFromCrew} =
      await createOfficeAndCrew();
    await office.write(transaction =>
      layerTable.markDeleted(transaction, layerId),
    );
    await purgeExpiredDeletions(office, Date.now() + TWO_MONTHS_MS);
    await crew.addFeature(project, 'P-4');
    await office.merge(await shareFromCrew(), () => 'incoming');
    expect(await office.readContent(projectId)).toEqual(
      await crew.readContent(projectId),
    );
  });

  it('leaves a purged layer away when an older archive still has it', async () => {
    const {office, projectId, layerId, shareFromCrew} =
      await createOfficeAndCrew();
    await office.write(transaction =>
      layerTable.markDeleted(transaction, layerId),
    );
    await purgeExpiredDeletions(office, Date.now() + TWO_MONTHS_MS);
    const preview = await office.merge(await shareFromCrew());
    expect(preview).toMatchObject({
      counts: {added: 0, changed: 0, deleted: 0},
      conflicts: [],
    });
    expect(await listLayers(office.database, projectId)).toEqual([]);
  });
});

describe('undo', () => {
  it('keeps an edit made after the merge', async () => {
    const {office, crew, project, projectId, shareFromCrew} =
      await createOfficeAndCrew();
    const addedId = await crew.addFeature(project, 'P-4');
    await office.merge(await shareFromCrew());
    await office.editFeature(addedId, {note: 'checked'});
    await undoLastMerge(office, projectId);
    expect((await office.getFeature(addedId)).note).toBe('checked');
  });

  it('keeps the geometry of a feature whose note it takes back', async () => {
    const {office, crew, poleId, projectId, shareFromCrew} =
      await createOfficeAndCrew();
    const expectedFeature = await office.getFeature(poleId);
    await crew.editFeature(poleId, {note: 'rotten'});
    await office.merge(await shareFromCrew());
    await undoLastMerge(office, projectId);
    expect(await office.getFeature(poleId)).toEqual(expectedFeature);
  });

  it('lets the same archive be merged again', async () => {
    const {office, crew, poleId, projectId, shareFromCrew} =
      await createOfficeAndCrew();
    await crew.editFeature(poleId, {note: 'rotten'});
    const archivePath = await shareFromCrew();
    await office.merge(archivePath);
    await undoLastMerge(office, projectId);
    await office.merge(archivePath);
    expect((await office.getFeature(poleId)).note).toBe('rotten');
  });
});
