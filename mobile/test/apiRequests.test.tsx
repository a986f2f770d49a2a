import './installXmlHttpRequest';
import { screen, waitFor } from '@testing-library/react-native';
import { buildPost } from '../dev/sampleData';
import { formatLocalDate } from '../src/domain/planning/calendar';
import { launchAsUser, tapControl } from './launchApp';
import { setUpOnlinePhone } from './onlinePhone';

const phone = setUpOnlinePhone();

async function openDraft() {
  await tapControl('Plan', 'tab');
  await tapControl(/^The 48-hour secret/);
}

test('requests carry nothing but the country and the kind', async () => {
  await phone.launchRadar({ posts: [buildPost()] });
  await tapControl('Formats', 'radio');
  await openDraft();

  await waitFor(() =>
    expect(phone.server.requests.map(({ method, url }) => `${method} ${url}`).sort()).toEqual([
      'GET /keydates?country=GB',
      'GET /taglist',
      'GET /trends?country=GB&kind=format',
      'GET /trends?country=GB&kind=hashtag',
      'GET /trends?country=GB&kind=search',
    ]),
  );
  for (const { headers } of phone.server.requests) {
    expect(headers).toEqual({
      accept: 'application/json',
      'accept-language': '*',
      // The transport adds the rest.
      connection: 'keep-alive',
      'content-length': '0',
      host: new URL(phone.services.apiBaseUrl).host,
      'user-agent': expect.stringContaining('node.js'),
    });
  }
});

test('Plan shows a key date that only the server has', async () => {
  phone.server.responses['/keydates?country=GB'] = [
    { date: formatLocalDate(new Date()), country: 'GB', title: 'Bread Day', titles: {}, tags: [] },
  ];
  await launchAsUser({}, phone.services);

  await tapControl('Plan', 'tab');

  expect(await screen.findByText('Bread Day')).toBeOnTheScreen();
});

test('the reach check flags a tag that only the server lists', async () => {
  phone.server.responses['/taglist'] = [
    { tag: 'crust', flag: 'generic', reason: 'too_broad', updatedAt: '2027-02-01' },
  ];
  await launchAsUser({ posts: [buildPost()] }, phone.services);

  await openDraft();

  expect(await screen.findByText(/#crust is too broad/)).toBeOnTheScreen();
});
