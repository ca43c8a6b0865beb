import type {LucideIcon} from 'lucide-react-native';
import {Pressable} from 'react-native';

import {Text} from '@/components/Text';
import {shadows} from '@/constants/theme';

interface StatusChipProps {
  label: string;
  icon: LucideIcon;
  color: string;
  onPress: () => void;
}

export function StatusChip({
  label,
  icon: Icon,
  color,
  onPress,
}: StatusChipProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      hitSlop={{top: 4, bottom: 4}}
      onPress={() => onPress()}
      style={shadows.floating}
      className="min-h-10 max-w-full flex-row items-center gap-1.5 rounded-full bg-white px-3.5 active:bg-divider">
      <Icon size={18} color={color} />
      <Text
        maxFontSizeMultiplier={1.4}
        className="shrink font-semibold text-small"
        style={{color}}>
        {label}
      </Text>
    </Pressable>
  );
}
