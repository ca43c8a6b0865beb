import Navigation2 from 'lucide-react-native/icons/navigation-2';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Circle, Path, Text as SvgText} from 'react-native-svg';

import {Text} from '@/components/Text';
import {colors, fonts} from '@/constants/theme';
import {useLocaleFormat} from '@/hooks/useLocaleFormat';
import type {Conditions} from '@/weather/forecast';

import {useWeatherFormat} from '../hooks/useWeatherFormat';
import {WeatherIcon} from './WeatherIcon';

const CURVE_TOP_MARGIN = 30;
const CURVE_BOTTOM_MARGIN = 12;

interface HourColumnProps {
  hour: Conditions;
  width: number;
  chartHeight: number;
  /** The temperatures of the previous, this and the next hour, from 0 to 1. */
  levels: [number, number, number];
  rainFraction: number;
}

/** One hour, with its piece of the temperature curve. */
export function HourColumn({
  hour,
  width,
  chartHeight,
  levels,
  rainFraction,
}: HourColumnProps) {
  const {t} = useTranslation('weather');
  const {formatTime} = useLocaleFormat();
  const format = useWeatherFormat();
  const time = formatTime(hour.time);
  const temperature = format.formatTemperature(hour.temperatureC);
  const rain = format.formatRain(hour.precipitationMm);
  const wind = format.formatWind(hour.windSpeedMps);

  const bottomY = chartHeight - CURVE_BOTTOM_MARGIN;
  const [leftY, y, rightY] = levels.map(
    level => bottomY - level * (bottomY - CURVE_TOP_MARGIN),
  );
  const curve = `M0 ${(leftY + y) / 2} L${width / 2} ${y} L${width} ${(y + rightY) / 2}`;
  return (
    <View
      accessible
      role="group"
      aria-label={t('hourSummary', {
        time,
        temperature,
        rain: `${rain} ${format.rainUnit}`,
        wind: `${wind} ${format.windUnit}`,
      })}
      className="items-center gap-1"
      style={{width}}>
      <Text
        numberOfLines={1}
        className="pb-1 font-semibold text-caption text-secondary">
        {time}
      </Text>
      <WeatherIcon conditions={hour} size={26} color={colors.ink} />
      <Svg width={width} height={chartHeight}>
        <Path d={`${curve} V${chartHeight} H0 Z`} fill={colors.brandTint} />
        <Path d={curve} fill="none" stroke={colors.brand} strokeWidth={2.5} />
        <Circle cx={width / 2} cy={y} r={4} fill={colors.brand} />
        <SvgText
          x={width / 2}
          y={y - 11}
          textAnchor="middle"
          fontFamily={fonts.bold}
          fontSize={16}
          fill={colors.ink}>
          {temperature}
        </SvgText>
      </Svg>
      <View className="h-7 w-7 justify-end">
        <View
          className="min-h-px rounded-t bg-position"
          style={{height: `${rainFraction * 100}%`}}
        />
      </View>
      <Text className="font-semibold text-small text-fix-dgps">{rain}</Text>
      <View className="flex-row items-center gap-1 pt-1">
        {hour.windDirectionDeg !== null && (
          // The arrow points where the wind blows to.
          <View
            style={{
              transform: [{rotate: `${hour.windDirectionDeg + 180}deg`}],
            }}>
            <Navigation2 size={14} color={colors.secondary} />
          </View>
        )}
        <Text className="font-semibold text-small">{wind}</Text>
      </View>
    </View>
  );
}
