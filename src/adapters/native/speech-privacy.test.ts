import { createNativeSpeech } from '../../../test/native-speech';
import { createTestDependencies } from '../../../test/test-dependencies';
import { startListening } from '../../services/speech/listening';

const CONSOLE_METHODS = ['debug', 'log', 'info', 'warn', 'error'];

test('a transcript reaches the screen, and no database, file or log', async () => {
  const { recognizer, recognitionModule } = createNativeSpeech('Android 13');
  const dependencies = { ...createTestDependencies(), speechRecognizer: recognizer };
  const countChanges = () => dependencies.userDatabase.execute('SELECT total_changes()');
  const initialChangeCount = await countChanges();
  const consoleSpies = CONSOLE_METHODS.map((method) => jest.spyOn(console, method));
  const onResult = jest.fn();

  startListening(dependencies, { text: 'Jesus wept.', locale: null }, { onStart() {}, onResult });
  await jest.advanceTimersByTimeAsync(1000);
  recognitionModule.speakWords('a private confession');
  await jest.runAllTimersAsync();

  expect(onResult).toHaveBeenLastCalledWith({ transcript: 'a private confession', isFinal: true });
  expect(await countChanges()).toEqual(initialChangeCount);
  expect([...recognitionModule.cacheFileNames]).toEqual([]);
  expect(consoleSpies.flatMap((spy) => spy.mock.calls)).toEqual([]);
});
