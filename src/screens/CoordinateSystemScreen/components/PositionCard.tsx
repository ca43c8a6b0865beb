import {View} from 'react-native';

import {Text} from '@/components/Text';
import {useCoordinateFormat} from '@/hooks/useCoordinateFormat';
import type {Position} from '@/models/geometry';

interface PositionCardProps {
  projectId: string;
  title: string;
  position: Position;
}

export function PositionCard({projectId, title, position}: PositionCardProps) {
  const {label, text} =
    useCoordinateFormat(projectId).describePosition(position);
  return (
    <View
      accessible
      role="group"
      aria-label={title}
      className="mx-5 mt-2 gap-0.5 rounded-card bg-brand-tint p-4">
      <Text className="font-semibold text-small text-brand">{title}</Text>
      <Text className="font-bold text-header">{text}</Text>
      <Text className="text-small text-secondary">{label}</Text>
    </View>
  );
}
