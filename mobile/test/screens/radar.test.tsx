import { screen } from '@testing-library/react-native';
import { millisecondsInHour } from 'date-fns/constants';
import { buildTrends, seedTrends } from '../../dev/sampleTrends';
import { fillField, launchAsUser, relaunchApp, tapControl } from '../support/launchApp';
import { pullToRefresh, setUpOnlineApp } from '../support/onlineApp';

const SEARCHES_URL = '/trends?country=GB&kind=search';

const app = setUpOnlineApp();

function respondWithSearch(fields) {
  const [trend] = buildTrends('GB', 'search', new Date());
  app.server.responses[SEARCHES_URL] = [{ ...trend, ...fields }];
}

describe('lists', () => {
  test.each([
    [
      'Searches',
      '4, weekend weather, Score 77, Down 8',
      /Google Trends/,
      /^Covers: United Kingdom/,
    ],
    ['Hashtags', '2, #sourdough, Score 88, Up 21, Your niche', /Mastodon/, /^Covers: .*language/],
    ['Formats', '2, Video, Score 24%, Up 6', /Bluesky/, /^Covers: worldwide/],
  ])('%s shows "%s" with its source and scope', async (segment, name, source, scope) => {
    await app.launchRadar();

    await tapControl(segment, 'radio');

    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
    expect(screen.getByText(source)).toBeOnTheScreen();
    expect(screen.getByText(scope)).toBeOnTheScreen();
  });

  test('shows a skeleton until the first response', async () => {
    app.server.delayMs = millisecondsInHour;
    await app.launchRadar();
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('says when the country has no data', async () => {
    app.server.responses[SEARCHES_URL] = [];
    await app.launchRadar();
    expect(await screen.findByText('No data for this country')).toBeOnTheScreen();
  });

  test('labels sample data', async () => {
    respondWithSearch({ source: 'sample' });
    await app.launchRadar();
    expect(await screen.findByText('Sample data')).toBeOnTheScreen();
  });

  test('adds the date when the list is not from today', async () => {
    app.server.fetchedAt = new Date(2026, 4, 5, 8, 12);
    await app.launchRadar();
    expect(await screen.findByText('Updated 5 May, 08:12')).toBeOnTheScreen();
  });

  test('Try again loads the list when the network is back', async () => {
    app.server.isOffline = true;
    await app.launchRadar();
    await screen.findByText('Trends unavailable offline.');

    app.server.isOffline = false;
    await tapControl('Try again');

    expect(await screen.findByText('northern lights')).toBeOnTheScreen();
  });

  test('never shows the list of the previous country', async () => {
    await app.launchRadar();
    await screen.findByText('northern lights');
    app.server.delayMs = millisecondsInHour;

    await tapControl('Change country: United Kingdom');
    await fillField(/search/i, 'germany');
    await tapControl('Germany', 'radio');

    expect(
      await screen.findByRole('button', { name: 'Change country: Germany' }),
    ).toBeOnTheScreen();
    expect(screen.queryByText('northern lights', { includeHiddenElements: true })).toBeNull();
  });
});

describe('refresh', () => {
  test('a list younger than 3 hours is refreshed only by a pull', async () => {
    await seedTrends(app.services, { ageMs: 2.9 * millisecondsInHour });
    respondWithSearch({ label: 'solar eclipse' });
    await app.launchRadar();
    await screen.findByText('northern lights');
    await tapControl('Formats', 'radio');
    await tapControl('Searches', 'radio');

    await pullToRefresh();

    expect(await screen.findByText('solar eclipse')).toBeOnTheScreen();
    const urls = app.server.requests.map(request => request.url);
    expect(urls.filter(url => url.startsWith('/trends'))).toEqual([SEARCHES_URL]);
  });

  test('a list older than 3 hours is refreshed at launch', async () => {
    await seedTrends(app.services, { ageMs: 3.1 * millisecondsInHour });
    respondWithSearch({ label: 'solar eclipse' });
    await app.launchRadar();
    expect(await screen.findByText('solar eclipse')).toBeOnTheScreen();
  });

  test.each([
    ['a 500', () => (app.server.isFailing = true)],
    ['an invalid response', () => respondWithSearch({ score: 'high' })],
    ['the 8 s timeout', () => (app.server.delayMs = 12_000)],
  ])('keeps the list after %s, also across a relaunch', async (_, causeFault) => {
    await app.launchRadar();
    await screen.findByText('northern lights');

    causeFault();
    await pullToRefresh();
    expect(await screen.findByTestId('cached-trends-banner')).toBeOnTheScreen();

    await relaunchApp(app.services);
    await tapControl('Radar', 'tab');
    expect(await screen.findByText('weekend weather')).toBeOnTheScreen();
  });
});

describe('Create with this', () => {
  async function createWithTrend(segment, name) {
    await app.launchRadar();
    await tapControl(segment, 'radio');
    await tapControl(name);
    await tapControl('Create with this');
  }

  test('fills in a search as the idea', async () => {
    await createWithTrend('Searches', /northern lights/);
    expect(await screen.findByDisplayValue('northern lights')).toBeOnTheScreen();
  });

  test('attaches a hashtag', async () => {
    await createWithTrend('Hashtags', /#mealprep/);
    expect(await screen.findByRole('button', { name: 'Remove #mealprep' })).toBeOnTheScreen();
  });

  test('selects the reel format for video', async () => {
    await createWithTrend('Formats', /Video/);
    expect(await screen.findByRole('radio', { name: 'Reel' })).toBeChecked();
  });

  test('starts from the top trend on Today, which is the best niche match', async () => {
    await launchAsUser({}, app.services);
    await tapControl(/sourdough starter/);
    await tapControl('Create with this');
    expect(await screen.findByDisplayValue('sourdough starter')).toBeOnTheScreen();
  });
});
