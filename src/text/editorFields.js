/** The words of the editor's forms and of a row's change history. */
import { formatClockTime, formatDate } from './dates';
import { toCalendarDate } from '../domain/calendarDates';

export const FIELD_LABELS = {
  address: 'Address',
  brandColor: 'Brand color',
  campaignId: 'Campaign',
  category: 'Category',
  channels: 'Where it is valid',
  currency: 'Currency',
  description: 'Description',
  eligibleTiers: 'Eligible tiers',
  endsAt: 'Ends',
  hasAllPrivileges: 'All in-store privileges',
  isCredit: 'Can be spent in parts',
  lat: 'Latitude',
  logoUrl: 'Logo',
  lon: 'Longitude',
  name: 'Name',
  organization: 'Organization',
  pageUrl: 'Campaign link',
  privilegeIds: 'Privileges',
  promoCode: 'Promo code',
  redeemUrl: 'Offer link',
  renewAnchor: 'Periods count from',
  renewInterval: 'Renews every',
  renewPeriod: 'Renews',
  requiresEnrollment: 'Members must enroll first',
  ruleSummary: 'Rules',
  startsAt: 'Starts',
  terms: 'Full terms',
  tiers: 'Tiers',
  title: 'Title',
  type: 'Type',
  usesPerPeriod: 'Uses per period',
  validFrom: 'Valid from',
  validTo: 'Valid to',
  validWeekdays: 'Valid weekdays',
  valueAmount: 'Value',
  verificationDate: 'Last checked',
  websiteUrl: 'Website',
  windowDays: 'Usable for the first days only',
};

export const CHANGE_ACTIONS = {
  create: { label: 'Created', icon: 'add-circle-outline' },
  update: { label: 'Edited', icon: 'create-outline' },
  publish: { label: 'Published', icon: 'checkmark-circle-outline' },
  archive: { label: 'Archived', icon: 'archive-outline' },
  restore: { label: 'Restored', icon: 'arrow-undo-outline' },
  import: { label: 'Imported', icon: 'cloud-upload-outline' },
};

/** Leaves out the names that no form shows, such as `publishedAt`. */
export function describeFieldNames(fieldNames) {
  return fieldNames
    .map((name) => FIELD_LABELS[name])
    .filter(Boolean)
    .join(', ');
}

/** Returns "Edited by Dana". */
export function describeChangeAuthor({ action, editor }) {
  const name = editor ? (editor.displayName ?? editor.email ?? 'an editor') : 'a former editor';
  return `${CHANGE_ACTIONS[action].label} by ${name}`;
}

export function describeChangeTime({ changedAt }, today) {
  const instant = new Date(changedAt);
  const date = toCalendarDate(instant);
  return `${date === today ? 'Today' : formatDate(date, today)}, ${formatClockTime(instant)}`;
}
