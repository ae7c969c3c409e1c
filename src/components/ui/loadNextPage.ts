import type { UseInfiniteQueryResult } from '@tanstack/react-query';

/** For a list's `onEndReached`. A fetch past the last page would render the list, which reaches its end again. */
export function loadNextPage({ hasNextPage, fetchNextPage }: UseInfiniteQueryResult): void {
  if (hasNextPage) {
    void fetchNextPage({ cancelRefetch: false });
  }
}
