export type {OffsetScreenParams} from './OffsetScreen';
export {OffsetScreen} from './OffsetScreen';
