import {DefaultTheme, NavigationContainer} from '@react-navigation/native';

import {ProximityAlertBanner} from '@/components/position/ProximityAlertBanner';
import {colors} from '@/constants/theme';
import {useRuntime} from '@/hooks/useRuntime';

import {SCREENS} from './routes';
import {ScreenStack} from './ScreenStack';

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.brand,
    background: colors.white,
  },
};

export function Navigation() {
  const {locale} = useRuntime().services;
  return (
    <NavigationContainer
      direction={locale.isRightToLeft() ? 'rtl' : 'ltr'}
      theme={NAVIGATION_THEME}
      documentTitle={{enabled: false}}>
      <ScreenStack screens={SCREENS} />
      <ProximityAlertBanner />
    </NavigationContainer>
  );
}
