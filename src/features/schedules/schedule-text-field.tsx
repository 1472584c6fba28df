import { keepPreviousData } from '@tanstack/react-query';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatTextPreview } from '../../domain/text/prayer-text';
import type { ScheduleTextRef } from '../../domain/text/text-ref';
import type { Dependencies } from '../../services/dependencies';
import { selectFavouriteText } from '../../services/scheduling/rotation';
import { findTextTitle } from '../../services/scheduling/schedules';
import { findPrayerText } from '../../services/texts';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { TextPickerSheet } from '../library/text-picker-sheet';
import { useUserQuery } from '../shared/queries';
import { describeScheduleText } from './schedule-descriptions';

const UNAVAILABLE_PREVIEW = 'Psalm 118:24 will be prayed in its place.';

interface TextSummary {
  title: string;
  preview: string;
}

async function getPreview(dependencies: Dependencies, textRef: ScheduleTextRef): Promise<string> {
  if (textRef.kind !== 'rotate') {
    const text = await findPrayerText(dependencies, textRef);
    return text ? formatTextPreview(text.lines) : UNAVAILABLE_PREVIEW;
  }
  if (textRef.collectionTag !== undefined) return 'The next passage of this collection, each time.';

  const { text, rotation } = await selectFavouriteText(dependencies);
  return rotation
    ? `Each of your favourites in turn. Next is ${text.title}.`
    : `${text.title}, until you add a favourite with the heart.`;
}

async function getTextSummary(
  dependencies: Dependencies,
  textRef: ScheduleTextRef,
): Promise<TextSummary> {
  return {
    title: describeScheduleText(textRef, await findTextTitle(dependencies, textRef)),
    preview: await getPreview(dependencies, textRef),
  };
}

interface ScheduleTextFieldProps {
  textRef: ScheduleTextRef;
  onChange: (textRef: ScheduleTextRef) => void;
}

export function ScheduleTextField({ textRef, onChange }: ScheduleTextFieldProps): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { data: summary } = useUserQuery(
    ['scheduleTextSummary', textRef],
    (dependencies) => getTextSummary(dependencies, textRef),
    { placeholderData: keepPreviousData },
  );

  return (
    <Section label="What to pray">
      <Card>
        <Touchable
          role="button"
          aria-label={summary ? `What to pray, ${summary.title}` : 'What to pray'}
          onPress={() => setIsPickerOpen(true)}
          style={styles.button}
        >
          <View style={styles.text}>
            <Text variant="captionStrong" color="accent">
              {summary?.title}
            </Text>
            <Text variant="excerpt" numberOfLines={2}>
              {summary?.preview}
            </Text>
          </View>
          <Icon icon={ChevronRight} color="textMuted" size={18} />
        </Touchable>
      </Card>
      {isPickerOpen && (
        <TextPickerSheet
          selectedRef={textRef}
          onSelect={(selectedRef) => {
            onChange(selectedRef);
            setIsPickerOpen(false);
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 96,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1, gap: SPACING.xs },
});
