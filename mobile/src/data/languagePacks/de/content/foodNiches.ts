import type { Niche } from '../../../../domain/writing/nicheContent';
import { parseAngles } from '../../parseAngles';

export const foodNiches = {
  bakery: {
    name: 'Bäckerei',
    synonyms: [
      'bäckerei',
      'bäcker',
      'bäckerin',
      'bäckermeister',
      'bäckermeisterin',
      'backstube',
      'backen',
      'backwaren',
      'backblog',
      'handwerksbäckerei',
      'konditorei',
      'konditor',
      'konditorin',
      'patisserie',
      'brot',
      'sauerteig',
      'kuchen',
      'gebäck',
      'bakery',
    ],
    topics: [
      'Brot',
      'Brötchen',
      'Sauerteig',
      'Kuchen',
      'Torte',
      'Brezeln',
      'Croissants',
      'Teig',
      'Zimtschnecken',
      'Plätzchen',
    ],
    hashtags: {
      large: ['bäckerei', 'backen', 'backenmachtglücklich', 'backenistliebe', 'backliebe'],
      medium: ['backstube', 'bäckerhandwerk', 'frischgebacken', 'gebäck', 'ofenfrisch'],
      small: ['ausderbackstube', 'backhandwerk', 'backkunst', 'backfreude', 'frischausdemofen'],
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
    synonyms: [
      'café',
      'cafe',
      'kaffee',
      'kaffeehaus',
      'kaffeebar',
      'espressobar',
      'barista',
      'kaffeerösterei',
      'rösterei',
      'kaffeeröster',
      'kaffeerösterin',
      'coffee shop',
      'kaffeemobil',
      'frühstückscafé',
      'specialty coffee',
      'cafébesitzer',
      'cafébesitzerin',
    ],
    topics: [
      'Kaffee',
      'Cappuccino',
      'Espresso',
      'Latte Art',
      'Eiskaffee',
      'Kaffeebohnen',
      'Tee',
      'Frühstück',
      'Kuchen',
      'Flat White',
    ],
    hashtags: {
      large: ['café', 'kaffee', 'kaffeeliebe', 'kaffeezeit', 'kaffeepause'],
      medium: ['kaffeegenuss', 'kaffeekultur', 'kaffeelust', 'kaffeetrinken', 'lieblingscafé'],
      small: ['kaffeemomente', 'caféliebe', 'cafézeit', 'kaffeeduft', 'zeitfürkaffee'],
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
    synonyms: [
      'restaurant',
      'gastronomie',
      'gastro',
      'gastronom',
      'gastronomin',
      'gasthaus',
      'gasthof',
      'gaststätte',
      'wirtshaus',
      'wirt',
      'wirtin',
      'bistro',
      'pizzeria',
      'trattoria',
      'köchin',
      'küchenchef',
      'küchenchefin',
      'fine dining',
    ],
    topics: [
      'Abendessen',
      'Mittagstisch',
      'Dessert',
      'Speisekarte',
      'Pasta',
      'Pizza',
      'Schnitzel',
      'Salat',
      'Küche',
      'Vorspeise',
    ],
    hashtags: {
      large: ['restaurant', 'gastronomie', 'genuss', 'gutesessen', 'kulinarik'],
      medium: ['essengehen', 'restauranttipp', 'gastfreundschaft', 'genussmomente', 'frischeküche'],
      small: [
        'restaurantbesuch',
        'lieblingsrestaurant',
        'zutisch',
        'gastroliebe',
        'gemeinsamgeniessen',
      ],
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
    synonyms: [
      'kochen',
      'rezepte',
      'kochen und rezepte',
      'foodblog',
      'foodblogger',
      'foodbloggerin',
      'food',
      'foodie',
      'hobbykoch',
      'hobbyköchin',
      'kochblog',
      'kochkurse',
      'kochschule',
      'meal prep',
      'familienküche',
      'rezeptentwicklung',
      'hausmannskost',
    ],
    topics: [
      'Pasta',
      'Suppe',
      'Salat',
      'Ofengemüse',
      'Curry',
      'Auflauf',
      'Kartoffeln',
      'Kräuter',
      'Abendessen',
      'Zutaten',
    ],
    hashtags: {
      large: ['kochen', 'rezepte', 'selbstgekocht', 'kochenmachtspass', 'rezeptideen'],
      medium: ['frischgekocht', 'kochenmitliebe', 'kochideen', 'einfachkochen', 'selberkochen'],
      small: ['alltagsküche', 'küchentipps', 'kochinspiration', 'ausderküche', 'zuhausekochen'],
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
} satisfies Record<string, Niche>;
