import {forEachFeatureBatch} from '@/database/features/exportQuery';
import type {TimeSlicer} from '@/models/task';
import type {SqlExecutor} from '@/services/SqliteService';

import {createGeometryConverter} from './createGeometryConverter';
import type {
  ExportFeature,
  ExportFormat,
  ExportJob,
  ExportPlan,
} from './ExportFormat';
import {summarizeMeasurements} from './measurementColumns';

export function createFeatureReader(
  sql: SqlExecutor,
  {system}: ExportPlan,
  format: ExportFormat,
  slicer: TimeSlicer,
  onBatchWritten: (featureCount: number) => void,
): ExportJob['readFeatures'] {
  return (layer, visitBatch, folderIds = layer.filter.folderIds) => {
    const convertGeometry = createGeometryConverter(
      layer,
      system,
      format,
      slicer,
    );
    const prepareFeatures = async (features: ExportFeature[]) => {
      for (const feature of features) {
        if (convertGeometry && feature.geometry) {
          await convertGeometry(feature.geometry, feature.observations);
        }
        if (feature.observations) {
          feature.measurements = await summarizeMeasurements(feature, slicer);
        }
      }
    };
    return forEachFeatureBatch(
      sql,
      {...layer.filter, folderIds},
      async features => {
        if (convertGeometry || layer.observedCount > 0) {
          await prepareFeatures(features);
        }
        await visitBatch(features);
        onBatchWritten(features.length);
        if (slicer.isSliceOver()) {
          await slicer.yieldToEventLoop();
        }
      },
    );
  };
}
