import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { SPACING } from './tokens';

interface PageIntroductionProps {
  title: string;
  message: string;
}

/** The heading and first paragraph of a page that explains something. */
export function PageIntroduction({ title, message }: PageIntroductionProps): ReactElement {
  return (
    <View style={styles.container}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <Text color="textMuted">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm, paddingHorizontal: SPACING.xs },
});
