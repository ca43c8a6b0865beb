import {View} from 'react-native';

import {mergeClassNames} from '@/components/mergeClassNames';

import type {RowProps} from './Row';
import {Row} from './Row';

interface SwitchRowProps extends Omit<RowProps, 'trailing' | 'onPress'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, so it can be pressed in gloves. */
export function SwitchRow({isOn, onChange, ...rowProps}: SwitchRowProps) {
  return (
    <Row
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View
          className={mergeClassNames(
            'h-8 w-[52px] justify-center rounded-full px-[3px]',
            isOn ? 'items-end bg-brand' : 'items-start bg-input-border',
          )}>
          <View className="h-[26px] w-[26px] rounded-full bg-white" />
        </View>
      }
    />
  );
}
