import type { Signals } from '../../../../domain/writing/lexicon';
import { splitList } from '../../splitList';

export const signals: Signals = {
  graveWords: splitList(`
overleden, overlijden, overleed, gestorven, heengegaan, sterfgeval, rust zacht, ^rip,
ter nagedachtenis, in memoriam, gecondoleerd, innige deelneming, verdrietig nieuws,
droevig nieuws, groot verdriet, *kanker, chemo, chemokuur, ernstig ziek, miskraam, hartaanval,
zelfdoding, zelfmoord, dodenherdenking, brand geweest, brand gehad, afgebrand, zwaar ongeluk,
ernstig ongeluk, familieomstandigheden, laten inslapen, ingeslapen, regenboogbrug, hond is dood,
kat is dood, van ons heen, niet meer onder ons, vader verloren, moeder verloren,
kindje verloren, sterretje geworden, hondenhemel, kattenhemel, ontvallen, uit het leven gestapt,
stilgeboren, stil geboren, uitbehandeld, ongeneeslijk, terminaal, euthanasie, hartstilstand,
herseninfarct, hersenbloeding, intensive care, *tumor, sterfdag, verongelukt, omgekomen,
leeft niet meer, gecremeerd, leukemie, uitzaaiingen, doodgereden, doodgebeten, spoedoperatie,
laatste adem, voorgoed zijn ogen, voorgoed haar ogen, over de regenboog, condoleance*`),
  idioms: splitList(`
mis het niet, mis dit niet, niet missen, niet te missen, vergeet niet, niet vergeten,
niet wachten, niet geloven, niet normaal, nooit gedacht, geen ervaring, niet nodig,
kans op kanker, risico op kanker, kans op huidkanker, bij overlijden, geen excuses, nooit ziek,
geen dag ziek, geen stress, geen paniek, geen zorgen, geen klachten`),
  titleCount:
    /^(?:(?:mijn|onze|de) )?(?:top )?\d+ (?=(?:\S+ )?(?:tips|manieren|dingen|stappen|redenen|signalen|fouten|idee[eë]n|gewoontes|oefeningen))/i,
  themes: {
    contact: splitList(`
dm*, pb, bericht*, mail*, bel, bellen, app, appje, whatsapp, link, bio, contact, boek nu,
boek via, boeken via, bestel*, reserve*, aanmelden, meld je, inschrijven, schrijf je,
solliciteer, website, site, cv, http*, www, com, nl, be, afspraak`),
    comment: splitList(
      'reactie*, reageer, comment*, laat het, laat maar weten, laat weten, stem, hieronder',
    ),
    thanks: splitList('bedank*, dank*, merci'),
    apology: splitList('sorry, excuses, spijt'),
  },
  currencyWords: splitList('1 euro, 1 eur, 1 cent, 1 p p'),
  trendModifiers: splitList(`
recept, recepten, ideeën, tips, makkelijk, makkelijke, beste, snel, snelle, simpel, gezond,
gezonde, zelf, maken, thuis, beginners, routine, trends, trend, inspiratie, challenge, dag,
week, nationale, seizoen, verzorgen, verzorging, schema, lente, voorjaar, zomer, herfst, najaar,
winter`),
  ambiguousNicheTerms: splitList(`
kunst, artist, ambacht, ambachtelijk, maker, boek, lezen, eten, food, boetiek, tuin, haar, kat,
hond, tekenen, beauty, planten, schilder`),
};
