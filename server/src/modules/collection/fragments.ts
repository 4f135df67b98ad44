// Expressions over a collection's rows that other modules' queries share.
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { ownedPins, wishPriorityEnum } from './tables.ts';

/** The units of an `owned_pins` row that are marked for trade and that no order or trade has reserved. */
export const OFFERED_QUANTITY = sql<number>`(${ownedPins.tradeQuantity} - ${ownedPins.reservedQuantity})`;

/** The first comparison matches the partial indexes. */
export const IS_FOR_TRADE = sql`(${ownedPins.tradeQuantity} > 0 and ${OFFERED_QUANTITY} > 0)`;

const PRIORITIES = sql.raw(`'{${wishPriorityEnum.enumValues.join()}}'::${wishPriorityEnum.enumName}[]`);

/** 1 for a grail, rising as the priority falls, and null without a priority. */
export function rankPriority(priority: SQLWrapper): SQL {
  return sql`array_position(${PRIORITIES}, ${priority})`;
}
