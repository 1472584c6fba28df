import type { ReactElement } from 'react';

import { Screen, ScreenTitle, ScrollContent } from '../../ui/screen';
import { ReminderSettingsSection } from '../reminders/reminder-settings-section';
import { BackupSection } from './backup/backup-section';
import { DataSection } from './data-section';
import { InformationSection } from './information/information-section';
import { DisplaySection } from './preferences/display-section';
import { SpeechSection } from './preferences/speech-section';

export function SettingsScreen(): ReactElement {
  return (
    <Screen hasBottomInset={false}>
      <ScrollContent>
        <ScreenTitle title="Settings" />
        <SpeechSection />
        <ReminderSettingsSection />
        <DisplaySection />
        <BackupSection />
        <DataSection />
        <InformationSection />
      </ScrollContent>
    </Screen>
  );
}
