// Browsing and managing listings, their comments and shipping fees.
import { z } from '@hono/zod-openapi';
import { defineRoute } from '../../http/define-route.ts';
import { pageQuerySchema } from '../../http/pagination.ts';
import { idSchema } from '../../http/schemas.ts';
import { changeListingStatus } from './change-listing-status.ts';
import { createComment, deleteComment, listComments } from './comments.ts';
import { getListingDetail } from './get-listing-detail.ts';
import { listListings, listOwnListings } from './list-listings.ts';
import { renderListingPage } from './render-listing-page.ts';
import { createListing, updateListing } from './save-listing.ts';
import * as schemas from './schemas.ts';
import { getSellerSettings, saveShippingFees } from './shipping.ts';

export const listingRoutes = [
  defineRoute({
    method: 'get',
    path: '/listings',
    operationId: 'listListings',
    summary: 'List or search active listings',
    access: 'guest',
    query: schemas.listingQuerySchema,
    response: schemas.listingPageSchema,
    handle: ({ database }, { user, query }) => listListings(database, user, query),
  }),
  defineRoute({
    method: 'get',
    path: '/me/listings',
    operationId: 'listOwnListings',
    summary: 'List my listings',
    access: 'collector',
    query: schemas.ownListingQuerySchema,
    response: schemas.listingPageSchema,
    handle: ({ database }, { user, query }) => listOwnListings(database, user.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/listings/{listingId}',
    operationId: 'getListing',
    summary: 'Get a listing',
    access: 'guest',
    params: schemas.listingParamsSchema,
    response: schemas.listingDetailSchema,
    handle: (dependencies, { user, params }) => getListingDetail(dependencies, user?.id, params.listingId),
  }),
  defineRoute({
    method: 'post',
    path: '/listings',
    operationId: 'createListing',
    summary: 'List a pin that I own',
    access: 'collector',
    rateLimit: { name: 'listings', maxCount: 300, windowSeconds: 3_600 },
    body: schemas.listingInputSchema,
    response: schemas.listingSchema,
    handle: (dependencies, { user, body }) => createListing(dependencies, user.id, body),
  }),
  defineRoute({
    method: 'put',
    path: '/listings/{listingId}',
    operationId: 'updateListing',
    summary: 'Edit my listing',
    access: 'collector',
    params: schemas.listingParamsSchema,
    body: schemas.listingInputSchema,
    response: schemas.listingSchema,
    handle: (dependencies, { user, params, body }) =>
      updateListing(dependencies, user.id, params.listingId, body),
  }),
  defineRoute({
    method: 'put',
    path: '/listings/{listingId}/status',
    operationId: 'setListingStatus',
    summary: 'Pause or resume my listing',
    access: 'collector',
    params: schemas.listingParamsSchema,
    body: z.object({ status: z.enum(['active', 'paused']) }),
    handle: (dependencies, { user, params, body }) =>
      changeListingStatus(
        dependencies,
        user.id,
        params.listingId,
        body.status === 'paused' ? 'pause' : 'resume',
      ),
  }),
  defineRoute({
    method: 'delete',
    path: '/listings/{listingId}',
    operationId: 'deleteListing',
    summary: 'Remove my listing',
    access: 'collector',
    params: schemas.listingParamsSchema,
    handle: (dependencies, { user, params }) =>
      changeListingStatus(dependencies, user.id, params.listingId, 'remove'),
  }),
  defineRoute({
    method: 'get',
    path: '/me/seller-settings',
    operationId: 'getSellerSettings',
    summary: 'Get my shipping fees and whether I can sell',
    access: 'collector',
    response: schemas.sellerSettingsSchema,
    handle: (dependencies, { user }) => getSellerSettings(dependencies, user.id),
  }),
  defineRoute({
    method: 'put',
    path: '/me/shipping',
    operationId: 'saveShippingFees',
    summary: 'Set my shipping fees',
    access: 'collector',
    body: schemas.shippingFeesSchema,
    handle: ({ database }, { user, body }) => saveShippingFees(database, user.id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/share/listings/{listingId}',
    operationId: 'getListingPage',
    summary: "Get the page behind a listing's link",
    access: 'guest',
    params: schemas.listingParamsSchema,
    responseMediaType: 'text/html',
    handle: (dependencies, { params }) => renderListingPage(dependencies, params.listingId),
  }),
];

export const commentRoutes = [
  defineRoute({
    method: 'get',
    path: '/listings/{listingId}/comments',
    operationId: 'listComments',
    summary: "List a listing's comments",
    access: 'guest',
    params: schemas.listingParamsSchema,
    query: pageQuerySchema,
    response: schemas.commentPageSchema,
    handle: ({ database }, { user, params, query }) =>
      listComments(database, user?.id, params.listingId, query),
  }),
  defineRoute({
    method: 'post',
    path: '/listings/{listingId}/comments',
    operationId: 'createComment',
    summary: 'Comment on a listing',
    access: 'collector',
    rateLimit: { name: 'comments', maxCount: 20, windowSeconds: 60 },
    params: schemas.listingParamsSchema,
    body: schemas.commentInputSchema,
    response: schemas.commentSchema,
    handle: (dependencies, { user, params, body }) =>
      createComment(dependencies, user.id, params.listingId, body.body),
  }),
  defineRoute({
    method: 'delete',
    path: '/comments/{commentId}',
    operationId: 'deleteComment',
    summary: 'Delete my comment',
    access: 'collector',
    params: z.object({ commentId: idSchema }),
    handle: (dependencies, { user, params }) => deleteComment(dependencies, user.id, params.commentId),
  }),
];
