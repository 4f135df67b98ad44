// Generates a plausible value for a JSON schema, and variants of it that each have one malformed or extreme part.
import { API_SCHEMAS, type JsonSchema } from './api-operations.ts';

/** Known-good values by property or parameter name, such as the ids of existing rows. */
export type KnownValues = Record<string, unknown>;

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';
const WRONG_TYPES = [null, undefined, { a: [] }];
const EXTREME_NUMBERS = [-1, 0, 0.5, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308];
const EXTREME_TEXTS = [
  '',
  '\0',
  '\ud800',
  `'"\\%_:*&|!(<b>`,
  '😀 é ß İ ＇ ＼ …',
  '__proto__',
  '9999-99-99',
  UNKNOWN_ID,
];

function listAlternatives(schema: JsonSchema): JsonSchema[] {
  const referenced = schema.$ref ? API_SCHEMAS[schema.$ref.split('/').at(-1) ?? ''] : undefined;
  if (referenced) return listAlternatives(referenced);
  if (schema.allOf) {
    const parts = schema.allOf.flatMap(listAlternatives);
    const properties = Object.fromEntries(parts.flatMap((part) => Object.entries(part.properties ?? {})));
    return [{ ...parts[0], properties, required: parts.flatMap((part) => part.required ?? []) }];
  }
  return (schema.anyOf ?? schema.oneOf)?.flatMap(listAlternatives) ?? [schema];
}

const getType = (schema: JsonSchema) => [schema.type].flat()[0];

function createValue(source: JsonSchema, name: string, known: KnownValues): unknown {
  const [schema = source] = listAlternatives(source);
  if (schema.enum) return schema.enum[0];
  if (name in known) return known[name];
  switch (getType(schema)) {
    case 'object':
      return Object.fromEntries(
        Object.entries(schema.properties ?? {})
          .filter(([key]) => schema.required?.includes(key))
          .map(([key, property]) => [key, createValue(property, key, known)]),
      );
    case 'array':
      return [createValue(schema.items ?? {}, name.replace(/s$/, ''), known)];
    case 'integer':
    case 'number':
      return Math.max(schema.minimum ?? 1, 1);
    case 'boolean':
      return true;
    default:
      return schema.format === 'uuid' ? crypto.randomUUID() : 'castle'.padEnd(schema.minLength ?? 0, 'e');
  }
}

/** Compressible text would pass where an index entry's size limit refuses this. */
const createLongText = (length: number) =>
  Array.from({ length }, (_, index) => String.fromCodePoint(0x4e00 + ((index * 7_919) % 20_000))).join('');

function listTypedVariants(schema: JsonSchema, name: string, known: KnownValues): unknown[] {
  if (schema.enum) return [...schema.enum, 'other'];
  const value = createValue(schema, name, known);
  switch (getType(schema)) {
    case 'object':
      return Object.entries(schema.properties ?? {}).flatMap(([key, property]) =>
        listVariants(property, key, known).map((variant) => ({
          ...(createValue(schema, name, known) as object),
          [key]: variant,
        })),
      );
    case 'array': {
      const repeatedItems = Array(Math.min(schema.maxItems ?? 100, 100)).fill((value as unknown[])[0]);
      const items = listVariants(schema.items ?? {}, name.replace(/s$/, ''), known);
      return [[], repeatedItems, ...items.map((item) => [item])];
    }
    case 'integer':
    case 'number':
      return [...EXTREME_NUMBERS, schema.minimum, schema.maximum];
    case 'string':
      if (schema.format === 'uuid') return [value, '\0', UNKNOWN_ID];
      return [value, ...EXTREME_TEXTS, createLongText(Math.min(schema.maxLength ?? 1_500, 1_500))];
    default:
      return [value];
  }
}

export function listVariants(schema: JsonSchema, name: string, known: KnownValues): unknown[] {
  const variants = listAlternatives(schema).flatMap((alternative) =>
    listTypedVariants(alternative, name, known),
  );
  return [...new Set([...variants, ...WRONG_TYPES])];
}
