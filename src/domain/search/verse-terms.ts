import { findModernWord } from './modern-forms';
import { listSynonyms } from './synonyms';
import type { Term } from './terms';
import {
  isLibraryWord,
  listCompounds,
  listInflections,
  listSpellings,
  type Vocabulary,
  type VocabularyWord,
} from './vocabulary';

/** The multiplier of a word's weight for each kind of inexact match. */
const SIMILARITY = { inflection: 0.9, completion: 0.85, synonym: 0.8 };
/** Added to the inverse document frequency, so that the commonest words still count. */
const BASE_WEIGHT = 0.5;

/** Library words that are searched for together and share one weight. */
interface FormGroup {
  forms: string[];
  /** The fraction of the verses that contain one of `forms`. */
  frequency: number;
  weight: number;
}

export interface VerseTerm extends Term {
  /** The library word that the user most likely means. */
  likeliestForm: string;
  /** Disjoint, closest to the typed word first; empty when no library word matches. */
  formGroups: FormGroup[];
}

/** `corrections` has the library words for each misspelled word, likeliest first. */
export function createVerseTerms(
  words: readonly string[],
  vocabulary: Vocabulary,
  corrections: ReadonlyMap<string, string[]>,
): VerseTerm[] {
  const inflectWords = (baseWords: readonly string[]): VocabularyWord[] =>
    baseWords.flatMap((baseWord) => listInflections(vocabulary, baseWord));

  return words.map((word, index) => {
    const modernWord = findModernWord(word) ?? word;
    const exactForm = isLibraryWord(vocabulary, modernWord) ? modernWord : null;
    const spellings = exactForm
      ? [exactForm, word]
      : [...listSpellings(word), ...(corrections.get(word) ?? [])];
    const completions = vocabulary.completions.get(word) ?? [];

    const formGroups = createFormGroups([
      { entries: inflectWords(spellings), similarity: 1 },
      { entries: completions, similarity: SIMILARITY.completion },
      { entries: inflectWords(listCompounds(words, index)), similarity: 1 },
      { entries: inflectWords(listSynonyms(modernWord)), similarity: SIMILARITY.synonym },
    ]);
    const weightsByForm = getFormWeights(formGroups, exactForm);
    return {
      word,
      weightsByForm,
      // `completions` has only the commonest; any other has the weight of the last of them.
      prefixWeight: weightsByForm.get(completions.at(-1)?.word ?? '') ?? 0,
      likeliestForm:
        spellings.find((spelling) => isLibraryWord(vocabulary, spelling)) ??
        formGroups[0]?.forms[0] ??
        word,
      formGroups,
    };
  });
}

/** Weights each group by its rarity, but never above the first group, which is the typed word. */
function createFormGroups(
  sources: readonly { entries: readonly VocabularyWord[]; similarity: number }[],
): FormGroup[] {
  const groups: FormGroup[] = [];
  const groupedForms = new Set<string>();

  for (const { entries, similarity } of sources) {
    const forms: string[] = [];
    let frequency = 0;
    for (const entry of entries) {
      if (groupedForms.has(entry.word)) continue;
      groupedForms.add(entry.word);
      forms.push(entry.word);
      frequency += entry.frequency;
    }
    if (forms.length === 0) continue;

    const rarity = BASE_WEIGHT + Math.log(1 + 1 / frequency);
    groups.push({
      forms,
      frequency,
      weight: similarity * Math.min(rarity, groups[0]?.weight ?? rarity),
    });
  }
  return groups;
}

function getFormWeights(
  groups: readonly FormGroup[],
  exactForm: string | null,
): Map<string, number> {
  const weightsByForm = new Map<string, number>();
  for (const { forms, weight } of groups) {
    for (const form of forms) {
      weightsByForm.set(form, form === exactForm ? weight : weight * SIMILARITY.inflection);
    }
  }
  return weightsByForm;
}
