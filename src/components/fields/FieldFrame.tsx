import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {PropsWithChildren} from 'react';
import {View} from 'react-native';

import {mergeClassNames} from '@/components/mergeClassNames';
import {Text} from '@/components/Text';
import {colors} from '@/constants/theme';

export interface FieldFrameProps {
  label: string;
  isRequired?: boolean;
  hint?: string;
  error?: string;
  className?: string;
}

/** The label above a form control, and its hint or error below. */
export function FieldFrame({
  label,
  isRequired,
  hint,
  error,
  className,
  children,
}: PropsWithChildren<FieldFrameProps>) {
  return (
    <View className={mergeClassNames('gap-1.5', className)}>
      <Text className="font-semibold text-small text-secondary">
        {isRequired ? `${label} *` : label}
      </Text>
      {children}
      {error ? (
        <View role="alert" className="flex-row gap-1.5">
          <View className="pt-0.5">
            <CircleAlert size={16} color={colors.danger} />
          </View>
          <Text className="flex-1 font-semibold text-small text-danger">
            {error}
          </Text>
        </View>
      ) : (
        hint !== undefined && (
          <Text className="text-small text-secondary">{hint}</Text>
        )
      )}
    </View>
  );
}
