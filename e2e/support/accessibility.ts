import assert from 'node:assert/strict';
import axe from 'axe-core';
import type { Page } from 'playwright-core';

const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Fails on any WCAG A or AA violation in what the page shows now. */
export async function assertAccessible(
  page: Page,
  ignoredRules: string[] = [],
): Promise<void> {
  const options: axe.RunOptions = {
    runOnly: WCAG_AA,
    rules: Object.fromEntries(ignoredRules.map(id => [id, { enabled: false }])),
  };
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>(
    `axe.run(${JSON.stringify(options)})`,
  );
  const findings = violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
  );
  assert.ok(findings.length === 0, findings.join('\n\n'));
}
