import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Pencil from 'lucide-react-native/icons/pencil';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {IconButton} from '@/components/buttons/IconButton';
import {CheckRow} from '@/components/rows/CheckRow';
import {colors} from '@/constants/theme';
import {useRuntime} from '@/hooks/useRuntime';
import {ItemMenu} from '@/modals/ItemMenu';
import type {TileSource} from '@/models/tileSource';
import {deleteBaseMap, renameBaseMap} from '@/tiles/editBaseMaps';
import {getHost, getSourceUrl} from '@/tiles/urls';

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
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const deletion = useMutation({
    mutationFn: () => deleteBaseMap(runtime, source.id),
  });

  const {name} = source;
  const url = getSourceUrl(source.definition);
  const editAction = {
    label: t('common:actions.edit'),
    icon: Pencil,
    onPress: () =>
      navigation.navigate('BaseMapEditor', {projectId, sourceId: source.id}),
  };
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
            onPress={() => setIsMenuVisible(true)}
          />
        }
      />
      <ItemMenu
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        name={name}
        actions={url ? [editAction] : []}
        deleteMessage={t('deleteMessage')}
        onRename={
          url
            ? undefined
            : newName => renameBaseMap(runtime, source.id, newName)
        }
        onDelete={deletion.mutate}
      />
    </>
  );
}
