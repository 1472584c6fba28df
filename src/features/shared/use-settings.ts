import type { UseQueryResult } from '@tanstack/react-query';

import type { DeviceSettings } from '../../domain/settings/device-settings';
import type { Settings } from '../../domain/settings/settings';
import { getSettings } from '../../services/settings';
import { useUserQuery } from './queries';

export function useSettingsQuery(): UseQueryResult<Settings & DeviceSettings> {
  return useUserQuery(['settings'], getSettings);
}

/** Returns the settings, which each root loads before it renders a screen. */
export function useSettings(): Settings & DeviceSettings {
  const { data: settings } = useSettingsQuery();
  if (settings === undefined) throw new Error('useSettings was called before the settings loaded');
  return settings;
}
