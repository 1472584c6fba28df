import { screen } from '@testing-library/react-native';

import { createSeededDependencies, press, renderApp } from '../../../../test/render-app';
import { listFavourites } from '../../../database/favourite-repository';
import { listOpenSessions } from '../../../database/session-repository';

const PASSAGE_REF = { kind: 'library', id: 'JHN-11-35' };
const PRAYER_REF = { kind: 'custom', id: 'prayer-1' };

async function renderText({ kind, id }, seedData) {
  return renderApp(await createSeededDependencies(seedData), `/text/${kind}/${id}`);
}

test('adds a favourite with the heart', async () => {
  const { userDatabase } = await renderText(PASSAGE_REF);

  await press('Add to favourites');

  expect(await listFavourites(userDatabase)).toMatchObject([{ textRef: PASSAGE_REF }]);
});

test.each([
  ['an available', 'JHN-11-35'],
  ['an unavailable', 'MAT-17-21'],
])('removes %s passage from the favourites', async (_, id) => {
  const textRef = { kind: 'library', id };
  const { userDatabase } = await renderText(textRef, { favourites: [{ textRef }] });

  await press('Remove from favourites');

  expect(await listFavourites(userDatabase)).toEqual([]);
});

test('shares a passage with its reference and translation', async () => {
  const { textSharing } = await renderText(PASSAGE_REF);

  await press('Share');

  expect(textSharing.sharedMessages).toEqual(['Jesus wept.\n\nJohn 11:35, Berean Standard Bible']);
});

test('highlights the word that is being spoken', async () => {
  await renderText(PASSAGE_REF);

  await press('Listen');

  expect(screen.getByText('Jesus')).toHaveStyle({ color: '#9A4A2C' });
});

test('stops the playback', async () => {
  const { speechSynthesizer } = await renderText(PASSAGE_REF);
  await press('Listen');

  await press('Stop');

  expect(speechSynthesizer.isSpeaking).toBe(false);
});

test('speaks a prayer in its own language', async () => {
  const customPrayers = [{ body: 'Gracias.', locale: 'es-ES' }];
  const { speechSynthesizer } = await renderText(PRAYER_REF, { customPrayers });

  await press('Listen');

  expect(speechSynthesizer.spokenUtterances).toMatchObject([{ text: 'Gracias.', locale: 'es-ES' }]);
});

test('points to the voice settings when no voice is installed', async () => {
  const { speechSynthesizer } = await renderText(PASSAGE_REF);
  speechSynthesizer.hasOfflineVoice = false;

  await press('Listen');

  expect(screen.getByRole('button', { name: 'Open voice settings' })).toBeOnTheScreen();
});

test('omits Listen for a prayer without words', async () => {
  await renderText(PRAYER_REF, { customPrayers: [{ body: '…' }] });

  expect(screen.getByRole('button', { name: 'Use for a schedule' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Listen' })).toBeNull();
});

test('opens Learn by heart for the text', async () => {
  await renderText(PASSAGE_REF);

  await press('Learn by heart');

  expect(screen).toHavePathname('/learn/library/JHN-11-35');
});

test('starts a schedule with the text', async () => {
  await renderText(PASSAGE_REF);

  await press('Use for a schedule');

  expect(screen.getByRole('button', { name: 'What to pray, John 11:35' })).toBeOnTheScreen();
});

test('opens a session of the text on Pray now', async () => {
  const { userDatabase } = await renderText(PASSAGE_REF);

  await press('Pray now');

  expect(await listOpenSessions(userDatabase)).toMatchObject([{ textRef: PASSAGE_REF }]);
});
