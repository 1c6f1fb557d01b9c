import { useServices } from '../../services/context';
import { showToast } from '../../store/toastStore';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';

/** A branch with its Directions button, for a `RowGroup`. */
export function BranchRow({ branch }) {
  const { map } = useServices();
  const openDirections = () =>
    map
      .openDirections(branch)
      .catch(() => showToast({ message: "Couldn't open a maps app.", isError: true }));
  return (
    <ListRow
      icon="storefront-outline"
      title={branch.name}
      subtitle={branch.address}
      trailing={
        <IconButton
          icon="navigate-outline"
          label={`Directions to ${branch.name}`}
          onPress={openDirections}
        />
      }
    />
  );
}
