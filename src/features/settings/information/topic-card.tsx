import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../ui/card';
import { Icon } from '../../../ui/icon';
import { Text } from '../../../ui/text';
import { SPACING } from '../../../ui/tokens';

export interface Topic {
  icon: LucideIcon;
  title: string;
  paragraphs: readonly string[];
}

export function TopicCard({ topics }: { topics: readonly Topic[] }): ReactElement {
  return (
    <Card>
      {topics.map(({ icon, title, paragraphs }) => (
        <View key={title} style={styles.topic}>
          <View style={styles.heading}>
            <Icon icon={icon} color="accent" />
            <Text role="heading" variant="bodyStrong" style={styles.title}>
              {title}
            </Text>
          </View>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} color="textMuted">
              {paragraph}
            </Text>
          ))}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  topic: { gap: SPACING.sm, padding: SPACING.lg },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
