import type { Signals } from '../../../../domain/writing/lexicon';
import { splitList } from '../../splitList';

// A lone noun, because an adjective's ending depends on the article that the topic drops.
const NOUN = '([A-ZÄÖÜ][A-Za-zäöüßé-]{4,})(?![A-Za-zäöüßé-]| [A-ZÄÖÜ])';

export const signals: Signals = {
  intents: {
    somber: splitList(`
      gestorben, verstorben*, starb, tod, todesfall*, trauerfall*, trauer, trauern, beerdigung, beisetzung,
      ruhe in frieden, ^rip, rip$, in gedenken, beileid, von uns gegangen, schweren herzens, tragisch*,
      *krebs, chemo*, diagnose, fehlgeburt, krankenhaus, hospiz, intensivstation, operiert, suizid,
      depression*, opfer, erdbeben, hochwasser*, flut, flutopfer*, waldbrand, krieg in, ein brand, dem brand,
      hat gebrannt, es gebrannt, abgebrannt, *unfall, schlaganfall, herzinfarkt,
      familiären notfall*, familiärer notfall, regenbogenbrücke, eingeschläfert, einschläfern,
      friedlich eingeschlafen, für immer eingeschlafen, gehen lassen, abschied nehmen, vermissen dich,
      vermisse dich, vermissen ihn, vermissen sie, schließen für immer, für immer schließen,
      für immer geschlossen, schließt für immer, endgültig, dauerhaft geschlossen, geschäftsaufgabe,
      jahren schließ*, jahren ist schluss, insolvenz, eingebrochen, einbruch, überfall*, vandalismus, traurige nachricht*, schwer krank`),
    apology: splitList(`
      sorry, entschuldig*, tut uns leid, tut mir leid, leid$, leider, abgesagt, absagen, verschoben,
      verschieben, verschiebt, verspät*, verzöger*, unser fehler, mein fehler, verwechselt, rückruf, krank,
      erkrankt, krankheit*, erkältet, grippe, corona, stromausfall, wasserschaden*, *rohrbruch, defekt,
      außer betrieb, störung, fällt aus, fällt heute, fällt morgen, fallen aus, ausfallen, entfällt,
      entfallen, lieferengp*, lieferproblem*, technische probleme`),
    notice: splitList(`
      geschlossen, schließen, schließt, schließung, bleibt zu, heute zu$, morgen zu$, *tag zu$,
      zu wegen, *öffnungszeit*, sprechzeiten, ruhetag, betriebsferien, betriebsurlaub, sommerpause,
      winterpause, babypause, elternzeit, mutterschutz, inventur, preiserhöhung, preisanpassung,
      neue preise, preise steigen, steigen die preise, steigen unsere, preise erhöh*, preise anpass*,
      preise anheb*, erhöhen wir, erhöhe ich, die preise um, teurer, ^bitte beachte*, ^bitte termin*,
      ^bitte sagt, ^bitte denkt, ausfallgebühr, anzahlung, storno*, ziehen um, ziehe um, umgezogen,
      neue adresse, ausverkauft, ausgebucht, vergriffen, nicht erreichbar, nicht lieferbar, aufnahmestopp,
      keine neukunden, nur bar, barzahlung, kartenzahlung, machen urlaub, mache urlaub, sind im urlaub,
      bin im urlaub, 1 im urlaub, urlaub vom, urlaub bis, wegen baustelle, gesperrt, kein kurs,
      kein training, betrug, fake account*, fake profil*, gehackt, bestellschluss, annahmeschluss`),
    setback: splitList(`
      harter tag, harte woche, harter monat, hartes jahr, schwerer tag, schwere zeit, schwieriges jahr,
      schlechter tag, mieser tag, schlechte bewertung, 1 stern, kämpfe mit, burnout, ausgebrannt, erschöpft,
      überfordert, angst, traurig, enttäusch*, frust*, wütend, genervt, nervt, unfreundlich*, einsam, müde,
      gescheitert, katastrophe, ruiniert, schiefgegangen, schiefgelaufen, schief, schlimm*, furchtbar*,
      schrecklich*, verletzt, gebrochen, zerbrochen, kaputt*, beschädigt, zerstört, gerissen, vermisst,
      entlaufen, beleidigt, gemobbt, scheidung, verbrannt, misslungen, abgelehnt, absage bekommen, geweint,
      geheult, heulen, gestresst, gestohlen, geklaut, kopiert, verloren, aufgeben, aufzugeben, keiner kam,
      niemand kam, kam niemand, kam keiner, keiner gekommen, niemand gekommen, nichts verkauft, kaum kunden,
      nicht erschienen, nicht aufgetaucht, beschwerde, selbstzweifel, zweifle, am limit, nicht überlebt`),
    tip: splitList(`
      tipp, tipps, *tipps, profitipp, pflegetipp, trick, tricks, hack, hacks, ^wie du, ^wie man, ^wie ihr,
      ^so geht, ^so bleibt, ^so bleiben, ^so gelingt, ^so hält, ^so klappt, 3 wege, 3 dinge, 3 schritte*,
      3 gründe, 3 anzeichen, 3 fehler, häufigste fehler, 3 regeln, 3 gewohnheiten, 3 übungen, 3 learnings,
      checkliste, mythos, faustregel, ^wusste*, ^nie, ^niemals, ^immer erst, ^vermeide*, ^achte*,
      ^hör auf, ^wenn dein*, ^wenn eure, ^warum du, solltest, solltet, sollte man, du brauchst kein*,
      das geheimnis, ^rezept, ^zutaten, nie im, nicht im kühlschrank, nicht in den kühlschrank,
      nicht zu oft, nicht zu viel`),
    openTopic: splitList(`
      ^wie du, ^wie man, ^wie ich, ^wie wir, ^wie ihr, ^warum, ^wieso, ^tipps, ^vorteile, ^die vorteile,
      ^unterschied zwischen, ^der unterschied zwischen, ^was tun, ^was man, ^worauf man, ^worauf du,
      ^woran du, ^anleitung, ^häufige fehler, ^typische fehler, ^die häufigsten, 3 tipps, 3 wege, 3 dinge,
      3 schritte, 3 gründe, 3 anzeichen, 3 fehler, 3 ideen, 3 gewohnheiten, 3 übungen, 3 learnings, 3 tricks,
      *tipps für, *tipps gegen, *tipps zum, *tipps zur, *tipps$, hacks$, ideen$, ^top 5, ^meine top 5`),
    giveaway: splitList('gewinnspiel*, giveaway, verlos*, zu gewinnen, ^gewinne, lostopf'),
    hiring: splitList(`
      stellen ein, suchen verstärkung, suche verstärkung, verstärkung gesucht, m w d, w m d, bewirb, bewerbt,
      bewerbung an, bewerbung per, bewerbungen an, jetzt bewerben, stellenangebot, stelle frei, offene stelle*,
      ausbildungsplatz, ausbildungsplätze, azubi gesucht, suchen azubi*, aushilfe, minijob*, teilzeit,
      vollzeit oder, oder vollzeit, mitarbeiter gesucht, werkstudent*`),
    milestone: splitList(`
      *jubiläum, meilenstein, jähriges, 1 follower*, 1k follower*, 1 abonnent*, 1 abos, werden 1 jahr*,
      wird 1 jahr*, feiern 1, heute vor, ^1 jahre, ^1 jahr, ^ein jahr, jahre selbstständig*, jahr selbstständig*,
      1 geburtstag, haben gewonnen, preis gewonnen, award, auszeichnung, ausgezeichnet, nominiert,
      goldmedaille, bestanden, meisterbrief, meistertitel, zertifiziert, erste mitarbeiterin,
      ersten mitarbeiter, ersten marathon, ersten halbmarathon, erster marathon, erster halbmarathon,
      bestzeit, mietvertrag unterschrieben, geknackt, 1 bestellung`),
    introduction: splitList(`
      neu im team, willkommen im team, neue kollegin, neuer kollege, neue mitarbeiterin, neuer mitarbeiter,
      neuer azubi, neue azubine, neue auszubildende, neue trainerin, neuer trainer, neuer koch,
      neues teammitglied, neues familienmitglied, verstärkt unser, verstärkt uns, unterstützt uns ab,
      dürfen wir vorstellen, darf ich vorstellen, ^sagt hallo, bürohund`),
    wishes: splitList(`
      ^frohe, ^frohes, ^fröhliche weihnachten, guten rutsch, ^schönes wochenende, ^schönen, ^schöne feiertage,
      ^schöne ferien, ^einen schönen, guten start, ^alles gute, ^alles liebe zum, ^happy halloween,
      ^happy friday, ^happy weekend, ^happy valentin*, wünschen euch, wünsche euch, wünschen ihnen,
      wünschen allen, ^eid mubarak, ^guten morgen$`),
    thanks: splitList(`
      ^danke, dankeschön, ^vielen dank, ^vielen lieben dank, ^herzlichen dank, ^tausend dank, ^lieben dank,
      großes danke, riesen danke, danke sagen, so dankbar, ^shoutout`),
    offer: splitList(`
      % auf, prozent auf, *rabatt*, % günstiger, reduziert, halben preis, halber preis, sale, *schlussverkauf,
      ausverkauf, lagerverkauf, räumungsverkauf, im angebot, ^angebot, sonderangebot, wochenangebot,
      kennenlernangebot, sonderpreis, aktionspreis, ^aktion, mit code, dem code, gutscheincode, 2 für 1,
      zum preis von, statt 1 euro, 1 statt 1, euro statt, happy hour, frühbucher*, early bird,
      versandkostenfrei, gratis versand, kostenloser versand, gratis dazu, gratis$, geschenkt$,
      probestunde kostenlos, probetraining kostenlos, kostenloses probetraining, kostenlose probestunde, black friday`),
    booking: splitList(`
      *termine frei, *termin frei, freie termine, freier termin, freien termin, plätze frei, platz frei,
      freie plätze, tische frei, frei geworden, freigeworden, restplätze, slots, buchbar, kapazität*,
      terminbuch, termine für, noch termine, noch 1 termine, nehme wieder, nehmen wieder, neukunden,
      mini shooting*, minishooting*, mini session*, nehme noch, abgesprungen`),
    event: splitList(`
      *workshop, masterclass, webinar, *event, veranstaltung, pop up, *markt, *messe, festival, offenen tür,
      offenes atelier, open mic, live musik, livemusik, live jazz, live band, *quiz, *tasting, *verkostung,
      weinprobe, *party, *retreat, ausstellung, vernissage, lesung, signierstunde, *treff, stammtisch,
      buchclub, bootcamp, *kurs, *konzert, auftritt, karaoke, *abend am, *abend mit, spieleabend, infoabend,
      sommerfest, hoffest, stadtfest, weinfest, straßenfest, herbstfest, frühlingsfest, oktoberfest,
      *seminar, vortrag, yoga im, tauschbörse, *besichtigung, führung, brunch am, basar`),
    launch: splitList(`
      ^neu, ^neue, ^neuer, ^neues, ^ganz neu, unser neue*, unsere neue*, mein neue*, meine neue*, neu im,
      neu bei, neu auf, neue sorte*, launch*, ab sofort, ab jetzt, jetzt erhältlich, jetzt online, jetzt auch,
      jetzt neu, ist online, ist live, eingetroffen, wieder da, ist da, sind da, ist zurück, sind zurück,
      wieder verfügbar, wieder erhältlich, es wieder, gibt's wieder, vorbestellbar, *eröffnung, eröffnen,
      erscheint, neue karte, neue kollektion, shop update`),
    product: splitList(`
      zu verkaufen, zum verkauf, zu vermieten, auf lager, erhältlich, *gutschein*, bestellbar, bestellen,
      vorbestellen, auf bestellung, im shop, im onlineshop, auf etsy, wir bieten, ich biete, wir liefern,
      mittagstisch, tagesgericht, wochenkarte`),
    showcase: splitList(`
      vorher nachher, vorher und nachher, verwandlung, transformation, umstyling, typveränderung,
      endlich fertig, ist fertig, sind fertig, fertig geworden, fertiggestellt, fertig$, auftragsarbeit,
      maßanfertigung, sonderanfertigung, für eine kundin, für einen kunden, das ergebnis, neuestes projekt`),
    behindTheScenes: splitList(`
      hinter den kulissen, hinter die kulissen, behind the scenes, sneak peek, work in progress, einblick,
      ein tag in, ein tag im, ein tag als, arbeite gerade, arbeiten gerade, in arbeit, teste gerade,
      testen gerade, packe gerade, packen gerade, pakete packen, bestellungen packen, vorbereitungen,
      so entsteh*, uhr in der backstube, uhr morgens, werkstatttag, ateliertag, probiere gerade`),
  },
  idioms: splitList(`
    nicht verpassen, nicht vergessen, nicht entgehen, nicht glauben, nicht fassen, nie gedacht, nicht nur,
    sorry not sorry, keine vorkenntnisse, keine anmeldung, keine erfahrung, keine angst, keine sorge,
    haben abgesagt, hat abgesagt, kein problem, ohne angst, leider geil, leider lecker, ins herz geschlossen, augen schließen,
    augen geschlossen, herz verloren, kilo verloren, kg verloren, gewicht verloren, nicht schlimm,
    nicht aufgeben, teig gehen lassen, stunden gehen lassen, stunde gehen lassen, minuten gehen lassen,
    nacht gehen lassen, kühlschrank gehen lassen, länger gehen lassen, lange gehen lassen, angst vor`),
  pastMarkers: splitList(`
    gestern, vorgestern, neulich, letztens, damals, früher, letzte woche, letzte nacht, letztes wochenende,
    letztes jahr, letzten samstag, letzten sonntag, war, waren, hatte, hatten, kam, kamen, ging, wurde,
    wollte, musste, durfte, durften, dachte, sagte, meinte, fragte, rückblick, was für ein, vor 1 jahren,
    vor einem jahr, gesagt, erzählt, gefragt, gefunden, getroffen, gelernt, angefangen, gekündigt,
    gekauft, geschafft, ausprobiert, besucht, gemerkt, erlebt, heute hat, hat heute, hab heute`),
  titleCount: /^(?:(?:meine|unsere|die) )?(?:top )?\d+ /i,
  themes: {
    contact: splitList(`
      dm, pn, *nachricht, mail, anruf*, ruf, ruft, telefon*, whatsapp, link, bio, meld*, anmeld*, buchen,
      bestellen, reservier*, bewerb*, bewirb, website, schreib, schreibt, schreiben sie, http*, www, de`),
    comment: splitList('komment*, erzähl*, verrat*, abstimmen, stimmt ab'),
    thanks: splitList('dank*'),
    apology: splitList('sorry, entschuldig*, leid, verständnis'),
  },
  currencyWords: splitList('1 euro, 1 eur, 1 cent, 1 franken, 1 chf, chf 1'),
  topicPatterns: [
    new RegExp(`^(?:[Uu]nsere? |[Mm]eine? |[Dd](?:er|ie|as) )?[Nn]eue[nrs]? ${NOUN}`),
    new RegExp(`(?:%|Prozent|Rabatt) auf (?:alle |unsere )*${NOUN}`),
    new RegExp(`^(?:\\S+ )?${NOUN} (?:ist|sind) (?:endlich )?(?:wieder da|zurück|da)\\b`),
    /^([A-ZÄÖÜ][A-Za-zäöüß-]+(?:[Ww]orkshop|[Kk]urs|markt|fest|probe|[Tt]asting))\b/,
  ],
  trendModifiers: splitList(`
    rezept, rezepte, ideen, tipps, einfach, schnell, gesund, beste, selber machen, selbstgemacht, zuhause,
    anfänger, nähe, routine, trend, trends, inspiration, inspo, challenge, tag, woche, saison, zeit, pflege,
    anleitung, plan, liebe, leben, frühling, sommer, herbst, winter`),
  ambiguousNicheTerms: splitList(`
    kunst, künstler, handwerk, buch, lesen, essen, küche, boutique, garten, haare, hund, katze, beauty`),
};
