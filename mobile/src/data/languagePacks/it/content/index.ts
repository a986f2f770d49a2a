import type { NicheContent } from '../../../../domain/writing/nicheContent';
import { creativeNiches } from './creativeNiches';
import { foodNiches } from './foodNiches';
import { generalAngles } from './generalAngles';
import { homeNiches } from './homeNiches';
import { occasionAngles } from './occasionAngles';
import { serviceNiches } from './serviceNiches';
import { wellbeingNiches } from './wellbeingNiches';

export const nicheContent: NicheContent = {
  niches: { ...foodNiches, ...wellbeingNiches, ...creativeNiches, ...homeNiches, ...serviceNiches },
  generalAngles,
  occasionAngles,
};
