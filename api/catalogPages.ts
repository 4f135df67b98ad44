// The catalog's lists as infinite queries.
import {
  generatedApi,
  type CharacterPage,
  type ListCharactersApiArg,
  type ListPinsApiArg,
  type ListSeriesApiArg,
  type ListSetsApiArg,
  type Pin,
  type PinPage,
  type PinSetPage,
  type SeriesPage,
} from './generated';
import { LIMITS } from './generatedLimits';
import { createPagedDefinition, type Cursor, type PagedArgs } from './paging';

const defineCatalogList = (url: string) =>
  createPagedDefinition('catalog', (params: object) => ({ url, params }));

export const {
  usePinPagesInfiniteQuery,
  useSetPagesInfiniteQuery,
  useSeriesPagesInfiniteQuery,
  useCharacterPagesInfiniteQuery,
  useAllSetPinsQuery,
} = generatedApi.injectEndpoints({
  endpoints: (build) => ({
    pinPages: build.infiniteQuery<PinPage, PagedArgs<ListPinsApiArg>, Cursor>(defineCatalogList('/pins')),
    /** Follows the cursor to the end, because progress and Missing count the whole set. */
    allSetPins: build.query<Pin[], { setId: string }>({
      async queryFn({ setId }, _api, _options, sendRequest) {
        const pins: Pin[] = [];
        let cursor: string | undefined;
        do {
          const { data, error } = await sendRequest({
            url: '/pins',
            params: { setId, cursor, limit: LIMITS.pageSize },
          });
          if (error) return { error };
          const page = data as PinPage;
          pins.push(...page.items);
          cursor = page.nextCursor ?? undefined;
        } while (cursor);
        return { data: pins };
      },
      providesTags: ['catalog'],
    }),
    setPages: build.infiniteQuery<PinSetPage, PagedArgs<ListSetsApiArg>, Cursor>(defineCatalogList('/sets')),
    seriesPages: build.infiniteQuery<SeriesPage, PagedArgs<ListSeriesApiArg>, Cursor>(
      defineCatalogList('/series'),
    ),
    characterPages: build.infiniteQuery<CharacterPage, PagedArgs<ListCharactersApiArg>, Cursor>(
      defineCatalogList('/characters'),
    ),
  }),
});
