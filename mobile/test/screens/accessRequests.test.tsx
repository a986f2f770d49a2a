import { act, screen } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { createFakeServices } from '../../dev/standIns/createFakeServices';
import { doubleTapLastControl } from '../faults/doubleTap';
import { generateFromIdea, IDEA, launchCreate, launchEditor } from '../support/editorSteps';
import { tapControl, tapControls } from '../support/launchApp';
import { openReelEditor } from '../support/reelSteps';

async function purchasePremium() {
  await screen.findByText('€29.99 / year');
  await tapControl('Get Premium');
}

async function exceedDailyPostLimit(billingFields = {}) {
  const services = await launchCreate({ usage: { postsGenerated: 3 } });
  Object.assign(services.billing, billingFields);
  await generateFromIdea();
  return services;
}

describe('a purchase', () => {
  test('generates the post that the daily limit refused', async () => {
    await exceedDailyPostLimit();

    await purchasePremium();

    expect(await screen.findByText('Your post')).toBeOnTheScreen();
  });

  test('generates once after a double tap', async () => {
    const { writingEngine } = await launchCreate({
      usage: { postsGenerated: 3 },
      composer: { idea: IDEA },
    });
    await doubleTapLastControl('Generate');

    await purchasePremium();
    await tapControl('Back');

    expect(writingEngine.requests).toHaveLength(1);
  });

  test('selects the locked network', async () => {
    await launchCreate();
    await tapControl('LinkedIn, Premium', 'radio');

    await purchasePremium();

    expect(screen.getByRole('radio', { name: 'LinkedIn' })).toBeChecked();
  });

  test('adapts the post to the locked network', async () => {
    await launchEditor();
    await tapControls('Also post on…', /^LinkedIn/);

    await purchasePremium();

    expect(await screen.findByText('Ready for LinkedIn')).toBeOnTheScreen();
  });

  test('exports the reel that the daily limit refused', async () => {
    await openReelEditor(createFakeServices(), { usage: { reelsExported: 3 } });
    await tapControl('Export');

    await purchasePremium();

    expect(await screen.findByText('Saved to your library')).toBeOnTheScreen();
  });
});

test('a restored subscription continues the action', async () => {
  await exceedDailyPostLimit({ restorableExpiresAt: addDays(new Date(), 9) });

  await tapControl('Restore');

  expect(await screen.findByText('Your post')).toBeOnTheScreen();
});

describe('the action is dropped', () => {
  test('when the paywall is dismissed', async () => {
    const { writingEngine } = await exceedDailyPostLimit();

    await tapControl('Close');

    expect(writingEngine.requests).toEqual([]);
  });

  test('when a pending purchase is approved after the paywall has closed', async () => {
    const { billing, writingEngine } = await exceedDailyPostLimit({ purchaseOutcome: 'pending' });
    await purchasePremium();
    await tapControl('Close');

    await act(async () => billing.completePurchase());
    await tapControl('Today', 'tab');
    await tapControl('Create', 'tab');

    expect(writingEngine.requests).toEqual([]);
  });

  test('when a link closes the paywall and Premium is bought elsewhere', async () => {
    const { system, writingEngine } = await exceedDailyPostLimit();
    await act(async () => system.emitLink('hookline://today'));
    await tapControl('Niche finder, Premium');

    await purchasePremium();
    await act(async () => system.emitLink('hookline://create'));

    expect(writingEngine.requests).toEqual([]);
  });
});
