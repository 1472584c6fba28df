import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import Calendar from 'lucide-react-native/icons/calendar';
import Settings2 from 'lucide-react-native/icons/settings-2';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { COLUMN_STYLE, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { CELL_MAX_FONT_SCALE } from '../../ui/typography';
import { ScreenFocusProvider } from './screen-focus-provider';

const TABS = [
  { routeName: 'index', label: 'Home', icon: Sunrise },
  { routeName: 'library', label: 'Library', icon: BookOpen },
  { routeName: 'history', label: 'History', icon: Calendar },
  { routeName: 'settings', label: 'Settings', icon: Settings2 },
];

export function TabsLayout(): ReactElement {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ScreenFocusProvider>{children}</ScreenFocusProvider>}
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
    >
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}

/** Replaces the router's tab bar, whose fixed height clips large labels. */
function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { background, border } = useColors();

  return (
    <View
      style={[
        styles.bar,
        { backgroundColor: background, borderColor: border, paddingBottom: insets.bottom },
      ]}
    >
      <View role="tablist" style={styles.tabList}>
        {TABS.map(({ routeName, label, icon }) => {
          const isSelected = state.routes[state.index]?.name === routeName;
          const color = isSelected ? 'accent' : 'textMuted';
          return (
            <Touchable
              key={routeName}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(routeName)}
              style={styles.tab}
            >
              <Icon icon={icon} color={color} size={24} />
              <Text
                variant="captionStrong"
                color={color}
                maxFontSizeMultiplier={CELL_MAX_FONT_SCALE}
                style={styles.label}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tabList: { ...COLUMN_STYLE, flexDirection: 'row', paddingHorizontal: 0 },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  label: { fontSize: 12, lineHeight: 16 },
});
