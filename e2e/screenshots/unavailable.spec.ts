import {
  createProject,
  getButton,
  loadSampleProject,
  openProject,
  updatePhone,
} from '../support/app';
import {getChoice} from '../support/forms';
import {openGnssTab} from '../support/gnss';
import {openTool, showFeature} from '../support/map';
import {updateSurvey} from '../support/stakeout';
import {closeSheet, pressButtons, test} from './support/capture';
import {interceptStorage} from './support/interceptStorage';

test.beforeEach(({page}) =>
  updatePhone(page, {
    isOffline: true,
    permissions: {
      location: 'blocked',
      bluetooth: 'blocked',
      camera: 'blocked',
      notifications: 'blocked',
    },
  }),
);

test('recording offline and without permissions', async ({page, capture}) => {
  await createProject(page, 'Plot A');
  await capture('map');
  await pressButtons(page, 'Track');
  await capture('track');
  await pressButtons(page, 'Close', 'Waypoint');
  await capture('waypoint');
  await pressButtons(page, 'Add point', 'Camera');
  await capture('camera');
});

test('guidance without a position or a compass', async ({page, capture}) => {
  await loadSampleProject(page);
  await openProject(page, 'Plot A');
  await pressButtons(page, /^GNSS: /);
  await capture('gnss');
  await openGnssTab(page, 'Receiver');
  await pressButtons(page, 'Add a receiver');
  await capture('bluetooth');
  await closeSheet(page);
  await pressButtons(page, 'Back');
  await showFeature(page, 'Corner 1');
  await pressButtons(page, 'Form');
  await capture('locked');
  await pressButtons(page, 'Back', 'Stake out');
  await capture('stakeout');
  await pressButtons(page, 'Back', 'Compass');
  await updateSurvey(page, {isCompassMissing: true});
  await getChoice(page, 'AR camera').click();
  await capture('ar');
});

test('slow and failing storage', async ({page, capture}) => {
  const storage = await interceptStorage(page);
  await loadSampleProject(page);
  await openProject(page, 'North ridge line');
  storage.hold(/FROM stakedPoints/);
  await openTool(page, 'Stakeout');
  await capture('stakeout-loading');
  storage.release();
  await pressButtons(page, 'Back');
  await showFeature(page, 'P-043');
  storage.fail(/FROM schemas/);
  await pressButtons(page, 'Edit');
  await getButton(page, 'Try again').waitFor();
  await capture('editor-error');
});
