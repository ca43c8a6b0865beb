import type {LucideIcon} from 'lucide-react-native';
import {Pressable, useWindowDimensions, View} from 'react-native';

import {mergeClassNames} from '@/components/mergeClassNames';
import {Text} from '@/components/Text';
import {NO_VALUE} from '@/constants/app';
import {colors} from '@/constants/theme';

const NARROW_WINDOW_WIDTH = 380;
const VALUE_CLASS_NAMES = [
  'text-readout',
  'text-header',
  'text-button',
  'text-small',
];
/** The length of "0.42 m". */
const SHORT_VALUE_LENGTH = 6;

interface TileProps {
  icon?: LucideIcon;
  label: string;
  /** Null shows `placeholder`, or a dash. */
  value: string | null;
  placeholder?: string;
  /** Makes the tile a button. */
  action?: {hint: string; onPress: () => void};
}

/** Each further character, and a narrow window, takes one step off the type size. */
function getValueClassName(text: string, isNarrow: boolean): string {
  const stepCount =
    Math.max(text.length - SHORT_VALUE_LENGTH, 0) + (isNarrow ? 1 : 0);
  return VALUE_CLASS_NAMES[Math.min(stepCount, VALUE_CLASS_NAMES.length - 1)];
}

export function Tile({
  icon: Icon,
  label,
  value,
  placeholder,
  action,
}: TileProps) {
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  const showsPlaceholder = value === null && placeholder !== undefined;
  const text = value ?? placeholder ?? NO_VALUE;
  const className = 'min-h-[70px] flex-1 rounded-card p-2';
  const content = (
    <>
      <View className="flex-row items-center gap-1">
        {Icon && <Icon size={16} color={colors.secondary} />}
        <Text
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          className="shrink font-medium text-small text-secondary">
          {label}
        </Text>
      </View>
      <Text
        numberOfLines={showsPlaceholder ? 2 : 1}
        adjustsFontSizeToFit
        // The value already fills the tile's width.
        maxFontSizeMultiplier={1}
        className={mergeClassNames(
          'mt-auto font-bold',
          showsPlaceholder
            ? 'text-small text-brand'
            : getValueClassName(text, isNarrow),
        )}>
        {text}
      </Text>
    </>
  );
  return action ? (
    <Pressable
      role="button"
      aria-label={`${label}: ${text}`}
      accessibilityHint={action.hint}
      className={`${className} bg-accent-tint active:opacity-70`}
      onPress={() => action.onPress()}>
      {content}
    </Pressable>
  ) : (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${text}`}
      className={`${className} bg-page`}>
      {content}
    </View>
  );
}
