import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { NotificationStatus } from '../../services/scheduling/notification-status';
import { completeWelcome } from '../../services/welcome';
import { Button } from '../../ui/button';
import { SPACING } from '../../ui/tokens';
import { describeDelivery } from '../reminders/permission-descriptions';
import { PermissionList } from '../reminders/permission-list';
import { useServiceMutation } from '../shared/queries';
import { SaveFailureSheet } from '../shared/save-failure-sheet';
import { WelcomeLayout } from './welcome-layout';

const WELCOME_PERMISSIONS = ['notifications', 'exactAlarms', 'fullScreen'] as const;

export function PermissionsStep({
  status,
}: {
  status: NotificationStatus | undefined;
}): ReactElement {
  const completionMutation = useServiceMutation(completeWelcome);
  const canNotify = status?.notifications === 'granted';

  return (
    <WelcomeLayout
      title="A gentle call to&nbsp;prayer"
      message={
        canNotify
          ? describeDelivery(status)
          : 'Without notifications this phone stays quiet at a prayer time.'
      }
    >
      {status && (
        <View style={styles.permissions}>
          <PermissionList
            permissions={WELCOME_PERMISSIONS}
            statuses={status}
            primaryPermission="notifications"
          />
        </View>
      )}
      {canNotify ? (
        <Button
          label="Continue"
          onPress={completionMutation.mutate}
          style={styles.continueButton}
        />
      ) : (
        <Button label="Skip for now" variant="mutedLink" onPress={completionMutation.mutate} />
      )}
      <SaveFailureSheet mutation={completionMutation} />
    </WelcomeLayout>
  );
}

const styles = StyleSheet.create({
  permissions: { marginTop: SPACING.lg },
  continueButton: { marginVertical: SPACING.md },
});
