import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {IconButton} from '@/components/buttons/IconButton';
import {CheckRow} from '@/components/rows/CheckRow';
import {colors} from '@/constants/theme';
import {useRuntime} from '@/hooks/useRuntime';
import {ActionSheet} from '@/modals/ActionSheet';
import {ConfirmSheet} from '@/modals/ConfirmSheet';
import {NameSheet} from '@/modals/NameSheet';
import type {TileSource} from '@/models/tileSource';
import {deleteBaseMap, renameBaseMap} from '@/tiles/editBaseMaps';
import {getSourceUrl, getHost} from '@/tiles/urls';

import {BaseMapThumbnail} from './BaseMapThumbnail';

interface BaseMapRowProps {
  projectId: string;
  source: TileSource;
  isSelected: boolean;
  onSelect: () => void;
}

export function BaseMapRow({
  projectId,
  source,
  isSelected,
  onSelect,
}: BaseMapRowProps) {
  const {t} = useTranslation(['baseMaps', 'common']);
  const navigation = useNavigation();
  const runtime = useRuntime();
  const [sheet, setSheet] = useState<'menu' | 'rename' | 'delete' | null>(null);
  const deletion = useMutation({
    mutationFn: () => deleteBaseMap(runtime, source.id),
  });
  const closeSheet = () => setSheet(null);
  const {name} = source;
  const url = getSourceUrl(source.definition);
  const editAction = url
    ? {
        label: t('common:actions.edit'),
        onPress: () =>
          navigation.navigate('BaseMapEditor', {
            projectId,
            sourceId: source.id,
          }),
      }
    : {label: t('common:actions.rename'), onPress: () => setSheet('rename')};
  return (
    <>
      <CheckRow
        role="radio"
        label={name}
        description={url ? getHost(url) : t('fileDescription')}
        leading={<BaseMapThumbnail projectId={projectId} source={source} />}
        isChecked={isSelected}
        onPress={onSelect}
        accessory={
          <IconButton
            icon={EllipsisVertical}
            label={t('menu', {name})}
            color={colors.secondary}
            onPress={() => setSheet('menu')}
          />
        }
      />
      <ActionSheet
        isVisible={sheet === 'menu'}
        onClose={closeSheet}
        title={name}
        actions={[
          {...editAction, icon: Pencil},
          {
            label: t('common:actions.delete'),
            icon: Trash,
            isDestructive: true,
            onPress: () => setSheet('delete'),
          },
        ]}
      />
      <NameSheet
        isVisible={sheet === 'rename'}
        onClose={closeSheet}
        title={t('common:actions.rename')}
        label={t('name')}
        submitLabel={t('common:actions.save')}
        initialName={name}
        onSubmit={newName => renameBaseMap(runtime, source.id, newName)}
      />
      <ConfirmSheet
        isVisible={sheet === 'delete'}
        onClose={closeSheet}
        title={t('deleteTitle', {name})}
        message={t('deleteMessage')}
        confirmLabel={t('common:actions.delete')}
        isDestructive
        onConfirm={deletion.mutate}
      />
    </>
  );
}
