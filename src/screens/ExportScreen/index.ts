export type {ExportScreenParams} from './ExportScreen';
export {ExportScreen} from './ExportScreen';
