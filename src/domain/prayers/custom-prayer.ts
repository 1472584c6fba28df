import * as v from 'valibot';

export const MAX_TITLE_LENGTH = 80;
export const MAX_BODY_LENGTH = 4000;

export interface CustomPrayer {
  id: string;
  title: string;
  body: string;
  /** BCP 47 tag of the language in which the prayer is recognized and spoken. */
  locale: string;
  /** UTC timestamp. */
  createdAt: string;
  /** UTC timestamp. */
  updatedAt: string;
}

/** The sort key of the last prayer of a page. */
export type PrayerCursor = Pick<CustomPrayer, 'createdAt' | 'id'>;

/** Applies NFC, converts every line break to LF, removes NUL and trims outer whitespace. */
export function normalizeUserText(text: string): string {
  return text
    .replaceAll('\0', '')
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .normalize('NFC')
    .trim();
}

/** Counts the code points of `text` as it would be stored. */
export function countCharacters(text: string): number {
  return Array.from(normalizeUserText(text)).length;
}

function hasVisibleCharacter(text: string): boolean {
  return /[^\s\p{Cf}\p{Cc}]/u.test(text);
}

function createTextSchema(maxLength: number): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.transform(normalizeUserText),
    v.check(hasVisibleCharacter, 'blank'),
    v.check((text) => countCharacters(text) <= maxLength, 'tooLong'),
  );
}

/** The field rules of the editor and of restore. An issue's message is `blank` or `tooLong`. */
export const customPrayerInputSchema = v.object({
  title: createTextSchema(MAX_TITLE_LENGTH),
  body: createTextSchema(MAX_BODY_LENGTH),
  locale: v.string(),
});

export type CustomPrayerInput = v.InferOutput<typeof customPrayerInputSchema>;
