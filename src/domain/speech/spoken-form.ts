/**
 * Rewrites what a speech engine can misread: the divine name in capitals, as an abbreviation, and
 * angle brackets, as markup. The length is unchanged, so that word offsets also apply to `text`.
 */
export function convertToSpokenForm(text: string): string {
  return text
    .replace(/\bLORD\b/g, 'Lord')
    .replace(/\bGOD\b/g, 'God')
    .replace(/[<>]/g, ' ');
}
