import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import type {MergeSide} from '@/archive/merge/mergeReplicas';
import type {MergePreview} from '@/archive/merge/previewMerge';
import {ButtonRow} from '@/components/buttons/ButtonRow';
import {Chip} from '@/components/buttons/Chip';
import {mergeClassNames} from '@/components/mergeClassNames';
import {Text} from '@/components/Text';
import {useIsLandscape} from '@/hooks/useIsLandscape';
import {useIsShortWindow} from '@/hooks/useIsShortWindow';
import {useLocaleFormat} from '@/hooks/useLocaleFormat';

import type {MergeGroup} from '../mergeGroups';
import {countGroupItems, GROUP_COLORS, MERGE_GROUPS} from '../mergeGroups';
import {MergeMap} from './MergeMap';

interface MergeSummaryProps {
  projectId: string;
  preview: MergePreview;
  group: MergeGroup;
  onSelectGroup: (group: MergeGroup) => void;
  onChooseAll: (side: MergeSide) => void;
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
  const isLandscape = useIsLandscape();
  return (
    <View className="gap-3 px-5 pb-2 pt-1">
      {!isLandscape && (
        <MergeMap
          className={mergeClassNames(
            'rounded-card',
            isShortWindow ? 'h-24' : 'h-44',
          )}
          projectId={projectId}
          preview={preview}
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
