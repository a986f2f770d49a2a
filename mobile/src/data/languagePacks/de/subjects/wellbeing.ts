import type { SubjectGroup } from '../../../../domain/writing/subjects';
import { parseSubjects } from '../../parseSubjects';
import { splitList } from '../../splitList';

export const wellbeingSubjects: SubjectGroup[] = [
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
];
