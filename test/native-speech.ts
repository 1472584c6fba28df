import { AppState, Platform, type AppStateStatus } from 'react-native';

import { createSpeechRecognizer } from '../src/adapters/native/speech-recognizer';
import { createSpeechSynthesizer } from '../src/adapters/native/speech-synthesizer';
import {
  FakeSpeechRecognitionModule,
  type SpeechPlatform,
} from './fakes/fake-speech-recognition-module';
import { FakeSpeechSynthesisModule } from './fakes/fake-speech-synthesis-module';

const PLATFORM_CONSTANTS = {
  'iOS 17': { OS: 'ios', Version: '17.5' },
  'iOS 18': { OS: 'ios', Version: '18.1' },
  'Android 12': { OS: 'android', Version: 32 },
  'Android 13': { OS: 'android', Version: 33 },
} as const;

export const SPEECH_PLATFORMS = Object.keys(PLATFORM_CONSTANTS) as SpeechPlatform[];

let mockRecognitionModule: FakeSpeechRecognitionModule;
let mockSynthesisModule: FakeSpeechSynthesisModule;

jest.mock('expo-speech-recognition', () => ({
  get ExpoSpeechRecognitionModule() {
    return mockRecognitionModule;
  },
}));

jest.mock('expo-speech', () => ({
  VoiceQuality: { Default: 'Default', Enhanced: 'Enhanced' },
  getAvailableVoicesAsync: () => mockSynthesisModule.getAvailableVoicesAsync(),
  speak: (text: string, options: object) => mockSynthesisModule.speak(text, options),
  stop: () => mockSynthesisModule.stop(),
}));

// The mock has no function that writes, so an adapter that wrote a file would throw.
jest.mock('expo-file-system', () => ({
  Paths: {
    cache: {
      list: () =>
        [...mockRecognitionModule.cacheFileNames].map((name) => ({
          name,
          delete: () => mockRecognitionModule.cacheFileNames.delete(name),
        })),
    },
  },
}));

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

/** Creates the phone's speech adapters over fakes of their native modules, on fake timers. */
export function createNativeSpeech(platform: SpeechPlatform) {
  mockRecognitionModule = new FakeSpeechRecognitionModule(platform);
  mockSynthesisModule = new FakeSpeechSynthesisModule();
  jest.replaceProperty(Platform, 'OS', PLATFORM_CONSTANTS[platform].OS);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(PLATFORM_CONSTANTS[platform].Version);

  const appStateListeners = new Set<(state: AppStateStatus) => void>();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_eventName, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  function setAppState(state: AppStateStatus) {
    AppState.currentState = state;
    for (const listener of appStateListeners) listener(state);
  }
  setAppState('active');

  return {
    recognizer: createSpeechRecognizer(),
    synthesizer: createSpeechSynthesizer(),
    recognitionModule: mockRecognitionModule,
    synthesisModule: mockSynthesisModule,
    setAppState,
  };
}
