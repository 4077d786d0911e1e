import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

function isClipped(page: Page, selector: string): Promise<boolean> {
  return page.locator(selector).evaluate(
    (element) =>
      new Promise((resolve) => {
        new IntersectionObserver(([entry]) => resolve(entry.intersectionRatio < 1)).observe(
          element,
        );
      }),
  );
}

/** Describes each serious or critical axe violation on the page. */
export async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const descriptions: string[] = [];
  for (const { id, impact, nodes } of violations) {
    if (impact !== 'serious' && impact !== 'critical') continue;
    for (const { target, html, failureSummary } of nodes) {
      // For a row at the edge of a list, axe compares the label with only the unclipped lines.
      if (id === 'label-content-name-mismatch' && (await isClipped(page, String(target[0]))))
        continue;
      descriptions.push(`${id}: ${html.slice(0, 240)} ${failureSummary}`);
    }
  }
  return descriptions;
}
