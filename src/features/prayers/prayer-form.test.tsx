import { fireEvent, screen } from '@testing-library/react-native';

import {
  createSeededDependencies,
  press,
  renderApp,
  runAndSettle,
  typeText,
} from '../../../test/render-app';
import { listCustomPrayers } from '../../database/custom-prayer-repository';

const PRAYER_REF = { kind: 'custom', id: 'prayer-1' };

async function fillNewPrayer({ title = 'Morning', body = 'Keep me today.', settings } = {}) {
  const dependencies = await renderApp(await createSeededDependencies({ settings }), '/prayer/new');
  await typeText('Title', title);
  await typeText('Prayer or passage', body);
  return dependencies;
}

async function openStoredPrayer(schedules = []) {
  await renderApp(await createSeededDependencies({ customPrayers: [{}], schedules }), '/library');
  await press('My prayers', 'tab');
  await press(/^For my family/);
}

test('saves a prayer with its line breaks', async () => {
  const { userDatabase } = await fillNewPrayer({ body: 'Keep me.\n\nAmen.' });

  await press('Save');

  expect(await listCustomPrayers(userDatabase)).toMatchObject([
    { title: 'Morning', body: 'Keep me.\n\nAmen.' },
  ]);
});

test('shows a new prayer on Text Detail', async () => {
  await fillNewPrayer();

  await press('Save');

  expect(screen.getByRole('heading', { name: 'Morning' })).toBeOnTheScreen();
});

test('saves one prayer on a double tap', async () => {
  const { userDatabase } = await fillNewPrayer();
  const saveButton = screen.getByRole('button', { name: 'Save' });

  await runAndSettle(() => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect(await listCustomPrayers(userDatabase)).toHaveLength(1);
});

test.each([
  ['Give your prayer a title.', { title: ' ' }],
  ['Add the words of your prayer.', { body: '\n' }],
  ['Shorten this to 80 characters.', { title: 'a'.repeat(81) }],
  ['Shorten this to 4,000 characters.', { body: 'a'.repeat(4001) }],
])('rejects a field with "%s"', async (expectedMessage, fields) => {
  const { userDatabase } = await fillNewPrayer(fields);

  await press('Save');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(await listCustomPrayers(userDatabase)).toEqual([]);
});

test('counts the code points of a paste beyond the limit', async () => {
  await fillNewPrayer({ body: '🙏'.repeat(4100) });

  expect(screen.getByText('4,100 of 4,000')).toBeOnTheScreen();
});

test('gives a new prayer the language in Settings', async () => {
  const { userDatabase } = await fillNewPrayer({ settings: { locale: 'es-ES' } });

  await press('Save');

  expect(await listCustomPrayers(userDatabase)).toMatchObject([{ locale: 'es-ES' }]);
});

test('saves the selected language', async () => {
  const { userDatabase } = await fillNewPrayer();

  await press(/^Language/);
  await press('English (UK)', 'radio');
  await press('Save');

  expect(await listCustomPrayers(userDatabase)).toMatchObject([{ locale: 'en-GB' }]);
});

test('keeps the text for a retry after a failed save', async () => {
  const { userDatabase } = await fillNewPrayer();
  jest.spyOn(userDatabase, 'runTransaction').mockRejectedValueOnce(new Error('full'));

  await press('Save');
  expect(screen.getByDisplayValue('Keep me today.')).toBeOnTheScreen();
  await press('Try again');

  expect(await listCustomPrayers(userDatabase)).toMatchObject([{ body: 'Keep me today.' }]);
});

test('asks before it discards typed text', async () => {
  await fillNewPrayer();

  await press('Cancel');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('returns to Text Detail, which shows an edit', async () => {
  await openStoredPrayer();

  await press('Edit');
  await typeText('Title', 'For my friends');
  await press('Save');

  expect(screen.getByRole('heading', { name: 'For my friends' })).toBeOnTheScreen();
});

test('names the prayer times that a deletion switches to the rotation', async () => {
  await openStoredPrayer([{ textRef: PRAYER_REF }, { hour: 9 }, { hour: 21, textRef: PRAYER_REF }]);

  await press('Delete');

  expect(
    screen.getByText(
      'Your prayer times at 7:00 AM and 9:00 PM will rotate through your favourites instead. History keeps its words on the days you prayed it.',
    ),
  ).toBeOnTheScreen();
});

test('returns to My prayers after a deletion on Text Detail', async () => {
  await openStoredPrayer();

  await press('Delete');
  await press('Delete');

  expect(screen.getByText('Add your own prayer or passage')).toBeOnTheScreen();
});

test('returns to My prayers after a deletion in an editor with unsaved changes', async () => {
  await openStoredPrayer();
  await press('Edit');
  await typeText('Title', 'Changed');

  await press('Delete this prayer');
  await press('Delete');

  expect(screen.getByText('Add your own prayer or passage')).toBeOnTheScreen();
});
