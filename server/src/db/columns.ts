// Column types that many tables share.
import { timestamp, uuid } from 'drizzle-orm/pg-core';

export const idColumn = () => uuid().primaryKey().defaultRandom();

/** Millisecond precision survives a JavaScript Date. There is no default: values come from the Clock. */
export const timestampColumn = () => timestamp({ withTimezone: true, precision: 3 });
