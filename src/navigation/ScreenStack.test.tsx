import {screen, userEvent, waitFor} from '@testing-library/react-native';
import {Modal} from 'react-native';
import {ScreenStackItem} from 'react-native-screens';

import {writeSetting} from '@/database/settings';
import type {OrientationLock} from '@/models/orientation';
import {ORIENTATION_SETTING} from '@/models/orientation';
import {DisplaySection} from '@/screens/SettingsScreen/components/DisplaySection';

import {createTestContext} from '../../dev/testing/createTestContext';
import {renderWithRuntime} from '../../dev/testing/renderWithRuntime';
import {ScreenStack} from './ScreenStack';

async function renderSettings(lock: OrientationLock): Promise<void> {
  const context = await createTestContext();
  await context.database.write(transaction =>
    writeSetting(transaction, ORIENTATION_SETTING, lock),
  );
  await renderWithRuntime(
    <ScreenStack screens={{Settings: DisplaySection}} />,
    context,
  );
}

function getOrientationSheet() {
  return screen.UNSAFE_getAllByType(Modal).find(modal => modal.props.visible)!;
}

it('gives the native screen the orientation that the user picks', async () => {
  await renderSettings('default');
  await userEvent.press(screen.getByRole('button', {name: 'Orientation'}));
  const sheet = getOrientationSheet();
  await userEvent.press(screen.getByRole('radio', {name: 'Landscape'}));
  sheet.props.onDismiss();
  await waitFor(() =>
    expect(
      screen.UNSAFE_getByType(ScreenStackItem).props.screenOrientation,
    ).toBe('landscape'),
  );
});

it('keeps a sheet in the locked orientation', async () => {
  await renderSettings('portrait_up');
  await screen.findByText('Portrait');
  await userEvent.press(screen.getByRole('button', {name: 'Orientation'}));
  expect(getOrientationSheet().props.supportedOrientations).toEqual([
    'portrait',
  ]);
});
