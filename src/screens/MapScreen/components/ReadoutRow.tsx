import {View} from 'react-native';

import {Readout} from '@/components/Readout';
import {NO_VALUE} from '@/constants/app';

interface ReadoutRowProps {
  readouts: {label: string; value: string | null}[];
}

/** A null value is not known yet, and shows as a dash. */
export function ReadoutRow({readouts}: ReadoutRowProps) {
  return (
    <View className="flex-row flex-wrap justify-between gap-x-3 px-5">
      {readouts.map(({label, value}) => (
        <Readout
          key={label}
          className="shrink"
          label={label}
          value={value ?? NO_VALUE}
        />
      ))}
    </View>
  );
}
