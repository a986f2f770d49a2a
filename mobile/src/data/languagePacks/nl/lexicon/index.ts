import type { Lexicon } from '../../../../domain/writing/lexicon';
import { calendar, grammar, voiceMarkers } from './grammar';
import { hashtagSubjects } from './hashtagSubjects';
import { signals } from './signals';
import { spelling } from './spelling';

export const lexicon: Lexicon = {
  spelling,
  grammar,
  calendar,
  signals,
  voiceMarkers,
  hashtagSubjects,
};
