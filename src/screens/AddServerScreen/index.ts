export type {AddServerScreenParams} from './AddServerScreen';
export {AddServerScreen} from './AddServerScreen';
