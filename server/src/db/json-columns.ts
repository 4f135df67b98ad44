// Columns that PostgreSQL returns as JSON, which the driver parses several times faster than rows and SQL arrays.
import { type Column, type GetColumnData, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

type JsonColumn = Column & { dataType: 'string' | 'number' | 'boolean' | 'array' | 'json' };
type FieldValue<Field> =
  Field extends SQL<infer Value> ? Value : Field extends Column ? GetColumnData<Field> : never;

/** The keys of `fields` become part of the SQL text, so they must not come from a request. */
export function selectJsonObject<Fields extends Record<string, JsonColumn | SQL>>(
  fields: Fields,
): SQL<{ [Name in keyof Fields]: FieldValue<Fields[Name]> }> {
  const pairs = Object.entries(fields).map(([name, field]) => sql`${sql.raw(`'${name}'`)}, ${field}`);
  return sql`json_build_object(${sql.join(pairs, sql`, `)})`;
}

/** `subquery` selects one column. */
export function selectJsonArray<Item>(subquery: SQL): SQL<Item[]> {
  return sql`to_json(array(${subquery}))`;
}

/** A timestamp as `Date.toISOString` writes it. */
export function selectIsoTime(time: SQLWrapper): SQL<string> {
  return sql`to_char(${time} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
