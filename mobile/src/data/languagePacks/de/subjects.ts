import type { SubjectGroup } from '../../../domain/writing/subjects';
import { parseSubjects } from '../parseSubjects';
import { splitList } from '../splitList';

export const subjectGroups: SubjectGroup[] = [
  {
    nicheIds: ['bakery', 'cafe', 'restaurant', 'cooking'],
    tradeCues: splitList(
      'catering*, *feinkost*, food*, hofladen, *hof, eis*, schoko*, bar, kneipe, hotel*, imbiss',
    ),
    subjects: parseSubjects(`
Sauerteig, Sauerteigbrot, Anstellgut
Sauerteig lässt sich nicht hetzen
Kruste oder Krume: Was ist das Beste am Sauerteigbrot?
Eine dicke Scheibe, Butter, Salz. Mehr braucht es nicht.
Mehl, Wasser, Zeit. Ein bisschen Zauberei bleibt es trotzdem.
Erst ausgekühlt anschneiden, sonst klebt die Krume.

Brot, Dinkelbrot, Roggenbrot, Bauernbrot, Vollkornbrot, Walnussbrot, Baguette
Nichts geht über frisches Brot
Knust, Kanten, Scherzl: Wie heißt das Endstück bei [dir|Ihnen|euch]?
Mit gutem Brot ist das Abendessen schon gerettet.
Am Duft von warmem Brot riecht man sich nie satt.
Brot wird im Kühlschrank schneller altbacken. Lieber einfrieren.

Brötchen, Semmel, Sonntagsbrötchen, Dinkelbrötchen
Ein guter Grund zum Aufstehen
Obere oder untere Hälfte?
Damit darf das Frühstück ruhig länger dauern.
Das Rascheln der Bäckertüte klingt nach Wochenende.
Vom Vortag? Kurz anfeuchten und ab in den heißen Ofen.

Brezel, Brezn, Breze, Laugenstange
Laugengebäck geht immer
Mit Butter oder pur?
Passt in eine Hand und in jede Pause.
Erst die Lauge bringt Farbe und Glanz.
Laugengebäck nie in Plastik lagern, das Salz zieht Wasser.

Croissant, Schokocroissant, Plunder
Jeden Krümel wert
Schicht für Schicht zupfen oder direkt reinbeißen?
Ein Kaffee dazu, und der Morgen ist gerettet.
Falten, kühlen, wieder falten: Jede Schicht braucht Geduld.
Ein paar Minuten im Ofen machen Plunderteig wieder knusprig.

Zimtschnecke, Franzbrötchen
Hier riecht es nach Zimt
Erst der Rand oder gleich die weiche Mitte?
Weich, süß und sehr schwer zu teilen.
Zimt riecht man, lange bevor man das Blech sieht.
Unter Folie aufwärmen, dann trocknet nichts aus.

Kuchen, Käsekuchen, Apfelkuchen, Erdbeerkuchen, Zwetschgenkuchen, Pflaumenkuchen, Rhabarberkuchen, Schokokuchen, Cheesecake
Für Kuchen ist immer Platz
Die wichtigste Kuchenfrage: mit oder ohne Sahne?
Ein ganz normaler Nachmittag ist Anlass genug.
Der schönste Moment ist das erste Stück auf dem Teller.
Gekühlter Kuchen schmeckt besser, wenn er kurz draußen stand.

Torte, Hochzeitstorte, Geburtstagstorte, Motivtorte
Fast zu schade zum Anschneiden
Fruchtig oder schokoladig: Was gehört in die perfekte Torte?
Mit einer Torte wird aus einem Tag ein Fest.
Wenn die Torte kommt, drehen sich alle um.
Mit einem heiß abgespülten Messer gelingen saubere Stücke.

Keks, Cookie, Brownie, Muffin, Krapfen, Donut, Macaron, Cupcake
Zeit für etwas Süßes
Dazu Kaffee, Tee oder kalte Milch?
Einmal für jetzt, einmal für später: ein vernünftiger Plan.
Etwas Süßes hat schon manchen Nachmittag gerettet.
Gebäck erst ausgekühlt verpacken, sonst weicht es durch.

Plätzchen, Stollen, Christstollen, Lebkuchen, Vanillekipferl
So schmeckt der Advent
Welches Gebäck darf im Advent nie fehlen?
Kerze an, Tee dazu, fertig ist der Nachmittag.
Dieser Duft holt sofort die Kindheit zurück.
Jede Sorte getrennt lagern, sonst mischen sich die Aromen.

Waffel, Pfannkuchen, Pancake, Crêpe, Kaiserschmarrn
Süß geht auch als Hauptgericht
Apfelmus, Kirschen oder nur Puderzucker?
Warm und süß: So schmeckt ein freier Tag.
Sobald der Teig zischt, stehen alle in der Küche.
Den Teig nur kurz rühren, sonst wird er zäh.

Kaffee, Espresso, Filterkaffee, Röstung, Kaffeebohne
Erst mal Kaffee
Schwarz, mit Milch oder mit Zucker?
Eine gute Tasse ist die kürzeste Auszeit der Welt.
Frisch gemahlen riecht der Tag gleich besser.
Bohnen dunkel lagern und erst kurz vor dem Brühen mahlen.

Cappuccino, Flat White, Latte Art, Milchschaum, Latte Macchiato, Spice Latte
Glück mit Milchschaum
Hafer oder Kuh: Welche Milch kommt in die Tasse?
Beide Hände an die Tasse, der Rest kann warten.
Guten Milchschaum hört man, bevor man ihn sieht.
Kalte Milch lässt sich am besten aufschäumen.

Eiskaffee, Cold Brew, Iced Latte
Kaffee kann auch kalt
Kalter Kaffee: nur im Sommer oder das ganze Jahr?
Kaffeepause und Abkühlung in einem Glas.
Ein beschlagenes Glas sieht sofort nach Urlaub aus.
Eiswürfel aus Kaffee verwässern nichts.

Tee, Chai, Matcha
Abwarten und Tee trinken
Welcher Tee geht bei [dir|Ihnen|euch] immer?
Eine Tasse lang muss mal gar nichts erledigt werden.
Die Pause beginnt schon beim Aufgießen.
Tee nimmt Gerüche an, also luftdicht lagern.

Frühstück, Brunch, Frühstücksbuffet, Frühstückskarte, Sonntagsbrunch
Frühstück darf ruhig dauern
Süß oder herzhaft: Womit geht es los?
Dafür lohnt sich das Aufstehen.
Die besten Gespräche beginnen beim zweiten Kaffee.
Käse früh aus dem Kühlschrank nehmen, dann hat er mehr Aroma.

Eis, Eissorte, Spaghettieis, Sorbet, Eisbecher
Ein Eis geht immer
Fruchtig oder cremig: Welche Sorte gewinnt?
Schlechte Laune schmilzt dabei gleich mit.
Vor der Eistheke werden alle wieder Kinder.
Leicht angetaut schmeckt Eis intensiver.

Pizza, Pizzen, Flammkuchen, Pinsa
Heiß, knusprig, schnell weg
Mit den Händen oder mit Besteck?
Ein Stück abgeben? Kann man, muss man nicht.
Am heißen Ofen zählt jede Sekunde.
Weniger Belag heißt knusprigerer Boden.

Pasta, Nudel, Spaghetti, Tagliatelle, Ravioli, Gnocchi, Carbonara
Heute ist ein Tag für Pasta
Welche Soße ist unschlagbar?
Ein Teller Pasta, und die Welt ist wieder in Ordnung.
Die richtige Menge Nudeln bleibt ein ewiges Rätsel.
Eine Kelle Kochwasser macht die Soße sämig.

Suppe, Kürbissuppe, Linsensuppe, Kartoffelsuppe, Eintopf
Glück zum Löffeln
Welche Suppe schmeckt nach Zuhause?
Ein dampfender Teller, ein Stück Brot, fertig.
Wenn der große Topf köchelt, wird es gemütlich.
Schmeckt die Suppe flach, fehlt oft ein Spritzer Säure.

Burger, Döner, Sandwich, Wrap, Taco
Servietten bereithalten
Scharf oder lieber mild?
Beide Hände, großer Biss, gute Laune.
Elegant hat das noch niemand gegessen.
Soße erst zum Schluss dazu, dann weicht nichts durch.

Schnitzel, Cordon bleu, Backhendl
Goldbraun ist die schönste Farbe
Pommes, Bratkartoffeln oder Kartoffelsalat dazu?
Manche Klassiker muss man nicht neu erfinden.
Mehl, Ei, Brösel: Die Finger werden immer mitpaniert.
Die Brösel nur leicht andrücken, dann wird die Panade locker.

Gans, Gänseessen, Martinsgans, Schweinebraten, Sauerbraten, Roulade, Gulasch
Herzhaft, mit reichlich Soße
Klöße, Spätzle oder Kartoffeln dazu?
Ein Essen, nach dem man gern noch sitzen bleibt.
Eine gute Soße lässt sich nicht beschleunigen.
Den Bratensatz immer loskochen, dort steckt der Geschmack.

Spargel, Spargelzeit, Spargelkarte, Spargelsaison
Ein Hoch auf den Spargel
Hollandaise oder zerlassene Butter?
Die Saison ist jedes Jahr schneller vorbei als gedacht.
Spargelzeit heißt: schälen, schälen, schälen.
Frische Stangen quietschen, wenn man sie aneinanderreibt.

Kürbis, Kürbisse, Hokkaido, Kürbisbrot
So schmeckt der Herbst
Kürbis: lieber süß oder herzhaft?
Da dürfen die Tage ruhig kürzer werden.
Mit dem ersten Kürbis fängt der Herbst richtig an.
Beim Hokkaido kann die Schale dranbleiben.

Erdbeere, Himbeere, Heidelbeere, Beere
So schmeckt der Sommer
Welche Beere ist die beste?
Auf diesen Geschmack freut man sich das ganze Jahr.
Ein paar Beeren verschwinden immer schon vorher.
Beeren erst kurz vor dem Essen waschen.

Praline, Schokolade
Schokolade fragt nicht nach Gründen
Zartbitter, Vollmilch oder weiß?
Zum Verschenken. Oder eben doch zum Behalten.
Bei Schokolade entscheidet jedes Grad.
Schokolade mag es kühl und trocken, aber nicht eiskalt.`),
  },
  {
    nicheIds: ['restaurant', 'cafe'],
    tradeCues: splitList(
      '*wein*, winzer*, vinothek, *bar, kneipe, *brau*, *bier*, getränke*, hotel*',
    ),
    subjects: parseSubjects(`
Wein, Weinprobe, Riesling, Rotwein, Weißwein, Grauburgunder, Spätburgunder, Weinlese
Jeder Wein erzählt sein Jahr
Rot, weiß oder rosé?
Fehlt nur noch die passende Gesellschaft.
In jedem Glas steckt ein ganzes Jahr im Weinberg.
Eiskalt verliert Wein sein Aroma. Im Glas kurz warten lohnt sich.

Bier, Pils, Bockbier, Festbier, Biergarten
Ein Grund zum Anstoßen
Pils, Helles oder Weizen?
So darf der Feierabend anfangen.
Am Biertisch bleibt niemand lange fremd.
Das Glas kalt ausspülen, dann gelingt die Krone.

Cocktail, Spritz, Aperitif, Gin
Der Abend kann kommen
Süß, sauer oder bitter: Was kommt ins Glas?
Ein Anlass zum Anstoßen findet sich immer.
Klirrende Eiswürfel klingen nach Feierabend.
Viel Eis im Glas hält den Drink länger kalt.`),
  },
  {
    nicheIds: ['restaurant', 'cooking'],
    tradeCues: splitList('*metzger*, fleisch*, grill*, imbiss, hofladen, food*'),
    subjects: parseSubjects(`
Bratwurst, Steak, Grillfleisch, Grillpaket, Grillabend
Da kommt Grilllaune auf
Kohle oder Gas?
Fehlen nur noch Salat und gute Gesellschaft.
Sobald es brutzelt, stehen alle drumherum.
Mit der Zange wenden statt mit der Gabel.

Wurst, Schinken, Salami, Leberkäse, Brotzeit
Zeit für eine Brotzeit
Senf, Meerrettich oder Gurke dazu?
Manchmal muss es einfach herzhaft sein.
Die Scheibe auf die Hand vergisst kein Kind.
Am Stück bleibt Wurst länger frisch als geschnitten.`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('*imker*, *honig*, biene*, hofladen'),
    subjects: parseSubjects(`
Honig, Blütenhonig, Waldhonig, Sommerhonig, Rapshonig, Frühtracht, Honigernte
Honig ist Landschaft im Glas
Cremig oder flüssig?
Ein Butterbrot, ein Löffel Honig, ein guter Morgen.
Keine Ernte schmeckt wie die andere.
Fester Honig wird im lauwarmen Wasserbad wieder weich.

Biene, Bienenvolk, Völker, Wabe, Schwarm
Neues von den Bienen
Was [wolltest du|wollten Sie|wolltet ihr] über Bienen schon immer wissen?
Wer Bienen kennt, sieht jede Blüte mit anderen Augen.
Am Flugloch könnte man stundenlang zuschauen.
Ungefüllte Blüten bieten Bienen mehr Nahrung als gefüllte.`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('*hof, hofladen, landwirt*, bioladen, *käse*, *feinkost*, gemüse*'),
    subjects: parseSubjects(`
Kartoffel, Gemüse, Gemüsekiste, Möhre
Vom Acker auf den Teller
Ofen, Pfanne oder Topf: Wo landet Gemüse am liebsten?
Mit guten Zutaten kocht es sich fast von allein.
Auf dem Feld hat das Wetter das letzte Wort.
Knollen und Wurzeln mögen es kühl und dunkel.`),
  },
  {
    nicheIds: ['fitness'],
    tradeCues: splitList('*sport*, physio*, box*, lauf*'),
    subjects: parseSubjects(`
Kniebeuge, Kreuzheben, Bankdrücken, Krafttraining, Muskelaufbau, Kettlebell
Kraft kommt Satz für Satz
Welche Übung ist Liebe, welche nur Pflicht?
Stark muss man nicht sein, um anzufangen.
Die letzte Wiederholung dauert immer am längsten.
Gewichte notieren, dann wird Fortschritt sichtbar.

Klimmzug, Liegestütz
Jede Wiederholung zählt
Lieber ziehen oder drücken?
Die erste saubere Wiederholung vergisst man nicht.
Wochenlang geht nichts, und plötzlich geht es doch.
Langsames Ablassen ist ein guter Einstieg.

Lauftreff, Joggen, Marathon, Halbmarathon, Lauftraining
Kilometer für Kilometer
Laufen mit Musik, Podcast oder in Stille?
Der schwerste Schritt ist der vor die Tür.
Der erste Kilometer fühlt sich selten gut an.
Locker ist das Tempo, solange man noch reden kann.

Bootcamp, HIIT, Zirkeltraining, Workout, Spinning
Der Schweinehund hat heute frei
Lieber morgens oder abends trainieren?
Das Gefühl danach ist jede Minute wert.
Nirgends dauert eine Minute so lange wie im Training.
Saubere Ausführung geht vor Tempo.

Probetraining, Personal Training, Trainingsplan
Training beginnt mit einem Termin
Welches Trainingsziel steht als Nächstes an?
Niemand muss erst fit werden, um anzufangen.
Alle Profis hatten mal ein erstes Training.
Feste Trainingstage halten länger als gute Vorsätze.`),
  },
  {
    nicheIds: ['yoga', 'fitness'],
    tradeCues: splitList('physio*, *massage*, wellness*, *praxis, achtsam*'),
    subjects: parseSubjects(`
Yoga, Yogakurs, Yogastunde, Vinyasa, Hatha, Sonnengruß
Zeit für die Matte
Welche Haltung darf in keiner Stunde fehlen?
Für Yoga muss niemand an die Zehen kommen.
Auf der Matte ist kein Tag wie der andere.
Stockt der Atem, darf die Haltung leichter werden.

Yin Yoga, Yoga Nidra, Savasana
Heute darf es langsam sein
Was ist schwerer: stillhalten oder abschalten?
Einmal nichts leisten müssen, nur da sein.
Die Stille am Ende der Stunde hat etwas Besonderes.
Eine Decke bereitlegen, in Ruhe kühlt man schnell aus.

Meditation, Atemübung, Achtsamkeit, Breathwork
Einmal tief durchatmen
Wann passt Stille besser: morgens oder abends?
Ein paar Minuten, in denen niemand etwas will.
Abschweifen und zurückkommen: Genau das ist die Übung.
Lieber täglich kurz üben als selten lang.

Pilates, Pilateskurs, Reformer
Pilates sieht nur leicht aus
Welche Übung brennt am meisten?
Kleine Bewegungen, volle Konzentration.
Irgendwann zittern Muskeln, die man gar nicht kannte.
Langsam und genau bringt mehr als schnell und oft.

Retreat, Yogaretreat, Yoga Retreat
Einmal raus aus dem Alltag
Auszeit lieber am Meer oder in den Bergen?
Schon die Vorfreude ist eine kleine Pause.
Irgendwann schaut niemand mehr auf die Uhr.
Den Tag nach der Rückkehr am besten frei halten.`),
  },
  {
    nicheIds: ['beauty'],
    tradeCues: splitList('nagel*, nail*, wimper*, *massage*, wellness*, fußpflege'),
    subjects: parseSubjects(`
Nägel, Herbstnägel, Sommernägel, Gelnägel, Maniküre, Nailart, Shellac, Nageldesign
Gute Laune bis in die Fingerspitzen
Nude, Rot oder etwas Mutiges?
Die eigenen Hände sieht man schließlich den ganzen Tag.
Das Schwerste ist jedes Mal die Farbwahl.
Täglich etwas Öl hält die Nagelhaut geschmeidig.

Wimper, Wimpernlifting, Wimpernverlängerung, Lash
Was für ein Augenaufschlag
Wimpern lieber natürlich oder dramatisch?
Schöne Wimpern machen den Morgen im Bad kürzer.
Bei Wimpern zählt jeder Millimeter.
Um die Augen lieber tupfen als reiben.

Augenbraue, Browlifting, Brow, Microblading
Brauen rahmen das Gesicht
Brauen lieber buschig oder klar definiert?
Kleine Veränderung, ganz neuer Ausdruck.
Brauen sind Schwestern, keine Zwillinge.
Vor dem Termin am besten nicht selbst zupfen.

Gesichtsbehandlung, Facial, Hautpflege, Serum, Peeling, Microneedling
Zeit für die Haut
Welcher Pflegeschritt fällt nie aus?
Pflege ist auch ein Moment nur für sich.
Keine Haut ist wie die andere.
Neue Produkte einzeln testen, dann zeigt sich, was passt.

Make-up, Lippenstift, Brautstyling
Make-up darf Spaß machen
Lieber die Augen oder die Lippen betonen?
Manchmal reicht etwas Farbe für ein neues Gefühl.
Das Beste ist der erste Blick in den Spiegel.
Farben immer bei Tageslicht prüfen.

Massage, Rückenmassage, Hot Stone
Schultern runter, Augen zu
Massage lieber sanft oder kräftig?
Einfach liegen und für nichts zuständig sein.
Wie hoch die Schultern saßen, merkt man erst danach.
Nach der Massage etwas Ruhe einplanen.`),
  },
  {
    nicheIds: ['hair'],
    tradeCues: splitList('barb*'),
    subjects: parseSubjects(`
Balayage, Strähne, Blond, Haarfarbe, Glossing, Kupfer
Farbe verändert alles
Lieber warme oder kühle Töne?
Manchmal fehlt zum neuen Gefühl nur eine Nuance.
Die Farbe zeigt sich erst beim Föhnen so richtig.
Lauwarm waschen, dann hält der Ton länger.

Bob, Pony, Haarschnitt, Pixie, Curtain Bangs, Stufenschnitt
Der Schnitt macht den Look
Nur die Spitzen oder gleich richtig ab?
Mit frischem Schnitt geht man anders aus der Tür.
Der erste Schnitt ist immer der spannendste.
Ein Foto erklärt den Wunsch besser als viele Worte.

Locke, Naturlocken, Dauerwelle, Lockenschnitt
Locken haben ihren eigenen Kopf
Diffusor oder Lufttrocknen?
Schwung im Haar macht einfach gute Laune.
Keine Locke fällt wie die andere.
Locken nur feucht und mit Conditioner entwirren.

Bart, Fade, Rasur, Bartpflege
Auf die Kontur kommt es an
Vollbart, Stoppeln oder glatt?
Saubere Konturen sieht man sofort.
Hier entscheiden Millimeter.
Konturen lieber öfter auffrischen als selten retten.

Brautfrisur, Hochsteckfrisur, Flechtfrisur
Eine Frisur für große Tage
Offen, geflochten oder hochgesteckt?
Wenn die Haare sitzen, ist der Kopf frei zum Feiern.
Es stecken immer mehr Nadeln drin, als man denkt.
Zum Termin ein Oberteil mit Knöpfen tragen.`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('tanz*, ballett*'),
    subjects: parseSubjects(`
Tanzkurs, Salsa, Discofox, Hochzeitstanz, Ballett, Tango, Hip-Hop
Ab auf die Tanzfläche
Bei welchem Lied bleibt kein Fuß still?
Zwei linke Füße sind ein prima Anfang.
Irgendwann hört man auf zu zählen und tanzt einfach.
Bei schneller Musik helfen kleinere Schritte.`),
  },
  {
    nicheIds: ['fashion'],
    tradeCues: splitList('*schneider*, second*, vintage*'),
    subjects: parseSubjects(`
Kleid, Kleider, Sommerkleid, Sommerkleider, Leinenkleid, Leinenkleider
Ein Kleid, und das Outfit steht
Mini, Midi oder Maxi?
Der Anlass findet sich dann schon.
Das richtige Kleid erkennt man am Lächeln im Spiegel.
Bei der Anprobe auch mal hinsetzen.

Pullover, Pulli, Strickjacke, Cardigan, Strickpullover
Zeit zum Einkuscheln
Oversized oder lieber schmal?
Damit darf es draußen ruhig kühler werden.
Bei Strick entscheiden die Hände vor den Augen.
Strick liegend trocknen, dann bleibt er in Form.

Jeans, Hose, Denim
Sitzt die Hose, sitzt der Tag
Weit, gerade oder eng?
Eine gute Hose trägt das halbe Outfit.
Die Zahl im Etikett sagt erstaunlich wenig.
Auf links waschen schont die Farbe.

Kollektion, Herbstkollektion, Sommerkollektion, Frühjahrskollektion, Outfit
Frischer Wind im Kleiderschrank
Welche Farbe fehlt noch im Schrank?
Vielleicht ist das nächste Lieblingsteil dabei.
Die besten Kombinationen entstehen beim Ausprobieren.
Ein neues Teil sollte zu drei alten passen.`),
  },
  {
    nicheIds: ['fashion', 'handmade'],
    tradeCues: splitList('*schmuck*, goldschmied*, leder*'),
    subjects: parseSubjects(`
Ohrring, Kette, Armband, Armbänder, Ring, Schmuck, Ehering, Trauring
Schmuck sagt viel ohne Worte
Gold oder Silber?
Kleine Stücke werden oft zu den treuesten Begleitern.
An Schmuck hängt fast immer eine Erinnerung.
Erst Parfum und Creme, dann den Schmuck.

Tasche, Rucksack, Handtasche, Bauchtasche
Platz für das halbe Leben
Was muss immer mit in die Tasche?
Was jeden Tag mitkommt, darf auch schön sein.
Der Schlüssel liegt trotzdem immer ganz unten.
Ausgestopft gelagert behalten Taschen ihre Form.`),
  },
  {
    nicheIds: ['handmade'],
    tradeCues: splitList('*töpfer*, *keramik*, kerze*, seife*, näh*, woll*, stoff*'),
    subjects: parseSubjects(`
Tasse, Becher, Schale, Vase, Keramik, Glasur, Teller
Keramik für jeden Tag
Glasur lieber matt oder glänzend?
Schöne Dinge sind zum Benutzen da.
Beim Öffnen des Brennofens klopft jedes Mal das Herz.
Keramik mag keine plötzlichen Temperaturwechsel.

Töpferkurs, Töpfern, Drehscheibe
Hände in den Ton
Tasse, Schale oder Vase: Was wäre das erste Stück?
Mit Ton an den Fingern bleibt das Handy in der Tasche.
Der Ton hat oft seine eigenen Pläne.
Langsames Trocknen beugt Rissen vor.

Kerze, Duftkerze, Sojakerze, Bienenwachskerze
Kerze an, Alltag aus
Kerzen lieber mit oder ohne Duft?
Ein Streichholz, und der Raum ist ein anderer.
Wachs lässt sich beim Abkühlen nicht drängeln.
Ein kurzer Docht rußt weniger.

Seife, Naturseife, Lavendelseife, Olivenseife
Ein Stück Luxus am Waschbecken
Blumig, frisch oder ganz ohne Duft?
So wird Händewaschen zur kleinen Pause.
Seife braucht vor allem eins: Zeit.
Seife hält länger, wenn sie abtropfen kann.

Wolle, Stricken, Häkeln, Mütze, Schal, Socke
Masche für Masche
Naturtöne oder richtig bunt?
Handarbeit fühlt sich einfach anders an.
Nur noch eine Reihe. Und dann noch eine.
Wolle kühl waschen und liegend trocknen.`),
  },
  {
    nicheIds: ['art'],
    tradeCues: splitList('grafik*, galerie'),
    subjects: parseSubjects(`
Aquarell, Aquarellkurs
Das Wasser malt mit
Zarte Töne oder kräftige Farben?
Aquarell bringt Leichtigkeit in den Tag.
Das Schwerste ist, rechtzeitig aufzuhören.
Immer von hell nach dunkel arbeiten.

Gemälde, Leinwand, Acryl, Ölbild, Acrylbild, Bild, Bilder
Am Anfang war die Fläche leer
Wohin wandert der Blick zuerst?
Ein Bild verändert einen ganzen Raum.
Fast jedes Bild hat eine Phase, in der nichts stimmt.
Bilder nicht in die pralle Sonne hängen.

Print, Kunstdruck, Linolschnitt, Poster, Postkarte
Kunst auf Papier
Mit Rahmen oder einfach so an die Wand?
Irgendwo ist immer noch ein Stück Wand frei.
Auf Papier wirkt ein Motiv noch einmal ganz anders.
Ein Passepartout gibt kleinen Motiven Raum.

Skizze, Skizzenbuch, Zeichnung, Illustration, Porträt
Alles beginnt mit einem Strich
Welches Detail fällt zuerst auf?
Von Hand entsteht, was keine Kamera sieht.
Das leere Blatt ist jedes Mal die größte Hürde.
Im Spiegel fallen schiefe Proportionen sofort auf.`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('tattoo*, tätow*'),
    subjects: parseSubjects(`
Tattoo, Fineline, Flash, Wannado, Cover-up, Motiv
Kunst, die unter die Haut geht
Welche Stelle wäre als Nächstes dran?
Manche Ideen wollen einfach bleiben.
Der erste Blick in den Spiegel ist jedes Mal besonders.
Ausgeschlafen und satt zum Termin kommen.`),
  },
  {
    nicheIds: ['photography'],
    tradeCues: splitList('video*'),
    subjects: parseSubjects(`
Hochzeit, Brautpaar, Hochzeitsreportage, Paarshooting
Liebe in Bildern
Lieber gestellt oder mitten aus dem Moment?
Der Tag vergeht, die Bilder bleiben.
Die besten Bilder entstehen zwischen den Posen.
Für Paarfotos Zeit im Abendlicht einplanen.

Familienshooting, Familienfoto, Babybauch, Newborn, Babybauchshooting
Diese Zeit kommt nicht wieder
Wie alt ist das letzte Foto, auf dem alle drauf sind?
Solche Bilder werden mit jedem Jahr wertvoller.
Das Lieblingsbild ist selten das geplante.
Outfits farblich abstimmen, aber nicht gleich anziehen.

Porträt, Portrait, Bewerbungsfoto, Businessfoto, Shooting, Minishooting
Bitte recht natürlich
Lieber vor oder hinter der Kamera?
Fotogen ist, wer sich wohlfühlt.
Nach ein paar Minuten ist die Kamera vergessen.
Ruhige Kleidung lenkt den Blick aufs Gesicht.`),
  },
  {
    nicheIds: ['photography', 'travel'],
    tradeCues: splitList('outdoor*, wander*'),
    subjects: parseSubjects(`
Sonnenuntergang, Sonnenaufgang, goldene Stunde
Großes Kino am Himmel
Sonnenaufgang oder Sonnenuntergang?
Für so ein Licht lohnt sich jeder Umweg.
Ein paar Minuten, dann ist alles wieder anders.
Auf den Himmel belichten, dann bleiben die Farben satt.`),
  },
  {
    nicheIds: ['books'],
    tradeCues: splitList('verlag, bibliothek'),
    subjects: parseSubjects(`
Krimi, Thriller
Nur noch ein Kapitel
Miträtseln oder überraschen lassen?
Für den Abend besser nichts anderes vornehmen.
Verdächtig sind irgendwann alle.
Bei Reihen lohnt sich der Start mit dem ersten Fall.

Roman, Fantasy, Lieblingsbuch, Buchtipp, Neuerscheinung
Nachschub für den Lesestapel
Welches Buch liegt gerade auf dem Nachttisch?
Für ein Buch ist im Regal immer noch Platz.
Manche Figuren bleiben lange nach der letzten Seite.
Die erste Seite verrät mehr als der Klappentext.

Lesung, Buchclub, Lesekreis
Bücher bringen Menschen zusammen
Über welches Buch könnte man ewig reden?
Gemeinsam werden Geschichten noch größer.
Zwei Menschen lesen nie dasselbe Buch.
Fragen vorher notieren, sonst fallen sie erst daheim ein.`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('*musik*, *band, gitarre*, klavier*, gesang*, chor, dj, sänger*'),
    subjects: parseSubjects(`
Konzert, Auftritt, Gig
Live klingt alles anders
Welches Konzert bleibt unvergessen?
Das kann keine Playlist ersetzen.
Kurz vor dem ersten Ton kribbelt es immer.
In der Raummitte ist der Klang oft am besten.

Song, Single, Album
Kopfhörer auf
Was zählt mehr: Text oder Melodie?
In der Playlist ist bestimmt noch Platz.
Ein paar Minuten Musik, unzählige Stunden Arbeit.
Neue Musik einmal ganz ohne Ablenkung hören.

Gitarre, Klavier, Schlagzeug, Geige, Klavierunterricht, Gitarrenunterricht
Musik zum Selbermachen
Welches Lied müsste man spielen können?
Für ein Instrument ist es nie zu spät.
Plötzlich sitzt die Stelle, die ewig gehakt hat.
Schwere Stellen erst ganz langsam üben.`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('*podcast*'),
    subjects: parseSubjects(`
Folge, Episode, Podcastfolge
Etwas auf die Ohren
Podcasts lieber unterwegs oder beim Aufräumen?
Damit wird der Arbeitsweg gleich kürzer.
Die besten Sätze fallen oft, wenn das Mikro aus ist.
Vorher herunterladen, dann stört kein Funkloch.`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('gam*, *stream*, *spiele*'),
    subjects: parseSubjects(`
Stream, Livestream, Spieleabend, Turnier, Brettspiel
Nur noch eine Runde
Welches Spiel geht immer?
Gemeinsam macht jede Runde mehr Spaß.
Die letzte Runde ist nie die letzte.
Nach einer Pechsträhne hilft eine kurze Pause.`),
  },
  {
    nicheIds: ['travel'],
    tradeCues: splitList('ferien*, hotel*, pension, camping*, outdoor*, wander*'),
    subjects: parseSubjects(`
Wandern, Wanderung, Gipfel, Berge, Hüttentour
Draußen wartet die Aussicht
Was ist das Beste: Weg, Aussicht oder Einkehr?
Schuhe schnüren, der Rest ergibt sich.
Nirgends schmeckt ein Butterbrot besser als unterwegs.
Früh starten und vorher das Wetter prüfen.

Strand, Meer, Ostsee, Nordsee
Einmal Meer, bitte
Ins Wasser oder lieber am Ufer entlang?
Salz in der Luft, und der Alltag ist weit weg.
Der erste Blick aufs Wasser wirkt jedes Mal.
Früh am Morgen ist der Strand am leersten.

Camping, Roadtrip, Wohnmobil, Camper, Van
Der Weg gehört zum Urlaub
Was muss unterwegs immer mit?
Tür auf, und der Urlaub ist schon da.
Der erste Kaffee draußen ist der beste.
Den Schlafplatz noch bei Tageslicht ansteuern.

Ferienwohnung, Ferienhaus, Doppelzimmer
Reif für einen Tapetenwechsel?
Im Urlaub ausschlafen oder früh los?
Koffer abstellen, durchatmen, ankommen.
Urlaub beginnt, wenn der Schlüssel sich dreht.
Außerhalb der Ferien ist es meist ruhiger.`),
  },
  {
    nicheIds: ['interior'],
    tradeCues: splitList('*tischler*, *schreiner*, maler*, möbel*, raumausstatt*, holz*, fliese*'),
    subjects: parseSubjects(`
Wohnzimmer, Sofa, Sessel, Leseecke
Ein Platz zum Bleiben
Wo ist zu Hause der Lieblingsplatz?
Feierabend braucht einen guten Ort.
Manchmal ändert ein einziges Möbelstück alles.
Mehrere kleine Lampen wirken wohnlicher als eine große.

Wandfarbe, Tapete, Anstrich
Neue Wand, neuer Raum
Wände lieber hell oder mutig?
Für ein neues Zuhause muss man nicht umziehen.
Nach der ersten Bahn gibt es kein Zurück.
Muster morgens und abends an der Wand ansehen.

Esstisch, Massivholz, Eiche, Nussbaum
Holz hat Charakter
Helles oder dunkles Holz?
Holz wird mit den Jahren nur schöner.
Keine Maserung gibt es zweimal.
Holz nur nebelfeucht wischen.

Regal, Einbauschrank, Stauraum, Garderobe
Endlich hat alles seinen Platz
Offen zeigen oder hinter Türen verstecken?
Ordnung fällt leichter, wenn der Platz stimmt.
Am Ende zählt jeder Zentimeter.
Was täglich gebraucht wird, gehört auf Griffhöhe.`),
  },
  {
    nicheIds: ['plants'],
    tradeCues: splitList('florist*, blumen*, *gärtner*, garten*'),
    subjects: parseSubjects(`
Monstera, Zimmerpflanze, Efeutute, Ableger, Philodendron, Orchidee
Eine Pflanze geht noch
Wie viele Pflanzen sind zu viele?
Auf der Fensterbank findet sich immer ein Platz.
Jedes neue Blatt ist ein kleines Ereignis.
Nach dem Gießen das Wasser aus dem Übertopf kippen.

Strauß, Blumenstrauß, Tulpe, Pfingstrose, Dahlie, Ranunkel, Brautstrauß, Schnittblume
Blumen sagen es am schönsten
Welche Blume ist die schönste von allen?
Ein paar Blüten, und der Tag sieht anders aus.
Jede Jahreszeit bringt ihre eigenen Farben mit.
Für die Vase frisch anschneiden und oft das Wasser wechseln.

Kranz, Adventskranz, Türkranz, Herbstkranz
Eine runde Sache
Kränze lieber schlicht oder üppig?
Ein Kranz holt die Jahreszeit nach Hause.
Beim Binden wächst ein Kranz Zweig für Zweig.
Fern der Heizung bleibt ein Kranz länger schön.

Tomate, Hochbeet, Kräuter, Jungpflanze, Aussaat
Selbst geerntet schmeckt es besser
Was darf im Beet nie fehlen?
Für die eigene Ernte reicht schon ein Balkon.
Der erste Gang am Morgen führt zu den Pflanzen.
Morgens gießen, und zwar direkt an der Wurzel.

Staude, Hecke, Rasen, Vorgarten, Gartengestaltung
Ein Garten ist nie fertig
Garten lieber wild oder ordentlich?
Das schönste Zimmer liegt draußen.
Im Garten bestimmt das Wetter den Plan.
Lieber selten und gründlich wässern als täglich kurz.`),
  },
  {
    nicheIds: ['pets'],
    tradeCues: splitList('hunde*, tier*, katze*'),
    subjects: parseSubjects(`
Welpe, Welpenkurs, Welpenstunde, Welpengruppe
Kleine Pfoten, große Abenteuer
Was fiel den Milchzähnen als Erstes zum Opfer?
Die Welpenzeit ist schneller vorbei als gedacht.
Eben noch Vollgas, jetzt im Tiefschlaf.
Kurz üben und aufhören, solange es gut läuft.

Leine, Leinenführigkeit, Rückruf, Hundetraining
Hund und Mensch lernen zusammen
Was lenkt draußen am meisten ab?
Entspannte Spaziergänge kann man üben.
Zu Hause klappt es natürlich immer.
Neues erst ohne Ablenkung üben.

Fell, Fellpflege, Fellwechsel, Unterwolle
Wellness fürs Fell
Bürste: geliebt oder gefürchtet?
Gepflegtes Fell krault sich doppelt so gern.
Was da zusammenkommt, reicht für ein zweites Tier.
Hinter den Ohren verfilzt Fell besonders schnell.

Katze, Kater, Kitten
Hier hat die Katze das Sagen
Schmusetiger oder Diva: Wer wohnt bei [dir|Ihnen|euch]?
Mit Schnurren klingt ein Zuhause gleich anders.
Der Karton ist immer spannender als der Inhalt.
Viele Katzen trinken lieber abseits vom Futter.`),
  },
  {
    nicheIds: ['parenting'],
    tradeCues: splitList('hebamme*, kita, tagesmutter'),
    subjects: parseSubjects(`
Babyschlaf, Mittagsschlaf, Einschlafbegleitung, Abendritual
Schlaf, das große Elternthema
Welches Ritual gehört zum Einschlafen dazu?
Jede Familie darf ihren eigenen Rhythmus finden.
Kaum schläft das Kind, knarrt der Boden.
Ein fester Ablauf gibt Kindern Orientierung.

Brotdose, Beikost, Familienessen
Kleine Esser, strenge Jury
Was wird gerade geliebt, was verschmäht?
Essen mit Kindern darf einfach sein.
Gestern Lieblingsessen, heute völlig undenkbar.
Neues ohne Druck immer wieder anbieten.

Eingewöhnung, Einschulung, Kitastart
Ein großer Schritt für kleine Füße
Wer ist aufgeregter: Kind oder Eltern?
Gut begleitet fällt jeder Anfang leichter.
Loslassen üben dabei auch die Großen.
Ein kurzes Abschiedsritual gibt Halt.`),
  },
  {
    nicheIds: ['realEstate'],
    tradeCues: splitList('hausverwaltung'),
    subjects: parseSubjects(`
Wohnung, Eigentumswohnung, Altbauwohnung, Zimmerwohnung
Vier Wände mit Möglichkeiten
Was zählt mehr: Lage, Licht oder Schnitt?
In Gedanken stehen die Möbel schnell am Platz.
Ob es passt, spürt man oft schon im Flur.
Die Gegend auch abends einmal ablaufen.

Einfamilienhaus, Reihenhaus, Doppelhaushälfte, Hauskauf, Bungalow
Aus einem Haus wird ein Zuhause
Großer Garten oder große Küche?
Ein Haus ist immer auch ein neues Kapitel.
Jedes Haus bringt seine Geschichte mit.
Die Kaufnebenkosten von Anfang an einrechnen.`),
  },
  {
    nicheIds: ['marketing'],
    tradeCues: splitList('*design*, *agentur*, text*, *berat*, *coach*'),
    subjects: parseSubjects(`
Website, Webseite, Homepage, SEO
Die Website ist der erste Eindruck
Was nervt auf Websites am meisten?
Eine gute Website arbeitet auch nach Feierabend.
Die kürzesten Texte brauchen am längsten.
Jede Seite zuerst auf dem Handy prüfen.

Logo, Branding, Positionierung
Eine Marke braucht Klarheit
Welche Marke erkennt man sofort?
Wer klar auftritt, muss weniger erklären.
Die meiste Arbeit steckt im Weglassen.
Erst die Zielgruppe klären, dann die Farben.

Newsletter, Content, Redaktionsplan, Social Media
Gute Inhalte sind kein Zufall
Was fehlt öfter: Ideen oder Zeit?
Mit einem Plan wird Sichtbarkeit leichter.
Die besten Ideen kommen selten am Schreibtisch.
Jede Kundenfrage ist ein mögliches Thema.

Coaching, Erstgespräch, Mentoring
Klarheit beginnt im Gespräch
Welcher Rat hat wirklich weitergeholfen?
Von außen sieht man oft, was innen untergeht.
Manchmal bewegt eine Frage mehr als jede Antwort.
Vor dem Gespräch die wichtigste Frage notieren.`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('steuer*, buchhalt*, finanz*'),
    subjects: parseSubjects(`
Steuererklärung, Beleg, Buchhaltung
Papierkram, nur ohne Panik
Ordner, App oder Schuhkarton?
Erledigt fühlt sich besser an als aufgeschoben.
Ein Beleg fehlt immer.
Kassenbons gleich scannen, Thermopapier verblasst.`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('*reinigung*, putz*, haushalt*'),
    subjects: parseSubjects(`
Fenster, Fensterreinigung, Glasreinigung
Endlich wieder Durchblick
Fensterputzen: entspannend oder Strafe?
Klare Scheiben machen jeden Raum heller.
Die Sonne findet jeden Streifen.
Nicht bei praller Sonne putzen, sonst gibt es Schlieren.

Grundreinigung, Frühjahrsputz, Büroreinigung, Endreinigung
Sauber ist ein gutes Gefühl
Welche Ecke wird am längsten aufgeschoben?
Tür auf, und alles ist schon erledigt.
Gute Arbeit erkennt man in den Ecken.
Immer von oben nach unten putzen.`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('sanitär*, heizung*, klempner*, installat*, shk, fliese*'),
    subjects: parseSubjects(`
Heizung, Wärmepumpe, Heizungswartung, Heizkörper
Hauptsache, es wird warm
Ab wann läuft bei [dir|Ihnen|euch] die Heizung?
Die beste Heizung ist die, an die man nie denken muss.
An die Heizung denken alle am ersten kalten Tag.
Gluckert der Heizkörper, hilft oft Entlüften.

Bad, Badezimmer, Dusche, Badsanierung
Im Bad beginnt der Tag
Dusche oder Wanne?
Über ein schönes Bad freut man sich jeden Morgen.
Die meiste Arbeit verschwindet hinter den Fliesen.
Abziehen nach dem Duschen beugt Kalk vor.`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('kfz*, auto*, reifen*'),
    subjects: parseSubjects(`
Reifenwechsel, Winterreifen, Sommerreifen, Reifen, Räderwechsel
Alles steht auf vier Reifen
Früh wechseln oder auf den letzten Drücker?
Mit den richtigen Reifen fährt es sich entspannter.
Kaum kippt das Wetter, klingelt das Telefon.
Den Luftdruck am kalten Reifen prüfen.

Inspektion, TÜV, Ölwechsel, Bremse
Damit das Auto weiter mitspielt
Wie viele Kilometer stehen auf dem Tacho?
Lieber kurz in die Werkstatt als lange an den Straßenrand.
In der Werkstatt ist das Geräusch natürlich weg.
Neue Geräusche lieber früh prüfen lassen.`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('*fahrrad*, *bike*, rad*, zweirad*'),
    subjects: parseSubjects(`
Fahrrad, Rad, Bike, Rennrad, Lastenrad
Ab aufs Rad
Nur bei Sonne oder bei jedem Wetter im Sattel?
Wenn alles rundläuft, macht jeder Weg mehr Spaß.
Nichts klingt so gut wie eine leise Kette.
Die Kette erst säubern, dann ölen.`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('*nachhilfe*, lern*, sprach*, *lehrer*'),
    subjects: parseSubjects(`
Nachhilfe, Mathe, Abi, Abitur, Prüfung, Vokabel
Lernen geht Schritt für Schritt
Welches Fach war der Endgegner?
Manchmal fehlt nur eine andere Erklärung.
Das Schönste ist der Moment, in dem es klick macht.
Sich selbst abfragen bringt mehr als nochmal lesen.`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('fahrschul*, fahrlehr*'),
    subjects: parseSubjects(`
Führerschein, Fahrstunde, Theoriekurs, Intensivkurs
Nächster Halt: Führerschein
Wohin soll die erste eigene Fahrt gehen?
Einfach losfahren können ist ein großes Stück Freiheit.
Abgewürgt haben alle schon mal.
Theorie lieber täglich kurz üben als am Stück.`),
  },
];
