import { useServices } from '../../services/context';
import { showToast } from '../../store/toastStore';

/** Returns a function that opens a branch in the phone's maps app, or shows why it cannot. */
export function useOpenDirections() {
  const { map } = useServices();
  return (branch) =>
    map
      .openDirections(branch)
      .catch(() => showToast({ message: "Couldn't open a maps app.", isError: true }));
}
