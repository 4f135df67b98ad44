// Lists the operations of the OpenAPI description, for code that has to cover every route.
import { createOpenApiDocument } from '../create-app.ts';

export interface JsonSchema {
  $ref?: string;
  type?: string | string[];
  format?: string;
  enum?: unknown[];
  properties?: Record<string, JsonSchema>;
  required?: string[];
  items?: JsonSchema;
  anyOf?: JsonSchema[];
  oneOf?: JsonSchema[];
  allOf?: JsonSchema[];
  minimum?: number;
  maximum?: number;
  minLength?: number;
  maxLength?: number;
  maxItems?: number;
}

export interface ApiOperation {
  operationId: string;
  method: string;
  path: string;
  parameters?: { name: string; in: string; required?: boolean; schema: JsonSchema }[];
  requestBody?: { content: Record<string, { schema: JsonSchema } | undefined> };
}

const document = createOpenApiDocument();

export const API_SCHEMAS = document.components?.schemas as Record<string, JsonSchema>;

export const API_OPERATIONS = Object.entries(document.paths ?? {}).flatMap(([path, operationsByMethod]) =>
  Object.entries(operationsByMethod as Record<string, ApiOperation>).map(
    ([method, operation]): ApiOperation => ({ ...operation, method: method.toUpperCase(), path }),
  ),
);
