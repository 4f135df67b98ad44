// The moderators' queues and the collector's own pin suggestions, as infinite queries.
import {
  generatedApi,
  type AuditEntryPage,
  type PinSuggestionPage,
  type ReportPage,
  type TradingLocationPage,
} from './generated';
import { createPagedDefinition, type Cursor } from './paging';

const defineQueue = (url: string) => createPagedDefinition('moderation', () => ({ url }));

export const {
  useReportPagesInfiniteQuery,
  usePendingSuggestionPagesInfiniteQuery,
  usePendingLocationPagesInfiniteQuery,
  useAuditPagesInfiniteQuery,
  useMySuggestionPagesInfiniteQuery,
} = generatedApi
  .enhanceEndpoints({
    // A decision also changes what the moderator sees elsewhere in the app.
    endpoints: {
      updateLocation: { invalidatesTags: ['moderation', 'locations'] },
      reviewLocation: { invalidatesTags: ['moderation', 'locations'] },
      approveSuggestion: { invalidatesTags: ['moderation', 'catalog'] },
      decideReport: { invalidatesTags: ['moderation', 'locations', 'market'] },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      reportPages: build.infiniteQuery<ReportPage, void, Cursor>(defineQueue('/moderation/reports')),
      pendingSuggestionPages: build.infiniteQuery<PinSuggestionPage, void, Cursor>(
        defineQueue('/moderation/pin-suggestions'),
      ),
      pendingLocationPages: build.infiniteQuery<TradingLocationPage, void, Cursor>(
        defineQueue('/moderation/locations'),
      ),
      auditPages: build.infiniteQuery<AuditEntryPage, void, Cursor>(defineQueue('/moderation/audit-entries')),
      mySuggestionPages: build.infiniteQuery<PinSuggestionPage, void, Cursor>(
        createPagedDefinition('suggestions', () => ({ url: '/pin-suggestions' })),
      ),
    }),
  });
