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
share: [Teile das und feiere|Teilen Sie das und feiern Sie|Teilt das und feiert] mit.
fallbackTag: meilenstein`),

  clientWin: parseCategory(`
hook: So stolz
hook: Einfach stark
hook: Applaus, bitte
hook: Hut ab
hook: Ein Grund zum Feiern
engage: Wer freut sich mit?
remark: <Ich könnte|Wir könnten> kaum stolzer sein.
save: [Speichere dir|Speichern Sie sich|Speichert euch] das als kleinen Mutmacher.
share: [Teile das und feiere|Teilen Sie das und feiern Sie|Teilt das und feiert] mit.
fallbackTag: stolz`),

  thanks: parseCategory(`
hook: Von Herzen
hook: Einfach nur dankbar
hook: Was für ein Glück
hook: Das muss mal gesagt werden
hook: Ein großes Dankeschön
story: Das ist alles andere als selbstverständlich.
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
share: [Schick|Schicken Sie|Schickt] das jemandem, der heute ein Lächeln braucht.`),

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
hook: Mitten aus dem Leben
hook: Langweilig wird es nie
hook: ~Kann man sich nicht ausdenken
engage: Wer kennt so etwas auch?
engage: Wer kann das toppen?
remark: Wer kennt so etwas auch?
remark: Langweilig wird es hier jedenfalls nie.
save: [Speichere dir|Speichern Sie sich|Speichert euch] das für graue Tage.
share: [Schick|Schicken Sie|Schickt] das {audience}.
share: [Schick|Schicken Sie|Schickt] das jemandem, der das kennt.
fallbackTag: humor`),

  diary: parseCategory(`
hook: Mitten aus dem Leben
hook: Kleiner Einblick
hook: Fürs Tagebuch
hook: Kurz erzählt
hook: Momentaufnahme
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
hook: Mit Herzblut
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
share: [Schick|Schicken Sie|Schickt] das jemandem, der heute ein Lächeln braucht.
fallbackTag: dankbar
fallbackTag: glücksmomente
fallbackTag: freude`),

  moment: parseCategory(`
hook: Mitten aus dem Leben
hook: Das <muss ich|müssen wir> erzählen
hook: Fürs Tagebuch
hook: Einer dieser Momente
hook: Kleiner Einblick
engage: Wer hat so etwas auch schon erlebt?
remark: Das <musste ich|mussten wir> einfach festhalten.
share: [Schick|Schicken Sie|Schickt] das {audience}.
share: [Schick|Schicken Sie|Schickt] das jemandem, dem das gefallen würde.
fallbackTag: momente
fallbackTag: momentaufnahme
fallbackTag: alltagsgeschichten`),
};
