import { BranchCard } from './BranchCard';
import { List } from '../ui/List';

/** `query` comes from `useNearbyBranches`. Other props go to `List`. */
export function BranchList({ query, selectedId, onSelect, ...listProps }) {
  return (
    <List
      query={query}
      items={query.entries}
      extraData={selectedId}
      renderItem={({ item }) => (
        <BranchCard entry={item} isSelected={item.id === selectedId} onSelect={onSelect} />
      )}
      {...listProps}
    />
  );
}
