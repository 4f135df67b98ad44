// How listings, comments, profiles and locations are shown to a moderator and removed.
import { and, eq, isNull } from 'drizzle-orm';
import { defineStatement, type Placeholders } from '../../db/define-statement.ts';
import { isAnyId } from '../../db/queries.ts';
import { pins } from '../catalog/tables.ts';
import { applyListingEvent, lockOwnListing } from '../listings/change-listing-status.ts';
import { eraseComments } from '../listings/comments.ts';
import { comments, listings } from '../listings/tables.ts';
import { setLocationStatus } from '../locations/locations.ts';
import { tradingLocations } from '../locations/tables.ts';
import { getThumbnailUrl } from '../media/media-urls.ts';
import { clearProfileContent } from '../users/save-profile.ts';
import { users } from '../users/tables.ts';
import type { TargetHandler } from './target-handler.ts';

const selectListings = defineStatement((executor, { ids }: Placeholders<{ ids: string[] }>) => {
  const { id, description, photoUrls, sellerId, status } = listings;
  return executor
    .select({ id, description, photoUrls, sellerId, status, pinName: pins.name })
    .from(listings)
    .innerJoin(pins, eq(pins.id, listings.pinId))
    .where(isAnyId(id, ids));
});

export const listingTarget: TargetHandler = {
  async loadTargets(executor, ids) {
    const rows = await selectListings(executor, { ids });
    return rows.map(({ id, description, photoUrls, sellerId, status, pinName }) => ({
      id,
      title: pinName,
      text: description,
      imageUrl: photoUrls[0] ? getThumbnailUrl(photoUrls[0]) : null,
      path: `/listings/${id}`,
      ownerId: sellerId,
      decisions: status === 'removed' ? [] : ['remove'],
    }));
  },
  effects: {
    remove: async (transaction, { id, ownerId }, now) =>
      ownerId &&
      applyListingEvent(transaction, await lockOwnListing(transaction, ownerId, id), 'remove', now),
  },
};

export const commentTarget: TargetHandler = {
  async loadTargets(executor, ids) {
    const rows = await executor
      .select()
      .from(comments)
      .where(and(isAnyId(comments.id, ids), isNull(comments.deletedAt)));
    return rows.map(({ id, body, listingId, userId }) => ({
      id,
      title: 'Comment',
      text: body,
      imageUrl: null,
      path: `/listings/${listingId}`,
      ownerId: userId,
      decisions: ['remove'],
    }));
  },
  effects: { remove: (transaction, { id }, now) => eraseComments(transaction, eq(comments.id, id), now) },
};

export const profileTarget: TargetHandler = {
  async loadTargets(executor, ids) {
    const rows = await executor
      .select()
      .from(users)
      .where(and(isAnyId(users.id, ids), isNull(users.deletedAt)));
    return rows.map(({ id, displayName, bio, avatarUrl }) => ({
      id,
      title: displayName ?? '',
      text: bio,
      imageUrl: avatarUrl,
      path: `/collectors/${id}`,
      ownerId: id,
      decisions: ['remove'],
    }));
  },
  effects: { remove: (transaction, { id }) => clearProfileContent(transaction, id) },
};

export const locationTarget: TargetHandler = {
  async loadTargets(executor, ids) {
    const rows = await executor
      .select()
      .from(tradingLocations)
      .where(and(isAnyId(tradingLocations.id, ids), eq(tradingLocations.status, 'approved')));
    return rows.map(({ id, name, hoursNote, pinsNote, suggestedBy }) => ({
      id,
      title: name,
      text: [hoursNote, pinsNote].filter(Boolean).join('\n'),
      imageUrl: null,
      path: `/map?locationId=${id}`,
      ownerId: suggestedBy,
      decisions: ['remove'],
    }));
  },
  effects: { remove: (transaction, { id }) => setLocationStatus(transaction, id, 'approved', 'rejected') },
};
