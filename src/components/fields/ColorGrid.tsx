import Check from 'lucide-react-native/icons/check';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {colors, FEATURE_COLORS} from '@/constants/theme';

import {GridChoice} from './GridChoice';

interface ColorGridProps {
  label?: string;
  value: string | null;
  onChange: (color: string) => void;
}

export function ColorGrid({label, value, onChange}: ColorGridProps) {
  const {t} = useTranslation('mapView');
  return (
    <View
      role="radiogroup"
      aria-label={label ?? t('color')}
      // At most six colours to a row, so that a wide screen shows two full rows.
      className="max-w-xs flex-row flex-wrap gap-1.5">
      {FEATURE_COLORS.map(color => (
        <GridChoice
          key={color}
          label={t(`colors.${color}`)}
          isSelected={value === color}
          onPress={() => onChange(color)}>
          <View
            className="h-[38px] w-[38px] items-center justify-center rounded-full"
            style={{backgroundColor: color}}>
            {value === color && (
              <Check size={20} strokeWidth={3} color={colors.white} />
            )}
          </View>
        </GridChoice>
      ))}
    </View>
  );
}
