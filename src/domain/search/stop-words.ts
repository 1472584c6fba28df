const STOP_WORDS = new Set(
  `a all am an and are as at be but by did do for from had has have he her him his i if in into is
  it its me my no not o of on or our shall she so that the their them then there these they this
  those to up upon us was we were what when which who will with you your`.split(/\s+/),
);

/** A stop word is so common in English that it identifies a text only as part of a phrase. */
export function isStopWord(word: string): boolean {
  return STOP_WORDS.has(word);
}
