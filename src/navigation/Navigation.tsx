import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ComponentType, ReactElement} from 'react';

import {ErrorBoundary} from '@/components/feedback/ErrorBoundary';
import {AppBar} from '@/components/layout/AppBar';
import {ProximityAlertBanner} from '@/components/position/ProximityAlertBanner';
import {colors} from '@/constants/theme';
import {useRuntime} from '@/hooks/useRuntime';
import {useSetting} from '@/hooks/useSetting';
import {ORIENTATION_SETTING} from '@/models/orientation';

import type {RouteParams} from './routes';
import {SCREENS} from './routes';

const Stack = createNativeStackNavigator<RouteParams>();

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.brand,
    background: colors.white,
  },
};

function renderScreenLayout({children}: {children: ReactElement}) {
  return <ErrorBoundary header={<AppBar title="" />}>{children}</ErrorBoundary>;
}

export function Navigation() {
  const {value: orientation} = useSetting(ORIENTATION_SETTING);
  const {locale} = useRuntime().services;
  return (
    <NavigationContainer
      direction={locale.isRightToLeft() ? 'rtl' : 'ltr'}
      theme={NAVIGATION_THEME}
      documentTitle={{enabled: false}}>
      <Stack.Navigator
        initialRouteName="Projects"
        screenLayout={renderScreenLayout}
        screenOptions={{headerShown: false, orientation}}>
        {Object.entries(SCREENS).map(([name, component]) => (
          <Stack.Screen
            key={name}
            name={name as keyof RouteParams}
            component={component as ComponentType}
          />
        ))}
      </Stack.Navigator>
      <ProximityAlertBanner />
    </NavigationContainer>
  );
}
