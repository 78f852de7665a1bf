import type { Page } from '@playwright/test';

type Fiber = {
  return: Fiber | null;
  memoizedProps?: { maxFontSizeMultiplier?: number; allowFontScaling?: boolean };
};

/**
 * A browser has no system text size, so this applies one as a phone would: to each text, up to its
 * `maxFontSizeMultiplier`. That prop does not reach the DOM, so it is read from the element's React fiber.
 */
export async function applyTextScale(page: Page, textScale: number) {
  await page.evaluate((requestedScale) => {
    for (const element of document.querySelectorAll<HTMLElement>('[dir="auto"]:not([data-scaled])')) {
      let fiber: Fiber | null | undefined = Object.entries(element).find(([key]) =>
        key.startsWith('__reactFiber'),
      )?.[1];
      while (
        fiber &&
        fiber.memoizedProps?.maxFontSizeMultiplier === undefined &&
        fiber.memoizedProps?.allowFontScaling !== false
      )
        fiber = fiber.return;
      const scale = Math.min(requestedScale, fiber?.memoizedProps?.maxFontSizeMultiplier ?? 1);
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.dataset.scaled = 'true';
      if (scale === 1) continue;
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
      for (const span of element.querySelectorAll('span'))
        Object.assign(span.style, { fontSize: 'inherit', lineHeight: 'inherit' });
    }
  }, textScale);
}
