import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Session } from '../../domain/scheduling/session';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { getSkyPhase } from '../../ui/sky/sky-palettes';
import { SkyWindow } from '../../ui/sky/sky-window';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { formatCalendarDate } from '../shared/date-format';
import { useRegionalPreferences } from '../shared/use-regional-preferences';
import { getCompletionTime, listSessionDetails } from './session-descriptions';

/** Lists the completed `sessions` of one day. Every day without one gets the same neutral hint. */
export function DaySessions({ sessions }: { sessions: readonly Session[] }): ReactElement {
  const date = sessions[0]?.localDate;
  if (date === undefined) {
    return (
      <Text color="textMuted" isCentered style={styles.hint}>
        Choose a day with a dot to read the words you prayed.
      </Text>
    );
  }

  return (
    <View style={styles.day}>
      <Text role="heading" variant="section">
        {formatCalendarDate(date, 'weekdayAndDate')}
      </Text>
      <Card>
        {sessions.map((session, index) => (
          // Keying by index reuses each row's native SVG views for the next day.
          <SessionRow key={index} session={session} />
        ))}
      </Card>
    </View>
  );
}

const SessionRow = memo(function SessionRow({ session }: { session: Session }): ReactElement {
  const details = listSessionDetails(session, useRegionalPreferences());

  return (
    <Touchable
      role="button"
      aria-label={[session.titleSnapshot, ...details].join(', ')}
      onPress={() => router.navigate({ pathname: '/session/[id]', params: { id: session.id } })}
      style={styles.row}
    >
      <SkyWindow phase={getSkyPhase(getCompletionTime(session).hour)} width={42} />
      <View style={styles.rowText}>
        <Text variant="section" style={styles.title}>
          {session.titleSnapshot}
        </Text>
        <Text variant="caption" color="textMuted">
          {details.join(' · ')}
        </Text>
      </View>
      <Icon icon={ChevronRight} color="textMuted" size={18} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  hint: { paddingHorizontal: SPACING.xxl, paddingVertical: SPACING.sm },
  day: { gap: SPACING.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  rowText: { flex: 1 },
  title: { fontSize: 20, lineHeight: 26 },
});
