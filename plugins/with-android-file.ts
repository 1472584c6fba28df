import { withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';
import { cp } from 'node:fs/promises';
import path from 'node:path';

interface AndroidFile {
  /** Relative to the project root. */
  sourcePath: string;
  /** Relative to android/app/src/main. */
  destinationPath: string;
}

export const withAndroidFile: ConfigPlugin<AndroidFile> = (
  config,
  { sourcePath, destinationPath },
) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      await cp(
        path.join(projectRoot, sourcePath),
        path.join(platformProjectRoot, 'app/src/main', destinationPath),
      );
      return modConfig;
    },
  ]);
