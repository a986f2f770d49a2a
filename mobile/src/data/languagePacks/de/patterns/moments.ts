import { parseCategory } from '../../parseCategory';

export const momentPatterns = {
  milestone: parseCategory(`
hook: Kaum zu glauben
hook: Ein Grund zum Feiern
hook: Was für ein Gefühl
hook: ~Bitte einmal kneifen
hook: Ein großer Moment
engage: Wer freut sich mit?
story: Das bedeutet <mir|uns> richtig viel.
remark: Das bedeutet <mir|uns> richtig viel.
save: [Speichere dir|Speichern Sie sich|Speichert euch] das als kleinen Mutmacher.
share: [Schick|Schicken Sie|Schickt] das jemandem, der gerade Ansporn braucht.
fallbackTag: meilenstein`),

  clientWin: parseCategory(`
hook: So stolz
hook: Einfach stark
hook: Applaus, bitte
hook: Hut ab
hook: Ein Grund zum Feiern
engage: Wer freut sich mit?
remark: Das freut <mich|uns> riesig.
save: [Speichere dir|Speichern Sie sich|Speichert euch] das als kleinen Mutmacher.
share: [Schick|Schicken Sie|Schickt] das jemandem, der gerade Ansporn braucht.
fallbackTag: stolz`),

  thanks: parseCategory(`
hook: Von Herzen
hook: Einfach nur dankbar
hook: Was für ein Glück
hook: Das muss mal gesagt werden
hook: Ein großes Dankeschön
remark: Das bedeutet <mir|uns> richtig viel.
share: [Teile|Teilen Sie|Teilt] das mit allen, die dazu beigetragen haben.
fallbackTag: danke`),

  introduction: parseCategory(`
hook: <Darf ich|Dürfen wir> vorstellen?
hook: Zeit zum Kennenlernen
hook: Hallo in die Runde
hook: Kurz vorgestellt
hook: Kleine Vorstellungsrunde
engage: [Sag|Sagen Sie|Sagt] gern Hallo in den Kommentaren.
remark: [Sag|Sagen Sie|Sagt] gern Hallo in den Kommentaren.
share: [Teile|Teilen Sie|Teilt] das, damit alle Hallo sagen können.
fallbackTag: vorstellung`),

  touching: parseCategory(`
hook: Das bleibt in Erinnerung
hook: Was für ein Moment
hook: Das <muss ich|müssen wir> erzählen
hook: Eine kleine Geschichte
hook: Fürs Herz
engage: Wer hat so etwas auch schon erlebt?
remark: So etwas vergisst man nicht so schnell.
save: [Speichere dir|Speichern Sie sich|Speichert euch] das für graue Tage.
share: [Schick|Schicken Sie|Schickt] das jemandem, der solche Geschichten mag.`),

  showcase: parseCategory(`
hook: Das kann sich sehen lassen
hook: Das <muss ich|müssen wir> zeigen
hook: ~[Schau|Schauen Sie|Schaut] mal
hook: Ein bisschen stolz
hook: So ist es geworden
engage: Wie gefällt [dir|Ihnen|euch] das Ergebnis?
soft_sell: Etwas Ähnliches im Kopf? Eine Nachricht genügt.
teach: Fragen zur Umsetzung? Gern in die Kommentare.
remark: Na, wie gefällt es [dir|Ihnen|euch]?
save: [Speichere dir|Speichern Sie sich|Speichert euch] das als Inspiration.
share: [Schick|Schicken Sie|Schickt] das {audience}.
share: [Schick|Schicken Sie|Schickt] das jemandem, dem das gefallen würde.
fallbackTag: inspiration`),

  behindTheScenes: parseCategory(`
hook: Hinter den Kulissen
hook: Kleiner Einblick
hook: Über die Schulter geschaut
hook: Was man sonst nicht sieht
hook: So läuft das hier
engage: Lust auf mehr solche Einblicke?
teach: Fragen dazu? Gern in die Kommentare.
remark: Lust auf mehr solche Einblicke?
save: [Speichere dir|Speichern Sie sich|Speichert euch] das als Inspiration.
share: [Schick|Schicken Sie|Schickt] das {audience}.
share: [Schick|Schicken Sie|Schickt] das jemandem, der gern hinter die Kulissen schaut.
fallbackTag: hinterdenkulissen`),

  funny: parseCategory(`
hook: Kein Witz
hook: Der ganz normale Wahnsinn
hook: Ganz großes Kino
hook: Man muss es mit Humor nehmen
hook: ~Kann man sich nicht ausdenken
engage: Wer kennt so etwas auch?
remark: Wer kennt so etwas auch?
save: [Speichere dir|Speichern Sie sich|Speichert euch] das für graue Tage.
share: [Schick|Schicken Sie|Schickt] das {audience}.
share: [Schick|Schicken Sie|Schickt] das jemandem, der das kennt.
fallbackTag: humor`),

  diary: parseCategory(`
hook: Das <muss ich|müssen wir> erzählen
hook: So war’s bei <mir|uns>
hook: Wie das Leben so spielt
hook: Das <will ich|wollen wir> festhalten
hook: Aus <meinem|unserem> Alltag
engage: Und was war bei [dir|Ihnen|euch] so los?
remark: Und was war bei [dir|Ihnen|euch] so los?
share: [Schick|Schicken Sie|Schickt] das {audience}.
share: [Schick|Schicken Sie|Schickt] das jemandem, dem das gefallen würde.`),

  wishes: parseCategory(`
hook: Von Herzen
hook: Ein lieber Gruß
hook: So viel Zeit muss sein
hook: Kurz und herzlich
hook: Ein paar liebe Worte
hook: Das liegt <mir|uns> am Herzen
hook: Das darf nicht fehlen
engage: Wen [möchtest du|möchten Sie|möchtet ihr] heute grüßen?
remark: Ganz herzliche Grüße von <mir|uns>.
share: [Schick|Schicken Sie|Schickt] das jemandem, an den [du gerade denkst|Sie gerade denken|ihr gerade denkt].
fallbackTag: grüße`),

  work: parseCategory(`
hook: Kleiner Einblick
hook: Über die Schulter geschaut
hook: Mit viel Liebe
engage: Na, was [sagst du|sagen Sie|sagt ihr]?
remark: Da steckt viel Herzblut drin.
save: [Speichere dir|Speichern Sie sich|Speichert euch] das als Inspiration.
share: [Schick|Schicken Sie|Schickt] das {audience}.
share: [Schick|Schicken Sie|Schickt] das jemandem, dem das gefallen würde.
fallbackTag: herzblut
fallbackTag: leidenschaft
fallbackTag: projekt`),

  goodNews: parseCategory(`
hook: Wie schön
hook: Was für eine Freude
hook: So etwas tut gut
hook: Ein Grund zum Lächeln
remark: Das bedeutet <mir|uns> richtig viel.
save: [Speichere dir|Speichern Sie sich|Speichert euch] das für graue Tage.
share: [Schick|Schicken Sie|Schickt] das jemandem, dem das gefallen würde.
fallbackTag: dankbar
fallbackTag: glücksmomente
fallbackTag: freude`),

  moment: parseCategory(`
hook: Das <muss ich|müssen wir> erzählen
hook: [Stell dir|Stellen Sie sich|Stellt euch] vor
hook: Wie das Leben so spielt
hook: Einer dieser Momente
hook: Was man so erlebt
engage: Wer hat so etwas auch schon erlebt?
remark: Wer hat so etwas auch schon erlebt?
save: [Speichere dir|Speichern Sie sich|Speichert euch] das zum Weitererzählen.
share: [Schick|Schicken Sie|Schickt] das {audience}.
share: [Schick|Schicken Sie|Schickt] das jemandem, dem das gefallen würde.
fallbackTag: ausdemleben
fallbackTag: erlebnis`),
};
