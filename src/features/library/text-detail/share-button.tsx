import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';

import { joinLines, type PrayerText } from '../../../domain/text/prayer-text';
import { Button } from '../../../ui/button';
import { IconButton } from '../../../ui/icon-button';
import { Sheet } from '../../../ui/sheet';
import { useDependencies } from '../../shared/app-dependencies';

function formatMessage({ textRef, title, lines }: PrayerText): string {
  return textRef.kind === 'library'
    ? `${joinLines(lines)}\n\n${title}, Berean Standard Bible`
    : `${title}\n\n${joinLines(lines)}`;
}

export function ShareButton({ text }: { text: PrayerText }): ReactElement {
  const { textSharing } = useDependencies();
  const [hasFailed, setHasFailed] = useState(false);
  const closeSheet = (): void => setHasFailed(false);

  return (
    <>
      <IconButton
        icon={Share}
        label="Share"
        onPress={() => textSharing.shareText(formatMessage(text)).catch(() => setHasFailed(true))}
      />
      {hasFailed && (
        <Sheet
          title="That could not be shared"
          message="Try again in a moment."
          onClose={closeSheet}
        >
          <Button label="Close" variant="secondary" onPress={closeSheet} />
        </Sheet>
      )}
    </>
  );
}
