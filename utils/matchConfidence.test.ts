import { findLeadingMatch, formatScore, getMatchConfidence } from './matchConfidence';

test.each([
  [0.8, 'confident'],
  [0.79, 'possible'],
  [0.6, 'possible'],
  [0.59, 'weak'],
])('a score of %d is %s', (score, expectedConfidence) => {
  expect(getMatchConfidence(score)).toBe(expectedConfidence);
});

test('no match leads when every score is below 0.60', () => {
  expect(findLeadingMatch([{ score: 0.59 }, { score: 0.4 }])).toBeUndefined();
});

test('a percentage has no floating-point error', () => {
  expect(formatScore(0.57)).toBe('57%');
});
