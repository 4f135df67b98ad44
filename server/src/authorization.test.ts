import { readFile } from 'node:fs/promises';
import { describe, expect, test } from 'vitest';
import type { Access } from './http/authenticate.ts';
import { createCollector } from './testing/fixtures.ts';
import { arrangePrivateResources, PRIVATE_TEXT } from './testing/private-resources.ts';
import type { TestClient, TestResponse } from './testing/test-client.ts';
import { startTestServer } from './testing/test-server.ts';
import { type JsonSchema, listUndeclaredFields } from './testing/undeclared-fields.ts';

interface Operation {
  operationId: string;
  tags: string[];
  'x-access': Access;
  parameters?: { name: string; in: string; required: boolean; schema: JsonSchema }[];
  responses: Record<string, { content?: Record<string, { schema: JsonSchema }> }>;
}

const document = JSON.parse(await readFile(new URL('../openapi.json', import.meta.url), 'utf8')) as {
  paths: Record<string, Record<string, Operation>>;
  components: { schemas: Record<string, JsonSchema> };
};
const routes = Object.entries(document.paths).flatMap(([path, operations]) =>
  Object.entries(operations).map(([method, operation]) => ({
    ...operation,
    path,
    method: method as Exclude<keyof TestClient, 'upload'>,
    access: operation['x-access'],
  })),
);
type Route = (typeof routes)[number];

const server = await startTestServer();
const { owner, pinId, cases } = await arrangePrivateResources(server);

function getSampleValue(schema: JsonSchema): string {
  const referenced = document.components.schemas[schema.$ref?.split('/').at(-1) ?? ''];
  return (referenced ?? schema).enum?.[0] ?? pinId;
}

function callRoute(client: TestClient, { operationId, method, path, parameters = [] }: Route) {
  const values = [...(cases[operationId]?.values ?? [])];
  const query = parameters
    .filter((parameter) => parameter.in === 'query' && parameter.required)
    .map(({ name, schema }) => `${name}=${getSampleValue(schema)}`);
  const url = `${path.replace(/\{\w+\}/g, () => values.shift() ?? pinId)}?${query.join('&')}`;
  return client[method](url, cases[operationId]?.body);
}

function expectDeclaredFields({ status, body }: TestResponse<unknown>, { responses }: Route) {
  const schema = (responses[status] ?? responses.default)?.content?.['application/json']?.schema;
  if (schema && !Buffer.isBuffer(body))
    expect(listUndeclaredFields(body, schema, document.components.schemas)).toEqual([]);
}

function expectSafeResponse(response: TestResponse<unknown>, route: Route) {
  expect(response.status).toBeLessThan(500);
  expectDeclaredFields(response, route);
  const text = Buffer.isBuffer(response.body) ? response.body.toString() : JSON.stringify(response.body);
  for (const secret of [PRIVATE_TEXT, String(owner.email), '1 Main Street'])
    expect(text).not.toContain(secret);
}

test('the table has exactly the routes whose path can name a resource of a collector', () => {
  const isCatalogRoute = ({ access, tags }: Route) =>
    access === 'guest' && ['catalog', 'media'].includes(tags[0] ?? '');
  const operationIds = routes
    .filter((route) => route.path.includes('{') && route.access !== 'moderator' && !isCatalogRoute(route))
    .map((route) => route.operationId);
  expect(Object.keys(cases).sort()).toEqual(operationIds.sort());
});

test('the field check finds an undeclared field in a list', () => {
  const page = { items: [{ id: 'a', email: 'b' }], nextCursor: null };
  const schema = { $ref: '#/components/schemas/CollectorPage' };
  expect(listUndeclaredFields(page, schema, document.components.schemas)).toEqual(['.items.0.email']);
});

describe.each(routes.map((route) => [route.operationId, route] as const))('%s', (operationId, route) => {
  test('as a guest', async () => {
    const response = await callRoute(server.guest, route);
    expectSafeResponse(response, route);
    if (route.access === 'guest') expect(response.status).not.toBeOneOf([401, 403]);
    else expect(response.status).toBe(401);
  });

  test('as another collector', async () => {
    const response = await callRoute(cases[operationId]?.nonOwner ?? (await createCollector(server)), route);
    expectSafeResponse(response, route);
    const expectedStatus = route.access === 'moderator' ? 403 : cases[operationId]?.status;
    if (expectedStatus) expect(response.status).toBe(expectedStatus);
    else expect(response.status).not.toBeOneOf([401, 403]);
  });
});

test.each(routes.filter(({ method }) => method === 'get'))(
  '$operationId answers its owner with declared fields only',
  async (route) => {
    expectDeclaredFields(await callRoute(owner, route), route);
  },
);
