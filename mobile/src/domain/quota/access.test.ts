import fc from 'fast-check';
import { NETWORK_IDS } from '../networks/network';
import {
  canUseFeature,
  createUsageCounter,
  getAutopilotAllowance,
  getRemainingCount,
  getUsageOnDay,
  incrementUsage,
  isEntitlementActive,
} from './access';

const NOW = new Date('2027-02-09T10:00:00Z');
const FREE = {
  isPremium: false,
  usage: createUsageCounter('2027-02-09'),
  mainNetworks: ['instagram'],
};
const PREMIUM = { ...FREE, isPremium: true };

describe('daily limits', () => {
  test.each([
    ['postsGenerated', 3],
    ['reelsExported', 3],
    ['shadowbanChecks', 1],
  ])('Free allows %s exactly %i times a day', (kind, limit) => {
    fc.assert(
      fc.property(fc.nat(10), usedCount => {
        const access = { ...FREE, usage: { ...FREE.usage, [kind]: usedCount } };
        expect(canUseFeature(access, { kind })).toBe(usedCount < limit);
      }),
    );
  });

  test('Premium has no daily limit', () => {
    const access = { ...PREMIUM, usage: { ...FREE.usage, postsGenerated: 500 } };
    expect(canUseFeature(access, { kind: 'postsGenerated' })).toBe(true);
  });

  test('the remaining count stays at 0 after Premium use exceeded the free limit', () => {
    const access = { ...FREE, usage: { ...FREE.usage, postsGenerated: 9 } };
    expect(getRemainingCount(access, 'postsGenerated')).toBe(0);
  });

  test.each(['2027-02-10', '2027-02-08'])('the counters are empty on %s', day => {
    const usage = incrementUsage(FREE.usage, 'postsGenerated', '2027-02-09');
    expect(getUsageOnDay(usage, day)).toEqual(createUsageCounter(day));
  });
});

describe('locks', () => {
  test('Free unlocks only the main networks', () => {
    expect(
      NETWORK_IDS.filter(network => canUseFeature(FREE, { kind: 'network', network })),
    ).toEqual(['instagram']);
  });

  test('Premium unlocks every network', () => {
    expect(
      NETWORK_IDS.filter(network => canUseFeature(PREMIUM, { kind: 'network', network })),
    ).toEqual(NETWORK_IDS);
  });

  test('only Premium unlocks the premium tools', () => {
    expect([FREE, PREMIUM].map(access => canUseFeature(access, { kind: 'premiumTool' }))).toEqual([
      false,
      true,
    ]);
  });
});

describe('getAutopilotAllowance', () => {
  const upcomingPost = {
    sourceType: 'autopilot',
    status: 'scheduled',
    scheduledAt: '2027-02-10T09:00:00.000Z',
  };

  test('Free counts only upcoming Autopilot posts', () => {
    const posts = [
      upcomingPost,
      { ...upcomingPost, sourceType: 'idea' },
      { ...upcomingPost, status: 'published' },
      { ...upcomingPost, scheduledAt: '2027-02-09T09:00:00.000Z' },
    ];
    expect(getAutopilotAllowance(FREE, posts, NOW)).toBe(2);
  });

  test('Premium allows 7 posts in every run', () => {
    expect(getAutopilotAllowance(PREMIUM, [upcomingPost], NOW)).toBe(7);
  });
});

test.each([
  ['2027-02-09T10:00:01Z', true],
  ['2027-02-09T10:00:00Z', false],
])('an entitlement that expires at %s is active: %s', (expiresAt, expected) => {
  expect(isEntitlementActive({ isPremium: true, expiresAt }, NOW)).toBe(expected);
});
