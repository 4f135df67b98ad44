import { deriveHandle, findHandleProblem, normalizeHandle } from './handles';

test('normalises a pasted handle', () => {
  expect(normalizeHandle(' @Maya_Pins ')).toBe('maya_pins');
});

test.each([
  ['ab', 'Use at least 3 characters.'],
  ['a'.repeat(21), 'Use at most 20 characters.'],
  ['maya pins', 'Use only a–z, 0–9 and _'],
  ['maya_2027', undefined],
])('reports the problem with %s', (handle, expectedProblem) => {
  expect(findHandleProblem(handle)).toBe(expectedProblem);
});

test('derives a handle from a name with accents and an apostrophe', () => {
  expect(deriveHandle('Eléonore O’Neil')).toBe('eleonore_oneil');
});

test('derives no handle from a name without Latin letters', () => {
  expect(deriveHandle('健二')).toBe('');
});
