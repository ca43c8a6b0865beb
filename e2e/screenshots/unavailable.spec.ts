import {createProject, updatePhone} from '../support/app';
import {getChoice} from '../support/forms';
import {openMoreItem} from '../support/map';
import {pressButtons, test} from './support/capture';

test('offline and without permissions', async ({page, capture}) => {
  await updatePhone(page, {
    isOffline: true,
    permissions: {
      location: 'blocked',
      bluetooth: 'blocked',
      camera: 'blocked',
      notifications: 'blocked',
    },
  });
  await createProject(page, 'Plot A');
  await capture('map');
  await pressButtons(page, /^GNSS: /);
  await capture('gnss');
  await pressButtons(page, 'Back');
  await openMoreItem(page, 'Compass and AR');
  await getChoice(page, 'AR camera').click();
  await capture('ar');
  for (const [stateName, itemName] of [
    ['table-empty', 'Attribute table'],
    ['export-empty', 'Export'],
  ]) {
    await pressButtons(page, 'Back');
    await openMoreItem(page, itemName);
    await capture(stateName);
  }
});
