import {useState} from 'react';

import type {ScreenProps} from '@/navigation/routes';
import type {LocalDocument} from '@/services/DocumentService';

import {ImportFlow} from './components/ImportFlow';
import {ProjectChoice} from './components/ProjectChoice';

export interface ImportScreenParams {
  /** Absent when another app opened the file; the screen then asks for the project. */
  projectId?: string;
  documents?: LocalDocument[];
}

export function ImportScreen({route: {params}}: ScreenProps<'Import'>) {
  const [chosenProjectId, setChosenProjectId] = useState<string>();
  const projectId = params.projectId ?? chosenProjectId;
  return projectId === undefined ? (
    <ProjectChoice
      documents={params.documents ?? []}
      onChoose={setChosenProjectId}
    />
  ) : (
    <ImportFlow projectId={projectId} initialDocuments={params.documents} />
  );
}
