export type {FoldersScreenParams} from './FoldersScreen';
export {FoldersScreen} from './FoldersScreen';
