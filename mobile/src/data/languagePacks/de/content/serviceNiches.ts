import type { Niche } from '../../../../domain/writing/nicheContent';
import { parseAngles } from '../../parseAngles';

export const serviceNiches = {
  travel: {
    name: 'Reisen',
    synonyms: [
      'reisen',
      'reise',
      'reiseblog',
      'reiseblogger',
      'reisebloggerin',
      'reisebüro',
      'reiseberater',
      'reiseberaterin',
      'reiseberatung',
      'reiseveranstalter',
      'reiseplanung',
      'urlaub',
      'tourismus',
      'travel',
      'travelblog',
      'backpacking',
      'weltreise',
      'städtereisen',
    ],
    topics: [
      'Strand',
      'Städtetrip',
      'Berge',
      'Roadtrip',
      'Sonnenuntergang',
      'Hotel',
      'Koffer',
      'Altstadt',
      'Meer',
      'Aussicht',
    ],
    hashtags: {
      large: ['reisen', 'unterwegs', 'fernweh', 'reiselust', 'reisefieber'],
      medium: [
        'reisetipps',
        'reiseinspiration',
        'reisenmachtglücklich',
        'weltentdecken',
        'reiseliebe',
      ],
      small: ['reiseplanung', 'reiseideen', 'reisemomente', 'reisegeschichten', 'unterwegssein'],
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
    synonyms: [
      'immobilien',
      'immobilie',
      'immobilienmakler',
      'immobilienmaklerin',
      'makler',
      'maklerin',
      'maklerbüro',
      'immobilienbüro',
      'immobilienberater',
      'immobilienberaterin',
      'immobilienberatung',
      'immobilienvermittlung',
      'immobilienverkauf',
      'immobilienagentur',
      'hausverkauf',
      'real estate',
    ],
    topics: [
      'Haus',
      'Wohnung',
      'Besichtigung',
      'Schlüsselübergabe',
      'Grundriss',
      'Küche',
      'Garten',
      'Altbau',
      'Neubau',
      'Umzug',
    ],
    hashtags: {
      large: ['immobilien', 'wohnen', 'immobilie', 'eigenheim', 'traumhaus'],
      medium: [
        'immobilienkauf',
        'immobilienwelt',
        'immobilienmarkt',
        'traumimmobilie',
        'neueszuhause',
      ],
      small: [
        'wohnraum',
        'wohnimmobilien',
        'immobilienbranche',
        'immobiliensuche',
        'zuhausefinden',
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
    synonyms: [
      'marketing',
      'online marketing',
      'online-marketing',
      'onlinemarketing',
      'marketingagentur',
      'werbeagentur',
      'marketingberatung',
      'marketingberater',
      'marketingberaterin',
      'social media',
      'social media manager',
      'social media managerin',
      'content marketing',
      'texter',
      'texterin',
      'copywriting',
      'branding',
      'markenberatung',
      'werbung',
    ],
    topics: [
      'Redaktionsplan',
      'Branding',
      'Website',
      'Newsletter',
      'Strategie',
      'Kennzahlen',
      'Kampagne',
      'Workshop',
      'Schreibtisch',
      'Texte',
    ],
    hashtags: {
      large: ['marketing', 'onlinemarketing', 'digitalmarketing', 'branding', 'werbung'],
      medium: [
        'marketingtipps',
        'marketingstrategie',
        'sichtbarkeit',
        'markenaufbau',
        'kundengewinnung',
      ],
      small: [
        'marketingwissen',
        'marketingideen',
        'markenbotschaft',
        'marketingalltag',
        'marketingimpulse',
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
    synonyms: [
      'bücher',
      'buch',
      'lesen',
      'bücher und lesen',
      'buchhandlung',
      'buchladen',
      'buchhändler',
      'buchhändlerin',
      'buchblog',
      'buchblogger',
      'buchbloggerin',
      'bookstagram',
      'booktok',
      'buchclub',
      'lesekreis',
      'bibliothek',
      'bücherei',
      'literatur',
      'antiquariat',
    ],
    topics: [
      'Bücher',
      'Bücherregal',
      'Roman',
      'Krimi',
      'Bücherstapel',
      'Leseecke',
      'Lesekreis',
      'Taschenbuch',
      'Gedichte',
      'Buchcover',
    ],
    hashtags: {
      large: ['bücher', 'lesen', 'bookstagram', 'bücherliebe', 'bookstagramgermany'],
      medium: ['buchliebe', 'lesezeit', 'bücherwurm', 'lesenmachtglücklich', 'leseliebe'],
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
} satisfies Record<string, Niche>;
