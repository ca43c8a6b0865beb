import CircleCheck from 'lucide-react-native/icons/circle-check';
import type {ReactNode} from 'react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import {ChevronForward} from '@/components/directionalIcons';
import {SlopeProfile} from '@/components/features/SlopeProfile';
import {Badge} from '@/components/feedback/Badge';
import {ObservationBadge} from '@/components/position/ObservationBadge';
import {ValueRow} from '@/components/rows/ValueRow';
import {Text} from '@/components/Text';
import {colors} from '@/constants/theme';
import {BottomSheet} from '@/modals/BottomSheet';
import {useActionAfterClose} from '@/modals/useActionAfterClose';
import type {FeatureFields} from '@/models/feature';
import type {Layer} from '@/models/layer';

import {useGeometryFacts} from '../hooks/useGeometryFacts';
import {GeometryThumbnail} from './GeometryThumbnail';
import {ObservationRows} from './ObservationRows';

interface GeometryCardProps {
  feature: FeatureFields;
  layer: Layer;
  /** Confirmed as saved while this feature waits for its position. */
  previousName?: string;
  /** Buttons above the details. `closeThenRun` closes the details first. */
  renderActions?: (closeThenRun: (action: () => void) => void) => ReactNode;
}

/** Where the feature is and how well it was measured. It opens the details. */
export function GeometryCard({
  feature,
  layer,
  previousName,
  renderActions,
}: GeometryCardProps) {
  const {t} = useTranslation('editor');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = () => setIsSheetVisible(false);
  const {closeThenRun, onClosed} = useActionAfterClose(closeSheet);
  const {summaryLines, measurements, observation, observedCount} =
    useGeometryFacts(feature, layer);
  const {geometry} = feature;
  return (
    <>
      <Pressable
        role="button"
        aria-label={t('geometry.title')}
        accessibilityHint={summaryLines.join(', ')}
        onPress={() => setIsSheetVisible(true)}
        className="mx-5 flex-row items-center gap-2.5 rounded-card border border-divider p-2 pe-1 active:bg-page">
        <GeometryThumbnail feature={feature} layer={layer} />
        <View className="flex-1 items-start">
          {observation && (
            <ObservationBadge observation={observation} className="mb-1" />
          )}
          {!geometry && previousName && (
            <Badge
              className="mb-1"
              tone="success"
              icon={CircleCheck}
              label={t('saved', {name: previousName})}
            />
          )}
          {summaryLines.map((line, index) => (
            <Text
              key={index}
              className={
                index === 0
                  ? 'font-semibold text-small'
                  : 'text-small text-secondary'
              }>
              {line}
            </Text>
          ))}
        </View>
        <ChevronForward size={20} color={colors.secondary} />
      </Pressable>
      {feature.kind === 'slopeRoute' && geometry?.type === 'LineString' && (
        <View className="px-5">
          <SlopeProfile positions={geometry.coordinates} />
        </View>
      )}
      <BottomSheet
        isVisible={isSheetVisible}
        onClose={closeSheet}
        onClosed={onClosed}
        title={t('geometry.title')}>
        {renderActions?.(closeThenRun)}
        {measurements.map(fact => (
          <ValueRow key={fact.label} {...fact} />
        ))}
        {observation && (
          <ObservationRows
            observation={observation}
            observedCount={observedCount}
          />
        )}
      </BottomSheet>
    </>
  );
}
