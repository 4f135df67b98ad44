// The community's lists as infinite queries.
import { apiWithThreadTag } from './cache';
import {
  type CollectorPage,
  type ConversationPage,
  type FeedPage,
  type ListCollectorsApiArg,
  type ListFollowsApiArg,
  type ListPublicBoardsApiArg,
  type ListSharedPinsApiArg,
  type MessagePage,
  type PublicBoardPage,
  type SharedPinPage,
  type TraderPage,
} from './generated';
import { createPagedDefinition, type Cursor, type PagedArgs } from './paging';

const defineSocialList = (url: string) =>
  createPagedDefinition('social', (params: object | void) => ({ url, params: params ?? {} }));

const defineCollectorList = (list: string) =>
  createPagedDefinition('social', ({ collectorId, ...params }: { collectorId: string }) => ({
    url: `/collectors/${encodeURIComponent(collectorId)}/${list}`,
    params,
  }));

const communityApi = apiWithThreadTag.injectEndpoints({
  endpoints: (build) => ({
    feedPages: build.infiniteQuery<FeedPage, void, Cursor>(defineSocialList('/feed')),
    collectorPages: build.infiniteQuery<CollectorPage, PagedArgs<ListCollectorsApiArg>, Cursor>(
      defineSocialList('/collectors'),
    ),
    blockedPages: build.infiniteQuery<CollectorPage, void, Cursor>(defineSocialList('/me/blocks')),
    publicBoardPages: build.infiniteQuery<PublicBoardPage, PagedArgs<ListPublicBoardsApiArg>, Cursor>(
      defineSocialList('/boards'),
    ),
    followPages: build.infiniteQuery<CollectorPage, PagedArgs<ListFollowsApiArg>, Cursor>(
      defineCollectorList('follows'),
    ),
    sharedPinPages: build.infiniteQuery<SharedPinPage, PagedArgs<ListSharedPinsApiArg>, Cursor>(
      defineCollectorList('pins'),
    ),
    traderPages: build.infiniteQuery<TraderPage, string, Cursor>(
      createPagedDefinition('social', (pinId: string) => ({
        url: `/pins/${encodeURIComponent(pinId)}/traders`,
      })),
    ),
    conversationPages: build.infiniteQuery<ConversationPage, void, Cursor>(
      createPagedDefinition('messages', () => ({ url: '/conversations' })),
    ),
    messagePages: build.infiniteQuery<MessagePage, string, Cursor>(
      createPagedDefinition('thread', (conversationId: string) => ({
        url: `/conversations/${encodeURIComponent(conversationId)}/messages`,
      })),
    ),
  }),
});

export const {
  useFeedPagesInfiniteQuery,
  useCollectorPagesInfiniteQuery,
  useBlockedPagesInfiniteQuery,
  usePublicBoardPagesInfiniteQuery,
  useFollowPagesInfiniteQuery,
  useSharedPinPagesInfiniteQuery,
  useTraderPagesInfiniteQuery,
  useConversationPagesInfiniteQuery,
  useMessagePagesInfiniteQuery,
} = communityApi;
