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
import { createPagedDefinition, fetchAllPages, type Cursor, type PagedArgs } from './paging';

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
    /** Progress and Missing count the whole set. */
    allSetPins: build.query<Pin[], { setId: string }>({
      queryFn: (params, _api, _options, sendRequest) => fetchAllPages<Pin>(sendRequest, '/pins', params),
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
