import {ScreenLayout} from '@/components/ScreenLayout';
import type {ScreenProps} from '@/navigation/routes';
import type {PhotoOwner} from '@/photos/photoEdits';

export interface PhotoViewerScreenParams extends PhotoOwner {
  /** True when opened from the feature's form. */
  isEditing: boolean;
  initialIndex: number;
}

export function PhotoViewerScreen({route}: ScreenProps<'PhotoViewer'>) {
  return <ScreenLayout title={route.name} />;
}
