import { screen, waitFor } from '@testing-library/react-native';
import { buildPost } from '../../dev/sampleData';
import { formatLocalDate } from '../../src/domain/planning/calendar';
import { launchAsUser, tapControl } from '../support/launchApp';
import { setUpOnlineApp } from '../support/onlineApp';
import { openPostFromPlan } from '../support/planSteps';

const app = setUpOnlineApp();

test('requests carry nothing but the country and the kind', async () => {
  await app.launchRadar({ posts: [buildPost()] });
  await tapControl('Formats', 'radio');
  await openPostFromPlan(/^The 48-hour secret/);

  await waitFor(() =>
    expect(app.server.requests.map(({ method, url }) => `${method} ${url}`).sort()).toEqual([
      'GET /keydates?country=GB',
      'GET /taglist',
      'GET /trends?country=GB&kind=format',
      'GET /trends?country=GB&kind=hashtag',
      'GET /trends?country=GB&kind=search',
    ]),
  );
  for (const { headers } of app.server.requests) {
    expect(headers).toEqual({
      accept: 'application/json',
      'accept-language': '*',
      // The transport adds the rest.
      connection: 'keep-alive',
      'content-length': '0',
      host: new URL(app.services.apiBaseUrl).host,
      'user-agent': expect.stringContaining('node.js'),
    });
  }
});

test('Plan shows a key date that only the server has', async () => {
  app.server.responses['/keydates?country=GB'] = [
    { date: formatLocalDate(new Date()), country: 'GB', title: 'Bread Day', titles: {}, tags: [] },
  ];
  await launchAsUser({}, app.services);

  await tapControl('Plan', 'tab');

  expect(await screen.findByText('Bread Day')).toBeOnTheScreen();
});

test('the reach check flags a tag that only the server lists', async () => {
  app.server.responses['/taglist'] = [
    { tag: 'crust', flag: 'generic', reason: 'too_broad', updatedAt: '2027-02-01' },
  ];
  await launchAsUser({ posts: [buildPost()] }, app.services);

  await openPostFromPlan(/^The 48-hour secret/);

  expect(await screen.findByText(/#crust is too broad/)).toBeOnTheScreen();
});
