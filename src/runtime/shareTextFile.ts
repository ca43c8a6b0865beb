import type {DeviceServices} from '@/services/DeviceServices';

import {createShareDirectory} from './storagePaths';

interface TextFile {
  name: string;
  mimeType: string;
  text: string;
}

/** Gives `text` to the share sheet as a UTF-8 file. */
export async function shareTextFile(
  {files, documents}: DeviceServices,
  {name, mimeType, text}: TextFile,
): Promise<void> {
  const path = `${await createShareDirectory(files)}/${name}`;
  await files.writeFile(path, new TextEncoder().encode(text));
  await documents.share(path, mimeType);
}
