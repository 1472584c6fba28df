/** A text to recognize or to speak: a whole prayer text, or one of its lines. */
export interface SpeechText {
  text: string;
  /** The language of a custom prayer; null for Scripture. */
  locale: string | null;
}
