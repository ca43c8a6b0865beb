import {screen, userEvent} from '@testing-library/react-native';

import {createTestContext} from '../../dev/testing/createTestContext';
import {renderWithRuntime} from '../../dev/testing/renderWithRuntime';
import {NameSheet} from './NameSheet';

it('asks for a name when the field holds only spaces', async () => {
  await renderWithRuntime(
    <NameSheet
      isVisible
      onClose={jest.fn()}
      title="Rename"
      label="Name"
      submitLabel="Save"
      initialName="  "
      onSubmit={jest.fn()}
    />,
    await createTestContext(),
  );
  await userEvent.press(screen.getByRole('button', {name: 'Save'}));
  expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
});
