import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../ui/button';
import { SPACING } from '../../ui/tokens';

export function SkipButton({ onPress }: { onPress: () => void }): ReactElement {
  return <Button label="Not now" variant="mutedLink" onPress={onPress} style={styles.button} />;
}

const styles = StyleSheet.create({
  // Narrow, so that a tap that misses a control above does not end the session.
  button: { alignSelf: 'center', paddingHorizontal: SPACING.xl },
});
