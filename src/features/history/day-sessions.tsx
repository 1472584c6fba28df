import { keepPreviousData } from '@tanstack/react-query';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Session } from '../../domain/scheduling/session';
import { listHistorySessions } from '../../services/history';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { getSkyPhase } from '../../ui/sky/sky-palettes';
import { SkyWindow } from '../../ui/sky/sky-window';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { formatCalendarDate } from '../shared/date-format';
import { useUserQuery } from '../shared/queries';
import { QueryFallback } from '../shared/query-fallback';
import { useRegionalPreferences } from '../shared/use-regional-preferences';
import { getCompletionTime, listSessionDetails } from './session-descriptions';

/** Shown for every day without a dot, so that it never comments on one. */
export function CalendarHint(): ReactElement {
  return (
    <Text color="textMuted" isCentered style={styles.hint}>
      Choose a day with a dot to read the words you prayed.
    </Text>
  );
}

export function DaySessions({ date }: { date: string }): ReactElement {
  // The previous day stays until this one has loaded, which preserves the scroll position.
  const dayQuery = useUserQuery(
    ['historySessions', date],
    async (dependencies) => ({ date, sessions: await listHistorySessions(dependencies, date) }),
    { placeholderData: keepPreviousData },
  );
  const day = dayQuery.data;
  if (day === undefined) return <QueryFallback query={dayQuery} />;
  if (day.sessions.length === 0) return <CalendarHint />;

  return (
    <View style={styles.day}>
      <Text role="heading" variant="section">
        {formatCalendarDate(day.date, 'weekdayAndDate')}
      </Text>
      <Card>
        {day.sessions.map((session, index) => (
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
