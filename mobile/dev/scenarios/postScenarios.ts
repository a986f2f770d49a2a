import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { Post } from '../../src/domain/posts/post';
import type { MediaPermission } from '../../src/services/MediaLibrary';
import { failWrites } from '../../test/support/failWrites';
import {
  buildPost,
  getSampleInstant,
  getSamplePhotoPath,
  seedUser,
  type SampleUser,
} from '../sampleData';
import type { FakeServices } from '../standIns/createFakeServices';
import { fillField, tapControl, type Scenario, type Scenarios } from './scenario';

const IDEA =
  'we let our sourdough rest 48 hours, thats why the crust crackles. fresh batch saturday 8am';
const PHOTO_PATH = getSamplePhotoPath('bread');

const ALTERNATIVE_HOOKS = [
  'Why does good sourdough crackle? It starts 48 hours earlier.',
  'One habit changed our sourdough crust for good',
  'Good crust can’t be rushed',
];

const tapGenerate = (page: Page, t: TFunction) => tapControl(page, t('create.generate'));
const tapPreview = (page: Page, t: TFunction) =>
  tapControl(page, t('editor.mode.preview'), 'radio');

function buildCreateScenario(
  user: SampleUser,
  navigate?: Scenario['navigate'],
  configure?: (services: FakeServices) => void,
): Scenario {
  return {
    prepare(services) {
      configure?.(services);
      return seedUser(services, user);
    },
    async navigate(page, t) {
      await tapControl(page, t('common.tabs.Create'), 'tab');
      await navigate?.(page, t);
    },
  };
}

function buildPickerScenario(permission: MediaPermission): Scenario {
  return buildCreateScenario(
    {},
    (page, t) => tapControl(page, t('create.photo.add')),
    ({ mediaLibrary }) => (mediaLibrary.permission = permission),
  );
}

function buildEditorScenario(
  getFields: () => Partial<Post>,
  navigate?: Scenario['navigate'],
): Scenario {
  return {
    async prepare(services) {
      const post = buildPost({ alternativeHooks: ALTERNATIVE_HOOKS, ...getFields() });
      await seedUser(services, { posts: [post] });
      services.reminders.tapReminder(post.id);
    },
    async navigate(page, t) {
      await page.getByRole('heading', { name: t('editor.title') }).waitFor();
      await navigate?.(page, t);
    },
  };
}

export const postScenarios: Scenarios = {
  'create-empty': buildCreateScenario({}),
  'create-photo': buildCreateScenario({
    composer: { idea: IDEA, photoPath: PHOTO_PATH, photoTopics: ['bread'], postType: 'teach' },
    usage: { postsGenerated: 1 },
  }),
  'create-photo-without-topics': buildCreateScenario({ composer: { photoPath: PHOTO_PATH } }),
  'create-prefilled': buildCreateScenario({
    composer: {
      idea: IDEA,
      suggestedIdea: 'pancake day',
      hashtags: ['pancakeday'],
      videoPath: 'media/reel.mp4',
      scheduledAt: '2027-02-12T18:00:00.000Z',
    },
    usage: { postsGenerated: 3 },
  }),
  'create-after-purchase': buildCreateScenario(
    { composer: { idea: IDEA }, usage: { postsGenerated: 3 } },
    async (page, t) => {
      await tapGenerate(page, t);
      await tapControl(page, t('paywall.purchase'));
      await page.getByRole('textbox', { name: t('editor.field.caption'), exact: true }).waitFor();
    },
  ),
  'create-idea-too-long': buildCreateScenario({ composer: { idea: `${IDEA}. `.repeat(6) } }),
  'create-writing': buildCreateScenario(
    { composer: { idea: IDEA } },
    tapGenerate,
    ({ writingEngine }) => (writingEngine.behavior = 'hang'),
  ),
  'create-failed': buildCreateScenario(
    { composer: { idea: IDEA } },
    tapGenerate,
    ({ writingEngine }) => (writingEngine.behavior = 'fail'),
  ),
  'create-post-limit': buildCreateScenario(
    { composer: { idea: IDEA }, usage: { postsGenerated: 3 } },
    tapGenerate,
  ),
  'create-save-failed': {
    async prepare(services) {
      await seedUser(services);
      failWrites([services.keyValueStore]);
    },
    async navigate(page, t) {
      await tapControl(page, t('common.tabs.Create'), 'tab');
      await fillField(page, t('create.idea.label'), IDEA);
      await page.getByRole('alert').last().waitFor();
    },
  },
  'create-picker': buildPickerScenario('granted'),
  'create-picker-albums': buildCreateScenario({}, async (page, t) => {
    await tapControl(page, t('create.photo.add'));
    await tapControl(page, t('media.chooseAlbum', { album: t('media.recents') }));
  }),
  'create-picker-limited': buildPickerScenario('limited'),
  'create-picker-denied': buildPickerScenario('denied'),
  'create-picker-blocked': buildPickerScenario('blocked'),
  'editor-generated': buildCreateScenario(
    { composer: { idea: IDEA, postType: 'teach' } },
    tapGenerate,
  ),
  'editor-manual': buildCreateScenario({}, (page, t) =>
    tapControl(page, t('create.writeManually')),
  ),
  'editor-omissions': buildCreateScenario(
    { composer: { idea: `${IDEA} #love`, network: 'snapchat', format: 'story' }, isPremium: true },
    tapGenerate,
  ),
  'editor-issues': buildEditorScenario(() => ({ hashtags: [...buildPost().hashtags, 'love'] })),
  'editor-too-long': buildEditorScenario(() => ({
    network: 'snapchat',
    format: 'reel',
    hashtags: ['sourdough'],
  })),
  'editor-scheduled-title': buildEditorScenario(() => ({
    network: 'pinterest',
    status: 'scheduled',
    scheduledAt: getSampleInstant(1, 20),
  })),
  'editor-preview': buildEditorScenario(() => ({ photoPath: PHOTO_PATH }), tapPreview),
  'editor-preview-text': buildEditorScenario(
    () => ({ network: 'x', hashtags: ['sourdough'] }),
    tapPreview,
  ),
  'editor-preview-story': buildEditorScenario(
    () => ({ photoPath: PHOTO_PATH, format: 'story', caption: '', hashtags: [] }),
    tapPreview,
  ),
  'editor-published': buildEditorScenario(() => ({
    photoPath: PHOTO_PATH,
    status: 'published',
    publishedAt: getSampleInstant(-1, 18),
  })),
  'editor-also-post-on': buildEditorScenario(
    () => ({}),
    (page, t) => tapControl(page, t('editor.alsoPostOn.title')),
  ),
};
