export type {PhotoAnnotateScreenParams} from './PhotoAnnotateScreen';
export {PhotoAnnotateScreen} from './PhotoAnnotateScreen';
