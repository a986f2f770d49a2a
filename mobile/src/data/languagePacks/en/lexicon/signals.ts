import type { Signals } from '../../../../domain/writing/lexicon';
import { splitList } from '../../splitList';

const NOUN_PHRASE = "([a-zé'-]+(?: [a-zé'-]+){0,2}?)";
const PHRASE_END =
  '(?=$|[,.!:]| (?:is|are|this|next|on|in|at|from|for|with|until|till|today|tomorrow|now|just|available|out|starts?|starting|launch\\w*|drop\\w*|land\\w*|arriv\\w*|coming|\\w+day)\\b| [-–£$€\\d])';

export const signals: Signals = {
  intents: {
    somber: splitList(`
      passed away, passing of, died, death, funeral, bereave*, grief, grieving, mourning, rest in peace,
      rip$, ^rip, in memory of, in loving memory, condolence*, heartbroken, heavy heart*, devastat*,
      tragedy, tragic, cancer, chemo*, diagnos*, miscarriage, hospital, hospice, surgery, suicide,
      depression, victims, earthquake, wildfire*, hurricane, the floods, the fire, a fire, shooting in,
      the war, an accident, car accident, car crash, family emergency, rainbow bridge, put to sleep,
      lost our belov*, lost our dear*, lost our sweet*, lost our friend, lost our dog, lost our cat,
      lost our founder, lost our baby, lost my gran*, lost my nan, lost my mother, lost my father, lost my mum, lost my mom, lost my dad, lost my dog, lost my cat, lost my best,
      said goodbye, miss him, miss her, closing for good, decided to close, decision to close, final day of trading, our last day,
      closing down, closing permanently,
      permanently clos*, closing our doors, close our doors, for good$, shutting down, broken into,
      burgl*, robbed, vandal*, sad news, passed last, passed on, passed this, passed yesterday`),
    apology: splitList(`
      sorry, apolog*, unfortunately, sadly, cancelled, canceled, cancelling, canceling, have to cancel,
      postpon*, delayed, delay, delays, running late, running behind, our mistake, my mistake, our fault,
      my fault, messed up, mix up, recall, recalling, off sick, i'm sick, i'm ill, is ill, is sick, are sick, unwell, the flu, covid,
      power cut, power outage, out of order, is down, are down, was down, will be late`),
    notice: splitList(`
      closed, closing, closure, shut, close early, close at, opening hours, opening times, new hours,
      holiday hours, winter hours, summer hours, hours change*, hours are chang*, price increase*,
      price rise*, price change*, prices going up, prices are going up, prices go up, prices will,
      prices up, new prices, raising prices, raising my, raising our, raise prices, raise our, raise my,
      going up, goes up, ^please, policy, deposit, no shows, we're moving, we are moving, i'm moving, moved to,
      moving to, relocat*, new address, reschedul*, out of stock, sold out for, sold out of, are sold out, is sold out,
      we're sold out, fully booked, no longer, discontinu*, not taking, cash only, card only, cashless,
      on holiday, on vacation, maternity leave, taking a break, time off, week off, away until, away from 1,
      roadworks, road works, no class*, scam*, fake account, hacked, last orders, last day to order,
      last day for, order deadline, cut off`),
    setback: splitList(`
      rough day, rough week, rough month, tough day, tough week, tough month, tough year, hard day,
      hard week, hard month, hard year, bad day, bad week, bad review, one star, slow month, quiet month,
      struggling, struggled, burnout, burnt out, burned out, exhausted, overwhelmed, anxious, anxiety,
      sad, upset, gutted, disappoint*, frustrat*, angry, annoyed, rude, lonely, tired, failed, disaster,
      ruined, went wrong, worst, awful, terrible, horrible, injured, injury, broke my, broke our, broke in, broken, smashed, damaged, destroyed, leak, leaking, went missing,
      is missing, attacked, abuse*, harass*, bullied, hurt, sick, poorly, no home, divorce, broke down, broke$,
      cracked, burnt the, burned the, burnt a, burned a, reject*, cried, crying, scared, stress*, laid off, redundant, lost a, lost my, lost our,
      stolen, stole, copied, ghosted, not okay, not ok, giving up, nobody came, nobody showed,
      no one came, no one showed, didn't get, didn't sell, flopped, flood*, complain*, feeling low,
      feeling down, been hard, been tough, been rough, sucks, hate`),
    tip: splitList(`
      tip, tips, hack, hacks, the trick, tricks for, tricks to, ^how to, ^how i, ^how we, 3 ways, ways to, 3 things, things i,
      things to, things you, 3 steps, 3 reasons, 3 signs, signs your, signs you, mistakes, 3 lessons, lessons learned,
      3 rules, 3 habits, 3 exercises, 3 stretches, checklist, myth, ^did you know, ^don't, ^do not, ^never,
      ^always, ^avoid, ^stop, ^use a, ^keep your, ^store, ^put, ^add, ^let your, ^water your, ^wash,
      ^make sure, ^remember to, ^if your, ^why you*, you should, you shouldn't, you don't need,
      the secret, ^recipe, recipe$, ^ingredients, ^wait, ^swap, ^freeze, ^brush, ^drink, ^stretch`),
    openTopic: splitList(`
      ^how to, ^how i, ^how we, ^why, ^tips, ^ways to, ^benefits of, ^the benefits of, ^the importance of,
      ^importance of, ^difference between, ^the difference between, ^what to, ^when to, ^where to,
      ^things to, ^best way to, ^the best way to, ^guide to, ^what i learned, ^common mistakes, 3 tips,
      3 ways, 3 things, 3 steps, 3 reasons, 3 signs, 3 mistakes, 3 lessons, 3 ideas, 3 habits, 3 exercises,
      3 stretches, tips for, tips on, tips$, hacks$, mistakes$, ideas$, ^top 5`),
    giveaway: splitList(
      'giveaway, giving away, ^win a, chance to win, to enter, raffle, prize draw',
    ),
    hiring: splitList(`
      hiring, join our team, join the team, vacancy, vacancies, job opening, send cv, your cv, send resume,
      your resume, looking for a part time, looking for a full time, staff wanted, apprentice wanted`),
    milestone: splitList(`
      anniversary, milestone, 1 followers, 1k followers, 1 subscribers, 1k subscribers, 1k subs, we turn 1,
      turned 1 today, turns 1, 1 years in business, 1 year in business, 1 years since, 1 year since,
      one year since, years ago today, year ago today, 1 years today, our 1st birthday, our 2nd birthday,
      our 3rd birthday, our 4th birthday, our birthday, we won, i won, award, finalist*, nominated,
      shortlisted, we hit, i hit, just hit, ^hit 1, we reached,   graduated, qualified, certified as,
      passed my, first employee, hygiene rating, first marathon, first half marathon, personal best, got the keys, signed the lease`),
    introduction: splitList(`
      ^meet, ^say hi to, ^say hello to, ^please welcome, joined the team, joined our team, joins the team,
      joins us, joining the team, joining us as, new team member, newest member`),
    wishes: splitList(`
      ^happy monday, ^happy friday, ^happy saturday, ^happy sunday, ^happy weekend, ^happy new year,
      ^happy easter, ^happy halloween, ^happy holidays, ^happy christmas, ^happy thanksgiving,
      ^happy mother*, ^happy father*, ^happy valentine*, ^happy international, ^happy national,
      ^happy world, ^happy diwali, ^eid mubarak, ^merry christmas, ^wishing, ^good morning$`),
    thanks: splitList(`
      ^thank you, ^thanks, ^huge thank*, ^big thank*, ^massive thank*, ^a huge thank*, ^a big thank*,
      ^shout out, ^shoutout, so grateful`),
    offer: splitList(`
      % off, 5 off, half price, half off, discount*, ^sale, flash sale, summer sale, winter sale,
      spring sale, january sale, sample sale, friday sale, studio sale, seconds sale, sale starts,
      sale ends, sale on, sale this, clearance, reduced to, promo, coupon, use code, with code, 2 for 1, two for one,
      buy one, buy 1, bogo*, special offer, intro offer, meal deal, lunch deal, happy hour, early bird,
      free shipping, free delivery, free trial, get a free, class free, class is free, session free,
      month free, free with, ^free coffee, bundle`),
    booking: splitList(`
      slot, slots, appointments available, appointments left, availability, a cancellation,
      minute cancellation, now booking, taking bookings, bookings open, bookings are open, books open,
      books are open, commissions open, commissions are open, taking on, new clients, mini sessions,
      tables left, openings, spots open, spaces open, few spaces, spaces available, spaces left, taking orders`),
    event: splitList(`
      workshop, masterclass, webinar, event, pop up, popup, farmers market, makers market, christmas market, craft market, night market, street market,
      market this, market on, market sat*, market sun*, market tomorrow, at the market, craft fair, book fair,
      art fair, wedding fair, plant swap, we'll be at, i'll be at, find us at, festival, open house, open day,
      open studio, open mic, live music, live jazz, live band, dj set, quiz, tasting, party, retreat, exhibition, signing, meetup,
      book club, run club, supper club, bootcamp, class, concert, gig, going live, jazz night, games night, trivia, karaoke,
      comedy night, wine night, pizza night, taco night, story time, storytime, yoga in the, sunrise yoga, sound bath, author talk, stall, seminar, open evening, challenge starts`),
    launch: splitList(`
      ^new, ^brand new, ^our new, ^my new, launch*, introducing, now available, available now, out now,
      just landed, just arrived, just dropped, just in$, just listed, price reduced, back in stock, restock*, is back,
      are back, coming soon, preorder*, pre order*, now offering, now serving, now open, grand opening,
      is live, comes out, on the menu, new menu, new collection, shop update`),
    product: splitList(`
      for sale, in stock, available in, are available, available online, prints available, gift cards,
      gift vouchers, to order, in the shop, on etsy, we offer, i offer, we deliver, special$, specials`),
    showcase: splitList(`
      before and after, before after, transformation, makeover, finished this, finished these, finished a, finished my, finally finished,
      just sold, finally done, client win, commission, ^custom, turned out, made this, made these,
      for a client, latest piece, latest project`),
    behindTheScenes: splitList(`
      behind the scenes, sneak peek, work in progress, wip, day in the life, day in my life, working on,
      ^packing, ^prepping, ^testing, ^editing, ^setting up, ^glazing, ^shaping, ^making, ^unloading,
      in the making, making of, studio day, kiln, 4am start, up at 4am, up since, ^experimenting`),
  },
  idioms: splitList(`
    don't miss, don't forget, can't wait, can't believe, couldn't be, couldn't have, never thought,
    stop by, sorry not sorry, death by chocolate, no experience, no booking, no bake, no knead, tired of, sick of, used to hate, love it or hate it, stress free, stress relief, de stress, happy tears,
    closing day, closed on their, closed on a, closed on this, meet us, meet me, starter died, plant died, battery died,
    phone died, tree surgery, vet surgery, a fire pit, by the fire, lost our minds, lost my mind`),
  pastMarkers: splitList(`
    yesterday*, last night*, last week*, last saturday*, last sunday*, was, were, had, came, went, loved,
    what a, recap, throwback, photos from, highlights from, finished, got, found, told, asked, said, saw, met,
    tried, spent, took, made my, i made, we made, ate, brought, walked in, started, left my, quit, ago,
    so proud, raised my, hired, bought, forgot, dropped my, my client, used to, did, didn't, finally, ran, visited, learned, learnt, realised, realized, decided`),
  titleCount: /^(?:(?:my|our|the) )?(?:top )?\d+ /i,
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
  topicPatterns: [
    new RegExp(`^(?:our |my |the )?(?:brand )?new ${NOUN_PHRASE}${PHRASE_END}`, 'i'),
    new RegExp(`\\d%? off (?:all |our |any )*(?!every)${NOUN_PHRASE}${PHRASE_END}`, 'i'),
    new RegExp(`^(?:our |my |the )?${NOUN_PHRASE} (?:is|are) (?:finally )?(?:back|here)\\b`, 'i'),
    /^(?:our |my |free )?((?:[a-z]+ ){1,2}(?:workshop|masterclass|class|retreat|tasting|night|market|fair))\b/i,
    /^(open house|book club|live music|mini sessions)\b/i,
  ],
  trendModifiers: splitList(`
    recipe, recipes, ideas, tips, easy, best, quick, simple, healthy, homemade, home, beginners, beginner,
    near me, routine, trends, trend, inspiration, inspo, challenge, day, week, national, world, season,
    care, guide, plan, starter, lover, lovers, life, time, spring, summer, autumn, fall, winter`),
  ambiguousNicheTerms: splitList(`
    art, artist, artisan, craft, crafts, maker, book, reading, library, food, cook, boutique, property,
    garden, hair, cat, dog, drawing, beauty, plants`),
};
