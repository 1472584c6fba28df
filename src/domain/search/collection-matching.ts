import { COLLECTIONS, type Collection } from '../scripture/collections';
import { isStopWord } from './stop-words';
import type { WordQuery } from './word-query';

const MIN_PREFIX_LENGTH = 3;

/** Words of a request, as in "verses about worry" or "when I feel afraid". */
const REQUEST_WORDS = new Set(
  'about bible cant feel feeling help im need prayer prayers scripture verse verses'.split(' '),
);

/** The words, besides its title, with which people ask for a collection. */
const KEYWORDS_BY_TAG: Readonly<Record<string, string>> = {
  morning: 'dawn sunrise wake waking',
  midday: 'noon afternoon work',
  evening: 'sunset dusk',
  night: 'sleep sleepless bedtime insomnia',
  peace: 'peaceful calm rest stillness',
  anxiety: 'anxieties anxious worry worried worries stress stressed panic fear afraid overwhelmed',
  thanks: 'thankful thankfulness thanksgiving gratitude grateful thank',
  grief: 'grieve grieving mourning sorrow sad sadness loss death bereavement comfort funeral',
  courage: 'courageous brave strength strong fear afraid scared',
  hope: 'hopeful hopeless despair depressed depression discouraged',
  forgiveness: 'forgive forgiven forgiving guilt shame sin confession repentance mercy',
  guidance: 'guide direction decision wisdom',
  illness: 'illnesses ill sick sickness heal healing health pain',
  protection: 'protect safe safety danger refuge',
  love: 'loved loving',
  joy: 'joyful happy happiness rejoice',
  praise: 'worship adoration',
  blessing: 'bless benediction',
};

/** Returns the collections that match every significant word of `query`, in display order. */
export function matchCollections({ words, endsWithPrefix }: WordQuery): Collection[] {
  const topicWords = words.filter((word) => !isStopWord(word) && !REQUEST_WORDS.has(word));
  if (topicWords.length === 0) return [];

  function isKeywordMatch(word: string, keyword: string): boolean {
    const isPrefix = endsWithPrefix && word === words.at(-1) && word.length >= MIN_PREFIX_LENGTH;
    return word === keyword || word === `${keyword}s` || (isPrefix && keyword.startsWith(word));
  }

  return COLLECTIONS.filter(({ tag, title }) => {
    const keywords = `${title.toLowerCase()} ${KEYWORDS_BY_TAG[tag] ?? tag}`.split(' ');
    return topicWords.every((word) => keywords.some((keyword) => isKeywordMatch(word, keyword)));
  });
}
