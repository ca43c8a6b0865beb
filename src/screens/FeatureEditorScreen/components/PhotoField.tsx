import {useNavigation} from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {PhotoStrip} from '@/components/features/PhotoStrip';
import {FieldFrame} from '@/components/fields/FieldFrame';
import {useAddLibraryPhotos} from '@/hooks/useAddLibraryPhotos';
import type {PhotoOwner} from '@/photos/photoEdits';

import {PhotoTile} from './PhotoTile';

export function PhotoField(owner: PhotoOwner) {
  const {t} = useTranslation('photos');
  const navigation = useNavigation();
  const library = useAddLibraryPhotos(owner);
  return (
    <FieldFrame className="px-5" label={t('title')}>
      <View className="-mx-5">
        <PhotoStrip
          {...owner}
          isEditing
          leading={
            <PhotoTile
              icon={Camera}
              label={t('camera.title')}
              onPress={() => navigation.navigate('Camera', owner)}
            />
          }
          trailing={
            <PhotoTile
              icon={Images}
              label={t('library')}
              isBusy={library.isPending}
              onPress={library.mutate}
            />
          }
        />
      </View>
    </FieldFrame>
  );
}
