import { useOpenDirections } from '../nearby/useOpenDirections';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';

/** A branch with its Directions button, for a `RowGroup`. */
export function BranchRow({ branch }) {
  const openDirections = useOpenDirections();
  return (
    <ListRow
      icon="storefront-outline"
      title={branch.name}
      subtitle={branch.address}
      trailing={
        <IconButton
          icon="navigate-outline"
          label={`Directions to ${branch.name}`}
          onPress={() => openDirections(branch)}
        />
      }
    />
  );
}
