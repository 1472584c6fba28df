import * as v from 'valibot';

import type { SqlExecutor } from '../adapters/sql-database';
import { deviceSettingsSchema, type DeviceSettings } from '../domain/settings/device-settings';
import { settingsSchema, type Settings } from '../domain/settings/settings';

type SettingsTableName = 'settings' | 'device_settings';

async function readValues(executor: SqlExecutor, tableName: SettingsTableName): Promise<object> {
  const rows = await executor.execute<{ key: string; json_value: string }>(
    `SELECT key, json_value FROM ${tableName}`,
  );
  return Object.fromEntries(rows.map((row) => [row.key, JSON.parse(row.json_value)]));
}

/** Writes every key of `values` in one statement, and skips the rows that are unchanged. */
async function writeValues(
  executor: SqlExecutor,
  tableName: SettingsTableName,
  values: object,
): Promise<void> {
  const entries = Object.entries(values);
  await executor.execute(
    `INSERT INTO ${tableName} (key, json_value) VALUES ${entries.map(() => '(?, ?)').join(', ')}
     ON CONFLICT (key) DO UPDATE SET json_value = excluded.json_value
     WHERE json_value <> excluded.json_value`,
    entries.flatMap(([key, value]) => [key, JSON.stringify(value)]),
  );
}

export async function readSettings(executor: SqlExecutor): Promise<Settings> {
  return v.parse(settingsSchema, await readValues(executor, 'settings'));
}

export function writeSettings(executor: SqlExecutor, changes: Partial<Settings>): Promise<void> {
  return writeValues(executor, 'settings', changes);
}

export async function readDeviceSettings(executor: SqlExecutor): Promise<DeviceSettings> {
  return v.parse(deviceSettingsSchema, await readValues(executor, 'device_settings'));
}

export function writeDeviceSettings(
  executor: SqlExecutor,
  changes: Partial<DeviceSettings>,
): Promise<void> {
  return writeValues(executor, 'device_settings', changes);
}

export async function hasStoredSetting(
  executor: SqlExecutor,
  key: keyof Settings,
): Promise<boolean> {
  const rows = await executor.execute('SELECT 1 FROM settings WHERE key = ?', [key]);
  return rows.length > 0;
}
