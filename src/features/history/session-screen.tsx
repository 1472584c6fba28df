import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Session } from '../../domain/scheduling/session';
import type { TextLine } from '../../domain/text/prayer-text';
import { findHistorySession } from '../../services/history';
import { openSnapshotSession } from '../../services/scheduling/pray-now';
import { listSessionLines } from '../../services/session-lines';
import { EmptyState } from '../../ui/empty-state';
import { PRAYER_TEXT_SCALES } from '../../ui/prayer-text-scale';
import { Screen, ScrollContent } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { getSkyPhase } from '../../ui/sky/sky-palettes';
import { SkyWindow } from '../../ui/sky/sky-window';
import { Text } from '../../ui/text';
import { COLUMN_STYLE, SPACING } from '../../ui/tokens';
import { HighlightedText, NO_HIGHLIGHT } from '../prompt/highlighted-text';
import { formatCalendarDate } from '../shared/date-format';
import { closeScreen } from '../shared/navigation';
import { PrayButton } from '../shared/pray-button';
import { useUserQuery } from '../shared/queries';
import { QueryFallback } from '../shared/query-fallback';
import { useRegionalPreferences } from '../shared/use-regional-preferences';
import { useSettings } from '../shared/use-settings';
import { getCompletionTime, listSessionDetails } from './session-descriptions';

const BASE_FONT_SIZE = 22;
const BASE_LINE_HEIGHT = 31;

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
            message="Go back to choose another day."
          />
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
  const preferences = useRegionalPreferences();
  const scale = PRAYER_TEXT_SCALES[useSettings().prayerTextSize];

  return (
    <>
      <HighlightedText
        header={
          <View style={styles.header}>
            <SkyWindow phase={getSkyPhase(getCompletionTime(session).hour)} width={84} />
            <Text variant="label" color="accent" isCentered style={styles.date}>
              {formatCalendarDate(session.localDate, 'weekdayAndFullDate')}
            </Text>
            <Text role="heading" variant="heading" isCentered>
              {session.titleSnapshot}
            </Text>
            <Text variant="caption" color="textMuted" isCentered>
              {listSessionDetails(session, preferences).join(' · ')}
            </Text>
          </View>
        }
        lines={lines}
        highlight={NO_HIGHLIGHT}
        textSize={{ fontSize: BASE_FONT_SIZE * scale, lineHeight: BASE_LINE_HEIGHT * scale }}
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
  header: { alignItems: 'center', marginBottom: SPACING.xxl },
  date: { marginTop: SPACING.xl, marginBottom: SPACING.sm },
  footer: { ...COLUMN_STYLE, paddingVertical: SPACING.md },
});
