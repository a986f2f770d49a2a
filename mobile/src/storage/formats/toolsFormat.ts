import { z } from 'zod';
import {
  AUDIENCES,
  GOALS,
  SKILL_AREAS,
  type NicheAnswers,
} from '../../domain/tools/nicheQuestions';
import type { RecordFormat } from '../recordFormat';

export interface ToolInputs {
  shadowbanText: string;
  /** The tags of the last shadowban check, whose result reopens without using the quota. */
  checkedTags: string[];
  nicheAnswers: Partial<NicheAnswers>;
}

export const toolsFormat: RecordFormat<ToolInputs> = {
  name: 'tools',
  migrations: [],
  schema: z.object({
    shadowbanText: z.string(),
    checkedTags: z.array(z.string()),
    nicheAnswers: z
      .object({
        skill: z.string(),
        skillArea: z.enum(SKILL_AREAS),
        audience: z.enum(AUDIENCES),
        goal: z.enum(GOALS),
      })
      .partial(),
  }),
};
