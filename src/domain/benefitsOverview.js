import {
  buildTabSections,
  selectByStatus,
  selectExpiring,
  selectResettingSoon,
} from './benefitTabs';
import { summarizeValue } from './savings';

/** Returns everything that the Benefits screen shows on `tab`. */
export function buildBenefitsOverview(benefits, tab, today) {
  return {
    sections: buildTabSections(tab, benefits, today),
    summary: summarizeValue(benefits, today),
    endingCount: selectExpiring(benefits).length + selectResettingSoon(benefits).length,
    missingDateBenefits: selectByStatus(benefits, 'missing_anchor_date'),
  };
}
