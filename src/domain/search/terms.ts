/** One query word, and the words of a text that count as a match for it. */
export interface Term {
  word: string;
  /** The value of a match on each form; a rarer or closer form has a higher weight. */
  weightsByForm: ReadonlyMap<string, number>;
  /** The value of a match on any other word that starts with `word`; 0 disables prefix matches. */
  prefixWeight: number;
}

export interface TermMatch {
  termIndex: number;
  wordIndex: number;
  weight: number;
}

/** Returns each match of a term in `words`, in the order of `words`. */
export type TermMatcher = (words: readonly string[]) => TermMatch[];

export function createLiteralTerm(word: string): Term {
  return { word, weightsByForm: new Map([[word, 1]]), prefixWeight: 0 };
}

/** Indexes the forms of `terms` once, so that matching costs one lookup per word. */
export function createTermMatcher(terms: readonly Term[]): TermMatcher {
  const matchesByForm = new Map<string, Omit<TermMatch, 'wordIndex'>[]>();
  terms.forEach((term, termIndex) => {
    term.weightsByForm.forEach((weight, form) => {
      matchesByForm.set(form, [...(matchesByForm.get(form) ?? []), { termIndex, weight }]);
    });
  });
  const prefixTerms = terms.filter((term) => term.prefixWeight > 0);

  return (words) => {
    const matches: TermMatch[] = [];
    words.forEach((word, wordIndex) => {
      matchesByForm.get(word)?.forEach(({ termIndex, weight }) => {
        matches.push({ termIndex, wordIndex, weight });
      });
      for (const term of prefixTerms) {
        if (word.startsWith(term.word) && !term.weightsByForm.has(word)) {
          matches.push({ termIndex: terms.indexOf(term), wordIndex, weight: term.prefixWeight });
        }
      }
    });
    return matches;
  };
}
