import type { TextRef } from './text-ref';

export type LineStyle = 'prose' | 'poetry1' | 'poetry2' | 'selah';

/** A line of poetry or a paragraph of prose. `text` contains no line break. */
export interface TextLine {
  style: LineStyle;
  text: string;
}

/** A passage or a custom prayer, in the form that is displayed, spoken and matched. */
export interface PrayerText {
  textRef: TextRef;
  title: string;
  lines: readonly TextLine[];
  /** The language of a custom prayer; null for Scripture. */
  locale: string | null;
}

const DEFAULT_SCRIPTURE_LOCALE = 'en-US';
const PREVIEW_WORD_COUNT = 80;

export function joinLines(lines: readonly TextLine[]): string {
  return lines.map((line) => line.text).join('\n');
}

export function splitLines(body: string): TextLine[] {
  return body.split('\n').map((text) => ({ style: 'prose', text }));
}

/** Returns the locale for recognition and synthesis. Scripture always uses an English variant. */
export function resolveSpeechLocale(textLocale: string | null, settingsLocale: string): string {
  if (textLocale !== null) return textLocale;
  return /^en(-|$)/.test(settingsLocale) ? settingsLocale : DEFAULT_SCRIPTURE_LOCALE;
}

/** Returns the opening of `lines` as one line, long enough to fill any preview that clips it. */
export function formatTextPreview(lines: readonly TextLine[]): string {
  return joinLines(lines).split(/\s+/, PREVIEW_WORD_COUNT).join(' ');
}
