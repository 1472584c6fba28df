import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';

import type { NotificationPermission } from '../../adapters/notification-scheduler';
import {
  sendTestReminder,
  type NotificationStatus,
} from '../../services/scheduling/notification-status';
import { Button } from '../../ui/button';
import { ErrorMessage } from '../../ui/error-message';
import { PageIntroduction } from '../../ui/page-introduction';
import { Screen, ScrollContent } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { Text } from '../../ui/text';
import { closeScreen } from '../shared/navigation';
import { useServiceMutation } from '../shared/queries';
import { QueryFallback } from '../shared/query-fallback';
import { TriggerFailureBanner } from './notification-banner';
import { describeDelivery, summarizeNotificationStatus } from './permission-descriptions';
import { PermissionList } from './permission-list';
import { useNotificationStatus } from './use-notification-status';

const CHECKED_PERMISSIONS: readonly NotificationPermission[] = [
  'notifications',
  'channel',
  'exactAlarms',
  'fullScreen',
  'battery',
];

const TEST_SENT_MESSAGE = 'It is on its way, and should arrive in a few seconds.';

export function ReminderCheckScreen(): ReactElement {
  const statusQuery = useNotificationStatus();

  return (
    <Screen hasBottomInset={false}>
      <ScreenHeader title="Reminders" onBack={closeScreen} />
      {statusQuery.data ? (
        <ReminderCheck status={statusQuery.data} />
      ) : (
        <QueryFallback query={statusQuery} />
      )}
    </Screen>
  );
}

function ReminderCheck({ status }: { status: NotificationStatus }): ReactElement {
  const testMutation = useServiceMutation(async (dependencies) => {
    await sendTestReminder(dependencies);
    dependencies.screenReader.announceMessage(TEST_SENT_MESSAGE);
  });
  const canNotify = status.notifications === 'granted';

  return (
    <ScrollContent hasBottomInset>
      <PageIntroduction
        title={summarizeNotificationStatus(status)}
        message={describeDelivery(status)}
      />
      {canNotify && status.hasTriggerFailure && <TriggerFailureBanner />}
      <PermissionList permissions={CHECKED_PERMISSIONS} statuses={status} />
      {canNotify && (
        <Button
          label="Send a test reminder"
          icon={Send}
          variant="secondary"
          isBusy={testMutation.isPending}
          onPress={testMutation.mutate}
        />
      )}
      {testMutation.isSuccess && (
        <Text variant="caption" color="textMuted" isCentered>
          {TEST_SENT_MESSAGE}
        </Text>
      )}
      {testMutation.isError && (
        <ErrorMessage message="This phone did not accept the test reminder. Restart it, then try again." />
      )}
    </ScrollContent>
  );
}
