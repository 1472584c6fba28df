import { joinLines, type TextLine } from '../../domain/text/prayer-text';

/** An unhurried pace of prayer. */
const WORDS_PER_MINUTE = 130;
const ROUNDING_SECONDS = 5;

/** Returns "About 20 seconds aloud", "About a minute aloud" or "About 3 minutes aloud". */
export function describeSpeakingDuration(lines: readonly TextLine[]): string {
  const minutes = joinLines(lines).split(/\s+/).length / WORDS_PER_MINUTE;
  const roundedSeconds = Math.ceil((minutes * 60) / ROUNDING_SECONDS) * ROUNDING_SECONDS;
  if (roundedSeconds < 60) return `About ${roundedSeconds} seconds aloud`;

  const roundedMinutes = Math.round(minutes);
  return roundedMinutes === 1 ? 'About a minute aloud' : `About ${roundedMinutes} minutes aloud`;
}
