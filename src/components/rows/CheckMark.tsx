import Check from 'lucide-react-native/icons/check';
import {View} from 'react-native';

import {mergeClassNames} from '@/components/mergeClassNames';
import {colors} from '@/constants/theme';

interface CheckMarkProps {
  isChecked: boolean;
  shape: 'checkbox' | 'radio';
}

export function CheckMark({isChecked, shape}: CheckMarkProps) {
  return (
    <View
      className={mergeClassNames(
        'h-6 w-6 items-center justify-center border-2',
        shape === 'radio' ? 'rounded-full' : 'rounded-md',
        isChecked ? 'border-brand bg-brand' : 'border-input-border bg-white',
      )}>
      {isChecked && <Check size={16} strokeWidth={3} color={colors.white} />}
    </View>
  );
}
