import { expect, test } from 'vitest';
import { parseConfig, productionConfigSchema } from './config.ts';

test('every missing variable is named', () => {
  expect(() => parseConfig(productionConfigSchema, {})).toThrow(
    /DATABASE_URL: is not set[^]*SMTP_URL: is not set/,
  );
});

test.each([
  ['PUBLIC_URL', 'http://api.example.com'],
  ['MARKET_CURRENCY', 'JPY'],
  ['PORT', 'eighty'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => parseConfig(productionConfigSchema, { [name]: value })).toThrow(
    new RegExp(`${name}: (?!is not set)`),
  );
});
