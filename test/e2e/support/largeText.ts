/**
 * Runs in the page, and scales its text as a phone's text size does. A browser has no such setting,
 * so each text's limit is read from its React props. A scale of 1 undoes it.
 */
export function scaleText(scale: number) {
  function limitOf(element) {
    const key = Object.keys(element).find((name) => name.startsWith('__reactFiber'));
    for (
      let fiber = element[key]?.return;
      fiber && typeof fiber.type !== 'string';
      fiber = fiber.return
    ) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return Infinity;
  }

  for (const text of document.querySelectorAll<HTMLElement>('[dir=auto]')) {
    text.usualSize ??= { fontSize: text.style.fontSize, lineHeight: text.style.lineHeight };
    Object.assign(text.style, text.usualSize);
    const factor = Math.min(scale, limitOf(text));
    const { fontSize, lineHeight } = getComputedStyle(text);
    const grown = (size) => size.replace(/[\d.]+/, (pixels) => pixels * factor);
    if (factor > 1)
      Object.assign(text.style, { fontSize: grown(fontSize), lineHeight: grown(lineHeight) });
  }
}
