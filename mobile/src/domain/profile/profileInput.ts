import { z } from 'zod';
import { NETWORK_IDS } from '../networks/network';
import { countGraphemes } from '../text/graphemes';
import type { Profile } from './profile';

export const NICHE_LENGTH = { min: 2, max: 40 };
export const WEEKLY_GOAL = { min: 1, max: 21 };
export const MAX_MAIN_NETWORK_COUNT = 3;
export const MAX_VOICE_SAMPLE_COUNT = 3;
export const MAX_VOICE_SAMPLE_LENGTH = 3000;

/** The fields that the user enters, in onboarding and in Settings. */
export type ProfileInput = Pick<
  Profile,
  'niche' | 'country' | 'networks' | 'voiceSamples' | 'weeklyGoal'
>;

export const profileInputSchema = z.object({
  niche: z
    .string()
    .overwrite(niche => niche.normalize('NFC').replace(/\s+/g, ' ').trim())
    .refine(niche => {
      const length = countGraphemes(niche);
      return length >= NICHE_LENGTH.min && length <= NICHE_LENGTH.max;
    }),
  country: z.string().regex(/^[A-Z]{2}$/),
  networks: z.array(z.enum(NETWORK_IDS)).min(1).max(MAX_MAIN_NETWORK_COUNT),
  voiceSamples: z
    .array(z.string().trim().max(MAX_VOICE_SAMPLE_LENGTH))
    .overwrite(samples => samples.filter(sample => sample !== ''))
    .max(MAX_VOICE_SAMPLE_COUNT),
  weeklyGoal: z.int().min(WEEKLY_GOAL.min).max(WEEKLY_GOAL.max),
}) satisfies z.ZodType<ProfileInput>;
