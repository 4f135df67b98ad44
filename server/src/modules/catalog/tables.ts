// The curated catalog: pins, their images and values, and the sets, series and characters that group them.
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import {
  bigserial,
  boolean,
  customType,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { idColumn, timestampColumn } from '../../db/columns.ts';
import type { MarketValue } from './schemas.ts';

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

// The first migration defines normalize_search_text and to_search_vector.
const createNameColumns = () => ({
  name: text().notNull(),
  sortName: text()
    .notNull()
    .generatedAlwaysAs(sql`normalize_search_text(name)`),
  nameVector: tsvector()
    .notNull()
    .generatedAlwaysAs(sql`to_search_vector(name)`),
});

export const editionTypeEnum = pgEnum('edition_type', ['open', 'limited', 'limited_release', 'unknown']);
export const valueSourceEnum = pgEnum('value_source', ['import', 'sales']);

export const series = pgTable(
  'series',
  { id: idColumn(), ...createNameColumns(), pinCount: integer().notNull().default(0) },
  (table) => [
    unique('series_name_unique').on(table.name),
    index('series_sort_name').on(table.sortName, table.id),
    index('series_search').using('gin', table.nameVector),
  ],
);

export const characters = pgTable(
  'characters',
  { id: idColumn(), ...createNameColumns(), pinCount: integer().notNull().default(0) },
  (table) => [
    unique('characters_name_unique').on(table.name),
    index('characters_pin_count').on(table.pinCount, table.id),
    index('characters_search').using('gin', table.nameVector),
  ],
);

export const pinSets = pgTable(
  'pin_sets',
  {
    id: idColumn(),
    ...createNameColumns(),
    seriesId: uuid().references(() => series.id),
    /** The size that the catalog file states, which may exceed the number of imported pins. */
    declaredPinCount: integer(),
    pinCount: integer().notNull().default(0),
    /** The earliest release date of its pins, or '' if none has one. */
    releaseDate: text().notNull().default(''),
  },
  (table) => [
    unique('pin_sets_name_unique').on(table.name),
    index('pin_sets_release_date').on(table.releaseDate, table.id),
    index('pin_sets_series').on(table.seriesId),
    index('pin_sets_search').using('gin', table.nameVector),
  ],
);

/** Sort keys that put pins without a date or value last. Queries must use these to match the indexes. */
export function getPinSortKeys(table: { releaseDate: SQLWrapper; marketValue: SQLWrapper }) {
  return {
    newest: sql`coalesce(${table.releaseDate}, '')`,
    oldest: sql`coalesce(${table.releaseDate}, '9999')`,
    value: sql`coalesce((${table.marketValue} ->> 'medianCents')::integer, 0)`,
  } satisfies Record<string, SQL>;
}

export const pins = pgTable(
  'pins',
  {
    id: idColumn(),
    /** What an import recognises the pin by: its external id, or else its name, set, series and date. */
    importKey: text().unique('pins_import_key_unique'),
    externalId: text(),
    ...createNameColumns(),
    setId: uuid().references(() => pinSets.id),
    seriesId: uuid().references(() => series.id),
    /** `2026`, `2026-01` or `2026-01-08`. */
    releaseDate: text(),
    editionType: editionTypeEnum().notNull().default('unknown'),
    editionSize: integer(),
    origin: text(),
    description: text(),
    /** The row of `market_values` that applies, copied here for sorting. */
    marketValue: jsonb().$type<MarketValue>(),
    /** The names of its set, series and characters. */
    groupNames: text().notNull().default(''),
    searchVector: tsvector()
      .notNull()
      .generatedAlwaysAs(
        sql`to_search_vector(name || ' ' || group_names || ' ' || coalesce(external_id, ''))`,
      ),
    createdAt: timestampColumn().notNull(),
    /** Rises whenever anything in the pin's API representation changes, including its set's pinCount. */
    revision: bigserial({ mode: 'number' }),
  },
  (table) => [
    index('pins_newest').on(getPinSortKeys(table).newest, table.id),
    index('pins_oldest').on(getPinSortKeys(table).oldest, table.id),
    index('pins_value').on(getPinSortKeys(table).value, table.id),
    index('pins_sort_name').on(table.sortName, table.id),
    index('pins_set').on(table.setId),
    index('pins_series_newest').on(table.seriesId, getPinSortKeys(table).newest, table.id),
    index('pins_external_id').on(table.externalId),
    index('pins_revision').on(table.revision),
    index('pins_name_search').using('gin', table.nameVector),
    index('pins_search').using('gin', table.searchVector),
  ],
);

/** For other modules' tables, whose rows keep a pin from being deleted. */
export const pinIdColumn = () =>
  uuid()
    .notNull()
    .references(() => pins.id);

const parentPinColumn = () =>
  uuid()
    .notNull()
    .references(() => pins.id, { onDelete: 'cascade' });

export const pinCharacters = pgTable(
  'pin_characters',
  {
    pinId: parentPinColumn(),
    characterId: uuid()
      .notNull()
      .references(() => characters.id),
    position: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.pinId, table.characterId] }),
    index('pin_characters_character').on(table.characterId, table.pinId),
  ],
);

/** A row's image never changes: replacing a pin's image deletes the row and inserts one with a new id. */
export const pinImages = pgTable(
  'pin_images',
  {
    id: idColumn(),
    pinId: parentPinColumn(),
    position: integer().notNull(),
    /** SHA-256 of the source file. */
    contentHash: text().notNull(),
    imageKey: text().notNull(),
    thumbnailKey: text().notNull(),
    greyscaleThumbnailKey: text().notNull(),
    isOpaque: boolean().notNull(),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [
    unique('pin_images_pin_content_unique').on(table.pinId, table.contentHash),
    index('pin_images_content_hash').on(table.contentHash),
  ],
);

export const marketValues = pgTable(
  'market_values',
  {
    pinId: parentPinColumn(),
    source: valueSourceEnum().notNull(),
    medianCents: integer().notNull(),
    lowCents: integer().notNull(),
    highCents: integer().notNull(),
    currency: text().notNull(),
    sampleCount: integer().notNull(),
    updatedAt: timestampColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.pinId, table.source] })],
);

/** Every word in the catalog, from which search corrects typos. */
export const searchTerms = pgTable('search_terms', { term: text().primaryKey() }, (table) => [
  index('search_terms_prefix').on(table.term.op('text_pattern_ops')),
  index('search_terms_trigram').using('gin', table.term.op('gin_trgm_ops')),
]);
