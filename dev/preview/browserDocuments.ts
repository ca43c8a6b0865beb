import {getBaseName} from '@/models/filePath';
import type {DocumentService, LocalDocument} from '@/services/DocumentService';
import type {FileService} from '@/services/FileService';

async function copyToCache(
  files: FileService,
  file: File,
): Promise<LocalDocument> {
  const directory = `${files.cacheDirectory}/${crypto.randomUUID()}`;
  const path = `${directory}/${file.name}`;
  await files.makeDirectory(directory);
  await files.writeFile(path, new Uint8Array(await file.arrayBuffer()));
  return {name: file.name, path};
}

/** Opens the browser's file chooser and copies the chosen files into the cache directory. */
export async function pickBrowserFiles(
  files: FileService,
  attributes: {multiple: boolean; accept?: string},
): Promise<LocalDocument[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    hidden: true,
    ...attributes,
  });
  // A detached input can be garbage-collected while its chooser is open.
  document.body.append(input);
  await new Promise(resolve => {
    input.onchange = resolve;
    input.oncancel = resolve;
    input.click();
  });
  input.remove();
  return Promise.all(
    [...(input.files ?? [])].map(file => copyToCache(files, file)),
  );
}

/** Sharing downloads the file. Dropping a file on the phone opens it as another app would. */
export function createBrowserDocuments(files: FileService): DocumentService {
  return {
    pick: ({allowsMultiple}) =>
      pickBrowserFiles(files, {multiple: allowsMultiple}),
    async share(path) {
      if (!path.startsWith(`${files.cacheDirectory}/`)) {
        throw new Error(
          `Android shares only files in the cache directory, received ${path}`,
        );
      }
      const download = getBaseName(path);
      Object.assign(document.createElement('a'), {
        href: files.getUri(path),
        download,
      }).click();
      return true;
    },
    watchIncoming(onDocument, onError) {
      const subscription = new AbortController();
      const options = {signal: subscription.signal};
      window.addEventListener(
        'dragover',
        event => event.preventDefault(),
        options,
      );
      window.addEventListener(
        'drop',
        event => {
          event.preventDefault();
          const file = event.dataTransfer?.files[0];
          if (file) {
            copyToCache(files, file).then(onDocument, onError);
          }
        },
        options,
      );
      return () => subscription.abort();
    },
  };
}
