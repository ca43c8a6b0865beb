import Folder from 'lucide-react-native/icons/folder';
import Layers from 'lucide-react-native/icons/layers';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {Transaction} from '@/database/AppDatabase';
import {editFeaturesInBulk} from '@/database/features/editFeaturesInBulk';
import {useRuntime} from '@/hooks/useRuntime';
import {useToast} from '@/hooks/useToast';
import {ActionSheet} from '@/modals/ActionSheet';
import type {SheetProps} from '@/modals/BottomSheet';
import {FolderSheet} from '@/modals/FolderSheet';
import {OptionSheet} from '@/modals/OptionSheet';
import type {Layer} from '@/models/layer';
import type {TaskOptions} from '@/models/task';
import {
  canMoveFeatures,
  moveFeaturesToLayer,
} from '@/survey/forms/moveFeatures';

interface MoveSheetProps extends SheetProps {
  layer: Layer;
  layers: Layer[];
  /** Runs the chosen move on the selection. */
  onMove: (move: (ids: string[], options: TaskOptions) => unknown) => void;
}

export function MoveSheet({
  layer,
  layers,
  onMove,
  ...sheetProps
}: MoveSheetProps) {
  const {t} = useTranslation('table');
  const {database} = useRuntime();
  const {showToast} = useToast();
  const [openSheet, setOpenSheet] = useState<'folder' | 'layer' | null>(null);
  const targets = layers.filter(target => canMoveFeatures(layer, target));
  const startMove = (
    write: (
      transaction: Transaction,
      ids: string[],
      options: TaskOptions,
    ) => Promise<void>,
  ) =>
    onMove(async (ids, options) => {
      await database.write(transaction => write(transaction, ids, options));
      showToast(t('move.done', {count: ids.length}));
    });
  return (
    <>
      <ActionSheet
        {...sheetProps}
        title={t('move.action')}
        actions={[
          {
            label: t('move.toFolder'),
            icon: Folder,
            onPress: () => setOpenSheet('folder'),
          },
          {
            label: t('move.toLayer'),
            description: t(
              targets.length > 0 ? 'move.layerHint' : 'move.noLayer',
            ),
            icon: Layers,
            isDisabled: targets.length === 0,
            onPress: () => setOpenSheet('layer'),
          },
        ]}
      />
      <FolderSheet
        isVisible={openSheet === 'folder'}
        onClose={() => setOpenSheet(null)}
        projectId={layer.projectId}
        onSelect={folderId =>
          startMove((transaction, ids, options) =>
            editFeaturesInBulk(transaction, ids, {folderId}, options),
          )
        }
      />
      <OptionSheet
        isVisible={openSheet === 'layer'}
        onClose={() => setOpenSheet(null)}
        title={t('chooseLayer')}
        options={targets.map(({name}, index) => ({value: index, label: name}))}
        value={null}
        onSelect={index =>
          startMove((transaction, ids, options) =>
            moveFeaturesToLayer(
              transaction,
              ids,
              layer,
              targets[index],
              options,
            ),
          )
        }
      />
    </>
  );
}
