import Bell from 'lucide-react-native/icons/bell';
import Cloud from 'lucide-react-native/icons/cloud';
import FileText from 'lucide-react-native/icons/file-text';
import MicOff from 'lucide-react-native/icons/mic-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { PageIntroduction } from '../../../ui/page-introduction';
import { Screen, ScrollContent } from '../../../ui/screen';
import { ScreenHeader } from '../../../ui/screen-header';
import { closeScreen } from '../../shared/navigation';
import { TopicCard, type Topic } from './topic-card';

/** Each statement must remain true: see docs/data-and-privacy.md and docs/speech.md. */
const PRIVACY_TOPICS: readonly Topic[] = [
  {
    icon: Smartphone,
    title: 'Kept on this phone',
    paragraphs: [
      'Your prayers, favourites, prayer times, history and settings are stored only here, unless you export, back up or share them. The phone’s own cloud backup leaves them out, though a direct transfer to a new phone may carry them.',
    ],
  },
  {
    icon: MicOff,
    title: 'The app never records you',
    paragraphs: [
      'The microphone opens only when you choose to speak, or while you learn by heart. The app follows your words as you say them, and keeps neither the sound nor what it heard.',
    ],
  },
  {
    icon: Cloud,
    title: 'The phone’s speech service',
    paragraphs: [
      'Speech is recognised on this phone where it can be. Where it cannot, the app asks before using the phone’s own service, which may send your voice to Apple, Google or the phone’s maker, under their terms. It is given some words of a Bible passage as hints, but never the text of your own prayers.',
      'You can turn that off in Settings, and can always read and affirm instead. Listen-along uses only voices installed on the phone.',
    ],
  },
  {
    icon: FileText,
    title: 'Exports and backups',
    paragraphs: [
      'Each is a readable file with no password. Anyone who has it can read your prayers, your prayer times and your history.',
      'They are made only when you export or turn backup on, and go only where you choose. If that is a cloud drive, the drive uploads them.',
    ],
  },
  {
    icon: Bell,
    title: 'Reminders',
    paragraphs: [
      'A reminder can show a Bible passage, and the name of its prayer time, on the locked screen. Your own prayers appear only after you unlock the phone.',
    ],
  },
  {
    icon: Trash,
    title: 'Deleting',
    paragraphs: [
      'Delete all data, in Settings, erases everything that the app holds. Exports and backups remain until you delete them yourself.',
    ],
  },
];

export function PrivacyScreen(): ReactElement {
  return (
    <Screen hasBottomInset={false}>
      <ScreenHeader title="Your privacy" onBack={closeScreen} />
      <ScrollContent hasBottomInset>
        <PageIntroduction
          title="Your prayers are your own"
          message="Verse Prayer has no account, no advertising and no analytics. The app itself never connects to the internet."
        />
        <TopicCard topics={PRIVACY_TOPICS} />
      </ScrollContent>
    </Screen>
  );
}
