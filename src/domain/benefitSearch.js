/** Finds the member's own benefits, on the phone, as the server finds the others. */
import { isUsable } from './benefits';
import { sortByDeadline } from './benefitTabs';

/** Characters that the server's `unaccent` folds and Unicode decomposition does not. */
const REPLACEMENT_BY_CHARACTER = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  '’': "'",
};

function foldText(text) {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^ -~]/g, (character) => REPLACEMENT_BY_CHARACTER[character] ?? character);
}

const searchTextByBenefit = new WeakMap();

function getSearchText(benefit) {
  if (!searchTextByBenefit.has(benefit)) {
    const { privilege, organization } = benefit;
    searchTextByBenefit.set(
      benefit,
      foldText([privilege.title, organization.name, ...privilege.ruleSummary].join(' ')),
    );
  }
  return searchTextByBenefit.get(benefit);
}

/** Returns the eligible benefits that are neither hidden nor ended, the usable ones first. */
function listCurrentBenefits(benefits) {
  const current = sortByDeadline(
    benefits.filter(
      ({ isEligible, state, status }) => isEligible && !state.dismissed && status !== 'expired',
    ),
  );
  return [...current.filter(isUsable), ...current.filter((benefit) => !isUsable(benefit))];
}

/** Matches every word of `queryText` in the title, organization or rules. */
export function searchBenefits(benefits, queryText) {
  const words = foldText(queryText).split(/\s+/);
  return listCurrentBenefits(
    benefits.filter((benefit) => words.every((word) => getSearchText(benefit).includes(word))),
  );
}

export function selectByCategory(benefits, category) {
  return listCurrentBenefits(benefits.filter(({ privilege }) => privilege.category === category));
}
