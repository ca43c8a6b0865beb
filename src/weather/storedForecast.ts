import {z} from 'zod';

import type {AppDatabase} from '@/database/AppDatabase';
import type {Setting} from '@/database/settings';
import {writeSetting} from '@/database/settings';

import type {WeatherSource} from './forecast';
import {forecastSchema} from './forecast';

export const FORECAST_URL_SETTING: Setting<string | null> = {
  name: 'forecastUrl',
  schema: z.string().nullable(),
  defaultValue: null,
};

const storedForecastSchema = forecastSchema.extend({
  lat: z.number(),
  lon: z.number(),
});

export type StoredForecast = z.infer<typeof storedForecastSchema>;

export const STORED_FORECAST_SETTING: Setting<StoredForecast | null> = {
  name: 'forecast',
  schema: storedForecastSchema.nullable(),
  defaultValue: null,
};

/** Replaces the stored forecast. A failed call leaves it as it is. */
export async function refreshForecast(
  database: AppDatabase,
  source: WeatherSource,
  {lat, lon}: {lat: number; lon: number},
): Promise<void> {
  const forecast = await source.getForecast(lat, lon);
  await database.write(transaction =>
    writeSetting(transaction, STORED_FORECAST_SETTING, {...forecast, lat, lon}),
  );
}
