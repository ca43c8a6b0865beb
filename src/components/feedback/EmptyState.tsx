import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {ScrollView, View} from 'react-native';

import {Button} from '@/components/buttons/Button';
import {mergeClassNames} from '@/components/mergeClassNames';
import {Text} from '@/components/Text';

import type {Tone} from './tones';
import {TONES} from './tones';

interface EmptyStateProps {
  title: string;
  message: string;
  icon?: LucideIcon;
  illustration?: ReactNode;
  tone?: Tone;
  action?: {label: string; icon?: LucideIcon; onPress: () => void};
}

/** Fills the free space of a screen that has nothing to show, and says what to do next. */
export function EmptyState({
  title,
  message,
  icon: Icon,
  illustration,
  tone = 'info',
  action,
}: EmptyStateProps) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow items-center justify-center gap-2 px-8 py-6">
      {illustration}
      {Icon && (
        <View
          className={mergeClassNames(
            'mb-3 h-20 w-20 items-center justify-center rounded-full',
            TONES[tone].background,
          )}>
          <Icon size={36} color={TONES[tone].color} />
        </View>
      )}
      <Text role="heading" className="text-center font-bold text-header">
        {title}
      </Text>
      <Text className="max-w-sm text-center text-secondary">{message}</Text>
      {action && <Button className="mt-4 px-6" {...action} />}
    </ScrollView>
  );
}
