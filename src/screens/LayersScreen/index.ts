export type {LayersScreenParams} from './LayersScreen';
export {LayersScreen} from './LayersScreen';
