import type { Page } from '@playwright/test';
import { SCENARIOS } from '../dev/scenarios';
import type { Language } from '../src/domain/language';
import { createI18n } from '../src/i18n/createI18n';

declare const scheduler: {
  postTask(task: () => void, options: { priority: 'background' }): Promise<void>;
};

/** A Tuesday morning in the week of Valentine's Day. */
const SCENARIO_TIME = new Date('2027-02-09T09:41:00Z');

export async function openScenario(
  page: Page,
  name: string,
  language: Language = 'en',
  fontScale = 1,
): Promise<void> {
  const scenario = SCENARIOS[name];
  if (!scenario) throw new Error(`name is not a scenario: ${name}`);
  await page.clock.setSystemTime(SCENARIO_TIME);
  await scenario.route?.(page);
  await page.goto(`/?scenario=${name}&fontScale=${fontScale}`);
  await page.getByRole('button').or(page.getByRole('tab')).first().waitFor();
  await scenario.navigate?.(page, createI18n(language).t);
  await waitForTransitions(page);
}

export async function waitForTransitions(page: Page): Promise<void> {
  await page.evaluate(async () => {
    await document.fonts.ready;
    for (let frameIndex = 0; frameIndex < 10; frameIndex++) {
      // A background task waits for React's deferred renders.
      await scheduler.postTask(() => undefined, { priority: 'background' });
      await new Promise(requestAnimationFrame);
    }
    const transitions = document
      .getAnimations()
      .filter(animation => animation.effect?.getTiming().iterations !== Infinity);
    await Promise.allSettled(transitions.map(transition => transition.finished));
  });
}
