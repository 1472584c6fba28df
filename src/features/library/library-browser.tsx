import { useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import { SegmentedControl } from '../../ui/segmented-control';
import { COLUMN_STYLE, SPACING } from '../../ui/tokens';
import { useBackButton } from '../shared/use-back-button';
import { SearchBar } from './search/search-bar';
import { SearchExamples } from './search/search-examples';
import { SearchResultList } from './search/search-result-list';
import { FavouritesTab } from './tabs/favourites-tab';
import { PrayersTab } from './tabs/prayers-tab';
import { ScriptureTab } from './tabs/scripture-tab';

const TABS = [
  { value: 'scripture', label: 'Scripture' },
  { value: 'favourites', label: 'Favourites' },
  { value: 'prayers', label: 'My prayers' },
] as const;

interface LibraryBrowserProps {
  /** Shown above the search field, except during a search. */
  header: ReactNode;
  /** The distance from the top of the window to the top of the parent view. */
  windowOffsetY?: number;
}

/** The search field and the three tabs that the Library and the text picker share. */
export function LibraryBrowser({ header, windowOffsetY }: LibraryBrowserProps): ReactElement {
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('scripture');
  const [queryText, setQueryText] = useState<string | null>(null);
  const isSearching = queryText !== null;

  useBackButton(() => {
    Keyboard.dismiss();
    setQueryText(null);
  }, isSearching);

  function renderContent(): ReactElement {
    if (queryText?.trim()) return <SearchResultList queryText={queryText} />;
    if (isSearching) return <SearchExamples onSelect={setQueryText} />;
    if (tab === 'scripture') return <ScriptureTab />;
    if (tab === 'prayers') return <PrayersTab />;
    return <FavouritesTab onBrowseScripture={() => setTab('scripture')} />;
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={windowOffsetY}
      style={styles.container}
    >
      {!isSearching && header}
      <View style={styles.controls}>
        <SearchBar queryText={queryText} onChange={setQueryText} />
        {!isSearching && (
          <SegmentedControl
            label="Library sections"
            optionRole="tab"
            options={TABS}
            value={tab}
            onChange={setTab}
          />
        )}
      </View>
      {renderContent()}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  controls: { ...COLUMN_STYLE, gap: SPACING.md, paddingTop: SPACING.xl, paddingBottom: SPACING.sm },
});
