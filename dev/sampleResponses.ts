// Answers the app's requests in a test with responses built from server/openapi.json, one item per list.
import { readFileSync } from 'node:fs';
import path from 'node:path';

interface Schema {
  $ref?: string;
  type?: string | string[];
  format?: string;
  enum?: unknown[];
  anyOf?: Schema[];
  oneOf?: Schema[];
  allOf?: Schema[];
  items?: Schema;
  properties?: Record<string, Schema>;
}

interface Operation {
  responses: Record<string, { content?: Record<string, { schema: Schema }> }>;
}

const document = JSON.parse(readFileSync(path.resolve(__dirname, '../server/openapi.json'), 'utf8')) as {
  paths: Record<string, Record<string, Operation>>;
  components: { schemas: Record<string, Schema> };
};

export const SAMPLE_ID = '00000000-0000-4000-8000-000000000001';

/** For the fields whose type alone does not make a usable value. */
const VALUES_BY_FIELD: Record<string, unknown> = {
  currency: 'USD',
  country: 'US',
  releaseDate: '2026-01-08',
  nextCursor: null,
  hasMore: false,
};
const VALUES_BY_FORMAT: Record<string, unknown> = {
  uuid: SAMPLE_ID,
  'date-time': '2027-01-08T12:00:00.000Z',
};
const VALUES_BY_TYPE: Record<string, unknown> = { string: 'Sample', integer: 1, number: 1, boolean: false };

function createValue(schema: Schema): unknown {
  if (schema.$ref) return createSample(path.basename(schema.$ref));
  if (schema.allOf) return Object.assign({}, ...schema.allOf.map(createValue));
  const [firstAlternative] = schema.anyOf ?? schema.oneOf ?? [];
  if (firstAlternative) return createValue(firstAlternative);
  if (schema.enum) return schema.enum[0];
  if (schema.items) return [createValue(schema.items)];
  if (schema.properties) {
    return Object.fromEntries(
      Object.entries(schema.properties).map(([name, field]) => [
        name,
        name in VALUES_BY_FIELD ? VALUES_BY_FIELD[name] : createValue(field),
      ]),
    );
  }
  return VALUES_BY_FORMAT[schema.format ?? ''] ?? VALUES_BY_TYPE[[schema.type ?? []].flat()[0] ?? ''] ?? null;
}

/** `schemaName` is a component of the API description, such as "Pin". */
export function createSample(schemaName: string): unknown {
  return createValue(document.components.schemas[schemaName] ?? {});
}

export async function fetchSampleResponse(input: RequestInfo | URL): Promise<Response> {
  const { url, method } = input as Request;
  const { pathname } = new URL(url);
  const route =
    document.paths[pathname] ??
    Object.entries(document.paths).find(([pattern]) =>
      new RegExp(`^${pattern.replace(/{\w+}/g, '[^/]+')}$`).test(pathname),
    )?.[1];
  const operation = route?.[method.toLowerCase()];
  if (!operation) throw new Error(`The API has no route ${method} ${pathname}.`);
  const schema = operation.responses[200]?.content?.['application/json']?.schema;
  return schema ? new Response(JSON.stringify(createValue(schema))) : new Response(null, { status: 204 });
}
