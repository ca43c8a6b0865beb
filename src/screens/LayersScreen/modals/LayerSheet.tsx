import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/buttons/Button';
import {ButtonRow} from '@/components/buttons/ButtonRow';
import {Columns} from '@/components/layout/Columns';
import {Row} from '@/components/rows/Row';
import {SwitchRow} from '@/components/rows/SwitchRow';
import type {SheetProps} from '@/modals/BottomSheet';
import {BottomSheet} from '@/modals/BottomSheet';
import {NameSheet} from '@/modals/NameSheet';
import {useActionAfterClose} from '@/modals/useActionAfterClose';
import type {Layer} from '@/models/layer';
import {isFeatureLayer} from '@/models/layer';

import {OpacityField} from '../components/OpacityField';
import {useLayerActions} from '../hooks/useLayerActions';
import {useUpdateLayer} from '../hooks/useUpdateLayer';

interface LayerSheetProps extends SheetProps {
  layer: Layer;
  canMoveUp: boolean;
  canMoveDown: boolean;
  /** 1 is up. */
  onMove: (step: 1 | -1) => void;
}

export function LayerSheet({
  layer,
  canMoveUp,
  canMoveDown,
  onMove,
  ...sheetProps
}: LayerSheetProps) {
  const {t} = useTranslation(['layers', 'common']);

  const {closeThenRun, onClosed} = useActionAfterClose(sheetProps.onClose);
  const {links, deleteLayer} = useLayerActions(layer);
  const update = useUpdateLayer(layer.id);

  const [isRenaming, setIsRenaming] = useState(false);
  return (
    <>
      <BottomSheet {...sheetProps} title={layer.name} onClosed={onClosed}>
        <Columns
          first={links.map(link => (
            <Row
              key={link.label}
              {...link}
              onPress={() => closeThenRun(link.onPress)}
            />
          ))}
          second={
            <>
              <View className="gap-1 px-5 pb-2 pt-3">
                <OpacityField
                  label={t('opacity')}
                  opacity={layer.opacity}
                  onChange={opacity => update.mutate({opacity})}
                />
                <ButtonRow>
                  <Button
                    variant="secondary"
                    className="min-h-12 grow"
                    icon={ArrowUp}
                    label={t('moveUp')}
                    isDisabled={!canMoveUp}
                    onPress={() => onMove(1)}
                  />
                  <Button
                    variant="secondary"
                    className="min-h-12 grow"
                    icon={ArrowDown}
                    label={t('moveDown')}
                    isDisabled={!canMoveDown}
                    onPress={() => onMove(-1)}
                  />
                </ButtonRow>
              </View>
              {isFeatureLayer(layer) && (
                <SwitchRow
                  icon={Lock}
                  label={t('lock')}
                  isOn={layer.isLocked}
                  onChange={isLocked => update.mutate({isLocked})}
                />
              )}
              <Row
                icon={Pencil}
                label={t('common:actions.rename')}
                trailing={null}
                onPress={() => closeThenRun(() => setIsRenaming(true))}
              />
              <Row
                isDestructive
                icon={Trash}
                label={t('delete')}
                trailing={null}
                hasDivider={false}
                isDisabled={layer.isLocked}
                onPress={() => closeThenRun(deleteLayer)}
              />
            </>
          }
        />
      </BottomSheet>
      <NameSheet
        isVisible={isRenaming}
        onClose={() => setIsRenaming(false)}
        title={t('renameTitle')}
        label={t('layerName')}
        submitLabel={t('common:actions.save')}
        initialName={layer.name}
        onSubmit={name => update.mutateAsync({name})}
      />
    </>
  );
}
