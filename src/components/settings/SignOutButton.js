import { useState } from 'react';

import { useWaitingChanges } from '../../queries/connection';
import { useAccount } from '../../queries/contexts';
import { formatCount } from '../../text/counts';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { IconTile } from '../ui/IconTile';

export function SignOutButton() {
  const { signOut } = useAccount();
  const waitingCount = useWaitingChanges().length;
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        label="Sign out"
        onPress={waitingCount > 0 ? () => setIsConfirming(true) : signOut}
      />
      {isConfirming && waitingCount > 0 && (
        <ConfirmSheet
          leading={<IconTile icon="cloud-offline-outline" tone="warning" size={46} />}
          title="Sign out now?"
          subtitle={`${formatCount(waitingCount, 'change')} waiting to be sent`}
          message="What hasn't been sent stays on this phone until you sign in here again. Your other devices won't show it before then."
          confirmLabel="Sign out anyway"
          cancelLabel="Stay signed in"
          onConfirm={signOut}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
