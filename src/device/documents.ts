import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import {Linking} from 'react-native';
import Share from 'react-native-share';

import {getParentDirectory} from '@/models/filePath';
import {createId} from '@/models/id';
import type {DocumentService, LocalDocument} from '@/services/DocumentService';
import type {FileService} from '@/services/FileService';

import NativeContentUri from '../../specs/NativeContentUri';
import {convertFileUriToPath} from './fileUri';

const COPY_FILE_NAME = 'document';

interface DocumentSource {
  uri: string;
  name?: string | null;
}

async function readFileName(uri: string): Promise<string> {
  const displayName = await NativeContentUri?.getDisplayName(uri);
  return (
    displayName || decodeURIComponent(uri).split(/[/:]/).pop() || COPY_FILE_NAME
  );
}

async function pickSources(
  allowMultiSelection: boolean,
): Promise<DocumentSource[]> {
  try {
    // GIS formats have no dependable MIME types, so every file can be picked.
    return await pick({allowMultiSelection});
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

/** Another app supplies the file's name, so `targetPath` does not contain it. */
async function copyDocument(
  files: FileService,
  uri: string,
  targetPath: string,
): Promise<void> {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: COPY_FILE_NAME}],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  // The library gives each copy a new directory and never removes it.
  const copyPath = convertFileUriToPath(copy.localUri);
  await files.move(copyPath, targetPath);
  await files.remove(getParentDirectory(copyPath));
}

export function createDocumentService(files: FileService): DocumentService {
  const copyDirectory = `${files.cacheDirectory}/documents`;
  const oldCopyRemoval = files.remove(copyDirectory).catch(console.warn);
  // Android can start a second activity, with its own launch URL, in a running process.
  let handledLaunchUrl: string | null | undefined;

  async function copyToCache({
    uri,
    name,
  }: DocumentSource): Promise<LocalDocument> {
    const document = {
      name: name ?? (await readFileName(uri)),
      path: `${copyDirectory}/${createId()}`,
    };
    await oldCopyRemoval;
    await files.makeDirectory(copyDirectory);
    await copyDocument(files, uri, document.path);
    return document;
  }

  return {
    pick: async ({allowsMultiple}) =>
      Promise.all((await pickSources(allowsMultiple)).map(copyToCache)),
    async share(path, mimeType) {
      const result = await Share.open({
        url: files.getUri(path),
        type: mimeType,
        failOnCancel: false,
      });
      return !result.dismissedAction;
    },
    watchIncoming(onDocument, onError) {
      const handleUrl = (uri: string) =>
        copyToCache({uri}).then(onDocument, onError);
      Linking.getInitialURL().then(url => {
        if (url && url !== handledLaunchUrl) {
          handledLaunchUrl = url;
          void handleUrl(url);
        }
      }, onError);
      const subscription = Linking.addEventListener('url', ({url}) =>
        handleUrl(url),
      );
      return () => subscription.remove();
    },
  };
}
