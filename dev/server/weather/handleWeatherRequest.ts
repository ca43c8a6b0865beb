import type {IncomingMessage, ServerResponse} from 'node:http';

const HOUR_SECONDS = 3600;

/** A fair day with a band of rain from the fifth hour to the ninth. */
const RAIN_MM = [0, 0, 0, 0, 0.2, 1.4, 3.1, 1.8, 0.4];
const WEATHER_CODES = [2, 2, 3, 3, 51, 61, 63, 61, 51, 3, 3, 2, 2, 1];

function createRecord(startSeconds: number, hourIndex: number) {
  const wave = Math.sin((hourIndex * Math.PI) / 12);
  return {
    time: startSeconds + hourIndex * HOUR_SECONDS,
    temperature_2m: Math.round(140 + 45 * wave) / 10,
    weather_code: WEATHER_CODES[hourIndex] ?? 0,
    is_day: hourIndex < 10 || hourIndex > 20 ? 1 : 0,
    precipitation: RAIN_MM[hourIndex] ?? 0,
    wind_speed_10m: Math.round(18 + 9 * wave),
    wind_gusts_10m: Math.round(31 + 14 * wave),
    wind_direction_10m: 225 + 4 * hourIndex,
  };
}

/** Answers every request with the same forecast in Open-Meteo's format, starting at the current hour. */
export function handleWeatherRequest(
  _request: IncomingMessage,
  response: ServerResponse,
): void {
  const startSeconds =
    Math.floor(Date.now() / 1000 / HOUR_SECONDS) * HOUR_SECONDS;
  const records = Array.from({length: 24}, (_, hourIndex) =>
    createRecord(startSeconds, hourIndex),
  );
  const names = Object.keys(records[0]) as (keyof (typeof records)[0])[];
  const hourly = Object.fromEntries(
    names.map(name => [name, records.map(record => record[name])]),
  );
  response
    .writeHead(200, {'content-type': 'application/json'})
    .end(JSON.stringify({current: records[0], hourly}));
}
