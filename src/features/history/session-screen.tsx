import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import type { Session } from '../../domain/scheduling/session';
import type { TextLine } from '../../domain/text/prayer-text';
import { findHistorySession } from '../../services/history';
import { openSnapshotSession } from '../../services/scheduling/pray-now';
import { listSessionLines } from '../../services/session-lines';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { PRAYER_TEXT_SCALES } from '../../ui/prayer-text-scale';
import { Screen, ScrollContent } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { COLUMN_STYLE, SPACING } from '../../ui/tokens';
import { HighlightedText, NO_HIGHLIGHT } from '../prompt/highlighted-text';
import { calculateTextSize } from '../prompt/text-size';
import { closeScreen } from '../shared/navigation';
import { PrayButton } from '../shared/pray-button';
import { useUserQuery } from '../shared/queries';
import { QueryFallback } from '../shared/query-fallback';
import { useSettings } from '../shared/use-settings';
import { SessionHeading } from './session-heading';

const PROMPT_TO_PAGE_TEXT_SCALE = 0.8;

/** The words of a completed session as they were prayed, whatever became of their source. */
export function SessionScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const sessionQuery = useUserQuery(['historySession', id], async (dependencies) => {
    const session = await findHistorySession(dependencies, id);
    return session && { session, lines: await listSessionLines(dependencies, session) };
  });
  const { data } = sessionQuery;

  return (
    <Screen>
      <ScreenHeader onBack={closeScreen} />
      {data === undefined && <QueryFallback query={sessionQuery} />}
      {data === null && (
        <ScrollContent>
          <EmptyState
            skyPhases={['dusk']}
            title="This is not in your history"
            message="It may have been replaced by a restore."
          >
            <Button label="Go back" variant="secondary" onPress={closeScreen} />
          </EmptyState>
        </ScrollContent>
      )}
      {data && <SessionText {...data} />}
    </Screen>
  );
}

interface SessionTextProps {
  session: Session;
  lines: readonly TextLine[];
}

function SessionText({ session, lines }: SessionTextProps): ReactElement {
  const scale = PROMPT_TO_PAGE_TEXT_SCALE * PRAYER_TEXT_SCALES[useSettings().prayerTextSize];
  const textSize = calculateTextSize(session.textSnapshot, useSafeAreaFrame(), scale);

  return (
    <>
      <HighlightedText
        header={<SessionHeading session={session} />}
        lines={lines}
        highlight={NO_HIGHLIGHT}
        textSize={textSize}
        hasPoetryIndents
      />
      <View style={styles.footer}>
        <PrayButton
          label="Pray this again"
          openSession={(dependencies) => openSnapshotSession(dependencies, session)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { ...COLUMN_STYLE, paddingVertical: SPACING.md },
});
