import { findModernWord, listModernSpellings } from './modern-forms';
import { isStopWord } from './stop-words';
import { listSynonyms } from './synonyms';
import type { Term } from './terms';

/** The share of a word's weight that each kind of inexact match earns. */
export const SIMILARITY = { inflection: 0.9, completion: 0.85, synonym: 0.7 };

/** A word of the library. */
export interface VocabularyWord {
  word: string;
  /** The fraction of the verses that contain `word`. */
  frequency: number;
}

/** The library's words that relate to a query, by lookup word. Each list has the likeliest first. */
export interface Vocabulary {
  /** The words with the same stem, including the lookup word if the library has it. */
  inflections: ReadonlyMap<string, VocabularyWord[]>;
  completions: ReadonlyMap<string, VocabularyWord[]>;
  corrections: ReadonlyMap<string, VocabularyWord[]>;
}

/** Words that the index is searched for together, and that share one weight. */
export interface FormGroup {
  forms: string[];
  frequency: number;
  weight: number;
}

export interface VerseTerm extends Term {
  /** The library word that the user most likely means; null when there is none. */
  likeliestForm: string | null;
  formGroups: FormGroup[];
}

/** Returns the words whose inflections `createVerseTerms` needs. */
export function listLookupWords(words: readonly string[]): string[] {
  const lookupWords = words.flatMap((word, index) => [
    ...listSpellings(word),
    ...listSynonyms(findModernWord(word) ?? word),
    ...listCompounds(words, index),
  ]);
  return [...new Set(lookupWords)];
}

/** Returns whether the library has a word that `word` spells, inflects or translates. */
export function isRecognizedWord(word: string, inflections: Vocabulary['inflections']): boolean {
  return [...listSpellings(word), ...listSynonyms(word)].some((form) => inflections.has(form));
}

export function createVerseTerms(
  words: readonly string[],
  endsWithPrefix: boolean,
  vocabulary: Vocabulary,
): VerseTerm[] {
  return words.map((word, index) => {
    const isPrefix = endsWithPrefix && index === words.length - 1;
    return createVerseTerm(word, listCompounds(words, index), isPrefix, vocabulary);
  });
}

function createVerseTerm(
  word: string,
  compounds: readonly string[],
  isPrefix: boolean,
  { inflections, completions, corrections }: Vocabulary,
): VerseTerm {
  const listInflections = (form: string): VocabularyWord[] =>
    (inflections.get(form) ?? []).filter(
      (entry) => entry.word === form || !(isStopWord(form) || isStopWord(entry.word)),
    );
  const modernWord = findModernWord(word) ?? word;
  const isInLibrary = listInflections(modernWord).some((entry) => entry.word === modernWord);
  const spellings = isInLibrary ? [modernWord, word] : listSpellings(word);
  const ownForms = [...spellings.flatMap(listInflections), ...(corrections.get(word) ?? [])];
  const completedForms = isPrefix || !isInLibrary ? (completions.get(word) ?? []) : [];
  const primaryForms = ownForms.length > 0 ? ownForms : completedForms;

  const weightsByForm = new Map<string, number>();
  const formGroups: FormGroup[] = [];
  function addFormGroup(entries: VocabularyWord[], similarity: number): void {
    const newEntries = new Map(
      entries
        .filter((entry) => !weightsByForm.has(entry.word))
        .map((entry) => [entry.word, entry.frequency]),
    );
    if (newEntries.size === 0) return;
    const frequency = [...newEntries.values()].reduce((sum, value) => sum + value, 0);
    const weight =
      similarity * Math.min(Math.log(1 + 1 / frequency), formGroups[0]?.weight ?? Infinity);
    formGroups.push({ forms: [...newEntries.keys()], frequency, weight });
    for (const form of newEntries.keys()) weightsByForm.set(form, weight);
  }
  addFormGroup(ownForms, 1);
  if (isInLibrary)
    weightsByForm.forEach((weight, form) => {
      if (form !== modernWord) weightsByForm.set(form, weight * SIMILARITY.inflection);
    });
  addFormGroup(completedForms, SIMILARITY.completion);
  addFormGroup(compounds.flatMap(listInflections), 1);
  addFormGroup(listSynonyms(modernWord).flatMap(listInflections), SIMILARITY.synonym);

  return {
    word,
    weightsByForm,
    prefixWeight:
      completedForms.length > 0 ? SIMILARITY.completion * (formGroups[0]?.weight ?? 0) : 0,
    likeliestForm: isInLibrary ? modernWord : (primaryForms[0]?.word ?? null),
    formGroups,
  };
}

function listSpellings(word: string): string[] {
  return [word, findModernWord(word) ?? word, ...listModernSpellings(word)];
}

/** Joins the word at `index` to each neighbour, as in "broken hearted" and "for ever". */
function listCompounds(words: readonly string[], index: number): string[] {
  return [words.slice(index - 1, index + 1), words.slice(index, index + 2)]
    .filter((pair) => pair.length === 2)
    .map((pair) => pair.join(''));
}
