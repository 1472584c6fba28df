import FolderSync from 'lucide-react-native/icons/folder-sync';
import type { ReactElement } from 'react';

import type { BackupFailureKind } from '../../domain/backup/backup-state';
import {
  chooseBackupDirectory,
  disableBackup,
  writeBackupNow,
  type BackupOutcome,
} from '../../services/backup/automatic-backup';
import type { Dependencies } from '../../services/dependencies';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { useServiceMutation } from '../shared/queries';
import { useBackupStatus } from '../shared/use-backup-status';

interface FailureDescription {
  title: string;
  message: string;
  actionLabel: string;
  runAction: (dependencies: Dependencies) => Promise<BackupOutcome | void>;
}

const FAILURE_DESCRIPTIONS: Record<BackupFailureKind, FailureDescription> = {
  writeFailed: {
    title: 'The last backup did not finish',
    message: 'Everything is still on this phone, and the app will try again soon.',
    actionLabel: 'Try again now',
    runAction: writeBackupNow,
  },
  accessLost: {
    title: 'The backup folder is out of reach',
    message: 'It may have been moved or removed. Choose it again, and backups will continue.',
    actionLabel: 'Choose the folder',
    runAction: chooseBackupDirectory,
  },
  tooLarge: {
    title: 'There is too much to back up',
    message:
      'Your data is over the 100 MB that one file can hold. It is still on this phone, and earlier backups are kept.',
    actionLabel: 'Turn backup off',
    runAction: disableBackup,
  },
};

const ACTION_FAILURE_MESSAGE =
  'That did not work. Free a little space, or choose another folder in Settings.';

/** Shown on Home and in Settings until a backup succeeds or backup is turned off. */
export function BackupFailureBanner(): ReactElement | null {
  const failureKind = useBackupStatus().data?.failureKind;
  return failureKind ? <FailureBanner failureKind={failureKind} key={failureKind} /> : null;
}

function FailureBanner({ failureKind }: { failureKind: BackupFailureKind }): ReactElement {
  const { title, message, actionLabel, runAction } = FAILURE_DESCRIPTIONS[failureKind];
  const actionMutation = useServiceMutation(runAction);
  const hasActionFailed = actionMutation.isError || actionMutation.data === failureKind;

  return (
    <Banner
      icon={FolderSync}
      title={title}
      message={hasActionFailed ? ACTION_FAILURE_MESSAGE : message}
    >
      <Button
        label={actionLabel}
        variant="link"
        isBusy={actionMutation.isPending}
        onPress={actionMutation.mutate}
      />
    </Banner>
  );
}
