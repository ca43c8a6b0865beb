export type {LayerStyleScreenParams} from './LayerStyleScreen';
export {LayerStyleScreen} from './LayerStyleScreen';
