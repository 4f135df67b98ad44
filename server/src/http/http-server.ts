// Listens for HTTP requests, and closes without cutting off those in progress.
import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import { StartupError } from '../startup-error.ts';

const DRAIN_TIMEOUT_MS = 10_000;

export interface HttpServer {
  server: Server;
  port: number;
  /** Sets the handler. It is separate from listening, because an app's configuration can include the port. */
  serve: (app: { fetch: Parameters<typeof getRequestListener>[0] }) => void;
  close: () => Promise<void>;
}

export async function listenForHttp(port: number, hostname?: string): Promise<HttpServer> {
  const server = createServer();
  let setListener: (listener: ReturnType<typeof getRequestListener>) => void;
  const listenerPromise = new Promise<ReturnType<typeof getRequestListener>>(
    (resolve) => (setListener = resolve),
  );
  server.on(
    'request',
    (request, response) => void listenerPromise.then((listener) => listener(request, response)),
  );

  await once(server.listen(port, hostname), 'listening').catch((error: Error) => {
    throw new StartupError(`Cannot listen on PORT ${port}: ${error.message}`);
  });

  return {
    server,
    port: (server.address() as AddressInfo).port,
    serve: (app) => setListener(getRequestListener(app.fetch)),
    async close() {
      const timer = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);
      await once(server.close(), 'close');
      clearTimeout(timer);
    },
  };
}
