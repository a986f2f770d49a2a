import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { SCENARIOS } from '../dev/scenarios';
import { findLayoutProblems } from './findLayoutProblems';
import { openScenario } from './openScenario';

for (const [name, { expectedError }] of Object.entries(SCENARIOS)) {
  test(`${name} has no serious accessibility violation, layout problem or warning`, async ({
    page,
  }) => {
    const loggedProblems = [];
    page.on('pageerror', error => loggedProblems.push(error.message));
    page.on('console', message => {
      if (['error', 'warning'].includes(message.type())) loggedProblems.push(message.text());
    });

    await openScenario(page, name);
    // Keyboard scrolling is a browser concern; screen readers on phones scroll by gesture.
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .disableRules('scrollable-region-focusable')
      .analyze();

    const seriousViolations = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`));
    expect.soft(seriousViolations).toEqual([]);
    expect.soft(await findLayoutProblems(page)).toEqual([]);
    expect(loggedProblems).toEqual(expectedError ? [expect.stringContaining(expectedError)] : []);
  });
}
