import type { Page } from '@playwright/test';

/**
 * Sets all text as a phone at this font scale would, and returns the texts that then stick out of their box or the
 * screen. The browser has no such setting of its own.
 */
export function misfitsAt(page: Page, scale: number): Promise<string[]> {
  return page.evaluate(async (fontScale) => {
    const texts = [...document.querySelectorAll<HTMLElement>('body > div :is([dir=auto], input, textarea)')].filter(
      (text) =>
        text.checkVisibility({ visibilityProperty: true }) && getComputedStyle(text).fontFamily.includes('Barlow'),
    );
    for (const text of texts.filter(({ dataset }) => !dataset.scaled)) {
      const { fontSize, lineHeight, textTransform } = getComputedStyle(text);
      const fixed = text.closest('[role=timer]') ?? (textTransform === 'uppercase' && text.closest('[role=tab]'));
      const factor = fixed ? 1 : Math.min(fontScale, parseFloat(fontSize) >= 28 ? 1.3 : 2);
      text.style.cssText += `font-size: calc(${fontSize} * ${factor}); line-height: calc(${lineHeight} * ${factor})`;
      text.dataset.scaled = 'yes';
    }
    await new Promise(requestAnimationFrame);

    return texts.flatMap((text) => {
      const { left, right } = text.getBoundingClientRect();
      const ellipsized = getComputedStyle(text).textOverflow === 'ellipsis' || text.matches('input');
      let fits = ellipsized || text.scrollWidth <= text.clientWidth + 1;
      for (let box = text.parentElement; box && fits; box = box.parentElement) {
        const edges = box.getBoundingClientRect();
        fits = edges.width === 0 || (left >= edges.left - 1 && right <= edges.right + 1);
      }
      return fits ? [] : [text.textContent];
    });
  }, scale);
}
