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
}

/** Lists the `permissions` that exist on this phone, each with its reason and its system page. */
export function PermissionList({ permissions, statuses }: PermissionListProps): ReactElement {
  const openSettingsMutation = useServiceMutation(openPermissionSettings);
  const applicablePermissions = permissions.filter((name) => statuses[name] !== 'notApplicable');

  return (
    <View style={styles.list}>
      <Card>
        {applicablePermissions.map((permission) => {
          const { icon, title, granted, denied, actionLabel } = PERMISSION_DESCRIPTIONS[permission];
          return statuses[permission] === 'granted' ? (
            <Row
              key={permission}
              icon={icon}
              title={title}
              subtitle={granted}
              trailing={<Icon icon={Check} color="accent" />}
            />
          ) : (
            <View key={permission}>
              <Row icon={icon} title={title} subtitle={denied} />
              <Button
                label={actionLabel}
                variant="link"
                onPress={() => openSettingsMutation.mutate(permission)}
                style={styles.action}
              />
            </View>
          );
        })}
      </Card>
      {openSettingsMutation.isError && (
        <ErrorMessage message="That page did not open. Look for Verse Prayer in your phone’s settings." />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  // Aligns the label with the row's text.
  action: {
    alignSelf: 'flex-start',
    marginTop: -SPACING.lg,
    paddingLeft: 48,
    paddingRight: SPACING.lg,
  },
});
