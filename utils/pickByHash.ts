// Chooses one of several options from a string, the same one every time.

export function pickByHash<Option>(options: readonly Option[], key: string): Option {
  const hash = Array.from(key).reduce((sum, character) => (sum * 31 + character.charCodeAt(0)) % 9973, 0);
  return options[hash % options.length] as Option;
}
