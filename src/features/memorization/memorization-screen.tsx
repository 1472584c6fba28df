import { useLocalSearchParams } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { HintLevel } from '../../domain/memorization/hidden-ranges';
import { listPracticeLines } from '../../domain/memorization/practice-lines';
import { findPrayerText } from '../../services/texts';
import { Button } from '../../ui/button';
import { SPACING } from '../../ui/tokens';
import { RoundControl, RoundControlRow } from '../prompt/round-control';
import { SkyHeader } from '../prompt/sky-header';
import { SkyLayout } from '../prompt/sky-layout';
import { SkyMessage } from '../prompt/sky-message';
import { SkyQueryFallback } from '../prompt/sky-query-fallback';
import { closeScreen } from '../shared/navigation';
import { useUserQuery } from '../shared/queries';
import { PracticeView } from './practice-view';
import { WholeTextView } from './whole-text-view';

const SCREEN_TITLE = 'Learn by heart';

/** Learn by heart. It keeps no score and writes no session. */
export function MemorizationScreen(): ReactElement {
  const { kind, id } = useLocalSearchParams<{ kind: string; id: string }>();
  const textQuery = useUserQuery(['memorizationText', kind, id], (dependencies) =>
    findPrayerText(dependencies, { kind: kind === 'custom' ? kind : 'library', id }),
  );
  const text = textQuery.data;
  const practiceLines = useMemo(() => listPracticeLines(text?.lines ?? []), [text]);
  const [hintLevel, setHintLevel] = useState<HintLevel>('all');
  const [isFinished, setIsFinished] = useState(false);

  if (text === undefined) {
    return (
      <SkyQueryFallback query={textQuery} title={SCREEN_TITLE}>
        <Button label="Go back" variant="mutedLink" onPress={closeScreen} />
      </SkyQueryFallback>
    );
  }

  if (text === null || practiceLines.length === 0) {
    const footer = (
      <View style={styles.footer}>
        <RoundControlRow>
          <RoundControl icon={ArrowLeft} label="Go back" onPress={closeScreen} />
        </RoundControlRow>
      </View>
    );
    return (
      <SkyLayout header={<SkyHeader title={SCREEN_TITLE} />} footer={footer}>
        <SkyMessage
          title="There is nothing to learn here."
          message={
            text ? 'This prayer has no words to say aloud.' : 'This text is not on this phone.'
          }
        />
      </SkyLayout>
    );
  }

  if (isFinished) return <WholeTextView text={text} onRestart={() => setIsFinished(false)} />;

  return (
    <PracticeView
      text={text}
      practiceLines={practiceLines}
      hintLevel={hintLevel}
      onHintLevelChange={setHintLevel}
      onFinish={() => setIsFinished(true)}
    />
  );
}

const styles = StyleSheet.create({ footer: { paddingBottom: SPACING.lg } });
