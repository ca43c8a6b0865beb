import type {AppDatabase} from '@/database/AppDatabase';
import type {StoredFeature} from '@/database/features/readFeatures';
import type {FeatureFields} from '@/models/feature';
import type {Layer} from '@/models/layer';
import type {LayerStyle} from '@/models/layerStyle';
import {createLayerStyle} from '@/models/layerStyle';

import {createTestLayer} from './createTestLayer';
import {createTestProject} from './createTestProject';

export type TestFeature = Pick<FeatureFields, 'geometry'> &
  Partial<FeatureFields>;

export interface LayerWithFeatures {
  database: AppDatabase;
  layer: Layer;
  features: StoredFeature[];
}

/** A new database with one project and one layer, which is opaque blue unless `style` says otherwise. */
export async function createLayerWithFeatures(
  features: TestFeature[],
  style: Partial<LayerStyle> = {},
): Promise<LayerWithFeatures> {
  const {context, projectId} = await createTestProject('Test');
  const created = await createTestLayer(context, projectId, {
    name: 'Test',
    fields: null,
    style: {...createLayerStyle('#0000FF'), fillOpacity: 1, ...style},
    features,
  });
  return {database: context.database, ...created};
}
