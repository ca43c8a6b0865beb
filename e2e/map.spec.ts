import {
  createProject,
  expect,
  getButton,
  getField,
  getText,
  loadSampleProject,
  openProject,
  test,
  updatePhone,
} from './support/app';
import {
  addWaypoint,
  longPressMap,
  saveFeature,
  showFeature,
  startWaypoint,
  tapMap,
  waitForPosition,
} from './support/map';

test('acceptance 1: a long press places a waypoint, and the card shows 1 feature', async ({
  page,
}) => {
  await createProject(page, 'Plot A');
  await waitForPosition(page);
  await longPressMap(page, [60, 40]);
  await saveFeature(page, 'Gate');
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Open Plot A')).toContainText('1 feature');
});

test('places a waypoint by hand without the location permission', async ({
  page,
}) => {
  await updatePhone(page, {
    permissions: {
      location: 'blocked',
      bluetooth: 'granted',
      camera: 'granted',
      notifications: 'granted',
    },
  });
  await createProject(page, 'Plot A');
  await getButton(page, 'Waypoint').click();
  await getButton(page, 'Add point').click();
  await saveFeature(page, 'Gate');
  await showFeature(page, 'Gate');
  await expect(getText(page, 'Waypoints')).toBeVisible();
});

test('records a repeat pole without typing', async ({page}) => {
  await loadSampleProject(page);
  await openProject(page, 'North ridge line');
  await startWaypoint(page);
  await page.getByRole('radio', {name: 'Steel'}).click();
  await getField(page, 'Crossarms').fill('2');
  await saveFeature(page, 'P-100');

  await getButton(page, 'Waypoint').click();
  await getButton(page, 'Save').click();

  await showFeature(page, 'P-101');
  await expect(getText(page, 'Steel')).toBeVisible();
});

test('records into the layer chosen on the map', async ({page}) => {
  await loadSampleProject(page);
  await openProject(page, 'Plot A');
  await getButton(page, 'Active layer: Waypoints').click();
  await expect(
    page.getByRole('radio', {name: 'Design corners'}),
  ).toBeDisabled();
  await getButton(page, 'New layer').click();
  await getField(page, 'Layer name').fill('Marks');
  await getButton(page, 'Create').click();
  await getButton(page, 'Active layer: Marks').waitFor();
  await addWaypoint(page, 'M-1');
  await showFeature(page, 'M-1');
  await expect(getText(page, 'Marks')).toBeVisible();
});

test('offers each feature under a tap', async ({page}) => {
  await createProject(page, 'Plot A');
  await addWaypoint(page, 'Gate');
  await addWaypoint(page, 'Post');
  await tapMap(page, [0, 0]);
  await page.getByRole('radio', {name: 'Gate'}).click();
  await expect(getButton(page, 'Actions for Gate')).toBeVisible();
});

test('goes to typed coordinates', async ({page}) => {
  await createProject(page, 'Plot A');
  await getButton(page, 'Search the map').click();
  await getField(page, 'Name, value or coordinates').fill('0, 15');
  await getButton(page, 'Go to coordinates').click();
  await expect(getText(page, /^E\s500\s000\.00\s+N\s0\.00$/)).toBeVisible();
});
