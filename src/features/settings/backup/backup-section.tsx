import Folder from 'lucide-react-native/icons/folder';
import FolderSync from 'lucide-react-native/icons/folder-sync';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';

import {
  chooseBackupDirectory,
  disableBackup,
  writeBackupNow,
} from '../../../services/backup/automatic-backup';
import { Card } from '../../../ui/card';
import { ErrorMessage } from '../../../ui/error-message';
import { ButtonRow, SwitchRow } from '../../../ui/row';
import { Section } from '../../../ui/section';
import { useServiceMutation } from '../../shared/queries';
import { QueryFallback } from '../../shared/query-fallback';
import { SaveFailureSheet } from '../../shared/save-failure-sheet';
import { useBackupStatus } from '../../shared/use-backup-status';
import { useCurrentTime } from '../../shared/use-current-time';
import { useRegionalPreferences } from '../../shared/use-regional-preferences';
import { BackupFailureBanner } from '../backup-failure-banner';
import { formatPastTime } from '../past-time-format';
import { DIRECTORY_ERROR_MESSAGE, useBackupMutation } from './use-backup-mutation';

export function BackupSection(): ReactElement {
  const statusQuery = useBackupStatus();
  const directoryMutation = useBackupMutation(chooseBackupDirectory);
  const disableMutation = useServiceMutation(disableBackup);
  const status = statusQuery.data;

  function setBackupEnabled(isEnabled: boolean): void {
    if (directoryMutation.isPending) return;
    if (isEnabled) directoryMutation.mutate();
    else disableMutation.mutate();
  }

  return (
    <Section label="Backup">
      {status ? (
        <Card>
          <SwitchRow
            icon={FolderSync}
            title="Back up to a folder"
            subtitle={
              status.isEnabled
                ? 'Saves your changes hourly'
                : 'Your phone’s own cloud backup leaves this app out'
            }
            isOn={status.isEnabled || directoryMutation.isPending}
            onChange={setBackupEnabled}
          />
          {status.isEnabled && (
            <ButtonRow
              icon={Folder}
              title="Change folder"
              subtitle={status.directoryName ?? 'Saving to the folder you chose'}
              isBusy={directoryMutation.isPending}
              onPress={directoryMutation.mutate}
            />
          )}
          {status.isEnabled && <ManualBackupRow lastBackupAt={status.lastBackupAt} />}
        </Card>
      ) : (
        <QueryFallback query={statusQuery} />
      )}
      <BackupFailureBanner />
      {/* Not a sheet: on iOS, a picker that a closing sheet presents is dismissed with it. */}
      {directoryMutation.isError && <ErrorMessage message={DIRECTORY_ERROR_MESSAGE} />}
      <SaveFailureSheet mutation={disableMutation} />
    </Section>
  );
}

function ManualBackupRow({ lastBackupAt }: { lastBackupAt: string | null }): ReactElement {
  const currentTime = useCurrentTime();
  const preferences = useRegionalPreferences();
  const backupMutation = useBackupMutation(async (dependencies) => {
    const outcome = await writeBackupNow(dependencies);
    if (outcome === 'written') {
      dependencies.haptics.playSoftImpact();
      dependencies.screenReader.announceMessage('Backed up');
    }
    return outcome;
  });

  return (
    <>
      <ButtonRow
        icon={RefreshCw}
        title="Back up now"
        hasChevron={false}
        subtitle={
          lastBackupAt === null
            ? 'No backup yet'
            : `Last backup ${formatPastTime(lastBackupAt, currentTime, preferences)}`
        }
        isBusy={backupMutation.isPending}
        onPress={backupMutation.mutate}
      />
      <SaveFailureSheet mutation={backupMutation} />
    </>
  );
}
