import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import type {MergeSide} from '@/archive/merge/mergeReplicas';
import type {MergePreview} from '@/archive/merge/previewMerge';
import {ButtonRow} from '@/components/buttons/ButtonRow';
import {Chip} from '@/components/buttons/Chip';
import {mergeClassNames} from '@/components/mergeClassNames';
import {Text} from '@/components/Text';
import {useIsShortWindow} from '@/hooks/useIsShortWindow';
import {useLocaleFormat} from '@/hooks/useLocaleFormat';
import {MapThumbnail} from '@/map/MapThumbnail';
import type {MapShape} from '@/map/types';
import type {Feature} from '@/models/feature';

import type {MergeGroup} from '../mergeGroups';
import {
  countGroupItems,
  GROUP_COLORS,
  listGroupItems,
  MERGE_GROUPS,
} from '../mergeGroups';

const MAX_SHAPE_COUNT_PER_GROUP = 500;

interface MergeSummaryProps {
  projectId: string;
  preview: MergePreview;
  group: MergeGroup;
  onSelectGroup: (group: MergeGroup) => void;
  onChooseAll: (side: MergeSide) => void;
}

function listShapes(preview: MergePreview): MapShape[] {
  return MERGE_GROUPS.flatMap(group =>
    listGroupItems(preview, group)
      .slice(0, MAX_SHAPE_COUNT_PER_GROUP)
      .flatMap(({entity}, index) => {
        const {geometry} = entity as Partial<Feature>;
        return geometry
          ? [
              {
                id: `${group}/${index}`,
                geometry,
                style: {color: GROUP_COLORS[group], fillOpacity: 0.25},
              },
            ]
          : [];
      }),
  );
}

/** The changes on a map, above a tab for each group whose figure has the group's map colour. */
export function MergeSummary({
  projectId,
  preview,
  group,
  onSelectGroup,
  onChooseAll,
}: MergeSummaryProps) {
  const {t} = useTranslation('archive');
  const {formatNumber} = useLocaleFormat();
  const isShortWindow = useIsShortWindow();
  const shapes = useMemo(() => listShapes(preview), [preview]);
  return (
    <View className="gap-3 px-5 pb-2 pt-1">
      {shapes.length > 0 && (
        <MapThumbnail
          className={mergeClassNames(
            'rounded-card',
            isShortWindow ? 'h-24' : 'h-44',
          )}
          projectId={projectId}
          shapes={shapes}
          showsFeatures={false}
        />
      )}
      <View role="tablist" className="flex-row flex-wrap gap-1.5">
        {MERGE_GROUPS.map(each => (
          <Pressable
            key={each}
            role="tab"
            aria-selected={each === group}
            onPress={() => onSelectGroup(each)}
            className={mergeClassNames(
              'grow items-center rounded-input border-2 px-0.5 py-2 active:opacity-70',
              each === group ? 'border-brand bg-white' : 'border-page bg-page',
            )}>
            <Text
              maxFontSizeMultiplier={1.4}
              className="font-bold text-readout"
              style={{color: GROUP_COLORS[each]}}>
              {formatNumber(countGroupItems(preview, each))}
            </Text>
            <Text
              maxFontSizeMultiplier={1.4}
              className="font-semibold text-caption text-secondary">
              {t(`merge.${each}`)}
            </Text>
          </Pressable>
        ))}
      </View>
      {group === 'conflicts' && preview.conflicts.length > 1 && (
        <ButtonRow>
          <Chip
            label={t('merge.allLocal')}
            onPress={() => onChooseAll('local')}
          />
          <Chip
            label={t('merge.allIncoming')}
            onPress={() => onChooseAll('incoming')}
          />
        </ButtonRow>
      )}
    </View>
  );
}
