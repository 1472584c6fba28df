import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../ui/button';
import { ErrorMessage } from '../../ui/error-message';
import { RADIUS, SKY_COLORS, SPACING } from '../../ui/tokens';

interface SaveFailureFooterProps {
  onRetry: () => void;
  onLeave: () => void;
}

/** It is not a sheet, because iOS cannot present one while the affirm sheet closes. */
export function SaveFailureFooter({ onRetry, onLeave }: SaveFailureFooterProps): ReactElement {
  return (
    <View style={styles.card}>
      <ErrorMessage message="That could not be saved. Your phone may be short of space." />
      <Button label="Try again" onPress={onRetry} style={styles.retryButton} />
      <Button label="Leave for now" variant="mutedLink" onPress={onLeave} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    marginBottom: SPACING.sm,
    padding: SPACING.lg,
    paddingBottom: SPACING.xs,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: SKY_COLORS.border,
    backgroundColor: SKY_COLORS.surface,
  },
  retryButton: { marginTop: SPACING.lg, marginBottom: SPACING.xs },
});
