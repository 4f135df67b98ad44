// Writes server/openapi.json from the route definitions. It needs no database.
import { writeFile } from 'node:fs/promises';
import { createOpenApiDocument } from '../create-app.ts';

await writeFile(
  new URL('../../openapi.json', import.meta.url),
  `${JSON.stringify(createOpenApiDocument(), null, 2)}\n`,
);
