import { expect, test } from '@playwright/test';
import { fillField, tapControl } from '../dev/scenarios/scenario';

test('a new user turns an idea into a checked post on the clipboard', async ({ page }) => {
  const getFieldText = name => page.getByRole('textbox', { name, exact: true }).inputValue();

  await test.step('complete onboarding', async () => {
    await page.goto('/');
    await fillField(page, 'Your niche', 'bakery');
    await tapControl(page, 'Continue');
    await expect(page.getByText('Where is your audience?')).toBeVisible();
    await tapControl(page, 'Continue');
    await tapControl(page, 'Instagram', 'checkbox');
    await tapControl(page, 'Continue');
    await tapControl(page, 'Skip');
    await expect(page.getByText('How often do you want to post?')).toBeVisible();
    await tapControl(page, 'Continue');
    await tapControl(page, 'Not now');
  });

  await test.step('generate a post from an idea', async () => {
    await tapControl(page, 'Create', 'tab');
    await fillField(page, 'Your idea', 'new rye loaf from friday, £4.50');
    await tapControl(page, 'Generate');
    await expect(page.getByRole('img', { name: 'Reach 100' })).toBeVisible();
  });

  await test.step('add a risky hashtag and fix the post', async () => {
    await page
      .getByRole('textbox', { name: 'Add hashtags' })
      .pressSequentially('#like4like #ryefriday ');
    await expect(page.getByText('7 hashtags. Instagram allows 5.')).toBeVisible();
    await expect(page.getByRole('img', { name: 'Reach 60' })).toBeVisible();
    await tapControl(page, 'Fix all');
    await expect(page.getByRole('img', { name: 'Reach 100' })).toBeVisible();
  });

  await test.step('find the post on the clipboard', async () => {
    const sections = await Promise.all(['Hook', 'Caption', 'Call to action'].map(getFieldText));
    await tapControl(page, 'Copy and open Instagram');
    await expect(page.getByText('Copied. Paste it into your post.').last()).toBeVisible();

    const clipboardText = await page.evaluate(() => navigator.clipboard.readText());
    expect(clipboardText).toContain(`${sections.join('\n\n')}\n\n#`);
    expect(clipboardText).toContain('£4.50');
    expect(clipboardText).toContain('#ryefriday');
    expect(clipboardText).not.toContain('#like4like');
    expect(clipboardText.match(/#/g)).toHaveLength(5);
  });
});
