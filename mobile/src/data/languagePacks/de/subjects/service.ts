import type { SubjectGroup } from '../../../../domain/writing/subjects';
import { parseSubjects } from '../../parseSubjects';
import { splitList } from '../../splitList';

export const serviceSubjects: SubjectGroup[] = [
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
