import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { seedUser } from '../sampleData';
import { seedTrends } from '../sampleTrends';
import type { FakeServices } from '../standIns/createFakeServices';
import { fillField, tapControl, type Scenario, type Scenarios } from './scenario';

const CAPTION =
  'Fresh batch Saturday, 8am. Come early! 🥖\n\n#sourdough #Like4Like #followme #love #realbread #reels';

function preparePremium(services: FakeServices) {
  return Promise.all([seedUser(services, { isPremium: true }), seedTrends(services)]);
}

async function pasteText(page: Page, t: TFunction, text: string) {
  await tapControl(page, t('tools.shadowban.title'));
  await fillField(page, t('tools.shadowban.field'), text);
}

function createCheckScenario(text: string): Scenario {
  return {
    prepare: seedUser,
    async navigate(page, t) {
      await pasteText(page, t, text);
      await tapControl(page, t('tools.shadowban.check'));
    },
  };
}

async function answerSkill(page: Page, t: TFunction, skill: string) {
  await tapControl(page, t('tools.nicheFinder.title'));
  await fillField(page, t('tools.nicheFinder.skill.field'), skill);
  await tapControl(page, t('tools.nicheFinder.skillArea.craft'), 'radio');
}

async function answerAudience(page: Page, t: TFunction, skill: string) {
  await answerSkill(page, t, skill);
  await tapControl(page, t('common.continue'));
  await tapControl(page, t('tools.nicheFinder.audience.enthusiasts.label'), 'radio');
}

async function answerGoal(page: Page, t: TFunction, skill: string) {
  await answerAudience(page, t, skill);
  await tapControl(page, t('common.continue'));
  await tapControl(page, t('tools.nicheFinder.goal.sales.label'), 'radio');
}

async function findNiches(page: Page, t: TFunction, skill: string) {
  await answerGoal(page, t, skill);
  await tapControl(page, t('tools.nicheFinder.find'));
}

async function searchTag(page: Page, t: TFunction, query: string) {
  await tapControl(page, t('tools.insights.title'));
  await fillField(page, t('tools.insights.search'), query);
}

function createPremiumScenario(navigate: typeof searchTag, text: string): Scenario {
  return { prepare: preparePremium, navigate: (page, t) => navigate(page, t, text) };
}

export const toolScenarios: Scenarios = {
  'tools-shadowban-empty': { prepare: seedUser, navigate: (page, t) => pasteText(page, t, '') },
  'tools-shadowban-quota-used': {
    prepare: services => seedUser(services, { usage: { shadowbanChecks: 1 } }),
    navigate: (page, t) => pasteText(page, t, CAPTION),
  },
  'tools-shadowban-no-tags': createCheckScenario('Fresh batch on Saturday. Come early!'),
  'tools-shadowban-flagged': createCheckScenario(CAPTION),
  'tools-shadowban-fine': createCheckScenario(
    'sourdough, rye, realbread, crust, ovenfresh, bakerylife',
  ),
  'tools-niche-skill': createPremiumScenario(answerSkill, 'Pottery'),
  'tools-niche-audience': createPremiumScenario(answerAudience, 'Pottery'),
  'tools-niche-goal': createPremiumScenario(answerGoal, 'Pottery'),
  'tools-niche-results': createPremiumScenario(findNiches, 'Pottery'),
  'tools-niche-custom': createPremiumScenario(findNiches, 'Glassblowing'),
  'tools-niche-topic': createPremiumScenario(findNiches, 'Candles'),
  'tools-insights-empty': createPremiumScenario(searchTag, ''),
  'tools-insights-trending': createPremiumScenario(searchTag, '#sourdough'),
  'tools-insights-flagged': createPremiumScenario(searchTag, '#like4like'),
  'tools-insights-unknown': createPremiumScenario(searchTag, '#bakerylif'),
  'tools-insights-invalid': createPremiumScenario(searchTag, '#2027'),
  'tools-insights-offline': {
    prepare: services => seedUser(services, { isPremium: true }),
    navigate: (page, t) => searchTag(page, t, '#bakerylife'),
  },
  'tools-premium-expired': {
    prepare: preparePremium,
    async navigate(page, t) {
      await searchTag(page, t, '');
      await page.clock.setSystemTime('2029-01-01T09:00:00Z');
      await page.clock.fastForward('01:00');
    },
  },
};
