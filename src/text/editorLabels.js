/** The words of the editor area's lists. */
import { describeRenewal, ORGANIZATION_TYPES } from './catalogLabels';
import { formatCount, joinDetails } from './counts';
import { formatDate } from './dates';

/** The props of each status's `Pill`. */
export const PUBLICATION_STATUSES = {
  published: { label: 'Published', icon: 'checkmark-circle', tone: 'success' },
  draft: { label: 'Draft', icon: 'create', tone: 'warning' },
  archived: { label: 'Archived', icon: 'archive', tone: 'neutral' },
};

function describeDeadline(startDate, endDate, today) {
  if (startDate > today) return `from ${formatDate(startDate, today)}`;
  if (!endDate) return null;
  return `${endDate < today ? 'ended' : 'ends'} ${formatDate(endDate, today)}`;
}

function describePrivilege(privilege, today) {
  const { eligibleTiers, renewPeriod, validFrom, validTo } = privilege;
  return joinDetails(
    eligibleTiers.join(', ') || 'All tiers',
    renewPeriod !== 'none' && describeRenewal(privilege).toLowerCase(),
    describeDeadline(validFrom, validTo, today),
  );
}

/** `describeRow(row, today)` returns the second line of a list row. */
export const RESOURCE_LABELS = {
  organizations: {
    label: 'Organizations',
    noun: 'organization',
    icon: 'business-outline',
    archiveEffect:
      'All that it offers leaves members’ lists, and their reminders for it are cancelled.',
    describeRow: ({ type, tiers }) =>
      joinDetails(
        ORGANIZATION_TYPES[type].label,
        tiers.length > 0 && formatCount(tiers.length, 'tier'),
      ),
  },
  campaigns: {
    label: 'Campaigns',
    noun: 'campaign',
    icon: 'megaphone-outline',
    archiveEffect: 'Members will no longer see it. Its privileges stay as they are.',
    describeRow: ({ organization, startsAt, endsAt }, today) =>
      joinDetails(organization.name, describeDeadline(startsAt, endsAt, today)),
  },
  privileges: {
    label: 'Privileges',
    noun: 'privilege',
    icon: 'gift-outline',
    archiveEffect: 'It leaves members’ lists, and their reminders for it are cancelled.',
    describeRow: describePrivilege,
  },
  branches: {
    label: 'Branches',
    noun: 'branch',
    icon: 'storefront-outline',
    archiveEffect: 'Members will no longer find it in Nearby or in branch lists.',
    describeRow: ({ address }) => address,
  },
};

/** Organizations and branches have a `name`; campaigns and privileges have a `title`. */
export function getRowName(row) {
  return row.title ?? row.name;
}

/** Returns why choosing `row` in a picker may show members nothing, or else null. */
export function describeRowOption({ status, channels }) {
  const statusLabel = status !== 'published' && PUBLICATION_STATUSES[status].label;
  const isOnlineOnly = channels && !channels.includes('in_store');
  return joinDetails(statusLabel, isOnlineOnly && 'Online only') || null;
}

function describeTransition(previousStatus, status) {
  if (status === 'archived') return previousStatus === 'archived' ? 'saved' : 'archived';
  const verb = previousStatus === 'archived' ? 'restored' : 'saved';
  if (status === 'draft') return `${verb} as a draft`;
  return previousStatus === 'draft' ? 'published' : verb;
}

/** Reads the outcome from the saved `row`, whose status another editor may have changed. */
export function describeSaveResult(previousStatus, row) {
  return `“${getRowName(row)}” ${describeTransition(previousStatus, row.status)}`;
}
