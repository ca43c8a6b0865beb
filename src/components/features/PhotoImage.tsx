import ImageOff from 'lucide-react-native/icons/image-off';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';

import {Text} from '@/components/Text';
import {colors} from '@/constants/theme';
import {useRuntime} from '@/hooks/useRuntime';
import type {FormPhoto} from '@/photos/photoEdits';
import {resolvePhotoPath} from '@/photos/storePhoto';

interface PhotoImageProps {
  projectId: string;
  photo: Pick<FormPhoto, 'filePath' | 'annotatedPath'>;
  /** A thumbnail is cropped, and decoded at the size of its view. */
  isThumbnail?: boolean;
}

/** Fills its parent with the photo's annotated copy, or else its original. */
export function PhotoImage({projectId, photo, isThumbnail}: PhotoImageProps) {
  const {t} = useTranslation('photos');
  const {files} = useRuntime().services;
  const [failedPath, setFailedPath] = useState<string | null>(null);
  const path = photo.annotatedPath ?? photo.filePath;
  if (path === failedPath) {
    return (
      <View className="flex-1 items-center justify-center gap-3 p-4">
        <ImageOff size={32} color={colors.inputBorder} />
        {!isThumbnail && (
          <Text className="text-center text-white">
            {t('errors.unreadable')}
          </Text>
        )}
      </View>
    );
  }
  return (
    <Image
      source={{uri: files.getUri(resolvePhotoPath(files, projectId, path))}}
      resizeMode={isThumbnail ? 'cover' : 'contain'}
      resizeMethod={isThumbnail ? 'resize' : 'scale'}
      style={styles.image}
      onError={() => setFailedPath(path)}
    />
  );
}

const styles = StyleSheet.create({image: {width: '100%', height: '100%'}});
