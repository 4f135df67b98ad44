// Computes market values from this marketplace's paid, unrefunded sales.
import dayjs from 'dayjs';
import { and, desc, eq, gt, inArray, sql } from 'drizzle-orm';
import { z } from 'zod';
import { isAnyId } from '../../db/queries.ts';
import type { Dependencies } from '../../dependencies.ts';
import { defineCronJob, defineQueuedJob } from '../../jobs/define-job.ts';
import { saveMarketValues } from '../catalog/market-values.ts';
import { lockCatalog } from '../catalog/pin-revisions.ts';
import { marketValues } from '../catalog/tables.ts';
import { orderItems, orders, SOLD_STATUSES } from './tables.ts';

const WINDOW_MONTHS = 24;
const BATCH_SIZE = 500;

function refreshSaleValues({ database, clock, config }: Dependencies, pinIds: string[]): Promise<void> {
  const now = clock.now();
  const currency = config.MARKET_CURRENCY;
  return database.transaction(async (transaction) => {
    await lockCatalog(transaction);
    // Counting one sale per buyer, seller and pin keeps two accounts from setting a price between them.
    const sales = transaction
      .selectDistinctOn([orderItems.pinId, orders.buyerId, orders.sellerId], {
        pinId: orderItems.pinId,
        unitCents: orderItems.unitCents,
      })
      .from(orderItems)
      .innerJoin(orders, eq(orders.id, orderItems.orderId))
      .where(
        and(
          isAnyId(orderItems.pinId, pinIds),
          inArray(orders.status, SOLD_STATUSES),
          eq(orders.currency, currency),
          gt(orders.paidAt, dayjs(now).subtract(WINDOW_MONTHS, 'month').toDate()),
        ),
      )
      .orderBy(orderItems.pinId, orders.buyerId, orders.sellerId, desc(orders.number))
      .as('sales');
    const rows = await transaction
      .select({
        pinId: sales.pinId,
        medianCents: sql<number>`round(percentile_cont(0.5) within group (order by ${sales.unitCents}))::integer`,
        lowCents: sql<number>`min(${sales.unitCents})`,
        highCents: sql<number>`max(${sales.unitCents})`,
        sampleCount: sql<number>`count(*)::integer`,
      })
      .from(sales)
      .groupBy(sales.pinId);
    const valuesByPinId = new Map(rows.map(({ pinId, ...value }) => [pinId, { ...value, currency }]));
    const entries = [...new Set(pinIds)].map((pinId) => ({ pinId, value: valuesByPinId.get(pinId) ?? null }));
    await saveMarketValues(transaction, 'sales', entries, now);
  });
}

export const refreshSaleValuesJob = defineQueuedJob({
  name: 'refresh_sale_values',
  payload: z.object({ pinIds: z.array(z.string()) }),
  run: (dependencies, { pinIds }) => refreshSaleValues(dependencies, pinIds),
});

export const expireOldSalesJob = defineCronJob({
  name: 'expire_old_sales',
  cron: '40 3 * * *',
  async run(dependencies) {
    const rows = await dependencies.database
      .select({ pinId: marketValues.pinId })
      .from(marketValues)
      .where(eq(marketValues.source, 'sales'));
    for (let startIndex = 0; startIndex < rows.length; startIndex += BATCH_SIZE) {
      await refreshSaleValues(
        dependencies,
        rows.slice(startIndex, startIndex + BATCH_SIZE).map((row) => row.pinId),
      );
    }
  },
});
