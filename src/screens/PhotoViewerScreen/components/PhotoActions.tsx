import {useNavigation} from '@react-navigation/native';
import Eraser from 'lucide-react-native/icons/eraser';
import ImageMinus from 'lucide-react-native/icons/image-minus';
import PenLine from 'lucide-react-native/icons/pen-line';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/buttons/Button';
import {IconButton} from '@/components/buttons/IconButton';
import {SegmentedControl} from '@/components/fields/SegmentedControl';
import {colors} from '@/constants/theme';
import {useStoredMutation} from '@/hooks/useStoredMutation';
import {ActionSheet} from '@/modals/ActionSheet';
import type {FormPhoto} from '@/photos/photoEdits';
import {recordPhotoEdit} from '@/photos/photoEdits';

interface PhotoActionsProps {
  projectId: string;
  photo: FormPhoto;
  isEditing: boolean;
  showsOriginal: boolean;
  onShowOriginal: (isShown: boolean) => void;
}

export function PhotoActions({
  projectId,
  photo,
  isEditing,
  showsOriginal,
  onShowOriginal,
}: PhotoActionsProps) {
  const {t} = useTranslation('photos');
  const navigation = useNavigation();
  const {mutate: editPhoto} = useStoredMutation(
    (transaction, isRemoved: boolean) =>
      recordPhotoEdit(
        transaction,
        projectId,
        isRemoved ? photo : {...photo, annotatedPath: null},
        {isRemoved},
      ),
  );
  const [isRemoving, setIsRemoving] = useState(false);
  const isAnnotated = photo.annotatedPath !== null;
  const annotatePhoto = () => {
    onShowOriginal(false);
    navigation.navigate('PhotoAnnotate', {projectId, photo});
  };
  return (
    <>
      {isAnnotated && (
        <View className="rounded-input bg-white">
          <SegmentedControl
            label={t('title')}
            options={[
              {value: false, label: t('annotated')},
              {value: true, label: t('original')},
            ]}
            value={showsOriginal}
            onChange={onShowOriginal}
          />
        </View>
      )}
      {isEditing && (
        <View className="flex-row gap-2">
          <IconButton
            variant="outlined"
            icon={Trash}
            color={colors.danger}
            label={t('remove')}
            onPress={() => setIsRemoving(true)}
          />
          <Button
            className="flex-1"
            variant="secondary"
            icon={PenLine}
            label={t('annotate.title')}
            onPress={annotatePhoto}
          />
        </View>
      )}
      <ActionSheet
        isVisible={isRemoving}
        onClose={() => setIsRemoving(false)}
        title={t('remove')}
        actions={[
          {
            label: t('removeAnnotations'),
            icon: Eraser,
            isDisabled: !isAnnotated,
            onPress: () => editPhoto(false),
          },
          {
            label: t('removePhoto'),
            icon: ImageMinus,
            isDestructive: true,
            onPress: () => editPhoto(true),
          },
        ]}
      />
    </>
  );
}
