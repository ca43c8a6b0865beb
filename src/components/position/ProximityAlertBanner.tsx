import {useAtom} from 'jotai';
import BellRing from 'lucide-react-native/icons/bell-ring';
import X from 'lucide-react-native/icons/x';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, Pressable, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {firedAlertsAtom} from '@/atoms/firedAlerts';
import {Text} from '@/components/Text';
import {colors, shadows} from '@/constants/theme';

/** Shows the newest proximity alert above every screen until it is pressed. */
export function ProximityAlertBanner() {
  const {t} = useTranslation('alerts');
  const [firedAlerts, setFiredAlerts] = useAtom(firedAlertsAtom);
  const {top} = useSafeAreaInsets();
  const alert = firedAlerts.at(-1);

  useEffect(() => {
    if (alert) {
      AccessibilityInfo.announceForAccessibility(
        `${alert.title}\n${alert.body}`,
      );
    }
  }, [alert]);

  if (!alert) {
    return null;
  }
  return (
    <View
      role="alert"
      pointerEvents="box-none"
      className="absolute inset-x-0 items-center px-3"
      style={{top: top + 2}}>
      <Pressable
        role="button"
        aria-label={t('dismiss')}
        accessibilityHint={alert.title}
        style={shadows.floating}
        className="min-h-16 w-full max-w-md flex-row items-center gap-3 rounded-card bg-danger px-4 py-1.5 active:bg-danger-pressed"
        onPress={() => setFiredAlerts(firedAlerts.slice(0, -1))}>
        <BellRing size={28} color={colors.white} />
        <View className="flex-1">
          <Text
            maxFontSizeMultiplier={1.4}
            numberOfLines={2}
            className="font-bold text-header text-white">
            {alert.title}
          </Text>
          <Text maxFontSizeMultiplier={1.4} className="font-medium text-white">
            {alert.body}
          </Text>
        </View>
        <X size={24} color={colors.white} />
      </Pressable>
    </View>
  );
}
