import {useAtomValue} from 'jotai';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {regionUpdatesAtom} from '@/atoms/tiles';
import {IconButton} from '@/components/buttons/IconButton';
import {Notice} from '@/components/feedback/Notice';
import {Text} from '@/components/Text';
import {colors} from '@/constants/theme';
import {useLocaleFormat} from '@/hooks/useLocaleFormat';
import {translateMessage} from '@/locales/translateMessage';
import {MapThumbnail} from '@/map/MapThumbnail';

import type {ListedRegion} from '../hooks/useListedRegions';
import {RegionProgressRow} from './RegionProgressRow';
import {RegionStateBadge} from './RegionStateBadge';

const PENDING_STYLE = {color: colors.secondary, width: 2, fillOpacity: 0.1};
const DONE_STYLE = {color: colors.brand, width: 2, fillOpacity: 0.2};

interface RegionCardProps extends ListedRegion {
  projectId: string;
  onOpenMenu: () => void;
}

export function RegionCard({
  projectId,
  region: storedRegion,
  sourceName,
  onOpenMenu,
}: RegionCardProps) {
  const {t} = useTranslation(['downloads', 'baseMaps']);
  const {formatByteCount} = useLocaleFormat();
  const region = {
    ...storedRegion,
    ...useAtomValue(regionUpdatesAtom)[storedRegion.id],
  };
  const {id, geometry, failure} = region;
  const style = region.state === 'done' ? DONE_STYLE : PENDING_STYLE;
  const shapes = useMemo(() => [{id, geometry, style}], [id, geometry, style]);
  const details = `${sourceName} · ${t('level', {level: region.maxZoom})}`;
  return (
    <View
      role="group"
      aria-label={region.name}
      className="mx-5 my-1.5 gap-2.5 rounded-card border border-divider p-3">
      <View className="flex-row items-center gap-3">
        <MapThumbnail
          projectId={projectId}
          shapes={shapes}
          showsFeatures={false}
          className="h-16 w-16 rounded-input"
        />
        <View className="flex-1">
          <Text numberOfLines={2} className="font-semibold text-button">
            {region.name}
          </Text>
          <Text className="text-small text-secondary">{details}</Text>
        </View>
        <IconButton
          className="-me-2 -ms-3"
          icon={EllipsisVertical}
          label={t('baseMaps:menu', {name: region.name})}
          color={colors.secondary}
          onPress={onOpenMenu}
        />
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <RegionStateBadge state={region.state} />
        {region.byteCount > 0 && (
          <Text className="font-semibold text-small text-secondary">
            {formatByteCount(region.byteCount)}
          </Text>
        )}
      </View>
      {failure && (
        <Notice
          tone="danger"
          message={translateMessage(failure.messageKey, failure.parameters)}
        />
      )}
      {region.state !== 'done' && <RegionProgressRow region={region} />}
    </View>
  );
}
