import type { SubjectGroup } from '../../../../domain/writing/subjects';
import { parseSubjects } from '../../parseSubjects';
import { splitList } from '../../splitList';

export const homeSubjects: SubjectGroup[] = [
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
];
