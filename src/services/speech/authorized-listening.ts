import type { SpeechText } from '../../domain/speech/speech-text';
import type { Dependencies } from '../dependencies';
import type { AudioActivity } from './audio-activity';
import { startListening, type ListeningCallbacks, type ListeningOutcome } from './listening';

/** Each leads to a question that only the phone's owner may answer. */
const STATUSES_REQUIRING_UNLOCK: readonly ListeningOutcome['status'][] = [
  'permissionRequired',
  'consentRequired',
  'modelRequired',
];

/**
 * Calls `startListening`, and shows the system's dialogs for unlocking and for each missing
 * permission. The outcome is never `permissionRequired`.
 */
export function startAuthorizedListening(
  dependencies: Dependencies,
  speechText: SpeechText,
  callbacks: ListeningCallbacks,
): AudioActivity<ListeningOutcome> {
  const { keyguard, speechRecognizer } = dependencies;
  let activity: AudioActivity<ListeningOutcome> | undefined;
  let isStopped = false;

  async function runAttempt(): Promise<ListeningOutcome> {
    if (isStopped) return { status: 'stopped' };
    activity = startListening(dependencies, speechText, callbacks);
    const outcome = await activity.outcome;
    if (!STATUSES_REQUIRING_UNLOCK.includes(outcome.status)) return outcome;

    const isUnlocked = await keyguard.requestDismissKeyguard();
    if (!isUnlocked || isStopped) return { status: 'stopped' };
    if (outcome.status !== 'permissionRequired') return outcome;

    const permission = await speechRecognizer.requestPermission(outcome.mode);
    return permission === 'granted' ? runAttempt() : { status: 'permissionDenied' };
  }

  return {
    outcome: runAttempt().catch(() => ({ status: 'failed' })),
    stop() {
      isStopped = true;
      activity?.stop();
    },
  };
}
