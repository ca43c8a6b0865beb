import {z} from 'zod';

import type {Conditions, Forecast} from './forecast';
import {FORECAST_HOUR_COUNT} from './forecast';

const HOUR_MS = 3_600_000;
const MPS_PER_WIND_UNIT = {
  'm/s': 1,
  'km/h': 1 / 3.6,
  'mp/h': 0.44704,
  mph: 0.44704,
  kn: 1852 / 3600,
};

const windUnitSchema = z.enum(['m/s', 'km/h', 'mp/h', 'mph', 'kn']);

/** The defaults are the format's own. */
const unitsSchema = z
  .object({
    temperature_2m: z.enum(['°C', '°F']).default('°C'),
    precipitation: z.enum(['mm', 'inch']).default('mm'),
    wind_speed_10m: windUnitSchema.default('km/h'),
  })
  .prefault({});

/** Unix seconds, or a local ISO 8601 time without an offset. */
const timeSchema = z.union([z.number(), z.iso.datetime({local: true})]);
const valueSchema = z.number().nullish();
const valuesSchema = z.array(z.number().nullable()).optional();

const recordSchema = z.object({
  time: timeSchema,
  temperature_2m: z.number(),
  weather_code: valueSchema,
  is_day: valueSchema,
  precipitation: valueSchema,
  wind_speed_10m: valueSchema,
  wind_gusts_10m: valueSchema,
  wind_direction_10m: valueSchema,
});

const responseSchema = z.object({
  utc_offset_seconds: z.number().default(0),
  current_units: unitsSchema,
  hourly_units: unitsSchema,
  current: recordSchema,
  hourly: z.object({
    time: z.array(timeSchema),
    temperature_2m: z.array(z.number().nullable()),
    weather_code: valuesSchema,
    is_day: valuesSchema,
    precipitation: valuesSchema,
    wind_speed_10m: valuesSchema,
    wind_gusts_10m: valuesSchema,
    wind_direction_10m: valuesSchema,
  }),
});

export const OPEN_METEO_VARIABLES = Object.keys(recordSchema.shape).filter(
  name => name !== 'time',
);

function scaleValue(value: number | null | undefined, factor: number) {
  return typeof value === 'number' ? value * factor : null;
}

function convertRecord(
  record: z.infer<typeof recordSchema>,
  units: z.infer<typeof unitsSchema>,
  utcOffsetSeconds: number,
): Conditions {
  const mpsPerUnit = MPS_PER_WIND_UNIT[units.wind_speed_10m];
  return {
    time:
      typeof record.time === 'number'
        ? record.time * 1000
        : Date.parse(`${record.time}Z`) - utcOffsetSeconds * 1000,
    temperatureC:
      units.temperature_2m === '°F'
        ? (record.temperature_2m - 32) / 1.8
        : record.temperature_2m,
    weatherCode: record.weather_code ?? null,
    isDay: record.is_day !== 0,
    precipitationMm: scaleValue(
      record.precipitation,
      units.precipitation === 'inch' ? 25.4 : 1,
    ),
    windSpeedMps: scaleValue(record.wind_speed_10m, mpsPerUnit),
    windGustMps: scaleValue(record.wind_gusts_10m, mpsPerUnit),
    windDirectionDeg: record.wind_direction_10m ?? null,
  };
}

/** Returns the current conditions and the 24 hours from the current one. Throws for any other document. */
export function parseOpenMeteo(text: string): Omit<Forecast, 'fetchedAt'> {
  const response = responseSchema.parse(JSON.parse(text));
  const utcOffsetSeconds = response.utc_offset_seconds;
  const current = convertRecord(
    response.current,
    response.current_units,
    utcOffsetSeconds,
  );
  const columns = Object.entries(response.hourly);
  const hourly = response.hourly.temperature_2m
    .flatMap((temperature, index) => {
      if (temperature === null) {
        return [];
      }
      const record = recordSchema.parse(
        Object.fromEntries(
          columns.map(([name, values]) => [name, values[index]]),
        ),
      );
      return convertRecord(record, response.hourly_units, utcOffsetSeconds);
    })
    .filter(({time}) => time > current.time - HOUR_MS)
    .slice(0, FORECAST_HOUR_COUNT);
  if (hourly.length === 0) {
    throw new RangeError('hourly.time has no entry from current.time on');
  }
  return {current, hourly};
}
