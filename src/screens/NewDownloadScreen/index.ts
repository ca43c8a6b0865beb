export type {NewDownloadScreenParams} from './NewDownloadScreen';
export {NewDownloadScreen} from './NewDownloadScreen';
