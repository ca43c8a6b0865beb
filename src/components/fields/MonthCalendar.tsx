import {useCalendar} from '@marceloterreiro/flash-calendar';
import dayjs from 'dayjs';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import {mergeClassNames} from '@/components/mergeClassNames';
import {Text} from '@/components/Text';
import {useLocaleFormat} from '@/hooks/useLocaleFormat';
import {isIsoDate} from '@/models/isIsoDate';
import {toDateText, toLocalNoon} from '@/survey/forms/attributeText';

import {CalendarStepper} from './CalendarStepper';

interface MonthCalendarProps {
  /** `YYYY-MM-DD`. */
  value: string | null;
  onSelect: (value: string) => void;
}

export function MonthCalendar({value, onSelect}: MonthCalendarProps) {
  const {i18n} = useTranslation();
  const {formatDate, formatNumber} = useLocaleFormat();
  const [month, setMonth] = useState(() =>
    dayjs(value && isIsoDate(value) ? toLocalNoon(value) : undefined),
  );
  const {weeksList, weekDaysList} = useCalendar({
    calendarMonthId: toDateText(month.valueOf()),
    calendarFirstDayOfWeek: 'monday',
    calendarFormatLocale: i18n.language,
    getCalendarDayFormat: date => formatNumber(date.getDate()),
  });
  return (
    <View className="px-2">
      <View className="flex-row gap-2">
        <CalendarStepper unit="month" date={month} onChange={setMonth} />
        <CalendarStepper unit="year" date={month} onChange={setMonth} />
      </View>
      <View aria-hidden className="flex-row py-1">
        {weekDaysList.map((weekday, index) => (
          <Text
            key={index}
            className="flex-1 text-center font-semibold text-small text-secondary">
            {weekday}
          </Text>
        ))}
      </View>
      {/* Six weeks high, so the steppers stay under the finger from month to month. */}
      <View className="min-h-72">
        {weeksList.map(week => (
          <View key={week[0].id} className="flex-row">
            {week.map(day => (
              <Pressable
                key={day.id}
                role="radio"
                aria-label={formatDate(toLocalNoon(day.id))}
                aria-checked={day.id === value}
                onPress={() => onSelect(day.id)}
                className={mergeClassNames(
                  'h-12 flex-1 items-center justify-center rounded-input border-2 border-transparent active:opacity-60',
                  day.isToday && 'border-brand',
                  day.id === value && 'bg-brand',
                )}>
                <Text
                  maxFontSizeMultiplier={1.4}
                  className={mergeClassNames(
                    day.isDifferentMonth ? 'text-placeholder' : 'font-semibold',
                    day.id === value && 'text-white',
                  )}>
                  {day.displayLabel}
                </Text>
              </Pressable>
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}
