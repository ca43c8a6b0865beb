export type {FeatureEditorScreenParams} from './FeatureEditorScreen';
export {FeatureEditorScreen} from './FeatureEditorScreen';
