import { AppText } from '../ui/AppText';
import { QueryState } from '../ui/QueryState';
import { Sheet } from '../ui/Sheet';
import { Skeleton } from '../ui/Skeleton';

/** `terms` is undefined until `query` has fetched them. */
export function TermsSheet({ privilege, terms, query, onClose }) {
  return (
    <Sheet title="Full terms" subtitle={privilege.title} onClose={onClose}>
      {terms === undefined ? (
        <QueryState query={query} skeleton={<Skeleton rowCount={1} />} />
      ) : (
        <AppText selectable color="secondary">
          {terms || "No further terms are listed. The offer's page may have more."}
        </AppText>
      )}
    </Sheet>
  );
}
