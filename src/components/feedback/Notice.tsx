import type {LucideIcon} from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {View} from 'react-native';

import {Button} from '@/components/buttons/Button';
import {mergeClassNames} from '@/components/mergeClassNames';
import {Text} from '@/components/Text';

import type {Tone} from './tones';
import {TONES} from './tones';

const DEFAULT_ICONS = {
  neutral: Info,
  info: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface NoticeProps {
  tone: Tone;
  title?: string;
  message: string;
  icon?: LucideIcon;
  action?: {label: string; onPress: () => void};
  className?: string;
}

export function Notice({
  tone,
  title,
  message,
  icon,
  action,
  className,
}: NoticeProps) {
  const {background, color} = TONES[tone];
  const Icon = icon ?? DEFAULT_ICONS[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      className={mergeClassNames(
        'flex-row gap-2.5 rounded-input p-3',
        background,
        className,
      )}>
      <Icon size={20} color={color} />
      <View className="flex-1">
        {title !== undefined && (
          <Text className="font-bold text-small" style={{color}}>
            {title}
          </Text>
        )}
        <Text className="font-medium text-small">{message}</Text>
        {action && (
          <Button
            variant="text"
            className="-mb-2 -ms-3 self-start"
            {...action}
          />
        )}
      </View>
    </View>
  );
}
