import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { parsePassageId } from '../../../domain/scripture/passage-id';
import { getLanguageName } from '../../../domain/speech/languages';
import { Button } from '../../../ui/button';
import { SkyWindow } from '../../../ui/sky/sky-window';
import { Text } from '../../../ui/text';
import { SPACING } from '../../../ui/tokens';
import { CELL_MAX_FONT_SCALE } from '../../../ui/typography';
import { openChapter } from '../../bible/bible-navigation';
import { DeletePrayerButton } from '../../prayers/delete-prayer-button';
import { BackupOfferBanner } from '../../settings/backup-offer-banner';
import { closeScreen } from '../../shared/navigation';
import type { TextDetail } from './use-text-detail';

const MAX_SHORT_TITLE_LENGTH = 32;

/** Memoized, because the screen renders again at each spoken word. */
export const TextDetailHeading = memo(function TextDetailHeading({
  text: { textRef, title, locale },
  skyPhase,
  hasWholeBible,
  hasWindow,
}: TextDetail & { hasWindow: boolean }): ReactElement {
  const isPrayer = textRef.kind === 'custom';
  const range = hasWholeBible && !isPrayer ? parsePassageId(textRef.id) : null;

  return (
    <View style={styles.container}>
      {isPrayer && <BackupOfferBanner />}
      <View style={styles.heading}>
        {hasWindow && (
          <View style={styles.window}>
            <SkyWindow phase={skyPhase} width={96} />
          </View>
        )}
        <Text
          role="heading"
          variant={title.length <= MAX_SHORT_TITLE_LENGTH ? 'heading' : 'section'}
          isCentered
        >
          {title}
        </Text>
        <Text
          variant="caption"
          color="textMuted"
          isCentered
          maxFontSizeMultiplier={CELL_MAX_FONT_SCALE}
        >
          {locale === null ? 'Berean Standard Bible' : `My prayer · ${getLanguageName(locale)}`}
        </Text>
        <View style={styles.links}>
          {range && (
            <Button
              label="Read the chapter"
              variant="link"
              onPress={() => openChapter(range, range.verseStart)}
            />
          )}
          {isPrayer && <PrayerLinks prayerId={textRef.id} />}
        </View>
      </View>
    </View>
  );
});

function PrayerLinks({ prayerId }: { prayerId: string }): ReactElement {
  return (
    <>
      <Button
        label="Edit"
        variant="link"
        onPress={() => router.navigate({ pathname: '/prayer/[id]', params: { id: prayerId } })}
      />
      <DeletePrayerButton label="Delete" prayerId={prayerId} onDeleted={closeScreen} />
    </>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xxl, paddingBottom: SPACING.sm },
  heading: { gap: SPACING.xs },
  window: { alignSelf: 'center', marginBottom: SPACING.lg },
  links: {
    minHeight: SPACING.lg,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.xl,
  },
});
