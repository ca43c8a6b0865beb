import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Text} from '@/components/Text';
import {NO_VALUE} from '@/constants/app';
import {useCoordinateFormat} from '@/hooks/useCoordinateFormat';
import {useUnits} from '@/hooks/useUnits';
import type {Position} from '@/models/geometry';

interface PositionCardProps {
  projectId: string;
  position: Position;
}

export function PositionCard({projectId, position}: PositionCardProps) {
  const {t} = useTranslation('gnss');
  const {formatHeight} = useUnits();
  const coordinates = useCoordinateFormat(projectId).describePosition(position);
  const height = {
    label: t('heights.groundSeaLevel'),
    text: position.length > 2 ? formatHeight(position[2], 3) : NO_VALUE,
  };
  return (
    <View className="gap-2 rounded-card bg-page p-4">
      {[coordinates, height].map(({label, text}) => (
        <View key={label}>
          <Text className="text-small text-secondary">{label}</Text>
          <Text className="font-bold">{text}</Text>
        </View>
      ))}
    </View>
  );
}
