import { buildDraft, buildPublishedPost, buildScheduledPost } from '../../../test/fixtures/posts';
import { listPastPosts, searchPosts } from './history';

const posts = [
  buildPublishedPost('old', '2027-01-05T09:00', { hook: 'Crème brûlée is back' }),
  buildScheduledPost('missed', '2027-01-20T09:00', {
    status: 'missed',
    network: 'tiktok',
    hashtags: ['sourdough'],
  }),
  buildScheduledPost('upcoming', '2027-03-01T09:00'),
  buildDraft('draft'),
];

it.each([
  ['', ['missed', 'old']],
  ['  BRULEE   creme ', ['old']],
  ['#Sourdough', ['missed']],
  ['tiktok, baked', ['missed']],
  ['.*', []],
])('finds the past posts that match "%s"', (query, expectedIds) => {
  expect(searchPosts(listPastPosts(posts), query).map(post => post.id)).toEqual(expectedIds);
});
