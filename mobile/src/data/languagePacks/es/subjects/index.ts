import { creativeSubjects } from './creative';
import { foodSubjects } from './food';
import { homeSubjects } from './home';
import { serviceSubjects } from './service';
import { tradeSubjects } from './trades';
import { wellbeingSubjects } from './wellbeing';

export const subjectGroups = [
  ...foodSubjects,
  ...wellbeingSubjects,
  ...creativeSubjects,
  ...homeSubjects,
  ...serviceSubjects,
  ...tradeSubjects,
];
