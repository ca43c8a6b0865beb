import {View} from 'react-native';

import {mergeClassNames} from '../mergeClassNames';
import {Text} from '../Text';

interface ValueRowProps {
  label: string;
  value: string;
  /** Shown in grey for an empty value. */
  placeholder?: string;
}

/** A compact read-only row, with the page margin. The value moves under the label when both do not fit. */
export function ValueRow({label, value, placeholder}: ValueRowProps) {
  return (
    <View
      accessible
      className="mx-5 flex-row flex-wrap items-center justify-between gap-x-4 border-b border-divider py-2.5">
      <Text className="shrink text-secondary">{label}</Text>
      <Text
        selectable
        className={mergeClassNames(
          'shrink',
          value === '' ? 'text-placeholder' : 'font-semibold',
        )}>
        {value || placeholder}
      </Text>
    </View>
  );
}
