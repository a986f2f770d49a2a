import { parseTradeLines } from '../../parseSubjects';

export const tradeLines = parseTradeLines(`
# | nagel*, nail*
Welche Erfahrungen [hast du|haben Sie|habt ihr] damit gemacht?
Über gepflegte Hände freut man sich jeden Tag.
Zehn kleine Flächen, und auf jeder zählt das Detail.
Täglich etwas Öl hält die Nagelhaut geschmeidig.

# | tattoo*, tätow*
Welche Erfahrungen [hast du|haben Sie|habt ihr] damit gemacht?
Manche Ideen wollen einfach unter die Haut.
Hinter fast jedem Tattoo steckt eine Geschichte.
Für Motiv und Stelle ruhig Zeit lassen.

# | *florist*, blumen, blumenladen
Was gefällt [dir|Ihnen|euch] daran besonders?
Ein paar Blüten, und der Tag sieht anders aus.
Jede Jahreszeit bringt ihre eigenen Farben mit.
Fern der Heizung bleiben Blumen länger schön.

# | *imker*, biene*
Was [wolltest du|wollten Sie|wolltet ihr] darüber schon immer wissen?
Wer Bienen kennt, sieht jede Blüte mit anderen Augen.
Kein Bienenjahr ist wie das andere.
Bienen hilft es, wenn bis in den Herbst etwas blüht.

# | weingut, winzer*, weinhand*, vinothek
Was kommt bei [dir|Ihnen|euch] am liebsten ins Glas?
Über Wein redet es sich am besten beim Probieren.
In jeder Flasche steckt ein ganzes Jahr im Weinberg.
Im direkten Vergleich lernt man über Wein am meisten.

# | *metzger*, fleischer*
Was kommt bei [dir|Ihnen|euch] am liebsten auf den Tisch?
Ein gutes Essen fängt an der Theke an.
Gutes Handwerk schmeckt man einfach.
Tipps zur Zubereitung gibt es gleich an der Theke.

# | *hofladen, bauernhof, biohof, obsthof, landwirt*
Was [möchtest du|möchten Sie|möchtet ihr] darüber wissen?
Schön, wenn man weiß, wo das Essen herkommt.
Auf dem Hof gibt die Natur den Takt vor.
Wer nach Saison einkauft, schmeckt den Unterschied.

# | *tischler*, *schreiner*, zimmerei
Welches Projekt steht bei [dir|Ihnen|euch] an?
Aus einer Idee wird etwas, das lange bleibt.
Mit Holz ist kein Auftrag wie der andere.
Holz arbeitet. Das gehört von Anfang an eingeplant.

# | sanitär*, heizung*, elektrik*, dachdeck*, malerbetrieb, fliesen*, solar*
Ist das bei [dir|Ihnen|euch] zu Hause auch ein Thema?
Einmal ordentlich gemacht, ist lange Ruhe.
Kein Auftrag ist wie der andere. Das macht die Arbeit spannend.
Wer früh plant, spart sich später viel Ärger.

# | *reinigung*, putz*
Gleich erledigen oder lieber aufschieben?
Schön, wenn sich jemand anderes darum kümmert.
Der beste Moment ist der, wenn alles wieder sauber ist.
Reiniger immer erst an einer verdeckten Stelle testen.

# | kfz*, autowerkstatt, autohaus, reifen*
War das bei [dir|Ihnen|euch] auch schon Thema?
Gut, wenn man sich aufs Auto verlassen kann.
Jedes Auto hat so seine Eigenheiten.
Früh nachsehen lassen ist meist günstiger als abwarten.

# | fahrrad*, *bike, zweirad*, radladen
Welche Erfahrungen [hast du|haben Sie|habt ihr] damit gemacht?
Wenn alles rundläuft, macht jeder Weg mehr Spaß.
Wer viel im Sattel sitzt, kann da mitreden.
Vor der Fahrt kurz Luft, Licht und Bremsen prüfen.

# | fahrschul*, fahrlehr*
Wie geht es [dir|Ihnen|euch] damit?
Sicherheit am Steuer kommt mit jeder Stunde.
Am Steuer haben alle mal klein angefangen.
Im Zweifel gilt: Tempo raus und in Ruhe schauen.

# | tierarzt*, tierärzt*, *tierpraxis
Welche Fragen [hast du|haben Sie|habt ihr] dazu?
Lieber einmal zu viel nachfragen als einmal zu wenig.
Tiere sagen nicht, was los ist. Umso mehr zählt der genaue Blick.
Veränderungen am besten notieren und früh abklären lassen.

# | physio*, *praxis, logopäd*, ergother*, apotheke*, hebamme*, optik*, fußpfl*
Welche Fragen [hast du|haben Sie|habt ihr] dazu?
Was im Einzelfall passt, klärt sich am besten persönlich.
Jeder Mensch ist anders. Deshalb steht am Anfang das Zuhören.
Fragen vorher notieren, dann geht im Gespräch nichts unter.

# | tanz*, ballett*
Bei welchem Lied bleibt kein Fuß still?
Zum Tanzen ist es nie zu früh und nie zu spät.
Irgendwann hört man auf zu zählen und tanzt einfach.
Neues erst langsam üben, das Tempo kommt von allein.

# | *musik*, band, gitarre*, klavier*, gesang*, *chor
Welches Lied läuft gerade in Dauerschleife?
Für mehr Musik im Leben ist es nie zu spät.
Mit Musik ist kein Tag wie der andere.
Genau hinhören ist in der Musik die halbe Miete.

# | *nachhilfe*, lern*, sprachschule
Was hilft [dir|Ihnen|euch] beim Lernen am meisten?
Manchmal fehlt nur eine andere Erklärung.
Das Schönste ist der Moment, in dem es klick macht.
Kleine Lerneinheiten bringen mehr als ein langer Abend.

# | steuer*, buchhalt*, *finanz*, versicherung*, *kanzlei
Welche Fragen [hast du|haben Sie|habt ihr] dazu?
Geklärt fühlt sich besser an als aufgeschoben.
Vieles klingt kompliziert, bis es jemand in Ruhe erklärt.
Unterlagen an einem Ort sammeln und Fristen gleich notieren.

# | ferienwohnung*, *hotel, pension, campingplatz
Was gehört für [dich|Sie|euch] zu einem guten Urlaub?
Ankommen, durchatmen, den Alltag draußen lassen.
Am schönsten ist es, wenn Gäste sich wie zu Hause fühlen.
Wünsche am besten gleich bei der Buchung nennen.

# | bestatt*, trauer*, hospiz*
Gibt es eine Frage, die [dich|Sie|euch] dazu beschäftigt?
Für ein Gespräch in Ruhe ist immer Zeit.
Jeder Abschied ist so persönlich wie das Leben davor.
Es kann entlasten, offen über Wünsche zu sprechen.

# | gaming*, brettspiel*
Welches Spiel geht immer?
Gemeinsam macht jede Runde mehr Spaß.
Die letzte Runde ist nie die letzte.
Nach einer Pechsträhne hilft eine kurze Pause.

# | *verein, *feuerwehr, ehrenamt*
Was [verbindest du|verbinden Sie|verbindet ihr] damit?
Neue Gesichter sind immer willkommen.
Ohne Menschen, die mit anpacken, ginge hier gar nichts.
Am meisten erfährt man, wenn man einfach mitmacht.

# | coach*, unternehmensberat*
Wo [stehst du|stehen Sie|steht ihr] bei diesem Thema?
Ein Blick von außen bringt oft Klarheit.
Manchmal bewegt eine Frage mehr als jede Antwort.
Ein kleiner Schritt bringt mehr als der perfekte Plan.

# bakery | *bäcker*, *konditor*
Wer bekommt da auch Appetit?
Frisch Gebackenes macht jeden Tag ein bisschen besser.
Wenn es aus dem Ofen duftet, hat sich die Arbeit gelohnt.
Beim Backen ist Geduld die wichtigste Zutat.

# cafe | *rösterei, hofcafe
Wäre das nach [deinem|Ihrem|eurem] Geschmack?
Ein guter Grund für eine kleine Pause.
Die kleinen Pausen sind oft das Beste am Tag.
Ruhig mal etwas anderes probieren als sonst.

# restaurant | catering*, *imbiss, foodtruck, *gasthof
Wer bekommt da auch Hunger?
Einfach mal bekochen lassen und genießen.
Das schönste Lob ist ein leerer Teller.
Bei der Wahl ruhig nach einer Empfehlung fragen.

# cooking | kochschule
Wie [machst du|machen Sie|macht ihr] das in der eigenen Küche?
Selbst gemacht schmeckt es einfach am besten.
Die besten Ideen kommen oft mitten beim Kochen.
Erst alles bereitlegen, dann kocht es sich entspannter.

# fitness | kampfsport*, crossfit*
Ist das bei [dir|Ihnen|euch] im Training auch ein Thema?
Niemand muss erst fit werden, um anzufangen.
Wer Sport macht, kann da meist mitreden.
Lieber regelmäßig und sauber trainieren als selten und hart.

# yoga | *yoga*, pilates*
Wer hat damit schon Erfahrung?
Ein bisschen Zeit für sich selbst tut immer gut.
Auf der Matte ist kein Tag wie der andere.
Nichts erzwingen und den Atem fließen lassen.

# beauty | wimper*, *massage*
Wer hat damit schon Erfahrung?
Zeit für sich selbst ist nie verschwendet.
Am schönsten ist es, sich in der eigenen Haut wohlzufühlen.
Jede Haut ist anders, also Neues behutsam ausprobieren.

# hair | barber*
Wäre das auch etwas für [dich|Sie|euch]?
Wenn die Haare sitzen, läuft der Tag gleich besser.
Kein Kopf ist wie der andere. Genau das macht es spannend.
Am besten passt, was auch im Alltag funktioniert.

# fashion | *mode
Wäre das auch etwas für [dich|Sie|euch]?
Vielleicht fehlt genau das noch im Kleiderschrank.
Die besten Outfits entstehen beim Ausprobieren.
Gut sieht aus, worin man sich wohlfühlt.

# handmade | *keramik*, *töpfer*, kerze*, *seife*
Was [möchtest du|möchten Sie|möchtet ihr] darüber wissen?
Handgemachtes hat einfach seinen eigenen Charakter.
In Handarbeit steckt mehr Zeit, als man ihr ansieht.
Bei Handarbeit lohnt sich der Blick aufs Detail.

# art | *malerei
Was [verbindest du|verbinden Sie|verbindet ihr] damit?
Für ein bisschen Kunst ist überall Platz.
Am Anfang weiß man nie genau, wohin eine Idee führt.
Mit etwas Abstand sieht man oft mehr.

# photography | *fotograf*
Worauf [achtest du|achten Sie|achtet ihr] dabei?
Der Moment vergeht, das Bild bleibt.
Durch die Kamera sieht man so etwas noch einmal anders.
Erst kommt das Licht, dann alles andere.

# interior | *möbel*
Wie sieht das bei [dir|Ihnen|euch] aus?
Oft braucht es gar nicht viel für ein neues Wohngefühl.
Ein Zuhause ist nie ganz fertig. Zum Glück.
Erst den Alltag durchdenken, dann die Optik.

# plants | *gärtner*, *gartenbau, *landschaftsbau
Welche Erfahrungen [hast du|haben Sie|habt ihr] damit gemacht?
Über gesundes Grün freut man sich jeden Tag.
Mit Pflanzen lernt man nie aus.
Wer Blätter und Erde oft prüft, kann früh reagieren.

# pets | hunde*, katzen*
Wie ist das bei [deinem|Ihrem|eurem] Liebling?
Geht es dem Tier gut, geht es allen gut.
Jedes Tier hat seinen eigenen Kopf.
Genau beobachten hilft: Tiere zeigen viel mit dem Körper.

# parenting | kita, tagesmutter
Wie läuft das in [deiner|Ihrer|eurer] Familie?
Jede Familie darf ihren eigenen Weg finden.
Mit Kindern ist kein Tag wie der andere.
Was bei anderen klappt, muss nicht zum eigenen Kind passen.

# travel | *reisen
Welche Erinnerung [verbindest du|verbinden Sie|verbindet ihr] damit?
Die Vorfreude beginnt schon beim Planen.
Das Beste am Reisen steht selten im Plan.
Nicht jeden Tag verplanen, Umwege lohnen sich oft.

# realEstate | hausverwaltung
Worauf kommt es [dir|Ihnen|euch] dabei an?
Bei Immobilien lohnt sich ein Gespräch in Ruhe.
Hinter jeder Immobilie stehen Menschen und ihre Pläne.
Vor jeder Entscheidung die Unterlagen gründlich lesen.

# marketing | webdesign*, grafikdesign*
Wer hat damit schon Erfahrung?
Gute Arbeit verdient es, gesehen zu werden.
Was am Ende leicht aussieht, macht oft die meiste Arbeit.
Zuerst klären, wen man erreichen will.

# books | *verlag, *bibliothek
Wie ist das bei [dir|Ihnen|euch]?
Für ein gutes Buch ist immer noch Platz.
Wer gern liest, hat dazu meist etwas zu erzählen.
Beim Lesen zählt am Ende nur der eigene Geschmack.`);
