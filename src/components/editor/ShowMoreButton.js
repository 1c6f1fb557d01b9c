import { Button } from '../ui/Button';
import { NextPageStatus } from '../ui/List';

/** Pages a `usePagedQuery` whose rows are not in a `List`. */
export function ShowMoreButton({ query }) {
  if (!query.hasNextPage || query.isFetchingNextPage || query.isFetchNextPageError) {
    return <NextPageStatus query={query} />;
  }
  return <Button variant="text" label="Show more" onPress={() => query.fetchNextPage()} />;
}
