import {NO_VALUE} from '@/constants/app';
import {METRES_PER_UNIT, UNITS_SETTING} from '@/geodesy/units';
import {useLocaleFormat} from '@/hooks/useLocaleFormat';
import {useSetting} from '@/hooks/useSetting';

const MM_PER_INCH = 25.4;
const KMH_PER_MPS = 3.6;
const MPH_PER_MPS = 3600 / 5280 / METRES_PER_UNIT.foot;

/** The values come without their unit, which a table states once. */
interface WeatherFormat {
  temperatureUnit: string;
  rainUnit: string;
  windUnit: string;
  formatTemperature(temperatureC: number): string;
  formatRain(precipitationMm: number | null): string;
  formatWind(speedMps: number | null): string;
}

/** Metric with metres, and Fahrenheit, inches and miles per hour with feet. */
export function useWeatherFormat(): WeatherFormat {
  const {formatNumber} = useLocaleFormat();
  const isMetric = useSetting(UNITS_SETTING).value.length === 'metre';
  return {
    temperatureUnit: isMetric ? 'C' : 'F',
    rainUnit: isMetric ? 'mm' : 'in',
    windUnit: isMetric ? 'km/h' : 'mph',
    formatTemperature(temperatureC) {
      const temperature = isMetric ? temperatureC : temperatureC * 1.8 + 32;
      // Adding 0 turns a rounded -0 into 0.
      return `${formatNumber(Math.round(temperature) + 0)}°`;
    },
    formatRain(precipitationMm) {
      if (precipitationMm === null) {
        return NO_VALUE;
      }
      return isMetric
        ? formatNumber(precipitationMm, 1)
        : formatNumber(precipitationMm / MM_PER_INCH, 2);
    },
    formatWind: speedMps =>
      speedMps === null
        ? NO_VALUE
        : formatNumber(speedMps * (isMetric ? KMH_PER_MPS : MPH_PER_MPS), 0),
  };
}
