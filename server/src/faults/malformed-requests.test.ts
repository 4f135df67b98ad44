// Every operation of the OpenAPI description gets requests with one malformed or extreme value each.
import { expect, test } from 'vitest';
import { rateLimits } from '../http/tables.ts';
import { issueSessionToken } from '../modules/auth/sessions.ts';
import { ADDRESS, createMarketFixtures } from '../modules/orders/testing/market-fixtures.ts';
import { setRole } from '../modules/users/account-status.ts';
import { API_OPERATIONS, type ApiOperation, type JsonSchema } from '../testing/api-operations.ts';
import { createCollector, createImage } from '../testing/fixtures.ts';
import { listVariants, type KnownValues } from '../testing/schema-values.ts';
import { startTestServer } from '../testing/test-server.ts';

const server = await startTestServer();
const market = createMarketFixtures(server);

const PHOTO = await createImage().jpeg().toBuffer();
const FILES = [
  '',
  '\0',
  'name\n"',
  'name,quantity\nx,1e99',
  'name,name\n\ud800',
  PHOTO.subarray(0, 200),
  PHOTO,
];
const RAW_BODIES = ['', '{', 'null', '['.repeat(100_000), 'email=%00&code=%ff&state=%00', '--x\r\n'];
const MEDIA_TYPES = [
  'application/json',
  'application/x-www-form-urlencoded',
  'multipart/form-data; boundary=x',
];
const CURSOR_VALUES = ['\0', 2 ** 31, '2026-02-30T00:00:00+00:00', '0000-01-01T00:00:00+00:00', null];
const CURSORS = CURSOR_VALUES.map((value) =>
  Buffer.from(JSON.stringify([value, crypto.randomUUID()])).toString('base64url'),
);

/** A moderator who has a listing, a sale and a conversation, so that requests get past the lookups. */
async function createCaller() {
  const order = await market.createOrder('paid', await market.createListing({ quantity: 5, kind: 'both' }));
  const { seller, buyer, listing } = order;
  await setRole(server.database, seller.handle, 'moderator');
  const conversation = await seller.post<{ id: string }>('/conversations', { collectorId: buyer.id });
  const known: KnownValues = {
    ...ADDRESS,
    pinId: listing.pinId,
    listingId: listing.id,
    targetId: (await market.createListing()).id,
    orderId: order.id,
    conversationId: conversation.body.id,
    boardId: await seller.createBoard(true, [listing.pinId]),
    collectorId: (await createCollector(server)).id,
    photoUrl: seller.photoUrl,
    email: seller.email,
    handle: seller.handle,
    code: '123456',
  };
  return { userId: seller.id, known };
}

/** Describes a whole request as one object schema, so that each variant changes one part of it. */
function describeRequest({ parameters = [], requestBody }: ApiOperation): JsonSchema {
  const bodySchema = requestBody?.content['application/json']?.schema;
  const properties = Object.fromEntries(parameters.map(({ name, schema }) => [name, schema]));
  return {
    type: 'object',
    properties: bodySchema ? { ...properties, requestBody: bodySchema } : properties,
    required: [...parameters.filter(({ required }) => required).map(({ name }) => name), 'requestBody'],
  };
}

interface TestRequest {
  values: KnownValues;
  body?: string | FormData;
  mediaType?: string;
}

function createFileForm(content: string | Buffer): FormData {
  const form = new FormData();
  form.set('file', new Blob([typeof content === 'string' ? content : new Uint8Array(content)]), 'file');
  return form;
}

function listRequests(operation: ApiOperation, known: KnownValues): TestRequest[] {
  const variants = listVariants(describeRequest(operation), 'request', known).filter(
    Boolean,
  ) as KnownValues[];
  const [values = {}] = variants;
  const requests: TestRequest[] = variants.map(({ requestBody, ...parameters }) => ({
    values: parameters,
    body: JSON.stringify(requestBody),
    mediaType: 'application/json',
  }));
  if (operation.parameters?.some(({ name }) => name === 'cursor')) {
    requests.push(...CURSORS.map((cursor) => ({ values: { ...values, limit: 1, cursor } })));
  }
  if (operation.requestBody?.content['multipart/form-data']) {
    requests.push(...FILES.map((content) => ({ values, body: createFileForm(content) })));
  }
  if (operation.method !== 'GET' && operation.method !== 'DELETE') {
    requests.push(
      ...RAW_BODIES.flatMap((body) => MEDIA_TYPES.map((mediaType) => ({ values, body, mediaType }))),
    );
  }
  return requests;
}

function createUrl({ path, parameters = [] }: ApiOperation, values: KnownValues): string {
  const query = new URLSearchParams();
  for (const { name, in: location } of parameters) {
    const value = values[name];
    const text = typeof value === 'string' ? value : JSON.stringify(value);
    if (location === 'path')
      path = path.replace(`{${name}}`, encodeURIComponent(Buffer.from(text ?? '').toString()));
    else if (value !== undefined) query.set(name, text);
  }
  return `${server.url}${path}?${query.toString()}`;
}

const sharedCaller = await createCaller();

// A deletion gets a caller of its own, because it may remove the account or its rows.
test.for(API_OPERATIONS)('$operationId never answers 500', { timeout: 90_000 }, async (operation) => {
  const { method } = operation;
  const { userId, known } = method === 'DELETE' ? await createCaller() : sharedCaller;
  const token = await issueSessionToken(server.database, userId, server.clock.now());
  const failures: string[] = [];

  for (const [index, { values, body, mediaType }] of listRequests(operation, known).entries()) {
    if (method !== 'GET' && index % 15 === 0) await server.database.delete(rateLimits);
    const url = createUrl(operation, values);
    const headers = { Authorization: `Bearer ${token}`, ...(mediaType && { 'Content-Type': mediaType }) };
    const response = await fetch(url, { method, headers, body, redirect: 'manual' });
    await response.arrayBuffer();
    const bodyText = typeof body === 'string' ? body : 'a file';
    if (response.status >= 500) failures.push(`${url.slice(0, 300)} ${bodyText.slice(0, 300)}`);
  }
  expect(failures).toEqual([]);
});
