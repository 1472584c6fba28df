import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { Text } from './text';
import { useColors } from './theme';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from './tokens';
import { Touchable } from './touchable';

const TRACK_PADDING = 3;
/** Just under 100, so that rounding cannot wrap the last of the equal segments. */
const TRACK_WIDTH_PERCENT = 99.9;
const MAX_SINGLE_LINE_HEIGHT = 1.9 * MIN_TOUCH_SIZE;
/** Tabs stay above their content, so larger labels would leave the content no height. */
const TAB_MAX_FONT_SCALE = 1.4;

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** `tab` when the selection switches the content below; `radio` when it is a setting. */
  optionRole?: 'radio' | 'tab';
}

/** The segments have equal widths if every label fits. Otherwise they fit their labels, and wrap. */
export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  optionRole = 'radio',
}: SegmentedControlProps<Value>): ReactElement {
  const colors = useColors();
  const isTabList = optionRole === 'tab';
  const [hasEqualWidths, setHasEqualWidths] = useState(true);

  function detectWrapping({ nativeEvent }: LayoutChangeEvent): void {
    if (nativeEvent.layout.height > MAX_SINGLE_LINE_HEIGHT) setHasEqualWidths(false);
  }

  return (
    <View
      role={isTabList ? 'tablist' : 'radiogroup'}
      aria-label={label}
      onLayout={detectWrapping}
      style={[styles.track, { backgroundColor: colors.surfaceMuted }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role={optionRole}
            aria-label={option.label}
            aria-selected={isTabList ? isSelected : undefined}
            aria-checked={isTabList ? undefined : isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.touchTarget,
              hasEqualWidths && { minWidth: `${TRACK_WIDTH_PERCENT / options.length}%` },
            ]}
          >
            <View
              style={[
                styles.segment,
                isSelected && [styles.selectedSegment, { backgroundColor: colors.surfaceRaised }],
              ]}
            >
              <Text
                variant="captionStrong"
                color={isSelected ? 'text' : 'textMuted'}
                isCentered
                maxFontSizeMultiplier={isTabList ? TAB_MAX_FONT_SCALE : undefined}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS.field },
  touchTarget: { flexGrow: 1, flexShrink: 1, minHeight: MIN_TOUCH_SIZE, padding: TRACK_PADDING },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADIUS.field - TRACK_PADDING,
  },
  selectedSegment: { boxShadow: '0 1px 3px rgba(20, 16, 30, 0.16)' },
});
