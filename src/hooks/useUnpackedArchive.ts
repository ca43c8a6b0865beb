import {useEffect} from 'react';

import type {UnpackedArchive} from '@/archive/unpackArchive';
import {unpackArchive} from '@/archive/unpackArchive';
import type {DeviceServices} from '@/services/DeviceServices';
import type {LocalDocument} from '@/services/DocumentService';

import type {Task} from './useTask';
import {useTask} from './useTask';

/** Unpacks and verifies an archive, and removes the unpacked files when they are no longer shown. */
export function useUnpackedArchive(
  services: DeviceServices,
): Task<UnpackedArchive, LocalDocument> {
  const task = useTask((document: LocalDocument, options) =>
    unpackArchive(services, document, options),
  );
  const directory = task.data?.directory;
  useEffect(() => {
    if (directory) {
      // After a failure the directory is removed at the next start, with all temporary files.
      return () => {
        services.files.remove(directory).catch(console.warn);
      };
    }
  }, [services, directory]);
  return task;
}
