import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { fillField, tapControl, type Scenarios } from './scenario';

async function openCountryStep(page: Page, t: TFunction) {
  await page.getByRole('radio').first().click();
  await tapControl(page, t('common.continue'));
}

async function openNetworksStep(page: Page, t: TFunction) {
  await openCountryStep(page, t);
  await page.getByLabel(t('onboarding.country.search')).waitFor();
  await tapControl(page, t('common.continue'));
  for (const name of ['Instagram', 'TikTok', 'Pinterest']) await tapControl(page, name, 'checkbox');
}

async function openVoiceStep(page: Page, t: TFunction) {
  await openNetworksStep(page, t);
  await tapControl(page, t('common.continue'));
}

async function openGoalStep(page: Page, t: TFunction) {
  await openVoiceStep(page, t);
  await tapControl(page, t('onboarding.skip'));
  await tapControl(page, t('onboarding.weeklyGoal.increase'));
}

export const onboardingScenarios: Scenarios = {
  'onboarding-niche': {},
  'onboarding-niche-invalid': { navigate: (page, t) => tapControl(page, t('common.continue')) },
  'onboarding-country': { navigate: openCountryStep },
  'onboarding-country-no-match': {
    async navigate(page, t) {
      await openCountryStep(page, t);
      await fillField(page, t('onboarding.country.search'), 'Atlantis');
    },
  },
  'onboarding-networks': { navigate: openNetworksStep },
  'onboarding-voice': { navigate: openVoiceStep },
  'onboarding-goal': { navigate: openGoalStep },
  'onboarding-reminders': {
    async navigate(page, t) {
      await openGoalStep(page, t);
      await tapControl(page, t('common.continue'));
    },
  },
};
