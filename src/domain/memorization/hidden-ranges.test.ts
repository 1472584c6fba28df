import { listHiddenRanges } from './hidden-ranges';

function maskText(text, hintLevel) {
  return listHiddenRanges(text, hintLevel).reduce(
    (masked, { start, end }) => masked.slice(0, start).padEnd(end, '_') + masked.slice(end),
    text,
  );
}

test.each([
  ['all', '“Lord, I’ll wait; I trust.”'],
  ['someWords', '“Lord, ____ wait; _ trust.”'],
  ['firstLetters', '“L___, I___ w___; I t____.”'],
  ['none', '“____, ____ ____; _ _____.”'],
])('at the hint level %s, shows %s', (hintLevel, expectedText) => {
  expect(maskText('“Lord, I’ll wait; I trust.”', hintLevel)).toBe(expectedText);
});

test('keeps the vowel marks of a first letter', () => {
  expect(maskText('शांति', 'firstLetters')).toBe('शां__');
});

test('shows the first character of each Chinese clause as its first letter', () => {
  expect(maskText('主啊，求你看顾。', 'firstLetters')).toBe('主_，求___。');
});

test('hides nothing that cannot be spoken', () => {
  expect(maskText('… 🙏', 'none')).toBe('… 🙏');
});
