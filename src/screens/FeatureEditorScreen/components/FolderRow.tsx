import Folder from 'lucide-react-native/icons/folder';
import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Row} from '@/components/rows/Row';
import {useFolderTree} from '@/hooks/useFolderTree';
import {FolderSheet} from '@/modals/FolderSheet';
import type {FeatureFields} from '@/models/feature';
import {formatFolderPath} from '@/survey/forms/folderTree';
import type {FormEdits} from '@/survey/forms/formEdits';

interface FolderRowProps {
  projectId: string;
  feature: FeatureFields;
}

export function FolderRow({projectId, feature}: FolderRowProps) {
  const {t} = useTranslation('editor');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const {field} = useController<FormEdits, 'folderId'>({name: 'folderId'});
  const {value: folderId = feature.folderId} = field;
  const node = useFolderTree(projectId).data?.find(
    ({folder}) => folder.id === folderId,
  );
  const isHidden =
    node && [...node.ancestors, node.folder].some(folder => !folder.isVisible);
  return (
    <>
      <Row
        icon={Folder}
        label={t('folder')}
        description={isHidden ? t('folders.hidden') : undefined}
        value={node ? formatFolderPath(node) : t('folders.none')}
        onPress={() => setIsSheetVisible(true)}
      />
      <FolderSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        projectId={projectId}
        value={node ? folderId : null}
        onSelect={field.onChange}
      />
    </>
  );
}
