export const SKILL_AREAS = [
  'food',
  'wellbeing',
  'style',
  'craft',
  'home',
  'care',
  'outdoors',
  'business',
  'writing',
] as const;
export const AUDIENCES = ['locals', 'beginners', 'enthusiasts', 'families', 'businesses'] as const;
export const GOALS = ['sales', 'bookings', 'followers', 'authority', 'community'] as const;

export const MAX_SKILL_LENGTH = 80;

export type SkillArea = (typeof SKILL_AREAS)[number];
export type Audience = (typeof AUDIENCES)[number];
export type Goal = (typeof GOALS)[number];

export interface NicheAnswers {
  /** The skill or product in the user's words. It may be empty, since `skillArea` is required. */
  skill: string;
  skillArea: SkillArea;
  audience: Audience;
  goal: Goal;
}
