import type { Page } from '@playwright/test';

/** Waits for the entrance animations. They run in JavaScript, with no end event. */
export function waitForAnimations(page: Page) {
  return page.waitForTimeout(500);
}

export async function emulateSafeArea(page: Page, insets: { top: number; bottom: number }) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

/**
 * Scales text as a phone's font size setting does. react-native-web has no such setting, so this
 * scales each text element as it is added, up to the `maxFontSizeMultiplier` in its React props.
 */
export async function emulateFontScale(page: Page, fontScale: number) {
  await page.addInitScript((systemScale) => {
    const scaledElements = new WeakSet();

    function getScale(element) {
      const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
      for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
        const maxScale = fiber.memoizedProps?.maxFontSizeMultiplier;
        if (maxScale) return Math.min(maxScale, systemScale);
      }
      return systemScale;
    }

    new MutationObserver(() => {
      const measurements = [...document.querySelectorAll('[dir=auto], [dir=auto] span')]
        .filter((element) => !scaledElements.has(element))
        .map((element) => {
          const { fontSize, lineHeight } = getComputedStyle(element);
          const parent = element.parentElement;
          const isInherited =
            element.matches('span') && getComputedStyle(parent).fontSize === fontSize;
          return { element, fontSize, lineHeight, isInherited };
        });

      for (const { element, fontSize, lineHeight, isInherited } of measurements) {
        scaledElements.add(element);
        if (isInherited) continue;
        element.style.fontSize = `${parseFloat(fontSize) * getScale(element)}px`;
        element.style.lineHeight = `${parseFloat(lineHeight) * getScale(element)}px`;
      }
    }).observe(document, { childList: true, subtree: true });
  }, fontScale);
}
