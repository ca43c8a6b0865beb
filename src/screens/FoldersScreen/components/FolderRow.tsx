import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import {useTranslation} from 'react-i18next';

import {IconButton} from '@/components/buttons/IconButton';
import {FolderIndent} from '@/components/rows/FolderIndent';
import {Row} from '@/components/rows/Row';
import {colors} from '@/constants/theme';
import {folderTable} from '@/database/folders';
import {useStoredMutation} from '@/hooks/useStoredMutation';
import type {FolderNode} from '@/survey/forms/folderTree';

interface FolderRowProps {
  node: FolderNode;
  featureCount: number;
  onOpenMenu: () => void;
}

export function FolderRow({node, featureCount, onOpenMenu}: FolderRowProps) {
  const {t} = useTranslation(['editor', 'common']);
  const {id, name, isVisible} = node.folder;
  const isShown = isVisible && node.ancestors.every(parent => parent.isVisible);
  const {mutate: toggleVisibility} = useStoredMutation(transaction =>
    folderTable.update(transaction, id, {isVisible: !isVisible}),
  );
  const countText = t('common:featureCount', {count: featureCount});
  return (
    <Row
      leading={<FolderIndent depth={node.ancestors.length} />}
      label={name}
      description={
        isShown ? countText : `${countText} · ${t('folders.hidden')}`
      }
      accessory={
        <>
          <IconButton
            icon={isVisible ? Eye : EyeOff}
            color={isShown ? colors.brand : colors.placeholder}
            label={t(isVisible ? 'folders.hide' : 'folders.show', {name})}
            onPress={toggleVisibility}
          />
          <IconButton
            icon={EllipsisVertical}
            label={t('folders.actions', {name})}
            onPress={onOpenMenu}
          />
        </>
      }
    />
  );
}
