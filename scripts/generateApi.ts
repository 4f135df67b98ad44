// Generates the app's API client and input limits from server/openapi.json.
import { generateEndpoints } from '@rtk-query/codegen-openapi';
import { readFileSync, writeFileSync } from 'node:fs';
import { format, resolveConfig } from 'prettier';

const SCHEMA_FILE = 'server/openapi.json';
const LIMITS_FILE = 'api/generatedLimits.ts';

async function writeLimits(): Promise<void> {
  const document = JSON.parse(readFileSync(SCHEMA_FILE, 'utf8')) as { info: { 'x-limits': unknown } };
  const source = `// Generated from ${SCHEMA_FILE} by \`npm run generate:api\`.
export const LIMITS = ${JSON.stringify(document.info['x-limits'], null, 2)} as const;`;
  writeFileSync(
    LIMITS_FILE,
    await format(source, { ...(await resolveConfig(LIMITS_FILE)), filepath: LIMITS_FILE }),
  );
}

async function generateApi(): Promise<void> {
  await generateEndpoints({
    schemaFile: SCHEMA_FILE,
    apiFile: './api/baseApi.ts',
    apiImport: 'baseApi',
    outputFile: 'api/generated.ts',
    exportName: 'generatedApi',
    hooks: true,
    tag: true,
    encodePathParams: true,
  });
  await writeLimits();
}

void generateApi();
