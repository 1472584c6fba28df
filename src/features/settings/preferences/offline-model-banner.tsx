import Download from 'lucide-react-native/icons/download';
import { use, type ReactElement } from 'react';

import type { ModelDownloadStatus } from '../../../adapters/speech-recognizer';
import { getLanguageName } from '../../../domain/speech/languages';
import {
  canDownloadOfflineModel,
  downloadOfflineModel,
} from '../../../services/speech/recognition-setup';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { ScreenFocusContext } from '../../../ui/screen-focus';
import { useServiceMutation, useUserQuery } from '../../shared/queries';

const STATUS_MESSAGES: Record<ModelDownloadStatus | 'available' | 'downloading', string> = {
  available: 'After one download, this phone can follow your voice without sending it anywhere.',
  downloading: 'Downloading. This can take a few minutes.',
  pending: 'Your phone will finish the download by itself.',
  installed: 'Downloaded. This phone can now follow your voice by itself.',
  failed: 'The download did not finish. Check your connection, then try again.',
};

/** Offers Android's on-device model for `locale`. It renders nothing where there is none to add. */
export function OfflineModelBanner({ locale }: { locale: string }): ReactElement | null {
  const { data: canDownload } = useUserQuery(
    ['canDownloadOfflineModel', locale],
    (dependencies) => canDownloadOfflineModel(dependencies, locale),
    // The query creates a native recognizer, so it must not run while another screen is listening.
    { enabled: use(ScreenFocusContext) },
  );
  const downloadMutation = useServiceMutation((dependencies) =>
    downloadOfflineModel(dependencies, locale),
  );
  if (!canDownload && downloadMutation.isIdle) return null;

  const languageName = getLanguageName(locale);
  const status = downloadMutation.isPending
    ? 'downloading'
    : (downloadMutation.data ?? 'available');

  return (
    <Banner
      icon={Download}
      title={`Offline speech for ${languageName}`}
      message={STATUS_MESSAGES[status]}
    >
      {status !== 'installed' && status !== 'pending' && (
        <Button
          label={`Download ${languageName}`}
          variant="link"
          isBusy={downloadMutation.isPending}
          onPress={downloadMutation.mutate}
        />
      )}
    </Banner>
  );
}
