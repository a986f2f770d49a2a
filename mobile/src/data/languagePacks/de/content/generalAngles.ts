import { parseAngles } from '../../parseAngles';

export const generalAngles = parseAngles(`
engage
Wie [bist du|sind Sie|seid ihr] eigentlich hier gelandet?
Durch eine Empfehlung, eine Suche oder reinen Zufall? Das würde <mich|uns> wirklich interessieren.
Ob schon lange oder seit heute Morgen: Schön, dass [du da bist|Sie da sind|ihr da seid].

engage
Was [möchtest du|möchten Sie|möchtet ihr] hinter den Kulissen sehen?
Die Vorbereitung, die Ausrüstung oder lieber das, was schiefgeht?
Was von innen wie Routine aussieht, ist von außen ja oft das Spannendste.

engage
Von wo aus [liest du|lesen Sie|lest ihr] gerade mit?
Gesucht sind der Ort und eine Sache, die man dort auf keinen Fall verpassen sollte.
Am liebsten etwas, das in keinem Reiseführer steht.

engage
Platz für kleine Erfolge
Was ist [dir|Ihnen|euch] zuletzt gelungen, auch wenn es niemand bemerkt hat?
Der ewig aufgeschobene Anruf zählt auf jeden Fall.

engage
Was [wolltest du|wollten Sie|wolltet ihr] mit sieben werden?
Irgendwas mit Tieren, mit Raketen oder mit einem sehr großen Bagger?
Vielleicht steckt davon ja mehr im heutigen Alltag als gedacht.

engage
Musik, Podcast oder absolute Ruhe?
Was läuft bei [dir|Ihnen|euch], wenn wirklich etwas fertig werden muss?
Konkrete Empfehlungen sind sehr willkommen.

engage
Eine Stunde geschenkt
Hausarbeit ist verboten, und niemand will etwas. Was [machst du|machen Sie|macht ihr] damit?
Die erste Antwort im Kopf ist vermutlich die ehrliche.

engage
Was [wolltest du|wollten Sie|wolltet ihr] schon immer über <meine|unsere> Arbeit wissen?
Von außen hat jedes Metier seine Rätsel. Heute ist eine gute Gelegenheit zu fragen.
Gerade die einfachen Fragen stellen sich meist auch andere.

engage
Welcher Rat ist wirklich hängen geblieben?
Das meiste geht zum einen Ohr hinein und zum anderen hinaus. Aber mancher Satz bleibt ein Leben lang.
Welcher ist es bei [dir|Ihnen|euch], und von wem stammt er?

engage
Zettel, App oder alles im Kopf?
Irgendein System für die Woche haben alle, und sei es die Rückseite eines Briefumschlags.
Wie sieht [deins|Ihres|eures] aus, und wie gut funktioniert es?

engage
Wer hat heute ein Lob verdient?
Bestimmt gibt es in [deiner|Ihrer|eurer] Nähe einen kleinen Betrieb oder einen Menschen, auf den immer Verlass ist.
Hier ist Platz, das einmal laut zu sagen.

engage
Woran [merkst du|merken Sie|merkt ihr], dass Feierabend ist?
An der Jogginghose, der Runde um den Block oder daran, dass das Handy im Flur liegen bleibt?
Gute Rituale werden hier gern abgeschaut.

teach
So kommt schneller eine brauchbare Antwort
In die erste Nachricht gehört, worum es geht, was schon versucht wurde und bis wann es gebraucht wird.
Ein Foto oder ein Beispiel erspart oft das ganze Hin und Her.

teach
Eine hilfreiche Bewertung ist schnell geschrieben
Ein Satz dazu, was gesucht war, und einer dazu, was aufgefallen ist. Ein echtes Detail sagt mehr als fünf Sterne.
Selbstständigen kann man kaum eine größere Freude machen.

teach
Preise vergleichen heißt Leistungen vergleichen
Hinter ähnlichen Beschreibungen stecken oft große Unterschiede bei Zeit, Material und Betreuung.
[Stell|Stellen Sie|Stellt] allen dieselben Fragen, dann wird meist schnell klar, was passt.

teach
Diese Frage lohnt sich bei allen Fachleuten
„Was wird dabei am häufigsten übersehen?“ Danach einfach zuhören.
Oft kommt genau das zur Sprache, wonach man selbst nie gefragt hätte.

teach
Etwas Neues anfangen? Erst leihen, dann kaufen
Ein paar Versuche verraten mehr über die nötige Ausrüstung als eine Woche Testberichte.
Das Geld ist danach am besten in dem Teil angelegt, das ständig in der Hand war.

teach
Das Vorher-Foto nicht vergessen
Mittendrin ist Fortschritt kaum zu sehen. Ein Bild oder eine Notiz mit Datum hält den Anfang fest.
Der Blick zurück lohnt sich besonders an Tagen, an denen scheinbar nichts vorangeht.

teach
Der erste Schritt darf lächerlich klein sein
„Endlich alles regeln“ steht monatelang auf der Liste. „Telefonnummer heraussuchen“ ist heute erledigt.
Bleibt auch das liegen, geht es noch eine Nummer kleiner.

teach
Wichtige Termine plant man rückwärts
Vom großen Tag aus zurückrechnen und zuerst alle anfragen, deren Hilfe nötig ist.
Fremde Kalender sind der einzige Teil, der sich nicht beschleunigen lässt.

teach
Noch unklar, was es werden soll?
[Sammle|Sammeln Sie|Sammelt] ein paar Beispiele, die gefallen, und eins, das gar nicht geht. Der Unterschied verrät das Wichtigste.
Damit wird jedes Beratungsgespräch leichter.

story
Das meiste schafft es nie in einen Beitrag
Hinter allem, was hier zu sehen ist, steckt Vorbereiten, Prüfen und Aufräumen, das niemand fotografiert.
Glanzvoll ist das selten. Aber genau dort entstehen die guten Ergebnisse.

story
Leicht sieht es immer erst hinterher aus
Wer etwas richtig gut kann, hat eine Menge Versuche hinter sich, die lieber niemand sehen soll.
Ein tröstlicher Gedanke für alle, die gerade irgendwo ganz am Anfang stehen.

story
Manche Details fallen nur auf, wenn sie fehlen
Der zweite prüfende Blick, der saubere Abschluss, die Antwort auf wirklich die ganze Frage.
Erwähnt wird so etwas selten. Es lohnt sich trotzdem jedes Mal.

story
Ein nettes Wort hält erstaunlich lange
Gute Arbeit zu loben dauert ein paar Sekunden. Die andere Seite denkt manchmal noch Jahre später daran.
Danke an alle, die sich diese Sekunden nehmen.

story
„Nur mal eben“ gibt es nicht
Es beginnt mit einer Kleinigkeit, dahinter wartet die nächste, und plötzlich ist Nachmittag.
Beim nächsten Mal sieht es trotzdem wieder nach fünf Minuten aus.

story
Ausgelernt ist ein seltsames Wort
Je näher man einem Thema kommt, desto mehr Fragen tauchen auf, von denen man vorher nichts ahnte.
Genau das hält die Arbeit spannend.

story
Fertig ist ein unterschätztes Gefühl
Nach dem letzten Handgriff kommt dieser kurze Moment, in dem es nichts mehr zu verbessern gibt.
Es lohnt sich, ihn auszukosten, bevor das Nächste anfängt.

story
Ein Dankeschön ganz ohne Anlass
Im Netz gibt es endlos viel zu sehen, und [du verbringst|Sie verbringen|ihr verbringt] gerade einen Moment hier.
Das ist für <mich|uns> nicht selbstverständlich.

soft_sell
Unsicher, ob [du|Sie|ihr] hier richtig [bist|sind|seid]?
[Beschreib|Beschreiben Sie|Beschreibt] kurz, worum es geht. Die Antwort ist ehrlich, auch wenn sie einmal Nein lautet.
Eine Frage verpflichtet zu nichts.

soft_sell
Eine halbe Idee reicht für den Anfang
Für eine erste Nachricht braucht es weder Fachbegriffe noch einen fertigen Plan.
[Erzähl|Erzählen Sie|Erzählt] <mir|uns>, was schon feststeht. Der Rest klärt sich im Gespräch.

soft_sell
Neu hier? Herzlich willkommen
Die bisherigen Beiträge geben einen guten Eindruck davon, was <ich mache|wir machen>.
Wenn etwas davon neugierig macht, <erzähle ich|erzählen wir> gern mehr.

soft_sell
Da war doch noch diese eine Nachricht
Falls [du dich|Sie sich|ihr euch] schon länger bei <mir|uns> melden [wolltest|wollten|wolltet]: Heute ist ein guter Tag dafür.
Zwei Zeilen genügen völlig.

soft_sell
Das Passende war noch nicht dabei?
In diese Beiträge passt nur ein Teil <meiner|unserer> Arbeit. Nachfragen lohnt sich also.
<Ich sage|Wir sagen> offen, was möglich ist.

soft_sell
Gute Projekte beginnen oft mit einem Hallo
[Hast du|Haben Sie|Habt ihr] eine Idee, die zu <meiner|unserer> Arbeit passen könnte? Dann <möchte ich|möchten wir> sie gern hören.
Ungewöhnliche Vorschläge werden besonders aufmerksam gelesen.

soft_sell
Zwanzig offene Tabs und noch keine Antwort?
Wenn es um <mein|unser> Fachgebiet geht, [frag|fragen Sie|fragt] einfach direkt. Das spart oft einen ganzen Abend Suche.
Und wenn <ich etwas nicht weiß, sage ich|wir etwas nicht wissen, sagen wir> das auch.
`);
