import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import type {PressableProps} from 'react-native';
import {Pressable, View} from 'react-native';

import {ChevronForward} from '@/components/directionalIcons';
import {mergeClassNames} from '@/components/mergeClassNames';
import {Text} from '@/components/Text';
import {colors} from '@/constants/theme';

export interface RowProps extends Pick<
  PressableProps,
  'role' | 'aria-checked'
> {
  label: string;
  description?: string;
  value?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  /** Inside the pressable area. It replaces the chevron; pass null for neither. */
  trailing?: ReactNode;
  /** A separate control after the pressable area, such as a menu button. */
  accessory?: ReactNode;
  onPress?: () => void;
  isDestructive?: boolean;
  isDisabled?: boolean;
  hasDivider?: boolean;
  className?: string;
}

/** A full-width list row that includes the page margin. */
export function Row({
  label,
  description,
  value,
  icon: Icon,
  leading,
  trailing,
  accessory,
  onPress,
  isDestructive = false,
  isDisabled = false,
  hasDivider = true,
  className,
  role = 'button',
  'aria-checked': isChecked,
}: RowProps) {
  const enabledColor = isDestructive ? colors.danger : colors.ink;
  const color = isDisabled ? colors.placeholder : enabledColor;
  const contentClassName = mergeClassNames(
    'min-h-14 flex-1 flex-row items-center gap-3 px-5 py-2.5',
    accessory && 'pe-1',
    className,
  );
  const content = (
    <>
      {Icon && <Icon size={22} color={color} />}
      {leading}
      {/* The value moves under the label when both do not fit on one line. */}
      <View className="min-w-[30%] flex-1 flex-row flex-wrap items-center gap-x-3">
        <View
          className={mergeClassNames(
            'shrink grow',
            description !== undefined && 'basis-3/5',
          )}>
          <Text className="font-medium" style={{color}}>
            {label}
          </Text>
          {description !== undefined && (
            <Text className="text-small text-secondary">{description}</Text>
          )}
        </View>
        {value !== undefined && (
          <Text className="shrink font-semibold">{value}</Text>
        )}
      </View>
      {trailing === undefined && onPress && !accessory ? (
        <ChevronForward size={20} color={colors.secondary} />
      ) : (
        trailing
      )}
    </>
  );
  return (
    <View className="flex-row items-center">
      {onPress ? (
        <Pressable
          role={role}
          aria-label={label}
          aria-checked={isChecked}
          accessibilityHint={[value, description].filter(Boolean).join(', ')}
          disabled={isDisabled}
          onPress={() => onPress()}
          className={mergeClassNames(contentClassName, 'active:bg-page')}>
          {content}
        </Pressable>
      ) : (
        <View className={contentClassName}>{content}</View>
      )}
      {accessory && (
        <View className="flex-row items-center pe-2">{accessory}</View>
      )}
      {hasDivider && (
        <View className="absolute inset-x-5 bottom-0 h-px bg-divider" />
      )}
    </View>
  );
}
