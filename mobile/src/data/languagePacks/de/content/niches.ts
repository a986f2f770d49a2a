import type { NicheContent } from '../../../../domain/writing/nicheContent';
import { parseAngles } from '../../parseAngles';
import { splitList } from '../../splitList';

export const niches: NicheContent['niches'] = {
  bakery: {
    name: 'Bäckerei',
    synonyms: splitList(`
bäckerei, bäcker, bäckerin, bäckermeister, bäckermeisterin, backstube, backen, backwaren, backblog,
handwerksbäckerei, konditorei, konditor, konditorin, patisserie, brot, sauerteig, kuchen, gebäck,
bakery`),
    topics: splitList(`
Brot, Brötchen, Sauerteig, Kuchen, Torte, Brezeln, Croissants, Teig, Zimtschnecken, Plätzchen`),
    hashtags: {
      large: ['bäckerei', 'backen', 'backstube', 'bäckerhandwerk', 'backhandwerk'],
      medium: ['backliebe', 'backenistliebe', 'backenmachtglücklich', 'backkunst', 'backwaren'],
      small: [
        'ausderbackstube',
        'backfreude',
        'backstubenalltag',
        'backleidenschaft',
        'backenmitliebe',
      ],
    },
    angles: parseAngles(`
teach: brot, sauerteig, aufbewahrung
Brot gehört nicht in den Kühlschrank
In der Kälte wird es schneller altbacken. Besser liegt es auf der Schnittfläche im Brotkasten oder Tontopf.
Was übrig bleibt, lässt sich in Scheiben einfrieren und direkt im Toaster auftauen.

teach: brötchen, semmeln, frühstück
Eine zweite Chance für die Brötchen von gestern
Kurz mit Wasser befeuchten, etwa fünf Minuten bei 180 Grad aufbacken, und die Kruste knuspert wieder.
Danach am besten gleich essen, denn der Zauber hält nur ein Frühstück lang.

teach: torte, kuchen
So gelingt der saubere Tortenanschnitt
Das Messer in heißes Wasser tauchen, abtrocknen und ohne Druck durch die gut gekühlte Torte ziehen.
Wer die Klinge nach jedem Schnitt abwischt, sieht auch beim letzten Stück noch jede Schicht.

teach: teig, hefeteig, hefe
Der Teig zeigt selbst, wann er in den Ofen will
[Drück|Drücken Sie|Drückt] ihn sanft mit dem Finger ein. Geht die Delle langsam zurück, ist er so weit.
Springt sie sofort zurück, braucht er noch Zeit. Ganz egal, was im Rezept steht.

teach: mürbeteig, plätzchen, kekse
Mürbeteig mag es kalt und kurz
Kalte Butter nehmen, nur so lange wie nötig kneten und den Teig mindestens eine halbe Stunde kühlen.
So bleibt er beim Backen in Form und wird schön zart.

engage: brot, kruste
Knust, Kanten oder Scherzel?
Kaum etwas hat so viele Namen wie das Endstück vom Brot. Wie heißt es bei [dir|Ihnen|euch]?
Und fast noch wichtiger: Wer darf es essen?

engage: brötchen, frühstück
Obere oder untere Brötchenhälfte?
An dieser Frage zeigt sich, ob zwei Menschen zusammen frühstücken können. Welche [nimmst du|nehmen Sie|nehmt ihr]?
Bei Mohn und Sesam wird erfahrungsgemäß härter verhandelt.

engage: kuchen, geburtstag
Welcher Kuchen schmeckt nach Kindheit?
Streusel vom Blech, Marmorkuchen oder Kalter Hund: Einer stand bei jedem Geburtstag auf dem Tisch.
Welcher war es bei [dir|Ihnen|euch], und wer hat ihn gebacken?

story: teig, ofen, backstube
Teig hält sich an keinen Terminkalender
An warmen Tagen hat er es eilig, an kalten trödelt er. Backen heißt, jedes Mal neu hinzuschauen.
Genau deshalb bleibt der Moment spannend, in dem die Ofentür aufgeht.

soft_sell: feier, bestellung, kaffeetafel
Besuch kommt, und der Tisch ist noch leer?
[Schreib|Schreiben Sie|Schreibt] <mir|uns> den Anlass und die Zahl der Gäste. <Ich helfe|Wir helfen> gern bei Auswahl und Menge.
Auch Fragen zu den Zutaten sind willkommen.
`),
  },
  cafe: {
    name: 'Café',
    synonyms: splitList(`
café, cafe, kaffee, kaffeehaus, kaffeebar, espressobar, barista, kaffeerösterei, rösterei,
kaffeeröster, kaffeerösterin, coffee shop, kaffeemobil, frühstückscafé, specialty coffee,
cafébesitzer, cafébesitzerin`),
    topics: splitList(`
Kaffee, Cappuccino, Espresso, Latte Art, Eiskaffee, Kaffeebohnen, Tee, Frühstück, Kuchen, Flat White`),
    hashtags: {
      large: ['café', 'kaffee', 'gastronomie', 'kaffeekultur', 'gastroleben'],
      medium: ['kaffeeliebe', 'kaffeezeit', 'kaffeepause', 'kaffeetrinken', 'lieblingscafé'],
      small: ['kaffeemomente', 'caféliebe', 'cafézeit', 'caféalltag', 'cafébesuch'],
    },
    angles: parseAngles(`
teach: cappuccino, flat white, latte macchiato
Cappuccino oder Flat White?
Der Cappuccino trägt mehr Schaum. Der Flat White hat nur eine feine Schicht und meist einen doppelten Espresso.
Wer es milder mag, ist mit einem Latte macchiato gut beraten.

teach: kaffeebohnen, bohnen
Kaffeebohnen mögen es dunkel und trocken
Gut verschlossen im Schrank behalten sie ihr Aroma. Im Kühlschrank ziehen sie Feuchtigkeit und Gerüche an.
Gemahlen wird am besten erst kurz vor dem Aufbrühen.

teach: kaffee, espresso, mahlgrad
Sauer oder bitter? Oft liegt es am Mahlgrad
Schmeckt der Kaffee sauer und dünn, hilft feineres Mahlen. Schmeckt er bitter, darf es gröber sein.
[Ändere|Ändern Sie|Ändert] immer nur eine Sache, dann ist klar, was gewirkt hat.

teach: latte art, milchschaum
Latte Art beginnt im Milchkännchen
Guter Schaum glänzt wie frischer Lack und hat keine sichtbaren Blasen.
Dafür nur am Anfang Luft einziehen, die Milch dann kreisen lassen und bei etwa 60 Grad aufhören.

teach: eiskaffee, cold brew
Kaffee auf Eis, der nicht verwässert
Übrigen Kaffee in der Eiswürfelform einfrieren und statt normaler Eiswürfel ins Glas geben.
Wenn die schmelzen, gibt es einfach noch mehr Kaffee.

engage: kaffee, bestellung
Einmal wie immer, bitte
Was stünde nach diesem Satz vor [dir|Ihnen|euch] auf dem Tisch?
Gern mit allen Details, von der Milch bis zum halben Löffel Zucker.

engage: lieblingsplatz, fenster
Fensterplatz oder ruhige Ecke?
Vorne lässt es sich herrlich Leute gucken, hinten ungestört lesen. Wohin zieht es [dich|Sie|euch] im Café?
Der schnelle Espresso im Stehen zählt natürlich auch.

engage: frühstück, kuchen, tee
Welcher Kaffee ist der beste des Tages?
Der erste am Morgen, der nach dem Essen oder der um drei mit einem Stück Kuchen?
Wer lieber Tee trinkt, ist ebenfalls stimmberechtigt.

story: kaffee, tasse
Vieles beginnt mit einem Kaffee
Erste Dates, neue Jobs und überfällige Versöhnungen: Am Anfang stehen oft nur zwei Tassen auf dem Tisch.
Schön, daran einen kleinen Anteil zu haben.

soft_sell: kaffee, empfehlung
Lust auf Abwechslung in der Tasse?
[Verrate|Verraten Sie|Verratet] <mir|uns>, wie [du deinen|Sie Ihren|ihr euren] Kaffee [magst|mögen|mögt], und <ich empfehle|wir empfehlen> etwas Neues.
Fachbegriffe braucht es nicht. „Kräftig, aber nicht bitter“ reicht völlig.
`),
  },
  restaurant: {
    name: 'Restaurant',
    synonyms: splitList(`
restaurant, gastronomie, gastro, gastronom, gastronomin, gasthaus, gasthof, gaststätte, wirtshaus,
wirt, wirtin, bistro, pizzeria, trattoria, köchin, küchenchef, küchenchefin, fine dining`),
    topics: splitList(`
Abendessen, Mittagstisch, Dessert, Speisekarte, Pasta, Pizza, Schnitzel, Salat, Küche, Vorspeise`),
    hashtags: {
      large: ['restaurant', 'gastronomie', 'gastro', 'gastroleben', 'kulinarik'],
      medium: ['essengehen', 'gutesessen', 'gastfreundschaft', 'genuss', 'gastgeber'],
      small: ['restaurantbesuch', 'restaurantalltag', 'gastroliebe', 'ausderküche', 'esskultur'],
    },
    angles: parseAngles(`
teach: würzen, zitrone, suppe
Warum schmeckt es im Restaurant so rund?
Oft ist es etwas Säure ganz zum Schluss. Ein Spritzer Zitrone oder Essig weckt das ganze Gericht auf.
[Probier|Probieren Sie|Probiert] das zu Hause einmal vor dem Nachsalzen.

teach: teller, abendessen, salat
Warme Teller sind die Minute wert
Kaltes Porzellan kühlt das Essen aus, bevor alle sitzen. Kurz heiß abspülen und abtrocknen genügt schon.
Für Salat und Eis gilt das Gegenteil: Da darf der Teller vorher in den Kühlschrank.

teach: küche, vorbereitung
Diese Gewohnheit aus der Profiküche lohnt sich
Mise en place heißt: Alles ist geschnitten, abgewogen und griffbereit, bevor der Herd angeht.
Dann brennt auch nichts an, während man den Knoblauch sucht.

teach: sauce, soße, butter
Der Glanz der Sauce entsteht in der letzten Minute
Den Topf vom Herd ziehen und eiskalte Butter Stück für Stück einrühren.
Danach nicht mehr aufkochen, sonst trennt sich das Fett wieder.

teach: reservierung, feier, tisch
Mit einer großen Runde essen gehen?
Wer Personenzahl und Unverträglichkeiten vorab durchgibt, macht den Abend für alle entspannter.
Auch der Hinweis auf getrennte Rechnungen hilft am meisten vor der ersten Bestellung.

engage: speisekarte, abendessen
[Liest du|Lesen Sie|Lest ihr] die Speisekarte schon zu Hause?
Manche wissen seit Dienstag, was sie nehmen. Andere bestellen in letzter Sekunde dasselbe wie der Nebentisch.
Zu welcher Sorte [gehörst du|gehören Sie|gehört ihr]?

engage: vorspeise, dessert, nachtisch
Vorspeise oder Dessert?
Es ist nur Platz für einen zusätzlichen Gang. Welcher darf es sein?
„Nur ein zweiter Löffel, bitte“ gilt als Dessert.

engage: lieblingsessen, gericht
An welches Essen [denkst du|denken Sie|denkt ihr] heute noch?
Meist gibt es diesen einen Teller, den man auch nach Jahren bis ins Detail beschreiben kann.
Was lag darauf, und wer saß mit am Tisch?

story: küche, service, team
Die Ruhe kurz vor dem Service
Alles ist vorbereitet, die Pfannen stehen bereit, und für einen Moment sagt niemand etwas.
Dann kommt der erste Bon, und die ganze Küche setzt sich in Bewegung.

soft_sell: tisch, reservierung
Mal wieder alle an einen Tisch?
[Nenn|Nennen Sie|Nennt] <mir|uns> den Wunschtag und die Personenzahl, dann <schaue ich|schauen wir>, was möglich ist.
Ein ganz normaler Wochentag reicht als Anlass völlig aus.
`),
  },
  cooking: {
    name: 'Kochen und Rezepte',
    synonyms: splitList(`
kochen, rezepte, kochen und rezepte, foodblog, foodblogger, foodbloggerin, food, foodie, hobbykoch,
hobbyköchin, kochblog, kochkurse, kochschule, meal prep, familienküche, rezeptentwicklung,
hausmannskost`),
    topics: splitList(`
Pasta, Suppe, Salat, Ofengemüse, Curry, Auflauf, Kartoffeln, Kräuter, Abendessen, Zutaten`),
    hashtags: {
      large: ['kochen', 'küche', 'essen', 'foodblog', 'kulinarik'],
      medium: ['selbstgekocht', 'kochenmitliebe', 'kochenmachtspass', 'kochliebe', 'selberkochen'],
      small: ['alltagsküche', 'küchenalltag', 'kochblog', 'ausderküche', 'zuhausekochen'],
    },
    angles: parseAngles(`
teach: pasta, nudeln, sauce
Halt, das Nudelwasser wird noch gebraucht
Vor dem Abgießen eine Tasse abschöpfen. Die Stärke darin sorgt dafür, dass die Sauce an der Pasta haftet.
Schluckweise zugeben und in der Pfanne schwenken, bis alles glänzt.

teach: ofengemüse, gemüse
Ofengemüse braucht Abstand
Auf einem vollen Blech wird es nur gedünstet. Trocken, geölt und mit Lücken dazwischen bekommt es Röstaromen.
Dafür lohnt es sich sogar, ein zweites Blech zu spülen.

teach: kräuter, basilikum
Wann kommen die Kräuter in den Topf?
Rosmarin, Thymian und Lorbeer dürfen mitkochen. Basilikum, Dill und Schnittlauch kommen erst zum Schluss dazu.
Als Faustregel gilt: je zarter das Blatt, desto später.

teach: gewürze, curry, gulasch
Gewürze wollen geweckt werden
Eine halbe Minute in warmem Öl, bevor Flüssigkeit dazukommt, holt viel mehr Aroma heraus.
Sobald es duftet, wird abgelöscht. Vor allem Paprikapulver wird sonst schnell bitter.

teach: kartoffeln, bratkartoffeln
Gute Bratkartoffeln beginnen am Vortag
Festkochende Kartoffeln garen und über Nacht kalt stellen. So zerfallen sie in der Pfanne nicht.
Dann nebeneinander braten, selten wenden und die Zwiebeln erst gegen Ende zugeben.

engage: abendessen, feierabend
Was gibt es, wenn keiner Lust zum Kochen hat?
Jeder Haushalt hat ein Zehn-Minuten-Gericht, das schon viele Abende gerettet hat. Welches ist es bei [dir|Ihnen|euch]?
Nudeln mit Pesto zählen selbstverständlich.

engage: kartoffelsalat, salat
Kartoffelsalat: Mayo oder Brühe?
Bei kaum einem Rezept ist die Familienehre so schnell im Spiel. Wie kommt er bei [dir|Ihnen|euch] auf den Tisch?
Die Region darf als Begründung angegeben werden.

engage: reste, suppe, eintopf
Was schmeckt aufgewärmt noch besser?
Gulasch hat gute Argumente, Linsensuppe auch. Wovon [kochst du|kochen Sie|kocht ihr] absichtlich zu viel?
Vorausgesetzt natürlich, es bleibt wirklich etwas übrig.

story: rezept, kochbuch
Die besten Rezepte haben Flecken
Eine bekleckerte Seite mit Notizen am Rand ist die höchste Auszeichnung für ein Gericht.
Sie bedeutet, dass jemand gefragt hat, wann es das mal wieder gibt.

soft_sell: zutaten, kühlschrank
Eine Zutat übrig und keine Idee?
[Schreib|Schreiben Sie|Schreibt] <mir|uns>, was der Kühlschrank hergibt, und <ich schlage|wir schlagen> ein Abendessen daraus vor.
Angebrochene Gläser sind besonders willkommen.
`),
  },
  fitness: {
    name: 'Fitness',
    synonyms: splitList(`
fitness, fitnessstudio, gym, personal trainer, personal trainerin, personal training,
fitnesstrainer, fitnesstrainerin, fitnesscoach, fitness coach, krafttraining, kraftsport, crossfit,
bootcamp, workout, bodybuilding, calisthenics, functional training`),
    topics: splitList(`
Training, Krafttraining, Kniebeugen, Hanteln, Aufwärmen, Ausdauer, Kettlebell, Dehnen, Ruhetag,
Liegestütze`),
    hashtags: {
      large: ['training', 'sport', 'bewegung', 'fitnessdeutschland', 'fitnessmotivation'],
      medium: ['fitnessalltag', 'fitbleiben', 'fitwerden', 'dranbleiben', 'sportmachtspass'],
      small: ['aktivbleiben', 'trainingsalltag', 'sportimalltag', 'inbewegung', 'aktivleben'],
    },
    angles: parseAngles(`
teach: krafttraining, hanteln, gewichte
Fortschritt geht auch ohne mehr Gewicht
Eine Wiederholung mehr, langsameres Absenken oder ein größerer Bewegungsumfang zählen genauso.
[Nimm dir|Nehmen Sie sich|Nehmt euch] eins davon vor und [lass|lassen Sie|lasst] den Rest gleich. So wird der Unterschied sichtbar.

teach: aufwärmen, training
Aufwärmen, aber passend zum Training
Nach ein paar Minuten lockerer Bewegung folgen am besten leichte Sätze der ersten Übung.
So sitzt die Technik schon, bevor es anstrengend wird.

teach: liegestütze, eigengewicht
Der erste Liegestütz beginnt an der Wand
Je höher die Hände, desto leichter die Übung. Der Körper bleibt dabei eine gerade Linie.
Klappt das sauber, geht es an eine stabile Bank und irgendwann auf den Boden.

teach: kniebeugen, beine, technik
Eine stabile Kniebeuge fängt bei den Füßen an
Ferse und Ballen bleiben am Boden, die Knie zeigen in dieselbe Richtung wie die Zehen.
Die passende Standbreite ist individuell. [Probier|Probieren Sie|Probiert] sie erst ohne Gewicht aus.

teach: ausdauer, laufen, cardio
Wie locker ist eigentlich lockeres Tempo?
So locker, dass ganze Sätze möglich sind. Reicht die Luft nur für einzelne Wörter, ist es zu schnell.
Am Anfang fühlt sich das fast zu langsam an. Genau so ist es gedacht.

engage: übung, burpees
Welche Übung gehört abgeschafft?
[Du hast|Sie haben|Ihr habt] genau ein Veto, ganz ohne Begründung. Die Burpees werden schon nervös.
Und welche dürfte dafür jeden Tag auf dem Plan stehen?

engage: motivation, schweinehund
Was sagt [dein|Ihr|euer] innerer Schweinehund am liebsten?
„Zu spät“, „zu müde“ oder der Klassiker „ab Montag dann richtig“?
Noch spannender ist, womit er sich überreden lässt.

engage: playlist, musik
Letzter Satz, freie Musikwahl
Welches Lied holt bei [dir|Ihnen|euch] zuverlässig noch zwei Wiederholungen heraus?
Die peinlichen wirken oft am besten.

story: training, fortschritt
Die meisten guten Trainings sind unspektakulär
Kein Rekord, kein Applaus. Nur jemand, der fast auf dem Sofa geblieben wäre und trotzdem angefangen hat.
Nach genug solchen Tagen ist das schwere Gewicht von früher plötzlich der Aufwärmsatz.

soft_sell: einstieg, ziele
Anfangen, aber wie?
[Schreib|Schreiben Sie|Schreibt] <mir|uns> [dein|Ihr|euer] Trainingsziel und wie viel Zeit wirklich da ist. Daraus ergibt sich der erste Schritt.
Niemand muss erst fit werden, um fragen zu dürfen.
`),
  },
  yoga: {
    name: 'Yoga',
    synonyms: splitList(`
yoga, yogalehrer, yogalehrerin, yogastudio, yogaschule, yogakurse, yogaunterricht, yogi, yogini,
vinyasa, hatha yoga, yin yoga, ashtanga, yoga retreat, online yoga, yogacoach`),
    topics: splitList(`
Yogamatte, Morgenroutine, Atmung, Meditation, Balance, Sonnengruß, Savasana, Dehnung, Yogablöcke,
Entspannung`),
    hashtags: {
      large: ['yoga', 'yogapraxis', 'yogaeveryday', 'yogaleben', 'yogadeutschland'],
      medium: ['achtsamkeit', 'yogafüralle', 'yogaimalltag', 'yogazeit', 'yogaliebe'],
      small: ['aufdermatte', 'yogamomente', 'zeitfüryoga', 'yogaweg', 'achtsambewegen'],
    },
    angles: parseAngles(`
teach: herabschauender hund, asana
Im herabschauenden Hund dürfen die Knie gebeugt sein
Ein langer Rücken ist wichtiger als gestreckte Beine. Die Hände schieben, das Becken zieht nach hinten oben.
Ob die Fersen je den Boden berühren, spielt keine Rolle.

teach: yogablöcke, hilfsmittel, dreieck
Blöcke holen den Boden ein Stück näher
Mit einem Block unter der Hand hat der Brustkorb im Dreieck viel mehr Platz, sich zu öffnen.
Jeder Block hat drei Höhen. [Beginn|Beginnen Sie|Beginnt] ruhig mit der höchsten.

teach: balance, gleichgewicht
Der Baum wackelt? Der Blick hilft
[Such dir|Suchen Sie sich|Sucht euch] einen festen Punkt auf Augenhöhe, bevor der Fuß den Boden verlässt.
Eine Hand an der Wand ist auch erlaubt. Wackeln gehört zum Üben dazu.

teach: atmung, atem, dehnung
Der Atem merkt zuerst, wenn es zu viel wird
Stockt er, [geh|gehen Sie|geht] so weit aus der Haltung zurück, bis er wieder ruhig fließt.
Genau diese Variante ist heute die richtige.

teach: meditation, sitzen
Etwas erhöht sitzt es sich leichter still
Auf der Kante einer gefalteten Decke liegt das Becken höher als die Knie, und das Aufrichten fällt leichter.
So bleibt mehr Aufmerksamkeit für den Atem.

engage: asana, yogastunde
Auf welche Haltung [freust du dich|freuen Sie sich|freut ihr euch] jedes Mal?
Und bei welcher wird plötzlich ganz dringend ein Schluck Wasser nötig?
Savasana ist auf die erste Frage eine völlig ehrenwerte Antwort.

engage: sonnengruß, morgenroutine, yogamatte
Sonnengruß am Morgen oder Ruhe am Abend?
Dieselbe Matte fühlt sich je nach Uhrzeit ganz anders an. Wann [rollst du deine|rollen Sie Ihre|rollt ihr eure] am liebsten aus?
Fünf Minuten im Schlafanzug zählen mit.

engage: savasana, entspannung
Wohin wandern die Gedanken in Savasana?
In die völlige Stille, zur Einkaufsliste oder direkt zum Abendessen?
Wer regelmäßig dabei einschläft, darf das gern zugeben.

story: praxis, yogamatte
Dieselbe Haltung ist nie zweimal gleich
Was gestern leicht war, ist heute vielleicht weit weg. Das zu bemerken, ist schon ein großer Teil von Yoga.
Der Matte ist beides recht.

soft_sell: einstieg, yogakurs
Für Yoga muss niemand gelenkig sein
Neugierig, aber noch unsicher? [Schreib|Schreiben Sie|Schreibt] <mir|uns>, was [dich|Sie|euch] zögern lässt. Ein passender Einstieg findet sich.
Gerade die allerersten Fragen sind willkommen.
`),
  },
  beauty: {
    name: 'Kosmetik und Make-up',
    synonyms: splitList(`
kosmetik, kosmetikstudio, kosmetikerin, kosmetiker, kosmetikinstitut, beauty, beautysalon,
schönheitssalon, hautpflege, gesichtspflege, skincare, naturkosmetik, make-up, makeup,
make-up artist, visagist, visagistin, beautyblog, kosmetik und make-up`),
    topics: splitList(`
Hautpflege, Make-up, Gesichtsbehandlung, Serum, Lippenstift, Foundation, Pinsel, Reinigung,
Gesichtsmaske, Mascara`),
    hashtags: {
      large: ['kosmetik', 'schönheitspflege', 'beautybranche', 'beautytipps', 'beautydeutschland'],
      medium: ['hautpflege', 'selfcare', 'beautywelt', 'schönheit', 'beautyliebe'],
      small: ['zeitfürmich', 'gepflegt', 'beautyalltag', 'kosmetikliebe', 'beautymomente'],
    },
    angles: parseAngles(`
teach: hautpflege, serum, sonnenschutz
Was kommt zuerst auf die Haut?
Von leicht nach reichhaltig: erst Serum, dann Creme und tagsüber zum Schluss der Sonnenschutz.
Darf jede Schicht kurz einziehen, krümelt später auch das Make-up seltener.

teach: foundation, make-up
Foundation testet man am Kiefer
Der Handrücken hat selten denselben Ton wie das Gesicht. Am Übergang zum Hals zeigt Tageslicht, was passt.
[Warte|Warten Sie|Wartet] zehn Minuten, denn manche Texturen dunkeln nach.

teach: pinsel, make-up
Pinsel trocknen am besten im Liegen
Stehen sie nass im Becher, läuft Wasser in den Griff und löst den Kleber.
Also sanft waschen, in Form streichen und die Haare über eine Kante ragen lassen.

teach: hautpflege, produkte, reinigung
Immer nur ein neues Produkt auf einmal
Wer alles gleichzeitig wechselt, erfährt nie, was der Haut gefallen hat und was nicht.
Erst an einer kleinen Stelle testen, dann ein paar Wochen dabei bleiben.

teach: lippenstift, lippen
In dünnen Schichten hält Lippenstift länger
Auftragen, mit einem Tuch abtupfen, noch einmal auftragen. Lipliner darunter gibt zusätzlich Halt.
So verblasst die Farbe auch gleichmäßiger.

engage: produkte, mascara
Nur ein einziges Produkt darf bleiben
Der Rest verschwindet über Nacht aus dem Bad. Was [rettest du|retten Sie|rettet ihr]?
Die Lippenpflege rechnet sich gute Chancen aus.

engage: trend, augenbrauen
Welcher Beautytrend darf nie zurückkommen?
Strichdünne Brauen, Concealer auf den Lippen oder hellblauer Lidschatten bis ganz nach oben?
Beweisfotos liegen vermutlich in fast jeder Schublade.

engage: routine, gesichtsmaske, reinigung
Wie lange dauert [deine|Ihre|eure] Abendroutine wirklich?
Großes Ritual mit Haarband und Musik oder vierzig Sekunden und ab ins Bett?
Werktage und Wochenende dürfen getrennt angegeben werden.

story: spiegel, routine, gesichtsbehandlung
Ein paar Minuten, die niemand anderem gehören
Für viele ist die Zeit vor dem Spiegel der einzige ruhige Moment des Tages.
Ein guter Grund, sich nicht zu beeilen, auch wenn es nur ein Tiegel ist.

soft_sell: beratung, produkte
So viele Tiegel, so viele Versprechen
[Erzähl|Erzählen Sie|Erzählt] <mir|uns>, was gerade im Bad steht und was [du dir wünschst|Sie sich wünschen|ihr euch wünscht]. <Ich helfe|Wir helfen> beim Sortieren.
Oft ist die Antwort einfacher als gedacht.
`),
  },
  hair: {
    name: 'Friseursalon',
    synonyms: splitList(`
friseur, friseurin, friseursalon, frisör, frisörin, friseurmeister, friseurmeisterin, haare,
haarstudio, haarsalon, hairstylist, hairstylistin, coiffeur, coiffeuse, haarpflege, frisuren,
colorist, coloristin, balayage`),
    topics: splitList(`
Haarschnitt, Balayage, Locken, Strähnen, Haarfarbe, Bob, Flechtfrisur, Hochsteckfrisur, Pony,
Haarpflege`),
    hashtags: {
      large: ['friseur', 'haare', 'friseurhandwerk', 'friseursalon', 'friseurleben'],
      medium: ['frisuren', 'haarpflege', 'schönehaare', 'haarliebe', 'friseurliebe'],
      small: ['haarstyling', 'friseuralltag', 'salonalltag', 'friseurbesuch', 'haarkunst'],
    },
    angles: parseAngles(`
teach: shampoo, spülung, haarpflege
Shampoo an den Ansatz, Spülung in die Spitzen
Fett sammelt sich an der Kopfhaut. Die Spitzen sind dagegen der älteste und trockenste Teil der Haare.
Vor der Spülung das Wasser sanft ausdrücken, sonst läuft sie gleich wieder ab.

teach: föhnen, styling
Die Kalttaste am Föhn hat einen Sinn
Wärme formt das Haar, beim Abkühlen festigt sich die Form. Also jede Partie auf der Bürste kalt nachföhnen.
Zeigt die Düse vom Ansatz zu den Spitzen, glänzt es außerdem mehr.

teach: locken, wellen
Locken wollen ihre Ruhe
Das Produkt ins nasse Haar kneten und dann nicht mehr anfassen, bis alles ganz trocken ist.
Fühlen sie sich danach hart an, macht sanftes Durchkneten sie wieder weich.

teach: haarschnitt, bob, frisur
Ein Foto sagt mehr als „nur die Spitzen“
Am meisten helfen Bilder mit ähnlicher Haarstruktur, dazu eins davon, wie es auf keinen Fall werden soll.
[Sag|Sagen Sie|Sagt] auch ehrlich, wie viel Zeit morgens bleibt. Ein guter Schnitt passt zum Alltag.

teach: bürsten, lange haare
Gebürstet wird von unten nach oben
Wer am Ansatz beginnt, schiebt kleine Knoten zu einem großen zusammen. Besser zuerst die Spitzen entwirren.
Die Strähne dabei oberhalb festhalten, dann ziept es nicht.

engage: bob, haarfarbe
Wenn über Nacht alles nachwachsen würde
Was [würdest du|würden Sie|würdet ihr] ausprobieren: einen kurzen Bob, Kupferrot oder gleich drei Millimeter?
Meist gibt es ja diese eine Frisur, die einem nicht aus dem Kopf geht.

engage: pony, schere
Schon mal den Pony selbst geschnitten?
Es beginnt meist spätabends, mit Küchenschere und sehr viel Zuversicht.
Wie ist es bei [dir|Ihnen|euch] ausgegangen?

engage: salon, termin
Beim Haareschneiden plaudern oder schweigen?
Manche bringen Neuigkeiten aus drei Monaten mit. Andere wollen am Waschbecken einfach die Augen schließen.
Was ist für [dich|Sie|euch] die größere Erholung?

story: spiegel, typveränderung
Dieser erste Blick in den Spiegel
Der Kopf dreht sich leicht, eine Hand fährt durchs Haar, und plötzlich sitzt da jemand ein Stück aufrechter.
Für solche Momente lohnt sich die Arbeit mit Haaren.

soft_sell: beratung, balayage, strähnen
Die Wunschfrisur liegt seit Monaten im Handy?
[Schick|Schicken Sie|Schickt] <mir|uns> das Bild und ein aktuelles Foto [deiner|Ihrer|eurer] Haare. <Ich sage|Wir sagen> ehrlich, was machbar ist.
Am besten bei Tageslicht und ohne Filter.
`),
  },
  fashion: {
    name: 'Mode',
    synonyms: splitList(`
mode, fashion, boutique, modegeschäft, modeladen, modelabel, kleidung, bekleidung, damenmode,
herrenmode, modeblog, modeblogger, modebloggerin, modedesigner, modedesignerin, stilberatung,
stilberater, stilberaterin, secondhand mode, streetwear`),
    topics: splitList(`
Outfit, Kleid, Jeans, Strick, Blazer, Schuhe, Accessoires, Bluse, Tasche, Mantel`),
    hashtags: {
      large: ['mode', 'fashion', 'kleidung', 'modewelt', 'modebranche'],
      medium: ['stil', 'outfit', 'modeblog', 'modeliebe', 'fashiondeutschland'],
      small: ['lieblingsteile', 'stilfinden', 'alltagsmode', 'modealltag', 'eigenerstil'],
    },
    angles: parseAngles(`
teach: outfit, kleiderschrank
Erst kombinieren, dann kaufen
Fallen [dir|Ihnen|euch] drei Outfits mit Sachen aus dem eigenen Schrank ein? Dann hat das Teil seinen Bügel verdient.
Braucht es neue Schuhe und ein anderes Leben, darf es im Laden bleiben.

teach: strick, pullover, wolle
Strick liegt lieber, als zu hängen
Auf dem Bügel beulen die Schultern aus, und das eigene Gewicht zieht den Pullover in die Länge.
Deshalb auch liegend trocknen. Bei Wolle ersetzt Lüften übrigens so manche Wäsche.

teach: blazer, jacke, mantel
Beim Blazer entscheiden die Schultern
Beim klassischen Schnitt sitzt die Naht genau dort, wo die Schulter endet. Das lässt sich später kaum ändern.
Ärmel und Taille sind für die Schneiderei viel einfacher.

teach: jeans, denim
So bleibt die dunkle Jeans länger dunkel
Auf links drehen, kühl waschen und nur dann, wenn es wirklich nötig ist.
Getrocknet wird an der Luft, am besten im Schatten.

teach: passform, kleid, größe
In der Umkleide bitte einmal hinsetzen
Danach strecken, bücken und ein paar Schritte gehen. Kleidung muss auch in Bewegung passen.
Wer jetzt schon zupft, probiert besser eine andere Größe. Die Zahl im Etikett sieht niemand.

engage: vintage, kleiderschrank
Was ist das älteste Teil in [deinem|Ihrem|eurem] Schrank?
Oft gibt es ein Stück, das jeden Umzug und jedes Ausmisten übersteht.
<Mich|Uns> interessiert die Geschichte dahinter.

engage: schuhe, outfit, accessoires
Schuhe zuerst oder zuletzt?
Manche planen das ganze Outfit von unten nach oben. Andere nehmen, was gerade im Flur steht.
Womit fängt es bei [dir|Ihnen|euch] an?

engage: trend, jeans
Erst belächelt, dann gekauft
Welchen Trend [wolltest du|wollten Sie|wolltet ihr] nie tragen, bis er plötzlich in zwei Farben im Schrank hing?
Weite Hosen haben schon viele bekehrt.

story: jacke, lieblingsteil
Manche Kleidung merkt sich alles
Die Jacke vom ersten Arbeitstag, das Hemd von diesem einen Abend: einmal angezogen, und alles ist wieder da.
Davon steht auf keinem Etikett etwas.

soft_sell: outfit, beratung
Es fehlt noch das eine passende Teil?
[Verrate|Verraten Sie|Verratet] <mir|uns> den Anlass und worin [du dich wohlfühlst|Sie sich wohlfühlen|ihr euch wohlfühlt]. <Ich überlege|Wir überlegen> gern mit.
Der Alltag verdient dabei genauso viel Aufmerksamkeit wie das große Fest.
`),
  },
  handmade: {
    name: 'Handgemachtes',
    synonyms: splitList(`
handmade, handgemacht, handgemachtes, handarbeit, kunsthandwerk, kunsthandwerker, kunsthandwerkerin,
selbstgemachtes, basteln, etsy shop, töpfern, töpferei, töpfer, töpferin, keramik, häkeln, stricken,
nähen, makramee, handgemachter schmuck`),
    topics: splitList(`
Einzelstück, Material, Werkstatt, Werkzeug, Geschenk, Verpackung, Details, Entstehung, Marktstand,
Sonderanfertigung`),
    hashtags: {
      large: ['handmade', 'handgemacht', 'handarbeit', 'selbstgemacht', 'kunsthandwerk'],
      medium: ['handgefertigt', 'mitliebegemacht', 'selbermachen', 'kreativ', 'kreativsein'],
      small: [
        'vonhandgemacht',
        'handarbeitsliebe',
        'kreativwerkstatt',
        'handgemachtes',
        'kreativalltag',
      ],
    },
    angles: parseAngles(`
teach: einzelstück, details, unikat
Warum kein Stück dem anderen gleicht
Das Material ist jedes Mal etwas anders, jeder Handgriff auch. Kleine Unterschiede gehören zur Handarbeit.
Wer ein möglichst ähnliches Paar möchte, fragt am besten nach Stücken aus demselben Durchgang.

teach: material, technik
Erst das Probestück, dann das gute Material
Eine neue Technik verhält sich selten wie gedacht. An einem Rest zeigt sich das, solange es noch nichts kostet.
Beschriftet und aufgehoben werden die Proben zum besten Nachschlagewerk.

teach: größe, maße
Handgemachtes online kaufen? Lineal bereitlegen
Auf Nahaufnahmen täuscht die Größe leicht. [Zeichne dir|Zeichnen Sie sich|Zeichnet euch] die Maße vorher auf ein Blatt Papier.
Im Zweifel hilft die Bitte um ein Foto, auf dem das Stück in der Hand liegt.

teach: geschenk, sonderanfertigung, verpackung
Ein handgemachtes Geschenk braucht Vorlauf
Anfertigung, Feinschliff und Versand dauern. Der Wunschtermin gehört deshalb in die allererste Nachricht.
Eine Woche Puffer schadet nie, denn manche Schritte lassen sich nicht beschleunigen.

teach: projekt, werkstatt
Vor der Pause noch schnell ein Zettel
Material, Maße und den nächsten Schritt notieren und direkt zum Projekt legen.
So geht es sofort weiter, auch wenn aus morgen doch nächster Monat wird.

engage: geschenk, lieblingsstück
Was ist [dein|Ihr|euer] liebstes handgemachtes Stück?
Vielleicht die Socken von Oma oder eine schiefe Schale, die für kein Geld der Welt zu haben wäre.
Und wer hat es gemacht?

engage: projekt, material
Wie viele angefangene Projekte liegen bei [dir|Ihnen|euch]?
Die in der Schublade zählen mit. Die, für die bisher nur Material gekauft wurde, auch.
Verurteilt wird hier niemand.

engage: handwerk, werkzeug
Über Nacht ein Handwerk beherrschen
Töpfern, Stricken, Tischlern oder Glasblasen: Was [würdest du dir|würden Sie sich|würdet ihr euch] aussuchen?
Und was würde als Erstes entstehen?

story: entstehung, werkstatt
Die Stunden sieht man dem fertigen Stück nicht an
Darin stecken Proben, zweite Anläufe und alle früheren Versuche, aus denen die Hände gelernt haben.
Wenn es am Ende mühelos wirkt, hat sich die Mühe gelohnt.

soft_sell: material, details
Neugierig auf eins <meiner|unserer> Stücke?
Ob Größe, Material oder Pflege: [Frag|Fragen Sie|Fragt] einfach. Über Details <rede ich|reden wir> ausgesprochen gern.
Das ist das Schöne an Handarbeit: Die Antwort kommt aus erster Hand.
`),
  },
  art: {
    name: 'Kunst und Illustration',
    synonyms: splitList(`
kunst, künstler, künstlerin, illustration, illustrator, illustratorin, kunst und illustration,
kunstmaler, kunstmalerin, zeichnen, zeichner, zeichnerin, aquarell, acrylmalerei, ölmalerei,
kunstatelier, malschule, malkurse, bildende kunst`),
    topics: splitList(`
Gemälde, Skizzenbuch, Zeichnung, Illustration, Porträt, Leinwand, Atelier, Farben, Aquarell,
Kunstdruck`),
    hashtags: {
      large: ['kunst', 'künstlerleben', 'kunstwelt', 'kreativität', 'atelier'],
      medium: ['kunstliebe', 'kunstszene', 'kunstaufinstagram', 'bildendekunst', 'kreativsein'],
      small: ['atelieralltag', 'kunstschaffen', 'kunstmachen', 'ausdematelier', 'kunstalltag'],
    },
    angles: parseAngles(`
teach: gemälde, kontrast, tonwerte
Einmal die Augen zusammenkneifen
Die Details verschwimmen, übrig bleiben Hell und Dunkel. Ist das Motiv noch erkennbar, trägt das Bild.
Ein Schwarz-Weiß-Foto mit dem Handy leistet dasselbe.

teach: zeichnung, porträt, proportionen
Irgendetwas stimmt nicht, aber was?
Im Spiegel zeigt eine Zeichnung sofort die Stellen, an die sich das Auge längst gewöhnt hat.
Bei Porträts ist er besonders ehrlich.

teach: skizze, skizzenbuch, zeichnung
Einfach mal die Zwischenräume zeichnen
Wer nur die Flächen um die Dinge herum skizziert, bekommt das Motiv fast geschenkt.
Für diese Formen hat der Kopf keine Schablone, also muss das Auge wirklich hinsehen.

teach: farben, palette, illustration
Wenige Farben halten ein Bild zusammen
Wird alles aus drei Tönen gemischt, sind sämtliche Mischungen miteinander verwandt.
Zum Dämpfen eignet sich ein Hauch der Komplementärfarbe oft besser als Schwarz.

teach: kunstdruck, aquarell, rahmen
Arbeiten auf Papier hängen gern im Schatten
Direkte Sonne bleicht Pigmente aus, und feuchte Luft wellt das Blatt.
Ein säurefreies Passepartout schützt zusätzlich und hält Abstand zum Glas.

engage: museum, gemälde
Ein Kunstwerk der Welt, geschenkt
Geld und Alarmanlagen spielen keine Rolle. Welches [nimmst du|nehmen Sie|nehmt ihr] mit nach Hause?
Und an welche Wand kommt es?

engage: zeichnung, kindheit
Was [hast du|haben Sie|habt ihr] als Kind ständig gemalt?
Pferde, Raketen oder das Haus mit der Sonne oben in der Ecke?
Vermutlich taucht es beim Telefonieren heute noch auf dem Notizblock auf.

engage: skizzenbuch, skizze
Schnelle Skizze oder fertiges Bild?
Die eine zeigt den Gedanken, das andere, wohin er geführt hat.
Wo [schaust du|schauen Sie|schaut ihr] länger hin?

story: leinwand, atelier
Fast jedes Bild hat eine schwierige Phase
Irgendwo in der Mitte sieht es der Idee kein bisschen ähnlich. Dann hilft nur der nächste Strich.
Die beste Stelle entsteht oft kurz nach dem Wunsch, von vorn anzufangen.

soft_sell: kunstwerk, gemälde
Geht [dir|Ihnen|euch] eine <meiner|unserer> Arbeiten nicht aus dem Kopf?
[Schreib|Schreiben Sie|Schreibt] <mir|uns>, welche es ist. <Ich erzähle|Wir erzählen> gern, wie sie entstanden ist.
Vorwissen braucht es dafür nicht. Gefallen genügt.
`),
  },
  photography: {
    name: 'Fotografie',
    synonyms: splitList(`
fotografie, fotograf, fotografin, fotostudio, photographie, photography, fotoshooting,
porträtfotografie, portraitfotografie, hochzeitsfotograf, hochzeitsfotografin, hochzeitsfotografie,
familienfotograf, familienfotografin, familienfotografie, businessfotografie, eventfotografie`),
    topics: splitList(`
Porträt, Shooting, Abendlicht, Kamera, Landschaft, Hochzeit, Familienfotos, Studio, Licht, Abzüge`),
    hashtags: {
      large: ['fotografie', 'fotografieren', 'foto', 'fotocommunity', 'fotografenleben'],
      medium: ['fotoliebe', 'fotografieliebe', 'momentaufnahme', 'fotokunst', 'momentefesthalten'],
      small: [
        'hinterderkamera',
        'fotografenalltag',
        'durchdielinse',
        'mitderkamera',
        'fotoleidenschaft',
      ],
    },
    angles: parseAngles(`
teach: licht, porträt, fenster
Das schönste Licht der Wohnung ist am Fenster
Deckenlampe aus und schräg zur Scheibe stellen, knapp außerhalb der direkten Sonne.
Ein weißer Karton auf der anderen Seite hellt die Schatten auf.

teach: posing, shooting, porträt
Wohin bloß mit den Händen?
Auf Fotos brauchen sie eine Aufgabe: die Jacke halten, in die Tasche wandern oder den Ärmel richten.
Etwas Bewegung wirkt fast immer natürlicher als eine gehaltene Pose.

teach: abendlicht, sonnenuntergang, landschaft
Warum so viele Shootings am Abend stattfinden
In der letzten Stunde vor Sonnenuntergang ist das Licht warm und weich, und kaum jemand muss blinzeln.
Geht es nur mittags, hilft ein Platz im Schatten mit Blick zum offenen Himmel.

teach: bildaufbau, kamera, hintergrund
Vor dem Auslösen einmal am Rand entlang
Abgeschnittene Füße, ein Mülleimer, eine Laterne, die aus dem Kopf wächst? Im Sucher fällt es noch rechtzeitig auf.
Ein Schritt zur Seite geht schneller als jede Retusche.

teach: familienfotos, kinder
Kinder fotografiert man auf Augenhöhe
[Geh|Gehen Sie|Geht] in die Hocke, und das Bild erzählt plötzlich aus ihrer Welt.
Eine alberne Frage bringt dabei ein echteres Lachen als jedes „Spaghetti“.

engage: erinnerungen, abzüge
Welches Foto [würdest du|würden Sie|würdet ihr] zuerst retten?
Vielleicht ist es unscharf oder zu dunkel und trotzdem durch nichts zu ersetzen.
Was ist darauf zu sehen?

engage: handy, abzüge
Wie viele Fotos sind gerade auf [deinem|Ihrem|eurem] Handy?
Einmal nachsehen, bitte. Und für Mutige: Wie viele davon gibt es auch auf Papier?
Screenshots zählen leider mit.

engage: kamera, familienfotos
Lieber vor oder hinter der Kamera?
In jeder Familie gibt es eine Person, die alle Bilder macht und auf keinem zu sehen ist.
Wer ist das bei [dir|Ihnen|euch]?

story: shooting, hochzeit
Das beste Bild kommt oft nach der Pose
Alle denken, das Foto sei im Kasten. Die Schultern sinken, und irgendjemand lacht.
Ein guter Grund, die Kamera noch eine Sekunde länger oben zu lassen.

soft_sell: shooting, anfrage
Schon Bilder im Kopf?
[Erzähl|Erzählen Sie|Erzählt] <mir|uns>, wer oder was darauf sein soll und welche Stimmung dazu passt. Eine grobe Idee genügt.
Lampenfieber darf gern erwähnt werden. Das haben die allermeisten.
`),
  },
  interior: {
    name: 'Wohnen und Einrichten',
    synonyms: splitList(`
interior, interior design, interior designer, interior designerin, inneneinrichtung, einrichtung,
einrichtungsberatung, innenarchitektur, innenarchitekt, innenarchitektin, raumausstatter,
raumausstatterin, wohnen, wohnen und einrichten, deko, wohnaccessoires, home staging, möbelhaus,
raumgestaltung`),
    topics: splitList(`
Wohnzimmer, Schlafzimmer, Küche, Beleuchtung, Sofa, Teppich, Regal, Vorhänge, Wandfarbe, Moodboard`),
    hashtags: {
      large: ['interiordesign', 'einrichtung', 'wohnen', 'interior', 'inneneinrichtung'],
      medium: ['zuhause', 'wohndesign', 'raumgestaltung', 'wohnstil', 'einrichten'],
      small: [
        'wohnraumgestaltung',
        'wohngefühl',
        'wohnliebe',
        'einrichtungsliebe',
        'wohnenmitstil',
      ],
    },
    angles: parseAngles(`
teach: beleuchtung, lampen, wohnzimmer
Die Deckenlampe hat heute frei
Mehrere Leuchten auf verschiedenen Höhen machen einen Raum gemütlicher als ein helles Licht von oben.
Etwa 2700 Kelvin wirken angenehm warm. Die erste Leuchte kommt in die dunkelste Ecke.

teach: teppich, sofa, wohnzimmer
Ein zu kleiner Teppich lässt den Raum schrumpfen
Mindestens die vorderen Füße von Sofa und Sesseln sollten darauf Platz haben.
[Kleb|Kleben Sie|Klebt] die Maße vor dem Kauf mit Malerkrepp auf dem Boden ab.

teach: vorhänge, fenster, schlafzimmer
Vorhänge gehören hoch und breit
Die Stange knapp unter die Decke setzen und auf beiden Seiten über das Fenster hinausragen lassen.
Der Raum wirkt höher, und der offene Vorhang schluckt kein Tageslicht.

teach: wandfarbe, moodboard
Wandfarbe sollte erst zur Probe wohnen
Einen großen Karton streichen und durchs Zimmer wandern lassen, morgens wie abends.
Derselbe Ton kann an der Wand gegenüber völlig anders aussehen.

teach: regal, deko
Auch ein Regal braucht Luft
Kleine Gruppen in ungerader Zahl, verschiedene Höhen und freie Fläche dazwischen bringen Ruhe hinein.
Zum Schluss zurücktreten und ein Teil wieder wegnehmen. Das hilft fast immer.

engage: lieblingsplatz, sofa, küche
Wo ist zu Hause [dein|Ihr|euer] Lieblingsplatz?
Die eine Sofaecke vielleicht oder der Küchenstuhl, auf den morgens die Sonne fällt?
Und wer macht ihn [dir|Ihnen|euch] regelmäßig streitig?

engage: renovierung, umgestaltung
Ein Zimmer ist morgen früh wie neu
Ohne Staub, ohne Rechnung und ohne Aufbauanleitung. Welches [wählst du|wählen Sie|wählt ihr]?
Und was fliegt als Erstes raus?

engage: wandfarbe, farben
Ruhige Naturtöne oder Mut zur Farbe?
Manche atmen in Weiß und Sand auf. Andere sind erst zu Hause, wenn eine Wand dunkelgrün ist.
Wie ist es bei [dir|Ihnen|euch], und sieht der Rest des Haushalts das genauso?

story: zuhause, wohnzimmer
Fertig ist ein Raum erst, wenn jemand darin lebt
Das offene Buch, die Decke über dem Sessel und die Tasse auf dem Tisch stehen in keinem Grundriss.
Gute Einrichtung lässt genau dafür Platz.

soft_sell: beratung, zimmer
Ein Zimmer will einfach nicht stimmig werden?
[Beschreib|Beschreiben Sie|Beschreibt] <mir|uns>, wie es genutzt wird und was stört. <Ich sage|Wir sagen> gern, wo sich der Anfang lohnt.
Ein Foto hilft. Aufräumen ist dafür nicht nötig.
`),
  },
  plants: {
    name: 'Pflanzen und Garten',
    synonyms: splitList(`
pflanzen, zimmerpflanzen, pflanzenladen, pflanzenshop, pflanzenpflege, pflanzen und garten, garten,
gärtnern, gärtnerei, gärtner, gärtnerin, gartencenter, gartenblog, hobbygärtner, hobbygärtnerin,
balkongarten, urban gardening, urban jungle, sukkulenten`),
    topics: splitList(`
Zimmerpflanzen, Monstera, Ableger, Sukkulenten, Umtopfen, Garten, Balkon, Jungpflanzen, Blüten,
Blätter`),
    hashtags: {
      large: ['pflanzen', 'pflanzenwelt', 'gärtnern', 'plantlover', 'pflanzenfreunde'],
      medium: [
        'pflanzenliebe',
        'grünerdaumen',
        'pflanzenpflege',
        'pflanzenmachenglücklich',
        'botanik',
      ],
      small: ['lebenmitpflanzen', 'pflanzenalltag', 'pflanzenglück', 'allesgrün', 'pflanzenfans'],
    },
    angles: parseAngles(`
teach: gießen, erde, zimmerpflanzen
Erst fühlen, dann gießen
Ist die Erde ein paar Zentimeter tief noch feucht, können die meisten Topfpflanzen gut warten.
Auch Anheben hilft: Ein durstiger Topf ist erstaunlich leicht.

teach: umtopfen, topf, wurzeln
Beim Umtopfen reicht eine Nummer größer
Ein riesiger Topf hält mehr nasse Erde, als die Wurzeln brauchen können.
Zwei bis vier Zentimeter mehr Durchmesser genügen. Ein Loch im Boden gehört immer dazu.

teach: ableger, stecklinge, monstera
Ohne Blattknoten kein Ableger
Bei Efeutute und Monstera treibt Neues nur dort aus, wo das Blatt am Trieb ansetzt.
Also knapp darunter schneiden und den Knoten ins Wasser stellen. Die Blätter bleiben draußen.

teach: blätter, schädlinge
Ein Blick unter die Blätter lohnt sich
Dort sitzen viele Schädlinge zuerst. Feine Gespinste, helle Pünktchen und klebrige Stellen verraten sie.
Neuzugänge stehen deshalb am besten zwei Wochen für sich.

teach: balkon, jungpflanzen, sukkulenten, garten
Auch Pflanzen bekommen Sonnenbrand
Wer sie nach draußen oder ans Südfenster stellt, gewöhnt sie besser über ein bis zwei Wochen ans Licht.
Erst kommt Schatten, dann milde Morgensonne.

engage: basilikum, zimmerpflanzen
Welche Pflanze will bei [dir|Ihnen|euch] einfach nicht?
Eine gibt es immer, trotz bester Pflege. Das Basilikum aus dem Supermarkt wird auffällig oft genannt.
Der wievielte Versuch läuft gerade?

engage: sammlung, ableger
Zeit für eine ehrliche Pflanzeninventur
Wie viele sind es bei [dir|Ihnen|euch], und bei wie vielen sollte eigentlich Schluss sein?
Ableger im Wasserglas zählen mit.

engage: zimmerpflanzen, garten
Wie alt ist [deine|Ihre|eure] älteste Pflanze?
Manche haben fünf Umzüge hinter sich. Andere standen schon bei Oma auf der Fensterbank.
Solche Geschichten <lese ich|lesen wir> besonders gern.

story: blätter, wachstum
Ein neues Blatt ist jedes Mal ein Ereignis
Wochenlang passiert scheinbar nichts. Und eines Morgens ist da diese winzige grüne Spitze.
Die wichtigste Arbeit erledigen Pflanzen eben dort, wo niemand hinsieht.

soft_sell: standort, beratung
Zuerst der Standort, dann die Pflanze
[Schreib|Schreiben Sie|Schreibt] <mir|uns>, wie hell der Platz ist und wie oft gegossen wird. <Ich schlage|Wir schlagen> etwas Passendes vor.
„Eher selten“ ist auch eine brauchbare Antwort.
`),
  },
  pets: {
    name: 'Haustiere',
    synonyms: splitList(`
haustiere, haustier, hund, hunde, katze, katzen, hundeschule, hundetrainer, hundetrainerin,
hundetraining, hundesalon, hundefriseur, hundefriseurin, tierbetreuung, tiersitter, tiersitterin,
gassiservice, tierpension, tierbedarf, hundeblog`),
    topics: splitList(`
Hund, Katze, Welpe, Kätzchen, Spaziergang, Leckerli, Spielzeug, Nickerchen, Fellpflege, Training`),
    hashtags: {
      large: ['haustiere', 'tiere', 'tierliebe', 'tierfreunde', 'tierwelt'],
      medium: ['haustierliebe', 'vierbeiner', 'aufvierpfoten', 'fellnasen', 'pfotenliebe'],
      small: ['lebenmittieren', 'tierleben', 'haustieralltag', 'pfotenglück', 'tierischerfreund'],
    },
    angles: parseAngles(`
teach: training, leckerli, welpe
Beim Belohnen zählt die Sekunde
Kommt das Lob sofort, versteht [dein|Ihr|euer] Tier auch, wofür es war.
Ein kurzes Wort wie „Top“, auf das immer ein Leckerli folgt, markiert genau den richtigen Moment.

teach: spielzeug, spielen
So wird altes Spielzeug wieder spannend
Die Hälfte wegräumen und jede Woche tauschen. Was eine Weile verschwunden war, ist plötzlich eine Sensation.
Nur das liebste Kuscheltier bleibt, wo es ist.

teach: hund, katze, körpersprache
Den ersten Schritt macht das Tier
Bei fremden Hunden und Katzen gilt: leicht zur Seite drehen und warten, ob sie von selbst kommen.
Dann kurz streicheln und innehalten. Wer mehr möchte, rückt näher.

teach: fellpflege, bürsten, kätzchen
Bürsten übt man in winzigen Portionen
Ein paar sanfte Striche, ein Leckerli und aufhören, solange es noch gut läuft.
Mit etwas Geduld wird die Bürste so zur guten Nachricht.

teach: futter, beschäftigung, schnüffeln
Heute wird das Futter gesucht
Einen Teil der üblichen Portion Trockenfutter im Zimmer verstecken, und die Nase hat richtig zu tun.
Am Anfang liegt alles gut sichtbar, später darf es kniffliger werden.

engage: name, spitzname
Wie heißt [dein|Ihr|euer] Tier wirklich?
Es gibt den offiziellen Namen und das, was im Lauf der Jahre daraus geworden ist.
Bitte beides nennen, gern mit Zwischenstufen.

engage: hund, katze
Wenn [dein|Ihr|euer] Tier eine Nachricht tippen könnte
Was stünde drin, und wie viel davon hätte mit Futter zu tun?
Tippfehler sind bei Pfoten ausdrücklich erlaubt.

engage: sofa, nickerchen, welpe
Welche Hausregel hielt am kürzesten?
„Nicht aufs Sofa“ übersteht selten die erste Woche. Kurz danach fällt meist „niemals ins Bett“.
Wer hat bei [dir|Ihnen|euch] zuerst nachgegeben?

story: zuhause, hund, katze
Der Schlüssel ist noch nicht im Schloss
Und schon wartet jemand hinter der Tür, für den diese Heimkehr das Ereignis des Tages ist.
Auch wenn Katzen natürlich rein zufällig gerade im Flur saßen.

soft_sell: beratung, betreuung
Jedes Tier hat seine Eigenheiten
[Erzähl|Erzählen Sie|Erzählt] <mir|uns> von [deinem|Ihrem|eurem] Tier und davon, was es gerade braucht. <Ich überlege|Wir überlegen> gern mit.
Fotos sind nie Pflicht und immer willkommen.
`),
  },
  parenting: {
    name: 'Familienleben',
    synonyms: splitList(`
familie, familienleben, familienalltag, familienblog, eltern, elternsein, elternblog, erziehung,
mama, papa, mamablog, mamabloggerin, papablog, papablogger, mamaleben, elterncoach, elternberatung,
leben mit kindern`),
    topics: splitList(`
Spielen, Abendritual, Familienzeit, Kleinkind, Baby, Spielzeug, Basteln, Kita, Spielplatz, Vorlesen`),
    hashtags: {
      large: ['familienleben', 'lebenmitkindern', 'familie', 'familienalltag', 'elternsein'],
      medium: ['elternleben', 'eltern', 'kinder', 'alltagmitkindern', 'familienzeit'],
      small: [
        'elternalltag',
        'elternschaft',
        'familienblog',
        'familienglück',
        'echtesfamilienleben',
      ],
    },
    angles: parseAngles(`
teach: kleinkind, mitbestimmung
Roter oder blauer Becher?
Eine kleine Wahl lässt Kinder mitbestimmen, ohne dass gleich der ganze Plan zur Debatte steht.
Zwei Möglichkeiten reichen, und beide sollten für [dich|Sie|euch] in Ordnung sein.

teach: spielplatz, übergänge
Vom Spielplatz nach Hause, mit weniger Tränen
„Noch fünf Minuten“ sagt kleinen Kindern wenig. „Noch zweimal rutschen“ können sie mitzählen.
Hilfreich ist auch ein Ausblick auf das, was danach kommt.

teach: kleinkind, kommunikation
Sagen, was das Kind tun soll
„Die Füße bleiben auf dem Boden“ lässt sich leichter umsetzen als „nicht klettern“.
Am besten kommt es aus der Nähe an, auf Augenhöhe und in wenigen Worten.

teach: kita, morgenroutine
Ein Bilderplan übernimmt den Morgen
Anziehen, Frühstück, Zähne, Schuhe: Jeder Schritt bekommt ein Bild und hängt auf Kinderhöhe.
Statt alles fünfmal zu sagen, genügt dann oft die Frage, was als Nächstes dran ist.

teach: spielzeug, spielen
Weniger Spielzeug, mehr Spiel
Ein Teil wandert für ein paar Wochen in den Keller und wird danach begrüßt wie neu.
Außerdem liegt nachts weniger herum, auf das man treten kann.

engage: kindermund, kleinkind
Welches Kinderwort ist in der Familie geblieben?
Die Kinder sagen es längst richtig, nur die Erwachsenen reden noch immer vom „Schlafizug“.
Welches ist es bei [dir|Ihnen|euch]? Gern mit Übersetzung.

engage: abendritual, schlafen
Die beste Ausrede, um nicht schlafen zu müssen?
Plötzlicher Durst ist ein Klassiker. Die dringende Frage, wie Fische eigentlich schlafen, auch.
Was wurde bei [dir|Ihnen|euch] schon vorgetragen?

engage: vorlesen, bilderbuch
Welches Bilderbuch [kannst du|können Sie|könnt ihr] auswendig?
Gemeint ist das eine, bei dem jede übersprungene Seite sofort reklamiert wird.
Steht es noch im Regal, oder ist es auf rätselhafte Weise verschwunden?

story: familienzeit, ausflug
Die großen Momente kündigen sich selten an
Da plant man einen ganzen Ausflug, und erzählt wird hinterher von dem Stock, der am Parkplatz lag.
Eigentlich beruhigend. Dabei zu sein war schon das meiste.

soft_sell: alltag, austausch
Wo hakt es im Familienalltag gerade?
Ob morgens, am Esstisch oder beim Einschlafen: <Ich höre|Wir hören> gern zu und <denke|denken> mit.
Einen erhobenen Zeigefinger gibt es hier nicht.
`),
  },
  travel: {
    name: 'Reisen',
    synonyms: splitList(`
reisen, reise, reiseblog, reiseblogger, reisebloggerin, reisebüro, reiseberater, reiseberaterin,
reiseberatung, reiseveranstalter, reiseplanung, urlaub, tourismus, travel, travelblog, backpacking,
weltreise, städtereisen`),
    topics: splitList(`
Strand, Städtetrip, Berge, Roadtrip, Sonnenuntergang, Hotel, Koffer, Altstadt, Meer, Aussicht`),
    hashtags: {
      large: ['reisen', 'unterwegs', 'reise', 'reiseblog', 'urlaubsreif'],
      medium: ['fernweh', 'reiselust', 'reisefieber', 'reiseliebe', 'weltentdecken'],
      small: ['aufreisen', 'reisealltag', 'reisemomente', 'reisegeschichten', 'unterwegssein'],
    },
    angles: parseAngles(`
teach: koffer, packen, flug
Packen, als käme der Koffer einen Tag später
Wechselwäsche, Ladekabel und alles Unverzichtbare gehören ins Handgepäck.
[Mach|Machen Sie|Macht] außerdem ein Foto vom Koffer. Das hilft am Schalter mehr als „schwarz, mit Rollen“.

teach: altstadt, städtetrip
Die Sehenswürdigkeit gibt es vor dem Frühstück
Frühmorgens ist das Licht weich, die Gassen sind leer und die Reisebusse noch unterwegs.
Wenn es voll wird, [sitzt du|sitzen Sie|sitzt ihr] längst beim Kaffee.

teach: reiseplanung, route
Ein großer Programmpunkt pro Tag genügt
Der Rest bleibt frei für die Seitenstraße, das lange Mittagessen und den Tipp von nebenan.
Ein paar Ideen in der Nähe dürfen als Reserve auf der Karte warten.

teach: roadtrip, karte, berge
Gut vorbereitet ins Funkloch
Karte, Tickets und Wörterbuch lassen sich schon zu Hause aufs Handy laden.
Die Adresse der ersten Unterkunft gehört zusätzlich auf einen Zettel. Der braucht keinen Akku.

teach: essen, restaurant
Für das bessere Essen noch etwas weitergehen
Ein paar Straßen hinter dem Hauptplatz werden die Karten kürzer, und an den Tischen sitzen Einheimische.
Ist es um sechs noch leer, muss das nichts heißen. Vielerorts isst man einfach später.

engage: reiseziel, aussicht
Wohin [würdest du|würden Sie|würdet ihr] sofort wieder fahren?
Die Welt ist groß, und trotzdem gibt es meist diesen einen Ort, der nicht lockerlässt.
Was wäre dort das Erste nach der Ankunft?

engage: meer, strand, berge, hotel
Meer oder Berge?
Eine Woche, ein Fenster, eine Aussicht. Worauf [möchtest du|möchten Sie|möchtet ihr] morgens schauen?
Die Dächer einer Großstadt werden als Sonderwunsch akzeptiert.

engage: packen, koffer
Wann wird bei [dir|Ihnen|euch] gepackt?
Eine Woche vorher mit Liste oder am Vorabend mit viel Optimismus?
Und was bleibt trotzdem jedes Mal zu Hause liegen?

story: morgen, ankunft
Der erste Morgen an einem fremden Ort
Das Licht ist anders, die Straße klingt anders, und selbst Brotkaufen wird zum Erlebnis.
Oft bleibt genau das länger im Kopf als jede Sehenswürdigkeit.

soft_sell: urlaub, reiseplanung
Die nächste Reise ist noch ein Tagtraum?
[Schreib|Schreiben Sie|Schreibt] <mir|uns>, wie viel Zeit da ist und wie ein perfekter Urlaubstag aussieht. Ideen <habe ich|haben wir> genug.
Ein Ziel muss dafür noch gar nicht feststehen.
`),
  },
  realEstate: {
    name: 'Immobilien',
    synonyms: splitList(`
immobilien, immobilie, immobilienmakler, immobilienmaklerin, makler, maklerin, maklerbüro,
immobilienbüro, immobilienberater, immobilienberaterin, immobilienberatung, immobilienvermittlung,
immobilienverkauf, immobilienagentur, hausverkauf, real estate`),
    topics: splitList(`
Haus, Wohnung, Besichtigung, Schlüsselübergabe, Grundriss, Küche, Garten, Altbau, Neubau, Umzug`),
    hashtags: {
      large: ['immobilien', 'wohnen', 'immobilie', 'immobilienbranche', 'immobilienmarkt'],
      medium: ['immobilienmakler', 'zuhause', 'immobilienwelt', 'immobilienberatung', 'makler'],
      small: [
        'wohnraum',
        'makleralltag',
        'immobilienalltag',
        'immobilienbüro',
        'immobilienvermittlung',
      ],
    },
    angles: parseAngles(`
teach: haus, besichtigung, lage
Das Haus gefällt? Dann noch einmal hinfahren
Im Berufsverkehr, am späten Abend und am Sonntagmorgen zeigt dieselbe Straße ganz verschiedene Seiten.
[Geh|Gehen Sie|Geht] ein Stück zu Fuß und [teste|testen Sie|testet] gleich den Weg zur Arbeit.

teach: exposé, verkauf, küche
Vor den Fotos die Flächen frei räumen
Vorhänge auf, Alltagskram in den Schrank. Wer ein Exposé ansieht, möchte den Raum erkennen.
Ein Probefoto mit dem Handy zeigt, was man selbst seit Jahren übersieht.

teach: besichtigung, wohnung, altbau
Genau hinsehen bei allem, was bleibt
Tapeten und Böden lassen sich tauschen. Lage, Tageslicht und Geräusche gibt es zum Schlüssel dazu.
An braunen Fliesen sollte eine gute Wohnung jedenfalls nicht scheitern.

teach: grundriss, möbel
Der Zollstock ist ehrlicher als das Weitwinkel
Auf Fotos wirken Räume oft größer. [Zeichne deine|Zeichnen Sie Ihre|Zeichnet eure] größten Möbel maßstabsgetreu in den Grundriss ein.
Auch Türen und Treppenhaus zählen. Irgendwie muss das Sofa ja hinein.

teach: umzug, kartons
Ein Karton wird zuerst ausgepackt
Hinein gehören Ladekabel, Tassen, Handtücher, Toilettenpapier und eine Lampe. Beim Umzug fährt er vorne mit.
Nur die Schere zum Öffnen sollte woanders liegen.

engage: küche, balkon, wohnung
Größere Küche oder größerer Balkon?
Gleiche Straße, gleicher Preis, und es geht nur eins von beiden. Welche Wohnung [nimmst du|nehmen Sie|nehmt ihr]?
Spannend wird es, wenn zu Hause jemand anders antwortet.

engage: altbau, neubau
Altbau oder Neubau?
Knarrende Dielen und hohe Decken treten an gegen Fußbodenheizung und gerade Wände.
Was sagt [dein|Ihr|euer] Herz, und was sagt die Vernunft?

engage: wohnung, umzug
Wie war [deine|Ihre|eure] erste eigene Wohnung?
Winzige Küche, klemmende Tür und das erste Abendessen auf einem Umzugskarton?
Irgendetwas daran vermisst man ja trotzdem.

story: schlüsselübergabe, schlüssel
Ein Schlüssel wiegt fast nichts
Und doch enden bei der Übergabe für die einen viele Jahre, während für die anderen alles anfängt.
Nach all dem Papierkram ist das der Moment, der bleibt.

soft_sell: verkauf, kauf, beratung
Ein Umzug ist bisher nur so ein Gedanke?
Zum Fragen muss noch nichts entschieden sein. <Ich erkläre|Wir erklären> gern, welche Schritte anstehen würden.
Ein frühes Gespräch macht vieles überschaubarer.
`),
  },
  marketing: {
    name: 'Marketing',
    synonyms: splitList(`
marketing, online marketing, online-marketing, onlinemarketing, marketingagentur, werbeagentur,
marketingberatung, marketingberater, marketingberaterin, social media, social media manager,
social media managerin, content marketing, texter, texterin, copywriting, branding, markenberatung,
werbung`),
    topics: splitList(`
Redaktionsplan, Branding, Website, Newsletter, Strategie, Kennzahlen, Kampagne, Workshop,
Schreibtisch, Texte`),
    hashtags: {
      large: ['marketing', 'kommunikation', 'marketingbranche', 'business', 'werbung'],
      medium: [
        'onlinemarketing',
        'digitalmarketing',
        'sichtbarkeit',
        'marketingstrategie',
        'selbstständigkeit',
      ],
      small: [
        'marketingalltag',
        'sichtbarwerden',
        'marketingberatung',
        'marketingdeutschland',
        'markenkommunikation',
      ],
    },
    angles: parseAngles(`
teach: texte, bewertungen, überschrift
Die besten Texte hat die Kundschaft schon geschrieben
In Bewertungen und E-Mails steht, mit welchen Worten Menschen ihr Problem wirklich beschreiben.
Genau diese Worte gehören in [deine|Ihre|eure] Überschrift.

teach: website, startseite
Besteht [deine|Ihre|eure] Startseite den Sekundentest?
[Zeig|Zeigen Sie|Zeigt] sie kurz einer fremden Person und [frag|fragen Sie|fragt] danach, was dort für wen angeboten wird.
Kommt ein Zögern, ist zuerst die Überschrift dran. Das Design kann warten.

teach: newsletter, kampagne
Eine Botschaft, ein nächster Schritt
Wer gleichzeitig lesen, buchen, antworten und abonnieren soll, tut am Ende meist gar nichts.
Also vor dem Schreiben das Ziel festlegen und alles streichen, was nicht dorthin führt.

teach: redaktionsplan, content, ideen
Keine Ideen? Ab in den Postausgang
Jede Frage, die [du|Sie|ihr] schon zweimal beantwortet [hast|haben|habt], ist ein fast fertiger Beitrag.
Die Frage wird zum Einstieg, die Antwort zum ersten Entwurf.

teach: kennzahlen, strategie, kampagne
Die Kennzahl kommt vor der Kampagne
Anfragen, Buchungen oder Verkäufe: Was als Erfolg gilt, sollte vor dem Start feststehen.
Sonst wird hinterher einfach die Kurve gefeiert, die zufällig nach oben zeigt.

engage: werbung, jingle
Welcher Werbejingle sitzt bis heute?
Das Passwort von letzter Woche ist weg, aber die Werbung aus der Kindheit läuft noch Wort für Wort.
Eine Zeile genügt. Mal sehen, wer die Marke errät.

engage: texte, floskeln
Welche Floskel darf in Rente gehen?
„Ganzheitlich“ und „innovativ“ haben wirklich lange genug gearbeitet. Welches Wort [nominierst du|nominieren Sie|nominiert ihr]?
Sonderpunkte gibt es für eine Übersetzung in normales Deutsch.

engage: branding, marke
Was hat [dich|Sie|euch] zuletzt von einer Marke überzeugt?
Ein Tipp aus dem Freundeskreis, eine Bewertung oder eine Anzeige mit sehr viel Ausdauer?
<Mich|Uns> interessiert auch, wie lange es bis zum Kauf gedauert hat.

story: texte, schreibtisch
Der kürzeste Satz dauert oft am längsten
Hinter sechs klaren Wörtern steckt meist eine ganze Seite durchgestrichener Geistesblitze.
Wenn es endlich selbstverständlich klingt, ist es fertig.

soft_sell: positionierung, strategie
Das eigene Angebot in einem Satz?
Von innen ist das erstaunlich schwer. [Schreib|Schreiben Sie|Schreibt] <mir|uns>, wo es hakt, und <ich schaue|wir schauen> von außen darauf.
Die lange, umständliche Fassung ist ein guter Anfang.
`),
  },
  books: {
    name: 'Bücher und Lesen',
    synonyms: splitList(`
bücher, buch, lesen, bücher und lesen, buchhandlung, buchladen, buchhändler, buchhändlerin,
buchblog, buchblogger, buchbloggerin, bookstagram, booktok, buchclub, lesekreis, bibliothek,
bücherei, literatur, antiquariat`),
    topics: splitList(`
Bücher, Bücherregal, Roman, Krimi, Bücherstapel, Leseecke, Lesekreis, Taschenbuch, Gedichte,
Buchcover`),
    hashtags: {
      large: ['bücher', 'lesen', 'bookstagram', 'literatur', 'bookstagramgermany'],
      medium: ['buchliebe', 'lesezeit', 'bücherwurm', 'bücherliebe', 'leseliebe'],
      small: ['lesemomente', 'leseglück', 'lebenmitbüchern', 'lesefreude', 'büchermenschen'],
    },
    angles: parseAngles(`
teach: leseflaute, roman
Gegen die Leseflaute hilft ein dünnes Buch
Eine Novelle, Kurzgeschichten oder ein altes Lieblingsbuch: Etwas zu beenden bringt den Schwung zurück.
Der Wälzer auf dem Nachttisch nimmt das nicht persönlich.

teach: stöbern, buchcover, taschenbuch
Zum Probelesen in der Mitte aufschlagen
Am Anfang wird am meisten gefeilt. Eine zufällige Seite zeigt den Ton, der einen stundenlang begleiten wird.
Wer aus Versehen umblättert, hat die Antwort.

teach: bücherregal, einband
Der Buchrücken sagt danke
Bücher fasst man zum Herausnehmen in der Mitte an. Wer oben mit dem Finger zieht, reißt den Einband ein.
Am liebsten stehen sie aufrecht, nicht zu eng und ohne direkte Sonne.

teach: lesekreis, buchclub
Eine bessere Frage für den Lesekreis
Statt „Wie war es?“ lieber fragen, an welcher Stelle sich die Meinung über eine Figur geändert hat.
Bringen dann noch alle eine markierte Passage mit, läuft das Gespräch von allein.

teach: gedichte, lyrik
Gedichte wollen laut gelesen werden
Dabei geben die Satzzeichen die Pausen vor. Nicht jedes Zeilenende verlangt einen Halt.
Einmal für den Klang lesen, einmal für den Sinn. Alles verstehen muss niemand.

engage: roman, krimi, bücher
Noch einmal zum ersten Mal lesen
Bei welchem Buch [würdest du|würden Sie|würdet ihr] gern jede Wendung vergessen, um es ganz neu zu erleben?
Bitte ohne Spoiler. Jemand hier hat es noch vor sich.

engage: lesezeichen, taschenbuch
Lesezeichen, Kassenbon oder Eselsohr?
Und dann gibt es noch die Mutigen, die sich einfach die Seitenzahl merken wollen.
Was steckt gerade in [deinem|Ihrem|eurem] Buch?

engage: bücherstapel, bücherregal
Wie hoch ist [dein|Ihr|euer] Stapel ungelesener Bücher?
Und hat er jemals verhindert, dass noch eins dazukommt?
Gesucht wird außerdem der Titel, der schon am längsten wartet.

story: leseecke, roman
Die Minute nach der letzten Seite
Das Buch ist zu, das Zimmer ist dasselbe, und man selbst ist noch nicht ganz zurück.
Sofort das nächste anzufangen, wäre fast unhöflich.

soft_sell: buchtipp, empfehlung
Was als Nächstes lesen?
[Nenn|Nennen Sie|Nennt] <mir|uns> [dein|Ihr|euer] letztes Lieblingsbuch und die aktuelle Leselaune. <Ich empfehle|Wir empfehlen> gern etwas.
Auch ein abgebrochenes Buch ist ein guter Hinweis.
`),
  },
};
