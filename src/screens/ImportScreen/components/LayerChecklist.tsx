import {FlashList} from '@shopify/flash-list';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {CheckAllRow} from '@/components/rows/CheckAllRow';
import {SectionHeader} from '@/components/rows/SectionHeader';
import {Text} from '@/components/Text';
import type {ImportPlan} from '@/formats/import/stageSource';

import {listPreviewRows} from '../listPreviewRows';
import {PreviewLayerRow} from './PreviewLayerRow';

interface LayerChecklistProps {
  plans: ImportPlan[];
  header: ReactNode;
  footer: ReactNode;
  onToggle: (planIndex: number, layerIndex: number) => void;
  onToggleAll: (isIncluded: boolean) => void;
}

export function LayerChecklist({
  plans,
  header,
  footer,
  onToggle,
  onToggleAll,
}: LayerChecklistProps) {
  const {t} = useTranslation('importing');
  const rows = listPreviewRows(plans);
  const readableRows = rows.filter(row => !row.preview.failure);
  const isPartial = plans.some(
    ({preview}) => preview.layers.length > 0 && !preview.isComplete,
  );
  return (
    <FlashList
      data={rows}
      keyExtractor={row => row.key}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{disabled: true}}
      renderItem={({item}) => (
        <PreviewLayerRow
          row={item}
          onToggle={() => onToggle(item.planIndex, item.layerIndex)}
        />
      )}
      ListHeaderComponent={
        <>
          {header}
          <SectionHeader title={t('layers')} />
          <CheckAllRow
            itemCount={readableRows.length}
            isChecked={readableRows.every(row => row.isIncluded)}
            onChange={onToggleAll}
          />
        </>
      }
      ListFooterComponent={
        <View className="pb-6">
          {isPartial && (
            <Text className="px-5 pt-2 text-small text-secondary">
              {t('partialPreview')}
            </Text>
          )}
          {footer}
        </View>
      }
    />
  );
}
