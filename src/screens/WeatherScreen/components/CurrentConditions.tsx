import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Text} from '@/components/Text';
import {colors} from '@/constants/theme';
import {useLocaleFormat} from '@/hooks/useLocaleFormat';
import {classifyWeather} from '@/weather/classifyWeather';
import type {Forecast} from '@/weather/forecast';

import {useWeatherFormat} from '../hooks/useWeatherFormat';
import {WeatherIcon} from './WeatherIcon';

export function CurrentConditions({forecast}: {forecast: Forecast}) {
  const {t} = useTranslation('weather');
  const {formatDateTime} = useLocaleFormat();
  const format = useWeatherFormat();
  const {current, hourly, fetchedAt} = forecast;
  const kind = classifyWeather(current.weatherCode);
  const temperaturesC = hourly.map(hour => hour.temperatureC);
  const rainAmountsMm = hourly.flatMap(hour => hour.precipitationMm ?? []);
  const totalRainMm =
    rainAmountsMm.length > 0
      ? rainAmountsMm.reduce((sum, amountMm) => sum + amountMm)
      : null;
  const figures = [
    [
      t('wind'),
      `${format.formatWind(current.windSpeedMps)} ${format.windUnit}`,
    ],
    [
      t('gusts'),
      `${format.formatWind(current.windGustMps)} ${format.windUnit}`,
    ],
    [t('rainTotal'), `${format.formatRain(totalRainMm)} ${format.rainUnit}`],
  ];
  return (
    <View className="gap-2">
      <Text className="text-small text-secondary">
        {t('fetched', {time: formatDateTime(fetchedAt)})}
      </Text>
      <View className="gap-3 rounded-card bg-brand px-4 py-3">
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            <Text
              maxFontSizeMultiplier={1.2}
              className="font-bold text-display text-white">
              {format.formatTemperature(current.temperatureC) +
                format.temperatureUnit}
            </Text>
            {kind && (
              <Text
                maxFontSizeMultiplier={1.4}
                className="font-semibold text-header text-white">
                {t(`kinds.${kind}`)}
              </Text>
            )}
            <Text maxFontSizeMultiplier={1.4} className="text-brand-tint">
              {t('range', {
                low: format.formatTemperature(Math.min(...temperaturesC)),
                high: format.formatTemperature(Math.max(...temperaturesC)),
              })}
            </Text>
          </View>
          <WeatherIcon conditions={current} size={84} color={colors.white} />
        </View>
        <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-2 border-t border-white/20 pt-3">
          {figures.map(([label, value]) => (
            <View key={label} accessible>
              <Text
                maxFontSizeMultiplier={1.4}
                className="text-small text-brand-tint">
                {label}
              </Text>
              <Text
                maxFontSizeMultiplier={1.4}
                className="font-bold text-button text-white">
                {value}
              </Text>
            </View>
          ))}
        </View>
      </View>
    </View>
  );
}
