/**
 * Returns an FTS5 phrase. `words` come from `splitWords` and so contain no quotation mark, and
 * inside quotation marks FTS5 reads no word as an operator.
 */
export function formatPhrase(words: readonly string[], isPrefix = false): string {
  return `"${words.join(' ')}"${isPrefix ? '*' : ''}`;
}

export function formatAnyWord(words: Iterable<string>): string {
  return Array.from(words, (word) => formatPhrase([word])).join(' OR ');
}

export function formatConjunction(expressions: readonly string[]): string {
  return Array.from(new Set(expressions), (expression) => `(${expression})`).join(' AND ');
}
