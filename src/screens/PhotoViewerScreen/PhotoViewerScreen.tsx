import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {DarkIconButton} from '@/components/buttons/DarkIconButton';
import {ChevronBack, ChevronForward} from '@/components/directionalIcons';
import {PhotoImage} from '@/components/features/PhotoImage';
import {DarkScreenLayout} from '@/components/layout/DarkScreenLayout';
import {useLeaveScreen} from '@/hooks/useLeaveScreen';
import {usePhotos} from '@/hooks/usePhotos';
import {clamp} from '@/models/clamp';
import type {ScreenProps} from '@/navigation/routes';
import type {PhotoOwner} from '@/photos/photoEdits';

import {PhotoActions} from './components/PhotoActions';
import {PhotoCaption} from './components/PhotoCaption';
import {ZoomableView} from './components/ZoomableView';

export interface PhotoViewerScreenParams extends PhotoOwner {
  /** True when opened from the feature's form. */
  isEditing: boolean;
  initialIndex: number;
}

export function PhotoViewerScreen({route}: ScreenProps<'PhotoViewer'>) {
  const {t} = useTranslation('photos');
  const {projectId, isEditing, initialIndex} = route.params;
  const {data: photos = [], isSuccess} = usePhotos(route.params, isEditing);
  const [chosenIndex, setChosenIndex] = useState(initialIndex);
  const [originalShownId, setOriginalShownId] = useState<string | null>(null);
  const total = photos.length;
  const index = Math.min(chosenIndex, total - 1);
  const photo = photos.at(index);

  useLeaveScreen(isSuccess && total === 0);

  if (!photo) {
    return <DarkScreenLayout title={t('title')} controls={null} />;
  }
  const showsOriginal = originalShownId === photo.id;
  const step = (offset: number) =>
    setChosenIndex(clamp(index + offset, 0, total - 1));
  return (
    <DarkScreenLayout
      title={t('photoNumber', {number: index + 1, total})}
      controls={
        <>
          <View className="flex-row items-center">
            {total > 1 && (
              <DarkIconButton
                icon={ChevronBack}
                label={t('previous')}
                isDisabled={index === 0}
                onPress={() => step(-1)}
              />
            )}
            <PhotoCaption projectId={projectId} photo={photo} />
            {total > 1 && (
              <DarkIconButton
                icon={ChevronForward}
                label={t('next')}
                isDisabled={index === total - 1}
                onPress={() => step(1)}
              />
            )}
          </View>
          <PhotoActions
            projectId={projectId}
            photo={photo}
            isEditing={isEditing}
            showsOriginal={showsOriginal}
            onShowOriginal={isShown =>
              setOriginalShownId(isShown ? photo.id : null)
            }
          />
        </>
      }>
      <ZoomableView key={photo.id} onSwipe={step}>
        <PhotoImage
          projectId={projectId}
          photo={showsOriginal ? {...photo, annotatedPath: null} : photo}
        />
      </ZoomableView>
    </DarkScreenLayout>
  );
}
