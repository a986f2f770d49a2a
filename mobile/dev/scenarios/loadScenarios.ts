import { buildPost, getSampleInstant, seedUser } from '../sampleData';
import { seedTrends } from '../sampleTrends';
import type { Scenario, Scenarios } from './scenario';

function buildPosts(
  postCount: number,
  getOverrides: (index: number) => Parameters<typeof buildPost>[0],
) {
  return Array.from({ length: postCount }, (_, index) => buildPost(getOverrides(index)));
}

function createLoadScenario(publishedCount: number, plannedCount: number): Scenario {
  return {
    async prepare(services) {
      const posts = [
        ...buildPosts(publishedCount, index => ({
          status: 'published',
          publishedAt: getSampleInstant(-1 - index, 9),
        })),
        ...buildPosts(plannedCount, index => ({
          status: 'scheduled',
          scheduledAt: getSampleInstant(2 * index, 18),
        })),
        ...buildPosts(plannedCount, () => ({})),
      ];
      await seedUser(services, { isPremium: true, posts });
      await seedTrends(services);
    },
  };
}

export const loadScenarios: Scenarios = {
  'load-usual': createLoadScenario(20, 5),
  'load-large': createLoadScenario(2000, 50),
};
