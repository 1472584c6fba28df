import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import { useState, type ReactElement } from 'react';

import { Card } from '../../ui/card';
import { ButtonRow } from '../../ui/row';
import { Section } from '../../ui/section';
import { PauseBanner } from './pause-banner';
import { PauseSheet } from './pause-sheet';
import { summarizeNotificationStatus } from './permission-descriptions';
import { useNotificationStatus } from './use-notification-status';
import { usePromptOverview } from './use-prompt-overview';

export function ReminderSettingsSection(): ReactElement {
  const { data: status } = useNotificationStatus();
  const pause = usePromptOverview().data?.pause;
  const [isPauseSheetOpen, setIsPauseSheetOpen] = useState(false);

  return (
    <Section label="Reminders">
      <Card>
        <ButtonRow
          icon={Bell}
          title="Check my reminders"
          subtitle={status && summarizeNotificationStatus(status)}
          onPress={() => router.navigate('/reminders')}
        />
        {!pause && (
          <ButtonRow
            icon={CirclePause}
            title="Pause reminders"
            onPress={() => setIsPauseSheetOpen(true)}
          />
        )}
      </Card>
      {pause && <PauseBanner pause={pause} />}
      {isPauseSheetOpen && <PauseSheet onClose={() => setIsPauseSheetOpen(false)} />}
    </Section>
  );
}
