import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ComponentType, ReactElement} from 'react';

import {ErrorBoundary} from '@/components/feedback/ErrorBoundary';
import {AppBar} from '@/components/layout/AppBar';
import {OrientationLockContext} from '@/hooks/useOrientationLock';
import {useSetting} from '@/hooks/useSetting';
import {ORIENTATION_SETTING} from '@/models/orientation';

import type {RouteParams, SCREENS} from './routes';

const Stack = createNativeStackNavigator<RouteParams>();

function renderScreenLayout({children}: {children: ReactElement}) {
  return <ErrorBoundary header={<AppBar title="" />}>{children}</ErrorBoundary>;
}

/** Opens on the first of `screens`, and holds every screen and sheet in the orientation chosen in Settings. */
export function ScreenStack({screens}: {screens: Partial<typeof SCREENS>}) {
  const {value: orientation} = useSetting(ORIENTATION_SETTING);
  return (
    <OrientationLockContext value={orientation}>
      <Stack.Navigator
        screenLayout={renderScreenLayout}
        screenOptions={{
          headerShown: false,
          orientation,
          // On iOS 26 a swipe anywhere goes back by default, also one that pans a map or a table.
          fullScreenGestureEnabled: false,
        }}>
        {Object.entries(screens).map(([name, component]) => (
          <Stack.Screen
            key={name}
            name={name as keyof RouteParams}
            component={component as ComponentType}
          />
        ))}
      </Stack.Navigator>
    </OrientationLockContext>
  );
}
