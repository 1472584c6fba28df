import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SkyPhase } from './sky/sky-palettes';
import { SkyWindow } from './sky/sky-window';
import { Text } from './text';
import { SPACING } from './tokens';

interface EmptyStateProps {
  /** One arched window is drawn for each phase. */
  skyPhases: readonly SkyPhase[];
  title: string;
  message: string;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({ skyPhases, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={skyPhases.length > 0 && styles.windows}>
        {skyPhases.map((phase) => (
          <SkyWindow key={phase} phase={phase} width={skyPhases.length === 1 ? 72 : 42} />
        ))}
      </View>
      <Text role="heading" aria-level={1} variant="section" isCentered>
        {title}
      </Text>
      <Text color="textMuted" isCentered style={styles.message}>
        {message}
      </Text>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xs, paddingTop: SPACING.sm },
  windows: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: SPACING.md,
    marginBottom: SPACING.lg,
  },
  message: { maxWidth: 400, alignSelf: 'center', paddingHorizontal: SPACING.xl },
  actions: { gap: SPACING.md, marginTop: SPACING.lg },
});
