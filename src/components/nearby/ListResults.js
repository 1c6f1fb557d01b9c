import { useState } from 'react';

import { BranchList } from './BranchList';
import { Screen } from '../ui/Screen';

/** The results on a phone that cannot show a map. */
export function ListResults({ query, originBar, header, emptyState }) {
  const [selectedEntry, setSelectedEntry] = useState(null);
  return (
    <Screen title="Nearby">
      <BranchList
        query={query}
        selectedId={selectedEntry?.id}
        onSelect={setSelectedEntry}
        header={
          <>
            {originBar}
            {header}
          </>
        }
        emptyState={emptyState}
      />
    </Screen>
  );
}
