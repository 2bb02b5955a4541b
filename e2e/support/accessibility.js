import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
// These concern the preview's HTML document or keyboard scrolling, and a phone has neither.
const BROWSER_ONLY_RULES = ['document-title', 'html-has-lang', 'meta-viewport', 'scrollable-region-focusable'];

/** Fails on any WCAG 2.1 A or AA violation that axe finds on the current screen. */
export async function expectAccessible(page) {
  await expectNoViolations(
    new AxeBuilder({ page }).withTags(WCAG_TAGS).disableRules(BROWSER_ONLY_RULES).exclude('iframe'),
  );
}

/** For a dashboard page, to which every rule applies. It must not scroll sideways either. */
export async function expectAccessibleDocument(page) {
  await expectNoViolations(new AxeBuilder({ page }).withTags(WCAG_TAGS));
  const pageWidth = await page.evaluate(() => document.documentElement.scrollWidth);
  expect(pageWidth, 'page width').toBeLessThanOrEqual(page.viewportSize().width);
}

async function expectNoViolations(axeBuilder) {
  const { violations } = await axeBuilder.analyze();
  const descriptions = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ failureSummary, html }) => `${id}: ${failureSummary} ${html}`),
  );
  expect(descriptions, 'accessibility violations').toEqual([]);
}
