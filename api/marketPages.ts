// The market's lists as infinite queries.
import {
  generatedApi,
  type CommentPage,
  type Listing,
  type ListingPage,
  type ListListingsApiArg,
  type ListOrdersApiArg,
  type ListOwnListingsApiArg,
  type OrderPage,
} from './generated';
import { createPagedDefinition, fetchAllPages, type Cursor, type PagedArgs } from './paging';

const COMMENT_PAGE_SIZE = 10;

const defineMarketList = (url: string) =>
  createPagedDefinition('market', (params: object) => ({ url, params }));

export const {
  useListingPagesInfiniteQuery,
  useOwnListingPagesInfiniteQuery,
  useAllActiveOwnListingsQuery,
  useOrderPagesInfiniteQuery,
  useCommentPagesInfiniteQuery,
} = generatedApi.injectEndpoints({
  endpoints: (build) => ({
    listingPages: build.infiniteQuery<ListingPage, PagedArgs<ListListingsApiArg>, Cursor>(
      defineMarketList('/listings'),
    ),
    ownListingPages: build.infiniteQuery<ListingPage, PagedArgs<ListOwnListingsApiArg>, Cursor>(
      defineMarketList('/me/listings'),
    ),
    allActiveOwnListings: build.query<Listing[], void>({
      queryFn: (_args, _api, _options, sendRequest) =>
        fetchAllPages<Listing>(sendRequest, '/me/listings', { status: 'active' }),
      providesTags: ['market'],
    }),
    orderPages: build.infiniteQuery<OrderPage, PagedArgs<ListOrdersApiArg>, Cursor>(
      defineMarketList('/orders'),
    ),
    commentPages: build.infiniteQuery<CommentPage, { listingId: string }, Cursor>(
      createPagedDefinition('comments', ({ listingId }: { listingId: string }) => ({
        url: `/listings/${encodeURIComponent(listingId)}/comments`,
        params: { limit: COMMENT_PAGE_SIZE },
      })),
    ),
  }),
});
