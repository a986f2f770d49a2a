import { parseSubjectGroups } from '../parseSubjects';

export const subjectGroups = parseSubjectGroups(`
# bakery, cafe, restaurant, cooking | catering*, *feinkost*, food*, hofladen, *hof, eis*, schoko*, bar, kneipe, hotel*, imbiss

Sauerteig, Sauerteigbrot, Anstellgut
Sauerteig lässt sich nicht hetzen
Kruste oder Krume: Was ist das Beste am Sauerteigbrot?
Eine dicke Scheibe, Butter, Salz. Mehr braucht es nicht.
Mehl, Wasser, Zeit. Ein bisschen Zauberei bleibt es trotzdem.
Erst ausgekühlt anschneiden, sonst klebt die Krume.

Brot, Dinkelbrot, Roggenbrot, Bauernbrot, Vollkornbrot, Walnussbrot, Baguette, Focaccia, Ciabatta, Mischbrot, Krustenbrot
Nichts geht über frisches Brot
Knust, Kanten, Scherzl: Wie heißt das Endstück bei [dir|Ihnen|euch]?
Mit gutem Brot ist das Abendessen schon gerettet.
Vom Duft nach warmem Brot bekommt man nie genug.
Brot wird im Kühlschrank schneller altbacken. Lieber einfrieren.

Brötchen, Semmel, Sonntagsbrötchen, Dinkelbrötchen
Ein guter Grund zum Aufstehen
Obere oder untere Brötchenhälfte?
Damit darf das Frühstück ruhig länger dauern.
Das Rascheln der Bäckertüte klingt nach Wochenende.
Vom Vortag? Kurz anfeuchten und ab in den heißen Ofen.

Brezel, Brezn, Breze, Laugenstange
Laugengebäck geht immer
Laugengebäck mit Butter oder pur?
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

Kuchen, Käsekuchen, Apfelkuchen, Erdbeerkuchen, Zwetschgenkuchen, Pflaumenkuchen, Rhabarberkuchen, Schokokuchen, Cheesecake, Tarte, Butterkuchen, Streuselkuchen, Bienenstich, Karottenkuchen, Bananenbrot, Apfelstrudel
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

Keks, Cookie, Brownie, Muffin, Krapfen, Donut, Macaron, Cupcake, Quarkbällchen, Nussecke, Kekse, Cookies, Brownies, Muffins, Macarons, Cupcakes
Zeit für etwas Süßes
Was passt am besten dazu: Kaffee, Tee oder Milch?
Etwas Süßes hat man sich immer verdient.
Etwas Süßes hat schon manchen Nachmittag gerettet.
Gebäck erst ausgekühlt verpacken, sonst weicht es durch.

Plätzchen, Stollen, Christstollen, Lebkuchen, Vanillekipferl
So schmeckt der Advent
Welches Gebäck darf im Advent nie fehlen?
Kerze an, Tee dazu, fertig ist der Nachmittag.
Dieser Duft holt sofort die Kindheit zurück.
Jede Sorte getrennt lagern, sonst mischen sich die Aromen.

Waffel, Pfannkuchen, Pancake, Crêpe, Kaiserschmarrn, Pancakes, Crêpes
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
Der erste Schluck durch den Schaum ist der beste.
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
Lieber mit den Händen essen oder mit Besteck?
Ein Stück abgeben? Kann man, muss man nicht.
Am heißen Ofen zählt jede Sekunde.
Weniger Belag heißt knusprigerer Boden.

Pasta, Nudel, Spaghetti, Tagliatelle, Ravioli, Gnocchi, Carbonara, Lasagne, Bolognese
Pasta geht immer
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

Burger, Döner, Sandwich, Wrap, Taco, Gemüsedöner, Falafel, Sandwiches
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
Jetzt wird es herzhaft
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
Lieber als Suppe oder aus dem Ofen?
Da dürfen die Tage ruhig kürzer werden.
Mit dem ersten Kürbis fängt der Herbst richtig an.
Beim Hokkaido kann die Schale dranbleiben.

Erdbeere, Himbeere, Heidelbeere, Beere
So schmeckt der Sommer
Lieber pur oder auf dem Kuchen?
Auf diesen Geschmack freut man sich das ganze Jahr.
Ein paar Beeren verschwinden immer schon vorher.
Beeren erst kurz vor dem Essen waschen.

Salat, Bowl
Bunt schmeckt besser
Welches Dressing ist das beste?
Frisch, bunt und gut für die Laune.
Das Auge isst hier eindeutig mit.
Das Dressing erst kurz vor dem Essen dazugeben.

Sushi, Ramen, Gyoza, Pho
Stäbchen bereit?
Stäbchen oder doch lieber Besteck?
Eine kleine Reise, ganz ohne Koffer.
Die meiste Arbeit steckt in der Vorbereitung.
Erst probieren, dann nachwürzen.

Käse, Burrata, Bergkäse
Käse geht immer
Käse lieber mild oder kräftig?
Gutes Brot dazu, mehr braucht es nicht.
Erstaunlich, was aus Milch alles wird.
Zimmerwarm hat Käse mehr Aroma.

Mittagstisch, Wochenkarte, Tagesgericht
Was gibt’s zu essen?
Welches Gericht geht immer?
Die eigene Küche darf mal kalt bleiben.
Beim Essen hat der Tag kurz Pause.
Ohne Bildschirm schmeckt es besser.

Meal Prep, Vorkochen
Einmal kochen, öfter essen
Was lässt sich am besten vorkochen?
Kühlschrank auf, Essen fertig.
Ein Deckel fehlt immer.
Soßen getrennt verpacken.

Praline, Schokolade
Schokolade geht immer
Zartbitter, Vollmilch oder weiß?
Zum Verschenken. Oder eben doch zum Behalten.
Bei Schokolade entscheidet jedes Grad.
Schokolade mag es kühl und trocken, aber nicht eiskalt.

Bagel, Stulle, Panini
Gut belegt ist halb gewonnen
Welcher Belag geht immer?
Genau richtig für den Hunger zwischendurch.
Irgendetwas fällt beim Reinbeißen immer heraus.
Kurz angeröstet weicht nichts so schnell durch.

Curry, Dal, Chili con Carne
Hier geben Gewürze den Ton an
Wie scharf darf es sein?
Das wärmt von innen.
Der Duft ist lange vor dem Teller da.
Gewürze kurz anrösten, das weckt ihr Aroma.

Meeresfrüchte, Muschel, Garnele, Oktopus
Das schmeckt nach Urlaub
Mit Knoblauch oder nur mit Zitrone?
Fast so gut wie ein Abend am Hafen.
Ein Bissen, und man hört die Wellen.
Gut gekühlt lagern und frisch zubereiten.

Obst, Obstsalat
Süß von Natur aus
Welche Frucht ist immer zuerst weg?
So macht Naschen gute Laune.
Jede Jahreszeit schmeckt anders.
Äpfel getrennt lagern, sonst reift alles schneller.

Dessert, Nachtisch, Tiramisu, Panna Cotta
Das Beste kommt zum Schluss
Ein Löffel oder zwei?
Dafür lohnt es sich, Platz zu lassen.
Eigentlich ist man satt. Eigentlich.
Eine Prise Salz macht Süßes runder.

Resteessen, Resteküche, Resteverwertung
Zu gut für die Tonne
Was wird bei [dir|Ihnen|euch] aus Resten?
Aus wenig wird oft erstaunlich viel.
Die besten Gerichte stehen in keinem Kochbuch.
Angebrochenes im Kühlschrank nach vorn stellen.

Hefezopf, Osterzopf, Brioche, Hefeteig
Geduld macht fluffig
Mit oder ohne Rosinen?
So schmeckt ein langes Frühstück.
Hefe lässt sich nicht drängeln.
Die Milch für den Teig nur lauwarm werden lassen.

Ofengemüse, Grillgemüse, Gemüse
Bunt auf den Teller
Welche Sorte darf nie fehlen?
Viel zu gut für eine Nebenrolle.
Die Saison schreibt den Speiseplan.
Mit Platz auf dem Blech gibt es mehr Röstaromen.

Pilz, Pfifferling, Steinpilz
So schmeckt der Wald
Lieber mit Knödeln oder mit Pasta?
Darauf freut man sich das ganze Jahr.
Das Putzen dauert länger als das Essen.
Heiß anbraten und erst zum Schluss salzen.

Glühwein, Punsch, heiße Schokolade
Zeit zum Aufwärmen
Was gehört unbedingt dazu?
Damit darf es draußen ruhig kalt sein.
Erst werden die Hände warm, dann der Rest.
Nur erhitzen, nie kochen lassen.

Smoothie, Milchshake, Limonade, Smoothies
Zeit für eine Erfrischung
Welche Sorte darf es sein?
Eine kleine Pause im Glas.
Der erste kalte Schluck ist der beste.
Gefrorene Früchte kühlen, ohne zu verwässern.

Knödel, Spätzle, Käsespätzle, Maultasche
Das schmeckt nach Zuhause
Was gehört unbedingt dazu?
Ein Teller, der satt und zufrieden macht.
Jede Familie schwört auf ihr eigenes Rezept.
Reste am nächsten Tag in Butter anbraten.

Hafermilch, Haferdrink
Kaffee ganz nach Geschmack
Was kommt bei [dir|Ihnen|euch] in die Tasse?
Cremig geht auch pflanzlich.
Beim Kaffee hat jeder Mensch seine Prinzipien.
Die Packung vorher kräftig schütteln.

# restaurant, cafe | *wein*, winzer*, vinothek, *bar, kneipe, *brau*, *bier*, getränke*, hotel*

Wein, Weine, Weinprobe, Riesling, Rotwein, Weißwein, Grauburgunder, Spätburgunder, Weinlese
Zeit für ein gutes Glas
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
Viel Eis im Glas hält den Drink länger kalt.

# restaurant, cooking | *metzger*, fleisch*, grill*, imbiss, hofladen, food*

Bratwurst, Steak, Grillfleisch, Grillpaket, Grillabend
Da kommt Grilllaune auf
Grillen mit Kohle oder Gas?
Fehlen nur noch Salat und gute Gesellschaft.
Sobald es brutzelt, stehen alle drumherum.
Mit der Zange wenden statt mit der Gabel.

Wurst, Schinken, Salami, Leberkäse, Brotzeit
Zeit für eine Brotzeit
Senf, Meerrettich oder Gurke dazu?
Manchmal muss es einfach herzhaft sein.
An die Scheibe Wurst an der Theke erinnern sich alle.
Am Stück bleibt Wurst länger frisch als geschnitten.

# | *imker*, *honig*, biene*, hofladen

Honig, Blütenhonig, Waldhonig, Sommerhonig, Rapshonig, Frühtracht, Honigernte
Honig ist Landschaft im Glas
Honig lieber cremig oder flüssig?
Ein Butterbrot, ein Löffel Honig, ein guter Morgen.
Keine Ernte schmeckt wie die andere.
Fester Honig wird im lauwarmen Wasserbad wieder weich.

Biene, Bienenvolk, Bienenstock
Hier summt es
Was [möchtest du|möchten Sie|möchtet ihr] übers Imkern wissen?
Kleine Tiere, große Leistung.
Am Flugloch könnte man stundenlang zusehen.
Eine flache Schale mit Steinen ist eine gute Tränke.

# | *hof, hofladen, landwirt*, bioladen, *käse*, *feinkost*, gemüse*

Kartoffel, Gemüse, Gemüsekiste, Möhre
Vom Acker auf den Teller
Ofen, Pfanne oder Topf: Wo landet Gemüse am liebsten?
Mit guten Zutaten kocht es sich fast von allein.
Auf dem Feld hat das Wetter das letzte Wort.
Knollen und Wurzeln mögen es kühl und dunkel.

# fitness | *sport*, physio*, box*, lauf*

Kniebeuge, Kreuzheben, Bankdrücken, Krafttraining, Muskelaufbau, Kettlebell, Hantel, Beintraining, Rückentraining
Kraft kommt Satz für Satz
Welche Übung macht am meisten Spaß?
Stark muss man nicht sein, um anzufangen.
Die letzte Wiederholung dauert immer am längsten.
Gewichte notieren, dann wird Fortschritt sichtbar.

Klimmzug, Liegestütz
Jede Wiederholung zählt
Lieber Klimmzüge oder Liegestütze?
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
Keine Chance für den Schweinehund
Sport lieber morgens oder abends?
Das Gefühl danach ist jede Minute wert.
Nirgends dauert eine Minute so lange wie im Training.
Saubere Ausführung geht vor Tempo.

Mobility, Dehnen, Faszien, Stretching, Beweglichkeit
Beweglich bleiben lohnt sich
Wo zwickt es nach langem Sitzen?
Ein paar Minuten sind schon ein Anfang.
Eine Seite ist immer steifer.
Langsam bewegen und nie in den Schmerz gehen.

Probetraining, Personal Training, Trainingsplan
Der erste Schritt zählt
Welches Trainingsziel steht als Nächstes an?
Niemand muss erst fit werden, um anzufangen.
Alle Profis hatten mal ein erstes Training.
Feste Trainingstage halten länger als gute Vorsätze.

Muskelkater
Das Training lässt grüßen
Was hilft [dir|Ihnen|euch] am Tag danach?
Ein guter Plan lässt Zeit für Erholung.
Plötzlich ist jede Treppe ein Gegner.
Locker bewegen und mit der nächsten harten Einheit warten.

Regeneration, Ruhetag, Restday, Deload
Pause gehört zum Plan
Sofa oder Spaziergang?
Erholung ist Teil des Fortschritts.
Nichtstun ist manchmal die schwerste Übung.
Freie Tage so fest einplanen wie das Training.

Aufwärmen, Warm-up
Erst mal auf Touren kommen
Feste Routine oder gern mal übersprungen?
Ein paar Minuten reichen schon.
Alle wissen, dass es dazugehört.
Mit leichten Varianten der geplanten Übungen starten.

Protein, Eiweiß
Auch der Teller trainiert mit
Quark, Linsen oder Shake?
Gute Ernährung darf einfach sein.
Training ist nur die halbe Miete.
Zu jeder Mahlzeit eine Eiweißquelle einplanen.

Motivation, Schweinehund, Vorsätze
Anfangen ist das Schwerste
Was holt [dich|Sie|euch] vom Sofa?
Gemeinsam bleibt man leichter dran.
Die Lust kommt oft erst nach den ersten Minuten.
Die Sporttasche schon am Vorabend packen.

# yoga, fitness | physio*, *massage*, wellness*, *praxis, achtsam*

Yin Yoga, Yoga Nidra, Savasana
Es darf auch langsam sein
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
Welche Übung hat es am meisten in sich?
Kleine Bewegungen, volle Konzentration.
Irgendwann zittern Muskeln, die man gar nicht kannte.
Langsam und genau bringt mehr als schnell und oft.

Beckenboden, Rückbildung
Kraft aus der Mitte
Wann passt das Üben in den Tag?
Die Körpermitte verdient Aufmerksamkeit.
Von außen sieht man wenig, innen passiert viel.
Beim Üben nie die Luft anhalten.

Retreat, Yogaretreat, Yoga Retreat
Einmal raus aus dem Alltag
Auszeit lieber am Meer oder in den Bergen?
Schon die Vorfreude ist eine kleine Pause.
Irgendwann schaut niemand mehr auf die Uhr.
Den Tag nach der Rückkehr am besten frei halten.

Sonnengruß, Vinyasa, Hatha, Morgenyoga
Ab auf die Matte
Welche Haltung tut [dir|Ihnen|euch] am besten?
Gelenkig muss dafür niemand sein.
Dieselbe Abfolge fühlt sich jeden Tag anders an.
Der Atem gibt das Tempo vor.

Kopfstand, Handstand, Umkehrhaltung
Zeit für einen Perspektivwechsel
Schon getraut oder noch Respekt davor?
Der Weg dorthin geht in kleinen Schritten.
Wackeln gehört dazu.
Am Anfang nur mit Anleitung üben.

Rückenschmerz, Nackenschmerz, Verspannung
Wenn der Körper sich meldet
Was tut [dir|Ihnen|euch] dann gut?
Damit muss niemand allein bleiben.
Oft merkt man es erst am Abend so richtig.
Öfter die Haltung wechseln und Anhaltendes abklären lassen.

# beauty | nagel*, nail*, wimper*, *massage*, wellness*, fußpflege

Nägel, Herbstnägel, Sommernägel, Gelnägel, Maniküre, Nailart, Shellac, Nageldesign, French Nails, Chrome Nails
Gute Laune bis in die Fingerspitzen
Nude, Rot oder etwas Mutiges?
Die eigenen Hände sieht man schließlich den ganzen Tag.
Das Schwerste ist jedes Mal die Farbwahl.
Täglich etwas Öl hält die Nagelhaut geschmeidig.

Wimper, Wimpernlifting, Wimpernverlängerung, Lash
Was für ein Augenaufschlag
Wimpern lieber natürlich oder dramatisch?
Schöne Wimpern machen den Morgen im Bad kürzer.
Hier zählt jeder Millimeter.
Um die Augen lieber tupfen als reiben.

Augenbraue, Browlifting, Brow, Microblading
Brauen rahmen das Gesicht
Brauen lieber buschig oder klar definiert?
Kleine Veränderung, ganz neuer Ausdruck.
Brauen sind Schwestern, keine Zwillinge.
Vor dem Termin am besten nicht selbst zupfen.

Gesichtsbehandlung, Facial, Hautpflege, Serum, Peeling, Microneedling, Hautanalyse, Skincare, Abendroutine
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

Pediküre, Fußpflege
Jetzt sind die Füße dran
Fußnägel mit Farbe oder natur?
Wer uns täglich trägt, verdient Pflege.
Danach läuft es sich gleich leichter.
Fußnägel gerade kürzen.

Massage, Rückenmassage, Hot Stone
Schultern runter, Augen zu
Massage lieber sanft oder kräftig?
Einfach liegen und für nichts zuständig sein.
Wie verspannt man war, merkt man erst danach.
Nach der Massage etwas Ruhe einplanen.

Sonnencreme, Sonnenschutz, LSF
Die Haut sagt Danke
Jeden Tag oder nur im Sommer?
Der beste Schutz ist der, den man gern trägt.
Unspektakulär und trotzdem der wichtigste Schritt.
Ohren, Hals und Hände nicht vergessen.

trockene Haut, Winterhaut, Winterpflege
Wenn die Haut spannt
Was hilft [dir|Ihnen|euch] am besten?
Die passende Pflege macht viel aus.
Heizungsluft macht es nicht gerade leichter.
Lauwarm waschen und direkt danach eincremen.

Akne, Pickel, Unreinheit, Rosazea
Haut muss nicht perfekt sein
Welcher Rat hat wirklich geholfen?
Gute Pflege beginnt mit genauem Hinsehen.
Es gibt gute und weniger gute Hauttage.
Mild reinigen und Hartnäckiges ärztlich ansehen lassen.

# hair | barb*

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
Konturen am besten regelmäßig nachschneiden lassen.

Haarpflege, Haarkur, Spliss, Hitzeschutz, Haarmaske
Pflege bis in die Spitzen
Wie oft ist Haarwaschtag?
Gepflegtes Haar fühlt man sofort.
Die Spitzen verraten alles.
Nasses Haar ausdrücken statt rubbeln.

Brautfrisur, Hochsteckfrisur, Flechtfrisur
Eine Frisur für große Tage
Offen, geflochten oder hochgesteckt?
Wenn die Haare sitzen, ist der Kopf frei zum Feiern.
Es stecken immer mehr Nadeln drin, als man denkt.
Zum Termin ein Oberteil mit Knöpfen tragen.

Extension, Haarverlängerung, Haarverdichtung, Extensions
Darf es etwas mehr sein?
Lieber mehr Länge oder mehr Fülle?
Aufs Wachsen muss man nicht immer warten.
Der erste Blick in den Spiegel ist der beste.
Nachts schont ein lockerer Zopf die Längen.

graue Haare, Grey Blending
Silber kann sich sehen lassen
Färben oder rauswachsen lassen?
Der Übergang darf ganz sanft sein.
Jedes Grau hat seinen eigenen Ton.
Silbershampoo nur sparsam verwenden.

# fashion | *schneider*, second*, vintage*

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
Guten Strick möchte man gar nicht mehr ausziehen.
Strick liegend trocknen, dann bleibt er in Form.

Jacke, Mantel, Trenchcoat, Übergangsjacke, Blazer
Drüberziehen und los
Lieber klassisch oder auffällig?
Ein Griff, und das Outfit ist komplett.
Das Lieblingsteil hängt immer ganz vorn.
Mit Pulli darunter anprobieren.

Schuh, Sneaker, Stiefel
Ein guter Auftritt fängt unten an
Wie viele Paar Schuhe sind genug?
Das richtige Paar macht das Outfit.
Am Ende trägt man doch das Lieblingspaar.
Schuhe nachmittags anprobieren.

Jeans, Hose, Denim
Sitzt die Hose, sitzt der Tag
Hosen lieber weit, gerade oder eng?
Eine gute Hose trägt das halbe Outfit.
Die Größe im Etikett sagt erstaunlich wenig.
Auf links waschen schont die Farbe.

Kollektion, Herbstkollektion, Sommerkollektion, Frühjahrskollektion, Outfit
Frischer Wind im Kleiderschrank
Welche Farbe fehlt noch im Schrank?
Vielleicht ist das nächste Lieblingsteil dabei.
Die besten Kombinationen entstehen beim Ausprobieren.
Ein neues Teil sollte zu drei alten passen.

Capsule Wardrobe, Basics
Wenige Teile, viele Looks
Welches Stück geht immer?
So wird der Morgen vor dem Schrank kürzer.
Am Ende greift man doch zu denselben Lieblingen.
Mit wenigen Grundfarben passt alles zusammen.

Flohmarkt, Flohmarktfund, Vintagefund
Stöbern lohnt sich
Was war [dein|Ihr|euer] bester Fund?
Schöne Stücke verdienen eine zweite Runde.
Man entdeckt immer das, was man nicht gesucht hat.
Lieber nach Maßen gehen als nach dem Etikett.

# fashion, handmade | *schmuck*, goldschmied*, leder*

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
Ausgestopft gelagert behalten Taschen ihre Form.

# handmade | *töpfer*, *keramik*, kerze*, seife*, näh*, woll*, stoff*

Tasse, Becher, Schale, Vase, Keramik, Glasur, Teller, Glasurtest, Glasurbrand, Raku
Keramik für jeden Tag
Lieber matt oder glänzend?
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
Mit Kerzenlicht wird jeder Abend gemütlich.
Wachs lässt sich beim Abkühlen nicht drängeln.
Ein kurzer Docht rußt weniger.

Nähen, Schnittmuster, Stoffrest
Stich für Stich
Stoff lieber uni oder gemustert?
Selbstgenähtes gibt es kein zweites Mal.
Der Nahttrenner liegt nie weit weg.
Stoff vor dem Zuschnitt waschen.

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
Wolle kühl waschen und liegend trocknen.

Sticken, Stickerei, Kreuzstich, Makramee
Geduld trifft Garn
Naturtöne oder richtig bunt?
Die Stunden darin sieht man jedem Stück an.
Erst wächst es kaum, dann ist es plötzlich fertig.
Gleich genug Garn aus einer Färbung kaufen.

# art | grafik*, galerie

Aquarell, Aquarellkurs
Das Wasser malt mit
Zarte Töne oder kräftige Farben?
Aquarell bringt Leichtigkeit in den Tag.
Das Schwerste ist, rechtzeitig aufzuhören.
Immer von hell nach dunkel arbeiten.

Gemälde, Leinwand, Acryl, Ölbild, Acrylbild, Bild, Bilder, Malerei, Ölmalerei, Stillleben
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
Im Spiegel fallen schiefe Proportionen sofort auf.

Kreativblockade, Malblockade
Wenn das Blatt leer bleibt
Was bringt [dich|Sie|euch] wieder in Gang?
Manchmal reicht ein kleiner Anstoß.
Ideen kommen leider nicht auf Bestellung.
Zehn Minuten kritzeln, ganz ohne Anspruch.

# photography | video*

Hochzeit, Brautpaar, Hochzeitsreportage, Paarshooting
Liebe in Bildern
Fotos lieber gestellt oder mitten aus dem Moment?
Der Tag vergeht, die Bilder bleiben.
Die besten Bilder entstehen zwischen den Posen.
Für Paarfotos Zeit im Abendlicht einplanen.

Familienshooting, Familienfoto, Babybauch, Newborn, Babybauchshooting
Diese Zeit kommt nicht wieder
Wie alt ist das letzte Foto, auf dem alle drauf sind?
Solche Bilder werden mit jedem Jahr wertvoller.
Die schönsten Momente sind selten die geplanten.
Outfits farblich abstimmen, aber nicht gleich anziehen.

Porträt, Portrait, Bewerbungsfoto, Businessfoto, Shooting, Minishooting
Bitte recht natürlich
Lieber vor oder hinter der Kamera?
Fotogen ist, wer sich wohlfühlt.
Nach ein paar Minuten ist die Kamera vergessen.
Ruhige Kleidung lenkt den Blick aufs Gesicht.

Kameras, Objektiv, Festbrennweite
Der Blick macht das Bild
Welches Motiv wird nie langweilig?
Der Moment vergeht, das Bild bleibt.
Durch den Sucher sieht die Welt anders aus.
Einen Tag lang nur eine Brennweite nutzen.

# books | verlag, bibliothek

Krimi, Thriller
Nur noch ein Kapitel
Beim Lesen miträtseln oder sich überraschen lassen?
Für den Abend besser nichts anderes vornehmen.
Verdächtig sind irgendwann alle.
Bei Reihen lohnt sich der Start mit dem ersten Fall.

Roman, Romane, Fantasy, Lieblingsbuch, Buchtipp, Neuerscheinung, Lesestapel, Buchempfehlung, Bücher
Nachschub für den Lesestapel
Welches Buch liegt gerade auf dem Nachttisch?
Für ein Buch ist im Regal immer noch Platz.
Manche Figuren bleiben lange nach der letzten Seite.
Die erste Seite verrät mehr als der Klappentext.

Kinderbuch, Kinderbücher, Bilderbuch, Vorlesen
Noch mal vorlesen, bitte
Welches Kinderbuch bleibt unvergessen?
Gute Geschichten wachsen mit.
Kinder merken jede übersprungene Seite.
Kinder ruhig selbst aussuchen lassen.

Lesung, Buchclub, Lesekreis
Bücher bringen Menschen zusammen
Über welches Buch könnte man ewig reden?
Gemeinsam werden Geschichten noch größer.
Zwei Menschen lesen nie dieselbe Geschichte.
Fragen vorher notieren, sonst fallen sie erst daheim ein.

Leseflaute
Wenn kein Buch zündet
Was hat [dir|Ihnen|euch] da zuletzt herausgeholfen?
Manchmal fehlt nur die richtige Geschichte.
Das Regal ist voll, und trotzdem passt nichts.
Etwas Kurzes oder ein altes Lieblingsbuch hilft oft.

Bücherregal, Bücherstapel
Eins passt noch
Nach Farbe, Genre oder gar nicht sortiert?
Für eine gute Geschichte ist immer Platz.
Kaufen und Lesen sind zwei verschiedene Hobbys.
Ungelesenes auf Augenhöhe stellen.

Hörbuch, Hörbücher
Geschichten für die Ohren
Lieber unterwegs oder zum Einschlafen?
Damit wird sogar der Abwasch spannend.
Mit der Stimme steht und fällt alles.
Vorher immer in die Hörprobe reinhören.

# | *musik*, *band, gitarre*, klavier*, gesang*, chor, dj, sänger*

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
Schwere Stellen erst ganz langsam üben.

# | *podcast*

Folge, Episode, Podcastfolge
Etwas auf die Ohren
Podcasts lieber unterwegs oder beim Aufräumen?
Damit wird der Arbeitsweg gleich kürzer.
Die besten Sätze fallen oft, wenn das Mikro aus ist.
Vorher herunterladen, dann stört kein Funkloch.

# travel | ferien*, hotel*, pension, camping*, outdoor*, wander*

Wandern, Wanderung, Gipfel, Berge, Hüttentour
Draußen wartet die Aussicht
Was ist das Beste: Weg, Aussicht oder Einkehr?
Schuhe schnüren, der Rest ergibt sich.
Nirgends schmeckt ein Butterbrot besser als unterwegs.
Früh starten und vorher das Wetter prüfen.

Strand, Meer, Ostsee, Nordsee, Düne, Küste, Wattenmeer
Einmal Meer, bitte
Ins Wasser oder lieber am Ufer entlang?
Salz in der Luft, und der Alltag ist weit weg.
Der erste Blick aufs Meer wirkt jedes Mal.
Früh am Morgen ist der Strand am leersten.

Städtetrip, Altstadt, Stadtansicht
Einfach mal treiben lassen
Welche Stadt ist immer eine Reise wert?
Gegen Fernweh hilft oft schon ein Wochenende.
Das Schönste liegt in den Seitenstraßen.
Lieber ein Viertel richtig ansehen als alle halb.

Handgepäck, Packliste, Koffer
Was muss wirklich mit?
Was darf im Gepäck nie fehlen?
Mit leichtem Gepäck reist es sich freier.
Ein Teil kommt immer ungetragen zurück.
Gerollte Kleidung spart Platz.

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
Außerhalb der Ferien ist es meist ruhiger.

See, Bergsee, Wasserfall, Wald
Einmal tief durchatmen
Wo [kommst du|kommen Sie|kommt ihr] am besten zur Ruhe?
Der Alltag darf solange warten.
Kein Foto wird solchen Orten ganz gerecht.
Früh am Morgen ist am wenigsten los.

Burg, Burgruine, Festung
Mauern mit Geschichte
Mit Führung oder auf eigene Faust?
Ein Ausflug in eine andere Zeit.
Wenn diese Steine erzählen könnten.
Vorher die Öffnungszeiten prüfen.

Nachtzug, Zugreise, Interrail
Der Urlaub beginnt am Gleis
Welche Strecke steht noch auf der Liste?
Einsteigen, zurücklehnen, ankommen.
Draußen zieht die Welt vorbei.
Beim Umsteigen großzügig Puffer einplanen.

Fernweh, Reiseplanung, Urlaubsplanung
In Gedanken schon unterwegs
Wohin soll es als Nächstes gehen?
Die Vorfreude gibt es sofort.
Ein Blick auf die Karte, und die Liste wird länger.
Ein Programmpunkt pro Tag reicht völlig.

# interior | *tischler*, *schreiner*, maler*, möbel*, raumausstatt*, holz*, fliese*

Wohnzimmer, Sofa, Sessel, Leseecke
Ein Platz zum Bleiben
Wo ist zu Hause der Lieblingsplatz?
Feierabend braucht einen guten Ort.
Manchmal ändert ein einziges Möbelstück alles.
Mehrere kleine Lampen wirken wohnlicher als eine große.

Küche, Kochinsel
Das Herz der Wohnung
Lieber offen oder mit Tür?
In einer schönen Küche kocht man lieber.
Jede Feier endet in der Küche.
Genug Steckdosen einplanen.

Schlafzimmer, Bett
Ein Ort zum Abschalten
Schlafzimmer lieber hell oder dunkel?
Hier beginnt und endet jeder Tag.
Je gemütlicher, desto schwerer das Aufstehen.
Warmes Licht bringt Ruhe in den Raum.

Deko, Herbstdeko, Tischdeko
Die Details machen es aus
Deko lieber schlicht oder üppig?
Ein paar Handgriffe, und alles wirkt neu.
Umgestellt wird, bis es sich richtig anfühlt.
In Dreiergruppen wirkt Deko stimmiger.

Wandfarbe, Tapete, Anstrich
Neue Wand, neuer Raum
Wände lieber hell oder mutig?
Für ein neues Zuhause muss man nicht umziehen.
Schon eine Wand verändert den ganzen Raum.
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
Was täglich gebraucht wird, gehört auf Griffhöhe.

Flur, Diele, Eingangsbereich
Hier fängt Zuhause an
Was liegt bei [dir|Ihnen|euch] immer im Weg?
Wenig Platz, viele Aufgaben. Das lässt sich lösen.
Der kleinste Raum muss oft am meisten können.
Ein großer Spiegel bringt Licht und Weite.

Bilderwand, Wanddeko
Platz für Lieblingsstücke
Streng in Reihe oder bunt gemischt?
So wird ein Raum persönlich.
Ein Rahmen hängt immer schief.
Alles erst auf dem Boden auslegen.

Lampe, Beleuchtung, Lichtkonzept
Licht macht die Stimmung
Lieber hell oder schummrig?
So wirkt ein Raum gleich ganz anders.
Erst am Abend zeigt sich, wie gemütlich es ist.
Mehrere Lichtquellen auf verschiedenen Höhen verteilen.

# plants | florist*, blumen*, *gärtner*, garten*

Monstera, Zimmerpflanze, Efeutute, Ableger, Philodendron, Orchidee, Calathea, Pilea, Alocasia
Eine Pflanze geht noch
Wie viele Pflanzen sind zu viele?
Auf der Fensterbank findet sich immer ein Platz.
Jedes neue Blatt ist ein kleines Ereignis.
Nach dem Gießen das Wasser aus dem Übertopf kippen.

Strauß, Blumenstrauß, Tulpe, Pfingstrose, Dahlie, Ranunkel, Brautstrauß, Schnittblume, Blume
Blumen sagen es am schönsten
Welche Blume ist die schönste von allen?
Ein paar Blüten, und der Tag sieht anders aus.
Jede Jahreszeit bringt ihre eigenen Farben mit.
Für die Vase frisch anschneiden und oft das Wasser wechseln.

Trauermücke, Blattläuse, Thripse, Spinnmilbe
Ungebetene Gäste im Grün
Was hat gegen die Plagegeister geholfen?
Früh entdeckt, lässt sich meist viel retten.
Früher oder später trifft es jede Fensterbank.
Befallene Töpfe getrennt stellen und die übrigen prüfen.

Kaktus, Kakteen, Sukkulente
Genügsam und voller Charakter
Lieber mit oder ohne Stacheln?
Ideal für alle, die das Gießen vergessen.
Hier wächst alles in Ruhe.
Erst gießen, wenn die Erde ganz trocken ist.

Kranz, Adventskranz, Türkranz, Herbstkranz
Eine runde Sache
Lieber schlicht oder üppig?
Ein Kranz holt die Jahreszeit nach Hause.
Beim Binden wächst ein Kranz Zweig für Zweig.
Fern der Heizung bleibt ein Kranz länger schön.

Tomate, Hochbeet, Kräuter, Jungpflanze, Aussaat
Selbst geerntet schmeckt es besser
Was darf im Beet nie fehlen?
Für die eigene Ernte reicht schon ein Balkon.
Der erste Gang am Morgen führt zu den Pflanzen.
Morgens gießen, und zwar direkt an der Wurzel.

Staude, Hecke, Rasen, Vorgarten, Gartengestaltung, Garten
Ein Garten ist nie fertig
Lieber wild oder ordentlich?
Das schönste Zimmer liegt draußen.
Im Garten bestimmt das Wetter den Plan.
Lieber selten und gründlich wässern als täglich kurz.

Rose
Ein Klassiker, der immer passt
Welche Farbe ist die schönste?
Dafür braucht es keinen Anlass.
An diesen Blüten geht kaum jemand einfach vorbei.
Immer mit scharfer, sauberer Klinge schneiden.

Umtopfen, Substrat
Alles beginnt an der Wurzel
Fertige Erde oder eigene Mischung?
Gesundes Grün fängt unten an.
Die Hälfte landet immer neben dem Topf.
Den neuen Topf nur eine Nummer größer wählen.

Gießen, Staunässe, gelbe Blätter
Eine Frage des Gefühls
Eher zu viel Wasser oder zu wenig?
Oft hilft schon eine kleine Änderung.
Pflanzen sagen leider nicht, was sie wollen.
Erst mit dem Finger die Erde prüfen.

Blumenzwiebel, Frühblüher, Narzisse
Vorfreude auf den Frühling
Welche Blüte darf nie fehlen?
So kommt Farbe ins Grau.
Über die ersten grünen Spitzen freut man sich jedes Jahr.
In Gruppen wirken sie schöner als einzeln.

Trockenblume, Trockenstrauß
Blumen, die bleiben
Naturtöne oder lieber bunt?
Schön, ganz ohne Gießen.
Manches wird mit der Zeit nur schöner.
Vor Feuchtigkeit und praller Sonne schützen.

# pets | hunde*, tier*, katze*

Welpe, Welpenkurs, Welpenstunde, Welpengruppe
Kleine Pfoten, große Abenteuer
Was fiel den Milchzähnen als Erstes zum Opfer?
Die Welpenzeit ist schneller vorbei als gedacht.
Eben noch Vollgas, jetzt im Tiefschlaf.
Kurz üben und aufhören, solange es gut läuft.

Leine, Leinenführigkeit, Rückruf, Hundetraining
Hund und Mensch lernen zusammen
Was lenkt den Hund draußen am meisten ab?
Entspannte Spaziergänge kann man üben.
Zu Hause klappt es natürlich immer.
Neues erst ohne Ablenkung üben.

Fell, Fellpflege, Fellwechsel, Unterwolle, Bürsten
Wellness fürs Fell
Bürste: geliebt oder gefürchtet?
Gepflegtes Fell krault sich doppelt so gern.
Das lose Fell reicht oft für ein zweites Tier.
Hinter den Ohren verfilzt Fell besonders schnell.

Hund, Gassi, Dackelblick
Das Leben ist besser mit Hund
Welche Hundemacke ist die liebenswerteste?
Vier Pfoten machen jeden Tag besser.
Diesem Blick widersteht niemand.
Schnüffeln lassen, auch das lastet aus.

Katze, Kater, Kitten
Hier hat die Katze das Sagen
Schmusetiger oder Diva: Wer wohnt bei [dir|Ihnen|euch]?
Mit Schnurren klingt ein Zuhause gleich anders.
Der Karton ist immer spannender als der Inhalt.
Viele Katzen trinken lieber abseits vom Futter.

Pferd, Pony, Fohlen
Das Glück hat vier Hufe
Was ist für [dich|Sie|euch] das Schönste am Stall?
Hier bleibt der Alltag draußen.
Ein leises Schnauben, und der Tag ist gerettet.
Die Ohren verraten viel über die Stimmung.

Vogel, Wellensittich, Papagei, Vögel
Viel Charakter im Federkleid
Welches Zwitschern [erkennst du|erkennen Sie|erkennt ihr] sofort?
Hinschauen lohnt sich immer.
Je länger man zusieht, desto mehr entdeckt man.
Trink- und Badewasser täglich wechseln.

Kaninchen, Meerschweinchen
Klein, aber mit eigenem Kopf
Welches Grünzeug ist zuerst weg?
Auch kleine Tiere haben große Ansprüche.
Einmal rascheln, und alle sind da.
Frisches Heu sollte immer bereitliegen.

Kralle, Krallenpflege, Tierarztbesuch
Ruhe ist die halbe Miete
Ganz entspannt oder großes Drama?
Mit Geduld geht es leichter.
Oft ist der Mensch nervöser als das Tier.
In kleinen Schritten üben und viel belohnen.

Zecke, Zeckenschutz
Winzig und ziemlich lästig
Was hat sich bei [dir|Ihnen|euch] bewährt?
Gut geschützt ist man entspannter draußen.
Kaum wird es mild, sind die Plagegeister wieder da.
Nach jedem Ausflug das Fell gründlich absuchen.

# parenting | hebamme*, kita, tagesmutter

Babyschlaf, Mittagsschlaf, Einschlafbegleitung, Abendritual
Schlaf, das große Elternthema
Welches Ritual gehört zum Einschlafen dazu?
Jede Familie darf ihren eigenen Rhythmus finden.
Kaum schläft das Kind, knarrt der Boden.
Ein fester Ablauf gibt Kindern Orientierung.

Trotzphase, Wutanfall, Autonomiephase
Kleine Menschen, große Gefühle
Was hat bei [dir|Ihnen|euch] zuletzt ein Drama ausgelöst?
Da muss niemand allein durch.
Manchmal reicht der falsche Becher.
Erst trösten, später erklären.

Spielplatz, Spielzeug
Zeit zum Spielen
Was wird gerade am liebsten gespielt?
Beim Spielen entdecken Kinder die Welt.
Nur noch fünf Minuten, wie immer.
Kinder ruhig erst selbst probieren lassen.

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
Ein kurzes Abschiedsritual gibt Halt.

Zahnen, Schlafmangel, Schlafregression
Es ist nur eine Phase
Was hilft [dir|Ihnen|euch] durch solche Tage?
Da muss niemand allein durch.
Die Nächte sind kurz, der Kaffee ist kalt.
Hilfe annehmen und den Haushalt warten lassen.

Medienzeit, Bildschirmzeit
Nur noch eine Folge
Welche Regel klappt bei [dir|Ihnen|euch]?
Jede Familie findet ihr eigenes Maß.
Das Schwerste ist das Ausschalten.
Das Ende vereinbaren, bevor es losgeht.

Kindergeburtstag
Großer Tag, kleine Gäste
Zu Hause feiern oder auswärts?
Davon wird noch lange erzählt.
Am Abend sind die Eltern am müdesten.
Wenige Spiele planen und Zeit zum Toben lassen.

# realEstate | hausverwaltung

Wohnung, Eigentumswohnung, Altbauwohnung, Zimmerwohnung
Vier Wände mit Möglichkeiten
Was zählt mehr: Lage, Licht oder Schnitt?
Aus vier Wänden kann ein Zuhause werden.
Jede Wohnung hat ihren eigenen Charakter.
Die Gegend auch abends einmal ablaufen.

Besichtigung, Hausbesichtigung
Der erste Eindruck zählt
Worauf fällt der Blick zuerst?
Kein Foto ersetzt den Besuch vor Ort.
Ob es passt, spürt man oft schon im Flur.
Am besten bei Tageslicht besichtigen.

Einfamilienhaus, Reihenhaus, Doppelhaushälfte, Hauskauf, Bungalow, Haus, Eigenheim
Aus einem Haus wird ein Zuhause
Großer Garten oder große Küche?
Ein Haus ist immer auch ein neues Kapitel.
Jedes Haus bringt seine Geschichte mit.
Die Kaufnebenkosten von Anfang an einrechnen.

Energieausweis, Grundbuch, Teilungserklärung
Papierkram, der sich lohnt
Welche Fragen [hast du|haben Sie|habt ihr] dazu?
Gut erklärt ist es halb so kompliziert.
Klingt trocken, verrät aber viel über eine Immobilie.
Unterlagen früh anfordern und in Ruhe lesen.

Verkehrswert, Immobilienbewertung, Wertermittlung
Mehr als ein Bauchgefühl
Was zählt mehr: Lage oder Zustand?
Mit klaren Zahlen entscheidet es sich leichter.
Erinnerungen stehen in keinem Gutachten.
Preise in Inseraten sind noch keine Verkaufspreise.

Kaufnebenkosten, Eigenkapital, Baufinanzierung
Erst rechnen, dann verlieben
Welcher Posten überrascht am meisten?
Mit klarem Budget sucht es sich entspannter.
Der Kaufpreis ist nur ein Teil der Rechnung.
Steuer, Notar und Rücklagen gleich mit einplanen.

Homestaging, Home Staging
Der erste Eindruck zählt
Lieber leer besichtigen oder eingerichtet?
So sieht man, was in einer Immobilie steckt.
Mit wenigen Möbeln wirkt ein Raum völlig anders.
Persönliches wegräumen und viel Licht hereinlassen.

# marketing | *design*, *agentur*, text*, *berat*, *coach*

Website, Webseite, Homepage, SEO
Die Website ist der erste Eindruck
Was nervt auf Websites am meisten?
Eine gute Website arbeitet auch nach Feierabend.
Die kürzesten Texte brauchen am längsten.
Jede Seite zuerst auf dem Handy prüfen.

Zielgruppe, Zielgruppenanalyse
Für wen ist das eigentlich?
Wer passt perfekt zum eigenen Angebot?
Klare Botschaften kommen besser an.
Wer alle anspricht, erreicht oft niemanden.
Echte Kundschaft befragen statt raten.

Reel, Storytelling
Geschichten bleiben hängen
Was stoppt beim Scrollen den Daumen?
Jedes Unternehmen hat etwas zu erzählen.
Der erste Satz braucht am längsten.
Mit dem spannendsten Moment anfangen.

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

Reichweite, Algorithmus, Sichtbarkeit
Zahlen sind nicht alles
Was funktioniert bei [dir|Ihnen|euch] gerade?
Gute Arbeit verdient es, gesehen zu werden.
Oft läuft ausgerechnet der spontane Beitrag am besten.
Immer nur eine Sache ändern und dann vergleichen.

# | steuer*, buchhalt*, finanz*

Steuererklärung, Beleg, Buchhaltung
Papierkram, nur ohne Panik
Ordner, App oder Schuhkarton?
Erledigt fühlt sich besser an als aufgeschoben.
Ein Beleg fehlt immer.
Kassenbons gleich scannen, Thermopapier verblasst.

# | *reinigung*, putz*, haushalt*

Fenster, Fensterreinigung, Glasreinigung
Endlich wieder Durchblick
Fensterputzen: entspannend oder Strafe?
Klare Scheiben machen jeden Raum heller.
Die Sonne findet jeden Streifen.
Nicht bei praller Sonne putzen, sonst gibt es Schlieren.

# | sanitär*, heizung*, klempner*, installat*, shk, fliese*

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
Abziehen nach dem Duschen beugt Kalk vor.

# | kfz*, auto*, reifen*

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
Neue Geräusche lieber früh prüfen lassen.

# | fahrschul*, fahrlehr*

Führerschein, Fahrstunde, Theoriekurs, Intensivkurs
Nächster Halt: Führerschein
Wohin soll die erste eigene Fahrt gehen?
Einfach losfahren können ist ein großes Stück Freiheit.
Abgewürgt haben alle schon mal.
Theorie lieber täglich kurz üben als am Stück.

Einparken, Kreisverkehr, Autobahnfahrt
Alles Übungssache
Kinderspiel oder Angstgegner?
Sicherheit kommt mit jeder Stunde.
Beim ersten Mal haben fast alle feuchte Hände.
Ruhig bleiben und den Schulterblick nicht vergessen.

# | fahrschul*, fahrlehr*, *nachhilfe*, lern*, coach*

Prüfungsangst, Prüfungsstress
Herzklopfen gehört dazu
Was hilft [dir|Ihnen|euch] gegen die Aufregung?
Gute Vorbereitung gibt Sicherheit.
Eben saß noch alles, plötzlich ist der Kopf leer.
Den Ablauf vorher einmal komplett durchspielen.

# travel, fitness | *fahrrad*, *bike*, zweirad*, radladen

Fahrrad, Fahrräder, Radtour, Rennrad, Lastenrad, E-Bike
Ab in den Sattel
Wohin geht die nächste Fahrt?
So macht schon der Weg Spaß.
Der Wind kommt gefühlt immer von vorn.
Vor dem Start kurz Luft, Licht und Bremsen prüfen.

# | schlüssel*, sicherheit*, *tischler*, *schreiner*

Einbruchschutz, Fenstersicherung
Mit gutem Gefühl aus dem Haus
Welche Fragen [hast du|haben Sie|habt ihr] dazu?
Vieles lässt sich einfach nachrüsten.
Meist denkt man erst daran, wenn nebenan etwas passiert.
Gekippte Fenster vor dem Gehen immer schließen.

# | tattoo*, tätow*

Tattoo, Fineline, Wannado
Kunst, die bleibt
Welches Motiv steht noch auf der Wunschliste?
Manche Ideen wollen einfach unter die Haut.
Das Surren der Maschine vergisst man nicht.
Sonnenschutz hält abgeheilte Linien länger klar.

# | *

Gutschein, Gutscheine, Geschenkgutschein, Geschenkgutscheine
Freude zum Verschenken
Wer hätte mal eine Überraschung verdient?
Ein Gutschein schenkt die Vorfreude gleich mit.
Schenken ist fast so schön wie beschenkt werden.
Ein paar eigene Zeilen machen den Gutschein persönlich.

Team, Teamfoto, Teamevent
Zusammen geht es besser
Was macht ein gutes Team aus?
Hinter guter Arbeit stehen immer Menschen.
Mit den richtigen Leuten ist jeder Tag leichter.
Ein ehrliches Danke wirkt in jedem Team.

Werkstatt, Atelier, Arbeitsplatz
Hier passiert die Arbeit
Ordnung oder kreatives Chaos?
Hier steckt in jedem Handgriff Herzblut.
Hier vergehen die Stunden wie im Flug.
Wer abends aufräumt, startet morgens leichter.

Sonnenuntergang, Sonnenaufgang, goldene Stunde
Großes Kino am Himmel
Lieber Morgenrot oder Abendrot?
Für so ein Licht lohnt sich jeder Umweg.
Ein paar Minuten, dann ist alles wieder anders.
Fürs Foto auf den Himmel belichten.

Schnee, Winteranfang
Zeit für dicke Socken
Raus in die Kälte oder ab aufs Sofa?
Je kälter es draußen ist, desto schöner das Reinkommen.
Mit Schnee klingt die Welt gleich leiser.
Für alle Wege etwas mehr Zeit einplanen.

Herbstanfang, Herbststimmung, Herbstlaub
Jetzt wird es bunt
Was ist das Schönste am Herbst?
Die beste Zeit, es sich schön zu machen.
Dieses Licht gibt es nur im Herbst.
Jede Sonnenstunde mitnehmen.

Frühlingsanfang, Frühlingsgefühle
Endlich wird es heller
Was ist das Schönste am Frühling?
Die beste Zeit für etwas Neues.
Mit der Sonne kommt die gute Laune.
Die Pause ruhig nach draußen verlegen.

Wochenende, Feierabend
Zeit zum Durchatmen
Pläne machen oder treiben lassen?
Ein guter Moment, sich etwas zu gönnen.
Freie Stunden vergehen am schnellsten.
Ruhig mal eine Stunde unverplant lassen.

Weihnachtsbaum, Christbaum, Weihnachtsdeko
Es weihnachtet
Klassisch geschmückt oder kunterbunt?
So kommt Weihnachtsstimmung auf.
Die Lichterkette ist jedes Jahr verknotet.
Erst die Lichter anbringen, dann den Rest.

Adventskalender
Vorfreude hinter jedem Türchen
Gleich morgens öffnen oder bis abends warten?
So macht das Warten Spaß.
Dafür ist man nie zu alt.
Lieber früh kümmern, der Dezember kommt schnell.

Geschenkidee, Weihnachtsgeschenk
Schenken macht Freude
Früh besorgen oder auf den letzten Drücker?
Bestimmt fällt [dir|Ihnen|euch] gleich jemand dazu ein.
Das Schönste ist das Gesicht beim Auspacken.
Wünsche das ganze Jahr über notieren.`);
