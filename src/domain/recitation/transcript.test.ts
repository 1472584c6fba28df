import { EMPTY_UTTERANCE, getTranscriptEdit, isUtteranceRestart } from './transcript';
import { splitWords } from './words';

const createUtterance = (text) => ({ text, words: splitWords(text) });
const getEdit = (previousText, transcript, isFinal = false) =>
  getTranscriptEdit(createUtterance(previousText), { transcript, isFinal });

describe('isUtteranceRestart', () => {
  test.each([
    ['the lord is my shepherd', 'I'],
    ['the lord is my shepherd', 'I shall not want'],
    ['blessed are the meek', 'blessed'],
    ['the lord', 'that'],
    ['pray', 'without ceasing'],
  ])('takes "%s", then "%s", as a restart', (previous, next) => {
    expect(isUtteranceRestart(createUtterance(previous), createUtterance(next))).toBe(true);
  });

  test.each([
    ['holy', 'holy'],
    ['holy', 'oh holy'],
    ['holy holy', 'holy'],
    ['the law', 'The Lord is'],
    ['for ever more', 'forevermore'],
    ['the lord is my ship herd', 'the lord is my shepherd'],
    ['a lord is my shepherd', 'the lord is my shepherd'],
  ])('takes "%s", then "%s", as a revision', (previous, next) => {
    expect(isUtteranceRestart(createUtterance(previous), createUtterance(next))).toBe(false);
  });
});

describe('getTranscriptEdit', () => {
  test('adds only the new words of a partial result', () => {
    expect(getEdit('the lord', 'the lord is my')).toMatchObject({
      removedWordCount: 0,
      addedWords: ['is', 'my'],
    });
  });

  test('replaces a word that has grown', () => {
    expect(getEdit('now and for', 'now and forever')).toMatchObject({
      removedWordCount: 1,
      addedWords: ['forever'],
    });
  });

  test('removes no word at a restart', () => {
    expect(getEdit('the lord is my shepherd', 'I')).toMatchObject({
      removedWordCount: 0,
      addedWords: ['I'],
    });
  });

  test('ends the utterance at an empty final result and removes no word', () => {
    expect(getEdit('the lord', '', true)).toEqual({
      removedWordCount: 0,
      addedWords: [],
      utterance: EMPTY_UTTERANCE,
    });
  });
});
