import {AxeBuilder} from '@axe-core/playwright';
import {expect, type Page} from '@playwright/test';

/** A browser has no system text size. This makes the app read 200%, and `doubleText` draws it. */
export async function reportLargeText(page: Page): Promise<void> {
  await page.route('**/_expo/static/js/**', async route => {
    const script = await (await route.fetch()).text();
    await route.fulfill({
      contentType: 'text/javascript',
      body: script.replaceAll('fontScale:1,', 'fontScale:2,'),
    });
  });
}

/** Runs in the page. As on a phone, each text grows no further than its own props allow. */
function doubleText(): void {
  function limitOf(element: Element): number {
    const key = Object.keys(element).find(name =>
      name.startsWith('__reactFiber'),
    );
    for (let fiber = element[key]; fiber; fiber = fiber.return) {
      const {allowFontScaling, maxFontSizeMultiplier} =
        fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return 2;
  }
  const texts = document.querySelectorAll<HTMLElement>(
    ':is([dir=auto], [dir=auto] span, input):not([data-doubled])',
  );
  const sizes = [...texts].map(text => {
    const {fontSize, lineHeight} = getComputedStyle(text);
    return {text, fontSize, lineHeight, scale: limitOf(text)};
  });
  for (const {text, fontSize, lineHeight, scale} of sizes) {
    text.dataset.doubled = 'true';
    text.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    if (lineHeight !== 'normal')
      text.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  }
}

/** Runs in the page. Text that leaves the screen's width or its own box, and words that break in two. */
function findClipped(): string[] {
  const faults: string[] = [];
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node; (node = texts.nextNode());) {
    const box = node.parentElement.closest('[dir=auto]');
    if (!box?.checkVisibility() || box.closest('[aria-hidden=true]')) continue;
    if (box.scrollWidth > box.clientWidth + 1 && box.clientWidth > 0)
      faults.push(`cut: ${node.data}`);
    for (const {0: word, index} of node.data.matchAll(/[\p{L}\d]+/gu)) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const {left, right} = range.getBoundingClientRect();
      if (left < 0 || right > innerWidth) faults.push(`off screen: ${word}`);
      if (range.getClientRects().length > 1) faults.push(`broken: ${word}`);
    }
  }
  return faults;
}

/** Checks the screen once it shows `text`. With SCREENSHOTS set to a folder, it also keeps a picture. */
export async function audit(
  page: Page,
  text: string,
  isLarge: boolean,
): Promise<void> {
  await expect(
    page.getByText(text).filter({visible: true}).first(),
  ).toBeVisible();
  await expect(page.getByTestId('tapShield')).toHaveCount(0);
  if (isLarge) await page.evaluate(doubleText);
  const faults = await page.evaluate(findClipped);
  if (!isLarge) {
    const {violations} = await new AxeBuilder({page}).setLegacyMode().analyze();
    for (const {impact, id, nodes} of violations) {
      if (impact !== 'serious' && impact !== 'critical') continue;
      faults.push(...nodes.map(({html}) => `${id}: ${html}`));
    }
  }
  if (process.env.SCREENSHOTS) {
    const name = `${isLarge ? 'large' : 'normal'}-${text.replace(/\W+/g, '-')}`;
    await page.screenshot({path: `${process.env.SCREENSHOTS}/${name}.png`});
  }
  expect.soft(faults, `the screen with "${text}"`).toEqual([]);
}
