import {useNavigation} from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Compass from 'lucide-react-native/icons/compass';
import MoveUpRight from 'lucide-react-native/icons/move-up-right';
import Pencil from 'lucide-react-native/icons/pencil';
import Target from 'lucide-react-native/icons/target';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ToolbarButton} from '@/components/buttons/ToolbarButton';
import {colors} from '@/constants/theme';
import {AlertSheet} from '@/modals/AlertSheet';
import type {Feature} from '@/models/feature';

export interface FeatureActionProps {
  feature: Feature;
  isLocked: boolean;
}

export function FeatureActions({feature, isLocked}: FeatureActionProps) {
  const {t} = useTranslation(['map', 'common', 'layers']);
  const navigation = useNavigation();
  const [isSettingAlert, setIsSettingAlert] = useState(false);
  const {projectId, id: featureId} = feature;
  return (
    <View className="-mt-px flex-row border-t border-divider px-1 pb-2.5 pt-2">
      <ToolbarButton
        label={isLocked ? t('layers:form') : t('common:actions.edit')}
        icon={isLocked ? ClipboardList : Pencil}
        color={colors.brand}
        onPress={() =>
          navigation.navigate('FeatureEditor', {
            projectId,
            subject: {featureId},
          })
        }
      />
      {feature.geometry && (
        <>
          <ToolbarButton
            label={t('feature.stakeOut')}
            icon={Target}
            onPress={() =>
              navigation.navigate('Stakeout', {projectId, featureId})
            }
          />
          <ToolbarButton
            label={t('feature.compass')}
            icon={Compass}
            onPress={() =>
              navigation.navigate('Compass', {projectId, featureId})
            }
          />
          <ToolbarButton
            label={t('feature.offset')}
            icon={MoveUpRight}
            onPress={() =>
              navigation.navigate('Offset', {
                projectId,
                baseFeatureId: featureId,
              })
            }
          />
          <ToolbarButton
            label={t('feature.alert')}
            icon={BellRing}
            onPress={() => setIsSettingAlert(true)}
          />
        </>
      )}
      <AlertSheet
        projectId={projectId}
        featureId={featureId}
        isVisible={isSettingAlert}
        onClose={() => setIsSettingAlert(false)}
      />
    </View>
  );
}
