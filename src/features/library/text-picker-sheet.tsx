import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HeaderButton, ScreenHeader } from '../../ui/screen-header';
import { SheetFrame } from '../../ui/sheet';
import { SPACING } from '../../ui/tokens';
import { LibraryBrowser } from './library-browser';
import { TextPickerContext, type TextPicker } from './text-picker-context';

const TITLE = 'What to pray';

/** The Library in a sheet, where pressing a text or a collection selects it. */
export function TextPickerSheet({
  onClose,
  ...picker
}: TextPicker & { onClose: () => void }): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <SheetFrame title={TITLE} isFullHeight onClose={onClose}>
      <TextPickerContext value={picker}>
        <LibraryBrowser
          windowOffsetY={insets.top + SPACING.md}
          header={
            <View style={styles.header}>
              <ScreenHeader
                title={TITLE}
                leading={<HeaderButton label="Cancel" onPress={onClose} />}
              />
            </View>
          }
        />
      </TextPickerContext>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: SPACING.xs, marginBottom: -SPACING.xl, zIndex: 1 },
});
