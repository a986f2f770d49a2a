import { profileInputSchema } from './profileInput';

const VALID_INPUT = {
  niche: 'bakery',
  country: 'DE',
  networks: ['x'],
  voiceSamples: [],
  weeklyGoal: 3,
};

test.each([
  { niche: ' a ' },
  { niche: 'a'.repeat(41) },
  { networks: [] },
  { networks: ['x', 'tiktok', 'threads', 'youtube'] },
  { voiceSamples: ['a', 'b', 'c', 'd'] },
  { weeklyGoal: 0 },
  { weeklyGoal: 22 },
])('rejects %j', override => {
  expect(profileInputSchema.safeParse({ ...VALID_INPUT, ...override }).success).toBe(false);
});

test('counts the niche in graphemes', () => {
  expect(profileInputSchema.safeParse({ ...VALID_INPUT, niche: '🧑‍🍳'.repeat(40) }).success).toBe(
    true,
  );
});

test('normalises the spacing and accents of the niche', () => {
  expect(profileInputSchema.parse({ ...VALID_INPUT, niche: ' cafe\u0301\u00a0 bar\n' }).niche).toBe(
    'café bar',
  );
});

test('drops blank voice samples', () => {
  expect(
    profileInputSchema.parse({ ...VALID_INPUT, voiceSamples: [' ', 'Hi!'] }).voiceSamples,
  ).toEqual(['Hi!']);
});
