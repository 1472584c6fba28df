import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Session } from '../../domain/scheduling/session';
import { Sky } from '../../ui/sky/sky';
import { getSkyPhase } from '../../ui/sky/sky-palettes';
import { Text } from '../../ui/text';
import { RADIUS, SPACING } from '../../ui/tokens';
import { formatCalendarDate } from '../shared/date-format';
import { useRegionalPreferences } from '../shared/use-regional-preferences';
import { getCompletionTime, listSessionDetails } from './session-descriptions';

/** The date, title and method of `session`, on the sky of the hour at which it was prayed. */
export function SessionHeading({ session }: { session: Session }): ReactElement {
  const details = listSessionDetails(session, useRegionalPreferences());

  return (
    <Sky
      phase={getSkyPhase(getCompletionTime(session).hour)}
      minLandscapeHeight={96}
      sunRadius={20}
      sunX="76%"
      footer={<View style={styles.ground} />}
      style={styles.sky}
    >
      <View style={styles.text}>
        <Text variant="label" color="textMuted">
          {formatCalendarDate(session.localDate, 'weekdayAndFullDate')}
        </Text>
        <Text role="heading" variant="heading" style={styles.title}>
          {session.titleSnapshot}
        </Text>
        <Text variant="caption" color="textMuted">
          {details.join(' · ')}
        </Text>
      </View>
    </Sky>
  );
}

const styles = StyleSheet.create({
  // The negative margin aligns the card with the button, whose margin is smaller than the text's.
  sky: {
    marginHorizontal: -SPACING.sm,
    marginTop: -SPACING.xs,
    marginBottom: SPACING.xxl,
    borderRadius: RADIUS.sheet,
  },
  text: { paddingHorizontal: SPACING.xl, paddingTop: SPACING.xl },
  title: { marginTop: SPACING.sm },
  ground: { height: SPACING.sm },
});
