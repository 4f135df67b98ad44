// Pins, and photos of pins, that collectors have suggested for the catalog.
import { index, jsonb, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { idColumn, timestampColumn } from '../../db/columns.ts';
import { pins } from '../catalog/tables.ts';
import { userIdColumn } from '../users/tables.ts';
import type { PinDetails } from './pin-details.ts';

export const suggestionStatusEnum = pgEnum('suggestion_status', ['pending', 'approved', 'rejected']);

export const pinSuggestions = pgTable(
  'pin_suggestions',
  {
    id: idColumn(),
    userId: userIdColumn(),
    photoUrl: text().notNull(),
    /** Null where the suggestion is only a photo for `pinId`. */
    details: jsonb().$type<PinDetails>(),
    /** The pin that the photo is for, that approval created, or that a rejected suggestion duplicates. */
    pinId: uuid().references(() => pins.id),
    status: suggestionStatusEnum().notNull().default('pending'),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [
    index('pin_suggestions_user').on(table.userId, table.createdAt, table.id),
    index('pin_suggestions_status').on(table.status, table.createdAt, table.id),
  ],
);
