import { useServices } from '../../services/context';
import { showToast } from '../../store/toastStore';
import { useAsyncAction } from '../ui/QueryState';

/** Returns `[isPicking, pickFile]`. `onPick(file)` is not called if the editor cancels. */
export function usePickSpreadsheet(onPick) {
  const { filePicker } = useServices();
  return useAsyncAction(async () => {
    const file = await filePicker.pickSpreadsheet().catch(() => {
      showToast({ message: "That file couldn't be opened. Choose it again.", isError: true });
    });
    if (file) onPick(file);
  });
}
