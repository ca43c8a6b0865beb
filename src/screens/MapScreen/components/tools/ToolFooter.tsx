import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/buttons/Button';
import {IconButton} from '@/components/buttons/IconButton';
import {RedoIcon, UndoIcon} from '@/components/directionalIcons';
import {mergeClassNames} from '@/components/mergeClassNames';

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
  const isSavedDirectly =
    !drawing.isNewFeature || ['ruler', 'sketch'].includes(drawing.toolName);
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
        {drawing.redoShapes.length > 0 && (
          <IconButton
            icon={RedoIcon}
            label={t('redo')}
            className="h-auto min-h-[62px] rounded-none"
            onPress={() => session.redo()}
          />
        )}
      </View>
      {children}
      <Button
        label={isSavedDirectly ? t('common:actions.save') : t('finish')}
        className={mergeClassNames(
          'px-3',
          children ? 'min-w-20 max-w-[38%]' : 'flex-1',
        )}
        isDisabled={!canFinish}
        onPress={onFinish}
      />
    </View>
  );
}
