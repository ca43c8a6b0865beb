import {useIsFocused, useNavigation} from '@react-navigation/native';
import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {DarkIconButton} from '@/components/buttons/DarkIconButton';
import {ArrowBack} from '@/components/directionalIcons';
import {mergeClassNames} from '@/components/mergeClassNames';
import {Text} from '@/components/Text';
import {useIsLandscape} from '@/hooks/useIsLandscape';

interface DarkScreenLayoutProps {
  title: string;
  /** White icon buttons at the end of the top bar. */
  actions?: ReactNode;
  /** Under the picture in portrait and beside it in landscape. */
  controls: ReactNode;
}

/** The frame of the screens that show a picture: camera, viewer and annotation. */
export function DarkScreenLayout({
  title,
  actions,
  controls,
  children,
}: PropsWithChildren<DarkScreenLayoutProps>) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isLandscape = useIsLandscape();
  const {top, bottom, left, right} = useSafeAreaInsets();
  const topBar = (
    <View className="min-h-14 flex-row items-center gap-1 px-2">
      <DarkIconButton
        icon={ArrowBack}
        label={t('actions.back')}
        onPress={navigation.goBack}
      />
      <Text
        role="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        className="flex-1 font-semibold text-header text-white">
        {title}
      </Text>
      {actions}
    </View>
  );
  return (
    <View
      className={mergeClassNames('flex-1 bg-ink', isLandscape && 'flex-row')}
      style={{
        paddingTop: top,
        paddingBottom: bottom,
        // The same on both sides, because a right-to-left layout swaps them.
        paddingHorizontal: Math.max(left, right),
      }}>
      {isFocused && <StatusBar barStyle="light-content" />}
      {!isLandscape && topBar}
      <View className="flex-1 overflow-hidden bg-black">{children}</View>
      <View className={isLandscape ? 'w-80 justify-between' : 'w-full'}>
        {isLandscape && topBar}
        <View className="w-full max-w-xl gap-3 self-center p-4">
          {controls}
        </View>
      </View>
    </View>
  );
}
