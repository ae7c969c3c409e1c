import type { ReactNode } from 'react';
import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';

interface QueryContentProps<TData> {
  query: { data: TData | undefined; isError: boolean; refetch: () => Promise<unknown> };
  children: (data: TData) => ReactNode;
}

/** Renders the loading and error states of `query`, or `children` with its data. */
export function QueryContent<TData>({ query, children }: QueryContentProps<TData>): ReactNode {
  if (query.isError) {
    return <ErrorState kind="loadFailed" onRetry={() => void query.refetch()} />;
  }
  return query.data === undefined ? <LoadingState /> : children(query.data);
}
