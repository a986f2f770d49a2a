import { addDays } from 'date-fns/addDays';
import { selectLanguage } from '../src/domain/language';
import { formatLocalDate, parseLocalDate } from '../src/domain/planning/calendar';
import { EMPTY_COMPOSER, type Composer } from '../src/domain/posts/composer';
import { createDraft, type Post } from '../src/domain/posts/post';
import { DEFAULT_PREFERENCES, type Preferences, type Profile } from '../src/domain/profile/profile';
import { createUsageCounter, type UsageCounter } from '../src/domain/quota/access';
import type { ReelProject } from '../src/domain/reels/reelProject';
import { AppStorage } from '../src/storage/AppStorage';
import { MEDIA_DIRECTORY } from '../src/storage/formats/fieldSchemas';
import { VALUE_FORMATS } from '../src/storage/formats/valueFormats';
import type { FakeServices } from './standIns/createFakeServices';
import { SAMPLE_PHOTOS } from './standIns/samplePhotos';

/** Returns the ISO instant of the local time `hour`, `dayOffset` days from today. */
export function getSampleInstant(dayOffset: number, hour: number): string {
  return parseLocalDate(formatLocalDate(addDays(new Date(), dayOffset)), hour).toISOString();
}

/** `seedUser` writes the file when a post or the composer references it. */
export function getSamplePhotoPath(name: keyof typeof SAMPLE_PHOTOS): string {
  return `${MEDIA_DIRECTORY}/${name}.jpg`;
}

export function buildPost(overrides: Partial<Post> = {}): Post {
  const draft = createDraft(
    {
      id: crypto.randomUUID(),
      sourceType: 'idea',
      idea: 'we let our sourdough rest 48 hours, thats why the crust crackles. fresh batch saturday 8am',
      postType: 'teach',
      network: 'instagram',
      format: 'feed',
      language: 'en',
      hook: 'The 48-hour secret behind our crackly sourdough crust',
      caption:
        'We let our sourdough rest 48 hours. That’s why the crust crackles. Fresh batch Saturday, 8am.',
      cta: 'Save this for Saturday morning.',
      hashtags: ['sourdough', 'slowferment', 'bakerylife', 'realbread', 'crust'],
      reachScore: 100,
    },
    new Date(),
  );
  return { ...draft, ...overrides };
}

export interface SampleUser {
  profile?: Partial<Profile>;
  preferences?: Partial<Preferences>;
  composer?: Partial<Composer>;
  usage?: Partial<UsageCounter>;
  posts?: Post[];
  reels?: ReelProject[];
  isPremium?: boolean;
}

/** Stores an onboarded bakery, in the device's language and country, as the app would. */
export async function seedUser(services: FakeServices, user: SampleUser = {}): Promise<void> {
  const { system, billing, fileStore } = services;
  const { values, posts, reels } = new AppStorage(services.keyValueStore, fileStore);
  const now = new Date();

  await values.save(VALUE_FORMATS.profile, {
    id: crypto.randomUUID(),
    niche: 'bakery',
    country: system.getCountry(),
    language: selectLanguage(system.getLanguageTags()),
    networks: ['instagram', 'tiktok', 'pinterest'],
    voiceSamples: [],
    weeklyGoal: 5,
    onboardedAt: now.toISOString(),
    ...user.profile,
  });
  await values.save(VALUE_FORMATS.preferences, { ...DEFAULT_PREFERENCES, ...user.preferences });
  await values.save(VALUE_FORMATS.composer, { ...EMPTY_COMPOSER, ...user.composer });
  await values.save(VALUE_FORMATS.usage, {
    ...createUsageCounter(formatLocalDate(now)),
    ...user.usage,
  });

  if (user.isPremium) {
    billing.completePurchase();
    await values.save(VALUE_FORMATS.entitlement, {
      ...(await billing.getEntitlement()),
      lastCheckedAt: now.toISOString(),
    });
  }

  for (const post of user.posts ?? []) await posts.save(post);
  await posts.archiveOldPosts(user.posts ?? [], now);
  for (const project of user.reels ?? []) await reels.save(project);

  const photoPaths = [user.composer, ...(user.posts ?? [])].map(owner => owner?.photoPath);
  await fileStore.createDirectory(MEDIA_DIRECTORY);
  for (const [name, drawing] of Object.entries(SAMPLE_PHOTOS)) {
    const path = `${MEDIA_DIRECTORY}/${name}.jpg`;
    if (photoPaths.includes(path)) await fileStore.writeText(path, drawing);
  }
}
