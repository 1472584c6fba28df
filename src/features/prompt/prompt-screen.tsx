import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { findPromptText } from '../../services/prompt';
import { useLibraryQuery } from '../shared/queries';
import { useBackButton } from '../shared/use-back-button';
import { AMEN_FADE_DURATION_MS, AmenView } from './amen-view';
import { PrayerView } from './prayer-view';
import { SaveFailureFooter } from './save-failure-footer';
import { SkipButton } from './skip-button';
import { SkyQueryFallback } from './sky-query-fallback';
import { useHasRemainedTrue } from './use-has-remained-true';
import { usePromptSession } from './use-prompt-session';
import { useTextPrivacy } from './use-text-privacy';

interface PromptScreenProps {
  sessionId: string;
  /** Called exactly once. */
  onClose: () => void;
}

/** Android's lock screen hosts this screen too, so it must not depend on the router. */
export function PromptScreen({ sessionId, onClose }: PromptScreenProps): ReactElement {
  // A snapshot never changes, so it is read once, like Scripture.
  const textQuery = useLibraryQuery(['promptText', sessionId], (dependencies) =>
    findPromptText(dependencies, sessionId),
  );
  const text = textQuery.data;
  const privacy = useTextPrivacy(text?.isPrivate ?? false);
  const { isCompleted, unsavedEnding, endSession, closePrompt } = usePromptSession(
    sessionId,
    onClose,
  );
  const isAmenOpaque = useHasRemainedTrue(isCompleted, AMEN_FADE_DURATION_MS);

  useBackButton(() => {
    if (isCompleted) closePrompt();
  });

  const skipSession = (): void => endSession('skip');
  const title = text && !privacy.isHidden ? text.title : 'A time to pray';
  const saveFailure = unsavedEnding && (
    <SaveFailureFooter onRetry={() => endSession(unsavedEnding)} onLeave={closePrompt} />
  );

  const content = text ? (
    <PrayerView
      title={title}
      text={text}
      privacy={privacy}
      saveFailure={saveFailure}
      onEnd={endSession}
    />
  ) : (
    <SkyQueryFallback query={textQuery} title={title}>
      {saveFailure ?? <SkipButton onPress={skipSession} />}
    </SkyQueryFallback>
  );

  return (
    <View
      collapsable={false}
      onAccessibilityEscape={isCompleted || unsavedEnding ? closePrompt : skipSession}
      style={styles.fill}
    >
      <View collapsable={false} aria-hidden={isCompleted} style={styles.fill}>
        {!isAmenOpaque && content}
      </View>
      {isCompleted && <AmenView title={title} onClose={closePrompt} />}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
