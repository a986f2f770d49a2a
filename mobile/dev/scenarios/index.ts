import { loadScenarios } from './loadScenarios';
import { onboardingScenarios } from './onboardingScenarios';
import { planScenarios } from './planScenarios';
import { postScenarios } from './postScenarios';
import { radarScenarios } from './radarScenarios';
import { reelScenarios } from './reelScenarios';
import { settingsScenarios } from './settingsScenarios';
import { todayScenarios } from './todayScenarios';
import { toolScenarios } from './toolScenarios';
import type { Scenarios } from './scenario';

export const SCENARIOS: Scenarios = {
  ...onboardingScenarios,
  ...todayScenarios,
  ...postScenarios,
  ...planScenarios,
  ...radarScenarios,
  ...reelScenarios,
  ...toolScenarios,
  ...settingsScenarios,
  ...loadScenarios,
};
