import { fetchCatalog } from '../api/catalog';

export const CATALOG_KEY = ['catalog'];

function mergeCatalog(previousCatalog, { cursor, organizationIds, organizations }) {
  const changedById = Object.fromEntries(organizations.map((item) => [item.id, item]));
  const entries = organizationIds.map((id) => [
    id,
    changedById[id] ?? previousCatalog.organizationById[id],
  ]);
  return { cursor, organizationById: Object.fromEntries(entries) };
}

/** The data is `{cursor, organizationById}`. Each fetch asks only for what has changed. */
export function buildCatalogQuery({ client, queryClient }) {
  return {
    queryKey: CATALOG_KEY,
    async queryFn() {
      const previousCatalog = queryClient.getQueryData(CATALOG_KEY);
      return mergeCatalog(previousCatalog, await fetchCatalog(client, previousCatalog?.cursor));
    },
    meta: { isPersisted: true },
  };
}
