// The collector's scans as an infinite query.
import { generatedApi, type ScanPage } from './generated';
import { createPagedDefinition, type Cursor } from './paging';

export const { useScanPagesInfiniteQuery } = generatedApi.injectEndpoints({
  endpoints: (build) => ({
    scanPages: build.infiniteQuery<ScanPage, void, Cursor>(
      createPagedDefinition('scans', () => ({ url: '/scans' })),
    ),
  }),
});
