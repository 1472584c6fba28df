import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { completeWelcome } from '../../services/welcome';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { describeDelivery } from '../reminders/permission-descriptions';
import { PermissionList } from '../reminders/permission-list';
import { useNotificationStatus } from '../reminders/use-notification-status';
import { useServiceMutation } from '../shared/queries';
import { SaveFailureSheet } from '../shared/save-failure-sheet';
import { WelcomeLayout } from './welcome-layout';

const WELCOME_PERMISSIONS = ['notifications', 'exactAlarms', 'fullScreen'] as const;

export function PermissionsStep(): ReactElement {
  const { data: status } = useNotificationStatus();
  const completionMutation = useServiceMutation(completeWelcome);
  const canNotify = status?.notifications === 'granted';

  return (
    <WelcomeLayout
      title="A gentle call to prayer"
      message={
        canNotify
          ? describeDelivery(status)
          : 'Without notifications this phone stays quiet, and the verse waits until you open the app.'
      }
    >
      {status && <PermissionList permissions={WELCOME_PERMISSIONS} statuses={status} />}
      <Text variant="caption" color="textMuted" isCentered style={styles.note}>
        You can change this at any time in Settings.
      </Text>
      <Button
        label={canNotify ? 'Continue' : 'Skip for now'}
        variant={canNotify ? 'primary' : 'secondary'}
        onPress={completionMutation.mutate}
        style={styles.button}
      />
      <SaveFailureSheet mutation={completionMutation} />
    </WelcomeLayout>
  );
}

const styles = StyleSheet.create({
  note: { paddingVertical: SPACING.md },
  button: { marginBottom: SPACING.sm },
});
