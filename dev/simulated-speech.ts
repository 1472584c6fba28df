import { listOpenSessions } from '../src/database/session-repository';
import { dependencies } from './preview-dependencies';

const WORD_INTERVAL_MS = 380;

export const simulatedSpeech = { isEnabled: true };

/** Returns the open Prompt's text or, in Learn by heart, the line that the app has just said. */
async function getOpenText(): Promise<string> {
  const [session] = await listOpenSessions(dependencies.userDatabase);
  return (
    session?.textSnapshot ?? dependencies.speechSynthesizer.spokenUtterances.at(-1)?.text ?? ''
  );
}

/** Replays the open text at speaking pace whenever the recognizer listens. */
export function connectSimulatedSpeech(): void {
  const { speechRecognizer } = dependencies;
  let intervalId: ReturnType<typeof setInterval> | undefined;

  speechRecognizer.subscribe(async (event) => {
    if (event.type === 'end') clearInterval(intervalId);
    if (event.type !== 'start' || !simulatedSpeech.isEnabled) return;

    const words = (await getOpenText()).split(/\s+/);
    let wordCount = 0;
    clearInterval(intervalId);
    intervalId = setInterval(() => {
      wordCount += 1;
      speechRecognizer.emitVolume(wordCount < words.length ? Math.random() : 0);
      speechRecognizer.emitTranscript(words.slice(0, wordCount).join(' '));
    }, WORD_INTERVAL_MS);
  });
}
