import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';

import type { RecognitionEvent, RecognitionListener, SpeechRecognizer } from '../speech-recognizer';
import { deletePcmFiles } from './speech-recognition-cache';
import { RecognitionLoop } from './speech-recognition-loop';
import { downloadOfflineModel, getOnDeviceSupport } from './speech-recognition-models';
import { createNativeOptions } from './speech-recognition-options';

export function createSpeechRecognizer(): SpeechRecognizer {
  const listeners = new Set<RecognitionListener>();
  let activeLoop: RecognitionLoop | null = null;
  // Android reports a first refusal and an expired "Only this time" grant alike, as `canAskAgain`.
  let hasRetryableDenial = false;

  function emitEvent(event: RecognitionEvent): void {
    if (event.type === 'end') {
      activeLoop = null;
      deletePcmFiles();
    }
    for (const listener of listeners) listener(event);
  }

  // iOS starts asynchronously, so the microphone can open after an abort that followed the start.
  ExpoSpeechRecognitionModule.addListener('start', () => {
    if (!activeLoop) ExpoSpeechRecognitionModule.abort();
  });

  return {
    isSystemServiceAvailable: () => ExpoSpeechRecognitionModule.isRecognitionAvailable(),
    getOnDeviceSupport,
    downloadOfflineModel,

    async getPermission(mode) {
      const { granted, canAskAgain } =
        mode === 'onDevice'
          ? await ExpoSpeechRecognitionModule.getMicrophonePermissionsAsync()
          : await ExpoSpeechRecognitionModule.getPermissionsAsync();
      if (granted) return 'granted';
      return canAskAgain && !hasRetryableDenial ? 'undetermined' : 'denied';
    },

    async requestPermission(mode) {
      const { granted, canAskAgain } =
        mode === 'onDevice'
          ? await ExpoSpeechRecognitionModule.requestMicrophonePermissionsAsync()
          : await ExpoSpeechRecognitionModule.requestPermissionsAsync();
      hasRetryableDenial = !granted && canAskAgain;
      return granted ? 'granted' : 'denied';
    },

    start(options) {
      if (activeLoop) throw new Error('start was called while the recognizer is listening');
      activeLoop = new RecognitionLoop(createNativeOptions(options), emitEvent);
      activeLoop.start();
    },

    stop: () => activeLoop?.stop(),

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
