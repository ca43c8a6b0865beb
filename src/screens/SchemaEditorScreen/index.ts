export type {SchemaEditorScreenParams} from './SchemaEditorScreen';
export {SchemaEditorScreen} from './SchemaEditorScreen';
