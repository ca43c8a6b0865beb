export type {BaseMapEditorScreenParams} from './BaseMapEditorScreen';
export {BaseMapEditorScreen} from './BaseMapEditorScreen';
