/** The words of the review list. An `item` is a `ReviewItemOutput`. */
import { formatCount, joinDetails } from './counts';
import { formatDate } from './dates';
import { describeError } from './errors';
import { toCalendarDate } from '../domain/calendarDates';

/** The most urgent type is first. `countName` is the property of a `ReviewPageOutput` that counts the type. */
export const REVIEW_TYPES = {
  report: {
    label: 'Reports',
    noun: 'member report',
    countName: 'reportCount',
    fixLabel: 'Edit',
    clearLabel: 'Resolve',
    resultText: 'report resolved',
    emptyTitle: 'No open reports',
  },
  suggestion: {
    label: 'Suggestions',
    noun: 'suggestion',
    countName: 'suggestionCount',
    fixLabel: 'Add',
    clearLabel: 'Resolve',
    resultText: 'suggestion resolved',
    emptyTitle: 'No open suggestions',
  },
  unverified: {
    label: 'Unchecked',
    noun: 'privilege',
    countName: 'unverifiedCount',
    fixLabel: 'Edit',
    clearLabel: 'Still right',
    resultText: 'checked today',
    emptyTitle: 'Every privilege was checked recently',
  },
};

/** The props of the `Pill` that says why an item is listed, by the kind of its feedback. */
const REASON_BY_KIND = {
  wrong: { label: 'Reported as wrong', icon: 'flag', tone: 'urgent' },
  ended: { label: 'Reported as ended', icon: 'flag', tone: 'urgent' },
  missing_organization: { label: 'Suggested organization', icon: 'bulb', tone: 'accent' },
};
const UNVERIFIED_REASON = { label: 'Not checked for 90 days', icon: 'time', tone: 'warning' };

export function getReviewReason({ feedback }) {
  return feedback ? REASON_BY_KIND[feedback.kind] : UNVERIFIED_REASON;
}

export function getReviewTitle({ feedback, privilege }) {
  return privilege?.title ?? feedback.organizationName;
}

export function describeReviewDate({ feedback, privilege }, today) {
  if (feedback) return `Sent ${formatDate(toCalendarDate(new Date(feedback.createdAt)), today)}`;
  const { verificationDate } = privilege;
  return verificationDate ? `Checked ${formatDate(verificationDate, today)}` : 'Never checked';
}

export function describeClearFailure(error) {
  const reason = describeError(error, {
    version_conflict: 'Another editor just changed this privilege, so check it again.',
  });
  return `Not saved. ${reason}`;
}

/** Returns "2 member reports to review" for the most urgent type that has items, or else null. */
export function describeReviewCounts(counts) {
  const type = Object.values(REVIEW_TYPES).find(({ countName }) => counts[countName] > 0);
  return type ? `${formatCount(counts[type.countName], type.noun)} to review` : null;
}

/** Returns the chips' options. Their labels have counts once `counts` has loaded. */
export function listReviewFilters(counts) {
  const filters = Object.entries(REVIEW_TYPES).map(([value, { label, countName }]) => ({
    value,
    label,
    count: counts?.[countName],
  }));
  const totalCount = filters.reduce((sum, { count }) => sum + count, 0);
  return [{ value: null, label: 'All', count: totalCount }, ...filters].map(
    ({ value, label, count }) => ({
      value,
      label: joinDetails(label, counts && count.toLocaleString()),
    }),
  );
}
