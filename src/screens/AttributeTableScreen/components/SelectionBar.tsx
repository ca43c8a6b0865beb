import {useNavigation} from '@react-navigation/native';
import FolderInput from 'lucide-react-native/icons/folder-input';
import MoveVertical from 'lucide-react-native/icons/move-vertical';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/buttons/Button';
import {ToolbarButton} from '@/components/buttons/ToolbarButton';
import {TaskProgress} from '@/components/feedback/TaskProgress';
import {mergeClassNames} from '@/components/mergeClassNames';
import {Text} from '@/components/Text';
import {colors} from '@/constants/theme';
import {listMeasuredFeatureIds} from '@/database/features/tableQuery';
import {useDeleteFeatures} from '@/hooks/useDeleteFeatures';
import {useIsLandscape} from '@/hooks/useIsLandscape';
import {useRuntime} from '@/hooks/useRuntime';
import {PoleHeightCorrectionSheet} from '@/modals/PoleHeightCorrectionSheet';
import type {Layer} from '@/models/layer';

import type {RowSelection} from '../hooks/useRowSelection';
import {useSelectionTask} from '../hooks/useSelectionTask';
import {MoveSheet} from '../modals/MoveSheet';

interface SelectionBarProps {
  layer: Layer;
  layers: Layer[];
  selection: RowSelection;
}

export function SelectionBar({layer, layers, selection}: SelectionBarProps) {
  const {t} = useTranslation(['table', 'common']);
  const navigation = useNavigation();
  const {database} = useRuntime();
  const isLandscape = useIsLandscape();
  const deleteFeatures = useDeleteFeatures();
  const task = useSelectionTask(selection.selectedRowIds);
  const [openSheet, setOpenSheet] = useState<'move' | 'pole' | null>(null);
  const [correctedIds, setCorrectedIds] = useState<string[]>([]);
  const count = selection.selectedRowIds.length;
  if (count === 0) {
    return null;
  }
  if (task.hasProgress) {
    return (
      <View className="border-t border-outline px-5 py-3">
        <TaskProgress label={t('common:featureCount', {count})} task={task} />
      </View>
    );
  }
  const exportFeatures = (featureIds: string[]) =>
    navigation.navigate('Export', {
      projectId: layer.projectId,
      layerId: layer.id,
      featureIds,
    });
  const correctPoleHeight = async (featureIds: string[]) => {
    setCorrectedIds(await listMeasuredFeatureIds(database, featureIds));
    setOpenSheet('pole');
  };
  return (
    <View
      pointerEvents={task.isPending ? 'none' : 'auto'}
      className={mergeClassNames(
        'border-t border-outline px-2 py-1',
        isLandscape && 'flex-row items-center gap-4',
      )}>
      <View className="flex-row items-center justify-between gap-2 ps-3">
        <View className="shrink">
          <Text role="status" className="font-bold">
            {t('selectedCount', {count})}
          </Text>
          {layer.isLocked && (
            <Text className="text-small text-secondary">{t('locked')}</Text>
          )}
        </View>
        <Button
          variant="text"
          label={t('deselect')}
          onPress={selection.clear}
        />
      </View>
      <View className="grow flex-row">
        <ToolbarButton
          icon={Share}
          label={t('export')}
          onPress={() => task.mutate(exportFeatures)}
        />
        {!layer.isLocked && (
          <>
            <ToolbarButton
              icon={FolderInput}
              label={t('move.action')}
              onPress={() => setOpenSheet('move')}
            />
            <ToolbarButton
              icon={MoveVertical}
              label={t('poleHeight')}
              onPress={() => task.mutate(correctPoleHeight)}
            />
            <ToolbarButton
              icon={Trash}
              color={colors.danger}
              label={t('common:actions.delete')}
              onPress={() =>
                task.mutate(async (featureIds, options) => {
                  if (await deleteFeatures(featureIds, options)) {
                    selection.clear();
                  }
                })
              }
            />
          </>
        )}
      </View>
      <MoveSheet
        isVisible={openSheet === 'move'}
        onClose={() => setOpenSheet(null)}
        layer={layer}
        layers={layers}
        onMove={move => task.mutate(move, {onSuccess: selection.clear})}
      />
      <PoleHeightCorrectionSheet
        isVisible={openSheet === 'pole'}
        onClose={() => setOpenSheet(null)}
        featureIds={correctedIds}
      />
    </View>
  );
}
