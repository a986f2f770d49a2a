import { act, fireEvent, screen } from '@testing-library/react-native';
import { seedTrends } from '../../dev/sampleTrends';
import { createFakeServices, type FakeServices } from '../../dev/standIns/createFakeServices';
import { advanceMinutes } from '../support/clock';
import {
  changeAppState,
  fillField,
  launchAsUser,
  relaunchApp,
  tapControl,
} from '../support/launchApp';

const CHECK_LIMIT_MESSAGE = /You’ve used today’s free check/;

async function checkText(text: string) {
  await fillField('Tags or caption', text);
  await tapControl('Check tags');
}

async function launchTool(title: string, ...launchArguments: Parameters<typeof launchAsUser>) {
  const services = await launchAsUser(...launchArguments);
  await tapControl(title);
  return services;
}

describe('shadowban check', () => {
  test('groups the tags of a caption and gives each its reason', async () => {
    await launchTool('Shadowban check');

    await checkText('We love Saturdays. #Rye#F4F, #nsfw\r\n#REELS #crust');

    for (const name of ['Banned · 1', 'Restricted · 1', 'Generic · 1', 'Fine · 2']) {
      expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
    }
    expect(screen.getByText('Too broad to get you found.')).toBeOnTheScreen();
  });

  test('says that it checks tags against a dated list', async () => {
    await launchTool('Shadowban check');

    expect(screen.getByText(/checks tags against our list of \d+ \w+ 20\d\d/)).toBeOnTheScreen();
  });

  test('copies the cleaned set with the selected replacements', async () => {
    const { system } = await launchTool('Shadowban check');
    await checkText('rye, f4f, love');

    await tapControl('#bakery', 'checkbox');
    await tapControl('Copy cleaned set');

    expect(system.clipboardText).toBe('#rye #bakerylife');
  });

  test('reports a failed copy', async () => {
    const { system } = await launchTool('Shadowban check');
    system.copyText = () => Promise.reject(new Error('The clipboard is unavailable.'));
    await checkText('#rye');

    await tapControl('Copy cleaned set');

    expect(screen.getByText('Couldn’t copy. Try again.')).toBeOnTheScreen();
  });
});

describe('the free shadowban check', () => {
  test('is not used by text without tags', async () => {
    await launchTool('Shadowban check');

    await checkText('We love Saturdays.');

    expect(screen.getByText(/No tags found/)).toBeOnTheScreen();
    expect(screen.getByText('1/1 free check left today')).toBeOnTheScreen();
  });

  test('is followed by the paywall, also after a relaunch', async () => {
    const services = await launchTool('Shadowban check');
    await checkText('#rye');
    await relaunchApp(services);
    await tapControl('Shadowban check');

    await checkText('#love');

    expect(await screen.findByText(CHECK_LIMIT_MESSAGE)).toBeOnTheScreen();
  });

  test('does not open the paywall on a double tap', async () => {
    await launchTool('Shadowban check');
    await fillField('Tags or caption', '#rye');
    const button = screen.getByRole('button', { name: 'Check tags' });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(screen.getByText('No flagged tags')).toBeOnTheScreen();
    expect(screen.queryByText(CHECK_LIMIT_MESSAGE)).toBeNull();
  });

  test('reopens its result after the tool was closed', async () => {
    await launchTool('Shadowban check');
    await checkText('#love');
    await tapControl('Back');
    await tapControl('Back');

    await tapControl('Shadowban check');
    await tapControl('Show result');

    expect(screen.getByText('1 tag to change')).toBeOnTheScreen();
  });

  test('resets at local midnight', async () => {
    jest.setSystemTime(new Date('2027-02-09T23:58'));
    await launchTool('Shadowban check', { usage: { shadowbanChecks: 1 } });
    await advanceMinutes(1);
    expect(screen.getByText(/Today’s free check is used/)).toBeOnTheScreen();

    await advanceMinutes(1);
    await checkText('#love');

    expect(screen.getByText('1 tag to change')).toBeOnTheScreen();
  });

  test('checks the pasted text after a purchase', async () => {
    await launchTool('Shadowban check', { usage: { shadowbanChecks: 1 } });
    await checkText('#love #f4f');
    await screen.findByText('Yearly');

    await tapControl('Get Premium');

    expect(screen.getByText('2 tags to change')).toBeOnTheScreen();
  });
});

describe.each([
  ['Niche finder', 'Your skill or product'],
  ['Hashtag insights', 'Search a hashtag'],
])('the lock on %s', (title, fieldLabel) => {
  test('opens the paywall on Free', async () => {
    await launchTool(`${title}, Premium`);

    expect(await screen.findByText('This tool is part of Premium.')).toBeOnTheScreen();
    expect(screen.queryByLabelText(fieldLabel)).toBeNull();
  });

  test('returns when Premium expires while the tool is open', async () => {
    const services = await launchTool(title, { isPremium: true });
    expect(screen.getByLabelText(fieldLabel)).toBeOnTheScreen();

    jest.setSystemTime(new Date('2029-01-01T10:00'));
    await changeAppState(services, 'foreground');

    expect(screen.queryByLabelText(fieldLabel)).toBeNull();
    expect(screen.getByRole('button', { name: 'See Premium' })).toBeOnTheScreen();
  });
});

describe('niche finder', () => {
  async function launchResults() {
    const services = await launchTool('Niche finder', { isPremium: true });
    await fillField('Your skill or product', 'dog training');
    await tapControl('Continue');
    await tapControl('People nearby', 'radio');
    await tapControl('Continue');
    await tapControl('Get bookings', 'radio');
    await tapControl('Find my niches');
    return services;
  }

  async function readStoredProfile(services: FakeServices) {
    await changeAppState(services, 'background');
    return services.keyValueStore.getItem('profile');
  }

  test('ranks five niches, with reasons and starter tags', async () => {
    await launchResults();

    expect(screen.getAllByRole('button', { name: /^Number \d/ })).toHaveLength(5);
    expect(screen.getByRole('button', { name: 'Number 1: Pets' })).toBeExpanded();
    expect(screen.getByText('It’s the closest match to “dog training”.')).toBeOnTheScreen();
    expect(screen.getByText(/#petcare/)).toBeOnTheScreen();
  });

  test('ranks again when one answer changes', async () => {
    await launchResults();
    expect(screen.getByRole('button', { name: 'Number 2: Photography' })).toBeOnTheScreen();

    await tapControl('Back');
    await tapControl('Build a community', 'radio');
    await tapControl('Find my niches');

    expect(screen.getByRole('button', { name: 'Number 2: Parenting' })).toBeOnTheScreen();
  });

  test('asks for a field when it cannot infer one from the skill', async () => {
    await launchTool('Niche finder', { isPremium: true });
    await fillField('Your skill or product', 'cat');
    await fillField('Your skill or product', 'catapults');

    await tapControl('Continue');

    expect(screen.getByText('Pick the field that comes closest.')).toBeOnTheScreen();
  });

  test('"Use this niche" updates the stored profile', async () => {
    const services = await launchResults();

    await tapControl('Use this niche');

    expect(await readStoredProfile(services)).toContain('"niche":"Pets"');
  });

  test('Undo restores the previous niche', async () => {
    const services = await launchResults();
    await tapControl('Use this niche');

    await tapControl('Undo');

    expect(await readStoredProfile(services)).toContain('"niche":"bakery"');
  });
});

describe('hashtag insights', () => {
  async function searchTag(query: string, services = createFakeServices()) {
    await launchTool('Hashtag insights', { isPremium: true }, services);
    await fillField('Search a hashtag', query);
  }

  test('shows the size, flag and related tags offline', async () => {
    await searchTag('Bakery Life');

    expect(await screen.findByText('Trends unavailable offline.')).toBeOnTheScreen();
    expect(screen.getByText('A real audience, with room to be noticed.')).toBeOnTheScreen();
    expect(screen.getByText('Not flagged')).toBeOnTheScreen();
    expect(screen.getByText('#bakinglife')).toBeOnTheScreen();
  });

  test('shows Radar’s trend with its source', async () => {
    const services = createFakeServices();
    await seedTrends(services);

    await searchTag('#sourdough', services);

    expect(await screen.findByText('Data source: Mastodon')).toBeOnTheScreen();
  });

  test('does not offer to create a post with a flagged tag', async () => {
    await searchTag('#f4f');

    expect(screen.getByText('Banned')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Create with this tag' })).toBeNull();
  });

  test('gives an unknown tag no size, and opens a close match', async () => {
    await searchTag('sourdogh');
    expect(screen.getByText('No data for #sourdogh')).toBeOnTheScreen();
    expect(screen.queryByText('Estimated size')).toBeNull();

    await tapControl(/#sourdough/);

    expect(screen.getByRole('heading', { name: '#sourdough' })).toBeOnTheScreen();
  });
});
