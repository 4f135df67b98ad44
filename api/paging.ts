// Builds infinite queries over the API's paged lists, which the generator does not emit.
import type { BaseQueryFn, FetchArgs, FetchBaseQueryError } from '@reduxjs/toolkit/query';
import { LIMITS } from './generatedLimits';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export type Cursor = string | null;

/** The arguments of a generated list endpoint, less the cursor that the infinite query supplies. */
export type PagedArgs<Args> = Omit<Args, 'cursor'>;

export function createPagedDefinition<Args, Tag extends string>(
  tag: Tag,
  getRequest: (args: Args) => { url: string; params?: object },
) {
  return {
    infiniteQueryOptions: {
      initialPageParam: null as Cursor,
      getNextPageParam: (lastPage: Page<unknown>) => lastPage.nextCursor,
    },
    query: ({ queryArg, pageParam }: { queryArg: Args; pageParam: Cursor }) => {
      const { url, params } = getRequest(queryArg);
      return { url, params: { ...params, cursor: pageParam ?? undefined } };
    },
    providesTags: [tag],
  };
}

type SendRequest = (request: FetchArgs) => ReturnType<BaseQueryFn<FetchArgs, unknown, FetchBaseQueryError>>;

/** For a `queryFn` that needs a whole list: follows the cursor to its end. */
export async function fetchAllPages<Item>(sendRequest: SendRequest, url: string, params: object = {}) {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const { data, error } = await sendRequest({ url, params: { ...params, cursor, limit: LIMITS.pageSize } });
    if (error) return { error };
    const page = data as Page<Item>;
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return { data: items };
}
