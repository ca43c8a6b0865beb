export type {CameraScreenParams} from './CameraScreen';
export {CameraScreen} from './CameraScreen';
