import type {LucideIcon} from 'lucide-react-native';
import {Pressable} from 'react-native';

import {Text} from '@/components/Text';
import {colors} from '@/constants/theme';

interface SelectionActionProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  color?: string;
}

export function SelectionAction({
  icon: Icon,
  label,
  onPress,
  color = colors.ink,
}: SelectionActionProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="min-h-14 flex-1 items-center justify-center gap-0.5 rounded-input px-1 active:bg-page">
      <Icon size={24} color={color} />
      <Text
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}
        className="text-center font-semibold text-caption"
        style={{color}}>
        {label}
      </Text>
    </Pressable>
  );
}
