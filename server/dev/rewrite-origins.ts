// Makes the dev server's links work on whichever device asked: a phone cannot open `http://localhost`.
import type { MiddlewareHandler } from 'hono';

const TEXT_CONTENT_TYPE = /^(application\/json|text\/html)/;

/** Replaces each of `localOrigins` in a redirect, a page or a JSON body with the request's own origin. */
export function rewriteOrigins(localOrigins: string[]): MiddlewareHandler {
  return async (context, next) => {
    await next();
    const { origin } = new URL(context.req.url);
    const rewriteUrls = (text: string) =>
      localOrigins.reduce((result, localOrigin) => result.replaceAll(`${localOrigin}/`, `${origin}/`), text);

    const { headers, body } = context.res;
    const location = headers.get('Location');
    if (location) context.header('Location', rewriteUrls(location));
    if (body && TEXT_CONTENT_TYPE.test(headers.get('Content-Type') ?? '')) {
      context.res = new Response(rewriteUrls(await context.res.text()), context.res);
      context.header('Content-Length', undefined);
    }
  };
}
