import { useStateActions } from '../../queries/stateActions';
import { formatFullDate } from '../../text/dates';
import { ConfirmSheet } from '../ui/ConfirmSheet';

/** @param use An item of `listUses`. */
export function UndoUseSheet({ use: { benefit, event }, onClose }) {
  const { revertUse } = useStateActions();
  return (
    <ConfirmSheet
      title="Undo this use?"
      message={`“${benefit.privilege.title}” on ${formatFullDate(event.usageDate)} leaves your history and your savings.`}
      confirmLabel="Undo use"
      cancelLabel="Keep it"
      onConfirm={() => {
        revertUse(benefit.privilege, event);
        onClose();
      }}
      onClose={onClose}
    />
  );
}
