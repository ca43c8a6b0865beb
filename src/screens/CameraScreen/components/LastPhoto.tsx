import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import {PhotoImage} from '@/components/features/PhotoImage';
import {Text} from '@/components/Text';
import {useLocaleFormat} from '@/hooks/useLocaleFormat';
import {usePhotos} from '@/hooks/usePhotos';
import type {PhotoOwner} from '@/photos/photoEdits';

/** The feature's newest photo, with the count of its photos. */
export function LastPhoto({owner}: {owner: PhotoOwner}) {
  const {t} = useTranslation('photos');
  const {formatNumber} = useLocaleFormat();
  const navigation = useNavigation();
  const {data: photos = []} = usePhotos(owner, true);
  const photo = photos.at(-1);
  if (!photo) {
    return <View className="h-16 w-16" />;
  }
  const total = photos.length;
  return (
    <Pressable
      role="button"
      aria-label={t('photoNumber', {number: total, total})}
      className="h-16 w-16 active:opacity-70"
      onPress={() =>
        navigation.navigate('PhotoViewer', {
          ...owner,
          isEditing: true,
          initialIndex: total - 1,
        })
      }>
      <View className="flex-1 overflow-hidden rounded-input border-2 border-white">
        <PhotoImage projectId={owner.projectId} photo={photo} isThumbnail />
      </View>
      <View className="absolute -end-2 -top-2 min-w-6 items-center rounded-full bg-white px-1.5 py-0.5">
        <Text maxFontSizeMultiplier={1.2} className="font-bold text-small">
          {formatNumber(total)}
        </Text>
      </View>
    </Pressable>
  );
}
