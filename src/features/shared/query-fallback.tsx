import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { FadeIn } from '../../ui/fade-in';
import { ScrollContent } from '../../ui/screen';
import { useColors } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';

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
      <ScrollContent>
        <EmptyState
          skyPhases={['dusk']}
          title="This could not be opened"
          message="Nothing has been changed or lost."
        >
          <Button label="Try again" variant="secondary" onPress={query.refetch} />
        </EmptyState>
      </ScrollContent>
    );
  }

  return (
    <FadeIn durationMs={SPINNER_FADE_DURATION_MS} style={styles.spinner}>
      <ActivityIndicator aria-label="Loading" color={colors.accent} />
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, justifyContent: 'center', paddingVertical: SPACING.xxl },
});
