// Selects what to show for one request: its data, its error, or a skeleton. A refetch never blanks the data.
import type { ReactNode } from 'react';
import { ErrorState } from './ErrorState';

interface QueryViewProps<Data> {
  query: { currentData?: Data; error?: unknown; isFetching: boolean; refetch: () => unknown };
  skeleton: ReactNode;
  /** What is being loaded, for the not-found state: "pin", "listing". */
  subject?: string;
  children: (data: Data) => ReactNode;
}

export function QueryView<Data>({ query, skeleton, subject, children }: QueryViewProps<Data>) {
  if (query.currentData !== undefined) return children(query.currentData);
  if (query.error && !query.isFetching)
    return <ErrorState error={query.error} onRetry={query.refetch} subject={subject} />;
  return skeleton;
}
