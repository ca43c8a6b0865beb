import {StackActions, useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useEffect} from 'react';

import {projectTable} from '@/database/projects';
import type {ImportSession} from '@/formats/import/ImportSession';
import {openImportSession} from '@/formats/import/ImportSession';
import type {SourcePreview} from '@/formats/import/previewSource';
import {getProjectSystem, previewSource} from '@/formats/import/previewSource';
import {isProjectArchive} from '@/formats/isProjectArchive';
import {useRuntime} from '@/hooks/useRuntime';
import {useTask} from '@/hooks/useTask';
import {useToast} from '@/hooks/useToast';
import type {CoordinateSystem} from '@/models/coordinateSystem';
import type {TaskOptions} from '@/models/task';
import {throwIfCancelled} from '@/models/task';
import type {StorageContext} from '@/runtime/AppContext';
import type {LocalDocument} from '@/services/DocumentService';

export interface OpenedImport {
  session: ImportSession;
  initialPreviews: SourcePreview[];
  projectSystem: CoordinateSystem | undefined;
}

async function openImport(
  context: StorageContext,
  projectId: string,
  documents: LocalDocument[],
  {signal, onProgress}: TaskOptions,
): Promise<OpenedImport> {
  const projectSystem = getProjectSystem(
    await projectTable.get(context.database, projectId),
  );
  const session = await openImportSession(context, documents, signal);
  try {
    const initialPreviews: SourcePreview[] = [];
    for (const source of session.sources) {
      initialPreviews.push(
        await previewSource(source, {}, {projectSystem, signal}),
      );
      throwIfCancelled(signal);
      onProgress?.(initialPreviews.length / session.sources.length);
    }
    return {session, initialPreviews, projectSystem};
  } catch (error) {
    await session.close();
    throw error;
  }
}

/** Picks and opens files. A project archive or backup goes to its own screen instead. */
export function useImportSession(
  projectId: string,
  initialDocuments?: LocalDocument[],
) {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const {showErrorToast} = useToast();
  const opening = useTask(async (documents: LocalDocument[], options) => {
    if (
      documents.length === 1 &&
      (await isProjectArchive(runtime.services, documents[0].path))
    ) {
      navigation.dispatch(
        StackActions.replace('OpenArchive', {document: documents[0]}),
      );
      return null;
    }
    return openImport(runtime, projectId, documents, options);
  });
  const openDocuments = opening.mutate;
  const picking = useMutation({
    mutationFn: () => runtime.services.documents.pick({allowsMultiple: true}),
    onSuccess(documents) {
      if (documents.length > 0) {
        openDocuments(documents);
      }
    },
  });

  useEffect(() => {
    if (initialDocuments) {
      openDocuments(initialDocuments);
    }
  }, [initialDocuments, openDocuments]);

  const session = opening.data?.session;
  useEffect(
    () => () => {
      session?.close().catch(showErrorToast);
    },
    [session, showErrorToast],
  );

  return {
    opening,
    isPicking: picking.isPending,
    pickFiles: () => picking.mutate(),
  };
}
