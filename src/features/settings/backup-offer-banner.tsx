import Check from 'lucide-react-native/icons/check';
import FolderSync from 'lucide-react-native/icons/folder-sync';
import { useEffect, useState, type ReactElement } from 'react';

import { chooseBackupDirectory } from '../../services/backup/automatic-backup';
import { shouldOfferBackup } from '../../services/backup/backup-status';
import { updateDeviceSettings } from '../../services/settings';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { useServiceMutation, useUserQuery } from '../shared/queries';
import { useBackupStatus } from '../shared/use-backup-status';
import { BackupFailureBanner } from './backup-failure-banner';
import { DIRECTORY_ERROR_MESSAGE, useBackupMutation } from './backup/use-backup-mutation';

/** Offers automatic backup during one visit to the enclosing screen, and never again. */
export function BackupOfferBanner(): ReactElement | null {
  const { data: shouldOffer } = useUserQuery(['shouldOfferBackup'], shouldOfferBackup);
  // Displaying the offer makes `shouldOffer` false, so this state keeps it on screen.
  const [isOffering, setIsOffering] = useState(false);
  if (shouldOffer && !isOffering) setIsOffering(true);

  return isOffering ? <BackupOffer /> : null;
}

function BackupOffer(): ReactElement | null {
  const { data: status } = useBackupStatus();
  const { mutate: saveDeviceSettings } = useServiceMutation(updateDeviceSettings);
  const directoryMutation = useBackupMutation(chooseBackupDirectory);
  const [isDismissed, setIsDismissed] = useState(false);

  useEffect(() => saveDeviceSettings({ hasOfferedBackup: true }), [saveDeviceSettings]);

  if (isDismissed) return null;
  if (status?.failureKind) return <BackupFailureBanner />;
  if (status?.lastBackupAt) {
    return (
      <Banner
        icon={Check}
        title="Backup is on"
        message="A copy is in the folder you chose, and will be kept up to date."
      />
    );
  }

  return (
    <Banner
      icon={FolderSync}
      title="Back up your prayers?"
      message={
        directoryMutation.isError
          ? DIRECTORY_ERROR_MESSAGE
          : 'They are only on this phone. You can do this later in Settings.'
      }
    >
      <Button
        label="Choose a folder"
        variant="link"
        isBusy={directoryMutation.isPending}
        onPress={directoryMutation.mutate}
      />
      <Button label="No, thank you" variant="neutralLink" onPress={() => setIsDismissed(true)} />
    </Banner>
  );
}
