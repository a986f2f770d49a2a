import type { Signals } from '../../../../domain/writing/lexicon';
import { splitList } from '../../splitList';

export const signals: Signals = {
  graveWords: splitList(`
passed away, passing of, bereave*, rest in peace, rip$, ^rip to, in loving memory, condolence*,
heavy heart*, tragedy, cancer, chemo, chemotherapy, miscarriage, miscarried, stillb*, suicide,
earthquake, car crash, family emergency, was put to sleep, be put to sleep, euthan*, rainbow bridge,
he died, she died, mum died, mom died, dad died, mother died, father died, husband died, wife died,
dog died, cat died, died peacefully, died suddenly, passed peacefully, passed suddenly, sadly passed,
passed in her sleep, passed in his sleep, his passing, her passing, lost his battle, lost her battle,
lost our belov*, lost our dear*, lost our sweet*, lost our baby, lost the baby, lost a dear,
lost my mother, lost my father, lost my mum, lost my mom, lost my dad, lost my husband, lost my wife,
intensive care, icu, life support, critical condition, heart attack, had a stroke, terminally,
palliative, tumour, tumor, leukaemia, leukemia, lymphoma, emergency surgery, hit by a car,
was killed, burned down, burnt down, thoughts are with, death in the family, family funeral,
slipped away peacefully, laid to rest, gained her wings, gained his wings`),
  idioms: splitList(`
don't miss, don't forget, can't wait, can't believe, couldn't be, couldn't have, couldn't do it,
never thought, sorry not sorry, no experience, no booking, no bake, no knead, no clue, no idea,
no joining, no more, cancer free, cancer research, cancer awareness, cancer support, cancer season,
moon in cancer, nearly had a heart attack, me a heart attack, had a stroke of, candle has burned down,
candle has burnt down`),
  titleCount:
    /^(?:(?:my|our|the) )?(?:top )?\d+ (?=(?:\S+ )?(?:tips|ways|things|steps|reasons|signs|mistakes|lessons|ideas|habits|exercises|stretches))/i,
  themes: {
    contact: splitList(`
dm*, message*, email, call, text, whatsapp, link, bio, get in touch, book now, book online, book at,
book via, book on, book by, to book, to order, order online, order by, sign up, apply, rsvp, website,
cv, http*, www, com`),
    comment: splitList('comment*, tell me, tell us, let me know, let us know, vote, below'),
    thanks: splitList('thank*, grateful, appreciate*'),
    apology: splitList('sorry, apolog*'),
  },
  currencyWords: splitList(
    '1 dollars, 1 bucks, 1 pounds, 1 quid, 1 euro*, 1 usd, 1 gbp, 1 eur, 1p, 1pp',
  ),
  trendModifiers: splitList(`
recipe, recipes, ideas, tips, easy, best, quick, simple, healthy, homemade, home, beginners, beginner,
near me, routine, trends, trend, inspiration, inspo, challenge, day, week, national, world, season,
care, guide, plan, starter, lover, lovers, life, time, spring, summer, autumn, fall, winter`),
  ambiguousNicheTerms: splitList(`
art, artist, artisan, craft, crafts, maker, book, reading, library, food, cook, boutique, property,
garden, hair, cat, dog, drawing, beauty, plants`),
};
