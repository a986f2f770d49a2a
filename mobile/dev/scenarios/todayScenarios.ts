import { buildPost, getSampleInstant, getSamplePhotoPath, seedUser } from '../sampleData';
import { seedTrends } from '../sampleTrends';
import { tapControl, type Scenarios } from './scenario';

const RENDER_ERROR = 'Simulated render error';

function buildPublishedPosts(postCount: number) {
  return Array.from({ length: postCount }, (_, index) =>
    buildPost({ status: 'published', publishedAt: getSampleInstant(-1, 8 + index) }),
  );
}

export const todayScenarios: Scenarios = {
  'today-empty': { prepare: seedUser },
  'today-planned': {
    async prepare(services) {
      await seedUser(services, {
        usage: { postsGenerated: 1 },
        posts: [
          ...buildPublishedPosts(3),
          buildPost({
            status: 'scheduled',
            scheduledAt: getSampleInstant(0, 18),
            photoPath: getSamplePhotoPath('bread'),
          }),
        ],
      });
      await seedTrends(services);
    },
  },
  'today-due-premium': {
    async prepare(services) {
      await seedUser(services, {
        isPremium: true,
        profile: { weeklyGoal: 12 },
        posts: [
          ...buildPublishedPosts(12),
          buildPost({
            status: 'scheduled',
            scheduledAt: getSampleInstant(0, 9),
            network: 'tiktok',
          }),
        ],
      });
      await seedTrends(services);
    },
  },
  'today-unreadable-record': {
    async prepare(services) {
      await seedUser(services);
      await services.keyValueStore.setItem('composer', '{');
    },
  },
  'render-failed': {
    prepare(services) {
      services.system.getAppVersion = () => {
        throw new Error(RENDER_ERROR);
      };
      return seedUser(services);
    },
    navigate: (page, t) => tapControl(page, t('today.settings')),
    expectedError: RENDER_ERROR,
  },
  'launch-failed': {
    prepare(services) {
      services.keyValueStore.getItem = () => Promise.reject(new Error('SQLITE_FULL'));
    },
  },
};
