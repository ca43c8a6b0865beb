import {createFormLayer} from '../../dev/testing/createFormLayer';
import {updateFeature} from './features/editFeatures';
import {deleteFolder, folderTable, restoreFolder} from './folders';

async function deleteMiddleFolder() {
  const {database, projectId, features, listFeatures} = await createFormLayer(
    [],
    [{}],
  );
  const result = await database.write(async transaction => {
    const createFolder = (name: string, parentId: string | null) =>
      folderTable.create(transaction, projectId, {
        name,
        parentId,
        isVisible: true,
      });
    const top = await createFolder('Top', null);
    const middle = await createFolder('Middle', top.id);
    const bottom = await createFolder('Bottom', middle.id);
    await updateFeature(transaction, features[0].id, {folderId: middle.id});
    const contents = await deleteFolder(transaction, middle);
    return {top, middle, bottom, contents};
  });
  const getContainerIds = async () => [
    (await listFeatures())[0].folderId,
    (await folderTable.rows.get(database, result.bottom.id)).parentId,
  ];
  return {...result, database, getContainerIds};
}

it("moves a deleted folder's features and subfolders to its parent", async () => {
  const {top, getContainerIds} = await deleteMiddleFolder();
  expect(await getContainerIds()).toEqual([top.id, top.id]);
});

it('returns the contents to a restored folder', async () => {
  const {database, middle, contents, getContainerIds} =
    await deleteMiddleFolder();
  await database.write(transaction =>
    restoreFolder(transaction, middle.id, contents),
  );
  expect(await getContainerIds()).toEqual([middle.id, middle.id]);
});
