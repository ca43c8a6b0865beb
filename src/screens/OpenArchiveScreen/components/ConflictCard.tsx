import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {MergeSide} from '@/archive/merge/mergeReplicas';
import type {MergeConflict} from '@/archive/merge/previewMerge';
import {CheckRow} from '@/components/rows/CheckRow';
import {Text} from '@/components/Text';

import {describeMergeItem} from '../describeMergeItem';
import {useConflictText} from '../hooks/useConflictText';

const SIDES = ['local', 'incoming'] as const;

interface ConflictCardProps {
  conflict: MergeConflict;
  side: MergeSide | undefined;
  onChoose: (side: MergeSide) => void;
}

export function ConflictCard({conflict, side, onChoose}: ConflictCardProps) {
  const {t} = useTranslation('archive');
  const text = useConflictText(conflict);
  const {label} = describeMergeItem(conflict);
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="mx-5 my-1.5 overflow-hidden rounded-card border border-divider">
      <View className="bg-page px-5 py-3">
        <Text className="font-bold text-button">{label}</Text>
        <Text className="text-small text-secondary">{text.fieldName}</Text>
      </View>
      {SIDES.map(each => (
        <CheckRow
          key={each}
          role="radio"
          label={text[each]}
          description={t(`merge.${each}`)}
          isChecked={side === each}
          hasDivider={each === 'local'}
          onPress={() => onChoose(each)}
        />
      ))}
    </View>
  );
}
