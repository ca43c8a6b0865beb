export type {OfflineDownloadsScreenParams} from './OfflineDownloadsScreen';
export {OfflineDownloadsScreen} from './OfflineDownloadsScreen';
