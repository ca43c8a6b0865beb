import {UserError} from '@/models/UserError';
import type {HttpResponse, HttpService} from '@/services/HttpService';
import {HttpError} from '@/services/HttpService';

import type {WeatherSource} from './forecast';
import {FORECAST_HOUR_COUNT} from './forecast';
import {OPEN_METEO_VARIABLES, parseOpenMeteo} from './parseOpenMeteo';

const DEFAULT_TIMEOUT_MS = 10_000;
const MAX_RESPONSE_BYTE_COUNT = 500_000;

/** About 1 km: enough for a forecast, and it does not reveal the site. */
const COORDINATE_DIGIT_COUNT = 2;

export function isForecastUrl(text: string): boolean {
  return /^https?:\/\/[^\s/?#]+\S*$/i.test(text);
}

/** Keeps the user's own parameters, such as a key, and replaces those that the app sets. */
function buildRequestUrl(baseUrl: string, lat: number, lon: number): string {
  const parameters = {
    latitude: lat.toFixed(COORDINATE_DIGIT_COUNT),
    longitude: lon.toFixed(COORDINATE_DIGIT_COUNT),
    current: OPEN_METEO_VARIABLES.join(','),
    hourly: OPEN_METEO_VARIABLES.join(','),
    forecast_hours: FORECAST_HOUR_COUNT,
    timeformat: 'unixtime',
  };
  const [endpoint, ...userPairs] = baseUrl.split('#')[0].split(/[?&]/);
  const pairs = [
    ...userPairs.filter(pair => pair && !(pair.split('=')[0] in parameters)),
    ...Object.entries(parameters).map(([name, value]) => `${name}=${value}`),
  ];
  return `${endpoint}?${pairs.join('&')}`;
}

function readForecast({status, bytes}: HttpResponse) {
  if (status !== 200) {
    throw new UserError('weather:errors.refused', {status});
  }
  if (bytes.length > MAX_RESPONSE_BYTE_COUNT) {
    throw new UserError('weather:errors.invalid');
  }
  try {
    return parseOpenMeteo(new TextDecoder().decode(bytes));
  } catch (cause) {
    throw new UserError('weather:errors.invalid', {}, {cause});
  }
}

/** A client for any server that answers in Open-Meteo's forecast format. */
export function createOpenMeteoSource(
  http: HttpService,
  baseUrl: string,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): WeatherSource {
  return {
    async getForecast(lat, lon) {
      const url = buildRequestUrl(baseUrl, lat, lon);
      try {
        const response = await http.get({url, timeoutMs});
        return {...readForecast(response), fetchedAt: Date.now()};
      } catch (error) {
        throw error instanceof HttpError
          ? new UserError(`weather:errors.${error.reason}`)
          : error;
      }
    },
  };
}
