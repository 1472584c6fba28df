import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '../../ui/tokens';
import { QueryFallback } from '../shared/query-fallback';
import { SkyLayout } from './sky-layout';

interface SkyQueryFallbackProps extends ComponentProps<typeof QueryFallback> {
  /** The control that leaves the screen. */
  children: ReactNode;
}

/** `QueryFallback` on the sky, so that the background does not change when the text arrives. */
export function SkyQueryFallback({ query, children }: SkyQueryFallbackProps): ReactElement {
  return (
    <SkyLayout footer={<View style={styles.footer}>{children}</View>}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <QueryFallback query={query} />
      </ScrollView>
    </SkyLayout>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  footer: { paddingTop: SPACING.xxxl },
});
