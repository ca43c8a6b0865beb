import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import FileBox from 'lucide-react-native/icons/file-box';
import Link from 'lucide-react-native/icons/link';
import {useTranslation} from 'react-i18next';

import {useRuntime} from '@/hooks/useRuntime';
import {useToast} from '@/hooks/useToast';
import {importMbtiles} from '@/tiles/importMbtiles';

import {ActionSheet} from './ActionSheet';
import type {SheetProps} from './BottomSheet';

/** Keep it mounted while it closes: the import runs afterwards. */
export function AddBaseMapSheet({
  projectId,
  ...sheetProps
}: SheetProps & {projectId: string}) {
  const {t} = useTranslation('baseMaps');
  const navigation = useNavigation();
  const runtime = useRuntime();
  const {showToast} = useToast();
  const fileImport = useMutation({
    async mutationFn() {
      const {documents, files} = runtime.services;
      const [file] = await documents.pick({allowsMultiple: false});
      if (!file) {
        return;
      }
      const name = file.name.replace(/(.)\.\w+$/, '$1');
      showToast(t('importing', {name}));
      try {
        await importMbtiles(runtime, projectId, {
          path: file.path,
          name,
          role: 'baseMap',
        });
        showToast(t('imported', {name}));
      } finally {
        await files.remove(file.path);
      }
    },
  });
  return (
    <ActionSheet
      {...sheetProps}
      title={t('add')}
      actions={[
        {
          label: t('fromAddress'),
          description: t('fromAddressDescription'),
          icon: Link,
          onPress: () => navigation.navigate('BaseMapEditor', {projectId}),
        },
        {
          label: t('fromFile'),
          description: t('fromFileDescription'),
          icon: FileBox,
          isDisabled: fileImport.isPending,
          onPress: fileImport.mutate,
        },
      ]}
    />
  );
}
