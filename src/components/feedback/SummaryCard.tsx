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
  const badge = (
    <View
      className="h-12 w-12 items-center justify-center rounded-full"
      style={{backgroundColor: color}}>
      <Icon size={26} color={colors.white} />
    </View>
  );
  const heading = (
    <Text
      role="heading"
      maxFontSizeMultiplier={1.5}
      className={mergeClassNames(
        'font-bold text-header',
        isAside ? 'text-center' : 'flex-1',
      )}>
      {title}
    </Text>
  );
  const description = details.length > 0 && (
    <Text
      className={mergeClassNames(
        'text-small',
        isAside && 'max-w-sm text-center',
      )}>
      {details.join('\n')}
    </Text>
  );
  return isAside ? (
    <ScrollView
      className={`rounded-button ${background}`}
      contentContainerClassName="grow items-center justify-center gap-2 p-3">
      {badge}
      {heading}
      {description}
    </ScrollView>
  ) : (
    <View className={`mx-5 my-2 gap-2.5 rounded-card p-4 ${background}`}>
      <View className="flex-row items-center gap-3">
        {badge}
        {heading}
      </View>
      {description}
    </View>
  );
}
