import * as Speech from 'expo-speech';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { parseLanguageTag } from '../../domain/speech/language-tag';
import type { SpeechSynthesizer, Utterance, UtteranceOutcome } from '../speech-synthesizer';
import { addBackgroundListener, isInBackground } from './speech-platform';
import { findOfflineVoice } from './speech-voices';

/** A native `speak` that fails calls no callback. */
const START_TIMEOUT_MS = 8000;

/** Replaces the quiet `measurement` mode that recognition leaves, and overrides the silent switch. */
function setPlaybackAudioCategory(): void {
  if (Platform.OS !== 'ios') return;
  ExpoSpeechRecognitionModule.setCategoryIOS({
    category: 'playback',
    categoryOptions: [],
    mode: 'spokenAudio',
  });
}

export function createSpeechSynthesizer(): SpeechSynthesizer {
  // `Speech.stop` can fire `onDone`, so a callback counts only while its playback id is current.
  let currentPlaybackId = 0;
  let stopPlayback: (() => void) | undefined;

  async function speak({ text, voice, rate, onWord }: Utterance): Promise<UtteranceOutcome> {
    if (isInBackground()) return 'stopped';
    setPlaybackAudioCategory();
    currentPlaybackId += 1;
    const playbackId = currentPlaybackId;

    const outcome = await new Promise<UtteranceOutcome>((resolve) => {
      const startTimer = setTimeout(() => finishPlayback('failed'), START_TIMEOUT_MS);
      stopPlayback = () => finishPlayback('stopped');
      const backgroundSubscription = addBackgroundListener(stopPlayback);

      function finishPlayback(playbackOutcome: UtteranceOutcome): void {
        if (playbackId !== currentPlaybackId) return;
        currentPlaybackId += 1;
        clearTimeout(startTimer);
        backgroundSubscription.remove();
        resolve(playbackOutcome);
      }

      Speech.speak(text, {
        // Android ignores a language that has a region. The voice id selects the region.
        language: parseLanguageTag(voice.locale).language,
        voice: voice.id,
        rate,
        onStart: () => clearTimeout(startTimer),
        onBoundary: ({ charIndex, charLength }: { charIndex: number; charLength: number }) => {
          if (playbackId !== currentPlaybackId) return;
          onWord({ start: charIndex, end: charIndex + charLength });
        },
        onDone: () => finishPlayback('finished'),
        onStopped: () => finishPlayback('stopped'),
        onError: () => finishPlayback('failed'),
      });
    });

    if (outcome !== 'finished') await Speech.stop();
    return outcome;
  }

  return { findOfflineVoice, speak, stop: () => stopPlayback?.() };
}
