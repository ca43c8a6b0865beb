import {
  createFormLayer,
  createTestField,
  createWaypointDraft,
} from '../../../dev/testing/createFormLayer';
import {updateFeature} from '@/database/features/editFeatures';
import {listFeaturePhotos} from '@/database/photos';
import {TODAY} from '@/models/attributeSchema';
import {addFormPhoto} from '@/photos/addFormPhoto';
import {listFormPhotos, recordPhotoEdit} from '@/photos/photoEdits';
import {resolvePhotoPath} from '@/photos/storePhoto';

import type {FormEdits} from './formEdits';
import {prepareNewFeature} from './newFeature';
import type {OpenForm} from './openForm';
import {
  discardForm,
  findInterruptedForm,
  saveForm,
  storeOpenForm,
} from './openForm';

const FIELDS = [
  createTestField('material', 'list', {keepsLastValue: true}),
  createTestField('arms', 'integer', {defaultValue: 1}),
  createTestField('height', 'decimal'),
  createTestField('repair', 'boolean'),
];

// As an import or a merge can leave them: off the list, mistyped, and without a field.
const IRREGULAR_ATTRIBUTES = {
  material: ' larch ',
  arms: 'n/a',
  height: 1.2345678901234e-9,
  orphan: 7,
};

const PHOTO_BYTES = new Uint8Array([0xff, 0xd8, 0xff, 1, 2, 3]);

async function setUpForms(fields = FIELDS) {
  const fixture = await createFormLayer(fields, [
    {name: ' P-041 ', attributes: IRREGULAR_ATTRIBUTES},
  ]);
  const {context, database, projectId, layer, features} = fixture;
  const {files} = context.services;
  return {
    ...fixture,
    stored: features[0],
    editStored: (edits: FormEdits): OpenForm => ({
      projectId,
      featureId: features[0].id,
      newFeature: null,
      edits,
    }),
    async editNew(edits: FormEdits = {}) {
      const draft = createWaypointDraft(layer.id);
      const newFeature = await prepareNewFeature(database, draft);
      return {projectId, featureId: newFeature.id, newFeature, edits};
    },
    async addPhoto(form: OpenForm) {
      const path = `${files.documentsDirectory}/taken.jpg`;
      await files.writeFile(path, PHOTO_BYTES);
      await addFormPhoto(context, form, path, {takenAt: 5, lat: 50, lon: 14});
    },
    listPhotoFiles: () =>
      files.listDirectory(resolvePhotoPath(files, projectId, 'photos')),
  };
}

describe('saving', () => {
  it('leaves every untouched value as it was', async () => {
    const {context, stored, editStored} = await setUpForms();
    const saved = await saveForm(context, editStored({note: 'Leaning'}));
    expect(saved).toEqual({
      ...stored,
      note: 'Leaning',
      updatedAt: expect.any(Number),
    });
  });

  it('keeps a change made to another field while the form was open', async () => {
    const {context, database, stored, editStored} = await setUpForms();
    const form = editStored({attributes: {repair: 'false'}});
    await database.write(transaction =>
      updateFeature(transaction, stored.id, {attributes: {height: 12}}),
    );
    const saved = await saveForm(context, form);
    expect(saved.attributes).toEqual({height: 12, repair: false});
  });

  it('removes a value that the user cleared', async () => {
    const {context, editStored} = await setUpForms();
    const saved = await saveForm(context, editStored({attributes: {arms: ''}}));
    expect(saved.attributes).not.toHaveProperty('arms');
  });
});

describe('a new feature', () => {
  it('repeats only the kept values of the last one saved', async () => {
    const {context, editNew} = await setUpForms();
    const attributes = {material: 'Steel', arms: '3', height: '9'};
    await saveForm(context, await editNew({attributes}));
    const {newFeature} = await editNew();
    expect(newFeature.attributes).toEqual({material: 'Steel', arms: 1});
  });

  it("starts a date at the phone's calendar day", async () => {
    const {editNew} = await setUpForms([
      createTestField('seen', 'date', {defaultValue: TODAY}),
    ]);
    const lateEvening = new Date(2027, 0, 10, 23, 59).getTime();
    const clock = jest.spyOn(Date, 'now').mockReturnValue(lateEvening);
    const {newFeature} = await editNew();
    clock.mockRestore();
    expect(newFeature.attributes).toEqual({seen: '2027-01-10'});
  });
});

describe('an interrupted form', () => {
  it('comes back with its geometry and invalid text', async () => {
    const {database, projectId, editNew} = await setUpForms();
    const form = await editNew({attributes: {arms: '3.'}});
    await database.write(transaction => storeOpenForm(transaction, form));
    expect(await findInterruptedForm(database, projectId)).toEqual(form);
  });

  it('does not come back when nothing was changed', async () => {
    const {database, projectId, editStored} = await setUpForms();
    await database.write(transaction =>
      storeOpenForm(transaction, editStored({})),
    );
    expect(await findInterruptedForm(database, projectId)).toBeNull();
  });

  it('does not come back once it is saved', async () => {
    const {context, database, projectId, editNew} = await setUpForms();
    const form = await editNew();
    await database.write(transaction => storeOpenForm(transaction, form));
    await saveForm(context, form);
    expect(await findInterruptedForm(database, projectId)).toBeNull();
  });
});

describe('photos', () => {
  it('links a photo, with its time and position, on saving', async () => {
    const {context, database, editNew, addPhoto} = await setUpForms();
    const form = await editNew();
    await addPhoto(form);
    await saveForm(context, form);
    expect(await listFeaturePhotos(database, [form.featureId])).toMatchObject([
      {takenAt: 5, lat: 50, lon: 14},
    ]);
  });

  it('removes the files of a discarded form', async () => {
    const {context, editNew, addPhoto, listPhotoFiles} = await setUpForms();
    const form = await editNew();
    await addPhoto(form);
    await discardForm(context, form);
    expect(await listPhotoFiles()).toEqual([]);
  });

  it('keeps a stored photo whose removal is discarded', async () => {
    const {context, database, projectId, editStored, addPhoto, listPhotoFiles} =
      await setUpForms();
    const form = editStored({});
    await addPhoto(form);
    await saveForm(context, form);
    const [photo] = await listFormPhotos(database, form);
    await database.write(transaction =>
      recordPhotoEdit(transaction, projectId, photo, {isRemoved: true}),
    );
    await discardForm(context, form);
    expect(await listFormPhotos(database, form)).toEqual([photo]);
    expect(await listPhotoFiles()).toHaveLength(1);
  });
});
