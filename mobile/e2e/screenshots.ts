// Captures every scenario and prints its layout problems.
// LOCALE (de-DE), VIEWPORT (320x568) and FONT_SCALE (2) set the variant.
import { test } from '@playwright/test';
import { SCENARIOS } from '../dev/scenarios';
import { selectLanguage } from '../src/domain/language';
import { findLayoutProblems } from './findLayoutProblems';
import { openScenario } from './openScenario';

const { LOCALE = 'en-GB', VIEWPORT = '390x844', FONT_SCALE = '1' } = process.env;
const [width, height] = VIEWPORT.split('x').map(Number);
const safeAreaInsets = width < 375 ? { top: 20, bottom: 0 } : { top: 47, bottom: 34 };

test.use({ locale: LOCALE, viewport: { width, height }, deviceScaleFactor: 2 });

for (const name of Object.keys(SCENARIOS)) {
  test(name, async ({ page, context }) => {
    page.on('pageerror', error => console.error(error));
    const devTools = await context.newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
    await openScenario(page, name, selectLanguage([LOCALE]), Number(FONT_SCALE));
    await page.screenshot({ path: `screenshots/${LOCALE}-${VIEWPORT}-${FONT_SCALE}/${name}.png` });
    for (const problem of await findLayoutProblems(page)) console.warn(`${name}: ${problem}`);
  });
}
