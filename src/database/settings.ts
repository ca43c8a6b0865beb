import type {z} from 'zod';

import type {SqlExecutor} from '@/services/SqliteService';

import type {Transaction} from './AppDatabase';

/** A JSON value that belongs to this device: it is in a backup, and in no project archive. */
export interface Setting<Value> {
  name: string;
  /** Set for a per-project value, which is deleted with its project. */
  projectId?: string;
  schema: z.ZodType<Value>;
  defaultValue: Value;
}

function getSettingKey({name, projectId}: Setting<unknown>): string {
  return projectId ? `${name}/${projectId}` : name;
}

/** The `DatabaseChange.table` of a setting. It names the key, so a write refetches only its own readers. */
export function getSettingTable(setting: Setting<unknown>): string {
  return `settings/${getSettingKey(setting)}`;
}

export async function readSetting<Value>(
  sql: SqlExecutor,
  setting: Setting<Value>,
): Promise<Value> {
  const [row] = await sql.execute<{value: string}>(
    'SELECT value FROM settings WHERE key = ?',
    [getSettingKey(setting)],
  );
  return row
    ? setting.schema.parse(JSON.parse(row.value))
    : setting.defaultValue;
}

export async function writeSetting<Value>(
  transaction: Transaction,
  setting: Setting<Value>,
  value: Value,
): Promise<void> {
  await transaction.execute(
    'INSERT OR REPLACE INTO settings (key, projectId, value) VALUES (?, ?, ?)',
    [
      getSettingKey(setting),
      setting.projectId ?? null,
      JSON.stringify(setting.schema.parse(value)),
    ],
  );
  transaction.reportChange({table: getSettingTable(setting)});
}
