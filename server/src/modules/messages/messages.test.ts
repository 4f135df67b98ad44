import { randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import { describe, expect, test, vi } from 'vitest';
import type { Page } from '../../http/pagination.ts';
import { LIMITS } from '../../limits.ts';
import { createCollector, createPin } from '../../testing/fixtures.ts';
import { startTestServer } from '../../testing/test-server.ts';
import { sessions } from '../auth/tables.ts';
import type { Activity } from '../notifications/schemas.ts';
import { createMarketFixtures } from '../orders/testing/market-fixtures.ts';
import type { Conversation, Message, ServerFrame } from './schemas.ts';
import { openTestSocket, WAIT_OPTIONS } from './testing/test-socket.ts';

const server = await startTestServer();

const isMessage = (frame: ServerFrame) => frame.type === 'message';
const isError = (frame: ServerFrame) => frame.type === 'error';

async function arrangeConversation() {
  const [sender, recipient] = await Promise.all([createCollector(server), createCollector(server)]);
  const { id } = (await sender.post<Conversation>('/conversations', { collectorId: recipient.id })).body;
  const path = `/conversations/${id}`;
  return {
    conversationId: id,
    path,
    sender,
    recipient,
    send: (input: object) => sender.post<Message>(`${path}/messages`, input),
    listMessages: async () => (await recipient.get<Page<Message>>(`${path}/messages`)).body.items,
    listInbox: async () => (await recipient.get<Page<Conversation>>('/conversations')).body.items,
    countUnread: async () => (await recipient.get<{ count: number }>('/me/unread-messages')).body.count,
  };
}

describe('conversations', () => {
  test('two collectors have one conversation, whoever starts it', async () => {
    const { conversationId, sender, recipient } = await arrangeConversation();
    expect((await recipient.post('/conversations', { collectorId: sender.id })).body).toMatchObject({
      id: conversationId,
    });
  });

  test('a conversation is listed from its first message', async () => {
    const { send, listInbox } = await arrangeConversation();
    expect(await listInbox()).toEqual([]);
    await send({ body: 'Hello' });
    expect(await listInbox()).toMatchObject([
      { unreadCount: 1, canSend: true, lastMessage: { body: 'Hello' } },
    ]);
  });

  test('nobody can message themselves', async () => {
    const collector = await createCollector(server);
    expect((await collector.post('/conversations', { collectorId: collector.id })).status).toBe(403);
  });

  test('reading up to a message leaves later ones unread', async () => {
    const { path, recipient, send, countUnread } = await arrangeConversation();
    for (const body of ['One', 'Two', 'Three']) await send({ body });
    await recipient.put(`${path}/read`, { sequence: 2 });
    expect(await countUnread()).toBe(1);
  });

  test('a conversation has one notification, which is read with it', async () => {
    const { path, recipient, send } = await arrangeConversation();
    const listActivity = async () => (await recipient.get<Page<Activity>>('/activity')).body.items;
    for (const body of ['One', 'Two']) await send({ body });
    expect(await listActivity()).toMatchObject([
      { category: 'message', preview: 'Two', path, isRead: false },
    ]);

    await recipient.put(`${path}/read`, { sequence: 2 });
    expect(await listActivity()).toMatchObject([{ isRead: true }]);
  });

  test('concurrent retries store one message', async () => {
    const { send, listMessages } = await arrangeConversation();
    const input = { clientId: randomUUID(), body: 'Hello' };
    const responses = await Promise.all([send(input), send(input), send(input)]);
    expect(responses.map(({ body }) => body.sequence)).toEqual([1, 1, 1]);
    expect(await listMessages()).toHaveLength(1);
  });

  test.each([
    ['an empty message', { body: ' ' }],
    ['an overlong message', { body: 'a'.repeat(LIMITS.messageLength + 1) }],
    ['a card of an unknown pin', { body: '', card: { type: 'pin', pinId: randomUUID() } }],
  ])('%s is refused', async (_name, input) => {
    expect((await (await arrangeConversation()).send(input)).error?.code).toBe('validation_failed');
  });

  test("a removed listing's card reveals nothing", async () => {
    const { send, listMessages } = await arrangeConversation();
    const listing = await createMarketFixtures(server).createListing();
    await send({ body: '', card: { type: 'listing', listingId: listing.id } });
    await listing.seller.delete(listing.path);
    expect((await listMessages())[0]?.card).toEqual({ type: 'unavailable' });
  });

  test('a block ends an existing conversation', async () => {
    const { sender, recipient, send, listInbox, countUnread } = await arrangeConversation();
    await send({ body: 'Hello' });
    await recipient.put(`/me/blocks/${sender.id}`);
    expect((await send({ body: 'Again' })).error?.code).toBe('collector_unavailable');
    expect([await listInbox(), await countUnread()]).toEqual([[], 0]);
  });
});

describe('socket', () => {
  test('a message frame reaches the other member with its card', async () => {
    const { conversationId, sender, recipient } = await arrangeConversation();
    const pin = await createPin(server);
    const recipientSocket = await openTestSocket(server.url, recipient.token);
    const senderSocket = await openTestSocket(server.url, sender.token);
    senderSocket.sendMessage({ conversationId, body: 'Look', card: { type: 'pin', pinId: pin.id } });
    expect(await recipientSocket.waitForFrame(isMessage)).toMatchObject({ body: 'Look', card: { pin } });
  });

  test('a message of 2,000 control characters fits a frame', async () => {
    const { conversationId, sender } = await arrangeConversation();
    const client = await openTestSocket(server.url, sender.token);
    client.sendMessage({ conversationId, body: '\u0001'.repeat(LIMITS.messageLength) });
    expect(await client.waitForFrame(isMessage)).toMatchObject({ sequence: 1 });
  });

  test("a frame for someone else's conversation is refused with its clientId", async () => {
    const { conversationId } = await arrangeConversation();
    const client = await openTestSocket(server.url, (await createCollector(server)).token);
    const clientId = randomUUID();
    client.sendMessage({ conversationId, clientId, body: 'Hello' });
    expect(await client.waitForFrame(isError)).toMatchObject({ clientId, code: 'not_found' });
  });

  test.each(['{', 'null', '{"type":"other"}'])('the frame %s is refused', async (text) => {
    const client = await openTestSocket(server.url, (await createCollector(server)).token);
    client.socket.send(text);
    expect(await client.waitForFrame(isError)).toMatchObject({ code: 'validation_failed' });
  });

  test('an oversized frame closes the socket', async () => {
    const client = await openTestSocket(server.url, (await createCollector(server)).token);
    client.socket.send('a'.repeat(LIMITS.socketFrameBytes + 1));
    expect(await client.closeCode).toBe(1009);
  });

  test('an unknown token is refused before the upgrade', async () => {
    await expect(openTestSocket(server.url, 'unknown')).rejects.toThrow('401');
  });

  test("deleting a session's row closes its socket", async () => {
    const { id, token } = await createCollector(server);
    const client = await openTestSocket(server.url, token);
    await server.database.delete(sessions).where(eq(sessions.userId, id));
    expect(await client.closeCode).toBe(4401);
  });

  test('losing the LISTEN connection closes sockets, and delivery resumes after a reconnect', async () => {
    const { recipient, send } = await arrangeConversation();
    const firstClient = await openTestSocket(server.url, recipient.token);
    await server.database.execute(sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and application_name = 'socket_events'`);
    expect(await firstClient.closeCode).toBe(1012);

    const secondClient = await vi.waitFor(() => openTestSocket(server.url, recipient.token), WAIT_OPTIONS);
    await send({ body: 'Back' });
    expect(await secondClient.waitForFrame(isMessage)).toMatchObject({ body: 'Back' });
  });
});
