// Mounts the modules' routes, for serving and for the OpenAPI description.
import { randomUUID } from 'node:crypto';
import { OpenAPIHono } from '@hono/zod-openapi';
import { routePath } from 'hono/route';
import type { Dependencies } from './dependencies.ts';
import type { Route } from './http/define-route.ts';
import type { AppEnvironment } from './http/environment.ts';
import { ApiError, createValidationError } from './http/errors.ts';
import { handleError } from './http/handle-error.ts';
import { healthRoutes } from './http/health-routes.ts';
import { LIMITS } from './limits.ts';
import { accountDeletionRoutes } from './modules/account-deletion/routes.ts';
import { authRoutes } from './modules/auth/routes.ts';
import { cartRoutes } from './modules/cart/routes.ts';
import { catalogRoutes } from './modules/catalog/routes.ts';
import { commentRoutes, listingRoutes } from './modules/listings/routes.ts';
import { identityRoutes } from './modules/identities/routes.ts';
import { locationRoutes } from './modules/locations/routes.ts';
import { mediaRoutes } from './modules/media/routes.ts';
import { messageRoutes } from './modules/messages/routes.ts';
import { clientFrameSchema } from './modules/messages/schemas.ts';
import { orderRoutes, processorRoutes } from './modules/orders/routes.ts';
import { activityRoutes, pushRoutes } from './modules/notifications/routes.ts';
import { socialRoutes } from './modules/social/routes.ts';
import { sharePageRoutes } from './modules/social/share-pages.ts';
import { moderationRoutes } from './modules/moderation/routes.ts';
import { suggestionReviewRoutes, suggestionRoutes } from './modules/pin-suggestions/routes.ts';
import { spreadsheetRoutes } from './modules/spreadsheets/routes.ts';
import { ratingRoutes } from './modules/ratings/routes.ts';
import { tradeMatchRoutes, tradeRoutes } from './modules/trades/routes.ts';
import { userRoutes } from './modules/users/routes.ts';
import { syncRoutes } from './modules/sync/routes.ts';
import { scanRoutes } from './modules/scans/routes.ts';

type App = OpenAPIHono<AppEnvironment>;

const ROUTES_BY_TAG: Record<string, Route[]> = {
  health: healthRoutes,
  auth: authRoutes,
  identities: identityRoutes,
  users: userRoutes,
  media: mediaRoutes,
  catalog: catalogRoutes,
  // A write refetches the app's queries of the same tag, and stock ties these three together.
  market: [...listingRoutes, ...cartRoutes, ...orderRoutes],
  comments: commentRoutes,
  processor: processorRoutes,
  sync: syncRoutes,
  scans: scanRoutes,
  locations: locationRoutes,
  activity: activityRoutes,
  push: pushRoutes,
  spreadsheets: spreadsheetRoutes,
  suggestions: suggestionRoutes,
  moderation: [...moderationRoutes, ...suggestionReviewRoutes],
  deletion: accountDeletionRoutes,
  // Blocks and sharing settings change matches, and a rating changes a profile.
  social: [...socialRoutes, ...tradeMatchRoutes, ...ratingRoutes],
  trades: tradeRoutes,
  messages: messageRoutes,
  share: sharePageRoutes,
};

function createRouter(routesByTag: Record<string, Route[]>): App {
  const router = new OpenAPIHono<AppEnvironment>({
    defaultHook(result) {
      if (result.success) return;
      const { issues } = result.error;
      throw createValidationError(
        Object.fromEntries(
          issues.slice(0, 20).map(({ path, message }) => [path.join('.') || result.target, message]),
        ),
      );
    },
  });
  for (const [tag, routes] of Object.entries(routesByTag)) {
    for (const mountRoute of routes) mountRoute(router, tag);
  }
  return router;
}

/** `extraRoutes` are served like the others, and are not part of the API description. */
export function createApp(dependencies: Dependencies, extraRoutes: Route[] = []): App {
  const app = new OpenAPIHono<AppEnvironment>();
  app.use(async (context, next) => {
    const startTime = performance.now();
    const requestId = randomUUID();
    context.set('dependencies', dependencies);
    context.set('requestId', requestId);
    context.header('X-Content-Type-Options', 'nosniff');
    await next();
    // The route's pattern is logged in place of the URL, which can hold search text and handles.
    dependencies.logger.info({
      requestId,
      method: context.req.method,
      route: routePath(context),
      status: context.res.status,
      userId: context.var.user?.id,
      durationMs: Math.round(performance.now() - startTime),
    });
  });
  app.onError(handleError);
  app.notFound((context) => handleError(new ApiError('not_found', 'No route matches this request'), context));
  app.route('/', createRouter({ ...ROUTES_BY_TAG, extra: extraRoutes }));
  return app;
}

export function createOpenApiDocument() {
  const router = createRouter(ROUTES_BY_TAG);
  router.openAPIRegistry.registerComponent('securitySchemes', 'session', { type: 'http', scheme: 'bearer' });
  router.openAPIRegistry.register('ClientFrame', clientFrameSchema);
  return router.getOpenAPI31Document({
    openapi: '3.1.0',
    info: { title: 'Lanyard API', version: '1.0.0', 'x-limits': LIMITS },
  });
}
