// Searches every row of every table as text.
import type { TestServer } from '../../../testing/test-server.ts';

export async function findTablesContaining(server: TestServer, text: string): Promise<string[]> {
  const client = server.database.$client;
  const { rows } = await client.query<{ name: string }>(
    "select tablename as name from pg_tables where schemaname = 'public' order by 1",
  );
  const tableNames = [];
  for (const { name } of rows) {
    const { rowCount } = await client.query(
      `select from ${name} as entry where strpos(entry::text, $1) > 0`,
      [text],
    );
    if (rowCount) tableNames.push(name);
  }
  return tableNames;
}
