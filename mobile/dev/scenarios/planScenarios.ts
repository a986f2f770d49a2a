import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { Post } from '../../src/domain/posts/post';
import { AppStorage } from '../../src/storage/AppStorage';
import { VALUE_FORMATS } from '../../src/storage/formats/valueFormats';
import { buildPost, getSampleInstant, getSamplePhotoPath, seedUser } from '../sampleData';
import type { FakeServices } from '../standIns/createFakeServices';
import { fillField, tapControl, type Scenarios } from './scenario';

function buildDatedPost(dayOffset: number, hour: number, fields: Partial<Post> = {}): Post {
  const instant = getSampleInstant(dayOffset, hour);
  const status = fields.status ?? (dayOffset < 0 ? 'published' : 'scheduled');
  return buildPost({
    status,
    scheduledAt: instant,
    publishedAt: status === 'published' ? instant : null,
    ...fields,
  });
}

function seedWeek(services: FakeServices) {
  const posts = [
    buildDatedPost(-40, 12, { hook: 'Our rye starter turns five today', postType: 'story' }),
    buildDatedPost(-12, 10, {
      hook: 'Lemon tarts are back on the counter',
      network: 'pinterest',
      photoPath: getSamplePhotoPath('tartOnBlue'),
    }),
    buildDatedPost(-7, 9, {
      hook: 'What a bakery sounds like at 4am',
      photoPath: getSamplePhotoPath('breadOnSlate'),
    }),
    buildDatedPost(-4, 18, {
      hook: 'Crust or crumb: which comes first?',
      postType: 'engage',
      status: 'missed',
    }),
    buildDatedPost(-1, 9, {
      hook: 'Monday starts with a flat white',
      photoPath: getSamplePhotoPath('coffee'),
    }),
    buildDatedPost(0, 18, { id: 'today', photoPath: getSamplePhotoPath('bread') }),
    buildDatedPost(2, 20, { hook: '3 shaping mistakes to stop making', network: 'tiktok' }),
    buildPost({
      hook: 'Raspberry hearts for two',
      network: 'pinterest',
      photoPath: getSamplePhotoPath('tart'),
    }),
  ];
  return seedUser(services, { posts });
}

/** Opens Plan, then taps each of `labels`. */
async function openPlan(page: Page, t: TFunction, ...labels: (string | RegExp)[]) {
  await tapControl(page, t('common.tabs.Plan'), 'tab');
  for (const label of labels) await tapControl(page, label);
}

/** Long-presses `card` until it lifts, and leaves the pointer down. */
export async function liftCard(page: Page, card: Locator) {
  await card.hover();
  await page.mouse.down();
  await page.getByTestId('drag-overlay').waitFor();
}

export async function movePointerTo(page: Page, target: Locator) {
  const box = await target.boundingBox();
  if (!box) throw new Error(`target is not visible: ${target}`);
  await page.mouse.move(box.x + box.width / 2, box.y + box.height / 2, { steps: 6 });
}

export const planScenarios: Scenarios = {
  'plan-week': { prepare: seedWeek, navigate: openPlan },
  'plan-empty': { prepare: services => seedUser(services), navigate: openPlan },
  'plan-key-date-and-drafts': {
    prepare: seedWeek,
    async navigate(page, t) {
      await openPlan(page, t);
      await tapControl(page, /14/, 'radio');
      await page.getByText(t('plan.hours.title')).hover();
    },
  },
  'plan-previous-week': {
    prepare: seedWeek,
    navigate: (page, t) => openPlan(page, t, t('plan.week.previous')),
  },
  'plan-dragging': {
    prepare: seedWeek,
    async navigate(page, t) {
      await openPlan(page, t);
      await liftCard(page, page.getByRole('button', { name: /^3 shaping mistakes/ }));
      await movePointerTo(page, page.getByRole('radio', { name: /13/ }));
    },
  },
  'plan-reminders-denied': {
    prepare(services) {
      services.reminders.permissionStatus = 'denied';
      return seedWeek(services);
    },
    navigate: openPlan,
  },
  'plan-post-actions': {
    prepare: seedWeek,
    navigate: (page, t) => openPlan(page, t, t('plan.agenda.postOptions')),
  },
  'plan-move-post': {
    prepare: seedWeek,
    navigate: (page, t) =>
      openPlan(
        page,
        t,
        t('plan.agenda.postOptions'),
        new RegExp(`^(${t('plan.actions.moveTo')}|${t('plan.actions.schedule')})$`),
      ),
  },
  'plan-undo-toast': {
    prepare: seedWeek,
    navigate: (page, t) => openPlan(page, t, t('plan.agenda.postOptions'), t('common.delete')),
  },
  'plan-publish-prompt': {
    async prepare(services) {
      await seedWeek(services);
      const { values } = new AppStorage(services.keyValueStore, services.fileStore);
      await values.save(VALUE_FORMATS.publishPrompt, { postId: 'today' });
    },
    navigate: (page, t) => page.getByText(t('plan.prompt.title')).waitFor(),
  },
  'plan-autopilot-free': {
    prepare: seedWeek,
    navigate: (page, t) => openPlan(page, t, t('plan.autopilot.name')),
  },
  'plan-autopilot-premium': {
    prepare: services => seedUser(services, { isPremium: true }),
    navigate: (page, t) => openPlan(page, t, t('plan.autopilot.name')),
  },
  'plan-autopilot-no-free-days': {
    prepare: services =>
      seedUser(services, {
        posts: Array.from({ length: 14 }, (_, index) => buildDatedPost(index, 18)),
      }),
    navigate: (page, t) => openPlan(page, t, t('plan.autopilot.name')),
  },
  'plan-history': {
    prepare: seedWeek,
    navigate: (page, t) => openPlan(page, t, t('plan.history.title')),
  },
  'plan-history-empty': {
    prepare: services => seedUser(services),
    navigate: (page, t) => openPlan(page, t, t('plan.history.title')),
  },
  'plan-history-no-matches': {
    prepare: seedWeek,
    async navigate(page, t) {
      await openPlan(page, t, t('plan.history.title'));
      await fillField(page, t('plan.history.search'), 'pretzel');
    },
  },
  'plan-posting-hours': {
    prepare: seedWeek,
    navigate: (page, t) => openPlan(page, t, t('plan.hours.title')),
  },
};
