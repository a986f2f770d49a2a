import { expect, test, type Page } from '@playwright/test';
import { liftCard, movePointerTo } from '../dev/scenarios/planScenarios';
import { tapControl } from '../dev/scenarios/scenario';
import { openScenario, waitForTransitions } from './openScenario';

const getThursdayCard = (page: Page) => page.getByRole('button', { name: /^3 shaping mistakes/ });
const getStripDay = (page: Page, name: RegExp) => page.getByRole('radio', { name });

test.beforeEach(({ page }) => openScenario(page, 'plan-week'));

test('dragging a card to another day keeps its time, and Undo moves it back', async ({ page }) => {
  await liftCard(page, getThursdayCard(page));
  await movePointerTo(page, page.getByRole('button', { name: /^Add a post on Wednesday/ }));
  await page.mouse.up();
  await expect(getStripDay(page, /10 February, 1 post/)).toBeVisible();
  await expect(getStripDay(page, /11 February, 0 posts/)).toBeVisible();
  await expect(getThursdayCard(page)).toHaveAccessibleName(/20:00, Scheduled/);

  await tapControl(page, 'Undo');
  await expect(getStripDay(page, /11 February, 1 post/)).toBeVisible();
});

test('dropping a card on the strip moves it to that day', async ({ page }) => {
  await liftCard(page, getThursdayCard(page));
  await movePointerTo(page, getStripDay(page, /13 February/));
  await page.mouse.up();
  await expect(getStripDay(page, /13 February, 1 post/)).toBeVisible();
});

test('a card can be dragged after a visit to another week', async ({ page }) => {
  await tapControl(page, 'Next week');
  await tapControl(page, 'Previous week');
  await waitForTransitions(page);
  await liftCard(page, getThursdayCard(page));
  await movePointerTo(page, page.getByRole('button', { name: /^Add a post on Wednesday/ }));
  await page.mouse.up();
  await expect(getStripDay(page, /10 February, 1 post/)).toBeVisible();
  await expect(getStripDay(page, /11 February, 0 posts/)).toBeVisible();
});

test('a past day rejects a drop', async ({ page }) => {
  await liftCard(page, getThursdayCard(page));
  await movePointerTo(page, getStripDay(page, /8 February/));
  await page.mouse.up();
  await expect(page.getByRole('status')).toContainText('That day has passed');
  await expect(getStripDay(page, /11 February, 1 post/)).toBeVisible();
});

test('holding a card at the bottom edge scrolls to Drafts', async ({ page }) => {
  await liftCard(page, getThursdayCard(page));
  const draftCard = page.getByRole('button', { name: /^Raspberry hearts/ });
  await expect(draftCard).not.toBeInViewport();
  await page.mouse.move(200, 735, { steps: 6 });
  await expect.poll(async () => (await draftCard.boundingBox())?.y).toBeLessThan(700);
  await page.mouse.up();
  await expect(getThursdayCard(page)).toHaveAccessibleName(/No time yet, Draft/);
});

test('a slow tap outside a card is still a tap', async ({ page }) => {
  await getStripDay(page, /12 February/).click({ delay: 600 });
  await expect(getStripDay(page, /12 February/)).toBeChecked();
});
