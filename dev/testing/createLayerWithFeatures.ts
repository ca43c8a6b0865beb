import type {AppDatabase} from '@/database/AppDatabase';
import {createFeatures} from '@/database/features/editFeatures';
import type {StoredFeature} from '@/database/features/readFeatures';
import {createLayer} from '@/database/layers';
import {createProject} from '@/database/projects';
import type {FeatureFields} from '@/models/feature';
import type {Layer} from '@/models/layer';
import type {LayerStyle} from '@/models/layerStyle';
import {createLayerStyle} from '@/models/layerStyle';

import {createTestStorage} from './createTestStorage';

export type TestFeature = Pick<FeatureFields, 'geometry'> &
  Partial<FeatureFields>;

export interface TestLayer {
  database: AppDatabase;
  layer: Layer;
  features: StoredFeature[];
}

/** A new database with one project and one layer, which is opaque blue unless `style` says otherwise. */
export async function createLayerWithFeatures(
  features: TestFeature[],
  style: Partial<LayerStyle> = {},
): Promise<TestLayer> {
  const {database} = await createTestStorage();
  return database.write(async transaction => {
    const project = await createProject(transaction, 'Test');
    const layer = await createLayer(transaction, project.id, {
      name: 'Test',
      kind: 'mixed',
      style: {...createLayerStyle('#0000FF'), fillOpacity: 1, ...style},
    });
    const drafts = features.map(feature => ({
      kind: 'waypoint' as const,
      layerId: layer.id,
      ...feature,
    }));
    return {
      database,
      layer,
      features: await createFeatures(transaction, project.id, drafts),
    };
  });
}
