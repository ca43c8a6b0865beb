import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {SegmentedControl} from '@/components/fields/SegmentedControl';
import {SliderField} from '@/components/fields/SliderField';
import {OptionRow} from '@/components/rows/OptionRow';
import {Text} from '@/components/Text';
import {useUnits} from '@/hooks/useUnits';
import {offlineRegionSchema} from '@/models/offlineRegion';
import type {TileSource} from '@/models/tileSource';
import {computeWorldLengthM} from '@/models/webMercator';
import {TILE_SIZE} from '@/tiles/tileGrid';

import type {DownloadArea} from '../hooks/useDownloadArea';
import type {DownloadPlan} from '../hooks/useDownloadPlan';
import {CorridorWidthField} from './CorridorWidthField';
import {RouteRow} from './RouteRow';

interface DownloadOptionsProps {
  sources: TileSource[];
  area: DownloadArea;
  plan: DownloadPlan;
}

export function DownloadOptions({sources, area, plan}: DownloadOptionsProps) {
  const {t} = useTranslation(['downloads', 'baseMaps']);
  const {formatLength} = useUnits();
  const {level} = plan;
  const cornerCount = area.polygon.handles.length;
  const pixelSizeM =
    computeWorldLengthM(area.centerLatitudeDeg) / TILE_SIZE / 2 ** level;
  return (
    <View className="px-5">
      <SegmentedControl
        label={t('modes.label')}
        options={offlineRegionSchema.shape.mode.options.map(value => ({
          value,
          label: t(`modes.${value}`),
        }))}
        value={area.mode}
        onChange={area.setMode}
      />
      {area.mode === 'corridor' ? (
        <RouteRow corridor={area.corridor} />
      ) : (
        <Text className="py-2 text-small text-secondary">
          {area.mode === 'polygon' && cornerCount > 0
            ? t('hints.corners', {count: cornerCount})
            : t(`hints.${area.mode}`)}
        </Text>
      )}

      {area.mode === 'corridor' && (
        <CorridorWidthField corridor={area.corridor} />
      )}
      <SliderField
        label={t('detailLevel')}
        valueText={t('detailValue', {
          level,
          length: formatLength(
            pixelSizeM,
            pixelSizeM < 1 ? 2 : Number(pixelSizeM < 10),
          ),
        })}
        value={level}
        minimum={plan.minLevel}
        maximum={plan.maxLevel}
        step={1}
        onChange={plan.setLevel}
      />
      <View className="-mx-5 -mt-1.5">
        <OptionRow
          label={t('baseMaps:title')}
          className="min-h-12"
          hasDivider={false}
          options={sources.map(({id, name}) => ({value: id, label: name}))}
          value={plan.source.id}
          onChange={plan.selectSource}
        />
      </View>
    </View>
  );
}
