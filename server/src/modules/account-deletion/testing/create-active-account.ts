// An account that has used every feature through the API, with its handle in everything that it wrote.
import { createCollector, createImage, createPin } from '../../../testing/fixtures.ts';
import type { TestResponse } from '../../../testing/test-client.ts';
import type { TestServer } from '../../../testing/test-server.ts';
import type { Page } from '../../../http/pagination.ts';
import { identities } from '../../identities/tables.ts';
import type { Upload } from '../../media/schemas.ts';
import { createMessage } from '../../messages/testing/create-message.ts';
import { ADDRESS, createMarketFixtures } from '../../orders/testing/market-fixtures.ts';
import { createPinDetails } from '../../pin-suggestions/testing/pin-details.ts';
import { createTradeFixtures } from '../../trades/testing/trade-fixtures.ts';

async function requireSuccess<Body>(request: Promise<TestResponse<Body>>): Promise<Body> {
  const { error, body } = await request;
  if (error) throw new Error(`Arranging the account failed: ${error.message}`);
  return body;
}

export async function createActiveAccount(server: TestServer) {
  const market = createMarketFixtures(server);
  const account = await market.createSeller();
  const { id, handle } = account;
  const [followedCollector, blockedCollector] = [
    await createCollector(server),
    await createCollector(server),
  ];
  const moderator = await createCollector(server, { role: 'moderator' });
  const photo = await createImage().jpeg().toBuffer();
  const avatarUrl = (await requireSuccess(account.upload<Upload>('/media', photo))).url;
  const suggestedPhotoUrl = (await requireSuccess(account.upload<Upload>('/media', photo))).url;
  const pinId = (await createPin(server)).id;

  await requireSuccess(
    account.put('/me/profile', { handle, displayName: handle, bio: handle, country: 'US', avatarUrl }),
  );
  await requireSuccess(server.guest.post('/auth/email-codes', { email: account.email }));
  await server.database.insert(identities).values({ provider: 'google', subject: handle, userId: id });
  await requireSuccess(account.put('/me/push-token', { platform: 'ios', token: handle }));
  await requireSuccess(account.put('/me/notification-preferences', { mutedCategories: ['follower'] }));
  await requireSuccess(account.patch('/me/sharing', { isCollectionShared: true, isWishlistShared: true }));

  const boardId = await account.createBoard(true, [pinId]);
  await account.push([
    { type: 'updateBoard', boardId, fields: { name: handle } },
    { type: 'setNote', pinId, condition: 'new', note: handle },
    { type: 'setWish', pinId, priority: 'grail' },
  ]);
  const scanId = (await requireSuccess(account.upload<{ id: string }>('/scans', photo))).id;

  const otherListing = await market.createListing({ quantity: 3 });
  await market.createOrder('shipped', await market.createListing({ seller: account, description: handle }));
  await market.createOrder('shipped', otherListing, account);
  await requireSuccess(account.put(`/cart/items/${otherListing.id}`, { quantity: 1 }));
  await requireSuccess(account.post(`${otherListing.path}/comments`, { body: handle }));
  await requireSuccess(
    account.post('/reports', { targetType: 'listing', targetId: otherListing.id, reason: `From ${handle}` }),
  );

  const { createTrade } = createTradeFixtures(server);
  const openTrade = await createTrade('in_progress', { proposer: account });
  await requireSuccess(account.put(`${openTrade.path}/address`, { address: { ...ADDRESS, name: handle } }));
  await requireSuccess(account.put(`${openTrade.path}/shipment`, { trackingNote: handle }));
  const completedTrade = await createTrade('completed', { recipient: account });
  for (const side of [account, completedTrade.proposer]) {
    await requireSuccess(side.put(`/ratings/trade/${completedTrade.id}`, { isPositive: true }));
  }

  await requireSuccess(account.put(`/me/following/${followedCollector.id}`));
  await requireSuccess(followedCollector.put(`/me/following/${id}`));
  await requireSuccess(account.put(`/me/blocks/${blockedCollector.id}`));
  await createMessage(account, followedCollector, handle);

  await requireSuccess(
    account.post('/locations', { name: handle, type: 'event', lat: 0, lng: 0, hoursNote: '', pinsNote: '' }),
  );
  await requireSuccess(
    account.post('/pin-suggestions', {
      photoUrl: suggestedPhotoUrl,
      details: createPinDetails('Contributed'),
    }),
  );
  const [suggestion] = (await account.get<Page<{ id: string }>>('/pin-suggestions')).body.items;
  await requireSuccess(moderator.post(`/moderation/pin-suggestions/${suggestion?.id}/approval`, {}));

  return { ...account, scanId, uploadUrls: [account.photoUrl, avatarUrl, suggestedPhotoUrl] };
}
