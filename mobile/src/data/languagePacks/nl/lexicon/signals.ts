import type { Signals } from '../../../../domain/writing/lexicon';
import { splitList } from '../../splitList';

const NOUN = '[a-zà-ÿ-]{4,}';
const PHRASE_END =
  '(?=$|[,.!:]| (?:is|zijn|deze|dit|in|op|vanaf|voor|met|tot|t/m|vandaag|morgen|nu|binnen|online|staat|komt|\\w+dag)\\b| [-–€\\d])';

export const signals: Signals = {
  intents: {
    somber: splitList(`
      overleden, overlijden, overleed, gestorven, stierf, heengegaan, sterfgeval, begrafenis, uitvaart,
      crematie, rouw, rust zacht, rip$, ^rip, ter nagedachtenis, in memoriam, gecondoleerd, condoleance*,
      innige deelneming, medeleven, pijn in het hart, pijn in ons hart, pijn in mijn hart, pijn in m'n hart, zwaar hart,
      verdrietig nieuws, droevig*, groot verdriet, tragisch*, *kanker, chemo*, diagnose, ernstig ziek,
      miskraam, ziekenhuis, hospice, geopereerd, operatie, hartaanval, beroerte, zelfdoding, zelfmoord,
      depressie, slachtoffers, aardbeving, overstromingen, de oorlog, dodenherdenking, herdenken, de brand,
      een brand, brand in, brand geweest, brand gehad, afgebrand, uitgebrand, een ongeluk, *ongeval, auto ongeluk,
      familieomstandigheden, inslapen, ingeslapen, regenboogbrug, afscheid genomen, afscheid moeten,
      afscheid nemen, is er niet meer, is dood, mis hem, mis haar, hem missen, haar missen, voorgoed,
      definitief dicht, definitief sluiten, sluiten definitief, sluit definitief, definitief de deuren, stoppen ermee, stop ermee,
      stoppen met de, stop met mijn, stop met de, besloten te stoppen, besloten om te stoppen, we gaan stoppen, failliet,
      faillissement, ingebroken, inbraak, overvallen, vandalisme`),
    apology: splitList(`
      sorry, excuses, excuseer, verontschuldig*, spijt me, spijt ons, helaas, jammer genoeg, spijtig genoeg,
      geannuleerd, afgelast, gecanceld, niet door, niet doorgaan, vervalt, vervallen, valt uit, uitgesteld,
      vertraging, vertraagd, later geleverd, later bezorgd, onze fout, mijn fout, verkeerde bestelling*,
      verkeerd verstuurd, terugroep*, ben ziek, is ziek, zijn ziek, ziek thuis, ziekte, griep, corona,
      *storing, stroompanne, buiten gebruik, ligt eruit, ligt plat, doet het niet, ongemak`),
    notice: splitList(`
      gesloten, dicht, sluiten we, we sluiten, *sluiting, openingstijden, openingsuren, prijsverhoging,
      prijswijziging, prijsaanpassing, prijzen gaan, prijzen omhoog, prijzen iets, prijzen stijgen,
      gaan de prijzen, gaan onze prijzen, gaan mijn prijzen, nieuwe prijzen, nieuwe tarieven,
      tarieven gaan, tarieven omhoog, tarieven iets, mijn tarieven, onze tarieven, duurder, ^gelieve, ^let op,
      annuleringsvoorwaarden, aanbetaling, no show*, afzeggen, afmelden, we verhuizen, verhuizen we, gaan verhuizen,
      ga verhuizen, ik verhuis, verhuist, verhuisd, nieuw adres, nieuwe adres, verplaatst, uitverkocht,
      niet leverbaar, niet op voorraad, volgeboekt, volzet, zit vol$, zitten vol, klantenstop,
      geen nieuwe klanten, niet meer mogelijk, alleen pinnen, alleen nog pinnen, alleen contant, enkel cash, ben op vakantie,
      zijn op vakantie, ik op vakantie, we op vakantie, met vakantie, *verlof, afwezig, niet bereikbaar, *werkzaamheden, wegenwerken,
      omleiding, geen les*, geen training, nepaccount, oplicht*, gehackt, laatste besteldag, uiterlijk bestellen`),
    setback: splitList(`
      zware dag, zware week, zware maand, zwaar jaar, zware periode, moeilijke dag, moeilijke week,
      moeilijke tijd, moeilijke periode, moeilijk jaar, pittige week, pittige dag, pittige maand, rotdag, rotweek, baaldag,
      slechte dag, slechte week, slechte maand, slechte review, slechte recensie, negatieve re*, 1 ster, stille maand,
      worstel*, burn out, overspannen, uitgeput, doodop, moe, overweldigd, paniek*, verdriet*, baal, balen,
      teleurgesteld, teleurstell*, frustr*, gefrustreerd, boos, onbeschoft, eenzaam, mislukt*, ramp, verpest,
      ging mis, misgegaan, ging alles mis, ging fout, tegenvaller, tegenslag, viel tegen, zit tegen, vreselijk*, verschrikkelijk*,
      geblesseerd, *blessure, gebroken, kapot*, stuk gegaan, begeven, beschadigd, vernield, *schade, lekkage,
      onder water, vermist, weggelopen, gepest, scheiding, gebarsten, gesprongen, ontploft, verbrand, aangebrand, afgewezen,
      gezakt, gehuild, huilen, stress, ontslagen, kwijt*, verloren, gestolen, gejat, gekopieerd, opgeven$,
      niemand kwam, kwam niemand, niet opdagen, niet komen opdagen, niets verkocht, niks verkocht, geen klanten,
      niet gehaald, niet gelukt, geflopt, klacht*, even niet meer, gaat niet goed, ziek, dood*, niet overleefd`),
    tip: splitList(`
      tip, *tips, *tip, truc, trucje*, ^hoe je, ^zo maak je, ^zo houd je, ^zo hou je, ^zo blijft, ^zo blijven, 3 manieren, 3 dingen,
      3 stappen, 3 redenen, 3 signalen, fouten, 3 regels, 3 gewoontes, 3 oefeningen, checklist, fabel*,
      mythe, ^wist je, ^wisten jullie, ^nooit, ^altijd, ^vermijd, ^stop met, ^gebruik een, ^gebruik geen, ^gebruik nooit, ^gebruik altijd,
      ^bewaar, ^zet, ^leg, ^voeg, ^laat je, ^geef je, ^was je, ^zorg dat, ^zorg voor, ^snij*, ^smeer,
      ^borstel, ^drink, ^snoei, ^controleer, ^check je, ^waarom je, je hoeft geen, je hoeft niet,
      kun je beter, kun je het best*, moet je, het geheim, ^recept, recept$, ^ingredienten`),
    openTopic: splitList(`
      ^hoe je, ^hoe ik, ^hoe we, ^hoe maak je, ^hoe kies je, ^hoe begin je, ^waarom, ^tips, ^voordelen van, ^de voordelen van,
      ^het belang van, ^verschil tussen, ^het verschil tussen, ^wat je moet, ^wat ik leerde, ^wat ik geleerd,
      ^veelgemaakte, 3 tips, 3 manieren, 3 dingen, 3 stappen, 3 redenen, 3 signalen, 3 fouten, 3 ideeen,
      3 gewoontes, 3 oefeningen, tips voor, tips om, tips tegen, *tips$, ideeen$, ^top 5`),
    giveaway: splitList(`
      giveaway, give away, winactie, weggeefactie, ^win, maak kans, kans te maken, kans maken, verloot,
      verloten, verloting, tombola`),
    hiring: splitList(`
      vacature*, solliciteer, solliciteren, je cv, collega gezocht, personeel gezocht, *medewerker gezocht,
      *hulp gezocht, *student gezocht, *kracht gezocht, kok gezocht, stagiair gezocht, ^gezocht, we zoeken een, wij zoeken een,
      we zoeken nog, wij zoeken nog, zoeken we een, zoeken we nog, zoeken versterking, zoeken personeel, zoeken iemand,
      zoek naar een collega, zoek naar een nieuwe collega, zoek naar versterking, bijbaan`),
    milestone: splitList(`
      *jubileum, mijlpaal, 1 volgers, 1k volgers, 1 abonnees, 1k abonnees, 1 downloads, 1 luisteraars, jarig bestaan, bestaan 1, bestaat 1,
      bestaan we, bestaan vandaag, bestaat vandaag, vandaag bestaat, vandaag 1 jaar, precies 1 jaar, precies een jaar, alweer 1 jaar,
      1 jaar open, jaar ondernemer, jaar zelfstandig, gewonnen, award, eerste prijs, finalist*, genomineerd,
      geslaagd, afgestudeerd, diploma, gecertificeerd, eerste medewerker, eerste marathon,
      eerste halve marathon, persoonlijk record, nieuw pr, sleutel gekregen, sleutels gekregen, contract getekend,
      1e bestelling, 1ste bestelling, 1e klant, 1ste klant`),
    introduction: splitList(`
      ^maak kennis, even voorstellen, stel me even voor, ^zeg hallo, welkom in het team, welkom in ons team,
      nieuwe collega, nieuwste collega, nieuw teamlid, nieuwe medewerk*, nieuwe stagiair*, team versterken, versterkt ons,
      nieuw in het team, nieuw in ons team, onze nieuwe pup*, nieuwe huisgenoot`),
    wishes: splitList(`
      ^fijn weekend, ^fijne feestdagen, ^fijne kerst*, ^fijne paas*, ^fijne moederdag, ^fijne vaderdag,
      ^fijne koningsdag, ^fijne valentijn*, ^fijne vakantie, ^fijne zondag, ^fijne vrijdag, ^fijne maandag,
      ^fijne pakjesavond, ^fijne jaarwisseling, ^fijne dierendag, ^goed weekend, ^prettig weekend, ^prettige, ^gelukkig nieuwjaar,
      ^vrolijk pasen, ^vrolijk kerstfeest, ^zalig kerstfeest, ^zalig pasen, beste wensen, ^eid mubarak,
      ^happy, wensen jullie, wens jullie, wensen iedereen, wens iedereen, ^goedemorgen$`),
    thanks: splitList(`
      ^bedankt, ^dank, ^dankjewel, ^merci, ^dikke merci, ^hartelijk dank, ^heel erg bedankt,
      ^iedereen bedankt, ^super bedankt, ^enorm bedankt, ^ontzettend bedankt, ^shout out, dankbaar, bedanken`),
    offer: splitList(`
      *korting, kortingscode, halve prijs, sale, uitverkoop, solden, opruiming, stockverkoop, afgeprijsd,
      *aanbieding, aanbiedingen, ^actie, *actie$, in de actie, actieprijs, promo, in promotie, met code, met de code, 2 voor 1,
      2 halen, 1 gratis, 2e gratis, tweede gratis, voor de prijs van, happy hour, vroegboek*, early bird,
      gratis verzending, gratis bezorg*, gratis levering, gratis proef*, les gratis, les is gratis, maand gratis,
      gratis bij, een gratis, ^gratis koffie, *deal, nu voor maar, nu slechts`),
    booking: splitList(`
      plek vrij, plekje vrij, plekjes vrij, plekken vrij, plaats vrij, plaatsen vrij, plaatsje vrij,
      vrijgekomen, nog plek, nog plaats, weer plek, nog een plekje, nog 1 plekjes, nog ruimte, weer ruimte, een gaatje,
      agenda is open, agenda open, agenda staat open, agenda voor, te boeken, boekingen, nieuwe klanten,
      nieuwe leerlingen, minishoot*, mini shoot*, tafels vrij, tafel vrij, tafeltjes vrij, kamers vrij, kamer vrij, last minute,
      beschikbaarheid, plekken beschikbaar, plekjes beschikbaar, weer opdrachten`),
    event: splitList(`
      *workshop, masterclass, webinar, evenement, event, pop up, *markt, braderie, *beurs, fair,
      *festival, open huis, open dag, opendeurdag, kijkdag, open atelier, open podium, livemuziek, live muziek, live jazz,
      dj, *quiz, bingo, *proeverij, degustatie, *feest, feestje, *borrel, retreat, retraite, expositie,
      tentoonstelling, vernissage, signeer*, signeren, boekpresentatie, lezing, leesclub, boekenclub, bootcamp, *cursus,
      yogales, *concert, optreden, treden op, spelen we, speel ik, ga ik live, livestream, stream, karaoke, voorlees*,
      infoavond, spelletjesavond, pizza avond, yoga in het, yoga op het, kraam, *toernooi, *ruil, challenge`),
    launch: splitList(`
      ^nieuw, ^nieuwe, ^gloednieuw*, onze nieuwe, ons nieuwe, mijn nieuwe, een nieuwe smaak, lanceer*, lanceren, lancering,
      nu verkrijgbaar, nu beschikbaar, nu online, staat online, is online, staat live, is live, net binnen, nieuw binnen,
      is binnen, zijn binnen, weer binnen, binnengekomen, weer op voorraad, weer verkrijgbaar, is terug, zijn terug,
      weer terug, is er weer, zijn er weer, binnenkort, pre order*, vanaf nu, nu ook, nu open, opening,
      komt uit, is uit$, verschijnt, op de kaart, op het menu, nieuwe kaart, nieuwe collectie, nieuwe aflevering`),
    product: splitList(`
      te koop, op voorraad, verkrijgbaar, cadeaubon*, te bestellen, in de webshop, in de winkel, op etsy,
      we bezorgen, wij bezorgen, we leveren, dagschotel, daghap, suggestie, van de week$, van de maand`),
    showcase: splitList(`
      voor en na, before after, before en after, transformatie, metamorfose, make over, eindelijk af, eindelijk klaar, is af,
      is klaar, opgeleverd, afgerond, afgewerkt, *resultaat, ^verkocht, net verkocht, in opdracht, op maat,
      voor een klant, bij een klant, mogen maken, mogen zetten, mogen doen, mogen fotograferen, gemaakt voor, gezet bij, gezet$,
      aangelegd, geplaatst, mooi geworden`),
    behindTheScenes: splitList(`
      achter de schermen, behind the scenes, kijkje, sneak peek, work in progress, in de maak, dag uit het leven,
      dag uit mijn leven, bezig met, druk bezig, werk aan, werken aan, inpakken, aan het testen,
      aan het maken, aan het bakken, aan het voorbereiden, voorbereiding*, opbouwen$, glazuren,
      experimenteren, atelierdag, uur op$, vroeg op`),
  },
  idioms: splitList(`
    mis het niet, mis dit niet, niet missen, niet te missen, vergeet niet, niet vergeten, niet wachten,
    niet geloven, niet normaal, nooit gedacht, geen ervaring, niet nodig, dicht bij, stress vrij, zonder stress,
    minder stress, tegen stress, van geluk gehuild, huilen van geluk, moe maar voldaan, moe maar blij,
    moe maar trots, gebroken wit, kilo kwijt, verloren brood, kapot lekker, deal gesloten, per ongeluk`),
  pastMarkers: splitList(`
    gister*, eergisteren, vannacht, vanochtend, vanmorgen, vorige week, vorig weekend, vorig jaar, afgelopen, was, waren, had, hadden, kwam, kwamen, ging,
    gingen, werd, wat een, terugblik, throwback, kreeg, vond, vertelde, vroeg, zei, zag, dacht, probeerde,
    maakte, begon, stond, geleden, vroeger, toen, eindelijk, geweest, gehad, gekocht, geleerd, geprobeerd,
    gelopen, gekregen, begonnen, besloten, opgegeten, zo trots`),
  titleCount: /^(?:(?:mijn|onze|de) )?(?:top )?\d+ /i,
  themes: {
    contact: splitList(`
      dm*, pb, bericht*, mail*, bel, bellen, app, appje, whatsapp, link, bio, contact, boek nu, boek via,
      boeken via, bestel*, reserve*, aanmelden, meld je, inschrijven, schrijf je, solliciteer, website, site,
      cv, http*, www, com, nl, be`),
    comment: splitList(
      'reactie*, reageer, comment*, laat het, laat maar weten, laat weten, stem, hieronder',
    ),
    thanks: splitList('bedank*, dank*, merci'),
    apology: splitList('sorry, excuses, spijt'),
  },
  currencyWords: splitList('1 euro, 1 eur, 1 cent, 1 p p'),
  topicPatterns: [
    new RegExp(`^((?:onze |ons |mijn |de |het )?nieuwe? ${NOUN})${PHRASE_END}`, 'i'),
    new RegExp(`korting op (?:alle |al onze |onze )(${NOUN})${PHRASE_END}`, 'i'),
    new RegExp(
      `^(?:onze |ons |de |het )?(${NOUN}) (?:is|zijn) (?:er weer|(?:weer )?terug)\\b`,
      'i',
    ),
    new RegExp(
      `^((?:workshop|cursus|masterclass) (?!\\w+dag|morgen|vanavond)${NOUN}(?: maken)?)${PHRASE_END}`,
      'i',
    ),
    /^(open huis|open dag|livemuziek|[a-z]+(?:workshop|proeverij|markt|quiz))\b/i,
  ],
  trendModifiers: splitList(`
    recept, recepten, ideeën, tips, makkelijk, makkelijke, beste, snel, snelle, simpel, gezond, gezonde,
    zelf, maken, thuis, beginners, routine, trends, trend, inspiratie, challenge, dag, week, nationale,
    seizoen, verzorgen, verzorging, schema, lente, voorjaar, zomer, herfst, najaar, winter`),
  ambiguousNicheTerms: splitList(`
    kunst, artist, ambacht, ambachtelijk, maker, boek, lezen, eten, food, boetiek, tuin, haar, kat, hond,
    tekenen, beauty, planten, schilder`),
};
