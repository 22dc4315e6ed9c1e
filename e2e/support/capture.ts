// Saves a screen in each theme and size, and checks its accessibility.

import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const SCREENSHOT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const REGULAR_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };
const SETTLE_DELAY_MS = 300;

// The last variant restores the test's own theme and size.
const VARIANTS = [
  {
    suffix: 'light-large-text',
    colorScheme: 'light',
    viewport: REGULAR_PHONE,
    fontScale: 2,
  },
  {
    suffix: 'light-320',
    colorScheme: 'light',
    viewport: SMALL_PHONE,
    fontScale: 1,
  },
  {
    suffix: 'dark-320',
    colorScheme: 'dark',
    viewport: SMALL_PHONE,
    fontScale: 1,
  },
  {
    suffix: 'dark-390',
    colorScheme: 'dark',
    viewport: REGULAR_PHONE,
    fontScale: 1,
  },
  {
    suffix: 'light-390',
    colorScheme: 'light',
    viewport: REGULAR_PHONE,
    fontScale: 1,
  },
] as const;

/** The patched react-native-web reads `--font-scale` as a phone reads its text size setting. */
async function setFontScale(page: Page, fontScale: number): Promise<void> {
  await page.evaluate(scale => {
    document.body.style.setProperty('--font-scale', String(scale));
    document.body.style.setProperty('text-size-adjust', `${scale * 100}%`);
    window.visualViewport!.dispatchEvent(new Event('resize'));
  }, fontScale);
}

async function waitUntilSettled(page: Page): Promise<void> {
  await page.waitForTimeout(SETTLE_DELAY_MS);
  // The sheet follows a layout change several frames later.
  await page.evaluate(async () => {
    for (let frameIndex = 0; frameIndex < 10; frameIndex++)
      await new Promise(requestAnimationFrame);
  });
  await expect(page.locator('[data-rendering="true"]:visible')).toHaveCount(0);
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html.slice(0, 200)}`)
    );
}

/** SCREENSHOT_VARIANTS, a comma-separated list of suffixes, limits the variants. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const selectedSuffixes = process.env.SCREENSHOT_VARIANTS?.split(',');
  for (const { suffix, colorScheme, viewport, fontScale } of VARIANTS) {
    const isSelected = selectedSuffixes?.includes(suffix) ?? true;
    if (!isSelected && suffix !== 'light-390') continue;
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    await setFontScale(page, fontScale);
    await waitUntilSettled(page);
    await page.screenshot({
      path: path.join(SCREENSHOT_DIRECTORY, `${name}.${suffix}.png`),
      scale: 'css',
    });
    if (suffix.endsWith('390')) {
      expect
        .soft(await findSeriousViolations(page), `${name}.${suffix}`)
        .toEqual([]);
    }
  }
}
