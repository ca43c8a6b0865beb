import type {Alert} from '@/models/alert';
import {alertSchema} from '@/models/alert';
import type {SqlExecutor} from '@/services/SqliteService';

import type {Transaction} from './AppDatabase';
import type {WithFeature} from './features/attachFeatures';
import {attachFeatures} from './features/attachFeatures';
import {SharedTable} from './SharedTable';

export const alertTable = new SharedTable<Alert>({
  name: 'alerts',
  schema: alertSchema,
  booleanFields: ['isActive'],
});

/** The tables that `listAlerts` reads. */
export const ALERT_TABLES = ['alerts', 'features', 'layers'];

export async function listAlerts(
  sql: SqlExecutor,
  projectId: string,
): Promise<WithFeature<Alert>[]> {
  return attachFeatures(sql, await alertTable.list(sql, projectId));
}

/** Creates the feature's alert or changes its radius, and switches it on. */
export async function saveAlert(
  transaction: Transaction,
  projectId: string,
  {featureId, radiusM}: Pick<Alert, 'featureId' | 'radiusM'>,
): Promise<Alert> {
  const alerts = await alertTable.list(transaction, projectId);
  const current = alerts.find(alert => alert.featureId === featureId);
  const fields = {featureId, radiusM, isActive: true};
  return current
    ? alertTable.update(transaction, current.id, fields)
    : alertTable.create(transaction, projectId, fields);
}
