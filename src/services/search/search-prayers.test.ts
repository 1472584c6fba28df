import { createPrayerInstall, formatMarkedText } from '../../../test/search-helpers';
import { searchLibrary } from './search-library';

async function listPrayerHits(prayers: { title?: string; body: string }[], query: string) {
  return (await searchLibrary(await createPrayerInstall(prayers), query)).prayers.hits;
}

test.each([
  ['grandm', 'Bless my [grandmother].'],
  ['exams', 'For the [exam].'],
  ['worries', 'Take my [worry].'],
  ['mums', "For [Mum's] health."],
  ["mum's", 'For [Mum’s] health.'],
  ['senor corazon', '[Señor], guarda mi [corazón].'],
  ['ORACIÓN', 'Escucha mi [oracion].'],
  ['господ', '[Господи], помилуй.'],
  ['твое', 'Имя [Твоё] свято.'],
  ['мой', 'Бог [мой].'],
  ['शांति', 'मुझे [शांति] दो।'],
  ['平安', '求主赐我[平安]。'],
  ['主', '求[主]赐我平安。'],
  ['lord', 'Thanks❤️[Lord]'],
  ['lord', 'Thanks🥰[Lord]'],
  ['psalm 23', 'After [Psalm 23].'],
])('finds %j in %j', async (query, markedText) => {
  const hits = await listPrayerHits([{ body: markedText.replace(/[[\]]/g, '') }], query);

  expect(hits.map((hit) => formatMarkedText(hit.excerpt))).toEqual([markedText]);
});

test.each([
  ['art', 'Guard my heart.'],
  ['guard soul', 'Guard my heart.'],
  ['"heart guard"', 'Guard my heart.'],
  ['दिन', 'दान'],
  ['平安', '平静和安慰'],
])('does not find %j in %j', async (query, body) => {
  expect(await listPrayerHits([{ body }], query)).toEqual([]);
});

test('marks a match in the title', async () => {
  const hits = await listPrayerHits([{ title: 'Before work', body: 'Help me.' }], 'work');

  expect(hits).toMatchObject([{ markedTitleRanges: [{ start: 7, end: 11 }] }]);
});

test('ranks the phrase in a title, then in a body, then the separate words', async () => {
  const prayers = [
    { title: 'Quiet heart', body: 'Amen.' },
    { body: 'A quiet heart.' },
    { body: 'Quiet my heart.' },
  ];

  const hits = await listPrayerHits(prayers, 'quiet heart');

  expect(hits.map((hit) => hit.textRef.id)).toEqual(['prayer-0', 'prayer-1', 'prayer-2']);
});

test('ranks the newest of equal matches first', async () => {
  const hits = await listPrayerHits([{ body: 'Amen.' }, { body: 'Amen.' }], 'amen');

  expect(hits.map((hit) => hit.textRef.id)).toEqual(['prayer-1', 'prayer-0']);
});
