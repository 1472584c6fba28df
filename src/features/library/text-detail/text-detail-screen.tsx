import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { joinLines } from '../../../domain/text/prayer-text';
import type { TextRef } from '../../../domain/text/text-ref';
import { PRAYER_TEXT_SCALES } from '../../../ui/prayer-text-scale';
import { Screen } from '../../../ui/screen';
import { ScreenHeader } from '../../../ui/screen-header';
import { HighlightedText } from '../../prompt/highlighted-text';
import { MissingVoiceSheet } from '../../prompt/missing-voice-sheet';
import { usePlayback } from '../../prompt/use-playback';
import { closeScreen } from '../../shared/navigation';
import { QueryFallback } from '../../shared/query-fallback';
import { useSettings } from '../../shared/use-settings';
import { FavouriteButton } from './favourite-button';
import { PrayerButtons } from './prayer-buttons';
import { ShareButton } from './share-button';
import { TextDetailActions } from './text-detail-actions';
import { TextDetailHeading } from './text-detail-heading';
import { UnavailableText } from './unavailable-text';
import { useTextDetail, type TextDetail } from './use-text-detail';

/** On a shorter screen, the arched window and the larger type would push the text out of view. */
const MIN_TALL_SCREEN_HEIGHT = 700;
const MAX_SHORT_TEXT_LENGTH = 280;
const SHORT_TEXT_SIZE = { fontSize: 24, lineHeight: 33 };
const LONG_TEXT_SIZE = { fontSize: 20, lineHeight: 29 };

export function TextDetailScreen(): ReactElement {
  const { kind, id } = useLocalSearchParams<{ kind: string; id: string }>();
  const textRef: TextRef = { kind: kind === 'custom' ? 'custom' : 'library', id };
  const detailQuery = useTextDetail(textRef);
  const { detail, isFavourite = false } = detailQuery.data ?? {};

  return (
    <Screen>
      <ScreenHeader
        onBack={closeScreen}
        trailing={
          detail && (
            <>
              {textRef.kind === 'custom' && <PrayerButtons prayerId={id} />}
              <ShareButton text={detail.text} />
              <FavouriteButton textRef={textRef} isFavourite={isFavourite} />
            </>
          )
        }
      />
      {detail === undefined && <QueryFallback query={detailQuery} />}
      {detail === null && <UnavailableText textRef={textRef} isFavourite={isFavourite} />}
      {detail && <AvailableText detail={detail} />}
    </Screen>
  );
}

function AvailableText({ detail }: { detail: TextDetail }): ReactElement {
  const { lines, locale } = detail.text;
  const body = joinLines(lines);
  const playback = usePlayback({ text: body, locale });
  const scale = PRAYER_TEXT_SCALES[useSettings().prayerTextSize];
  const isTallScreen = useSafeAreaFrame().height >= MIN_TALL_SCREEN_HEIGHT;
  const { fontSize, lineHeight } =
    isTallScreen && body.length <= MAX_SHORT_TEXT_LENGTH ? SHORT_TEXT_SIZE : LONG_TEXT_SIZE;

  return (
    <>
      <HighlightedText
        header={<TextDetailHeading {...detail} hasWindow={isTallScreen} />}
        lines={lines}
        highlight={playback.highlight}
        textSize={{ fontSize: fontSize * scale, lineHeight: lineHeight * scale }}
        hasPoetryIndents
      />
      <TextDetailActions text={detail.text} playback={playback} />
      {playback.status === 'failed' && (
        <MissingVoiceSheet textLocale={locale} onClose={playback.stop} />
      )}
    </>
  );
}
