// Declares a route once: its OpenAPI description, access level, validation and handler.
import { type OpenAPIHono, type RouteConfig, z } from '@hono/zod-openapi';
import type { Context, MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import type { Dependencies } from '../dependencies.ts';
import { LIMITS } from '../limits.ts';
import type { SessionUser } from '../modules/auth/find-session-user.ts';
import { type Access, authenticate, refuseSuspended } from './authenticate.ts';
import { getClientIp } from './client-ip.ts';
import type { AppEnvironment } from './environment.ts';
import { ApiError, type ErrorCode, errorResponseSchema } from './errors.ts';
import { consumeRateLimit, type RateLimit } from './rate-limit.ts';

interface RouteRequest<RouteAccess extends Access, Params, Query, Body> {
  user: RouteAccess extends 'guest' ? SessionUser | null : SessionUser;
  params: Params;
  query: Query;
  body: Body;
  context: Context<AppEnvironment>;
}

interface RouteDefinition<RouteAccess extends Access, Params, Query, Body, Result> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** With OpenAPI placeholders: `/pins/{pinId}`. */
  path: string;
  operationId: string;
  summary: string;
  access: RouteAccess;
  /** Lets a suspended collector make this POST, PUT or PATCH, which concerns their own data or an open order. */
  allowsSuspended?: boolean;
  /** Counted per user, or per IP address for a guest. A signed-in write defaults to WRITE_RATE_LIMIT. */
  rateLimit?: RateLimit;
  params?: z.ZodObject & z.ZodType<Params>;
  query?: z.ZodObject & z.ZodType<Query>;
  /** A JSON body, or `imageFormSchema` or `spreadsheetFormSchema` for a multipart upload. */
  body?: z.ZodType<Body>;
  /** A JSON schema, which also strips undeclared fields. Without one, the route answers 204. */
  response?: z.ZodType<Result>;
  /** For a handler that returns its own Response, such as an image or a page. */
  responseMediaType?: string;
  handle: (
    dependencies: Dependencies,
    request: RouteRequest<RouteAccess, Params, Query, Body>,
  ) => Promise<NoInfer<Result> | Response> | Response;
}

export type Route = (app: OpenAPIHono<AppEnvironment>, tag: string) => void;

const createFileFormSchema = () => z.object({ file: z.file().openapi({ type: 'string', format: 'binary' }) });

export const imageFormSchema = createFileFormSchema();
export const spreadsheetFormSchema = createFileFormSchema();

const MULTIPART_OVERHEAD_BYTES = 16_384;
const WRITE_RATE_LIMIT: RateLimit = { name: 'writes', maxCount: 600, windowSeconds: 60 };

function limitBody(maxBytes: number, createError: () => ApiError): MiddlewareHandler {
  const limitStream = bodyLimit({
    maxSize: maxBytes,
    onError() {
      throw createError();
    },
  });
  return (context, next) => {
    // bodyLimit opens the body as a stream, which is slow and, after a refusal, breaks the connection's next request.
    if (context.req.header('Transfer-Encoding')) return limitStream(context, next);
    if (Number(context.req.header('Content-Length')) > maxBytes) throw createError();
    return next();
  };
}

function limitFileSize(maxBytes: number, code: ErrorCode): MiddlewareHandler {
  return limitBody(
    maxBytes + MULTIPART_OVERHEAD_BYTES,
    () => new ApiError(code, `file exceeds the limit of ${maxBytes} bytes`),
  );
}

const UPLOAD_LIMITS = new Map<unknown, MiddlewareHandler>([
  [imageFormSchema, limitFileSize(LIMITS.imageBytes, 'image_too_large')],
  [spreadsheetFormSchema, limitFileSize(LIMITS.collectionFileBytes, 'payload_too_large')],
]);

const limitJsonBody = limitBody(
  LIMITS.jsonBodyBytes,
  () => new ApiError('payload_too_large', `The body exceeds the limit of ${LIMITS.jsonBodyBytes} bytes`),
);

function limitRate(rateLimit: RateLimit): MiddlewareHandler<AppEnvironment> {
  return async (context, next) => {
    const { dependencies, user } = context.var;
    await consumeRateLimit(dependencies.database, rateLimit, user?.id ?? getClientIp(context));
    await next();
  };
}

function describeResponses(schema?: z.ZodType, mediaType?: string): RouteConfig['responses'] {
  const failure = { description: 'Error', content: { 'application/json': { schema: errorResponseSchema } } };
  if (!schema && !mediaType) return { 204: { description: 'Success' }, default: failure };
  const content = { [mediaType ?? 'application/json']: { schema: schema ?? z.string() } };
  return { 200: { description: 'Success', content }, default: failure };
}

export function defineRoute<RouteAccess extends Access, Params, Query, Body, Result = void>(
  definition: RouteDefinition<RouteAccess, Params, Query, Body, Result>,
): Route {
  const { method, path, operationId, summary, access, rateLimit, params, query, body, response } = definition;
  const isUpload = UPLOAD_LIMITS.has(body);
  const middleware: MiddlewareHandler<AppEnvironment>[] = [authenticate(access)];
  const createsContent = access === 'collector' && method !== 'get' && method !== 'delete';
  if (createsContent && !definition.allowsSuspended) middleware.push(refuseSuspended);
  if (rateLimit) middleware.push(limitRate(rateLimit));
  else if (method !== 'get' && access !== 'guest') middleware.push(limitRate(WRITE_RATE_LIMIT));
  if (method !== 'get') middleware.push(UPLOAD_LIMITS.get(body) ?? limitJsonBody);

  // Compiled on the first request, so that the routes that a process never serves cost it nothing.
  let compiledResponse: z.ZodType | undefined;

  async function handleRequest(context: Context<AppEnvironment>): Promise<Response> {
    // The validators have stored values of the declared schemas, which Hono's types cannot follow here.
    const readInput = (target: string): unknown => context.req.valid(target as never);
    const result = await definition.handle(context.var.dependencies, {
      user: context.var.user,
      params: readInput('param'),
      query: readInput('query'),
      body: readInput(isUpload ? 'form' : 'json'),
      context,
    } as RouteRequest<RouteAccess, Params, Query, Body>);
    if (result instanceof Response) return result;
    if (!response) return context.body(null, 204);
    compiledResponse ??= z.compile(response);
    return context.json(compiledResponse.parse(result) as object);
  }

  return (app, tag) => {
    const bodyMediaType = isUpload ? 'multipart/form-data' : 'application/json';
    const route: RouteConfig = {
      method,
      path,
      operationId,
      summary,
      tags: [tag],
      security: access === 'guest' ? [{}, { session: [] }] : [{ session: [] }],
      'x-access': access,
      middleware,
      request: {
        params,
        query,
        body: body && { required: true, content: { [bodyMediaType]: { schema: body } } },
      },
      responses: describeResponses(response, definition.responseMediaType),
    };
    app.openapi(route, handleRequest);
  };
}
