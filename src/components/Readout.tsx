import {View} from 'react-native';

import {useIsNarrow} from '@/hooks/useIsNarrow';

import {Text} from './Text';

interface ReadoutProps {
  label: string;
  value: string;
  className?: string;
}

/** A measured figure under its name. */
export function Readout({label, value, className}: ReadoutProps) {
  const isNarrow = useIsNarrow();
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      className={className}>
      <Text
        maxFontSizeMultiplier={1.4}
        className="font-medium text-small text-secondary">
        {label}
      </Text>
      <Text
        maxFontSizeMultiplier={1.4}
        className={
          isNarrow ? 'font-bold text-header' : 'font-bold text-readout'
        }
        numberOfLines={1}
        adjustsFontSizeToFit>
        {value}
      </Text>
    </View>
  );
}
