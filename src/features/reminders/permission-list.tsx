import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type {
  NotificationPermission,
  NotificationPermissions,
} from '../../adapters/notification-scheduler';
import { openPermissionSettings } from '../../services/scheduling/notification-status';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { ErrorMessage } from '../../ui/error-message';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/row';
import { SPACING } from '../../ui/tokens';
import { useServiceMutation } from '../shared/queries';
import { PERMISSION_DESCRIPTIONS } from './permission-descriptions';

interface PermissionListProps {
  permissions: readonly NotificationPermission[];
  statuses: NotificationPermissions;
  /** While it is denied, its action is a primary button below the list, not a link in its row. */
  primaryPermission?: NotificationPermission;
}

/** Lists the `permissions` that exist on this phone, each with its reason and its system page. */
export function PermissionList({
  permissions,
  statuses,
  primaryPermission,
}: PermissionListProps): ReactElement {
  const openSettingsMutation = useServiceMutation(openPermissionSettings);
  const applicablePermissions = permissions.filter((name) => statuses[name] !== 'notApplicable');

  return (
    <View style={styles.list}>
      <Card>
        {applicablePermissions.map((permission) => {
          const { icon, title, granted, denied, actionLabel } = PERMISSION_DESCRIPTIONS[permission];
          const isGranted = statuses[permission] === 'granted';
          return (
            <View key={permission}>
              <Row
                icon={icon}
                title={title}
                subtitle={isGranted ? granted : denied}
                trailing={isGranted && <Icon icon={Check} color="accent" />}
              />
              {!isGranted && permission !== primaryPermission && (
                <Button
                  label={actionLabel}
                  variant="link"
                  onPress={() => openSettingsMutation.mutate(permission)}
                  style={styles.action}
                />
              )}
            </View>
          );
        })}
      </Card>
      {openSettingsMutation.isError && (
        <ErrorMessage message="That page did not open. Look for Verse Prayer in your phone’s settings." />
      )}
      {primaryPermission && statuses[primaryPermission] === 'denied' && (
        <Button
          label={PERMISSION_DESCRIPTIONS[primaryPermission].actionLabel}
          onPress={() => openSettingsMutation.mutate(primaryPermission)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.lg },
  // Aligns the label with the row's text.
  action: {
    alignSelf: 'flex-start',
    marginTop: -SPACING.xl,
    paddingLeft: 48,
    paddingRight: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
