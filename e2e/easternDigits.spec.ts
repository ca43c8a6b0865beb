import {
  createProject,
  expect,
  getButton,
  getField,
  getText,
  test,
} from './support/app';
import {openTool, waitForPosition} from './support/map';

test('coordinates typed in Arabic and Persian digits are read back', async ({
  page,
}) => {
  await createProject(page, 'Plot A');
  await waitForPosition(page);
  await openTool(page, 'Waypoint');
  await getButton(page, 'Type').click();
  await getField(page, 'Zone and hemisphere').fill('٣٣N');
  await getField(page, 'Easting').fill('٤٨٢٣٥٠٫٢٥');
  await getField(page, 'Northing').fill('۵۶۰۴۱۶۰٫۵');
  await getButton(page.getByRole('dialog'), 'Done').click();

  await expect(
    getText(page, /E\s482\s350\.25\s+N\s5\s604\s160\.50/).first(),
  ).toBeVisible();
});
