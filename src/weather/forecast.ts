import {z} from 'zod';

export const FORECAST_HOUR_COUNT = 24;

/** A value that the server's weather model lacks is null. */
const conditionsSchema = z.object({
  /** Unix milliseconds. */
  time: z.number(),
  temperatureC: z.number(),
  /** A WMO weather interpretation code. */
  weatherCode: z.number().nullable(),
  isDay: z.boolean(),
  precipitationMm: z.number().nullable(),
  windSpeedMps: z.number().nullable(),
  windGustMps: z.number().nullable(),
  /** Where the wind comes from. */
  windDirectionDeg: z.number().nullable(),
});

export const forecastSchema = z.object({
  fetchedAt: z.number(),
  current: conditionsSchema,
  hourly: z.array(conditionsSchema),
});

export type Conditions = z.infer<typeof conditionsSchema>;

export type Forecast = z.infer<typeof forecastSchema>;

export interface WeatherSource {
  /** Rejects with `UserError` when the forecast is unavailable. */
  getForecast(lat: number, lon: number): Promise<Forecast>;
}
