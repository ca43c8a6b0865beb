import {useNavigation} from '@react-navigation/native';
import PenLine from 'lucide-react-native/icons/pen-line';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, ScrollView, View} from 'react-native';

import {colors} from '@/constants/theme';
import {usePhotos} from '@/hooks/usePhotos';
import type {PhotoOwner} from '@/photos/photoEdits';

import {PhotoImage} from './PhotoImage';

interface PhotoStripProps extends PhotoOwner {
  /** Set by the feature's open form, whose photos can be annotated and removed. */
  isEditing?: boolean;
  /** Tiles before and after the thumbnails. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** Thumbnails that open the viewer, with the page margin. Renders nothing when it has no tile. */
export function PhotoStrip({
  isEditing = false,
  leading,
  trailing,
  ...owner
}: PhotoStripProps) {
  const {t} = useTranslation('photos');
  const navigation = useNavigation();
  const {data: photos = []} = usePhotos(owner, isEditing);
  if (photos.length === 0 && !leading) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      className="shrink-0 grow-0"
      contentContainerClassName="gap-2 px-5">
      {leading}
      {photos.map((photo, index) => (
        <Pressable
          key={photo.id}
          role="button"
          aria-label={t('photoNumber', {
            number: index + 1,
            total: photos.length,
          })}
          className="h-24 w-24 overflow-hidden rounded-input bg-page active:opacity-70"
          onPress={() =>
            navigation.navigate('PhotoViewer', {
              ...owner,
              isEditing,
              initialIndex: index,
            })
          }>
          <PhotoImage projectId={owner.projectId} photo={photo} isThumbnail />
          {photo.annotatedPath !== null && (
            <View className="absolute bottom-1.5 end-1.5 rounded-full bg-white p-1.5">
              <PenLine size={14} color={colors.ink} />
            </View>
          )}
        </Pressable>
      ))}
      {trailing}
    </ScrollView>
  );
}
