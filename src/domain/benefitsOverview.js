import { buildTabSections, countEndingSoon, selectByStatus } from './benefitTabs';
import { summarizeValue } from './savings';

/** Returns everything that the Benefits screen shows on `tab`. */
export function buildBenefitsOverview(benefits, tab, today) {
  return {
    sections: buildTabSections(tab, benefits, today),
    summary: summarizeValue(benefits, today),
    endingCount: countEndingSoon(benefits),
    missingDateBenefits: selectByStatus(benefits, 'missing_anchor_date'),
  };
}
