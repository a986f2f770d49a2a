import { createUserRuntime } from '../../test/support/createUserRuntime';
import { selectIsPremium } from './accessSelectors';
import { purchasePremium, refreshEntitlement } from './billingThunks';

test('a refresh that started before a purchase does not revoke it', async () => {
  const { store, services } = await createUserRuntime();
  let resolveResponse;
  jest
    .spyOn(services.billing, 'getEntitlement')
    .mockReturnValueOnce(new Promise(resolve => (resolveResponse = resolve)));
  const refresh = store.dispatch(refreshEntitlement());

  await store.dispatch(purchasePremium('yearly'));
  resolveResponse({ isPremium: false, expiresAt: null });
  await refresh;

  expect(selectIsPremium(store.getState())).toBe(true);
});
