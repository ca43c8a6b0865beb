export type {CoordinateSystemScreenParams} from './CoordinateSystemScreen';
export {CoordinateSystemScreen} from './CoordinateSystemScreen';
