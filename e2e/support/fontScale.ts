import type { Page } from '@playwright/test';

interface ScalingProps {
  allowFontScaling?: boolean;
  maxFontSizeMultiplier?: number;
}

interface Fiber {
  memoizedProps: ScalingProps | null;
  return: Fiber | null;
}

/** Runs in the page, so it cannot refer to anything outside its body. */
function scaleTextElements(fontScale: number): void {
  const animationId = 'font-scale';

  // react-native-web does not write these props to the DOM, so they are read from React's tree.
  function getMaxScale(element: Element): number {
    const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
    for (let fiber: Fiber | null = entry?.[1]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return Infinity;
  }

  function buildScaledStyle(element: Element): Keyframe {
    const scale = Math.min(fontScale, getMaxScale(element));
    const scaleLength = (length: string) =>
      length.endsWith('px') ? `${parseFloat(length) * scale}px` : length;
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { fontSize: scaleLength(fontSize), lineHeight: scaleLength(lineHeight) };
  }

  // An animation overrides a style without editing the attribute that React owns.
  for (const animation of document.getAnimations()) {
    if (animation.id === animationId) animation.cancel();
  }
  if (fontScale === 1) return;
  [...document.querySelectorAll('[dir="auto"], [dir="auto"] *, input, textarea')]
    .map((element) => ({ element, style: buildScaledStyle(element) }))
    .forEach(({ element, style }) => element.animate(style, { id: animationId, fill: 'forwards' }));
}

/**
 * Imitates the phone's text size setting for the text that is mounted now, within each element's
 * `maxFontSizeMultiplier`. `adjustsFontSizeToFit` is not imitated.
 */
export function setFontScale(page: Page, fontScale: number): Promise<void> {
  return page.evaluate(scaleTextElements, fontScale);
}
