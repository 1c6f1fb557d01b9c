import { AppText } from './AppText';
import { Button } from './Button';
import { ErrorBanner } from './ErrorBanner';
import { Sheet } from './Sheet';

/** Asks before a destructive action. `message` names what will be lost. */
export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isLoading = false,
  errorMessage,
  onConfirm,
  onClose,
  ...sheetProps
}) {
  return (
    <Sheet onClose={onClose} {...sheetProps}>
      <AppText color="secondary">{message}</AppText>
      <ErrorBanner message={errorMessage} />
      <Button
        variant="destructive"
        label={confirmLabel}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button variant="secondary" label={cancelLabel} onPress={onClose} />
    </Sheet>
  );
}
