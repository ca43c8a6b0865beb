import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Text} from '@/components/Text';
import {useCoordinateFormat} from '@/hooks/useCoordinateFormat';
import {useLocaleFormat} from '@/hooks/useLocaleFormat';
import type {FormPhoto} from '@/photos/photoEdits';

interface PhotoCaptionProps {
  projectId: string;
  photo: FormPhoto;
}

export function PhotoCaption({projectId, photo}: PhotoCaptionProps) {
  const {t} = useTranslation('photos');
  const {formatDateTime} = useLocaleFormat();
  const {formatPosition} = useCoordinateFormat(projectId);
  const {takenAt, lon, lat} = photo;
  return (
    <View className="flex-1">
      <Text
        maxFontSizeMultiplier={1.4}
        className="text-center font-semibold text-white">
        {takenAt === null ? t('noTime') : formatDateTime(takenAt)}
      </Text>
      <Text
        maxFontSizeMultiplier={1.4}
        className="text-center text-small text-outline">
        {lon === null || lat === null
          ? t('noPosition')
          : formatPosition([lon, lat])}
      </Text>
    </View>
  );
}
