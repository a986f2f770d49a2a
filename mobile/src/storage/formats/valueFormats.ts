import { z } from 'zod';
import { LANGUAGES } from '../../domain/language';
import { NETWORK_IDS } from '../../domain/networks/network';
import type { Composer } from '../../domain/posts/composer';
import type { Preferences, Profile } from '../../domain/profile/profile';
import type { ProfileInput } from '../../domain/profile/profileInput';
import type { Entitlement, UsageCounter } from '../../domain/quota/access';
import type { RecordFormat } from '../recordFormat';
import { composerFormat } from './composerFormat';
import { idSchema, instantSchema } from './fieldSchemas';
import { mediaLeasesFormat, type MediaLease } from './mediaLeasesFormat';
import { toolsFormat, type ToolInputs } from './toolsFormat';

/** The records in the key-value store. Each key is also the name of a Redux slice. */
export interface StoredValues {
  composer: Composer;
  entitlement: Entitlement;
  mediaLeases: MediaLease[];
  onboardingDraft: ProfileInput | null;
  preferences: Preferences;
  profile: Profile | null;
  publishPrompt: { postId: string | null };
  tools: ToolInputs;
  usage: UsageCounter;
}

const profileInputFields = {
  niche: z.string(),
  country: z.string(),
  networks: z.array(z.enum(NETWORK_IDS)),
  voiceSamples: z.array(z.string()),
  weeklyGoal: z.number(),
};

export const VALUE_FORMATS: { [Name in keyof StoredValues]: RecordFormat<StoredValues[Name]> } = {
  composer: composerFormat,
  entitlement: {
    name: 'entitlement',
    migrations: [],
    schema: z.object({
      isPremium: z.boolean(),
      expiresAt: instantSchema.nullable(),
      lastCheckedAt: instantSchema.nullable(),
    }),
  },
  mediaLeases: mediaLeasesFormat,
  onboardingDraft: {
    name: 'onboardingDraft',
    migrations: [],
    schema: z.object(profileInputFields).nullable(),
  },
  preferences: {
    name: 'preferences',
    migrations: [],
    schema: z.object({
      businessDetails: z.object({
        link: z.string(),
        location: z.string(),
        signOff: z.string(),
        hashtags: z.array(z.string()),
      }),
      postingHours: z.partialRecord(z.enum(NETWORK_IDS), z.array(z.int().min(0).max(23))),
      areRemindersEnabled: z.boolean(),
      reminderLeadMinutes: z.int().min(0),
    }),
  },
  profile: {
    name: 'profile',
    migrations: [],
    schema: z
      .object({
        id: idSchema,
        ...profileInputFields,
        language: z.enum(LANGUAGES),
        onboardedAt: instantSchema,
      })
      .nullable(),
  },
  publishPrompt: {
    name: 'publishPrompt',
    migrations: [],
    schema: z.object({ postId: idSchema.nullable() }),
  },
  tools: toolsFormat,
  usage: {
    name: 'usage',
    migrations: [],
    schema: z.object({
      day: z.string(),
      postsGenerated: z.number(),
      reelsExported: z.number(),
      shadowbanChecks: z.number(),
    }),
  },
};

export const VALUE_NAMES = Object.keys(VALUE_FORMATS) as (keyof StoredValues)[];
