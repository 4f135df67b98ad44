// Selects what to show for one request: its data, its error, or a skeleton. A refetch never blanks the data.
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { ErrorState } from './ErrorState';

interface QueryResult {
  currentData?: unknown;
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

interface QueryViewProps<Query extends QueryResult> {
  query: Query;
  skeleton: ReactNode;
  /** What is being loaded, for the not-found state: "pin", "listing". */
  subject?: string;
  children: (data: NonNullable<Query['currentData']>) => ReactNode;
}

export function QueryView<Query extends QueryResult>({
  query,
  skeleton,
  subject,
  children,
}: QueryViewProps<Query>) {
  if (query.currentData) return children(query.currentData);
  if (query.error && !query.isFetching)
    return (
      <ScrollView>
        <ErrorState error={query.error} onRetry={query.refetch} subject={subject} />
      </ScrollView>
    );
  return skeleton;
}
