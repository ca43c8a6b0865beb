import dayjs from 'dayjs';
import {useState} from 'react';

import type {ExportSelection} from '@/formats/export/planExport';
import {isWithinFolder} from '@/survey/forms/folderTree';

import type {ExportSources} from './useExportSources';

type Scope = 'selection' | 'layers' | 'folders';

export interface FeatureChoice {
  scopes: Scope[];
  scope: Scope;
  setScope: (scope: Scope) => void;
  /** Of layers and folders. */
  checkedIds: Set<string>;
  /** A folder takes its subfolders along. */
  toggleItem: (id: string) => void;
  setItemsChecked: (ids: string[], isChecked: boolean) => void;
  /** `YYYY-MM-DD`, or null for all features. */
  changedSince: string | null;
  setChangedSince: (date: string | null) => void;
  selection: ExportSelection;
}

export function useFeatureChoice(
  {project, layers, folders}: ExportSources,
  initialLayerId: string | undefined,
  featureIds: string[] | undefined,
): FeatureChoice {
  const [scope, setScope] = useState<Scope>(
    featureIds ? 'selection' : 'layers',
  );
  const [checkedIds, setCheckedIds] = useState(
    () => new Set(initialLayerId ? [initialLayerId] : layers.map(({id}) => id)),
  );
  const [changedSince, setChangedSince] = useState<string | null>(null);
  const setItemsChecked = (ids: string[], isChecked: boolean) =>
    setCheckedIds(
      new Set(
        isChecked
          ? [...checkedIds, ...ids]
          : [...checkedIds].filter(id => !ids.includes(id)),
      ),
    );
  const listCheckedIds = (items: {id: string}[]) =>
    items.map(({id}) => id).filter(id => checkedIds.has(id));
  const conditions = {
    selection: {featureIds},
    layers: {layerIds: listCheckedIds(layers)},
    folders: {folderIds: listCheckedIds(folders.map(node => node.folder))},
  };
  return {
    scopes: [
      ...(featureIds ? ['selection' as const] : []),
      'layers',
      ...(folders.length > 0 ? ['folders' as const] : []),
    ],
    scope,
    setScope,
    checkedIds,
    setItemsChecked,
    toggleItem(id) {
      const subfolderIds = folders
        .filter(node => isWithinFolder(node, id))
        .map(node => node.folder.id);
      setItemsChecked([id, ...subfolderIds], !checkedIds.has(id));
    },
    changedSince,
    setChangedSince,
    selection: {
      projectId: project.id,
      ...conditions[scope],
      changedSince:
        changedSince === null ? undefined : dayjs(changedSince).valueOf(),
    },
  };
}
