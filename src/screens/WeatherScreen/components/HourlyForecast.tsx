import {useTranslation} from 'react-i18next';
import {ScrollView, useWindowDimensions, View} from 'react-native';

import {Text} from '@/components/Text';
import {LEFT_TO_RIGHT_STYLE} from '@/constants/theme';
import type {Conditions} from '@/weather/forecast';

import {useWeatherFormat} from '../hooks/useWeatherFormat';
import {HourColumn} from './HourColumn';

const COLUMN_WIDTH = 64;
const MIN_CHART_HEIGHT = 100;
const CHART_HEIGHT_FRACTION = 0.2;

/** The chart's scales cover at least this much, so that a calm day does not look dramatic. */
const MIN_TEMPERATURE_SPAN_C = 6;
const MIN_RAIN_SPAN_MM = 2;

export function HourlyForecast({hours}: {hours: Conditions[]}) {
  const {t} = useTranslation('weather');
  const {rainUnit, windUnit} = useWeatherFormat();
  const {fontScale, height} = useWindowDimensions();
  const temperaturesC = hours.map(hour => hour.temperatureC);
  const minimumC = Math.min(...temperaturesC);
  const spanC = Math.max(
    Math.max(...temperaturesC) - minimumC,
    MIN_TEMPERATURE_SPAN_C,
  );
  const levels = temperaturesC.map(valueC => (valueC - minimumC) / spanC);
  const rainSpanMm = Math.max(
    MIN_RAIN_SPAN_MM,
    ...hours.map(hour => hour.precipitationMm ?? 0),
  );
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text role="heading" className="font-bold text-button">
          {t('hourly')}
        </Text>
        <Text className="text-small text-secondary">
          {t('legend', {rainUnit, windUnit})}
        </Text>
      </View>
      <View
        className="overflow-hidden rounded-card border border-outline"
        style={LEFT_TO_RIGHT_STYLE}>
        <ScrollView horizontal contentContainerClassName="py-3">
          {hours.map((hour, index) => (
            <HourColumn
              key={hour.time}
              hour={hour}
              width={COLUMN_WIDTH * Math.max(fontScale, 1)}
              chartHeight={Math.max(
                height * CHART_HEIGHT_FRACTION,
                MIN_CHART_HEIGHT,
              )}
              levels={[
                levels[index - 1] ?? levels[index],
                levels[index],
                levels[index + 1] ?? levels[index],
              ]}
              rainFraction={(hour.precipitationMm ?? 0) / rainSpanMm}
            />
          ))}
        </ScrollView>
      </View>
    </View>
  );
}
