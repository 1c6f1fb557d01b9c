/** Asks before a screen or a sheet closes on input that was not saved. */
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Sheet } from '../ui/Sheet';

function DiscardSheet({
  title = 'Discard changes?',
  message = "What you entered hasn't been saved.",
  onDiscard,
  onClose,
}) {
  return (
    <ConfirmSheet
      title={title}
      message={message}
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}

/** Put it in a screen. While `isActive`, Back, the swipe and the system button all ask first. */
export function UnsavedInputGuard({ isActive, title, message }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return (
    <DiscardSheet
      title={title}
      message={message}
      onDiscard={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}

/** A `Sheet` that asks before it calls `onClose` while `isDirty`. */
export function FormSheet({ isDirty, onClose, ...sheetProps }) {
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Sheet
        hasUnsavedInput={isDirty}
        onClose={isDirty ? () => setIsAsking(true) : onClose}
        {...sheetProps}
      />
      {isAsking && <DiscardSheet onDiscard={onClose} onClose={() => setIsAsking(false)} />}
    </>
  );
}
