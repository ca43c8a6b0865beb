import type {UseQueryResult} from '@tanstack/react-query';
import {keepPreviousData} from '@tanstack/react-query';
import {useState} from 'react';

import type {
  ExportContents,
  ExportSelection,
} from '@/formats/export/planExport';
import {readExportContents} from '@/formats/export/planExport';
import {useRuntime} from '@/hooks/useRuntime';
import {useStoredQuery} from '@/hooks/useStoredQuery';

import {hashSelection} from '../hashSelection';

function selectLayers(
  contents: ExportContents,
  layerIds: string[],
): ExportContents {
  const layers = contents.layers.filter(({layer}) =>
    layerIds.includes(layer.id),
  );
  return {
    ...contents,
    layers,
    featureCount: layers.reduce(
      (total, layer) => total + layer.featureCount,
      0,
    ),
  };
}

/** Reading a layer scans its features, so a layer that has been read stays in the query when it is unticked. */
export function useExportContents(
  selection: ExportSelection,
): UseQueryResult<ExportContents> {
  const runtime = useRuntime();
  const {layerIds} = selection;
  const [readLayerIds, setReadLayerIds] = useState(layerIds ?? []);
  if (layerIds?.some(id => !readLayerIds.includes(id))) {
    setReadLayerIds([...new Set([...readLayerIds, ...layerIds])]);
  }
  const readSelection = {...selection, layerIds: layerIds && readLayerIds};
  return useStoredQuery({
    queryKey: ['exportContents', hashSelection(readSelection)],
    tables: ['layers', 'features', 'schemas', 'folders', 'photos'],
    placeholderData: keepPreviousData,
    read: () => readExportContents(runtime, readSelection),
    select: contents =>
      layerIds ? selectLayers(contents, layerIds) : contents,
  });
}
