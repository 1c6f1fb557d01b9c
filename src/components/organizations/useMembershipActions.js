import { useState } from 'react';

import { EditMembershipSheet } from './MembershipSheet';
import { OrganizationLogo } from './OrganizationLogo';
import { RemoveMembershipSheet } from './RemoveMembershipSheet';
import { describeMembership, getEditLabel } from '../../text/organizations';
import { MenuSheet } from '../ui/MenuSheet';

function MembershipMenu({ summary, onEdit, onRemove, onClose }) {
  const { organization, isOffered } = summary;
  const editAction = { icon: 'create-outline', title: getEditLabel(organization), onPress: onEdit };
  const removeAction = {
    icon: 'trash-outline',
    title: 'Remove',
    isDestructive: true,
    onPress: onRemove,
  };
  return (
    <MenuSheet
      title={organization.name}
      subtitle={describeMembership(summary)}
      leading={<OrganizationLogo organization={organization} />}
      actions={isOffered ? [editAction, removeAction] : [removeAction]}
      onClose={onClose}
    />
  );
}

/**
 * The menu, edit and remove sheets of a membership. Each `open` function takes an item of
 * `summarizeMemberships`. Render `membershipSheet` in the screen.
 */
export function useMembershipActions({ onRemoved } = {}) {
  const [sheet, setSheet] = useState(null);
  const openMenu = (summary) => setSheet({ name: 'menu', summary });
  const openEdit = (summary) => setSheet({ name: 'edit', summary });
  const openRemove = (summary) => setSheet({ name: 'remove', summary });
  const closeSheet = () => setSheet(null);

  function handleRemoved() {
    closeSheet();
    onRemoved?.();
  }

  function renderSheet({ name, summary }) {
    switch (name) {
      case 'edit':
        return <EditMembershipSheet membership={summary.membership} onClose={closeSheet} />;
      case 'remove':
        return (
          <RemoveMembershipSheet summary={summary} onRemoved={handleRemoved} onClose={closeSheet} />
        );
      default:
        return (
          <MembershipMenu
            summary={summary}
            onEdit={() => openEdit(summary)}
            onRemove={() => openRemove(summary)}
            onClose={closeSheet}
          />
        );
    }
  }

  return { openMenu, openEdit, openRemove, membershipSheet: sheet && renderSheet(sheet) };
}
