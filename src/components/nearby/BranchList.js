import { BranchCard } from './BranchCard';
import { BranchesErrorState } from './NoBranchesState';
import { List } from '../ui/List';

/** `query` comes from `useNearbyBranches`. Other props go to `List`. */
export function BranchList({ query, selectedId, onSelect, emptyState, ...listProps }) {
  const hasFailed = Boolean(query.error) && !query.entries;
  return (
    <List
      // `BranchesErrorState` shows the error of a first load.
      query={hasFailed ? { ...query, error: null } : query}
      items={hasFailed ? [] : query.entries}
      emptyState={hasFailed ? <BranchesErrorState query={query} /> : emptyState}
      extraData={selectedId}
      renderItem={({ item }) => (
        <BranchCard entry={item} isSelected={item.id === selectedId} onSelect={onSelect} />
      )}
      {...listProps}
    />
  );
}
