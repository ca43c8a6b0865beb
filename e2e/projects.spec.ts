import {
  createProject,
  expect,
  getButton,
  getField,
  getText,
  openApp,
  test,
  updatePhone,
} from './support/app';

test('invites a new user to create a project', async ({page}) => {
  await expect(getText(page, 'Create your first project')).toBeVisible();
});

test('keeps a project after a restart', async ({page}) => {
  await createProject(page, 'Plot A');
  await openApp(page);
  await expect(getButton(page, 'Open Plot A')).toBeVisible();
});

test('renames a project', async ({page}) => {
  await createProject(page, 'Plot A');
  await getButton(page, 'Back').click();
  await getButton(page, 'Actions for Plot A').click();
  await getButton(page, 'Rename').click();
  await getField(page, 'Project name').fill('Plot B');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Open Plot B')).toBeVisible();
});

test('finds a project by part of its name', async ({page}) => {
  for (const name of ['Żółw survey', 'Plot A']) {
    await createProject(page, name);
    await getButton(page, 'Back').click();
  }
  await getButton(page, 'Search projects').click();
  await getField(page, 'Search projects').fill('żółw');
  await expect(getButton(page, /^Open .+ (survey|A)$/)).toHaveText([
    /Żółw survey/,
  ]);
});

test('deletes a project only after its name is typed', async ({page}) => {
  await createProject(page, 'Plot A');
  await getButton(page, 'Back').click();
  await getButton(page, 'Actions for Plot A').click();
  await getButton(page, 'Delete').click();
  await expect(getButton(page, 'Delete project')).toBeDisabled();
  await getField(page, 'Project name').fill('Plot A');
  await getButton(page, 'Delete project').click();
  await expect(getText(page, 'Create your first project')).toBeVisible();
});

test('keeps the typed name when the storage is full', async ({page}) => {
  await updatePhone(page, {isDiskFull: true});
  await getButton(page, 'New project').click();
  await getField(page, 'Project name').fill('Plot A');
  await getButton(page, 'Create').click();
  await expect(getText(page, /storage is full/)).toBeVisible();
  await expect(getField(page, 'Project name')).toHaveValue('Plot A');
});
