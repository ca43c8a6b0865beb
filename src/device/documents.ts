import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import {Linking} from 'react-native';
import Share from 'react-native-share';

import type {DocumentService, LocalDocument} from '@/services/DocumentService';
import type {FileService} from '@/services/FileService';

function getFileName(uri: string): string {
  return decodeURIComponent(uri).split(/[/:]/).pop() || 'document';
}

async function copyToCache(uri: string, name: string): Promise<LocalDocument> {
  // Another app supplies the name, so it must not act as a path.
  const fileName = name.replace(/[/\\]/g, '_');
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName}],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') {
    throw new Error(`keepLocalCopy failed for ${name}: ${copy.copyError}`);
  }
  return {
    name,
    path: decodeURIComponent(copy.localUri.replace(/^file:\/\//, '')),
  };
}

async function pickDocuments(
  allowMultiSelection: boolean,
): Promise<LocalDocument[]> {
  try {
    // GIS formats have no dependable MIME types, so every file can be picked.
    const results = await pick({allowMultiSelection});
    return await Promise.all(
      results.map(({uri, name}) => copyToCache(uri, name ?? getFileName(uri))),
    );
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return [];
    }
    throw error;
  }
}

export function createDocumentService(files: FileService): DocumentService {
  let hasReadLaunchUrl = false;
  return {
    pick: ({allowsMultiple}) => pickDocuments(allowsMultiple),
    async share(path, mimeType) {
      const result = await Share.open({
        url: files.getUri(path),
        type: mimeType,
        failOnCancel: false,
      });
      return !result.dismissedAction;
    },
    watchIncoming(onDocument, onError) {
      const handleUrl = (url: string | null | undefined) => {
        if (url) {
          copyToCache(url, getFileName(url)).then(onDocument, onError);
        }
      };
      if (!hasReadLaunchUrl) {
        hasReadLaunchUrl = true;
        Linking.getInitialURL().then(handleUrl, onError);
      }
      const subscription = Linking.addEventListener('url', ({url}) =>
        handleUrl(url),
      );
      return () => subscription.remove();
    },
  };
}
