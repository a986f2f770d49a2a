import type { Language } from '../language';
import type { NetworkId } from '../networks/network';

export interface Profile {
  id: string;
  niche: string;
  /** ISO 3166-1 alpha-2, upper case. */
  country: string;
  language: Language;
  networks: NetworkId[];
  voiceSamples: string[];
  weeklyGoal: number;
  onboardedAt: string;
}

/** An empty string means that the user gave no value. */
export interface BusinessDetails {
  link: string;
  location: string;
  signOff: string;
  hashtags: string[];
}

export interface Preferences {
  businessDetails: BusinessDetails;
  /** Local hours (0 to 23) that replace a network's default best hours. */
  postingHours: Partial<Record<NetworkId, number[]>>;
  areRemindersEnabled: boolean;
  reminderLeadMinutes: number;
}

export const DEFAULT_PREFERENCES: Preferences = {
  businessDetails: { link: '', location: '', signOff: '', hashtags: [] },
  postingHours: {},
  areRemindersEnabled: true,
  reminderLeadMinutes: 0,
};
