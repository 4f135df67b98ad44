// Stores imported and sales-based market values, and selects the one that a pin shows.
import { and, eq, sql } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { isAnyId } from '../../db/queries.ts';
import { lockCatalog } from './pin-revisions.ts';
import type { MarketValue } from './schemas.ts';
import { marketValues, pins } from './tables.ts';

/** An imported value stands until the marketplace has this many sales. */
const MIN_SALE_COUNT = 3;

export const MARKET_VALUE_JSON = sql`jsonb_build_object(
  'medianCents', median_cents, 'lowCents', low_cents, 'highCents', high_cents,
  'currency', currency, 'sampleCount', sample_count)`;

/** A null value removes the pin's value from that source. */
export async function saveMarketValues(
  transaction: Transaction,
  source: typeof marketValues.$inferSelect.source,
  entries: { pinId: string; value: MarketValue | null }[],
  now: Date,
): Promise<void> {
  const pinIds = entries.map((entry) => entry.pinId);
  const rows = entries.flatMap(({ pinId, value }) =>
    value ? [{ pinId, source, ...value, updatedAt: now }] : [],
  );
  await lockCatalog(transaction);
  await transaction
    .delete(marketValues)
    .where(and(eq(marketValues.source, source), isAnyId(marketValues.pinId, pinIds)));
  if (rows.length > 0) await transaction.insert(marketValues).values(rows);

  const shownValue = sql`(
    select ${MARKET_VALUE_JSON} from ${marketValues} where pin_id = ${pins.id}
    order by (source = 'sales' and sample_count >= ${MIN_SALE_COUNT}) desc, source = 'import' desc limit 1)`;
  await transaction
    .update(pins)
    .set({ marketValue: shownValue, revision: sql`default` })
    .where(and(isAnyId(pins.id, pinIds), sql`${pins.marketValue} is distinct from ${shownValue}`));
}
