import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';

import {mergeClassNames} from '@/components/mergeClassNames';
import {Text} from '@/components/Text';

import type {Tone} from './tones';
import {TONES} from './tones';

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: LucideIcon;
  className?: string;
}

export function Badge({label, tone, icon: Icon, className}: BadgeProps) {
  const {background, color} = TONES[tone];
  return (
    <View
      className={mergeClassNames(
        'shrink flex-row items-center gap-1 rounded-lg px-2 py-1',
        background,
        className,
      )}>
      {Icon && <Icon size={15} color={color} />}
      <Text className="shrink font-semibold text-small" style={{color}}>
        {label}
      </Text>
    </View>
  );
}
