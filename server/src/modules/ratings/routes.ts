// My rating of the other side of a trade or an order.
import { defineRoute } from '../../http/define-route.ts';
import { getOwnRating, ratePartner } from './rate-partner.ts';
import { ownRatingSchema, ratingInputSchema, ratingSubjectSchema } from './schemas.ts';

export const ratingRoutes = [
  defineRoute({
    method: 'get',
    path: '/ratings/{subjectType}/{subjectId}',
    operationId: 'getOwnRating',
    summary: 'Get my rating for my trade or order',
    access: 'collector',
    params: ratingSubjectSchema,
    response: ownRatingSchema,
    handle: ({ database }, { user, params }) => getOwnRating(database, user.id, params),
  }),
  defineRoute({
    method: 'put',
    path: '/ratings/{subjectType}/{subjectId}',
    operationId: 'ratePartner',
    summary: 'Rate the other side of my completed trade or order, once',
    access: 'collector',
    params: ratingSubjectSchema,
    body: ratingInputSchema,
    handle: (dependencies, { user, params, body }) =>
      ratePartner(dependencies, user.id, params, body.isPositive),
  }),
];
