import type { Calendar, Grammar, VoiceMarkers } from '../../../../domain/writing/lexicon';
import { splitList } from '../../splitList';

const subjectOpeners = splitList(`
^i, ^we, ^you, ^he, ^she, ^it, ^they, ^there, ^that's, ^here's, ^this is, ^now i, ^now we, ^now it,
^now she, ^now he, ^then i, ^then we, ^today i, ^today we, ^today she, ^today he, ^honestly`);

export const grammar: Grammar = {
  stopWords: splitList(`
a, an, the, this, that, these, those, some, any, all, each, every, my, our, your, his, her, its,
their, i, we, you, he, she, it, they, and, or, but, so, if, as, than, then, because, when, while,
of, in, on, at, to, for, from, with, without, by, about, into, over, under, until, till, via, per,
is, are, am, was, were, be, been, have, has, had, do, does, did, will, would, can, could, should,
not, no, very, really, just, also, too, what, which, who, how, why, where, please, s, t, re, ve,
ll, m, d, big, huge, massive, say, special, truly, many, more, most`),
  subjectOpeners,
  sentenceOpeners: [
    ...subjectOpeners,
    ...splitList(`
^let's, ^please, ^sorry,
^so sorry, ^really sorry, ^apologies, ^thanks, ^thank you, ^huge thanks, ^big thanks, ^dm,
^message, ^call, ^email, ^text, ^book, ^order, ^preorder, ^pre order, ^reserve, ^sign up, ^apply,
^come, ^pop in, ^pop by, ^drop, ^stop by, ^swing by, ^join, ^bring, ^grab, ^use, ^try, ^tag, ^follow,
^comment, ^tell, ^let me, ^let us, ^send, ^check, ^see you, ^say hi, ^say hello, ^don't, ^do not,
^can't, ^couldn't, ^didn't, ^link in, ^first come, ^back on, ^back to normal, ^back open, ^reopen*,
^took, ^takes, ^so proud, ^so happy, ^so excited, ^so grateful, ^no experience, ^no booking,
^no need, ^beginners welcome, ^all levels, ^all welcome, ^everyone, ^limited, ^available, ^tickets,
^free, ^includes, ^walk ins, ^winner, ^ends, ^starts, ^keep, ^make sure, ^ask, ^vote, ^help, ^wait,
^turns out, ^never, ^always, ^will, ^hope, ^should be, ^otherwise, ^put, ^add, ^give, ^take, ^get,
^start, ^aim, ^avoid, ^go, ^find us, ^find me, ^swipe`),
  ],
  runOnOpeners: splitList(`
^dm to, ^dm me, ^dm us, ^dm for, ^message me, ^message us, ^link in bio, ^book now,
^book online, ^book via, ^order now, ^use code, ^sorry, ^so sorry, ^thank you,
^thanks to everyone, ^come say, ^come and, ^come try, ^come get, ^come grab, ^come see,
^see you there, ^can't wait, ^first come, ^let me know, ^let us know, ^so proud, ^so excited,
^all levels welcome, ^beginners welcome, ^no experience needed, ^bring your own, ^cash only,
^card only, ^walk ins, ^limited spots, ^limited stock, ^no booking, ^free entry, ^tag a friend,
^what do you think, ^first one free, ^call us straight, ^call us on, ^call now, ^dm if,
^message to, ^pm me, ^text to book, ^wish me luck`),
  continuations: splitList(`
^and, ^or, ^but, ^so, ^because, ^which, ^who, ^where, ^with, ^without, ^plus, ^including, ^especially,
^not, ^then, ^than, ^although, ^though, ^unless, ^except, ^like, ^such as, ^due to, ^as, ^even, ^to,
^for,   ^instead, ^rather, ^until, ^till, ^while, ^first served`),
  subordinators: splitList(`
^if, ^when, ^whenever, ^after, ^before you, ^before i, ^before we, ^because, ^since, ^although,
^while, ^unless, ^once, ^due to, ^as of, ^as a, ^to celebrate, ^to say, ^whether, ^even though,
^instead of, ^for every, ^for the first time, ^despite, ^the more, ^1 years ago, ^1 year ago,
^a year ago, ^one year ago, ^1 months ago, ^this time last`),
  finiteVerbs: splitList(`
is, are, am, was, were, has, have, had, will, can, could, should, would, do, does, did, isn't,
aren't, wasn't, don't, doesn't, didn't, won't, it's, we're, i'm, you're, they're, she's, he's,
that's, we'll, i'll, we've, i've, need, needs, starts, ends, opens, closes, makes, takes, gets,
goes, comes, means, helps, keeps, works, looks, feels, tastes, lasts, loves, wants, says, stays,
matters, beats, went, came, took, got, said, loved, arrived, sold, sucks, wins, died, broke,
lost, gone, flooded, slept`),
  questionOpeners: splitList(`
^what's your, ^what's the, ^what's one, ^what is your, ^what are you*, ^what do,
^what should, ^what was your, ^which, ^who's, ^who else, ^who wants, ^how do you,
^how often do, ^how often should, ^how many, ^how much do, ^where do, ^where should,
^where's, ^when do, ^why do, ^why is, ^why does, ^do you, ^did you, ^does anyone, ^does your,
^is your, ^have you, ^are you, ^would you, ^can you, ^could you, ^will you, ^should i,
^should we, ^shall we, ^is it, ^is there, ^anyone else*, ^any tips, ^any ideas,
^any recommendations, ^any suggestions, ^would anyone, ^thoughts$, should we, should i,
do you prefer, what do you think$, ^anyone know, ^anyone got, ^anyone have, ^anyone tried,
^has anyone, ^can anyone, ^any recs, ^what does your, ^who has, ^am i the only, ^is anyone,
^are we, ^any advice, what would you, ^what would, how would you`),
  andWords: ['and', '&'],
  butWords: ['but', 'so'],
  choiceWords: ['or'],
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
  dateConnectors: splitList('this, next, every, on, from, until, till, at, in'),
  timePattern: /\d ?[ap]\.?m\b|\b\d{1,2}:\d\d\b|\b(?:noon|midday|midnight)\b/i,
};

export const voiceMarkers: VoiceMarkers = {
  singular: splitList('i, im, ive, me, my, mine, myself'),
  plural: splitList('we, weve, us, our, ours, ourselves'),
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
