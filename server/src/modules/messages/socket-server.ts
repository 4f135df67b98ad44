// Accepts WebSockets at /socket, and forwards the events of every server process to this one's sockets.
import { type IncomingMessage, type Server, STATUS_CODES } from 'node:http';
import type { Duplex } from 'node:stream';
import pLimit from 'p-limit';
import { type WebSocket, WebSocketServer } from 'ws';
import type { Dependencies } from '../../dependencies.ts';
import { LIMITS } from '../../limits.ts';
import { findSessionUser } from '../auth/find-session-user.ts';
import { type SocketEvent, subscribeToEvents } from './event-channel.ts';
import { findMessage } from './load-messages.ts';
import { CLOSE_CODES, sendFrame, serveConnection } from './socket-connection.ts';

const SOCKET_PATH = '/socket';
/** A client offers two subprotocols: this one, and its session token. */
const SUBPROTOCOL = 'lanyard';
const MAX_SOCKETS_PER_USER = 20;

interface Connection {
  socket: WebSocket;
  sessionId: string;
}

function readToken({ headers }: IncomingMessage): string | undefined {
  const [subprotocol, token] = headers['sec-websocket-protocol']?.split(/, */) ?? [];
  return subprotocol === SUBPROTOCOL ? token : undefined;
}

function refuseUpgrade(stream: Duplex, status: number): void {
  stream.end(`HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nConnection: close\r\n\r\n`, () =>
    stream.destroy(),
  );
}

export async function startSocketServer(dependencies: Dependencies, httpServer: Server) {
  const { database, logger } = dependencies;
  const sockets = new WebSocketServer({
    noServer: true,
    maxPayload: LIMITS.socketFrameBytes,
    handleProtocols: () => SUBPROTOCOL,
  });
  const connectionsByUserId = new Map<string, Connection[]>();
  const listConnections = (userId: string) => connectionsByUserId.get(userId) ?? [];
  const deliveryQueue = pLimit(1);
  let isListening = false;

  async function deliverEvent(event: SocketEvent): Promise<void> {
    if (event.type === 'message') {
      const recipients = event.userIds.flatMap(listConnections);
      const message = recipients.length > 0 && (await findMessage(database, event.messageId));
      if (message) for (const { socket } of recipients) sendFrame(socket, { type: 'message', ...message });
      return;
    }
    for (const { socket, sessionId } of listConnections(event.userId)) {
      if (event.type === 'read') sendFrame(socket, event);
      else if (sessionId === event.sessionId) socket.close(CLOSE_CODES.sessionRevoked);
    }
  }

  /** A device that reconnects fetches whatever it missed. */
  function disconnectAll(): void {
    for (const socket of sockets.clients) socket.close(CLOSE_CODES.serviceRestart);
  }

  async function upgradeRequest(request: IncomingMessage, stream: Duplex, head: Buffer): Promise<void> {
    if (request.url !== SOCKET_PATH) return refuseUpgrade(stream, 404);
    const token = readToken(request);
    const user = token ? await findSessionUser(database, token) : null;
    if (!token || !user?.handle) return refuseUpgrade(stream, 401);
    if (!isListening) return refuseUpgrade(stream, 503);
    if (listConnections(user.id).length >= MAX_SOCKETS_PER_USER) return refuseUpgrade(stream, 429);

    sockets.handleUpgrade(request, stream, head, (socket) => {
      connectionsByUserId.set(user.id, [...listConnections(user.id), { socket, sessionId: user.sessionId }]);
      socket.on('close', () => {
        const remaining = listConnections(user.id).filter((connection) => connection.socket !== socket);
        if (remaining.length > 0) connectionsByUserId.set(user.id, remaining);
        else connectionsByUserId.delete(user.id);
      });
      serveConnection(dependencies, socket, token);
    });
  }

  const unsubscribe = await subscribeToEvents(dependencies, {
    onEvent(event) {
      deliveryQueue(deliverEvent, event).catch((error: unknown) => {
        logger.warn({ error }, 'Socket event delivery failed');
        disconnectAll();
      });
    },
    onStatusChange(status) {
      isListening = status;
      if (!isListening) disconnectAll();
    },
  });

  httpServer.on('upgrade', (request: IncomingMessage, stream: Duplex, head: Buffer) => {
    stream.on('error', () => stream.destroy());
    upgradeRequest(request, stream, head).catch((error: unknown) => {
      logger.warn({ error }, 'Socket upgrade failed');
      refuseUpgrade(stream, 503);
    });
  });

  return {
    /** Call before closing the HTTP server, which waits for open sockets. */
    close: async () => {
      await unsubscribe();
      for (const socket of sockets.clients) socket.terminate();
    },
  };
}
