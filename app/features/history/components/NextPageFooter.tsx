import type { ReactElement } from 'react';

import { Button, Text } from '@/components';
import { type CachedPagesResult, useSyncStatus } from '@/data';

/** For `onEndReached`. After a failed request only the footer's button loads more. */
export function loadNextPage(pages: CachedPagesResult<unknown>): void {
  if (pages.hasNextPage && !pages.isFetching && !pages.error) void pages.fetchNextPage();
}

export function NextPageFooter({
  pages,
}: {
  pages: CachedPagesResult<unknown>;
}): ReactElement | null {
  const isOffline = useSyncStatus((status) => status.isOffline);
  if (!pages.hasNextPage) return null;
  if (isOffline) {
    return (
      <Text variant="secondary" className="py-4 text-center">
        Connect to load more.
      </Text>
    );
  }
  return (
    <Button
      label="Load more"
      variant="plain"
      isLoading={pages.isFetchingNextPage}
      onPress={() => void pages.fetchNextPage()}
    />
  );
}
