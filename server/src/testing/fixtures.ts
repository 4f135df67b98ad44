// Creates collectors, pins and images for tests.
import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { getOnlyRow } from '../db/queries.ts';
import { issueSessionToken } from '../modules/auth/sessions.ts';
import { getPin } from '../modules/catalog/load-pins.ts';
import type { Pin } from '../modules/catalog/schemas.ts';
import { pins, pinSets } from '../modules/catalog/tables.ts';
import { users } from '../modules/users/tables.ts';
import { createTestClient } from './test-client.ts';
import type { TestServer } from './test-server.ts';

const createSuffix = () => randomBytes(5).toString('hex');

/** A signed-in collector with a profile, and an HTTP client that carries their token. */
export async function createCollector(server: TestServer, values: Partial<typeof users.$inferInsert> = {}) {
  const handle = values.handle ?? `user_${createSuffix()}`;
  const now = server.clock.now();
  const { id, email } = getOnlyRow(
    await server.database
      .insert(users)
      .values({
        handle,
        email: `${handle}@example.com`,
        displayName: handle,
        country: 'US',
        createdAt: now,
        ...values,
      })
      .returning(),
  );
  const token = await issueSessionToken(server.database, id, now);
  return { id, email, handle, token, ...createTestClient(server.url, token) };
}

export type TestCollector = Awaited<ReturnType<typeof createCollector>>;

export async function createPin(
  server: TestServer,
  values: Partial<typeof pins.$inferInsert> = {},
): Promise<Pin> {
  const now = server.clock.now();
  const { id } = getOnlyRow(
    await server.database
      .insert(pins)
      .values({ name: `Pin ${createSuffix()}`, createdAt: now, ...values })
      .returning({ id: pins.id }),
  );
  return getPin(server.database, id);
}

export async function createPinSet(
  server: TestServer,
  pinCount: number,
): Promise<{ id: string; pins: Pin[] }> {
  const { id } = getOnlyRow(
    await server.database
      .insert(pinSets)
      .values({ name: `Set ${createSuffix()}`, pinCount })
      .returning({ id: pinSets.id }),
  );
  return {
    id,
    pins: await Promise.all(Array.from({ length: pinCount }, () => createPin(server, { setId: id }))),
  };
}

/** A single-colour image; finish it with `.jpeg().toBuffer()`. */
export function createImage(width = 64, height = 48, background = '#cc3355') {
  return sharp({ create: { width, height, channels: 4, background } });
}
