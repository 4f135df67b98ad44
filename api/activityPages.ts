// The activity list as an infinite query.
import { generatedApi, type ActivityPage } from './generated';
import { createPagedDefinition, type Cursor } from './paging';

export const { useActivityPagesInfiniteQuery } = generatedApi.injectEndpoints({
  endpoints: (build) => ({
    activityPages: build.infiniteQuery<ActivityPage, void, Cursor>(
      createPagedDefinition('activity', () => ({ url: '/activity' })),
    ),
  }),
});
