import { buildPublishedPost, buildScheduledPost } from '../../test/fixtures/posts';
import { buildWidgetTimeline } from '../domain/widget/widgetTimeline';
import { createI18n } from '../i18n/createI18n';
import { createFormatters } from '../i18n/formatters';
import { formatWidgetEntries } from './formatWidgetEntries';

function buildEntries(sources) {
  const states = buildWidgetTimeline(
    { posts: [], topTrend: null, weeklyGoal: 5, ...sources },
    new Date('2027-02-09T09:41'),
  );
  return formatWidgetEntries(states, createI18n('en').t, createFormatters('en', 'GB', true));
}

test('each region has display-ready text and the link to its screen', () => {
  const [entry] = buildEntries({
    posts: [
      buildScheduledPost('next', '2027-02-09T18:00', { hook: 'Rye\nis <b>back</b> {{x}}' }),
      buildPublishedPost('published', '2027-02-08T18:00'),
    ],
    topTrend: { label: 'pancake day', fetchedAt: '2027-02-09T08:00' },
  });
  expect(entry).toEqual({
    startsAtMs: 0,
    post: {
      label: 'Next post',
      text: 'Rye is <b>back</b> {{x}}',
      detail: 'Today 18:00 · Instagram',
      url: 'hookline://post/next',
    },
    trend: { label: 'Top trend', text: 'pancake day', url: 'hookline://radar' },
    goal: { label: 'Weekly goal', text: '1/5', progressPercent: 20, url: 'hookline://plan' },
  });
});

test('empty regions say what to do', () => {
  expect(buildEntries({})[0]).toMatchObject({
    post: { text: 'No posts planned. Tap to create one.', detail: '', url: 'hookline://create' },
    trend: { text: 'Open Radar' },
    goal: { text: '0/5', progressPercent: 0 },
  });
});

test('a post’s date becomes Tomorrow and then Today', () => {
  const entries = buildEntries({ posts: [buildScheduledPost('next', '2027-02-12T11:00')] });
  expect(entries.slice(0, 4).map(entry => entry.post.detail)).toEqual([
    '12 Feb 11:00 · Instagram',
    'Tomorrow 11:00 · Instagram',
    'Today 11:00 · Instagram',
    '',
  ]);
});

test('a post without a hook has a title', () => {
  const posts = [buildScheduledPost('next', '2027-02-12T11:00', { hook: ' ' })];
  expect(buildEntries({ posts })[0].post.text).toBe('Untitled post');
});

test('progress stops at 100% when the goal is exceeded', () => {
  const posts = ['a', 'b'].map(id => buildPublishedPost(id, '2027-02-08T18:00'));
  expect(buildEntries({ posts, weeklyGoal: 1 })[0].goal).toMatchObject({
    text: '2/1',
    progressPercent: 100,
  });
});
