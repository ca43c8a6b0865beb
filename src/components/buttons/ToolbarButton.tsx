import type {LucideIcon} from 'lucide-react-native';
import {Pressable, View} from 'react-native';

import {mergeClassNames} from '@/components/mergeClassNames';
import {Text} from '@/components/Text';
import {colors} from '@/constants/theme';

interface ToolbarButtonProps {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  /** Draws the icon on the large accent disc of the action that records a position. */
  isCapture?: boolean;
  color?: string;
}

export function ToolbarButton({
  label,
  icon: Icon,
  onPress,
  isCapture = false,
  color = colors.ink,
}: ToolbarButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={mergeClassNames(
        'min-h-12 min-w-12 shrink grow items-center justify-end gap-1 rounded-input p-0.5 active:opacity-60',
        isCapture && 'min-w-16',
      )}>
      <View
        className={mergeClassNames(
          'items-center justify-center',
          isCapture && 'h-16 w-16 rounded-full bg-accent',
        )}>
        <Icon size={isCapture ? 30 : 26} color={color} />
      </View>
      <Text
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
        className={mergeClassNames(
          'font-semibold text-caption',
          isCapture && 'font-bold',
        )}
        style={{color}}>
        {label}
      </Text>
    </Pressable>
  );
}
