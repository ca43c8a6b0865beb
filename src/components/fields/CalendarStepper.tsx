import type {Dayjs} from 'dayjs';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {IconButton} from '@/components/buttons/IconButton';
import {ChevronBack, ChevronForward} from '@/components/directionalIcons';
import {Text} from '@/components/Text';

const UNIT_FORMATS = {
  month: {month: 'short'},
  year: {year: 'numeric'},
} as const;

interface CalendarStepperProps {
  unit: keyof typeof UNIT_FORMATS;
  date: Dayjs;
  onChange: (date: Dayjs) => void;
}

export function CalendarStepper({unit, date, onChange}: CalendarStepperProps) {
  const {t, i18n} = useTranslation(['common', 'editor']);
  const label = t(`editor:date.${unit}`);
  return (
    <View className="flex-1 flex-row items-center">
      <IconButton
        icon={ChevronBack}
        label={t('actions.decrease', {label})}
        onPress={() => onChange(date.subtract(1, unit))}
      />
      <Text
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.4}
        className="flex-1 text-center font-bold text-button">
        {date.toDate().toLocaleDateString(i18n.language, {
          ...UNIT_FORMATS[unit],
          calendar: 'gregory',
        })}
      </Text>
      <IconButton
        icon={ChevronForward}
        label={t('actions.increase', {label})}
        onPress={() => onChange(date.add(1, unit))}
      />
    </View>
  );
}
