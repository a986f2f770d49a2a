import { parseCategory } from '../../parseCategory';

export const momentPatterns = {
  milestone: parseCategory(`
hook: Ein Grund zum Feiern
hook: Das bedeutet <mir|uns> viel
hook: Was für ein Gefühl
hook: Ein großer Moment für <mich|uns>
hook: ~Bitte einmal kneifen
hook: Ein bisschen Stolz darf sein
hook: <Ich kann|Wir können> es selbst kaum glauben
engage: Wer freut sich mit?
story: Auf alles, was noch kommt.
remark: Es tut richtig gut, das zu schreiben.
remark: Auf alles, was noch kommt.
share: Mitfreuen und teilen ausdrücklich erlaubt.
share: [Teile|Teilen Sie|Teilt] die Freude gern mit <mir|uns>.`),

  clientWin: parseCategory(`
hook: Das hat einen Applaus verdient
hook: <Ich bin|Wir sind> so stolz
hook: Dieser Erfolg gehört gefeiert
hook: Solche Momente sind die schönsten
hook: ~<Ich muss|Wir müssen> mal kurz angeben
hook: Hut ab vor dieser Leistung
hook: Einfach nur stark
engage: Applaus gern in die Kommentare.
story: <Ich freue mich|Wir freuen uns> riesig mit.
remark: <Ich könnte|Wir könnten> kaum stolzer sein.
share: Gute Nachrichten darf man gern teilen.
share: Mitfreuen und teilen ausdrücklich erlaubt.`),

  thanks: parseCategory(`
hook: Das bedeutet <mir|uns> viel
hook: Zeit für ein großes Dankeschön
hook: Das kommt von Herzen
hook: Was <habe ich|haben wir> für ein Glück
hook: Manches kann man nicht oft genug sagen
hook: Einfach nur dankbar
story: Das ist alles andere als selbstverständlich.
remark: Das ist alles andere als selbstverständlich.
remark: <Ich weiß|Wir wissen> das sehr zu schätzen.
share: Gern teilen, damit der Dank ankommt.
share: Dieses Dankeschön darf gern geteilt werden.`),

  introduction: parseCategory(`
hook: <Darf ich|Dürfen wir> vorstellen?
hook: Zeit zum Kennenlernen
hook: Höchste Zeit für eine kleine Vorstellung
hook: Einmal Hallo in die Runde
hook: Eine kleine Vorstellungsrunde
engage: [Sag|Sagen Sie|Sagt] gern Hallo in den Kommentaren.
remark: [Sag|Sagen Sie|Sagt] gern Hallo in den Kommentaren.
share: Gern teilen, damit alle Hallo sagen können.`),

  touching: parseCategory(`
hook: Das <vergesse ich|vergessen wir> so schnell nicht
hook: Solche Momente bleiben
hook: Daran <muss ich|müssen wir> immer noch denken
hook: Geschichten, die das Leben schreibt
hook: Einer dieser besonderen Momente
hook: Manchmal sind es die kleinen Dinge
hook: Das erlebt man nicht alle Tage
hook: Eine kleine Geschichte fürs Herz
engage: Wer hat so etwas auch schon erlebt?
remark: So etwas bleibt lange in Erinnerung.
share: [Teile|Teilen Sie|Teilt] die Geschichte gern.
share: Solche Geschichten darf man gern teilen.`),

  showcase: parseCategory(`
hook: Das <muss ich|müssen wir> einfach zeigen
hook: Das kann sich sehen lassen
hook: Darauf <bin ich|sind wir> ein bisschen stolz
hook: Das hat einen eigenen Beitrag verdient
hook: So ist es geworden
hook: Hier lohnt sich ein zweiter Blick
hook: ~[Schau dir|Schauen Sie sich|Schaut euch] das an
engage: Wie gefällt [dir|Ihnen|euch] das Ergebnis?
engage: Was [sagst du|sagen Sie|sagt ihr] dazu?
soft_sell: Etwas Ähnliches im Kopf? Eine Nachricht genügt.
teach: Fragen zur Umsetzung? Gern in die Kommentare.
remark: <Ich freue mich|Wir freuen uns> sehr über das Ergebnis.
save: [Speichere dir|Speichern Sie sich|Speichert euch] den Beitrag als Inspiration.
share: Gefällt [dir|Ihnen|euch]? Dann gern teilen.`),

  behindTheScenes: parseCategory(`
hook: Ein Blick hinter die Kulissen
hook: Einmal über die Schulter geschaut
hook: So läuft das bei <mir|uns>
hook: Was man sonst nicht sieht
hook: Währenddessen hinter den Kulissen
hook: Auch das gehört dazu
engage: Was [meinst du|meinen Sie|meint ihr] dazu?
teach: Fragen dazu? Gern in die Kommentare.
remark: Von außen bekommt man davon meist wenig mit.
share: [Teile|Teilen Sie|Teilt] den Einblick gern.
share: Gern an alle Neugierigen weiterleiten.`),

  funny: parseCategory(`
hook: Das kann man sich nicht ausdenken
hook: Langweilig wird es hier nie
hook: Mitten aus dem Leben
hook: Da hilft nur Humor
hook: ~Der ganz normale Wahnsinn
hook: Die besten Pointen schreibt der Alltag
hook: Etwas zum Schmunzeln
hook: Kein Tag ist wie der andere
hook: ~Ja, wirklich
engage: Wer kennt so etwas auch?
engage: Wer kann das toppen?
remark: Das <lasse ich|lassen wir> einfach mal so stehen.
remark: Mehr muss man dazu nicht sagen.
share: [Teile|Teilen Sie|Teilt] das mit allen, die etwas zum Lachen brauchen.
share: Geschmunzelt? Dann gern teilen.`),

  diary: parseCategory(`
hook: Ein Moment zum Festhalten
hook: Eine kleine Momentaufnahme
hook: Mitten aus dem Leben
hook: Das kommt ins Tagebuch
hook: Ein kleiner Gruß zwischendurch
hook: Was bei <mir|uns> so los ist
engage: Und was war bei [dir|Ihnen|euch] so los?
remark: Manche Momente muss man einfach festhalten.
share: [Teile|Teilen Sie|Teilt] den Moment gern.`),

  wishes: parseCategory(`
hook: Das kommt von Herzen
hook: Ein lieber Gruß in die Runde
hook: Zeit für gute Wünsche
hook: So viel Zeit muss sein
hook: Ein paar liebe Worte
hook: Ein kleiner Gruß von <mir|uns>
hook: Mit den besten Wünschen
hook: Das liegt <mir|uns> am Herzen
hook: Ein Gruß darf nicht fehlen
hook: Für gute Wünsche ist immer Zeit
hook: Kurz und herzlich
hook: Von ganzem Herzen
engage: In den Kommentaren ist Platz für [deine|Ihre|eure] Grüße.
remark: Ganz herzliche Grüße von <mir|uns>.
share: [Teile|Teilen Sie|Teilt] die guten Wünsche gern.`),

  work: parseCategory(`
hook: Ein Einblick in <meine|unsere> Arbeit
hook: Einmal über die Schulter geschaut
hook: Damit <verbringe ich meine|verbringen wir unsere> Zeit
hook: Lust auf einen kleinen Einblick?
engage: Was [sagst du|sagen Sie|sagt ihr] dazu?
remark: Da steckt viel Herzblut drin.
share: [Teile|Teilen Sie|Teilt] den Einblick gern.`),

  goodNews: parseCategory(`
hook: Das freut <mich|uns> einfach
hook: Zu schön, um es nicht zu erzählen
hook: Ein Grund zum Lächeln
hook: So etwas tut gut
remark: <Ich freue mich|Wir freuen uns> sehr darüber.
share: Schönes darf man gern teilen.`),

  moment: parseCategory(`
hook: Mitten aus dem Leben
hook: Einer dieser Momente
hook: Kein Tag ist wie der andere
hook: Geschichten, die der Alltag schreibt
hook: Das kommt ins Tagebuch
hook: Langweilig wird es hier nie
hook: Was bei <mir|uns> so los ist
hook: Das <kann ich|können wir> nicht für <mich|uns> behalten
hook: Eine kleine Momentaufnahme
hook: Das bleibt in Erinnerung
hook: So kann’s gehen
hook: Aus dem Nähkästchen geplaudert
remark: Manches muss man einfach festhalten.
share: [Teile|Teilen Sie|Teilt] das gern, wenn [dir|Ihnen|euch] dabei jemand einfällt.
share: [Teile|Teilen Sie|Teilt] den Moment gern.`),
};
