import { parseCategory } from '../../parseCategory';

export const promotionPatterns = {
  offer: parseCategory(`
hook: Das lohnt sich
hook: Gute Gelegenheit
hook: Aufgepasst
hook: Lust zu sparen?
hook: Da freut sich der Geldbeutel
engage: Wem kommt das gerade recht?
soft_sell: Wenn das kein guter Grund ist, sich etwas zu gönnen.
remark: Wer schon länger überlegt: Das ist die Gelegenheit.
save: Gleich speichern, damit das Angebot nicht untergeht.
share: [Schick|Schicken Sie|Schickt] das {audience}.
share: [Schick|Schicken Sie|Schickt] das jemandem, der gern spart.
tag: angebot`),

  launch: parseCategory(`
hook: Schon entdeckt?
hook: <Ich freue mich|Wir freuen uns> so
hook: Jetzt ist es offiziell
hook: ~Trommelwirbel, bitte
hook: Lust auf etwas Neues?
engage: Na, was [sagst du|sagen Sie|sagt ihr]?
soft_sell: <Ich bin|Wir sind> gespannt, was [du sagst|Sie sagen|ihr sagt].
remark: <Ich bin|Wir sind> gespannt, was [du sagst|Sie sagen|ihr sagt].
save: Gleich speichern, damit es nicht untergeht.
share: [Schick|Schicken Sie|Schickt] das {audience}.
share: [Schick|Schicken Sie|Schickt] das jemandem, der gern Neues ausprobiert.
fallbackTag: neuheit`),

  restock: parseCategory(`
hook: Das Warten hat ein Ende
hook: Gute Nachrichten
hook: Schon vermisst?
hook: Endlich
hook: Nachschub
engage: Wer hat schon darauf gewartet?
soft_sell: Das Warten hat sich gelohnt.
remark: Na, wer hat schon darauf gewartet?
save: Gleich speichern, damit es nicht untergeht.
share: [Schick|Schicken Sie|Schickt] das {audience}.
share: [Schick|Schicken Sie|Schickt] das jemandem, der schon darauf wartet.`),

  lastChance: parseCategory(`
hook: Schnell sein lohnt sich
hook: Nicht verpassen
hook: Noch am Überlegen?
hook: Endspurt
hook: Jetzt aber schnell
soft_sell: Also lieber nicht zu lange warten.
remark: Wäre doch schade, das zu verpassen.
save: Gleich speichern, damit es nicht untergeht.
share: [Schick|Schicken Sie|Schickt] das {audience}.
share: [Schick|Schicken Sie|Schickt] das jemandem, der noch überlegt.`),

  product: parseCategory(`
hook: Wie wär’s?
hook: Schon entdeckt?
hook: <Mein|Unser> Tipp
hook: [Gönn dir|Gönnen Sie sich|Gönnt euch] was
hook: Das lohnt sich
engage: Wäre das etwas für [dich|Sie|euch]?
soft_sell: Klingt gut? <Ich freue mich|Wir freuen uns> auf [dich|Sie|euch].
remark: Na, Lust bekommen?
save: [Speichere dir|Speichern Sie sich|Speichert euch] das für später.
share: [Schick|Schicken Sie|Schickt] das {audience}.
share: [Schick|Schicken Sie|Schickt] das jemandem, dem das gefallen würde.`),

  listing: parseCategory(`
hook: Noch auf der Suche?
hook: Einen Blick wert
hook: Eine Besichtigung wert
hook: Zeit für einen Tapetenwechsel?
hook: Die neue Adresse?
engage: Wäre das etwas für [dich|Sie|euch]?
soft_sell: Interesse? Alles Weitere gern per Nachricht.
remark: Interesse? Alles Weitere gern per Nachricht.
save: Gleich speichern, dann sind die Eckdaten griffbereit.
share: [Schick|Schicken Sie|Schickt] das jemandem, der gerade sucht.
fallbackTag: immobilien`),

  booking: parseCategory(`
hook: Gute Gelegenheit
hook: Noch nichts gebucht?
hook: Schnell sein lohnt sich
hook: Kalender zur Hand?
hook: Wer möchte?
engage: Wem passt das?
soft_sell: Interesse? Eine kurze Nachricht genügt.
remark: Eine kurze Nachricht genügt.
save: Gleich speichern, damit es nicht untergeht.
share: [Schick|Schicken Sie|Schickt] das {audience}.
share: [Schick|Schicken Sie|Schickt] das jemandem, dem das gerade recht kommt.
fallbackTag: freietermine`),

  course: parseCategory(`
hook: Lust mitzumachen?
hook: Zum Vormerken
hook: [Sei|Seien Sie|Seid] dabei
hook: [Hast du|Haben Sie|Habt ihr] Lust?
hook: Schon länger vorgehabt?
engage: Wer macht mit?
soft_sell: Fragen oder Anmeldung? Einfach kurz schreiben.
story: <Ich freue mich|Wir freuen uns> schon darauf.
remark: <Ich freue mich|Wir freuen uns> auf alle, die dabei sind.
save: Gleich speichern, dann sind alle Infos griffbereit.
share: [Schick|Schicken Sie|Schickt] das {audience}.
share: [Schick|Schicken Sie|Schickt] das jemandem, der mitmachen sollte.
fallbackTag: workshop`),

  event: parseCategory(`
hook: Schon was vor?
hook: Zum Vormerken
hook: Herzliche Einladung
hook: [Sei|Seien Sie|Seid] dabei
hook: ~Ab in den Kalender
engage: Wer ist dabei?
soft_sell: <Ich freue mich|Wir freuen uns> auf [dich|Sie|euch].
remark: Na, wer ist dabei?
save: Gleich speichern, damit der Termin nicht untergeht.
share: [Schick|Schicken Sie|Schickt] das {audience}.
share: [Schick|Schicken Sie|Schickt] das jemandem, der dabei sein sollte.
fallbackTag: veranstaltung`),

  giveaway: parseCategory(`
hook: Gewinnspiel
hook: Mitmachen lohnt sich
hook: Lust zu gewinnen?
hook: ~Ab in den Lostopf
hook: Aufgepasst
engage: Wer versucht sein Glück?
soft_sell: <Ich drücke|Wir drücken> die Daumen.
remark: <Ich drücke|Wir drücken> die Daumen.
save: Gleich speichern, damit die Verlosung nicht untergeht.
share: [Schick|Schicken Sie|Schickt] das {audience}.
share: [Schick|Schicken Sie|Schickt] das jemandem, der auch gern gewinnt.
fallbackTag: gewinnspiel`),

  invitation: parseCategory(`
hook: Zum Vormerken
hook: [Sei|Seien Sie|Seid] dabei
hook: Herzliche Einladung
hook: Schon notiert?
hook: Sehen wir uns?
engage: Wer ist dabei?
soft_sell: Bei Fragen einfach melden.
remark: <Ich freue mich|Wir freuen uns> auf alle, die dabei sind.
save: Gleich speichern, dann sind alle Infos griffbereit.
share: [Schick|Schicken Sie|Schickt] das {audience}.
share: [Schick|Schicken Sie|Schickt] das jemandem, der dabei sein sollte.
fallbackTag: freizeittipp
fallbackTag: freizeit
fallbackTag: seidabei`),

  goods: parseCategory(`
hook: Schon gesehen?
hook: Aufgepasst
hook: Das lohnt sich
hook: Schon entdeckt?
engage: Wäre das etwas für [dich|Sie|euch]?
soft_sell: Na, Lust bekommen?
remark: Na, Lust bekommen?
save: [Speichere dir|Speichern Sie sich|Speichert euch] das für später.
share: [Schick|Schicken Sie|Schickt] das {audience}.
share: [Schick|Schicken Sie|Schickt] das jemandem, dem das gefallen würde.`),

  promotion: parseCategory(`
hook: Aufgepasst
hook: Schon gehört?
hook: Wie wär’s?
hook: Nicht verpassen
hook: Gute Nachrichten
hook: Für die Merkliste
engage: Wäre das etwas für [dich|Sie|euch]?
soft_sell: <Ich freue mich|Wir freuen uns> auf [dich|Sie|euch].
remark: Na, wie klingt das?
save: Gleich speichern, damit es nicht untergeht.
share: [Schick|Schicken Sie|Schickt] das {audience}.
share: [Schick|Schicken Sie|Schickt] das jemandem, dem das gefallen würde.
fallbackTag: supportyourlocal
fallbackTag: kleinunternehmen
fallbackTag: kauflokal`),

  newContent: parseCategory(`
hook: [Schau|Schauen Sie|Schaut] mal rein
hook: Schon entdeckt?
hook: Für die nächste Pause
hook: Es ist so weit
hook: Nicht verpassen
hook: Nachschub
hook: Schon mitbekommen?
engage: <Ich bin|Wir sind> gespannt auf [deine|Ihre|eure] Meinung.
remark: <Ich bin|Wir sind> gespannt auf [deine|Ihre|eure] Meinung.
save: Gerade keine Zeit? Einfach für später speichern.
share: [Schick|Schicken Sie|Schickt] das jemandem, den das Thema interessiert.`),

  hiring: parseCategory(`
hook: [Komm|Kommen Sie|Kommt] ins Team
hook: Verstärkung gesucht
hook: Lust auf eine neue Aufgabe?
hook: Auf Jobsuche?
hook: Im Team ist noch Platz
engage: Klingt passend? Dann einfach melden.
soft_sell: Klingt passend? Dann einfach melden.
remark: <Ich freue mich|Wir freuen uns> aufs Kennenlernen.
save: Gleich speichern und bei <mir|uns> bewerben.
share: [Schick|Schicken Sie|Schickt] das jemandem, zu dem die Stelle passt.
tag: stellenangebot
fallbackTag: jobsuche
fallbackTag: karriere`),

  callout: parseCategory(`
hook: Jetzt [bist du|sind Sie|seid ihr] gefragt
hook: Kleiner Aufruf
hook: Mal in die Runde gefragt
hook: Aufgepasst
hook: Wer hat Lust?
engage: <Ich freue mich|Wir freuen uns> über jede Nachricht.
soft_sell: <Ich freue mich|Wir freuen uns> über jede Nachricht.
remark: <Ich freue mich|Wir freuen uns> über jede Nachricht.
save: Gleich speichern, damit es nicht untergeht.
share: Fällt [dir|Ihnen|euch] jemand ein? Dann gleich weiterleiten.`),

  recruitment: parseCategory(`
hook: Gesucht
hook: Wer kennt jemanden?
hook: Die Suche läuft
hook: Vielleicht ja [du|Sie|ihr]?
hook: Interesse?
hook: Bitte mal umhören
remark: <Ich freue mich|Wir freuen uns> über jede Nachricht.
save: Gleich speichern, damit es nicht untergeht.
share: Fällt [dir|Ihnen|euch] jemand ein? Dann gleich weiterleiten.
fallbackTag: gesucht
fallbackTag: mitmachen`),
};
