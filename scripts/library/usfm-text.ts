/** Applied in order: markup first, then conversion artifacts, then the spacing that both leave. */
const CLEANUP_RULES: readonly (readonly [pattern: RegExp, replacement: string])[] = [
  // Footnotes, and the markers around the words of Jesus.
  [/\\f .*?\\f\*|\\wj[ *]/g, ''],
  // Placeholders for untranslated words, and for a quotation that continues in the next chapter.
  [/\bvvv\b|\. \. \.|\[’’\]/g, ' '],
  // Brackets around words that the translators supplied.
  [/[[\]]/g, ''],
  // A missing space after punctuation, usually where a footnote was.
  [/([a-z][,.;:?!])(?=[A-Za-z“])/g, '$1 '],
  // Stray spaces.
  [/\s+/g, ' '],
  [/ ?— ?/g, '—'],
  [/([“‘(]) /g, '$1'],
  [/ ([”’),.;:?!])/g, '$1'],
];

/** Converts the text between two paragraph or verse markers to plain text. */
export function cleanUsfmText(usfmText: string): string {
  const text = CLEANUP_RULES.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    usfmText,
  ).trim();

  if (text.includes('\\')) throw new SyntaxError(`Unsupported USFM marker in text: ${text}`);
  return text;
}
