/** The curated passages that share `tag`. */
export interface Collection {
  /** Stored in schedules and backup files, so it must never change. */
  tag: string;
  group: 'hour' | 'need';
  title: string;
  description: string;
}

/** In display order. */
export const COLLECTIONS: readonly Collection[] = [
  { tag: 'morning', group: 'hour', title: 'Morning', description: 'Words to begin the day.' },
  {
    tag: 'midday',
    group: 'hour',
    title: 'Midday',
    description: 'A pause in the middle of the day’s work.',
  },
  { tag: 'evening', group: 'hour', title: 'Evening', description: 'For laying the day down.' },
  {
    tag: 'night',
    group: 'hour',
    title: 'Night',
    description: 'For sleep, and for the hours without it.',
  },
  { tag: 'peace', group: 'need', title: 'Peace', description: 'Stillness for a restless heart.' },
  {
    tag: 'anxiety',
    group: 'need',
    title: 'Anxiety',
    description: 'For when worry will not let go.',
  },
  { tag: 'thanks', group: 'need', title: 'Thanks', description: 'For all that has been given.' },
  { tag: 'grief', group: 'need', title: 'Grief', description: 'Comfort in sorrow and loss.' },
  { tag: 'courage', group: 'need', title: 'Courage', description: 'Strength for what lies ahead.' },
  { tag: 'hope', group: 'need', title: 'Hope', description: 'Promises to hold while you wait.' },
  {
    tag: 'forgiveness',
    group: 'need',
    title: 'Forgiveness',
    description: 'Mercy to receive and to pass on.',
  },
  {
    tag: 'guidance',
    group: 'need',
    title: 'Guidance',
    description: 'For when the way is not clear.',
  },
  {
    tag: 'illness',
    group: 'need',
    title: 'Illness',
    description: 'For weakness, pain and healing.',
  },
  {
    tag: 'protection',
    group: 'need',
    title: 'Protection',
    description: 'Shelter in times of trouble.',
  },
  {
    tag: 'love',
    group: 'need',
    title: 'Love',
    description: 'God’s love for us, and ours for one another.',
  },
  { tag: 'joy', group: 'need', title: 'Joy', description: 'For gladness in every season.' },
  { tag: 'praise', group: 'need', title: 'Praise', description: 'Songs of wonder at who God is.' },
  {
    tag: 'blessing',
    group: 'need',
    title: 'Blessing',
    description: 'Words to pray over other people.',
  },
];

export function findCollection(tag: string): Collection | null {
  return COLLECTIONS.find((collection) => collection.tag === tag) ?? null;
}
