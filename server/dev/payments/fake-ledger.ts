// The fake processor's records. They live in a `dev` schema of the database, so they survive a restart.
import { sql } from 'drizzle-orm';
import { boolean, integer, jsonb, pgSchema, text } from 'drizzle-orm/pg-core';
import type { PaymentRequest, PaymentState } from '../../src/adapters/payment-processor.ts';
import type { Database } from '../../src/db/database.ts';

const devSchema = pgSchema('dev');

export const fakePayments = devSchema.table('payments', {
  paymentRef: text().primaryKey(),
  state: text().$type<PaymentState>().notNull(),
  request: jsonb().$type<Omit<PaymentRequest, 'expiresAt'>>().notNull(),
});

export const fakeAccounts = devSchema.table('accounts', {
  accountRef: text().primaryKey(),
  isReady: boolean().notNull(),
});

export const fakeTransfers = devSchema.table('transfers', {
  orderId: text().primaryKey(),
  amountCents: integer().notNull(),
});

export async function createLedgerTables(database: Database): Promise<void> {
  await database.execute(sql`
    create schema if not exists dev;
    create table if not exists ${fakePayments} (payment_ref text primary key, state text not null, request jsonb not null);
    create table if not exists ${fakeAccounts} (account_ref text primary key, is_ready boolean not null);
    create table if not exists ${fakeTransfers} (order_id text primary key, amount_cents integer not null)`);
}
