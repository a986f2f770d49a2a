import type { SubjectGroup } from '../../../../domain/writing/subjects';
import { parseSubjects } from '../../parseSubjects';
import { splitList } from '../../splitList';

export const foodSubjects: SubjectGroup[] = [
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
];
