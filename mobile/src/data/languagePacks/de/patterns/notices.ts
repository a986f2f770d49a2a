import { parseCategory } from '../../parseCategory';

export const noticePatterns = {
  notice: parseCategory(`
hook: Kurze Info
hook: Gut zu wissen
hook: Kleiner Hinweis
hook: Bitte beachten
hook: Falls die Frage aufkommt
remark: Bei Fragen einfach kurz melden.
save: Am besten speichern, dann ist die Info griffbereit.
share: [Sag|Sagen Sie|Sagt] es bitte weiter.`),

  vacation: parseCategory(`
hook: Für [deine|Ihre|eure] Planung
hook: Kleine Pause
hook: Bitte vormerken
hook: Kurze Info
hook: Zeit zum Durchatmen
remark: Danach <bin ich|sind wir> wieder für [dich|Sie|euch] da.
save: Am besten speichern, damit es nicht untergeht.
share: Bitte weitersagen, damit alle Bescheid wissen.
fallbackTag: pause`),

  priceRise: parseCategory(`
hook: In eigener Sache
hook: Ein offenes Wort
hook: Damit es niemanden überrascht
hook: Zu <meinen|unseren> Preisen
hook: Wichtige Info
story: Danke für [dein|Ihr|euer] Verständnis.
remark: Danke für [dein|Ihr|euer] Verständnis und [deine|Ihre|eure] Treue.
save: Am besten speichern, dann ist die Info griffbereit.
share: [Sag|Sagen Sie|Sagt] es bitte weiter.`),

  disruption: parseCategory(`
hook: Wichtige Info
hook: Planänderung
hook: Bitte beachten
hook: Das war anders geplant
hook: Kurzfristige Änderung
story: Danke für [dein|Ihr|euer] Verständnis.
remark: Danke für [dein|Ihr|euer] Verständnis.
save: Am besten speichern, dann ist die Info griffbereit.
share: Bitte weitersagen, damit alle Bescheid wissen.
share: [Sag|Sagen Sie|Sagt] es bitte weiter.`),

  recall: parseCategory(`
hook: Wichtiger Rückruf
hook: Bitte unbedingt lesen
hook: Wichtiger Sicherheitshinweis
hook: Achtung, Rückruf
hook: Bitte sofort prüfen
remark: Das tut <mir|uns> sehr leid. Bei Fragen bitte direkt melden.
save: Bitte speichern und zu Hause nachsehen.
share: Bitte teilen, damit es alle Betroffenen erreicht.
tag: rückruf
fallbackTag: produktrückruf`),

  apology: parseCategory(`
hook: Das tut <mir|uns> leid
hook: Ein offenes Wort
hook: In eigener Sache
hook: Das war so nicht geplant
hook: Ganz offen
remark: Danke für [dein|Ihr|euer] Verständnis.
share: [Sag|Sagen Sie|Sagt] es bitte weiter.`),

  setback: parseCategory(`
hook: Das ist bitter
hook: Ein Rückschlag
hook: Keine guten Nachrichten
hook: Auch das gehört dazu
hook: Das tut weh
remark: Das muss erst mal sacken.
share: [Teile|Teilen Sie|Teilt] das mit jemandem, der so etwas kennt.`),

  farewell: parseCategory(`
hook: Ein Kapitel geht zu Ende
hook: Zeit, Abschied zu nehmen
hook: Schweren Herzens
hook: Mit etwas Wehmut
hook: In eigener Sache
story: Danke für die gemeinsame Zeit.
remark: Danke für die gemeinsame Zeit.
share: [Sag|Sagen Sie|Sagt] es bitte weiter.
fallbackTag: abschied`),

  appeal: parseCategory(`
hook: Bitte [hilf|helfen Sie|helft] mit
hook: Wer kann helfen?
hook: <Ich brauche|Wir brauchen> Hilfe
hook: Jede Hilfe zählt
hook: Eine große Bitte
hook: Dringend
hook: Bitte nicht weiterscrollen
remark: Danke an alle, die mithelfen.
share: Bitte teilen, damit es möglichst viele sehen.
share: Bitte teilen, auch das hilft.
fallbackTag: hilfegesucht
fallbackTag: bitteteilen
fallbackTag: zusammenhalt`),

  hardship: parseCategory(`
hook: Das fällt <mir|uns> nicht leicht
hook: Eine schwere Zeit
hook: Schweren Herzens
hook: Ganz offen
hook: Ein paar persönliche Zeilen
remark: Danke an alle, die in Gedanken bei <mir|uns> sind.
share: Wer möchte, darf diese Zeilen teilen.`),

  mourning: parseCategory(`
hook: Schweren Herzens
hook: In liebevoller Erinnerung
hook: Eine traurige Nachricht
hook: Ein Abschied, der wehtut
hook: <Ich bin|Wir sind> sehr traurig
remark: Die Erinnerung bleibt.
share: Wer möchte, darf hier eine Erinnerung teilen.
fallbackTag: unvergessen
fallbackTag: trauer`),

  mishap: parseCategory(`
hook: Das war anders geplant
hook: Keine guten Nachrichten
hook: Manchmal kommt es anders
remark: Das <hätte ich mir|hätten wir uns> anders gewünscht.
share: [Sag|Sagen Sie|Sagt] es bitte weiter.`),

  sadNews: parseCategory(`
hook: Das fällt <mir|uns> nicht leicht
hook: Keine leichte Nachricht
hook: Schwer in Worte zu fassen
hook: Schweren Herzens
remark: Danke, dass [du da bist|Sie da sind|ihr da seid].
share: Wer möchte, darf diese Zeilen teilen.
fallbackTag: schwerezeiten`),

  announcement: parseCategory(`
hook: Wichtige Info
hook: Bitte beachten
hook: Kurzer Hinweis
hook: In eigener Sache
hook: Für alle, die es betrifft
remark: Danke für [dein|Ihr|euer] Verständnis.
save: Am besten speichern, dann ist die Info griffbereit.
share: [Sag|Sagen Sie|Sagt] es bitte weiter.
fallbackTag: ineigenersache
fallbackTag: gutzuwissen`),

  serious: parseCategory(`
hook: In eigener Sache
hook: Ein offenes Wort
hook: Kurzes Update
hook: Stand der Dinge
hook: Bitte kurz lesen
hook: Ganz offen
hook: Für alle, die mitlesen
hook: Damit [du es weißt|Sie es wissen|ihr es wisst]
hook: Zur aktuellen Lage
hook: Ein paar Worte
hook: An alle, die <mich|uns> begleiten
hook: Das [solltest du|sollten Sie|solltet ihr] wissen
remark: Danke fürs Lesen.
share: [Sag|Sagen Sie|Sagt] es bitte weiter.`),
};
