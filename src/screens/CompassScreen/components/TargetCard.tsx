import Flag from 'lucide-react-native/icons/flag';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Readout} from '@/components/Readout';
import {Row} from '@/components/rows/Row';
import {Text} from '@/components/Text';
import {useUnits} from '@/hooks/useUnits';
import {FeaturePickerSheet} from '@/modals/FeaturePickerSheet';
import type {Feature} from '@/models/feature';

import {useNorth} from '../hooks/useNorth';
import {useTargetCourse} from '../hooks/useTargetCourse';

interface TargetCardProps {
  projectId: string;
  target: Feature | null;
  onSelect: (featureId: string) => void;
}

export function TargetCard({projectId, target, onSelect}: TargetCardProps) {
  const {t} = useTranslation(['compass', 'common']);
  const {formatBearing, formatLength} = useUnits();
  const {north, convertBearingDeg} = useNorth();
  const course = useTargetCourse(target);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  return (
    <View className="overflow-hidden rounded-card border border-outline">
      <Row
        className="px-4"
        icon={Flag}
        label={
          target ? target.name || t('common:unnamedFeature') : t('chooseTarget')
        }
        hasDivider={false}
        onPress={() => setIsPickerVisible(true)}
      />
      {course && (
        <View className="flex-row gap-3 px-4 pb-3">
          <Readout
            className="flex-1"
            label={t('distance')}
            value={formatLength(course.distanceM)}
          />
          {course.magneticBearingDeg !== null && (
            <Readout
              className="flex-1"
              label={t(`bearings.${north}`)}
              value={formatBearing(
                convertBearingDeg(course.magneticBearingDeg),
              )}
            />
          )}
        </View>
      )}
      {target && !course && (
        <Text className="px-4 pb-3 text-small text-secondary">
          {t('needsPosition')}
        </Text>
      )}
      <FeaturePickerSheet
        projectId={projectId}
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        onSelect={feature => onSelect(feature.id)}
      />
    </View>
  );
}
