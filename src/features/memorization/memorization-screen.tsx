import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';

import type { HintLevel } from '../../domain/memorization/hidden-ranges';
import { listPracticeLines } from '../../domain/memorization/practice-lines';
import { findPrayerText } from '../../services/texts';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen, ScrollContent } from '../../ui/screen';
import { SkyQueryFallback } from '../prompt/sky-query-fallback';
import { closeScreen } from '../shared/navigation';
import { useUserQuery } from '../shared/queries';
import { PracticeView } from './practice-view';
import { WholeTextView } from './whole-text-view';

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
      <SkyQueryFallback query={textQuery}>
        <Button label="Go back" variant="mutedLink" onPress={closeScreen} />
      </SkyQueryFallback>
    );
  }

  if (text === null || practiceLines.length === 0) {
    return (
      <Screen>
        <ScrollContent>
          <EmptyState
            skyPhases={['dusk']}
            title="Nothing to learn here"
            message={
              text ? 'This prayer has no words to say aloud.' : 'This text is not on this phone.'
            }
          >
            <Button label="Go back" variant="secondary" onPress={closeScreen} />
          </EmptyState>
        </ScrollContent>
      </Screen>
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
