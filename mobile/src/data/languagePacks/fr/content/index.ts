import type { NicheContent } from '../../../../domain/writing/nicheContent';
import { generalAngles } from './generalAngles';
import { niches } from './niches';
import { occasionAngles } from './occasionAngles';

export const nicheContent: NicheContent = { niches, generalAngles, occasionAngles };
