import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';

import {ARCHIVE_EXTENSION} from '@/archive/manifest';
import {useRuntime} from '@/hooks/useRuntime';
import {useToast} from '@/hooks/useToast';

/** Opens the files that other apps send. The project list is always mounted, under every other screen. */
export function useIncomingDocuments(): void {
  const {documents} = useRuntime().services;
  const navigation = useNavigation();
  const {showErrorToast} = useToast();
  useEffect(
    () =>
      documents.watchIncoming(document => {
        // The Import screen recognises an archive under any other name by its content.
        if (document.name.toLowerCase().endsWith(`.${ARCHIVE_EXTENSION}`)) {
          navigation.navigate('OpenArchive', {document});
        } else {
          navigation.navigate('Import', {documents: [document]});
        }
      }, showErrorToast),
    [documents, navigation, showErrorToast],
  );
}
