import { useState } from 'react';

import { useBenefits } from '../../queries/benefits';
import { useDeleteAccount } from '../../queries/profile';
import { formatCount } from '../../text/counts';
import { describeError } from '../../text/errors';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

function DeleteDataSheet({ onClose }) {
  const deletion = useDeleteAccount();
  const membershipCount = useBenefits().data?.memberships.length;
  const organizations = membershipCount
    ? formatCount(membershipCount, 'organization')
    : 'organizations';
  return (
    <ConfirmSheet
      leading={<IconTile icon="trash-outline" tone="urgent" size={46} />}
      title="Delete your data?"
      subtitle="This can't be undone."
      message={`Your account, your ${organizations}, your savings history and your reminders will be deleted, and you'll be signed out on every phone. To keep a copy, export your data first.`}
      confirmLabel="Delete everything"
      isLoading={deletion.isPending}
      errorMessage={deletion.error && describeError(deletion.error)}
      onConfirm={() => deletion.mutate()}
      onClose={onClose}
    />
  );
}

export function DeleteDataRow() {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        isDestructive
        icon="trash-outline"
        title="Delete my data"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <DeleteDataSheet onClose={() => setIsConfirming(false)} />}
    </>
  );
}
