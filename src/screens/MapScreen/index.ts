export type {MapScreenParams} from './MapScreen';
export {MapScreen} from './MapScreen';
