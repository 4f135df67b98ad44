// Builds infinite queries over the API's paged lists, which the generator does not emit.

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
