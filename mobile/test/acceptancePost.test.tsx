import { screen } from '@testing-library/react-native';
import {
  generateFromIdea,
  getFieldText,
  IDEA,
  launchCreate,
  launchEditor,
  listHashtagChips,
} from './support/editorSteps';
import { fillField, tapControl } from './support/launchApp';

test('acceptance check 2: Fix all trims an Instagram post back to 5 hashtags', async () => {
  await launchCreate();
  await generateFromIdea();
  for (const label of ['Hook', 'Caption', 'Call to action'])
    expect(getFieldText(label)).not.toBe('');
  expect(listHashtagChips()).toHaveLength(5);

  await fillField('Add hashtags', '#ovenone #oventwo #oventhree');
  expect(screen.getByTestId('too_many_tags')).toHaveTextContent(/8 hashtags. Instagram allows 5./);

  await tapControl('Fix all');
  expect(listHashtagChips()).toHaveLength(5);
  expect(listHashtagChips().slice(2)).toEqual(['#ovenone', '#oventwo', '#oventhree']);
  expect(screen.getByLabelText('Reach 100')).toBeOnTheScreen();
});

test('acceptance check 3: the fourth generation opens the paywall and keeps the idea', async () => {
  const { writingEngine } = await launchCreate();
  for (let count = 0; count < 3; count++) {
    await generateFromIdea();
    await tapControl('Save draft');
  }

  await generateFromIdea();
  expect(screen.getByText('Hookline Premium')).toBeOnTheScreen();
  expect(writingEngine.requests).toHaveLength(3);

  await tapControl('Close');
  expect(getFieldText('Your idea')).toBe(IDEA);
});

test('acceptance check 4: Fix replaces a banned tag and the score rises by 20', async () => {
  await launchEditor({ hashtags: ['sourdough', 'like4like'] });
  expect(screen.getByTestId('risky_tag')).toHaveTextContent(/#like4like/);
  expect(screen.getByLabelText('Reach 80')).toBeOnTheScreen();

  await tapControl(/^Fix: #like4like/);
  expect(listHashtagChips()).toHaveLength(2);
  expect(listHashtagChips()).not.toContain('#like4like');
  expect(screen.getByLabelText('Reach 100')).toBeOnTheScreen();
});

test('acceptance check 10: without the Instagram app, Copy and open fills the clipboard and opens the web page', async () => {
  const { system } = await launchEditor({
    hook: 'Rye is back',
    caption: 'Baked at six.',
    cta: 'Save this.',
    hashtags: ['rye'],
  });
  system.areNetworkAppsInstalled = false;

  await tapControl('Copy and open Instagram');
  expect(system.calls).toEqual([
    { method: 'copyText', value: 'Rye is back\n\nBaked at six.\n\nSave this.\n\n#rye' },
    { method: 'openUrl', value: 'instagram://app' },
    { method: 'openUrl', value: 'https://www.instagram.com/' },
  ]);
});
