// Requests that run while an account is being deleted. Its session is valid until the deletion commits.
import { expect, test } from 'vitest';
import { createCollector, createImage, createPin, type TestCollector } from '../../testing/fixtures.ts';
import { interleaveRequests } from '../../testing/table-lock.ts';
import { startTestServer } from '../../testing/test-server.ts';
import { storeUpload } from '../media/uploads.ts';
import { createMessage } from '../messages/testing/create-message.ts';
import { reports } from '../moderation/tables.ts';
import { createMarketFixtures } from '../orders/testing/market-fixtures.ts';
import { createSyncClient } from '../sync/testing/sync-client.ts';
import { findTablesContaining } from './testing/find-tables.ts';

const server = await startTestServer();
const market = createMarketFixtures(server);

/** The deletion stops at `tableName`, which by default is after it has deleted most of the account's rows. */
function sendDuringDeletion(
  account: TestCollector,
  sendRequest: () => Promise<{ status: number }>,
  tableName = 'trading_locations',
) {
  return interleaveRequests(server, tableName, () => account.delete('/me'), sendRequest);
}

test('a profile edit is refused, and does not restore the handle', async () => {
  const account = await createCollector(server);
  const profile = { handle: account.handle, displayName: 'Name', bio: '', country: 'US', avatarUrl: null };
  expect(await sendDuringDeletion(account, () => account.put('/me/profile', profile))).toEqual([204, 401]);
  expect(await findTablesContaining(server, account.handle)).toEqual([]);
});

test('a pushed note is deleted by the next scheduled run', async () => {
  const account = await createSyncClient(server);
  const { id: pinId } = await createPin(server);
  const mutations = [
    account.createMutation({ type: 'setNote', pinId, condition: 'new', note: account.handle }),
  ];
  await sendDuringDeletion(account, () => account.post('/sync/push', { mutations }));
  await server.runDueJobs();
  expect(await findTablesContaining(server, account.id)).toEqual(['users']);
});

test('a comment is erased by the next scheduled run', async () => {
  const account = await createCollector(server);
  const listing = await market.createListing();
  await sendDuringDeletion(account, () => account.post(`${listing.path}/comments`, { body: account.handle }));
  await server.runDueJobs();
  expect(await findTablesContaining(server, account.handle)).toEqual([]);
});

test('an upload that finishes after the deletion is deleted by the next scheduled run', async () => {
  const account = await createCollector(server);
  await account.delete('/me');
  await server.runDueJobs();
  await storeUpload(server.dependencies, account.id, await createImage().jpeg().toBuffer());
  await server.runDueJobs();
  expect(await findTablesContaining(server, account.id)).toEqual(['users']);
});

test('a message from the account does not deadlock with the deletion', async () => {
  const account = await createCollector(server);
  const { conversationId } = await createMessage(account, await createCollector(server), 'First');
  const sendMessage = () => account.post(`/conversations/${conversationId}/messages`, { body: 'Second' });
  expect(await sendDuringDeletion(account, sendMessage)).toEqual([204, 200]);
});

test('a decision on the account’s report does not deadlock with the deletion', async () => {
  const moderator = await createCollector(server, { role: 'moderator' });
  const { id, buyer } = await market.createOrder('shipped');
  await buyer.post('/reports', { targetType: 'order', targetId: id, reason: 'Not delivered' });
  const [report] = await server.database.select().from(reports);
  const decideReport = () =>
    moderator.post(`/moderation/reports/${report?.id}/decision`, { decision: 'refund' });
  expect(await sendDuringDeletion(buyer, decideReport, 'sessions')).toEqual([204, 204]);
});
