/** The WMO weather interpretation codes that Open-Meteo's format uses. */
const CODES_BY_KIND = {
  clear: [0, 1],
  partlyCloudy: [2],
  overcast: [3],
  fog: [45, 48],
  drizzle: [51, 53, 55],
  freezingRain: [56, 57, 66, 67],
  rain: [61, 63, 65, 80, 81, 82],
  snow: [71, 73, 75, 77, 85, 86],
  thunderstorm: [95, 96, 99],
};

export type WeatherKind = keyof typeof CODES_BY_KIND;

export function classifyWeather(code: number | null): WeatherKind | null {
  const kinds = Object.keys(CODES_BY_KIND) as WeatherKind[];
  return (
    kinds.find(kind => code !== null && CODES_BY_KIND[kind].includes(code)) ??
    null
  );
}
