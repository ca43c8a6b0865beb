import {NavigationContainer} from '@react-navigation/native';
import {render} from '@testing-library/react-native';
import type {ReactElement} from 'react';

import {ToastHost} from '@/components/feedback/ToastHost';
import {RuntimeProvider} from '@/components/RuntimeProvider';
import {startControllers} from '@/runtime/AppRuntime';

import {addCleanup} from './cleanup';
import type {TestContext} from './createTestContext';

/** Starts the controllers on `context` and renders `element` inside the app's providers. */
export async function renderWithRuntime(
  element: ReactElement,
  context: TestContext,
): Promise<void> {
  const runtime = await startControllers(context);
  addCleanup(runtime.stop);
  const {unmount} = render(
    <RuntimeProvider runtime={runtime} restart={async () => {}}>
      <NavigationContainer>{element}</NavigationContainer>
      <ToastHost />
    </RuntimeProvider>,
  );
  addCleanup(unmount);
}
