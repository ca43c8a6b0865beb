import type {LucideIcon} from 'lucide-react-native';
import {ScrollView, View} from 'react-native';

import {mergeClassNames} from '@/components/mergeClassNames';
import {Text} from '@/components/Text';
import {colors} from '@/constants/theme';

import type {Tone} from './tones';
import {TONES} from './tones';

interface SummaryCardProps {
  icon: LucideIcon;
  title: string;
  /** One line each. */
  details?: string[];
  tone?: Tone;
  /** Fills `ScreenLayout`'s side panel instead of heading the content. */
  isAside?: boolean;
}

/** What a screen is about, at a glance. */
export function SummaryCard({
  icon: Icon,
  title,
  details = [],
  tone = 'info',
  isAside = false,
}: SummaryCardProps) {
  const {background, color} = TONES[tone];
  const content = (
    <>
      <View
        className="h-14 w-14 items-center justify-center rounded-full"
        style={{backgroundColor: color}}>
        <Icon size={28} color={colors.white} />
      </View>
      <View className={isAside ? 'gap-0.5' : 'grow basis-44 gap-0.5'}>
        <Text
          role="heading"
          maxFontSizeMultiplier={1.5}
          className={mergeClassNames(
            'font-bold text-header',
            isAside && 'text-center',
          )}>
          {title}
        </Text>
        {details.map(detail => (
          <Text
            key={detail}
            className={mergeClassNames(
              'text-small',
              isAside && 'max-w-sm text-center',
            )}>
            {detail}
          </Text>
        ))}
      </View>
    </>
  );
  return isAside ? (
    <ScrollView
      className={`rounded-button ${background}`}
      contentContainerClassName="grow items-center justify-center gap-2 p-3">
      {content}
    </ScrollView>
  ) : (
    <View
      className={`mx-5 my-2 flex-row flex-wrap items-center gap-x-4 gap-y-2 rounded-card p-4 ${background}`}>
      {content}
    </View>
  );
}
