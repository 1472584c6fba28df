import { use, type ReactElement, type ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FadeIn } from './fade-in';
import { ScreenFocusContext } from './screen-focus';
import { Text } from './text';
import { useColors } from './theme';
import { COLUMN_STYLE, RADIUS, SCREEN_MARGIN, SPACING } from './tokens';

interface SheetFrameProps {
  title: string;
  onClose: () => void;
  /** Fills the screen below the status bar, for content with its own list. */
  isFullHeight?: boolean;
  children: ReactNode;
}

/**
 * A panel in a native modal window, which takes the screen reader's focus and Android's back
 * button. It is open while it is mounted.
 *
 * iOS presents one modal at a time, and closing it also closes what it presented. So a flow changes
 * the content of one sheet, and keeps it open until a system picker or share sheet has returned.
 */
export function SheetFrame({
  title,
  onClose,
  isFullHeight = false,
  children,
}: SheetFrameProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isScreenFocused = use(ScreenFocusContext);

  return (
    <Modal
      aria-label={title}
      // A modal window would otherwise stay above a screen that covers its own.
      visible={isScreenFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <FadeIn style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={() => onClose()} style={styles.fill} />
      </FadeIn>
      <View
        // Fabric would flatten this view, and VoiceOver's escape gesture would have no target.
        collapsable={false}
        onAccessibilityEscape={onClose}
        style={[styles.container, { paddingTop: insets.top + SPACING.md }]}
      >
        <FadeIn
          startOffsetY={SPACING.xxxl}
          style={[
            styles.panel,
            isFullHeight && styles.fill,
            { backgroundColor: isFullHeight ? colors.background : colors.surface },
          ]}
        >
          {children}
        </FadeIn>
      </View>
    </Modal>
  );
}

interface SheetProps {
  title: string;
  message?: string;
  onClose: () => void;
  /** Include a button that calls `onClose`. */
  children: ReactNode;
}

/** A sheet with a title, a message and a column of controls, which scrolls when it overflows. */
export function Sheet({ title, message, onClose, children }: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <SheetFrame title={title} onClose={onClose}>
      <ScrollView
        // Each step of a flow starts at its top.
        key={title}
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
      >
        <View style={styles.heading}>
          <Text role="heading" variant="section" isCentered>
            {title}
          </Text>
          {message !== undefined && (
            <Text color="textMuted" isCentered>
              {message}
            </Text>
          )}
        </View>
        {children}
      </ScrollView>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    ...COLUMN_STYLE,
    paddingHorizontal: 0,
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    overflow: 'hidden',
  },
  content: { gap: SPACING.md, paddingTop: SPACING.xxl, paddingHorizontal: SCREEN_MARGIN },
  heading: { maxWidth: 440, alignSelf: 'center', gap: SPACING.sm, marginBottom: SPACING.sm },
});
