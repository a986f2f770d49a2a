import { expect, test, type Page } from '@playwright/test';
import { tapControl } from '../dev/scenarios/scenario';

const getTodayHeading = (page: Page) => page.getByRole('heading', { name: 'Today', exact: true });

test.beforeEach(async ({ page }) => {
  // A Friday, so that the scenario's missed post is in the same week.
  await page.clock.install({ time: new Date('2027-02-12T12:00Z') });
  await page.goto('/?scenario=plan-week&fontScale=2');
  await tapControl(page, 'Plan', 'tab');
  await expect(page.getByRole('button', { name: 'Next week' })).toBeVisible();
});

test('Plan opens on today at large text, below a missed post', async ({ page }) => {
  await expect(getTodayHeading(page)).toBeInViewport();
});

test('pressing the selected tab scrolls back to today', async ({ page }) => {
  await tapControl(page, / 8 February/, 'radio');
  await expect(page.getByRole('heading', { name: / 8 February/ })).toBeInViewport();

  await tapControl(page, 'Plan', 'tab');

  await expect(getTodayHeading(page)).toBeInViewport();
});

test('another week opens on its Monday', async ({ page }) => {
  await expect(getTodayHeading(page)).toBeInViewport();

  await tapControl(page, 'Next week');

  await expect(page.getByRole('heading', { name: / 15 February/ })).toBeInViewport();
});

test('returning from another week scrolls to today', async ({ page }) => {
  await tapControl(page, 'Previous week');

  await tapControl(page, 'Next week');

  await expect(getTodayHeading(page)).toBeInViewport();
});
