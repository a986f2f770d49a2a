import type { SubjectGroup } from '../../../../domain/writing/subjects';
import { parseSubjects } from '../../parseSubjects';
import { splitList } from '../../splitList';

export const creativeSubjects: SubjectGroup[] = [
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
];
