import { useMutation, useQuery } from '@tanstack/react-query';

import { useAccount, useToday } from './contexts';
import { invalidateCatalogQueries } from './editor';
import { usePagedQuery } from './pages';
import { updateEditorRow } from '../api/editor';
import { fetchReviewItems, resolveFeedback } from '../api/review';

const REVIEW_KEY = ['editor', 'review'];

/** @param {'report' | 'suggestion' | 'unverified' | null} type Null lists every type. */
export function useReviewItems(type) {
  const { client } = useAccount();
  return usePagedQuery({
    queryKey: [...REVIEW_KEY, type],
    fetchPage: (cursor) => fetchReviewItems(client, { type, cursor }),
    staleTime: 0,
  });
}

/** The data has `reportCount`, `suggestionCount` and `unverifiedCount`. */
export function useReviewCounts() {
  const { client } = useAccount();
  return useQuery({
    queryKey: ['editor', 'reviewCounts'],
    queryFn: () => fetchReviewItems(client),
    staleTime: 0,
  });
}

function removeCachedItem(queryClient, itemId) {
  const removeItem = (page) => ({ ...page, items: page.items.filter(({ id }) => id !== itemId) });
  queryClient.setQueriesData(
    { queryKey: REVIEW_KEY },
    (data) => data && { ...data, pages: data.pages.map(removeItem) },
  );
}

/** Takes a review item. Resolves its feedback, or else records that its privilege was checked. */
export function useClearReviewItem() {
  const { client, queryClient } = useAccount();
  const today = useToday();
  return useMutation({
    mutationFn: ({ feedback, privilege }) =>
      feedback
        ? resolveFeedback(client, feedback.id)
        : updateEditorRow(client, 'privileges', privilege.id, {
            version: privilege.version,
            verificationDate: today,
          }),
    onSuccess: (_data, item) => removeCachedItem(queryClient, item.id),
    // After a version conflict, the refetch brings the row that the editor has to check.
    onSettled() {
      invalidateCatalogQueries(queryClient);
    },
  });
}
