import type { Calendar, Grammar, VoiceMarkers } from '../../../../domain/writing/lexicon';
import { splitList } from '../../splitList';

export const grammar: Grammar = {
  stopWords: splitList(`
a, an, the, this, that, these, those, some, any, all, each, every, my, our, your, his, her, its,
their, i, we, you, he, she, it, they, and, or, but, so, if, as, than, then, because, when, while,
of, in, on, at, to, for, from, with, without, by, about, into, over, under, until, till, via, per,
is, are, am, was, were, be, been, have, has, had, do, does, did, will, would, can, could, should,
not, no, very, really, just, also, too, what, which, who, how, why, where, please, s, t, re, ve,
ll, m, d, big, huge, massive, say, special, truly, many, more, most`),
  continuations: splitList(`
^and, ^or, ^but, ^so, ^because, ^which, ^who, ^where, ^with, ^without, ^plus, ^including, ^especially,
^not, ^then, ^than, ^although, ^though, ^unless, ^except, ^like, ^such as, ^due to, ^as, ^even, ^to,
^for,   ^instead, ^rather, ^until, ^till, ^while, ^first served`),
  subordinators: splitList(`
^if, ^when, ^whenever, ^after, ^before you, ^before i, ^before we, ^because, ^since, ^although,
^while, ^unless, ^once, ^due to, ^as of, ^as a, ^to celebrate, ^to say, ^whether, ^even though,
^instead of, ^for every, ^for the first time, ^despite, ^the more, ^1 years ago, ^1 year ago,
^a year ago, ^one year ago, ^1 months ago, ^this time last`),
  articles: splitList('a, an, the'),
  andWords: ['and', '&'],
  negations: splitList(`
no, not, never, cannot, can't, won't, isn't, aren't, wasn't, weren't, don't, doesn't, didn't,
haven't, hasn't, couldn't, nobody, nothing`),
  nounSuffixes: ['es', 's', 'e'],
};

export const calendar: Calendar = {
  dateWords: splitList(`
monday*, tuesday*, wednesday*, thursday*, friday*, saturday*, sunday*, mon, tue, tues, wed, weds,
thu, thurs, fri, january, february, march, april, may 1, may 1st, may 4th, 1 may, 1st may, 4th may,
in may, june, july, august, september, october, november, december, jan, feb, apr, aug, sep, sept,
oct, nov, dec, today, tonight, tomorrow, weekend, next week`),
  timePattern: /\d ?[ap]\.?m\b|\b\d{1,2}:\d\d\b|\b(?:noon|midday|midnight)\b/i,
};

export const voiceMarkers: VoiceMarkers = {
  singular: splitList('i, im, ive, me, my, mine, myself'),
  plural: splitList('we, weve, ^were hiring, ^were closed, ^were open, us, our, ours, ourselves'),
  pluralNiches: splitList(`
*shop, *store, *bakery, cafe, restaurant, bistro, pizzeria, bar, pub, salon, studio, gym, boutique,
agency, clinic, brewery, roast*, farm, hotel, school, company, truck, rescue, centre, center`),
  informal: [],
  formal: null,
  greetings: splitList(`
^hi, ^hey, ^heya, ^hiya, ^hello, ^howdy, ^good morning, ^morning all, ^morning everyone, ^dear`),
  signOffs: splitList(`
^xo*, ^xx*, ^with love, ^much love, ^big love, ^lots of love, ^cheers, ^hugs, ^warmly,
^best wishes, ^kind regards, ^see you soon, ^talk soon, ^take care, ^namaste, ^until next time`),
};
