import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { expect, onTestFinished, test, vi } from 'vitest';
import type { Page } from '../../http/pagination.ts';
import { createCollector } from '../../testing/fixtures.ts';
import { startTestServer } from '../../testing/test-server.ts';
import type { Conversation, Message, ServerFrame } from './schemas.ts';
import { openTestSocket, WAIT_OPTIONS } from './testing/test-socket.ts';

const MESSAGE_COUNT = 40;

const server = await startTestServer();

async function startServerProcess() {
  const { DATABASE_URL, MEDIA_DIRECTORY } = server.dependencies.config;
  const child = fork('dev/main.ts', {
    execArgv: ['--import', 'tsx'],
    env: { ...process.env, DATABASE_URL, MEDIA_DIRECTORY, PORT: '0', SAMPLE_DATA: 'false' },
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  const kill = () => void child.kill('SIGKILL');
  onTestFinished(kill);
  const [{ url }] = (await once(child, 'message')) as [{ url: string }];
  return { url, kill };
}

const listClientIds = (frames: ServerFrame[]) =>
  frames.flatMap((frame) => (frame.type === 'message' ? frame.clientId : []));

test('killing one of two server processes mid-conversation leaves every message once and in order', async () => {
  const [sender, recipient] = await Promise.all([createCollector(server), createCollector(server)]);
  const conversationId = (await sender.post<Conversation>('/conversations', { collectorId: recipient.id }))
    .body.id;
  const [killedProcess, otherProcess] = await Promise.all([startServerProcess(), startServerProcess()]);
  const recipientSocket = await openTestSocket(otherProcess.url, recipient.token);
  const clientIds: string[] = Array.from({ length: MESSAGE_COUNT }, () => randomUUID());
  const listHistory = async () =>
    (await recipient.get<Page<Message>>(`/conversations/${conversationId}/messages?limit=100`)).body.items
      .map((message) => message.clientId)
      .reverse();

  const firstSocket = await openTestSocket(killedProcess.url, sender.token);
  firstSocket.socket.on('message', () => {
    if (new Set(listClientIds(firstSocket.frames)).size === 10) killedProcess.kill();
  });
  for (const clientId of clientIds) firstSocket.sendMessage({ conversationId, clientId, body: 'Hello' });
  await firstSocket.closeCode;
  const acknowledgedIds = [...new Set(listClientIds(firstSocket.frames))];
  expect(acknowledgedIds.length).toBeLessThan(MESSAGE_COUNT);
  expect((await listHistory()).slice(0, acknowledgedIds.length)).toEqual(acknowledgedIds);

  // The retry also repeats five acknowledged messages, as if their acknowledgements had been lost.
  const secondSocket = await openTestSocket((await startServerProcess()).url, sender.token);
  for (const clientId of clientIds.slice(acknowledgedIds.length - 5)) {
    secondSocket.sendMessage({ conversationId, clientId, body: 'Hello' });
  }
  await vi.waitUntil(() => listClientIds(recipientSocket.frames).length >= MESSAGE_COUNT, WAIT_OPTIONS);

  expect(await listHistory()).toEqual(clientIds);
  expect(listClientIds(recipientSocket.frames)).toEqual(clientIds);
}, 120_000);
