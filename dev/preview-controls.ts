import { router } from 'expo-router';

import { parseBackupFile } from '../src/domain/backup/backup-file';
import { USER_QUERY_KEY } from '../src/features/shared/query-client';
import { restoreBackupFile } from '../src/services/backup/restore';
import { handleAppForeground } from '../src/services/scheduling/lifecycle';
import { getPromptOverview } from '../src/services/scheduling/next-prompt';
import { completeWelcome } from '../src/services/welcome';
import { createSampleBackupFile } from '../test/sample-data';
import { waitUntilSaved } from './browser-database-storage';
import { dependencies } from './preview-dependencies';
import { simulatedSpeech } from './simulated-speech';

/** Makes the app read its data and permissions again, as on a return to the foreground. */
async function refreshApp(): Promise<void> {
  await handleAppForeground(dependencies);
  await dependencies.queryClient.invalidateQueries({ queryKey: USER_QUERY_KEY });
}

async function loadBackupFile(file: ReturnType<typeof parseBackupFile>): Promise<void> {
  await restoreBackupFile(dependencies, file);
  await completeWelcome(dependencies);
  await refreshApp();
}

/** The panel's actions. The Chromium flows and benchmarks reach them as `window.preview`. */
export const previewControls = {
  dependencies,
  router,
  simulatedSpeech,
  refreshApp,
  waitUntilSaved,

  async advanceToNextPrompt(): Promise<void> {
    const { nextPrompt } = await getPromptOverview(dependencies);
    if (nextPrompt) dependencies.clock.setTime(nextPrompt.promptTime);
  },

  loadBackupText: (fileText: string): Promise<void> => loadBackupFile(parseBackupFile(fileText)),

  async loadSampleData(yearCount: number): Promise<void> {
    const endTime = dependencies.clock.getCurrentTime();
    await loadBackupFile(await createSampleBackupFile(dependencies, { yearCount, endTime }));
  },
};

declare global {
  interface Window {
    preview: typeof previewControls;
  }
}
