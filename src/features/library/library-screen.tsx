import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen, ScreenTitle } from '../../ui/screen';
import { COLUMN_STYLE, SPACING } from '../../ui/tokens';
import { LibraryBrowser } from './library-browser';

export function LibraryScreen(): ReactElement {
  return (
    <Screen hasBottomInset={false}>
      <LibraryBrowser
        header={
          <View style={styles.header}>
            <ScreenTitle title="Library" />
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { ...COLUMN_STYLE, paddingTop: SPACING.sm },
});
