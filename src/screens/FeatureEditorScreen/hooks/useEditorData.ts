import type {UseQueryResult} from '@tanstack/react-query';
import {useMemo} from 'react';

import {getFeature} from '@/database/features/readFeatures';
import {layerTable} from '@/database/layers';
import {listLayerFields} from '@/database/schemas';
import {useStoredQuery} from '@/hooks/useStoredQuery';
import type {AttributeField} from '@/models/attributeSchema';
import type {FeatureDraft} from '@/models/feature';
import {createId} from '@/models/id';
import type {Layer} from '@/models/layer';
import type {NewFeature} from '@/survey/forms/newFeature';
import {prepareNewFeature} from '@/survey/forms/newFeature';

export type EditorSubject = {featureId: string} | {draft: FeatureDraft};

export interface EditorData {
  /** The values that the form starts from. */
  feature: NewFeature;
  isNew: boolean;
  layer: Layer;
  fields: AttributeField[];
}

export function useEditorData(
  subject: EditorSubject,
): UseQueryResult<EditorData> {
  const id = useMemo(
    () =>
      'draft' in subject ? (subject.draft.id ?? createId()) : subject.featureId,
    [subject],
  );
  const isNew = 'draft' in subject;
  return useStoredQuery({
    queryKey: ['editorData', id, isNew],
    tables: isNew ? ['layers', 'schemas'] : ['layers', 'schemas', 'features'],
    async read(sql) {
      const feature = isNew
        ? await prepareNewFeature(sql, {...subject.draft, id})
        : await getFeature(sql, id);
      const layer = await layerTable.rows.get(sql, feature.layerId);
      return {feature, isNew, layer, fields: await listLayerFields(sql, layer)};
    },
  });
}
