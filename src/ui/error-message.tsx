import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';
import { SPACING } from './tokens';

interface ErrorMessageProps {
  message: string;
  /** For a message that cannot scroll. */
  maxFontScale?: number;
}

/** A validation or save error, placed beside its field and announced when it appears. */
export function ErrorMessage({ message, maxFontScale }: ErrorMessageProps): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View style={styles.container}>
      <Icon icon={CircleAlert} color="danger" size={18} />
      <Text
        role="alert"
        variant="captionStrong"
        color="danger"
        maxFontSizeMultiplier={maxFontScale}
        style={styles.text}
      >
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.xs },
  text: { flex: 1 },
});
