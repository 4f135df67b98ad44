// Decides when cached responses are fetched again.
import { generatedApi } from './generated';

/** A thread has a tag of its own, so that marking it as read does not refetch its pages. */
export const apiWithThreadTag = generatedApi.enhanceEndpoints({ addTagTypes: ['thread'] });

export const { invalidateTags } = apiWithThreadTag.util;

/** Query options for data that other collectors change at any moment, such as stock and order status. */
export const ALWAYS_REFETCH = { refetchOnMountOrArgChange: true } as const;
