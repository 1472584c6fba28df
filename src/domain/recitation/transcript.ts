import { distance } from 'fastest-levenshtein';

import { type IndexRange, splitWords } from './words';

export interface RecognitionResult {
  transcript: string;
  isFinal: boolean;
}

/** The text of a recognition result, which the next result may revise. */
export interface Utterance {
  text: string;
  words: readonly IndexRange[];
}

/** A change to the end of the sequence of spoken words. */
interface TranscriptEdit {
  removedWordCount: number;
  addedWords: string[];
  /** The utterance to pass with the next result. */
  utterance: Utterance;
}

export const EMPTY_UTTERANCE: Utterance = { text: '', words: [] };

const MAX_RESTART_LENGTH_RATIO = 0.5;
const COMPARED_PREFIX_LENGTH = 60;
const MAX_REVISION_EDIT_RATIO = 0.5;
const MAX_REVISION_EDIT_COUNT = 12;

/** Converts a result of any platform's recognizer to an edit of the spoken words. */
export function getTranscriptEdit(previous: Utterance, result: RecognitionResult): TranscriptEdit {
  // An empty result retracts nothing.
  const text = result.transcript.trim() || previous.text;
  const unchangedWords = listUnchangedWords(previous, text);
  const offset = unchangedWords.at(-1)?.end ?? 0;
  const changedWords = splitWords(text.slice(offset)).map(({ start, end }) => ({
    start: offset + start,
    end: offset + end,
  }));
  const next = { text, words: unchangedWords.concat(changedWords) };
  const isRestart = isUtteranceRestart(previous, next);
  return {
    removedWordCount: isRestart ? 0 : previous.words.length - unchangedWords.length,
    addedWords: (isRestart ? next.words : changedWords).map(({ start, end }) =>
      text.slice(start, end),
    ),
    utterance: result.isFinal ? EMPTY_UTTERANCE : next,
  };
}

/**
 * Tells a new utterance that arrived without a final result from a revision of `previous`. A
 * revision keeps most of the length and begins with similar text.
 */
export function isUtteranceRestart(previous: Utterance, next: Utterance): boolean {
  const isLastWordRetracted =
    next.words.length === previous.words.length - 1 && previous.text.startsWith(next.text);
  if (isLastWordRetracted) return false;
  if (next.text.length <= previous.text.length * MAX_RESTART_LENGTH_RATIO) return true;

  const previousPrefix = previous.text.slice(0, COMPARED_PREFIX_LENGTH).toLowerCase();
  const nextPrefix = next.text.slice(0, COMPARED_PREFIX_LENGTH).toLowerCase();
  const isPreviousRetained = ` ${nextPrefix} `.includes(` ${previousPrefix} `);
  if (isPreviousRetained) return false;

  const length = Math.min(previousPrefix.length, nextPrefix.length);
  const editCount = distance(previousPrefix.slice(0, length), nextPrefix.slice(0, length));
  return editCount > Math.min(length * MAX_REVISION_EDIT_RATIO, MAX_REVISION_EDIT_COUNT);
}

/** Searches from the end, where revisions occur, so that a long utterance is not split again. */
function listUnchangedWords(previous: Utterance, text: string): readonly IndexRange[] {
  const lastIndex = previous.words.findLastIndex(
    ({ end }) =>
      // The character after the word matters too, because "for" can grow into "forever".
      (text[end] ?? ' ') === (previous.text[end] ?? ' ') &&
      text.slice(0, end) === previous.text.slice(0, end),
  );
  return previous.words.slice(0, lastIndex + 1);
}
