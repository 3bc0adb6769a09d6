type Fiber = {
  return: Fiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
};

/**
 * Runs in the page and imitates a phone's font scale, which react-native-web does not have. It
 * drops the scaling props of `Text` from the DOM, so they are read from React's tree.
 */
export function scaleText(scale: number): void {
  function getScaleLimit(element: HTMLElement): number {
    let fiber: Fiber | null = Object.entries(element).find(([key]) =>
      key.startsWith('__reactFiber'),
    )?.[1];
    for (; fiber; fiber = fiber.return) {
      const { allowFontScaling = true, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (!allowFontScaling) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return Infinity;
  }

  for (const element of document.querySelectorAll<HTMLElement>('[data-unscaled-style]')) {
    element.style.cssText = element.dataset.unscaledStyle ?? '';
    delete element.dataset.unscaledStyle;
  }
  if (scale === 1) return;

  const elements = document.querySelectorAll<HTMLElement>('[dir="auto"], [dir="auto"] span, input');
  const measurements = [...elements].map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
  });
  for (const { element, fontSize, lineHeight } of measurements) {
    const factor = Math.min(scale, getScaleLimit(element));
    element.dataset.unscaledStyle = element.style.cssText;
    element.style.fontSize = `${fontSize * factor}px`;
    element.style.lineHeight = `${lineHeight * factor}px`;
  }
}
