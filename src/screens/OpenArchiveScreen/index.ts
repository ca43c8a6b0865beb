export type {OpenArchiveScreenParams} from './OpenArchiveScreen';
export {OpenArchiveScreen} from './OpenArchiveScreen';
