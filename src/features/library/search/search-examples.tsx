import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Section } from '../../../ui/section';
import { COLUMN_STYLE, SPACING } from '../../../ui/tokens';
import { Chip } from '../chip';

const EXAMPLE_GROUPS = [
  { label: 'A reference', queries: ['John 3:16', 'Psalm 46:10', 'Phil 4:13'] },
  { label: 'Words you half remember', queries: ['be still', 'my shepherd', 'fear not'] },
  { label: 'What is on your heart', queries: ['anxiety', 'grief', 'thanks', 'hope'] },
];

/** Fills the space below an empty search field with the kinds of query that it accepts. */
export function SearchExamples({
  onSelect,
}: {
  onSelect: (queryText: string) => void;
}): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {EXAMPLE_GROUPS.map(({ label, queries }) => (
        <Section key={label} label={label}>
          <View style={styles.chips}>
            {queries.map((query) => (
              <Chip
                key={query}
                title={query}
                accessibilityLabel={`Try ${query}`}
                onPress={() => onSelect(query)}
              />
            ))}
          </View>
        </Section>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    ...COLUMN_STYLE,
    gap: SPACING.xl,
    paddingTop: SPACING.xl,
    paddingBottom: SPACING.xxxl,
  },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
