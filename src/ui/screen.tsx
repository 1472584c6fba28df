import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from './text';
import { useColors } from './theme';
import { COLUMN_STYLE, SPACING } from './tokens';

interface ScreenProps {
  /** False when a tab bar, a footer or a list's own padding clears the home indicator. */
  hasBottomInset?: boolean;
  children: ReactNode;
}

/** The background and safe area of a screen that is not on a sky. */
export function Screen({ hasBottomInset = true, children }: ScreenProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();

  return (
    <View
      style={{
        flex: 1,
        backgroundColor: colors.background,
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        paddingBottom: hasBottomInset ? insets.bottom : 0,
      }}
    >
      {children}
    </View>
  );
}

/** The large title at the top of a tab's content. */
export function ScreenTitle({ title }: { title: string }): ReactElement {
  return (
    <Text role="heading" variant="title" style={styles.title}>
      {title}
    </Text>
  );
}

interface ScrollContentProps {
  /** True when the content scrolls behind the home indicator. */
  hasBottomInset?: boolean;
  children: ReactNode;
}

/** A scrolling column of sections. */
export function ScrollContent({
  hasBottomInset = false,
  children,
}: ScrollContentProps): ReactElement {
  const insets = useSafeAreaInsets();
  const paddingBottom = SPACING.xxl + (hasBottomInset ? insets.bottom : 0);

  return (
    <ScrollView tabIndex={0} contentContainerStyle={[styles.content, { paddingBottom }]}>
      {children}
    </ScrollView>
  );
}

/**
 * A scrolling column of fields. Both systems scroll the caret above the keyboard: iOS through the
 * scroll view's insets, and Android once the padding has shortened the scroll view.
 */
export function FormContent({ children }: { children: ReactNode }): ReactElement {
  return (
    <KeyboardAvoidingView
      enabled={Platform.OS === 'android'}
      behavior="padding"
      style={styles.fill}
    >
      <ScrollView
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  title: { marginTop: SPACING.lg, marginBottom: -SPACING.sm },
  content: {
    ...COLUMN_STYLE,
    flexGrow: 1,
    gap: SPACING.xl,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xxl,
  },
});
