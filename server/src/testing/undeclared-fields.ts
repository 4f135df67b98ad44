// Compares a JSON value with its schema in openapi.json, and lists the fields that the schema does not declare.
export interface JsonSchema {
  $ref?: string;
  enum?: string[];
  properties?: Record<string, JsonSchema>;
  additionalProperties?: JsonSchema | boolean;
  items?: JsonSchema;
  allOf?: JsonSchema[];
  anyOf?: JsonSchema[];
  oneOf?: JsonSchema[];
}

/** A field counts as declared if any branch of a union declares it. Returns paths such as `.items.0.email`. */
export function listUndeclaredFields(
  value: unknown,
  schema: JsonSchema,
  components: Record<string, JsonSchema>,
): string[] {
  function expandSchema(current: JsonSchema): JsonSchema[] {
    const referenced = components[current.$ref?.split('/').at(-1) ?? ''];
    const branches = [referenced, current.allOf, current.anyOf, current.oneOf].flatMap(
      (branch) => branch ?? [],
    );
    return [current, ...branches.flatMap(expandSchema)];
  }

  if (typeof value !== 'object' || value === null) return [];
  const branches = expandSchema(schema);
  return Object.entries(value).flatMap(([key, child]) => {
    const anyOf = branches.flatMap(({ items, properties, additionalProperties }) => {
      const declared = Array.isArray(value) ? items : (properties?.[key] ?? additionalProperties);
      return typeof declared === 'object' ? declared : [];
    });
    const paths = anyOf.length === 0 ? [''] : listUndeclaredFields(child, { anyOf }, components);
    return paths.map((path) => `.${key}${path}`);
  });
}
