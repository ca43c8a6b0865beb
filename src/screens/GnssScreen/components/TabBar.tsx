import {useTranslation} from 'react-i18next';
import {Pressable, ScrollView, View} from 'react-native';

import {mergeClassNames} from '@/components/mergeClassNames';
import {Text} from '@/components/Text';
import {useIsNarrow} from '@/hooks/useIsNarrow';

const TAB_NAMES = ['sky', 'receiver', 'ntrip', 'average', 'log'] as const;

export type TabName = (typeof TAB_NAMES)[number];

interface TabBarProps {
  value: TabName;
  onChange: (name: TabName) => void;
}

export function TabBar({value, onChange}: TabBarProps) {
  const {t} = useTranslation('gnss');
  const isNarrow = useIsNarrow();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerClassName={isNarrow ? 'grow px-2' : 'grow px-5'}>
      <View role="tablist" className="grow flex-row border-b border-divider">
        {TAB_NAMES.map(name => (
          <Pressable
            key={name}
            role="tab"
            aria-selected={name === value}
            onPress={() => onChange(name)}
            className={mergeClassNames(
              'min-h-[52px] min-w-12 grow items-center justify-center border-b-[3px] px-1 pt-1 active:bg-page',
              name === value ? 'border-brand' : 'border-transparent',
            )}>
            <Text
              maxFontSizeMultiplier={1.4}
              className={mergeClassNames(
                'font-semibold text-small',
                name === value ? 'text-brand' : 'text-secondary',
              )}>
              {t(`tabs.${name}`)}
            </Text>
          </Pressable>
        ))}
      </View>
    </ScrollView>
  );
}
