import {screen, userEvent} from '@testing-library/react-native';

import {createProject} from '@/database/projects';

import {createTestContext} from '../../../../dev/testing/createTestContext';
import {renderWithRuntime} from '../../../../dev/testing/renderWithRuntime';
import {DeleteProjectSheet} from './DeleteProjectSheet';

async function typeProjectName(name: string): Promise<void> {
  const context = await createTestContext();
  const project = await context.database.write(transaction =>
    createProject(transaction, 'Plot A'),
  );
  await renderWithRuntime(
    <DeleteProjectSheet isVisible onClose={jest.fn()} project={project} />,
    context,
  );
  await userEvent.type(screen.getByLabelText('Project name'), name);
}

it('keeps the delete button disabled for another project’s name', async () => {
  await typeProjectName('Plot B');
  expect(screen.getByRole('button', {name: 'Delete project'})).toBeDisabled();
});

it('accepts the name with the space that a keyboard suggestion adds', async () => {
  await typeProjectName('Plot A ');
  expect(screen.getByRole('button', {name: 'Delete project'})).toBeEnabled();
});
