import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { ReelProject } from '../../src/domain/reels/reelProject';
import { normalizeWords } from '../../src/domain/reels/words';
import { buildReelProject } from '../../test/fixtures/reelProjects';
import { getSamplePhotoPath, seedUser } from '../sampleData';
import type { FakeServices } from '../standIns/createFakeServices';
import { SAMPLE_PHOTOS } from '../standIns/samplePhotos';
import { tapControl, type Scenario, type Scenarios } from './scenario';

type Step = (page: Page, t: TFunction) => Promise<unknown>;

const SAMPLE_REELS: [photo: keyof typeof SAMPLE_PHOTOS, text: string, Partial<ReelProject>][] = [
  ['bread', 'We let it rest for two whole days. That is why the crust crackles.', {}],
  ['coffee', 'Three pours for a perfect heart', { status: 'exported', aspect: '1:1' }],
  ['tart', '', { status: 'failed' }],
];

async function seedReels(services: FakeServices) {
  const reels = SAMPLE_REELS.map(([photo, text, fields], index) =>
    buildReelProject(22_000 + 17_000 * index, {
      id: `reel-${index}`,
      thumbnailPath: getSamplePhotoPath(photo),
      words: normalizeWords([{ text, startMs: 0, endMs: 5000 }], 5000),
      ...fields,
    }),
  );
  await seedUser(services, { reels, usage: { reelsExported: 1 } });
  for (const [photo] of SAMPLE_REELS) {
    await services.fileStore.writeText(getSamplePhotoPath(photo), SAMPLE_PHOTOS[photo]);
  }
}

function createScenario(steps: Step[], configure?: (services: FakeServices) => unknown): Scenario {
  return {
    async prepare(services) {
      await seedUser(services);
      await configure?.(services);
    },
    async navigate(page, t) {
      await tapControl(page, t('common.tabs.Reels'), 'tab');
      for (const runStep of steps) await runStep(page, t);
    },
  };
}

const TO_PICKER: Step[] = [(page, t) => tapControl(page, t('reels.empty.action'))];
const TO_IMPORT: Step[] = [...TO_PICKER, (page, t) => tapControl(page, t('media.next'))];
const TO_EDITOR: Step[] = [
  ...TO_IMPORT,
  page => page.locator('video').waitFor(),
  (page, t) => page.getByLabel(t('reels.editor.position')).click({ position: { x: 14, y: 20 } }),
];
const TO_SUBTITLES: Step[] = [
  ...TO_EDITOR,
  (page, t) => tapControl(page, t('reels.editor.tool.subtitles'), 'radio'),
  (page, t) => tapControl(page, t('reels.subtitles.toggle'), 'switch'),
];
const TO_EXPORT: Step[] = [...TO_EDITOR, (page, t) => tapControl(page, t('reels.editor.export'))];

export const reelScenarios: Scenarios = {
  'reels-empty': createScenario([]),
  'reels-list': createScenario([], seedReels),
  'reels-permission-blocked': createScenario(TO_PICKER, ({ mediaLibrary }) => {
    mediaLibrary.permission = 'blocked';
  }),
  'reels-too-long': createScenario([
    ...TO_PICKER,
    (page, t) => page.getByLabel(t('media.video.item', { position: 3, duration: '12:34' })).click(),
  ]),
  'reels-importing': createScenario(TO_IMPORT, ({ reelProcessor }) => {
    reelProcessor.extractAudio = () => new Promise(() => undefined);
  }),
  'reels-import-failed': createScenario(
    [...TO_IMPORT, page => page.getByRole('status').waitFor()],
    ({ reelProcessor }) => {
      reelProcessor.canDecode = false;
    },
  ),
  'reels-silences': createScenario([
    ...TO_EDITOR,
    page => page.getByRole('checkbox').nth(1).click(),
  ]),
  'reels-no-audio': createScenario(TO_EDITOR, ({ reelProcessor }) => {
    reelProcessor.video.hasAudio = false;
  }),
  'reels-long-clip': createScenario(
    [
      ...TO_EDITOR,
      (page, t) =>
        page.getByLabel(t('reels.editor.position')).click({ position: { x: 90, y: 20 } }),
    ],
    ({ reelProcessor }) => {
      reelProcessor.video.durationMs = 74_000;
    },
  ),
  'reels-subtitles': createScenario(TO_SUBTITLES),
  'reels-transcribing': createScenario(TO_SUBTITLES, ({ transcriber }) => {
    transcriber.behavior = 'hang';
  }),
  'reels-recognition-unavailable': createScenario(TO_SUBTITLES, ({ transcriber }) => {
    transcriber.behavior = 'unavailable';
  }),
  'reels-words': createScenario([
    ...TO_SUBTITLES,
    (page, t) => tapControl(page, t('reels.subtitles.editWords')),
  ]),
  'reels-size': createScenario([
    ...TO_SUBTITLES,
    (page, t) => tapControl(page, t('reels.subtitles.style.bold'), 'radio'),
    (page, t) => tapControl(page, t('reels.editor.tool.size'), 'radio'),
    page => tapControl(page, '1:1', 'radio'),
  ]),
  'reels-trim': createScenario([
    ...TO_EDITOR,
    (page, t) => tapControl(page, t('reels.editor.tool.trim'), 'radio'),
    (page, t) => page.getByLabel(t('reels.editor.position')).click({ position: { x: 250, y: 20 } }),
    (page, t) => tapControl(page, t('reels.trim.endMs.set')),
  ]),
  'reels-exporting': createScenario(TO_EXPORT, ({ reelProcessor }) => {
    reelProcessor.exportBehavior = 'hang';
  }),
  'reels-exported': createScenario([
    ...TO_EXPORT,
    (page, t) => page.getByText(t('reels.export.saved')).waitFor(),
  ]),
  'reels-storage-full': createScenario(TO_EXPORT, ({ reelProcessor }) => {
    reelProcessor.freeByteCount = 0;
  }),
};
