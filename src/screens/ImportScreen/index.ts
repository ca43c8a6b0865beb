export type {ImportScreenParams} from './ImportScreen';
export {ImportScreen} from './ImportScreen';
