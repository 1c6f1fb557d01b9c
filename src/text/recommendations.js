/** Says why For You shows an item. */
import { CATEGORIES } from './catalogLabels';
import { formatCount } from './counts';
import { formatDate } from './dates';
import { countDaysSincePublication } from '../domain/recommendations';

/** Returns the most personal of the reasons that apply. */
export function describeReason({ benefit, terms }) {
  const { privilege, periodStart, firstUsableDate } = benefit;
  if (terms.topCategory) {
    return privilege.category === 'other'
      ? 'You often open offers like this'
      : `You often open ${CATEGORIES[privilege.category].label.toLowerCase()} offers`;
  }
  if (terms.nearby) return 'Within 5 km of you';
  if (terms.new) {
    const dayCount = countDaysSincePublication(benefit);
    return dayCount > 0 ? `Added ${formatCount(dayCount, 'day')} ago` : 'Added today';
  }
  return periodStart > firstUsableDate ? 'Not used since it renewed' : "You haven't used this yet";
}

export function describeMissedBenefit({ effectiveEndDate, today }) {
  return `Ended ${formatDate(effectiveEndDate, today)}, never used`;
}
