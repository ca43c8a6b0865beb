import {screen, userEvent} from '@testing-library/react-native';
import {useState} from 'react';
import {Button} from 'react-native';

import {createTestContext} from '../../dev/testing/createTestContext';
import {renderWithRuntime} from '../../dev/testing/renderWithRuntime';

import {useKeepScreenAwake} from './useKeepScreenAwake';

function AwakeRequest({name}: {name: string}) {
  const [isNeeded, setIsNeeded] = useState(true);
  useKeepScreenAwake(isNeeded);
  return <Button title={name} onPress={() => setIsNeeded(false)} />;
}

it('keeps the screen awake until the last request ends', async () => {
  const context = await createTestContext();
  const {phone} = context.simulator;
  await renderWithRuntime(
    <>
      <AwakeRequest name="stakeout" />
      <AwakeRequest name="average" />
    </>,
    context,
  );
  await userEvent.press(screen.getByRole('button', {name: 'average'}));
  expect(phone.get().isScreenAwake).toBe(true);
  await userEvent.press(screen.getByRole('button', {name: 'stakeout'}));
  expect(phone.get().isScreenAwake).toBe(false);
});
