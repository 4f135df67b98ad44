// One collector's open socket: responds to its frames in order, and ends it when the device stops responding.
import pLimit from 'p-limit';
import type { WebSocket } from 'ws';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError, createValidationError } from '../../http/errors.ts';
import { idSchema } from '../../http/schemas.ts';
import { LIMITS } from '../../limits.ts';
import { findSessionUser } from '../auth/find-session-user.ts';
import { clientFrameSchema, type ServerFrame, serverFrameSchema } from './schemas.ts';
import { sendMessage } from './send-message.ts';

export const CLOSE_CODES = { policyViolation: 1008, serviceRestart: 1012, sessionRevoked: 4401 } as const;

const MAX_QUEUED_FRAME_COUNT = 200;

export function sendFrame(socket: WebSocket, frame: ServerFrame): void {
  socket.send(JSON.stringify(serverFrameSchema.parse(frame)));
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

async function handleFrame(
  dependencies: Dependencies,
  userId: string,
  content: unknown,
): Promise<ServerFrame> {
  try {
    const { data: frame, error } = clientFrameSchema.safeParse(content);
    if (error) {
      throw createValidationError(
        Object.fromEntries(error.issues.map(({ path, message }) => [path.join('.') || 'frame', message])),
      );
    }
    return { type: 'message', ...(await sendMessage(dependencies, userId, frame.conversationId, frame)) };
  } catch (error) {
    const clientId = idSchema.safeParse((content as { clientId?: unknown } | null)?.clientId).data;
    if (error instanceof ApiError)
      return { type: 'error', clientId, code: error.code, message: error.message };
    dependencies.logger.error({ error }, 'Socket frame failed');
    return { type: 'error', clientId, code: 'internal_error', message: 'Unexpected server error' };
  }
}

/** The socket must already receive events, so that no revocation falls between the check here and them. */
export function serveConnection(dependencies: Dependencies, socket: WebSocket, token: string): void {
  const queue = pLimit(1);

  function enqueueResponse(createResponse: (userId: string) => Promise<ServerFrame> | ServerFrame): void {
    queue(async () => {
      if (socket.readyState !== socket.OPEN) return;
      const user = await findSessionUser(dependencies.database, token);
      if (user) sendFrame(socket, await createResponse(user.id));
      else socket.close(CLOSE_CODES.sessionRevoked);
    }).catch((error: unknown) => {
      dependencies.logger.warn({ error }, 'Socket session check failed');
      socket.close(CLOSE_CODES.serviceRestart);
    });
  }

  let isResponsive = true;
  const heartbeatTimer = setInterval(() => {
    if (!isResponsive) return socket.terminate();
    isResponsive = false;
    socket.ping();
    // A device's WebSocket API does not expose pings, so it gets a frame too.
    sendFrame(socket, { type: 'heartbeat' });
  }, LIMITS.socketHeartbeatSeconds * 1_000);

  socket.on('pong', () => (isResponsive = true));
  socket.on('close', () => clearInterval(heartbeatTimer));
  socket.on('error', (error) => dependencies.logger.info({ error }, 'Socket failed'));
  socket.on('message', (data: Buffer) => {
    if (queue.pendingCount >= MAX_QUEUED_FRAME_COUNT) return socket.close(CLOSE_CODES.policyViolation);
    enqueueResponse((userId) => handleFrame(dependencies, userId, parseJson(data.toString())));
  });
  enqueueResponse(() => ({ type: 'ready' }));
}
