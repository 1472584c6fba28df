export interface TextSize {
  fontSize: number;
  lineHeight: number;
}

interface WindowSize {
  width: number;
  height: number;
}

const SHORT_TEXT = { length: 90, fontSize: 38, lineHeight: 50 };
const LONG_TEXT = { length: 260, fontSize: 25, lineHeight: 34 };

const REFERENCE_WINDOW: WindowSize = { width: 390, height: 780 };
const MIN_WINDOW_SCALE = 0.8;
const MAX_WINDOW_SCALE = 1.3;

/** One of these characters takes the width of two or three Latin letters. */
const WIDE_CHARACTER_PATTERN = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}]/gu;
const WIDE_CHARACTER_EXTRA_LENGTH = 2;
/** A line break leaves the rest of its row empty. */
const LINE_BREAK_EXTRA_LENGTH = 12;

/** Most other scripts fill the line or stack marks above and below it. */
const TALL_LETTER_PATTERN = /[^\P{L}\p{sc=Latin}\p{sc=Cyrillic}\p{sc=Greek}]/u;
const TALL_LINE_HEIGHT_SCALE = 1.15;

function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** Returns a size that falls with the length of `text`, and grows with the window and `userScale`. */
export function calculateTextSize(
  text: string,
  windowSize: WindowSize,
  userScale: number,
): TextSize {
  const wideCharacterCount = text.match(WIDE_CHARACTER_PATTERN)?.length ?? 0;
  const lineBreakCount = text.match(/\n/g)?.length ?? 0;
  const length =
    text.length +
    wideCharacterCount * WIDE_CHARACTER_EXTRA_LENGTH +
    lineBreakCount * LINE_BREAK_EXTRA_LENGTH;
  const lengthRatio = (length - SHORT_TEXT.length) / (LONG_TEXT.length - SHORT_TEXT.length);
  const windowRatio = Math.min(
    windowSize.width / REFERENCE_WINDOW.width,
    windowSize.height / REFERENCE_WINDOW.height,
  );
  const scale = userScale * clampValue(windowRatio, MIN_WINDOW_SCALE, MAX_WINDOW_SCALE);
  const lineHeightScale = TALL_LETTER_PATTERN.test(text) ? TALL_LINE_HEIGHT_SCALE : 1;

  function interpolateSize(key: keyof TextSize): number {
    return SHORT_TEXT[key] + (LONG_TEXT[key] - SHORT_TEXT[key]) * clampValue(lengthRatio, 0, 1);
  }

  return {
    fontSize: Math.round(interpolateSize('fontSize') * scale),
    lineHeight: Math.round(interpolateSize('lineHeight') * scale * lineHeightScale),
  };
}
