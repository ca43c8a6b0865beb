import {ScreenLayout} from '@/components/ScreenLayout';
import type {FeatureDraft} from '@/models/feature';
import type {ScreenProps} from '@/navigation/routes';

export interface FeatureEditorScreenParams {
  projectId: string;
  subject: {featureId: string} | {draft: FeatureDraft};
}

export function FeatureEditorScreen({route}: ScreenProps<'FeatureEditor'>) {
  return <ScreenLayout title={route.name} />;
}
