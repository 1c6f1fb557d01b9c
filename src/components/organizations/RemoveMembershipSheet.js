import { OrganizationLogo } from './OrganizationLogo';
import { useDeleteMembership } from '../../queries/memberships';
import { showToast } from '../../store/toastStore';
import { describeError } from '../../text/errors';
import { describeRemoval } from '../../text/organizations';
import { ConfirmSheet } from '../ui/ConfirmSheet';

/** @param summary An item of `summarizeMemberships`. */
export function RemoveMembershipSheet({ summary, onRemoved, onClose }) {
  const { organization } = summary;
  const deletion = useDeleteMembership();

  function handleSuccess() {
    showToast({ message: `${organization.name} removed` });
    onRemoved();
  }

  return (
    <ConfirmSheet
      title={`Remove ${organization.name}?`}
      leading={<OrganizationLogo organization={organization} />}
      message={describeRemoval(summary)}
      confirmLabel="Remove organization"
      isLoading={deletion.isPending}
      errorMessage={deletion.error && describeError(deletion.error)}
      onConfirm={() => deletion.mutate(summary.id, { onSuccess: handleSuccess })}
      onClose={onClose}
    />
  );
}
