import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, test, vi } from 'vitest';
import type { PushSender } from '../../adapters/push-sender.ts';
import type { Page } from '../../http/pagination.ts';
import { createCollector, type TestCollector } from '../../testing/fixtures.ts';
import { startTestServer } from '../../testing/test-server.ts';
import type { Activity } from './schemas.ts';
import { type NotificationEvent, sendNotification } from './send-notification.ts';
import { pushTokens } from './tables.ts';

const server = await startTestServer();
const actor = await createCollector(server, { displayName: 'Theo' });

async function createRecipient(deviceToken: string = randomUUID()) {
  const collector = await createCollector(server);
  await collector.put('/me/push-token', { platform: 'ios', token: deviceToken });
  return { ...collector, deviceToken };
}

async function notifyCollector({ id }: TestCollector, event: Partial<NotificationEvent> = {}) {
  const defaults = {
    recipientIds: [id],
    category: 'follower',
    actorId: actor.id,
    summary: 'followed you',
    path: '/',
  } satisfies NotificationEvent;
  await sendNotification(server.database, { ...defaults, ...event }, server.clock.now());
  await server.runDueJobs();
}

const listPushes = ({ deviceToken }: { deviceToken: string }) =>
  server.sentPushes.filter((push) => push.deviceToken === deviceToken);
const listActivity = async (collector: TestCollector) =>
  (await collector.get<Page<Activity>>('/activity')).body.items;

describe('push', () => {
  test('reaches the recipient’s device with the actor’s name', async () => {
    const recipient = await createRecipient();
    await notifyCollector(recipient);
    expect(listPushes(recipient)).toMatchObject([{ body: 'Theo followed you', path: '/' }]);
  });

  test('is not sent for a muted category', async () => {
    const recipient = await createRecipient();
    await recipient.put('/me/notification-preferences', { mutedCategories: ['follower'] });
    await notifyCollector(recipient);
    await notifyCollector(recipient, { category: 'order', summary: 'shipped your order' });
    expect(listPushes(recipient)).toMatchObject([{ body: 'Theo shipped your order' }]);
  });

  test('stops when the session is revoked', async () => {
    const recipient = await createRecipient();
    await recipient.delete('/auth/sessions/current');
    await notifyCollector(recipient);
    expect(listPushes(recipient)).toEqual([]);
  });

  test('stops for an account whose device another account has registered since', async () => {
    const earlier = await createRecipient();
    await createRecipient(earlier.deviceToken);
    await notifyCollector(earlier);
    expect(listPushes(earlier)).toEqual([]);
  });

  test('drops a token that the platform no longer knows', async () => {
    const recipient = await createRecipient();
    vi.spyOn(server.dependencies.pushSenders.ios as PushSender, 'send').mockResolvedValueOnce('unregistered');
    await notifyCollector(recipient);
    expect(await server.database.$count(pushTokens, eq(pushTokens.token, recipient.deviceToken))).toBe(0);
  });

  test('shortens a long preview without splitting an emoji', async () => {
    const recipient = await createRecipient();
    await notifyCollector(recipient, { preview: '🦉'.repeat(2000) });
    expect(listPushes(recipient)[0]?.body).toBe(`${'🦉'.repeat(140)}…`);
  });
});

describe('the activity list', () => {
  test('keeps an event of a muted category', async () => {
    const recipient = await createRecipient();
    await recipient.put('/me/notification-preferences', { mutedCategories: ['follower'] });
    await notifyCollector(recipient);
    expect(await listActivity(recipient)).toMatchObject([{ actor: { id: actor.id }, isRead: false }]);
  });

  test('has one entry per group, unread again after a new event', async () => {
    const recipient = await createRecipient();
    await notifyCollector(recipient, { groupKey: 'conversation', preview: 'first' });
    await recipient.delete('/activity/unread');
    await notifyCollector(recipient, { groupKey: 'conversation', preview: 'second' });
    expect(await listActivity(recipient)).toMatchObject([{ preview: 'second', isRead: false }]);
  });

  test('counts nothing as unread once it is marked as read', async () => {
    const recipient = await createRecipient();
    await notifyCollector(recipient);
    await recipient.delete('/activity/unread');
    expect((await recipient.get('/activity/unread')).body).toEqual({ count: 0 });
  });

  test('leaves out the collector’s own actions', async () => {
    await notifyCollector(actor);
    expect(await listActivity(actor)).toEqual([]);
  });
});
