import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { openTextSession } from '../src/services/scheduling/pray-now';
import { getSession } from '../src/services/scheduling/sessions';
import { SKY_COLORS } from '../src/ui/tokens';
import { createSeededDependencies, renderApp, runAndSettle } from './render-app';
import type { TestDependencies } from './test-dependencies';

export const TEN_WORD_PRAYER = 'Teach me kindness today and keep my heart near You';

interface PromptOptions {
  body?: string;
  locale?: string;
  /** Replaces the custom prayer. */
  passageId?: string;
  settings?: object;
  /** The fields to assign to each fake before the launch. */
  fakes?: Partial<Record<keyof TestDependencies, object>>;
}

/** Launches the app with an open session, by default of a custom prayer titled "Kindness". */
export async function renderPrompt({
  body = TEN_WORD_PRAYER,
  locale = 'en-US',
  passageId,
  settings,
  fakes = {},
}: PromptOptions = {}) {
  const customPrayers = [{ title: 'Kindness', body, locale }];
  const dependencies = await createSeededDependencies({ customPrayers, settings });
  for (const [name, fields] of Object.entries(fakes)) Object.assign(dependencies[name], fields);
  const session = await openTextSession(
    dependencies,
    passageId ? { kind: 'library', id: passageId } : { kind: 'custom', id: 'prayer-1' },
  );

  return {
    ...(await renderApp(dependencies)),
    sessionId: session.id,
    readSession: () => getSession(dependencies, session.id),
  };
}

export function emitTranscript({ speechRecognizer }: TestDependencies, transcript: string) {
  return runAndSettle(() => speechRecognizer.emitTranscript(transcript));
}

/** Returns the text of each highlighted span of the prayer text on a sky. */
export function listHighlightedTexts() {
  return screen
    .getByRole('article')
    .findAll(
      ({ type, props }) =>
        type === 'Text' && StyleSheet.flatten(props.style).color === SKY_COLORS.accent,
    )
    .map((span) => span.props.children);
}
