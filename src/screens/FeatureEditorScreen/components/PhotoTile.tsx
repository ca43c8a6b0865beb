import type {LucideIcon} from 'lucide-react-native';
import {ActivityIndicator, Pressable} from 'react-native';

import {Text} from '@/components/Text';
import {colors} from '@/constants/theme';

interface PhotoTileProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  isBusy?: boolean;
}

export function PhotoTile({
  icon: Icon,
  label,
  onPress,
  isBusy,
}: PhotoTileProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isBusy}
      onPress={() => onPress()}
      className="h-24 w-24 items-center justify-center gap-1 rounded-input bg-brand-tint px-1 active:opacity-70">
      {isBusy ? (
        <ActivityIndicator color={colors.brand} />
      ) : (
        <Icon size={26} color={colors.brand} />
      )}
      <Text
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        className="text-center font-semibold text-small text-brand">
        {label}
      </Text>
    </Pressable>
  );
}
