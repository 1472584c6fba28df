import { createNativeSpeech, SPEECH_PLATFORMS } from '../../../test/native-speech';
import { applyRecognitionResult, createRecitation } from '../../domain/recitation/recitation';

const PSALM_23_1 = 'The LORD is my shepherd; I shall not want.';

async function startRecitation(platform) {
  const { recognizer, recognitionModule } = createNativeSpeech(platform);
  let recitation = createRecitation(PSALM_23_1, { strictness: 'standard', locale: 'en-US' });
  recognizer.subscribe((event) => {
    if (event.type === 'result') recitation = applyRecognitionResult(recitation, event);
  });
  recognizer.start({ locale: 'en-US', mode: 'onDevice', contextualStrings: [] });
  await jest.advanceTimersByTimeAsync(1000);
  return { recognitionModule, getStatus: () => recitation.status };
}

test.each(SPEECH_PLATFORMS)('on %s, a verse with a long pause completes', async (platform) => {
  const { recognitionModule, getStatus } = await startRecitation(platform);

  recognitionModule.speakWords('the lord is my shepherd');
  recognitionModule.endUtterance();
  await jest.advanceTimersByTimeAsync(12_000);
  recognitionModule.speakWords('I shall not want');

  expect(getStatus()).toBe('complete');
});

test('on iOS 17, a verse completes when the transcript restarts without a final', async () => {
  const { recognitionModule, getStatus } = await startRecitation('iOS 17');

  for (const transcript of ['the lord is my shepherd', 'I', 'I shall not want']) {
    recognitionModule.emitEvent('result', { results: [{ transcript }], isFinal: false });
  }

  expect(getStatus()).toBe('complete');
});
