import type { PackTexts } from '../createLanguagePack';
import { nicheContent } from './content';
import { patterns } from './patterns';
import { subjectGroups } from './subjects';

export const texts: PackTexts = { content: nicheContent, patterns, subjectGroups };
