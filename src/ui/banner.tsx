import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';
import { useColors } from './theme';
import { RADIUS, SPACING } from './tokens';

interface BannerProps {
  icon: LucideIcon;
  title: string;
  message: string;
  /** Buttons of the `link` or `neutralLink` variant. */
  children?: ReactNode;
}

/** A notice inside a screen's content. */
export function Banner({ icon, title, message, children }: BannerProps): ReactElement {
  const colors = useColors();

  return (
    <View style={[styles.banner, { backgroundColor: colors.accentMuted }]}>
      <Icon icon={icon} color="accent" />
      <View style={styles.content}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="textMuted">
          {message}
        </Text>
        <View style={styles.actions}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: SPACING.md,
    padding: SPACING.lg,
    paddingBottom: SPACING.xs,
    borderRadius: RADIUS.card,
  },
  content: { flex: 1, gap: 2 },
  actions: {
    minHeight: SPACING.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.xxl,
  },
});
