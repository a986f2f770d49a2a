import type { NicheContent } from '../../../../domain/writing/nicheContent';
import { parseAngles } from '../../parseAngles';

export const occasionAngles: NicheContent['occasionAngles'] = {
  newYear: parseAngles(`
engage
Frohes neues Jahr!
Wovon darf es in diesem Jahr mehr geben, einfach weil es [dir|Ihnen|euch] Freude macht?
Die kleinen Vorhaben halten oft am längsten.

story
Ein ganzes Jahr, noch unbeschrieben
Heute muss noch kein Plan stehen. Ein Neujahrsspaziergang ist Anfang genug.
<Ich wünsche|Wir wünschen> [dir|Ihnen|euch] liebe Menschen und viel Grund zur Vorfreude.
`),
  valentines: parseAngles(`
engage
Eine Frage zum Valentinstag
Welche kleine Geste im Alltag sagt [dir|Ihnen|euch] mehr als jeder Rosenstrauß?
Freundschaften, Familie und Haustiere sind ausdrücklich mitgemeint.

story
Liebe sieht meistens ziemlich alltäglich aus
Ein Kaffee ans Bett, das letzte Stück Kuchen, die Frage „Gut angekommen?“ am späten Abend.
Einen schönen Valentinstag allen, die an so etwas denken.
`),
  womensDay: parseAngles(`
engage
Welche Frau hat [dir|Ihnen|euch] eine Tür geöffnet?
Zum Weltfrauentag ist hier Platz für alle, die vorangegangen sind, Mut gemacht oder Wissen weitergegeben haben.
Vielleicht ist heute auch der Tag, es ihr selbst zu sagen.

story
Heute ist Weltfrauentag
Er gehört den Frauen, die gründen, lehren, leiten und den Laden am Laufen halten, oft ohne Applaus.
Blumen sind schön. Faire Chancen an allen anderen Tagen sind noch schöner.
`),
  easter: parseAngles(`
engage
Die wichtigste Frage zu Ostern
Schokohase: zuerst die Ohren, zuerst die Füße oder viel zu niedlich zum Essen?
Frohe Ostern, ganz gleich mit welcher Technik.

story
Frohe Ostern!
<Ich wünsche|Wir wünschen> [dir|Ihnen|euch] ein langes Frühstück, ruhige Stunden und Erfolg bei der Eiersuche.
Eins taucht ja traditionell erst Monate später auf.
`),
  earthDay: parseAngles(`
engage
Welche Reparatur hat sich richtig gelohnt?
Zum Tag der Erde geht es um Schuhe, Fahrräder und Toaster, die ein zweites Leben bekommen haben.
Was ist bei [dir|Ihnen|euch] dank Reparatur bis heute im Einsatz?

story
Der Tag der Erde beginnt vor der Haustür
Fast alle haben einen Weg, einen Baum oder ein Stück Ufer, das sie nicht missen möchten.
Auf diesen einen Ort achtzugeben, ist ein guter Anfang.
`),
  mothersDay: parseAngles(`
engage
Welchen Mama-Satz [sagst du|sagen Sie|sagt ihr] inzwischen selbst?
Zum Muttertag <sammle ich|sammeln wir> die Weisheiten von Müttern und allen, die diese Rolle übernommen haben.
Besonders gern die, bei denen früher die Augen gerollt wurden.

story
Für alles, was niemand gesehen hat
Alles Liebe zum Muttertag an alle, die mitdenken, trösten und nachts wach liegen, bis die Tür geht.
Und ein stiller Gruß an alle, denen dieser Tag schwerfällt.
`),
  fathersDay: parseAngles(`
engage
Zum Vatertag bitte den flachsten Papa-Witz
Gesucht ist der eine, den alle schon hundertmal gehört haben und über den er selbst am lautesten lacht.
Heute bekommt er endlich sein Publikum.

story
Auf die Väter, die da sind
Alles Gute zum Vatertag an alle, die zuhören, anfeuern und auch nachts um zwei noch abholen.
Wer heute jemanden vermisst, sei besonders herzlich gegrüßt.
`),
  halloween: parseAngles(`
engage
Süßes, Saures und Kostümgeschichten
Was war zu Halloween [deine|Ihre|eure] beste Verkleidung, und welche musste den ganzen Abend erklärt werden?
Das Bettlaken in letzter Minute gilt als Klassiker.

engage
Wie läuft Halloween bei [dir|Ihnen|euch]?
Mit Kürbis und Gruselfilm oder mit Licht aus und die Süßigkeiten selbst essen?
Beides sind anerkannte Bräuche.
`),
  blackFriday: parseAngles(`
teach
Ein kurzer Test zum Black Friday
War der Wunsch schon da, bevor der Preis zu sehen war? Dann viel Freude damit.
Falls nicht, hilft eine Stunde Abstand. Oft ist bis dahin vergessen, worum es ging.

engage
Welcher Kauf war sein Geld wirklich wert?
Zum Black Friday interessiert <mich|uns>, worüber [du dich|Sie sich|ihr euch] auch nach Jahren noch [freust|freuen|freut].
Selten ist es das Teil mit dem größten Prozentzeichen.
`),
  christmas: parseAngles(`
engage
Was darf an Weihnachten auf keinen Fall fehlen?
Kartoffelsalat, Aschenbrödel oder der schiefe Stern aus der Grundschule: Was ist bei [dir|Ihnen|euch] nicht verhandelbar?
Frohe Weihnachten, mit allem, was dazugehört!

story
Frohe Weihnachten!
Ob laut und in großer Runde oder klein und still: <Ich wünsche|Wir wünschen> [dir|Ihnen|euch] Tage, die guttun.
Danke fürs Dabeisein in diesem Jahr.
`),
  newYearsEve: parseAngles(`
engage
Bevor das Jahr zu Ende geht
Welchen Moment aus den letzten zwölf Monaten [würdest du|würden Sie|würdet ihr] gern noch einmal erleben?
Es muss keiner sein, von dem es ein Foto gibt.

story
Guten Rutsch!
Manches lief in diesem Jahr nach Plan, manches ganz bestimmt nicht. Anstoßen darf man heute auf beides.
Danke für die Begleitung und bis nächstes Jahr.
`),
  other: parseAngles(`
engage
{occasion}: ein Thema bei [dir|Ihnen|euch]?
Steht der Tag fest im Kalender, oder [hörst du|hören Sie|hört ihr] eher nebenbei davon?
So oder so interessiert <mich|uns>, was [du damit verbindest|Sie damit verbinden|ihr damit verbindet].

engage
Heute im Kalender: {occasion}
Was kommt [dir|Ihnen|euch] dabei als Erstes in den Sinn?
Ein Wort, eine Erinnerung oder eine ganze Geschichte: Alles ist willkommen.

story
{occasion}: kurz innehalten
Die meisten Tage gehen einfach ineinander über. Gut, wenn einer um etwas Aufmerksamkeit bittet.
<Ich wünsche|Wir wünschen> [dir|Ihnen|euch] heute einen Moment für das, was wichtig ist.

engage
{occasion}: An wen [denkst du|denken Sie|denkt ihr]?
Bei manchen Tagen hat man sofort einen bestimmten Menschen vor Augen.
Vielleicht ist das ein guter Anlass, sich mal wieder zu melden.

engage
{occasion}: Gibt es Rituale?
Dasselbe Datum sieht in jedem Zuhause ein bisschen anders aus.
Was gehört bei [dir|Ihnen|euch] dazu?

story
Ein Gruß zum Tag: {occasion}
Den einen bedeutet dieses Datum viel, für andere ist es ein Tag wie jeder andere.
Wie auch immer es bei [dir|Ihnen|euch] ist: Schön, dass [du vorbeischaust|Sie vorbeischauen|ihr vorbeischaut].
`),
};
