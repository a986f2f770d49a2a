import type { Page } from '@playwright/test';
import type { ParseKeys, TFunction } from 'i18next';
import type { FakeBilling } from '../FakeBilling';
import { buildPost, getSamplePhotoPath, seedUser, type SampleUser } from '../sampleData';
import { tapControl, type Scenario, type Scenarios } from './scenario';

function createSettingScenario(rowKey: ParseKeys, user?: SampleUser) {
  return {
    prepare: services => seedUser(services, user),
    async navigate(page: Page, t: TFunction) {
      await tapControl(page, t('today.settings'));
      await page.getByText(t(rowKey), { exact: true }).last().click();
    },
  } satisfies Scenario;
}

function createRestoreScenario(createDocument: () => Promise<Uint8Array>): Scenario {
  return {
    async prepare(services) {
      await seedUser(services);
      services.system.pickedDocument = await createDocument();
    },
    async navigate(page, t) {
      await createSettingScenario('settings.restore.title').navigate(page, t);
      await tapControl(page, t('settings.restore.chooseFile'));
    },
  };
}

function createPaywallScenario(billing: Partial<FakeBilling>, buttonKey?: ParseKeys): Scenario {
  return {
    async prepare(services) {
      await seedUser(services);
      Object.assign(services.billing, billing);
    },
    async navigate(page, t) {
      await tapControl(page, t('today.lockedTool', { tool: t('tools.nicheFinder.title') }));
      if (buttonKey) await tapControl(page, t(buttonKey));
    },
  };
}

const VOICE_SAMPLES = [
  'Morning, friends! We baked extra rye today 🍞\n\nSee you at the counter',
  'Morning, friends! Our cinnamon buns are back ✨\n\nSee you at the counter',
];

export const settingsScenarios: Scenarios = {
  'settings-free': {
    prepare: seedUser,
    navigate: (page, t) => tapControl(page, t('today.settings')),
  },
  'settings-end': createSettingScenario('settings.subscription.manage', { isPremium: true }),
  'settings-voice': createSettingScenario('settings.field.voiceSamples', {
    profile: { voiceSamples: VOICE_SAMPLES },
  }),
  'settings-niche': createSettingScenario('settings.field.niche'),
  'settings-networks': createSettingScenario('settings.field.networks'),
  'settings-business': createSettingScenario('settings.business.title'),
  'settings-goal': createSettingScenario('settings.field.weeklyGoal'),
  'settings-reminders': createSettingScenario('settings.reminders.title'),
  'settings-country': createSettingScenario('settings.field.country'),
  'settings-language': createSettingScenario('settings.language'),
  'settings-privacy': createSettingScenario('settings.privacy.title'),
  'settings-credits': createSettingScenario('settings.credits.title'),
  'settings-delete': createSettingScenario('settings.deleteAll.title'),
  'settings-restore-wrong-file': createRestoreScenario(async () => new Uint8Array(64)),
  'settings-restore-summary': createRestoreScenario(async () => {
    // A static import would load React Native in Playwright's Node process.
    const { createSampleBackup } = await import('../sampleBackup');
    return createSampleBackup({
      posts: [buildPost(), buildPost({ photoPath: getSamplePhotoPath('tart') })],
    });
  }),
  'paywall-plans': createPaywallScenario({}),
  'paywall-loading': createPaywallScenario({ getProducts: () => new Promise(() => undefined) }),
  'paywall-unavailable': createPaywallScenario({ isReachable: false }),
  'paywall-pending': createPaywallScenario({ purchaseOutcome: 'pending' }, 'paywall.purchase'),
  'paywall-failed': createPaywallScenario({ purchaseOutcome: 'failure' }, 'paywall.purchase'),
  'paywall-nothing-to-restore': createPaywallScenario({}, 'paywall.restore'),
  'paywall-terms': createPaywallScenario({}, 'paywall.terms.link'),
};
