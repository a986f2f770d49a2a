import type { Signals } from '../../../../domain/writing/lexicon';
import { splitList } from '../../splitList';

export const signals: Signals = {
  graveWords: splitList(`
gestorben, verstorben*, starb, todesfall*, trauerfall*, trauern, beerdigung, beerdigt,
beisetzung, ruhe in frieden, in gedenken, beileid, anteilnahme, von uns gegangen, brustkrebs,
krebsdiagnose, an krebs, hat krebs, habe krebs, chemo, chemotherapie, *tumor, leukämie,
metastasen, unheilbar, schwer krank, schwerer krankheit, fehlgeburt, totgeburt, sternenkind*,
intensivstation, im koma, notoperation, suizid, schlaganfall, herzinfarkt, erdbeben, flutopfer*,
großbrand, regenbogenbrücke, eingeschläfert, einschläfern, für immer eingeschlafen,
nicht mehr unter uns, lebt nicht mehr, nicht mehr aufgewacht, augen für immer, todestag,
trauerfeier, nachruf, verunglückt, ums leben gekommen, tot aufgefunden, tödlich verletzt,
nicht überlebt, hundehimmel, katzenhimmel, baby verloren, gekeult, verendet,
traurige nachricht*, letzte reise angetreten, für immer verlassen, erlösen lassen`),
  idioms: splitList(`
nicht verpassen, nicht vergessen, nicht entgehen, nicht glauben, nicht fassen, nie gedacht,
nicht nur, kein partner, keine vorkenntnisse, keine anmeldung, keine erfahrung, keine angst,
keine sorge, kein problem, keine aufnahmegebühr, keine anmeldegebühr, keine versandkosten,
keine wartezeit*, nicht schlimm, nicht aufgeben, nie aufgegeben, nicht aufgegeben, im todesfall,
fast gestorben, vor lachen gestorben, tode gestorben, akku gestorben, *maschine ist gestorben,
*maschine gestorben, fast einen herzinfarkt, halben herzinfarkt`),
  titleCount:
    /^(?:(?:meine|unsere|die) )?(?:top )?\d+ (?=(?:\S+ )?(?:tipps|wege|arten|möglichkeiten|mythen|fakten|regeln|dinge|schritte|gründe|anzeichen|fehler|ideen|gewohnheiten|übungen|learnings|tricks))/i,
  themes: {
    contact: splitList(`
dm, pn, *nachricht, mail, anruf*, ruf, ruft, telefon*, whatsapp, link, bio, meld*, anmeld*,
buchen, bestellen, reservier*, bewerb*, bewirb, website, schreib, schreibt, schreiben,
http*, www, de`),
    comment: splitList('komment*, erzähl*, verrat*, abstimmen, stimmt ab'),
    thanks: splitList('dank*'),
    apology: splitList('sorry, entschuldig*, leid, verständnis'),
  },
  currencyWords: splitList('1 euro, 1 eur, 1 cent, 1 franken, 1 chf, chf 1'),
  trendModifiers: splitList(`
rezept, rezepte, ideen, tipps, einfach, schnell, gesund, beste, selber machen, selbstgemacht,
zuhause, anfänger, nähe, routine, trend, trends, inspiration, inspo, challenge, tag, woche,
saison, zeit, pflege, anleitung, plan, liebe, leben, frühling, sommer, herbst, winter`),
  ambiguousNicheTerms: splitList(`
kunst, künstler, handwerk, buch, lesen, essen, küche, boutique, garten, haare, hund, katze,
beauty`),
};
