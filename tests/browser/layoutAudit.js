/** Runs in the page. Returns one line for each unlabeled or small control and each cut-off text. */
exports.listLayoutProblems = function listLayoutProblems() {
  const MIN_TARGET_SIZE = 44;
  const TOLERANCE = 1;
  const isShown = (element) =>
    element.checkVisibility() && !element.closest('[aria-hidden="true"]');
  const listShown = (selector) => [...document.querySelectorAll(selector)].filter(isShown);

  function isInHorizontalScroller(element) {
    for (let parent = element.parentElement; parent; parent = parent.parentElement) {
      if (getComputedStyle(parent).overflowX === 'auto') return true;
    }
    return false;
  }

  function describeControlProblem(control) {
    const label = control.getAttribute('aria-label');
    if (!label) return `A control has no label: ${control.outerHTML.slice(0, 120)}`;
    // A phone draws its own switch, with its own target.
    if (control.role === 'switch') return null;
    const { offsetWidth, offsetHeight } = control;
    const isSmall = Math.min(offsetWidth, offsetHeight) < MIN_TARGET_SIZE - TOLERANCE;
    return isSmall && `"${label}" is ${offsetWidth} by ${offsetHeight} points`;
  }

  function describeTextProblem(text) {
    const { right } = text.getBoundingClientRect();
    const isCutOff = right > window.innerWidth + TOLERANCE && !isInHorizontalScroller(text);
    return isCutOff && `"${text.textContent}" passes the right edge`;
  }

  return [
    ...listShown('button, input, textarea, [role="tab"], [role="radio"], [role="checkbox"]').map(
      describeControlProblem,
    ),
    ...listShown('#root [dir]').map(describeTextProblem),
  ].filter(Boolean);
};
