import Check from 'lucide-react-native/icons/check';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/buttons/Button';
import {IconButton} from '@/components/buttons/IconButton';
import {RedoIcon, UndoIcon} from '@/components/directionalIcons';
import {mergeClassNames} from '@/components/mergeClassNames';
import {colors} from '@/constants/theme';
import {useIsNarrow} from '@/hooks/useIsNarrow';

import {useMapState} from '../../mapState';
import type {DrawingProps} from './ToolPanel';

interface ToolFooterProps extends DrawingProps {
  canFinish: boolean;
  onFinish: () => void;
}

/** Undo, Redo after an undo, the tool's main button as `children`, and Finish. */
export function ToolFooter({
  drawing,
  canFinish,
  onFinish,
  children,
}: PropsWithChildren<ToolFooterProps>) {
  const {t} = useTranslation(['tools', 'common']);
  const {session} = useMapState();
  const canRedo = drawing.redoShapes.length > 0;
  const isCrowded = useIsNarrow() && canRedo && Boolean(children);
  const isSavedDirectly =
    !drawing.isNewFeature || ['ruler', 'sketch'].includes(drawing.toolName);
  const finishLabel = isSavedDirectly ? t('common:actions.save') : t('finish');
  return (
    <View className="flex-row gap-2 px-5 py-3">
      <View className="flex-row overflow-hidden rounded-button border border-outline">
        <IconButton
          icon={UndoIcon}
          label={t('common:actions.undo')}
          className="h-auto min-h-[62px] rounded-none"
          isDisabled={drawing.undoShapes.length === 0}
          onPress={() => session.undo()}
        />
        {canRedo && (
          <IconButton
            icon={RedoIcon}
            label={t('redo')}
            className="h-auto min-h-[62px] rounded-none"
            onPress={() => session.redo()}
          />
        )}
      </View>
      {children}
      {isCrowded ? (
        <IconButton
          variant="outlined"
          className="h-auto"
          icon={Check}
          color={colors.brand}
          label={finishLabel}
          isDisabled={!canFinish}
          onPress={onFinish}
        />
      ) : (
        <Button
          label={finishLabel}
          className={mergeClassNames(
            'px-3',
            children ? 'min-w-20 max-w-[38%]' : 'flex-1',
          )}
          isDisabled={!canFinish}
          onPress={onFinish}
        />
      )}
    </View>
  );
}
