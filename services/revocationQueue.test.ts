import { revocationQueue } from './revocationQueue';

const mockValues = new Map<string, string>();

jest.mock('expo-secure-store', () => ({
  getItem: (key: string) => mockValues.get(key) ?? null,
  setItem: (key: string, value: string) => mockValues.set(key, value),
}));

beforeEach(() => mockValues.clear());

test('a device that has never stored a queue has no tokens', () => {
  expect(revocationQueue.readTokens()).toEqual([]);
});

test('written tokens are read back', () => {
  revocationQueue.writeTokens(['first', 'second']);
  expect(revocationQueue.readTokens()).toEqual(['first', 'second']);
});
