// The lists of trade matches, tradable pins and trades as infinite queries.
import {
  generatedApi,
  type ListTradablePinsApiArg,
  type ListTradeMatchesApiArg,
  type ListTradesApiArg,
  type TradablePinPage,
  type TradeMatchPage,
  type TradePage,
} from './generated';
import { createPagedDefinition, type Cursor, type PagedArgs } from './paging';

export const {
  useTradeMatchPagesInfiniteQuery,
  useTradablePinPagesInfiniteQuery,
  useTradePagesInfiniteQuery,
} = generatedApi.injectEndpoints({
  endpoints: (build) => ({
    tradeMatchPages: build.infiniteQuery<TradeMatchPage, PagedArgs<ListTradeMatchesApiArg>, Cursor>(
      createPagedDefinition('social', (params: object) => ({ url: '/trade-matches', params })),
    ),
    tradablePinPages: build.infiniteQuery<TradablePinPage, PagedArgs<ListTradablePinsApiArg>, Cursor>(
      createPagedDefinition('trades', ({ collectorId, ...params }: { collectorId: string }) => ({
        url: `/collectors/${encodeURIComponent(collectorId)}/tradable-pins`,
        params,
      })),
    ),
    tradePages: build.infiniteQuery<TradePage, PagedArgs<ListTradesApiArg>, Cursor>(
      createPagedDefinition('trades', (params: object) => ({ url: '/trades', params })),
    ),
  }),
});
