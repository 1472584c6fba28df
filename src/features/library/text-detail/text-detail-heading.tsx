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
import { BackupOfferBanner } from '../../settings/backup-offer-banner';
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
        {range && (
          <Button
            label="Read the chapter"
            variant="link"
            onPress={() => openChapter(range, range.verseStart)}
            style={styles.chapterLink}
          />
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  container: { gap: SPACING.xxl, paddingBottom: SPACING.xxl },
  heading: { gap: SPACING.xs },
  window: { alignSelf: 'center', marginBottom: SPACING.lg },
  // The link's touch target already includes space below its label.
  chapterLink: { alignSelf: 'center', marginBottom: -SPACING.lg },
});
