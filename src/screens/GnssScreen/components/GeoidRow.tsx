import {useMutation} from '@tanstack/react-query';
import {useAtomValue} from 'jotai';
import FileUp from 'lucide-react-native/icons/file-up';
import Globe from 'lucide-react-native/icons/globe';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {heightSourceAtom} from '@/atoms/gnss';
import {Row} from '@/components/rows/Row';
import {
  importProjectGeoid,
  removeProjectGeoid,
} from '@/geodesy/geoid/projectGeoid';
import {useProjectGeoid} from '@/hooks/useProjectGeoid';
import {useRuntime} from '@/hooks/useRuntime';
import {useStoredMutation} from '@/hooks/useStoredMutation';
import {ActionSheet} from '@/modals/ActionSheet';

export function GeoidRow({projectId}: {projectId: string}) {
  const {t} = useTranslation(['gnss', 'common']);
  const runtime = useRuntime();
  const geoid = useProjectGeoid(projectId);
  const heightSource = useAtomValue(heightSourceAtom);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const importing = useMutation({
    async mutationFn() {
      const {documents, files} = runtime.services;
      for (const file of await documents.pick({allowsMultiple: false})) {
        await importProjectGeoid(runtime, projectId, file).finally(() =>
          files.remove(file.path),
        );
      }
    },
  });
  const removal = useStoredMutation(removeProjectGeoid);
  const defaultName = heightSource === 'egm96' ? 'EGM96' : t('geoid.receiver');
  return (
    <>
      <Row
        icon={Globe}
        label={t('geoid.title')}
        value={
          importing.isPending
            ? t('common:loading')
            : (geoid?.name ?? defaultName)
        }
        isDisabled={importing.isPending}
        onPress={() => setIsMenuOpen(true)}
      />
      <ActionSheet
        isVisible={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={t('geoid.title')}
        actions={[
          {
            label: t('geoid.import'),
            description: t('geoid.hint'),
            icon: FileUp,
            onPress: importing.mutate,
          },
          {
            label: t('geoid.remove'),
            icon: Trash,
            isDestructive: true,
            isDisabled: geoid === null,
            onPress: () => removal.mutate(projectId),
          },
        ]}
      />
    </>
  );
}
