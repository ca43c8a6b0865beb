import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/buttons/Button';
import {IconButton} from '@/components/buttons/IconButton';
import {ChevronBack, ChevronForward} from '@/components/directionalIcons';
import {Text} from '@/components/Text';
import {useUnits} from '@/hooks/useUnits';
import type {Shape, VertexAddress} from '@/survey/drawing/shape';
import {getVertex, listVertexAddresses} from '@/survey/drawing/shape';

import {useMapActions} from '../../hooks/useMapActions';
import {useMapState} from '../../mapState';

interface VertexStepperProps {
  shape: Shape;
  address: VertexAddress;
}

export function VertexStepper({shape, address}: VertexStepperProps) {
  const {t} = useTranslation(['tools', 'common']);
  const {session} = useMapState();
  const {focusVertex} = useMapActions();
  const {formatHeight} = useUnits();
  const addresses = listVertexAddresses(shape);
  const index = addresses.findIndex(
    ({pathIndex, vertexIndex}) =>
      pathIndex === address.pathIndex && vertexIndex === address.vertexIndex,
  );
  const stepBy = (offset: number) =>
    focusVertex(
      addresses[(index + offset + addresses.length) % addresses.length],
    );
  const heightM = getVertex(shape, address).position.at(2);
  return (
    <View className="mx-5 flex-row items-center rounded-input bg-accent-tint">
      <IconButton
        icon={ChevronBack}
        label={t('vertex.previous')}
        onPress={() => stepBy(-1)}
      />
      <View className="flex-1 items-center">
        <Text
          maxFontSizeMultiplier={1.3}
          numberOfLines={1}
          className="font-bold">
          {t('vertex.position', {number: index + 1, total: addresses.length})}
        </Text>
        {heightM !== undefined && (
          <Text
            maxFontSizeMultiplier={1.3}
            className="-mt-0.5 text-small text-secondary">
            {formatHeight(heightM)}
          </Text>
        )}
      </View>
      <IconButton
        icon={ChevronForward}
        label={t('vertex.next')}
        onPress={() => stepBy(1)}
      />
      <Button
        variant="text"
        label={t('common:actions.done')}
        onPress={() => session.selectVertex(null)}
      />
    </View>
  );
}
