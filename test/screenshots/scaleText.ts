type Fiber = {
  child: Fiber | null;
  sibling: Fiber | null;
  stateNode: unknown;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
};

/**
 * Runs in the page and imitates a phone's font scale, which react-native-web does not have. It
 * drops the scaling props of `Text` from the DOM, so they are read from React's tree.
 */
export function scaleText(scale: number): void {
  // A DOM node can refer to an outdated fiber, so the walk starts at the root's current one.
  const scaleLimits = new Map<unknown, number>();
  function collectScaleLimits(firstChild: Fiber | null, inheritedLimit: number): void {
    for (let fiber = firstChild; fiber; fiber = fiber.sibling) {
      const { allowFontScaling = true, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      const limit = allowFontScaling ? (maxFontSizeMultiplier ?? inheritedLimit) : 1;
      scaleLimits.set(fiber.stateNode, limit);
      collectScaleLimits(fiber.child, limit);
    }
  }
  for (const [key, value] of Object.entries(document.getElementById('root') ?? {})) {
    if (key.startsWith('__reactContainer')) collectScaleLimits(value.stateNode.current, Infinity);
  }
  if (scaleLimits.size === 0) throw new Error('#root has no React tree');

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
    const factor = Math.min(scale, scaleLimits.get(element) ?? Infinity);
    element.dataset.unscaledStyle = element.style.cssText;
    element.style.fontSize = `${fontSize * factor}px`;
    element.style.lineHeight = `${lineHeight * factor}px`;
  }
}
