import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';

const PCM_FILE_NAME_PATTERN = /^temp_.+\.pcm$/;

/** Deletes the empty file that the library creates in the cache for each start on Android. */
export function deletePcmFiles(): void {
  if (Platform.OS !== 'android') return;

  try {
    for (const entry of Paths.cache.list()) {
      if (PCM_FILE_NAME_PATTERN.test(entry.name)) entry.delete();
    }
  } catch {
    // The system can clear the cache at any time. The next call deletes what remains.
  }
}
