import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';

import { openPermissionSettings } from '../../services/scheduling/notification-status';
import { reconcileNotifications } from '../../services/scheduling/reconcile-notifications';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { useServiceMutation } from '../shared/queries';
import { summarizeNotificationStatus } from './permission-descriptions';
import { useNotificationStatus } from './use-notification-status';

const REQUIRED_PERMISSIONS = ['notifications', 'channel'] as const;

export function TriggerFailureBanner(): ReactElement {
  const retryMutation = useServiceMutation((dependencies) => reconcileNotifications(dependencies));

  return (
    <Banner
      icon={AlarmClock}
      title="A reminder could not be set"
      message="Your prayer times are saved. If this continues, restart the phone."
    >
      <Button label="Try again" variant="link" onPress={retryMutation.mutate} />
    </Banner>
  );
}

/** Shown on Home only while a prayer time would bring no notification at all. */
export function NotificationBanner(): ReactElement | null {
  const { data: status } = useNotificationStatus();
  const openSettingsMutation = useServiceMutation(openPermissionSettings);
  if (status === undefined) return null;

  const deniedPermission = REQUIRED_PERMISSIONS.find((name) => status[name] === 'denied');
  if (deniedPermission === undefined) {
    return status.hasTriggerFailure ? <TriggerFailureBanner /> : null;
  }

  return (
    <Banner
      icon={BellOff}
      title={summarizeNotificationStatus(status)}
      message="Turn them on, and this phone will tell you when it is time to pray."
    >
      <Button
        label="Open settings"
        variant="link"
        onPress={() => openSettingsMutation.mutate(deniedPermission)}
      />
    </Banner>
  );
}
