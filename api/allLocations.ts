// Every trading location in one query, because the map and "Near me" work on the whole list.
import { generatedApi, type TradingLocation } from './generated';
import { fetchAllPages } from './paging';

export const { useAllLocationsQuery } = generatedApi.injectEndpoints({
  endpoints: (build) => ({
    allLocations: build.query<TradingLocation[], void>({
      queryFn: (_args, _api, _options, sendRequest) =>
        fetchAllPages<TradingLocation>(sendRequest, '/locations'),
      providesTags: ['locations'],
    }),
  }),
});
