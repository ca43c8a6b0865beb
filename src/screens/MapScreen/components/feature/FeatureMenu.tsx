import {useNavigation} from '@react-navigation/native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import FileOutput from 'lucide-react-native/icons/file-output';
import Scan from 'lucide-react-native/icons/scan';
import Spline from 'lucide-react-native/icons/spline';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {IconButton} from '@/components/buttons/IconButton';
import {colors} from '@/constants/theme';
import {useDeleteFeatures} from '@/hooks/useDeleteFeatures';
import {ActionSheet} from '@/modals/ActionSheet';

import {useMapActions} from '../../hooks/useMapActions';
import type {FeatureActionProps} from './FeatureActions';

export function FeatureMenu({feature, isLocked}: FeatureActionProps) {
  const {t} = useTranslation(['map', 'common']);
  const navigation = useNavigation();
  const {editGeometry, showFeature} = useMapActions();
  const deleteFeatures = useDeleteFeatures();
  const [isOpen, setIsOpen] = useState(false);
  const {id, projectId, layerId} = feature;
  const name = feature.name || t('common:unnamedFeature');
  const editState = {
    isDisabled: isLocked,
    description: isLocked ? t('locked') : undefined,
  };
  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        label={t('feature.menu', {name})}
        color={colors.secondary}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={name}
        actions={[
          {
            ...editState,
            label: t('feature.editGeometry'),
            icon: Spline,
            onPress: () => editGeometry(id),
          },
          {
            label: t('feature.zoomTo'),
            icon: Scan,
            isDisabled: !feature.geometry,
            onPress: () => showFeature(feature),
          },
          {
            label: t('more.export'),
            icon: FileOutput,
            onPress: () =>
              navigation.navigate('Export', {
                projectId,
                layerId,
                featureIds: [id],
              }),
          },
          {
            ...editState,
            label: t('common:actions.delete'),
            icon: Trash,
            isDestructive: true,
            onPress: () => deleteFeatures([id]),
          },
        ]}
      />
    </>
  );
}
