export type {WeatherScreenParams} from './WeatherScreen';
export {WeatherScreen} from './WeatherScreen';
