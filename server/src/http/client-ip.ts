// Finds the client's IP address, trusting only the configured number of reverse proxies.
import type { Context } from 'hono';
import type { AppEnvironment } from './environment.ts';

export function getClientIp(context: Context<AppEnvironment>): string {
  const proxyCount = context.var.dependencies.config.TRUSTED_PROXY_COUNT;
  // Each proxy appends its peer's address, so earlier entries are whatever the client claimed.
  const forwardedIp =
    proxyCount > 0 ? context.req.header('X-Forwarded-For')?.split(',').at(-proxyCount) : undefined;
  return forwardedIp?.trim() ?? context.env.incoming.socket.remoteAddress ?? 'unknown';
}
