export type {PhotoViewerScreenParams} from './PhotoViewerScreen';
export {PhotoViewerScreen} from './PhotoViewerScreen';
