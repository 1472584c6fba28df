import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BackupFileError } from '../../domain/backup/backup-file';
import { exportData } from '../../services/backup/export';
import { Button } from '../../ui/button';
import { ErrorMessage } from '../../ui/error-message';
import { ButtonRow } from '../../ui/row';
import { SPACING } from '../../ui/tokens';
import { useServiceMutation } from '../shared/queries';
import { formatMegabytes } from './restore/file-error-descriptions';

function describeExportError(error: Error): string {
  if (error instanceof BackupFileError && error.cause.kind === 'tooLarge') {
    return `Your data is over the ${formatMegabytes(error.cause.maxByteCount)} that one file can hold, so it was not exported.`;
  }
  return 'Your data was not exported. If your phone is short of space, free a little and try again.';
}

export function ExportRow(): ReactElement {
  const { mutate, isPending, error } = useServiceMutation(exportData);

  return (
    <>
      <ButtonRow icon={Share} title="Export data" isBusy={isPending} onPress={mutate} />
      {error && (
        <View style={styles.rowError}>
          <ErrorMessage message={describeExportError(error)} />
        </View>
      )}
    </>
  );
}

/** Offered in a sheet that is about to replace or delete the user's data. */
export function ExportFirstButton(): ReactElement {
  const { mutate, isPending, error } = useServiceMutation(exportData);

  return (
    <>
      {error && <ErrorMessage message={describeExportError(error)} />}
      <Button
        label="Export my data first"
        icon={Share}
        variant="secondary"
        isBusy={isPending}
        onPress={mutate}
      />
    </>
  );
}

const styles = StyleSheet.create({
  rowError: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});
