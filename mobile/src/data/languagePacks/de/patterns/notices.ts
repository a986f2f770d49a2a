import { parseCategory } from '../../parseCategory';

export const noticePatterns = {
  notice: parseCategory(`
hook: Gut zu wissen
hook: Damit alle Bescheid wissen
hook: Kurz etwas Organisatorisches
hook: Ein kleiner Hinweis von <mir|uns>
hook: Falls die Frage aufkommt
remark: Bei Fragen einfach kurz melden.
save: Am besten speichern, dann ist die Info griffbereit.
share: Gern an alle weiterleiten, die es betrifft.
share: Gern weitersagen.`),

  vacation: parseCategory(`
hook: Kurz für [deine|Ihre|eure] Planung
hook: Zeit für eine Pause
hook: Ein Hinweis für den Kalender
hook: <Ich drücke|Wir drücken> mal auf Pause
remark: Danach <bin ich|sind wir> wieder für [dich|Sie|euch] da.
save: Am besten speichern, damit es nicht untergeht.
share: Gern weitersagen, damit alle Bescheid wissen.
share: Gern weitersagen.`),

  priceRise: parseCategory(`
hook: Ein offenes Wort zu <meinen|unseren> Preisen
hook: Damit es niemanden überrascht
hook: Bei den Preisen ändert sich etwas
hook: Das <möchte ich|möchten wir> offen sagen
story: Danke für [dein|Ihr|euer] Verständnis.
remark: Danke für [dein|Ihr|euer] Verständnis und [deine|Ihre|eure] Treue.
save: Gern zum Nachlesen speichern.
share: Gern an alle weiterleiten, die es betrifft.`),

  disruption: parseCategory(`
hook: Leider läuft nicht alles nach Plan
hook: Das war anders geplant
hook: Da ist leider etwas dazwischengekommen
story: Danke für [dein|Ihr|euer] Verständnis.
remark: Danke für [dein|Ihr|euer] Verständnis.
remark: Tut <mir|uns> leid für die Umstände.
share: Bitte weitersagen, damit alle Bescheid wissen.
share: Bitte an alle weiterleiten, die es betrifft.`),

  recall: parseCategory(`
hook: Leider läuft nicht alles nach Plan
hook: Das war anders geplant
hook: Da ist leider etwas dazwischengekommen
story: Danke für [dein|Ihr|euer] Verständnis.
remark: Danke für [dein|Ihr|euer] Verständnis.
remark: Tut <mir|uns> leid für die Umstände.
share: Bitte weitersagen, damit alle Bescheid wissen.
share: Bitte an alle weiterleiten, die es betrifft.`),

  apology: parseCategory(`
hook: Das tut <mir|uns> leid
hook: Das war so nicht geplant
hook: Ein offenes Wort
hook: Das <hätte ich mir|hätten wir uns> anders gewünscht
remark: Danke für [dein|Ihr|euer] Verständnis.
share: Bitte an alle weiterleiten, die es betrifft.`),

  setback: parseCategory(`
hook: Es gibt auch solche Tage
hook: Darauf <hätte ich|hätten wir> gern verzichtet
hook: Nicht alles läuft nach Plan
hook: Auch das gehört leider dazu
hook: Das muss erst mal sacken
remark: So etwas steckt man nicht einfach weg.
share: Wer möchte, darf diesen Beitrag teilen.`),

  farewell: parseCategory(`
hook: Ein Kapitel geht zu Ende
hook: Abschiede sind nie leicht
hook: Alles hat seine Zeit
hook: Das <möchte ich|möchten wir> [dir|Ihnen|euch] selbst sagen
story: Danke für die gemeinsame Zeit.
remark: Danke für die gemeinsame Zeit.
share: Gern an alle weiterleiten, die es wissen sollten.`),

  appeal: parseCategory(`
hook: <Ich brauche|Wir brauchen> [deine|Ihre|eure] Hilfe
hook: Wer kann helfen?
hook: Eine Bitte an [dich|Sie|euch]
hook: Jede Hilfe zählt
hook: Bitte kurz lesen
hook: Bitte nicht weiterscrollen
hook: Jetzt ist Unterstützung gefragt
hook: Bitte [hilf|helfen Sie|helft] mit
remark: Danke an alle, die mithelfen.
share: Bitte teilen, damit es möglichst viele sehen.
share: Bitte teilen, auch das hilft.`),

  hardship: parseCategory(`
hook: Diese Zeilen fallen <mir|uns> nicht leicht
hook: Es ist gerade eine schwere Zeit
hook: Dafür gibt es keine leichten Worte
remark: Danke an alle, die in Gedanken bei <mir|uns> sind.
share: Wer möchte, darf diese Zeilen teilen.`),

  mourning: parseCategory(`
hook: Schweren Herzens
hook: Diese Zeilen fallen <mir|uns> schwer
hook: Eine sehr traurige Nachricht
hook: Ein Abschied, der wehtut
hook: In liebevoller Erinnerung
hook: <Ich bin|Wir sind> sehr traurig
remark: Die Erinnerung bleibt.
share: Wer möchte, darf hier eine Erinnerung teilen.
share: Wer möchte, darf diese Zeilen teilen.`),

  mishap: parseCategory(`
hook: Das war anders geplant
hook: Leider keine guten Nachrichten
hook: Manchmal kommt es anders
hook: Das <hätte ich mir|hätten wir uns> anders gewünscht
remark: So war das natürlich nicht gedacht.
share: Gern an alle weiterleiten, die es wissen sollten.`),

  sadNews: parseCategory(`
hook: Dieser Beitrag fällt <mir|uns> nicht leicht
hook: <Ich hätte|Wir hätten> gern bessere Nachrichten
hook: Keine leichte Nachricht
hook: Manches ist schwer in Worte zu fassen
remark: Danke, dass [du da bist|Sie da sind|ihr da seid].
share: Wer möchte, darf diese Zeilen teilen.`),

  announcement: parseCategory(`
hook: Damit alle Bescheid wissen
hook: Kurz in eigener Sache
hook: Bitte kurz lesen
hook: Ein kurzer Hinweis
hook: Für alle, die es betrifft
remark: Danke für [dein|Ihr|euer] Verständnis.
share: Gern an alle weiterleiten, die es betrifft.`),

  serious: parseCategory(`
hook: In eigener Sache
hook: Was <mich|uns> gerade beschäftigt
hook: Das <möchte ich|möchten wir> [dir|Ihnen|euch] selbst sagen
hook: An alle, die <mich|uns> begleiten
hook: Was bei <mir|uns> gerade los ist
hook: So sieht es gerade aus
hook: Damit [du Bescheid weißt|Sie Bescheid wissen|ihr Bescheid wisst]
hook: Ein paar offene Worte
hook: Der Stand der Dinge
hook: Ein paar persönliche Zeilen
hook: Für alle, die hier mitlesen
hook: Das [solltest du|sollten Sie|solltet ihr] wissen
remark: Danke fürs Lesen.
share: Wer möchte, darf diesen Beitrag teilen.`),
};
