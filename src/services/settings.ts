import {
  readDeviceSettings,
  readSettings,
  writeDeviceSettings,
  writeSettings,
} from '../database/settings-repository';
import type { DeviceSettings } from '../domain/settings/device-settings';
import type { Settings } from '../domain/settings/settings';
import type { Dependencies } from './dependencies';

export async function getSettings({
  userDatabase,
}: Dependencies): Promise<Settings & DeviceSettings> {
  return { ...(await readSettings(userDatabase)), ...(await readDeviceSettings(userDatabase)) };
}

export function updateSettings(
  { userDatabase }: Dependencies,
  changes: Partial<Settings>,
): Promise<void> {
  return writeSettings(userDatabase, changes);
}

export function updateDeviceSettings(
  { userDatabase }: Dependencies,
  changes: Partial<DeviceSettings>,
): Promise<void> {
  return writeDeviceSettings(userDatabase, changes);
}
