import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from './theme';
import { RADIUS } from './tokens';

/** A rounded surface that draws a separator between its direct children. */
export function Card({ children }: { children: ReactNode }): ReactElement {
  const { surface, border } = useColors();
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View style={[styles.card, { backgroundColor: surface, borderColor: border }]}>
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && { borderTopWidth: 1, borderColor: border }}>
          {row}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADIUS.card, overflow: 'hidden' },
});
