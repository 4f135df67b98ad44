// A WebSocket client for tests, which records the frames that it receives.
import { once } from 'node:events';
import { vi } from 'vitest';
import { WebSocket } from 'ws';
import type { ClientFrame, ServerFrame } from '../schemas.ts';

export const WAIT_OPTIONS = { timeout: 15_000, interval: 10 };

/** Resolves once the server is ready, and rejects if it refuses the upgrade. */
export async function openTestSocket(serverUrl: string, token: string) {
  const socket = new WebSocket(`${serverUrl.replace('http', 'ws')}/socket`, ['lanyard', token]);
  const frames: ServerFrame[] = [];
  socket.on('message', (data: Buffer) => frames.push(JSON.parse(data.toString()) as ServerFrame));
  const closeCode = new Promise<number>((resolve) => socket.on('close', resolve));
  await once(socket, 'message');
  socket.on('error', () => socket.terminate());
  return {
    socket,
    frames,
    closeCode,
    sendMessage: (frame: Omit<ClientFrame, 'type'>) =>
      socket.send(JSON.stringify({ type: 'message', ...frame })),
    waitForFrame: (isMatch: (frame: ServerFrame) => boolean) =>
      vi.waitUntil(() => frames.find(isMatch), WAIT_OPTIONS),
  };
}
