import { type AlignmentState, alignToken, createAlignmentState } from './alignment-state';
import { updateMatchedWordIndexes } from './highlights';
import { getSegmentProgress, getStatus, isRepeatNeeded, type RecitationStatus } from './progress';
import { createTarget, type RecitationOptions, type Target } from './target';
import { tokenizeWord } from './tokens';
import {
  EMPTY_UTTERANCE,
  getTranscriptEdit,
  type RecognitionResult,
  type Utterance,
} from './transcript';
import { type IndexRange, splitWords } from './words';

export interface Recitation {
  /** Never regresses, even when the recognizer revises a word. */
  status: RecitationStatus;
  /** The UTF-16 offsets of the displayed words. */
  words: readonly IndexRange[];
  /** Ascending indexes into `words`. */
  matchedWordIndexes: readonly number[];
  /** The indexes into `words` of the segment that is being read. */
  segmentWordRange: IndexRange;
  /** The index after the word that the reader last spoke, from 0 to `words.length`. */
  nextWordIndex: number;
  /** The reader ended the segment below the threshold and has not begun it again. */
  needsRepeat: boolean;
  /** Increases only when a result adds a word to the transcript. */
  heardWordCount: number;
  target: Target;
  utterance: Utterance;
  /** The state after each of the latest spoken words. Empty for a text with nothing to recite. */
  history: readonly AlignmentState[];
}

/** Revisions of older words are ignored, which bounds the time per result and the memory. */
const MAX_REVISED_WORD_COUNT = 40;

export function hasRecitableWords(text: string): boolean {
  return splitWords(text).some(
    ({ start, end }) => tokenizeWord(text.slice(start, end), false).length > 0,
  );
}

export function createRecitation(text: string, options: RecitationOptions): Recitation {
  const target = createTarget(text, options);
  const [firstSegment] = target.segments;
  return {
    status: 'inProgress',
    words: target.words,
    matchedWordIndexes: [],
    segmentWordRange: firstSegment?.wordRange ?? { start: 0, end: target.words.length },
    nextWordIndex: 0,
    needsRepeat: false,
    heardWordCount: 0,
    target,
    utterance: EMPTY_UTTERANCE,
    history: firstSegment ? [createAlignmentState(firstSegment)] : [],
  };
}

export function applyRecognitionResult(
  recitation: Recitation,
  result: RecognitionResult,
): Recitation {
  if (recitation.status === 'complete') return recitation;
  const { target, matchedWordIndexes } = recitation;
  const { removedWordCount, addedWords, utterance } = getTranscriptEdit(
    recitation.utterance,
    result,
  );
  const history = reviseHistory(recitation, removedWordCount, addedWords);
  const previousState = recitation.history.at(-1);
  const state = history.at(-1);
  if (!previousState || !state) return recitation;

  const resultStatus = getStatus(target, state.best, result.isFinal);
  const status = resultStatus === 'inProgress' ? recitation.status : resultStatus;
  const lastSpokenToken = target.tokens[state.current.match.tokenRange.end - 1];
  return {
    ...recitation,
    status,
    matchedWordIndexes: updateMatchedWordIndexes(
      target,
      matchedWordIndexes,
      previousState.best,
      state.best,
    ),
    segmentWordRange: getSegmentProgress(target, state.best, state.spokenCount).segment.wordRange,
    nextWordIndex: lastSpokenToken ? lastSpokenToken.wordIndex + 1 : 0,
    needsRepeat: status === 'inProgress' && isRepeatNeeded(target, state),
    heardWordCount: recitation.heardWordCount + Math.max(0, addedWords.length - removedWordCount),
    utterance,
    history,
  };
}

/** Rewinds the alignment by `removedWordCount` words, then advances it by `addedWords`. */
function reviseHistory(
  { target, history }: Recitation,
  removedWordCount: number,
  addedWords: readonly string[],
): AlignmentState[] {
  const rewindCount = Math.min(removedWordCount, history.length - 1);
  const states = history.slice(0, history.length - rewindCount);
  let state = states.at(-1);
  if (!state) return states;
  for (const word of addedWords.slice(removedWordCount - rewindCount)) {
    for (const token of tokenizeWord(word, target.language.isEnglish)) {
      state = alignToken(target, state, token);
    }
    states.push(state);
  }
  return states.slice(-MAX_REVISED_WORD_COUNT - 1);
}
