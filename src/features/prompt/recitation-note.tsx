import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../ui/button';
import { FadeIn } from '../../ui/fade-in';
import { Text } from '../../ui/text';
import { RADIUS, SKY_COLORS, SPACING } from '../../ui/tokens';
import { CELL_MAX_FONT_SCALE } from '../../ui/typography';
import { useDependencies } from '../shared/app-dependencies';
import type { LiveRecitation } from './use-recitation';
import { useUnlockedMutation } from './use-unlocked-mutation';

function describeListeningProblem({ availability, listening }: LiveRecitation): string | null {
  if (availability === 'permissionDenied') return 'The microphone is off.';
  if (availability === 'unavailable') return 'This phone cannot listen.';
  if (listening.state.status === 'noSpeech') return 'Listening has paused.';
  if (listening.state.status === 'failed') return 'Listening did not work.';
  return null;
}

interface RecitationNoteProps {
  recitation: LiveRecitation;
  /** A sentence that says how to go on without the microphone. */
  alternative: string;
}

/** Says why the app is not listening, or invites the reader to say the words once more. */
export function RecitationNote({
  recitation,
  alternative,
}: RecitationNoteProps): ReactElement | null {
  const { screenReader } = useDependencies();
  const { mutate: openAppSettings } = useUnlockedMutation(({ systemSettings }) =>
    systemSettings.openAppSettings(),
  );
  const problem = describeListeningProblem(recitation);
  const message = problem ? `${problem}\n${alternative}` : recitation.repeatInvitation;
  const announcement = recitation.listening.isActive ? null : message;

  useEffect(() => {
    if (announcement) screenReader.announceMessage(announcement);
  }, [announcement, screenReader]);

  if (message === null) return null;

  if (problem === null) {
    return (
      <FadeIn key={message} style={styles.invitation}>
        <Text
          variant="readingItalic"
          color="accent"
          isCentered
          maxFontSizeMultiplier={CELL_MAX_FONT_SCALE}
        >
          {message}
        </Text>
      </FadeIn>
    );
  }

  const isPermissionDenied = recitation.availability === 'permissionDenied';
  return (
    <FadeIn key={message} style={styles.card}>
      <Text
        variant="caption"
        isCentered={!isPermissionDenied}
        maxFontSizeMultiplier={CELL_MAX_FONT_SCALE}
        style={styles.message}
      >
        {message}
      </Text>
      {isPermissionDenied && <Button label="Allow it" variant="link" onPress={openAppSettings} />}
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  invitation: { marginTop: SPACING.sm },
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    marginTop: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: SKY_COLORS.border,
  },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: SPACING.sm },
});
