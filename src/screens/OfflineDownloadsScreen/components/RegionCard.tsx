import {useAtomValue} from 'jotai';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {regionUpdatesAtom} from '@/atoms/tiles';
import {Notice} from '@/components/feedback/Notice';
import {Text} from '@/components/Text';
import {colors} from '@/constants/theme';
import {useLocaleFormat} from '@/hooks/useLocaleFormat';
import {translateMessage} from '@/locales/translateMessage';
import {MapThumbnail} from '@/map/MapThumbnail';

import type {ListedRegion} from '../hooks/useListedRegions';
import {RegionMenu} from './RegionMenu';
import {RegionProgressRow} from './RegionProgressRow';
import {RegionStateBadge} from './RegionStateBadge';

const OUTLINE_STYLE = {color: colors.brand, width: 2, fillOpacity: 0.2};

export function RegionCard({
  projectId,
  region: storedRegion,
  sourceName,
}: ListedRegion & {projectId: string}) {
  const {t} = useTranslation('downloads');
  const {formatByteCount} = useLocaleFormat();
  const region = {
    ...storedRegion,
    ...useAtomValue(regionUpdatesAtom)[storedRegion.id],
  };
  const {id, geometry, failure} = region;
  const shapes = useMemo(
    () => [{id, geometry, style: OUTLINE_STYLE}],
    [id, geometry],
  );
  const details = `${sourceName} · ${t('level', {level: region.maxZoom})}`;
  return (
    <View
      role="group"
      aria-label={region.name}
      className="mx-5 my-1.5 gap-2 rounded-card border border-divider p-3">
      <View className="flex-row items-start gap-3">
        <MapThumbnail
          projectId={projectId}
          shapes={shapes}
          showsFeatures={false}
          className="h-20 w-20 rounded-input"
        />
        <View className="flex-1 items-start">
          <Text numberOfLines={2} className="font-semibold text-button">
            {region.name}
          </Text>
          <Text className="mb-1.5 text-small text-secondary">{details}</Text>
          <View className="-me-8 flex-row flex-wrap items-center gap-x-2 gap-y-1 self-stretch">
            <RegionStateBadge state={region.state} />
            {region.byteCount > 0 && (
              <Text className="font-semibold text-small text-secondary">
                {formatByteCount(region.byteCount)}
              </Text>
            )}
          </View>
        </View>
        <View className="-me-2 -ms-3 -mt-2">
          <RegionMenu projectId={projectId} region={region} />
        </View>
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
