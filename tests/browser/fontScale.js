/**
 * Runs in the page. react-native-web ignores the system text size, so this scales each `Text` and
 * `TextInput` as a phone does, reading their limits from the React tree.
 */
exports.applyFontScale = function applyFontScale(fontScale) {
  const scaledElements = new WeakSet();

  function findScale(element) {
    let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
    do {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
      fiber = fiber.return;
    } while (fiber && typeof fiber.type !== 'string');
    return 1;
  }

  function scaleTexts() {
    for (const element of document.querySelectorAll('#root [dir]')) {
      if (scaledElements.has(element)) continue;
      scaledElements.add(element);
      const scale = findScale(element);
      if (scale === 1) continue;
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  }

  if (fontScale !== 1)
    new MutationObserver(scaleTexts).observe(document, { childList: true, subtree: true });
};
