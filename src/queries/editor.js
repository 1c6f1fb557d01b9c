import { useMutation, useQuery } from '@tanstack/react-query';

import { useAccount } from './contexts';
import { usePagedQuery } from './pages';
import {
  createEditorRow,
  fetchEditorRow,
  fetchEditorRows,
  fetchRowChanges,
  updateEditorRow,
  uploadLogo,
} from '../api/editor';

/** Other editors change rows at any time, and no cache of them outlives its screen. */
const UNCACHED_OPTIONS = { staleTime: 0, gcTime: 0 };

/** A catalog write can change any list of the editor area, and any that members see. */
export function invalidateCatalogQueries(queryClient) {
  return queryClient.invalidateQueries();
}

/** @param {{q?: string, orgId?: string, status?: string}} filters */
export function useEditorRows(resource, filters) {
  const { client } = useAccount();
  return usePagedQuery({
    queryKey: ['editor', resource, 'list', filters],
    fetchPage: (cursor) => fetchEditorRows(client, resource, { ...filters, cursor }),
    staleTime: 0,
    // An empty placeholder would claim that the new filters match nothing.
    placeholderData: (previousData, previousQuery) =>
      previousQuery?.queryKey[1] === resource && previousData?.pages[0].items.length > 0
        ? previousData
        : undefined,
  });
}

/** The query is disabled without an `id`. */
export function useEditorRow(resource, id) {
  const { client } = useAccount();
  return useQuery({
    queryKey: ['editor', resource, 'row', id],
    queryFn: () => fetchEditorRow(client, resource, id),
    enabled: Boolean(id),
    ...UNCACHED_OPTIONS,
  });
}

/** Lists who changed a row and when, newest first. */
export function useRowChanges(rowId) {
  const { client } = useAccount();
  return usePagedQuery({
    queryKey: ['editor', 'changes', rowId],
    fetchPage: (cursor) => fetchRowChanges(client, { rowId, cursor }),
    ...UNCACHED_OPTIONS,
  });
}

/** The variables are `{id, ...fields}` for a new row, or else `{id, version, ...changedFields}`. */
export function useSaveEditorRow(resource) {
  const { client, queryClient } = useAccount();
  return useMutation({
    mutationFn: ({ id, ...body }) =>
      body.version
        ? updateEditorRow(client, resource, id, body)
        : createEditorRow(client, resource, { id, ...body }),
    // A request without a response may have been committed, and a refused one may be out of date.
    onSettled() {
      invalidateCatalogQueries(queryClient);
    },
  });
}

/** Uploads the result of `pickImage()`. The data is null if the user cancels the picker. */
export function useUploadLogo(pickImage) {
  const { client } = useAccount();
  return useMutation({
    async mutationFn() {
      const file = await pickImage();
      return file && uploadLogo(client, file);
    },
  });
}

/** Returns a function that resolves with the newest `row`, and its `changes` since `version`. */
export function useFetchLatestRow(resource) {
  const { client } = useAccount();
  return async function fetchLatestRow({ id, version }) {
    const row = await fetchEditorRow(client, resource, id);
    const { items } = await fetchRowChanges(client, { rowId: id });
    return { row, changes: items.slice(0, row.version - version) };
  };
}
