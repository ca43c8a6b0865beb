import {StatusBar, View} from 'react-native';

import {BrandMark} from '@/components/BrandMark';

/** Continues the native launch screen while the database opens. */
export function SplashScreen() {
  return (
    <View className="flex-1 items-center justify-center bg-brand">
      <StatusBar barStyle="light-content" />
      <BrandMark size={288} />
    </View>
  );
}
