// Trading locations: curated ones and collectors' suggestions.
import { doublePrecision, index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { idColumn, timestampColumn } from '../../db/columns.ts';
import { users } from '../users/tables.ts';

export const locationTypeEnum = pgEnum('location_type', ['park', 'resort', 'store', 'event', 'other']);
export const locationStatusEnum = pgEnum('location_status', ['pending', 'approved', 'rejected']);

export const tradingLocations = pgTable(
  'trading_locations',
  {
    id: idColumn(),
    name: text().notNull(),
    type: locationTypeEnum().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    hoursNote: text().notNull().default(''),
    pinsNote: text().notNull().default(''),
    status: locationStatusEnum().notNull(),
    suggestedBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** The row's name in data/locations.csv, which identifies it after a moderator renames it. */
    curatedName: text().unique('trading_locations_curated_name_unique'),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [index('trading_locations_status').on(table.status, table.createdAt)],
);
