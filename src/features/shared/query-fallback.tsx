import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { FadeIn } from '../../ui/fade-in';
import { useColors } from '../../ui/theme';
import { COLUMN_STYLE, SPACING } from '../../ui/tokens';

/** Slow enough that a typical local query finishes before the spinner is noticeable. */
const SPINNER_FADE_DURATION_MS = 2000;

interface QueryFallbackProps {
  query: { isError: boolean; refetch: () => unknown };
}

/** The loading state or the failure state of a query that has no data. */
export function QueryFallback({ query }: QueryFallbackProps): ReactElement {
  const colors = useColors();

  if (query.isError) {
    return (
      <View style={styles.container}>
        <EmptyState
          skyPhases={['dusk']}
          title="This could not be opened"
          message="Nothing has been changed or lost."
        >
          <Button label="Try again" variant="secondary" onPress={query.refetch} />
        </EmptyState>
      </View>
    );
  }

  return (
    <FadeIn durationMs={SPINNER_FADE_DURATION_MS} style={styles.container}>
      <ActivityIndicator aria-label="Loading" color={colors.accent} />
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  container: {
    ...COLUMN_STYLE,
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: SPACING.xxl,
  },
});
