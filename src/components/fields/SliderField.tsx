import Slider from '@react-native-community/slider';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {IconButton} from '@/components/buttons/IconButton';
import {Text} from '@/components/Text';
import {colors} from '@/constants/theme';
import {clamp} from '@/models/clamp';

interface SliderFieldProps {
  label: string;
  valueText: string;
  value: number;
  minimum: number;
  maximum: number;
  step: number;
  onChange: (value: number) => void;
  /** Called when a drag ends or a step button is pressed. */
  onChangeEnd?: (value: number) => void;
}

/** Removes the floating-point error of a fractional step, such as 0.699999988. */
function roundValue(value: number): number {
  return Number(value.toFixed(6));
}

/** The step buttons make an exact value reachable in gloves. */
export function SliderField({
  label,
  valueText,
  value,
  minimum,
  maximum,
  step,
  onChange,
  onChangeEnd,
}: SliderFieldProps) {
  const {t} = useTranslation();
  const changeByStep = (direction: 1 | -1) => {
    const steppedValue = roundValue(value + direction * step);
    const nextValue = clamp(steppedValue, minimum, maximum);
    onChange(nextValue);
    onChangeEnd?.(nextValue);
  };
  return (
    <View>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text className="font-medium">{label}</Text>
        <Text className="font-bold">{valueText}</Text>
      </View>
      <View className="-mx-3 -mt-1.5 flex-row items-center">
        <IconButton
          icon={Minus}
          label={t('actions.decrease', {label})}
          isDisabled={value <= minimum}
          onPress={() => changeByStep(-1)}
        />
        <View className="flex-1">
          <Slider
            accessibilityLabel={label}
            value={value}
            minimumValue={minimum}
            maximumValue={maximum}
            step={step}
            onValueChange={nextValue => onChange(roundValue(nextValue))}
            onSlidingComplete={nextValue =>
              onChangeEnd?.(roundValue(nextValue))
            }
            minimumTrackTintColor={colors.brand}
            maximumTrackTintColor={colors.outline}
            thumbTintColor={colors.brand}
          />
        </View>
        <IconButton
          icon={Plus}
          label={t('actions.increase', {label})}
          isDisabled={value >= maximum}
          onPress={() => changeByStep(1)}
        />
      </View>
    </View>
  );
}
